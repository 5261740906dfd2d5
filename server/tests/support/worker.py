import subprocess
import sys
from contextlib import contextmanager
from dataclasses import replace

import redis

from app.adapters.job_queue import CeleryJobQueue, create_celery
from tests.support.database import SERVER_DIRECTORY
from tests.support.processes import build_environment


@contextmanager
def run_worker(context, storage_directory, **variables):
    """Send the context's jobs to a real Celery worker, which leads its own process group."""
    settings = context.settings
    context.adapters = replace(context.adapters, job_queue=CeleryJobQueue(create_celery(settings)))
    environment = build_environment(settings) | {"STORAGE_URL": storage_directory.as_uri()}
    process = subprocess.Popen(
        [sys.executable, "-m", "app.worker"],
        cwd=SERVER_DIRECTORY,
        env=environment | variables,
        process_group=0,
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()
        with redis.Redis.from_url(settings.redis_url) as client:
            for key in client.scan_iter(f"{settings.redis_namespace}:*"):
                client.delete(key)
