import pytest

from tests.routes.requests import Request, send_request
from tests.routes.route_table import ROUTES
from tests.routes.scenario import Scenario, get_private_area
from tests.scale import rows
from tests.support.statements import record_statements

ROUTES_OVER_STORED_ROWS = [
    ("GET /files", rows.add_file),
    ("GET /files/recent", rows.add_share),
    ("GET /files/{id}/summary", rows.add_file),
    ("GET /search", rows.add_received_share),
    ("GET /changes", rows.add_share),
    ("GET /usage", rows.add_file),
    ("GET /usage/largest", rows.add_file),
    ("GET /usage/duplicates", rows.add_duplicates),
    ("GET /account/summary", rows.add_photo),
    ("GET /trash", rows.add_trashed_file),
    ("DELETE /trash", rows.add_file_in_trashed_folder),
    ("GET /photos", rows.add_photo),
    ("GET /shares/{id}", rows.add_member),
    ("GET /shared/by-me", rows.add_share),
    ("GET /shared/with-me", rows.add_received_share),
    ("GET /edit-requests", rows.add_edit_request),
    ("GET /activity", rows.add_trashed_file),
    ("GET /convert", rows.add_conversion),
    ("GET /private/items", rows.add_locked_file),
    ("GET /private/trash", rows.add_trashed_locked_file),
    ("DELETE /private/trash", rows.add_trashed_locked_file),
]

# The last two columns are the body's field, and the field of a row that it lists.
BATCH_ROUTES = [
    ("POST /trash", rows.add_file, "ids", "id"),
    ("POST /trash/restore", rows.add_trashed_file, "ids", "id"),
    ("POST /trash/restore", rows.add_file_in_trashed_folder, "ids", "id"),
    ("POST /trash/purge", rows.add_trashed_file, "ids", "id"),
    ("POST /photos/lookup", rows.add_photo, "hashes", "sha256"),
    ("POST /photos/trash", rows.add_photo, "assetKeys", "assetKey"),
    ("POST /photos/restore", rows.add_trashed_photo, "assetKeys", "assetKey"),
    ("POST /hashes/lookup", rows.add_file, "hashes", "sha256"),
    ("POST /hashes/verify", rows.add_file, "hashes", "sha256"),
    ("POST /hashes/restore", rows.add_file_in_trashed_folder, "hashes", "sha256"),
    ("POST /private/plaintext/lookup", rows.add_photo, "hashes", "sha256"),
]


@pytest.fixture
def scenario(owner, viewer, shared_folder, run_jobs):
    return Scenario(owner=owner, viewer=viewer, folder=shared_folder, run_jobs=run_jobs)


@pytest.fixture
def count_statements(context, owner):
    # Otherwise `send_request` would set up the private area during the first count.
    get_private_area(owner)

    def count_route_statements(route, request):
        with record_statements(context.engine) as statements:
            send_request(owner, route, request).raise_for_status()
        return len(statements)

    return count_route_statements


@pytest.mark.parametrize(("route", "add_row"), ROUTES_OVER_STORED_ROWS)
def test_statement_count_is_independent_of_row_count(route, add_row, scenario, count_statements):
    _, build_request = ROUTES[route]

    def count_after_adding(row_count):
        for _ in range(row_count):
            add_row(scenario)
        return count_statements(route, build_request(scenario))

    assert count_after_adding(1) == count_after_adding(2)


@pytest.mark.parametrize(("route", "add_row", "body_field", "row_field"), BATCH_ROUTES)
def test_statement_count_is_independent_of_batch_size(
    route, add_row, body_field, row_field, scenario, count_statements
):
    def count_for_batch(batch_size):
        values = [add_row(scenario)[row_field] for _ in range(batch_size)]
        return count_statements(route, Request(body={body_field: values}))

    assert count_for_batch(1) == count_for_batch(2)
