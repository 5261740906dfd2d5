from datetime import timedelta

import pytest

from app.objects.pending import PENDING_OBJECT_LIFETIME
from app.objects.tasks import expire_pending_objects
from tests.support.factories import purge_item, send_direct_upload, upload_file
from tests.support.media_files import encode_image
from tests.support.object_stores import build_failing_method, list_stored_files, override_store
from tests.support.responses import list_items, list_names, read_error, read_json
from tests.support.uploads import ResumableUpload, download_content, start_upload


@pytest.fixture
def run_expiry_after(context, advance_time, run_jobs):
    def run_expiry(duration):
        advance_time(duration)
        expire_pending_objects(context)
        run_jobs()

    return run_expiry


def crash_upload_before_commit(context, user):
    with override_store(context, read_range=build_failing_method(RuntimeError)):
        send_direct_upload(user)


def test_uncommitted_object_is_deleted_once_expired(
    context, owner, storage_directory, run_expiry_after
):
    crash_upload_before_commit(context, owner)

    run_expiry_after(PENDING_OBJECT_LIFETIME)

    assert list_stored_files(storage_directory) == []


def test_uncommitted_object_is_kept_until_expired(
    context, owner, storage_directory, run_expiry_after
):
    crash_upload_before_commit(context, owner)

    run_expiry_after(PENDING_OBJECT_LIFETIME - timedelta(minutes=1))

    assert len(list_stored_files(storage_directory)) == 1


def test_staging_of_an_uncommitted_upload_is_deleted_once_expired(
    context, owner, storage_directory, run_expiry_after
):
    store = context.adapters.object_store

    def create_then_crash(key):
        store.create_multipart_upload(key)
        raise RuntimeError

    with override_store(context, create_multipart_upload=create_then_crash):
        ResumableUpload(owner, b"content").create()

    run_expiry_after(PENDING_OBJECT_LIFETIME)

    assert list_stored_files(storage_directory) == []


def test_parts_of_a_committed_upload_do_not_expire(owner, run_expiry_after):
    upload = start_upload(owner, b"content")

    run_expiry_after(PENDING_OBJECT_LIFETIME)

    assert download_content(owner, read_json(upload.complete())["file"]) == b"content"


def test_committed_object_does_not_expire(owner, run_expiry_after):
    file = upload_file(owner, content=b"content")

    run_expiry_after(PENDING_OBJECT_LIFETIME)

    assert download_content(owner, file) == b"content"


def test_object_that_expired_during_its_upload_becomes_no_file(context, owner, run_expiry_after):
    store = context.adapters.object_store

    def read_then_expire(key):
        chunks = list(store.read_range(key))
        run_expiry_after(PENDING_OBJECT_LIFETIME)
        return chunks

    with override_store(context, read_range=read_then_expire):
        response = send_direct_upload(owner)

    assert read_error(response) == (410, "upload_expired")
    assert list_names(owner) == []


def test_output_of_a_killed_conversion_does_not_outlive_its_source(
    context, owner, storage_directory, run_jobs, run_expiry_after
):
    source = upload_file(owner, "photo.jpg", encode_image())
    owner.post("/convert", json={"sourceId": source["id"], "targetFormat": "png"})
    exit_process = build_failing_method(SystemExit)
    with override_store(context, get_object_size=exit_process), pytest.raises(SystemExit):
        run_jobs()

    purge_item(owner, source)
    run_expiry_after(PENDING_OBJECT_LIFETIME)

    assert list_stored_files(storage_directory) == []


def test_conversion_result_does_not_expire(owner, run_jobs, run_expiry_after):
    source = upload_file(owner, "photo.jpg", encode_image())
    owner.post("/convert", json={"sourceId": source["id"], "targetFormat": "png"})
    run_jobs()

    run_expiry_after(PENDING_OBJECT_LIFETIME)

    _, result = list_items(owner, "/files")
    assert download_content(owner, result).startswith(b"\x89PNG")
