from datetime import timedelta
from uuid import uuid4

from app.adapters.object_store import ObjectStoreUnavailableError
from app.tasks import PERIODIC_TASKS
from tests.support.factories import create_folder, purge_item, upload_file
from tests.support.media_files import encode_image
from tests.support.object_stores import build_failing_method, list_stored_files, override_store


def test_purge_deletes_the_thumbnail_and_preview_too(owner, run_jobs, storage_directory):
    file = upload_file(owner, "photo.png", encode_image("PNG"))
    owner.post(f"/files/{file['id']}/preview")
    run_jobs()
    assert len(list_stored_files(storage_directory)) == 3

    purge_item(owner, file)
    run_jobs()

    assert list_stored_files(storage_directory) == []


def test_purge_deletes_the_objects_of_every_batch(owner, run_jobs, storage_directory, monkeypatch):
    monkeypatch.setattr("app.objects.service.DELETION_BATCH_SIZE", 2)
    folder = create_folder(owner)
    for _ in range(3):
        upload_file(owner, parent=folder)

    purge_item(owner, folder)
    run_jobs()

    assert list_stored_files(storage_directory) == []


def test_failed_deletion_is_retried(owner, context, run_jobs, advance_time, storage_directory):
    purge_item(owner, upload_file(owner))
    with override_store(context, delete_object=build_failing_method(ObjectStoreUnavailableError)):
        run_jobs()

    advance_time(timedelta(minutes=1))
    run_jobs()

    assert list_stored_files(storage_directory) == []


def test_object_without_a_row_is_never_deleted(context, run_jobs, storage_directory):
    context.adapters.object_store.write_object(str(uuid4()), [b"newer than the database"])

    for task in PERIODIC_TASKS:
        task(context)
    run_jobs()

    assert len(list_stored_files(storage_directory)) == 1
