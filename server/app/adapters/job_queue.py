"""Tells workers which job to run. The job itself is a row in PostgreSQL."""

from typing import Protocol
from uuid import UUID

from celery import Celery

from app.models.job import JobKind
from app.settings import Settings

RUN_JOB_TASK_NAME = "run_job"
BROKER_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    def publish_job(self, job_id: UUID, kind: JobKind) -> None:
        """Notify a worker. The message may be lost or delivered more than once."""


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def publish_job(self, job_id: UUID, kind: JobKind) -> None:
        # Workers poll the queues round-robin, so a backlog of one kind does not starve the others.
        self._celery.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)], queue=kind.value)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("tuckaway", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery
