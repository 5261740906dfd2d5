"""Replaces one input of each route's valid request with a value that no app would send."""

from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.errors import ErrorCode
from app.schemas import MAX_BATCH_SIZE
from tests.routes.inputs import get_body_schema, list_body_paths, list_input_paths, send_with_input
from tests.routes.requests import OPERATIONS
from tests.routes.route_table import ROUTES
from tests.support.responses import read_error

EDGE_VALUES = [
    *("", "\x00", "a\x00b", "\ud800", "x" * 10_000, "0000-01", "9999-12"),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"),
    *(-1, 2**31, 2**53, 2**63, 10**400, 1.5, float("inf"), float("nan")),
    *(None, True, [], [[]], {}),
]
BAD_VALUES = st.sampled_from(EDGE_VALUES) | st.text(st.characters()) | st.integers()
WRONG_TYPE_VALUE = [{"nested": ["\x00", 2**64]}, [[]]]
LONG_ARRAY = ["a"] * (MAX_BATCH_SIZE + 1)
# The phone's system supplies these, and refusing one would keep a file from being backed up.
SANITIZED_FIELDS = {"albumNames", "mimeType"}
BAD_HEADER_VALUES = [b"Bearer \xff\xfe", b"bytes=" + b"9" * 5_000 + b"-"]
HEADER_NAMES = ["Authorization", "Content-Type", "Range", "X-Private-Token"]

ROUTES_WITH_INPUT = [route for route in OPERATIONS if list_input_paths(route)]
ROUTES_WITH_JSON_BODY = [route for route in OPERATIONS if get_body_schema(route)]
ROUTES_WITH_INTEGER = [route for route in OPERATIONS if list_body_paths(route, "integer")]
ROUTES_WITH_ARRAY = [route for route in OPERATIONS if list_body_paths(route, "array")]
ROUTES_WITH_BODY = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]


@pytest.fixture
def valid_request(route, scenario):
    _, build_request = ROUTES[route]
    return build_request(scenario)


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_no_input_causes_a_server_error(route, owner, valid_request):
    input_paths = list_input_paths(route)

    @settings(max_examples=8 * len(input_paths), derandomize=True, deadline=None)
    @given(path=st.sampled_from(input_paths), value=BAD_VALUES)
    def check_input(path, value):
        response = send_with_input(owner, route, valid_request, path, value)

        assert not response.is_server_error
        assert response.is_success or response.json()["code"] in list(ErrorCode)

    check_input()


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_nul_byte_is_refused_in_every_input(route, owner, valid_request):
    paths = [path for path in list_input_paths(route) if SANITIZED_FIELDS.isdisjoint(path)]
    for path in paths:
        assert send_with_input(owner, route, valid_request, path, "a\x00b").is_client_error, path


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_huge_number_is_refused_in_every_input(route, owner, valid_request):
    for path in list_input_paths(route):
        assert send_with_input(owner, route, valid_request, path, 10**400).is_client_error, path


@pytest.mark.parametrize("route", ROUTES_WITH_INTEGER)
def test_integer_out_of_range_is_refused_in_every_field(route, owner, valid_request):
    for path, value in product(list_body_paths(route, "integer"), [2**53, -(2**53)]):
        assert send_with_input(owner, route, valid_request, path, value).is_client_error, path


@pytest.mark.parametrize("route", ROUTES_WITH_ARRAY)
def test_array_over_the_limit_is_refused_in_every_field(route, owner, valid_request):
    for path in list_body_paths(route, "array"):
        response = send_with_input(owner, route, valid_request, path, LONG_ARRAY)

        assert read_error(response) == (422, "validation_failed"), path
        assert "at most" in response.json()["message"], path


@pytest.mark.parametrize("route", OPERATIONS)
def test_no_header_causes_a_server_error(route, owner, valid_request):
    for name, value in product(HEADER_NAMES, BAD_HEADER_VALUES):
        response = send_with_input(owner, route, valid_request, ("headers", name), value)

        assert not response.is_server_error, (name, value[:20])


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
def test_wrong_type_is_refused_in_every_field(route, owner, valid_request):
    for path in list_body_paths(route):
        response = send_with_input(owner, route, valid_request, path, WRONG_TYPE_VALUE)

        assert read_error(response) == (422, "validation_failed"), path


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
def test_malformed_json_is_refused(route, owner, valid_request):
    for body in [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 10_000]:
        assert send_with_input(owner, route, valid_request, ["body"], body).is_client_error


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_body_over_the_limit_is_refused(route, owner, valid_request):
    response = send_with_input(owner, route, valid_request, ["body"], b" " * 10_000_000)

    assert read_error(response) == (413, "body_too_large")
