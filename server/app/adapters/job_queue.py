"""Tells workers which job to run. The job itself is a row in PostgreSQL."""

from typing import Protocol, cast
from uuid import UUID

from celery import Celery
from kombu.transport.virtual import Channel

from app.models.job import JobKind
from app.settings import Settings

RUN_JOB_TASK_NAME = "run_job"
BROKER_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    def publish_job(self, job_id: UUID, kind: JobKind) -> None:
        """Notify a worker. The message may be lost or delivered more than once."""

    def count_messages(self, kind: JobKind) -> int:
        """Return how many messages wait for a worker."""


class CeleryJobQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def publish_job(self, job_id: UUID, kind: JobKind) -> None:
        # Workers poll the queues round-robin, so a backlog of one kind does not starve the others.
        self._celery.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)], queue=kind.value)

    def count_messages(self, kind: JobKind) -> int:
        with self._celery.connection_for_write() as connection:
            channel = cast(Channel, connection.default_channel)
            _, message_count, _ = channel.queue_declare(kind.value)
        return int(message_count)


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
