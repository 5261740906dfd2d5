from uuid import uuid4

from app.adapters.job_queue import CeleryJobQueue, create_celery
from app.models.job import JobKind
from tests.support.concurrency import wait_until
from tests.support.factories import purge_item, upload_file
from tests.support.object_stores import list_stored_files
from tests.support.worker import run_worker


def test_worker_process_runs_a_published_job(context, owner, storage_directory):
    file = upload_file(owner)
    assert len(list_stored_files(storage_directory)) == 1

    with run_worker(context, storage_directory):
        purge_item(owner, file)

        wait_until(lambda: list_stored_files(storage_directory) == [])


def test_message_is_counted_until_a_worker_takes_it(context, storage_directory):
    queue = CeleryJobQueue(create_celery(context.settings))
    queue.publish_job(uuid4(), JobKind.SEND_MAIL)
    assert queue.count_messages(JobKind.SEND_MAIL) == 1

    with run_worker(context, storage_directory):
        wait_until(lambda: queue.count_messages(JobKind.SEND_MAIL) == 0)
