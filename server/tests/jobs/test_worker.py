import subprocess
import sys
from dataclasses import replace

import pytest
import redis

from app.adapters.job_queue import CeleryJobQueue, create_celery
from tests.support.concurrency import wait_until
from tests.support.database import SERVER_DIRECTORY
from tests.support.factories import purge_item, upload_file
from tests.support.processes import build_environment
from tests.support.storage import list_object_paths


@pytest.fixture
def celery_worker(context, settings, storage_directory):
    context.adapters = replace(context.adapters, job_queue=CeleryJobQueue(create_celery(settings)))
    environment = {**build_environment(settings), "STORAGE_URL": storage_directory.as_uri()}
    command = [sys.executable, "-m", "app.worker"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        yield
        process.terminate()
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_namespace}:*"):
            client.delete(key)


@pytest.mark.usefixtures("celery_worker")
def test_worker_process_runs_a_published_job(owner, storage_directory):
    file = upload_file(owner)
    assert len(list_object_paths(storage_directory)) == 1

    purge_item(owner, file)

    wait_until(lambda: list_object_paths(storage_directory) == [])
