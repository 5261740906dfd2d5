import shutil
import threading
from datetime import timedelta

from app.adapters.object_store import ObjectStoreFullError, ObjectStoreUnavailableError
from app.uploads import assembly
from app.uploads.tasks import cancel_expired_uploads
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.object_stores import (
    build_failing_method,
    list_stored_files,
    override_store,
)
from tests.support.responses import list_names, read_error, read_json
from tests.support.uploads import download_content, get_usage, start_upload


def test_completion_answers_202_while_hashing(owner, context, monkeypatch):
    monkeypatch.setattr(assembly, "WAIT_TIMEOUT_SECONDS", 0)
    store = context.adapters.object_store
    may_finish = threading.Event()
    upload = start_upload(owner)

    def assemble_when_allowed(multipart):
        may_finish.wait()
        return store.assemble_parts(multipart)

    with override_store(context, assemble_parts=assemble_when_allowed):
        first_response = upload.complete()
        may_finish.set()
        wait_until(lambda: upload.complete().status_code == 200)

    assert first_response.status_code == 202


def test_part_refused_by_a_full_disk_is_not_acknowledged(owner, context):
    upload = start_upload(owner, part_numbers=[])

    with override_store(context, write_part=build_failing_method(ObjectStoreFullError)):
        response = upload.send_part(1)

    assert read_error(response) == (507, "server_storage_full")
    assert upload.list_received_parts() == []


def test_failed_assembly_can_be_retried(owner, context):
    upload = start_upload(owner)
    with override_store(context, assemble_parts=build_failing_method(ObjectStoreUnavailableError)):
        assert read_error(upload.complete()) == (503, "service_unavailable")

    assert upload.complete().status_code == 200


def test_completion_with_lost_parts_expires_the_upload(owner, storage_directory):
    upload = start_upload(owner)
    shutil.rmtree(storage_directory / "staging")

    assert read_error(upload.complete()) == (410, "upload_expired")
    assert get_usage(owner) == (0, 0)


def test_part_without_a_staging_file_expires_the_upload(owner, storage_directory):
    upload = start_upload(owner, part_numbers=[])
    shutil.rmtree(storage_directory / "staging")

    assert read_error(upload.send_part(1)) == (410, "upload_expired")
    assert get_usage(owner) == (0, 0)


def test_cancellation_frees_the_quota_and_the_parts(owner, run_jobs, storage_directory):
    upload = start_upload(owner)

    upload.cancel()
    run_jobs()

    assert get_usage(owner) == (0, 0)
    assert list_stored_files(storage_directory) == []


def test_cancellation_after_completion_keeps_the_file(owner, run_jobs):
    upload = start_upload(owner, b"content")
    file = read_json(upload.complete())["file"]

    upload.cancel()
    run_jobs()

    assert download_content(owner, file) == b"content"


def test_cancellation_racing_completion_leaves_all_or_nothing(owner, run_jobs, storage_directory):
    for _ in range(10):
        upload = start_upload(owner, b"content")
        run_concurrently(upload.complete, upload.cancel)
    run_jobs()

    file_count = len(list_names(owner))
    assert get_usage(owner) == (7 * file_count, 0)
    assert len(list_stored_files(storage_directory)) == file_count


def test_upload_expires_after_seven_idle_days(owner, advance_time):
    upload = start_upload(owner)

    advance_time(timedelta(days=7))

    assert read_error(upload.complete()) == (410, "upload_expired")


def test_each_part_postpones_expiry(owner, advance_time):
    upload = start_upload(owner, part_numbers=[])
    advance_time(timedelta(days=6))
    upload.send_part(1)

    advance_time(timedelta(days=6))

    assert upload.complete().status_code == 200


def test_expired_upload_restarts_under_the_same_id(owner, advance_time):
    upload = start_upload(owner, b"content")
    advance_time(timedelta(days=7))

    upload.create().raise_for_status()

    assert upload.list_received_parts() == []
    assert get_usage(owner) == (0, 7)


def test_periodic_task_cancels_only_expired_uploads(owner, context, advance_time):
    start_upload(owner, b"expired upload")
    advance_time(timedelta(days=7))
    start_upload(owner, b"new")

    cancel_expired_uploads(context)

    assert get_usage(owner) == (0, 3)
