from tests.support.factories import (
    create_folder,
    purge_item,
    replace_content,
    trash_item,
    upload_file,
)
from tests.support.responses import get_hash_state, read_error
from tests.support.uploads import start_upload


def test_uploaded_file_is_stored(owner):
    assert get_hash_state(owner, upload_file(owner)["sha256"]) == "stored"


def test_unfinished_upload_is_missing(owner):
    assert get_hash_state(owner, start_upload(owner).body["sha256"]) == "missing"


def test_file_of_another_account_is_missing(owner, stranger):
    assert get_hash_state(stranger, upload_file(owner)["sha256"]) == "missing"


def test_upload_of_an_editor_is_not_their_backup(editor, shared_folder):
    file = upload_file(editor, parent=shared_folder)

    assert get_hash_state(editor, file["sha256"]) == "missing"


def test_file_in_a_trashed_folder_is_trashed(owner):
    folder = create_folder(owner)
    file = upload_file(owner, parent=folder)

    trash_item(owner, folder)

    assert get_hash_state(owner, file["sha256"]) == "trashed"


def test_purged_file_is_deleted(owner):
    file = upload_file(owner)

    purge_item(owner, file)

    assert get_hash_state(owner, file["sha256"]) == "deleted"


def test_stored_copy_outranks_trashed_and_deleted_copies(owner):
    copies = [upload_file(owner, content=b"content") for _ in range(3)]

    trash_item(owner, copies[0])
    purge_item(owner, copies[1])

    assert get_hash_state(owner, copies[2]["sha256"]) == "stored"


def test_old_version_is_missing(owner):
    file = upload_file(owner)

    replace_content(owner, file, b"new content")

    assert get_hash_state(owner, file["sha256"]) == "missing"


def test_more_than_1000_hashes_are_refused(owner):
    response = owner.post("/hashes/lookup", json={"hashes": ["0" * 64] * 1001})

    assert read_error(response) == (422, "validation_failed")
