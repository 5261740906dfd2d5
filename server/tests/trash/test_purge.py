from datetime import timedelta

from app.trash.tasks import purge_expired_trash
from tests.support.factories import create_folder, purge_item, trash_item, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.responses import get_used_bytes, list_names, read_json


def test_purging_a_folder_frees_the_quota_of_its_files(owner):
    folder = create_folder(owner)
    upload_file(owner, content=b"12345", parent=create_folder(owner, parent=folder))
    upload_file(owner, content=b"12")

    purge_item(owner, folder)

    assert get_used_bytes(owner) == 2


def test_purge_deletes_the_object(owner, run_jobs, storage_directory):
    purge_item(owner, upload_file(owner))

    run_jobs()

    assert list_stored_files(storage_directory) == []


def test_untrashed_item_cannot_be_purged(owner):
    file = upload_file(owner, "a.txt")

    owner.post("/trash/purge", json={"ids": [file["id"]]})

    assert list_names(owner) == ["a.txt"]


def test_other_account_cannot_purge_an_item(owner, stranger):
    file = upload_file(owner, "a.txt")
    trash_item(owner, file)

    stranger.post("/trash/purge", json={"ids": [file["id"]]})

    assert list_names(owner, "/trash") == ["a.txt"]


def test_emptying_the_trash_affects_no_other_account(owner, stranger):
    trash_item(owner, upload_file(owner, "a.txt"))

    stranger.delete("/trash")

    assert list_names(owner, "/trash") == ["a.txt"]


def test_empty_trash_purges_nested_trash_roots(owner):
    folder = create_folder(owner)
    trash_item(owner, upload_file(owner, parent=folder))
    trash_item(owner, folder)

    result = read_json(owner.delete("/trash"))

    assert result == {"purgedCount": 2, "heldCount": 0}
    assert list_names(owner, "/trash") == []


def test_folder_with_a_held_file_stays_in_the_trash(owner):
    folder = create_folder(owner, "Folder")
    file = upload_file(owner, parent=folder)
    owner.post("/hashes/verify", json={"hashes": [file["sha256"]]})

    result = purge_item(owner, folder)

    assert result == {"purgedCount": 0, "heldCount": 1}
    assert list_names(owner, "/trash") == ["Folder"]


def test_periodic_task_purges_items_after_30_days(owner, context, advance_time):
    trash_item(owner, upload_file(owner, "30 days.txt"))
    advance_time(timedelta(days=1))
    trash_item(owner, upload_file(owner, "29 days.txt"))
    advance_time(timedelta(days=29))

    purge_expired_trash(context)

    assert list_names(owner, "/trash") == ["29 days.txt"]
