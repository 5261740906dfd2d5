from datetime import timedelta

import pytest

from tests.support.factories import back_up_photo, create_folder, purge_item, upload_file
from tests.support.object_stores import corrupt_object, list_stored_files
from tests.support.responses import list_names, read_error, read_json
from tests.support.uploads import download_content, get_usage, set_quota, start_upload


@pytest.fixture
def corrupt_file(owner, context, verify_file):
    file = upload_file(owner, "original.bin", b"content", parent=create_folder(owner))
    corrupt_object(context, file)
    verify_file(owner, file)
    return file


def test_backup_repairs_the_file_in_place(owner, corrupt_file, verify_file):
    file = back_up_photo(owner, "asset", content=b"content")

    assert file["id"] == corrupt_file["id"]
    assert verify_file(owner, corrupt_file) == "stored"


@pytest.mark.usefixtures("corrupt_file")
def test_repair_needs_no_free_space(owner, context):
    set_quota(context, owner, 7)

    read_json(start_upload(owner, b"content", media={"assetKey": "asset"}).complete())

    assert get_usage(owner) == (7, 0)


def test_repeated_repair_of_a_purged_file_is_refused(owner, corrupt_file, advance_time):
    upload = start_upload(owner, b"content", media={"assetKey": "asset"})
    upload.complete()
    advance_time(timedelta(hours=2))  # Verification holds off a purge for an hour.
    purge_item(owner, corrupt_file)

    assert read_error(upload.create()) == (410, "upload_purged")


def test_repair_is_repeatable(owner, corrupt_file):
    upload = start_upload(owner, b"content", media={"assetKey": "asset"})
    upload.complete()

    assert read_json(upload.complete())["file"]["id"] == corrupt_file["id"]


@pytest.mark.usefixtures("corrupt_file")
def test_repair_deletes_the_corrupt_object(owner, run_jobs, storage_directory):
    back_up_photo(owner, "asset", content=b"content")

    run_jobs()

    assert [path.read_bytes() for path in list_stored_files(storage_directory)] == [b"content"]


@pytest.mark.usefixtures("corrupt_file")
def test_manual_upload_appears_in_the_chosen_folder(owner):
    upload_file(owner, "copy.bin", b"content")

    assert "copy.bin" in list_names(owner)


def test_manual_upload_elsewhere_repairs_the_file_through_a_job(owner, corrupt_file, run_jobs):
    upload_file(owner, "copy.bin", b"content")

    run_jobs()

    assert download_content(owner, corrupt_file) == b"content"


def test_corrupt_copy_does_not_repair_the_file(owner, corrupt_file, context, run_jobs):
    corrupt_object(context, upload_file(owner, "copy.bin", b"content"))

    run_jobs()

    assert read_json(owner.get(f"/files/{corrupt_file['id']}"))["isCorrupt"]
