"""The Celery worker and its scheduler: `python -m app.worker`."""

import gc
from functools import cache
from uuid import UUID

import structlog
from celery import signals

from app.adapters.converters.working_directories import delete_abandoned_directories
from app.adapters.factory import create_adapters
from app.adapters.job_queue import RUN_JOB_TASK_NAME, create_celery
from app.context import Context
from app.jobs.runner import run_job
from app.logs import configure_logging
from app.models.job import JobKind
from app.settings import Settings, load_settings
from app.tasks import JOB_HANDLERS, PERIODIC_TASKS

PERIODIC_QUEUE = "periodic"
PERIODIC_TASKS_BY_NAME = {task.__name__: task for task in PERIODIC_TASKS}

logger = structlog.get_logger(__name__)
settings = load_settings(Settings)
celery = create_celery(settings)


@cache
def get_context() -> Context:
    """Create the context on first use, so that each pool process has its own connections."""
    return Context(settings, create_adapters(settings))


@signals.setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


@celery.task(name=RUN_JOB_TASK_NAME)
def run_job_task(job_id: str) -> None:
    run_job(get_context(), JOB_HANDLERS, UUID(job_id))


@celery.task(name="run_periodic_task")
def run_periodic_task(name: str) -> None:
    try:
        PERIODIC_TASKS_BY_NAME[name](get_context())
    except Exception:
        # Not re-raised: Celery would log the message, which may quote a file name.
        logger.exception("periodic_task_failed", task=name)


def run_worker() -> None:
    delete_abandoned_directories()
    celery.conf.beat_schedule = {
        task.__name__: {
            "task": run_periodic_task.name,
            "args": [task.__name__],
            "schedule": interval,
            "options": {"queue": PERIODIC_QUEUE, "expires": interval.total_seconds()},
        }
        for task, interval in PERIODIC_TASKS.items()
    }
    # Keeps the imported modules' objects out of collections, and shared with the pool processes.
    gc.freeze()
    celery.worker_main(
        [
            "--quiet",
            "worker",
            f"--concurrency={settings.worker_concurrency}",
            f"--queues={','.join([PERIODIC_QUEUE, *JobKind])}",
            "--beat",
            "--scheduler=celery.beat:Scheduler",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )


if __name__ == "__main__":
    run_worker()
