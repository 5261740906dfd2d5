"""A phone repeats an upload whose reply was lost, and its file may be gone by then."""

from tests.support.factories import purge_item, send_direct_upload, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.private_area import lock_file, set_up_private_area
from tests.support.responses import list_names, read_error, read_json
from tests.support.uploads import start_upload


def test_repeated_direct_upload_of_a_purged_file_is_refused(owner, run_jobs, storage_directory):
    file = upload_file(owner, content=b"content")
    purge_item(owner, file)

    response = send_direct_upload(owner, content=b"content", id=file["id"])
    run_jobs()

    assert read_error(response) == (410, "upload_purged")
    assert list_stored_files(storage_directory) == []


def test_repeated_resumable_upload_of_a_purged_file_is_refused(owner):
    upload = start_upload(owner)
    purge_item(owner, read_json(upload.complete())["file"])

    assert read_error(upload.create()) == (410, "upload_purged")


def test_repeated_upload_does_not_restore_the_plaintext_of_a_locked_file(owner):
    file = upload_file(owner, content=b"secret")
    lock_file(set_up_private_area(owner), file)

    send_direct_upload(owner, content=b"secret", id=file["id"])

    assert list_names(owner) == []


def test_purged_content_can_be_uploaded_with_a_new_id(owner):
    purge_item(owner, upload_file(owner, "a.txt", b"content"))

    upload_file(owner, "a.txt", b"content")

    assert list_names(owner) == ["a.txt"]
