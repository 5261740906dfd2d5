from app.context import Context
from app.jobs.service import republish_stalled_jobs


def sweep_jobs(context: Context) -> None:
    with context.open_transaction() as session:
        republish_stalled_jobs(session)
