import json
from uuid import uuid4

import pytest

from tests.routes.requests import Request, send_request
from tests.routes.route_table import ROUTES
from tests.routes.scenario import Scenario, get_private_area
from tests.scale import rows
from tests.support.factories import compute_sha256, upload_file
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
    ("POST /trash", rows.add_folder_with_trashed_child, "ids", "id"),
    ("POST /trash/restore", rows.add_trashed_file, "ids", "id"),
    ("POST /trash/restore", rows.add_file_in_trashed_folder, "ids", "id"),
    ("POST /trash/restore", rows.add_folder_in_trashed_folder, "ids", "id"),
    ("POST /trash/restore", rows.add_trashed_file_with_used_name, "ids", "id"),
    ("POST /trash/purge", rows.add_trashed_file, "ids", "id"),
    ("POST /trash/purge", rows.add_trashed_folder_with_trashed_child, "ids", "id"),
    ("POST /photos/lookup", rows.add_photo, "hashes", "sha256"),
    ("POST /photos/trash", rows.add_photo, "assetKeys", "assetKey"),
    ("POST /photos/restore", rows.add_trashed_photo, "assetKeys", "assetKey"),
    ("POST /hashes/lookup", rows.add_file, "hashes", "sha256"),
    ("POST /hashes/verify", rows.add_file, "hashes", "sha256"),
    ("POST /hashes/restore", rows.add_file_in_trashed_folder, "hashes", "sha256"),
    ("POST /private/plaintext/lookup", rows.add_photo, "hashes", "sha256"),
    ("POST /private/plaintext/purge", rows.add_folder_with_trashed_child, "folderIds", "id"),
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


def test_registering_assets_adds_no_statement_per_asset(scenario, count_statements):
    def count_for_batch(batch_size):
        photos = [rows.add_photo(scenario) for _ in range(batch_size)]
        assets = [
            {
                "assetKey": uuid4().hex,
                "replacesAssetKey": photo["assetKey"],
                "resources": [{"role": "original", "sha256": photo["sha256"]}],
            }
            for photo in photos
        ]
        return count_statements("POST /assets", Request(body={"assets": assets}))

    assert count_for_batch(1) == count_for_batch(2)


def test_purging_plaintext_adds_no_statement_per_file(scenario, count_statements):
    def count_for_batch(batch_size):
        files = [rows.add_photo_with_locked_copy(scenario) for _ in range(batch_size)]
        return count_statements("POST /private/plaintext/purge", Request(body={"files": files}))

    assert count_for_batch(1) == count_for_batch(2)


def test_purging_plaintext_adds_no_statement_per_folder_level(scenario, count_statements):
    def count_for_depth(depth):
        folder, folder_ids = None, []
        for _ in range(depth):
            folder = rows.add_folder_with_trashed_child(scenario, parent=folder)
            folder_ids.append(folder["id"])
        request = Request(body={"folderIds": folder_ids})
        return count_statements("POST /private/plaintext/purge", request)

    assert count_for_depth(1) == count_for_depth(2)


def test_purge_adds_no_statement_per_deletion_job(scenario, count_statements, monkeypatch):
    monkeypatch.setattr("app.objects.service.DELETION_BATCH_SIZE", 1)

    def count_for_trash(file_count):
        for _ in range(file_count):
            rows.add_trashed_file(scenario)
        return count_statements("DELETE /trash", Request())

    assert count_for_trash(1) == count_for_trash(2)


def test_upload_batch_adds_no_statement_per_numbered_name(context, owner):
    def count_for_batch(batch_size):
        names = [upload_file(owner, f"{uuid4()}.jpg")["name"] for _ in range(batch_size)]
        content = uuid4().bytes
        fields = {"sizeBytes": len(content), "sha256": compute_sha256(content)}
        uploads = [{"name": name, **fields} for name in names]
        with record_statements(context.engine) as statements:
            owner.post(
                "/uploads/direct/batch",
                data={"metadata": json.dumps({"uploads": uploads})},
                files={"file": ("file", content * batch_size)},
            ).raise_for_status()
        return len(statements)

    assert count_for_batch(1) == count_for_batch(2)
