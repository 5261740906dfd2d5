"""The Celery worker and its scheduler: `python -m app.worker`."""

from uuid import UUID

from celery import signals

from app.adapters.factory import Adapters, create_adapters
from app.adapters.job_queue import RUN_JOB_TASK_NAME, create_celery
from app.context import Context
from app.jobs.runner import run_job
from app.logs import configure_logging
from app.models.job import JobKind
from app.settings import Settings, load_settings
from app.tasks import JOB_HANDLERS, PERIODIC_TASKS

PERIODIC_QUEUE = "periodic"


@signals.setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


def run_worker(settings: Settings, adapters: Adapters) -> None:
    # The context connects lazily, so each forked pool process opens its own connections.
    context = Context(settings, adapters)
    celery = create_celery(settings)
    periodic_tasks_by_name = {task.__name__: task for task in PERIODIC_TASKS}

    @celery.task(name=RUN_JOB_TASK_NAME)
    def run_job_task(job_id: str) -> None:
        run_job(context, JOB_HANDLERS, UUID(job_id))

    @celery.task(name="run_periodic_task")
    def run_periodic_task(name: str) -> None:
        periodic_tasks_by_name[name](context)

    celery.conf.beat_schedule = {
        task.__name__: {
            "task": run_periodic_task.name,
            "args": [task.__name__],
            "schedule": interval,
            "options": {"queue": PERIODIC_QUEUE, "expires": interval.total_seconds()},
        }
        for task, interval in PERIODIC_TASKS.items()
    }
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
    worker_settings = load_settings(Settings)
    run_worker(worker_settings, create_adapters(worker_settings))
