from functools import partial
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_folder, trash_item, upload_file
from tests.support.responses import list_ancestor_names, list_names, read_error, read_json


def ensure_path(user, *names):
    return user.post("/files/paths", json={"names": names})


def post_folder(user, name="Folder", **fields):
    return user.post("/files", json={"kind": "folder", "name": name, **fields})


def test_repeated_create_returns_the_first_folder(owner):
    folder_id = str(uuid4())
    first_folder = read_json(post_folder(owner, id=folder_id))

    assert read_json(post_folder(owner, id=folder_id)) == first_folder


def test_id_of_another_accounts_folder_is_refused(owner, stranger):
    folder = create_folder(owner)

    assert read_error(post_folder(stranger, id=folder["id"])) == (409, "id_conflict")


def test_only_one_of_two_racing_folders_gets_the_name(owner):
    responses = run_concurrently(*[partial(post_folder, owner, "Trips")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_file_cannot_be_a_parent(owner):
    file = upload_file(owner)

    assert read_error(post_folder(owner, parentId=file["id"])) == (422, "not_a_folder")


def test_trashed_folder_cannot_be_a_parent(owner):
    folder = create_folder(owner)
    trash_item(owner, folder)

    assert read_error(post_folder(owner, parentId=folder["id"])) == (404, "not_found")


def test_nesting_stops_at_64_levels(owner):
    deepest_folder = read_json(ensure_path(owner, *["level"] * 64))

    response = post_folder(owner, parentId=deepest_folder["id"])

    assert read_error(response) == (422, "nesting_too_deep")


def test_ensure_path_creates_the_missing_folders(owner):
    create_folder(owner, "backups")

    folder = read_json(ensure_path(owner, "Backups", "Pixel", "2026"))

    assert [*list_ancestor_names(owner, folder), folder["name"]] == ["backups", "Pixel", "2026"]


def test_racing_ensure_path_calls_return_one_folder(owner):
    responses = run_concurrently(*[partial(ensure_path, owner, "Backups", "2026")] * 4)

    assert len({read_json(response)["id"] for response in responses}) == 1


def test_ensure_path_reuses_a_numbered_folder_when_a_file_has_the_name(owner):
    upload_file(owner, "Backups")

    ensure_path(owner, "Backups")
    ensure_path(owner, "Backups")

    assert list_names(owner) == ["Backups (2)", "Backups"]


def test_summary_totals_the_untrashed_descendants(owner):
    folder = create_folder(owner)
    upload_file(owner, content=b"12345", parent=create_folder(owner, parent=folder))
    trash_item(owner, upload_file(owner, parent=folder))

    summary = read_json(owner.get(f"/files/{folder['id']}/summary"))

    assert summary == {"fileCount": 1, "folderCount": 1, "sizeBytes": 5}
