"""Durable background jobs. PostgreSQL holds their state; the queue only carries their ids."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.models.job import Job, JobKind
from app.outbox import get_outbox

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
STALL_TIMEOUT = timedelta(seconds=10)
SWEEP_BATCH_SIZE = 500

_SELECT_DUE_JOB = select(Job).where(Job.id == bindparam("job_id"), Job.run_at <= bindparam("now"))


def enqueue_job(session: Session, kind: JobKind, subject_id: UUID) -> None:
    """Have the handler of `kind` called with `subject_id` at least once, after commit."""
    job = Job(id=uuid4(), kind=kind, subject_id=subject_id)
    session.add(job)
    get_outbox(session).jobs[job.id] = kind


def start_attempt(session: Session, job_id: UUID) -> Job | None:
    """Return the job if it is due, with its retry already scheduled in case the worker dies."""
    now = get_current_time()
    job = session.scalar(_SELECT_DUE_JOB, {"job_id": job_id, "now": now})
    if job is not None:
        job.attempt_count += 1
        job.run_at = now + min(FIRST_RETRY_DELAY * job.attempt_count**2, MAX_RETRY_DELAY)
    return job


def republish_stalled_jobs(session: Session, kinds: Collection[JobKind]) -> None:
    """Publish overdue jobs again: their message was lost, or their last attempt failed."""
    jobs = session.scalars(
        select(Job)
        .where(Job.run_at <= get_current_time() - STALL_TIMEOUT, Job.kind.in_(kinds))
        .order_by(Job.run_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    get_outbox(session).jobs.update({job.id: job.kind for job in jobs})
