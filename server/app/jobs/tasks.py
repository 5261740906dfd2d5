from app.context import Context
from app.jobs.service import republish_stalled_jobs
from app.models.job import JobKind


def sweep_jobs(context: Context) -> None:
    # Behind a backlog, overdue jobs still have their messages. Duplicates would lengthen it.
    idle_kinds = [kind for kind in JobKind if context.adapters.job_queue.count_messages(kind) == 0]
    with context.open_transaction() as session:
        republish_stalled_jobs(session, idle_kinds)
