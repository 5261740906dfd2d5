from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from app.changes.tasks import delete_expired_tombstones
from app.models.user import User
from tests.support.factories import (
    back_up_photo,
    create_folder,
    purge_item,
    register_asset,
    rename_item,
    trash_item,
    upload_file,
)
from tests.support.responses import read_error, read_json


def get_latest_cursor(user):
    return read_json(user.get("/changes/cursor"))["cursor"]


def read_changes(user, cursor="", limit=2):
    """Return every change after `cursor`, and the cursor after the last one."""
    changes = []
    while True:
        page = read_json(user.get("/changes", params={"cursor": cursor, "limit": limit}))
        changes += page["items"]
        cursor = page["nextCursor"]
        if not page["hasMore"]:
            return changes, cursor


def test_feed_lists_each_item_once_in_order_of_its_last_change(owner):
    folder = create_folder(owner, "A")
    create_folder(owner, "B")
    create_folder(owner, "C")
    rename_item(owner, folder, "D")

    changes, _ = read_changes(owner)

    assert [change["item"]["name"] for change in changes] == ["B", "C", "D"]


def test_cursor_skips_earlier_changes(owner):
    create_folder(owner, "Before")
    cursor = get_latest_cursor(owner)
    folder = create_folder(owner, "After")

    changes, _ = read_changes(owner, cursor)

    assert [change["itemId"] for change in changes] == [folder["id"]]


def test_trashing_a_folder_reports_every_descendant(owner):
    folder = create_folder(owner)
    files = [upload_file(owner, parent=folder) for _ in range(4)]
    cursor = get_latest_cursor(owner)

    trash_item(owner, folder)

    changes, _ = read_changes(owner, cursor)
    trashed_ids = {change["itemId"] for change in changes if change["item"]["trashedAt"]}
    assert trashed_ids == {item["id"] for item in [folder, *files]}


def test_purged_file_leaves_a_tombstone_with_its_hash(owner):
    file = upload_file(owner)
    cursor = get_latest_cursor(owner)

    purge_item(owner, file)

    changes, _ = read_changes(owner, cursor)
    assert changes == [{"itemId": file["id"], "item": None, "sha256": file["sha256"]}]


def test_registering_an_asset_reports_its_files(owner):
    file = back_up_photo(owner, "photo")
    cursor = get_latest_cursor(owner)

    register_asset(owner, "photo", {"original": file}, favorite=True)

    changes, _ = read_changes(owner, cursor)
    assert [change["sha256"] for change in changes] == [file["sha256"]]


def test_trashing_a_photo_reports_a_file_that_another_photo_keeps(owner):
    file = back_up_photo(owner, "first")
    register_asset(owner, "second", {"original": file})
    cursor = get_latest_cursor(owner)

    owner.post("/photos/trash", json={"assetKeys": ["first"]})

    changes, _ = read_changes(owner, cursor)
    assert [change["sha256"] for change in changes] == [file["sha256"]]


@pytest.mark.usefixtures("shared_folder")
def test_feed_covers_only_the_callers_own_tree(viewer):
    assert read_changes(viewer)[0] == []


def test_reader_misses_nothing_while_eight_writers_commit(owner):
    changes, cursor = [], ""
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(create_folder, owner, str(index)) for index in range(100)]
        while not all(write.done() for write in writes):
            new_changes, cursor = read_changes(owner, cursor, limit=100)
            changes += new_changes
    changes += read_changes(owner, cursor, limit=100)[0]

    expected_ids = sorted(write.result()["id"] for write in writes)
    assert sorted(change["itemId"] for change in changes) == expected_ids


def test_tombstone_outlives_every_valid_cursor(context, owner, advance_time):
    cursor = get_latest_cursor(owner)
    purge_item(owner, create_folder(owner))
    advance_time(timedelta(days=59, hours=23))

    delete_expired_tombstones(context)

    assert len(read_changes(owner, cursor)[0]) == 1


def test_cursor_expires_after_60_days(owner, advance_time):
    cursor = get_latest_cursor(owner)

    advance_time(timedelta(days=61))

    assert read_error(owner.get("/changes", params={"cursor": cursor})) == (410, "cursor_expired")


def test_cursor_ahead_of_a_restored_database_has_expired(context, owner):
    create_folder(owner)
    cursor = get_latest_cursor(owner)

    with context.open_transaction() as session:
        session.execute(update(User).values(change_sequence=0))

    assert read_error(owner.get("/changes", params={"cursor": cursor})) == (410, "cursor_expired")
