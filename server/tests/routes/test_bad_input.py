"""Replaces one input of each route's valid request with a value that no app would send."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.errors import ErrorCode
from tests.routes.requests import OPENAPI, OPERATIONS, Request, list_parameter_names, send_request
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


def list_field_paths(schema, path):
    """Return `path` and the path of every property and first array element below it."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    children = [(child, (*path, name)) for name, child in schema.get("properties", {}).items()]
    children += [(child, path) for child in schema.get("anyOf", [])]
    if "items" in schema:
        children.append((schema["items"], (*path, 0)))
    paths = [path, *(found for child in children for found in list_field_paths(*child))]
    return list(dict.fromkeys(paths))


def get_body_schema(route):
    if route == "POST /uploads/direct/batch":
        return {"properties": {"uploads": {"items": get_body_schema("POST /uploads")}}}
    # The metadata field of a direct upload holds the body of a resumable one.
    operation = OPERATIONS["POST /uploads" if route == "POST /uploads/direct" else route]
    content = operation.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_input_paths(route):
    """Each path starts with the name of an attribute of `Request`."""
    attributes = {"id": "id", "n": "part_number"}
    paths = [(attributes[name],) for name in list_parameter_names(route, "path")]
    paths += [("query", name) for name in list_parameter_names(route, "query")]
    if schema := get_body_schema(route):
        paths += list_field_paths(schema, ("body",))
    return paths


def replace_value(container, path, value):
    """Return a copy of `container` with `value` at `path`, creating missing parents."""
    if not path:
        return value
    key, *rest = path
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    container = container or {}
    return {**container, key: replace_value(container.get(key), rest, value)}


def send_with_input(user, route, request, path, value):
    return send_request(user, route, Request(**replace_value(vars(request), path, value)))


ROUTES_WITH_INPUT = [route for route in OPERATIONS if list_input_paths(route)]
ROUTES_WITH_JSON_BODY = [route for route in OPERATIONS if get_body_schema(route)]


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


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
def test_wrong_type_is_refused_in_every_field(route, owner, valid_request):
    for path in list_field_paths(get_body_schema(route), ("body",)):
        response = send_with_input(owner, route, valid_request, path, WRONG_TYPE_VALUE)

        assert read_error(response) == (422, "validation_failed"), path


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
def test_malformed_json_is_refused(route, owner, valid_request):
    for body in [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 10_000]:
        assert send_with_input(owner, route, valid_request, ["body"], body).is_client_error


@pytest.mark.parametrize("route", ROUTES_WITH_JSON_BODY)
def test_body_over_the_limit_is_refused(route, owner, valid_request):
    response = send_with_input(owner, route, valid_request, ["body"], b" " * 10_000_000)

    assert read_error(response) == (413, "body_too_large")
