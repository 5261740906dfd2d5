from datetime import timedelta

import pytest

from app.private_area.router import router
from app.private_area.tasks import purge_expired_locked_trash
from tests.support.object_stores import list_stored_files
from tests.support.private_area import (
    build_locked_upload_fields,
    create_locked_folder,
    list_locked_ids,
    send_locked_upload,
    set_up_private_area,
    upload_locked_file,
)
from tests.support.responses import get_hash_state, get_used_bytes, read_error, read_json
from tests.support.uploads import start_upload

UNLOCKED_ROUTES = [(method, route.path) for route in router.routes for method in route.methods]


@pytest.mark.parametrize(("method", "path"), UNLOCKED_ROUTES)
def test_route_needs_the_access_token(owner, area, method, path):
    url = path.format(id=upload_locked_file(area)["id"])

    assert read_error(owner.request(method, url)) == (403, "private_area_locked")


def test_resumable_upload_round_trips(owner, area):
    upload = start_upload(owner, b"ciphertext", **build_locked_upload_fields(area))

    item = read_json(upload.complete())["lockedItem"]

    assert area.get(f"/private/items/{item['id']}/content").content == b"ciphertext"


def test_thumbnail_round_trips(area):
    item = upload_locked_file(area, **build_locked_upload_fields(area, encryptedThumbnail="AAAA"))

    response = area.get(f"/private/items/{item['id']}/thumbnail")

    assert item["hasThumbnail"]
    assert read_json(response) == {"encryptedThumbnail": "AAAA"}


def test_plaintext_name_is_refused(area):
    assert read_error(send_locked_upload(area, name="secret.txt")) == (422, "validation_failed")


def test_locked_file_counts_against_quota(owner, area):
    upload_locked_file(area, b"12345")

    assert get_used_bytes(owner) == 5


def test_locked_file_is_not_a_backup(owner, area):
    assert get_hash_state(owner, upload_locked_file(area)["sha256"]) == "missing"


def test_ordinary_routes_do_not_find_a_locked_file(owner, area):
    item_id = upload_locked_file(area)["id"]

    responses = [
        owner.get(f"/files/{item_id}/content"),
        owner.post("/shares", json={"itemId": item_id, "email": "a@example.com", "role": "viewer"}),
        owner.post("/convert", json={"sourceId": item_id, "targetFormat": "png"}),
    ]

    assert [read_error(response) for response in responses] == [(404, "not_found")] * 3


def test_private_area_of_another_account_does_not_find_the_file(area, stranger):
    item = upload_locked_file(area)

    response = set_up_private_area(stranger).get(f"/private/items/{item['id']}/content")

    assert read_error(response) == (404, "not_found")


def test_folder_is_listed_in_pages(area):
    folder = create_locked_folder(area)
    child_ids = [upload_locked_file(area, parent=folder)["id"] for _ in range(5)]

    assert list_locked_ids(area, parent=folder["id"], limit=2) == sorted(child_ids)


def test_rename_replaces_the_encrypted_metadata(area):
    url = f"/private/items/{upload_locked_file(area)['id']}"

    area.patch(url, json={"encryptedMetadata": "AAAA"})

    assert read_json(area.get(url))["encryptedMetadata"] == "AAAA"


def test_deleted_file_is_only_in_the_private_trash(area):
    item = upload_locked_file(area)

    area.delete(f"/private/items/{item['id']}")

    assert list_locked_ids(area, "/private/trash") == [item["id"]]
    assert list_locked_ids(area, "/private/items") == list_locked_ids(area, "/trash") == []


def test_restored_file_returns_to_its_folder(area):
    folder = create_locked_folder(area)
    item = upload_locked_file(area, parent=folder)
    area.delete(f"/private/items/{item['id']}")

    area.post(f"/private/items/{item['id']}/restore")

    assert list_locked_ids(area, parent=folder["id"]) == [item["id"]]


def test_restored_file_goes_to_the_root_if_an_ancestor_is_trashed(area):
    ancestor = create_locked_folder(area)
    item = upload_locked_file(area, parent=create_locked_folder(area, parent=ancestor))
    area.delete(f"/private/items/{item['id']}")
    area.delete(f"/private/items/{ancestor['id']}")

    area.post(f"/private/items/{item['id']}/restore")

    assert list_locked_ids(area) == [item["id"]]


def test_emptying_the_trash_deletes_descendants(owner, area, run_jobs, storage_directory):
    folder = create_locked_folder(area)
    upload_locked_file(area, parent=create_locked_folder(area, parent=folder))
    upload_locked_file(area, b"kept")
    area.delete(f"/private/items/{folder['id']}")

    area.delete("/private/trash")
    run_jobs()

    assert get_used_bytes(owner) == 4
    assert len(list_stored_files(storage_directory)) == 1


def test_trashed_file_can_be_purged(owner, area):
    item = upload_locked_file(area)
    area.delete(f"/private/items/{item['id']}")

    area.delete(f"/private/trash/{item['id']}")

    assert get_used_bytes(owner) == 0


def test_untrashed_file_cannot_be_purged(area):
    item = upload_locked_file(area)

    area.delete(f"/private/trash/{item['id']}")

    assert list_locked_ids(area) == [item["id"]]


@pytest.mark.parametrize(("days", "expected_used_bytes"), [(29, 5), (30, 0)])
def test_trash_is_kept_for_30_days(owner, area, context, advance_time, days, expected_used_bytes):
    area.delete(f"/private/items/{upload_locked_file(area, b'12345')['id']}")
    advance_time(timedelta(days=days))

    purge_expired_locked_trash(context)

    assert get_used_bytes(owner) == expected_used_bytes


def test_moved_file_is_purged_without_the_trash(owner, area):
    item = upload_locked_file(area)

    area.post(f"/private/items/{item['id']}/purge")

    assert get_used_bytes(owner) == 0


def test_moved_folder_with_a_child_is_kept(area):
    folder = create_locked_folder(area)
    item = upload_locked_file(area, parentId=folder["id"])

    area.post(f"/private/items/{folder['id']}/purge")

    assert list_locked_ids(area, parent=folder["id"]) == [item["id"]]


def test_other_account_cannot_purge_an_item(area, stranger):
    item = upload_locked_file(area)

    set_up_private_area(stranger).post(f"/private/items/{item['id']}/purge")

    assert list_locked_ids(area) == [item["id"]]
