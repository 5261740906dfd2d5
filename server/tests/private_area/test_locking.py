from uuid import UUID

from app.hashes.tasks import verify_object
from tests.support.database import dump_all_rows
from tests.support.factories import (
    back_up_photo,
    create_folder,
    replace_content,
    share_item,
    trash_item,
    upload_file,
)
from tests.support.object_stores import corrupt_object, get_object_key, list_stored_files
from tests.support.private_area import (
    create_locked_folder,
    list_locked_ids,
    lock_file,
    purge_plaintext,
    send_locked_upload,
    upload_locked_file,
)
from tests.support.responses import get_hash_state, get_used_bytes, list_names, read_error
from tests.support.uploads import set_quota


def test_no_trace_of_the_plaintext_remains(
    owner, stranger, area, context, run_jobs, storage_directory, caplog
):
    file = upload_file(owner, "marker.txt", b"marker, first version")
    share_item(owner, file, stranger)
    file = replace_content(owner, file, b"marker, second version")

    lock_file(area, file)
    run_jobs()

    objects = [path.read_bytes() for path in list_stored_files(storage_directory)]
    server_state = f"{dump_all_rows(context)} {objects} {owner.get('/changes').text} {caplog.text}"
    assert "marker" not in server_state
    assert file["sha256"] not in server_state


def test_file_without_a_locked_copy_is_not_purged(owner, area):
    file = upload_file(owner)

    assert purge_plaintext(area, [file]) == [file["id"]]


def test_file_that_changed_meanwhile_is_not_purged(owner, area):
    file = upload_file(owner)
    upload_locked_file(area, sourceId=file["id"])

    replace_content(owner, file, b"newer content")

    assert purge_plaintext(area, [file]) == [file["id"]]


def test_file_whose_locked_copy_is_in_the_trash_is_not_purged(owner, area):
    file, locked_folder = upload_file(owner), create_locked_folder(area)
    upload_locked_file(area, sourceId=file["id"], parent=locked_folder)

    area.delete(f"/private/items/{locked_folder['id']}")

    assert purge_plaintext(area, [file]) == [file["id"]]


def test_file_whose_locked_copy_is_corrupt_is_not_purged(owner, area, context):
    file = upload_file(owner)
    locked_file = upload_locked_file(area, sourceId=file["id"])

    corrupt_object(context, locked_file)
    verify_object(context, UUID(get_object_key(context, locked_file)))

    assert purge_plaintext(area, [file]) == [file["id"]]


def test_file_held_by_a_cleanup_is_not_purged(owner, area):
    file = upload_file(owner)
    upload_locked_file(area, sourceId=file["id"])

    owner.post("/hashes/verify", json={"hashes": [file["sha256"]]})

    assert purge_plaintext(area, [file]) == [file["id"]]


def test_file_of_another_account_is_not_purged(stranger, area):
    file = upload_file(stranger, "theirs.txt")

    lock_file(area, file)

    assert list_names(stranger) == ["theirs.txt"]


def test_emptied_folders_are_purged_at_every_level(owner, area):
    outer_folder = create_folder(owner)
    inner_folder = create_folder(owner, parent=outer_folder)
    file = upload_file(owner, parent=inner_folder)
    upload_locked_file(area, sourceId=file["id"])

    purge_plaintext(area, [file], folders=[outer_folder, inner_folder])

    assert list_names(owner) == []


def test_folder_that_gained_a_file_is_not_purged(owner, area):
    folder = create_folder(owner)
    upload_file(owner, parent=folder)

    assert purge_plaintext(area, [], folders=[folder]) == [folder["id"]]


def test_trashed_file_outlives_its_purged_folder(owner, area):
    folder = create_folder(owner)
    trash_item(owner, upload_file(owner, "trashed.txt", parent=folder))

    assert purge_plaintext(area, [], folders=[folder]) == []
    assert list_names(owner, "/trash") == ["trashed.txt"]


def test_interrupted_locking_is_listed(owner, area):
    lock_file(area, upload_file(owner))

    unfinished_item = upload_locked_file(area, sourceId=upload_file(owner)["id"])

    assert list_locked_ids(area, "/private/plaintext") == [unfinished_item["id"]]


def test_locked_photo_is_excluded_from_backup(owner, area):
    photo = back_up_photo(owner, "asset")

    lock_file(area, photo)

    assert get_hash_state(owner, photo["sha256"]) == "excluded"


def test_exclusion_is_the_only_copy_of_the_plaintext_hash(owner, area, context):
    photo = upload_file(owner, "photo.jpg")

    lock_file(area, photo)

    assert dump_all_rows(context).count(photo["sha256"]) == 1


def test_moving_a_photo_out_ends_its_exclusion(owner, area):
    item = lock_file(area, back_up_photo(owner, "asset", content=b"photo"))

    photo = upload_file(owner, content=b"photo", sourceId=item["id"])
    trash_item(owner, photo)

    assert get_hash_state(owner, photo["sha256"]) == "trashed"


def test_locking_several_files_is_charged_net_of_their_plaintext(owner, area, context):
    files = [upload_file(owner, content=bytes(100)) for _ in range(3)]
    set_quota(context, owner, 330)

    for file in files:
        upload_locked_file(area, bytes(110), sourceId=file["id"])
    purge_plaintext(area, files)

    assert get_used_bytes(owner) == 330


def test_plaintext_is_credited_once(owner, area, context):
    file = upload_file(owner, content=bytes(100))
    set_quota(context, owner, 110)
    upload_locked_file(area, bytes(110), sourceId=file["id"])

    response = send_locked_upload(area, bytes(100), sourceId=file["id"])

    assert read_error(response) == (413, "quota_exceeded")


def test_file_can_be_moved_out_of_a_full_account(owner, area, context):
    item = upload_locked_file(area, bytes(110))
    set_quota(context, owner, 110)

    upload_file(owner, "unlocked.bin", bytes(100), sourceId=item["id"])

    assert list_names(owner) == ["unlocked.bin"]


def test_lookup_lists_only_the_callers_copies(owner, stranger, area):
    file = upload_file(owner, "own.txt", b"same content")
    share_item(stranger, upload_file(stranger, "foreign.txt", b"same content"), owner)

    response = area.post("/private/plaintext/lookup", json={"hashes": [file["sha256"]]})

    assert [item["name"] for item in response.json()["items"]] == ["own.txt"]
