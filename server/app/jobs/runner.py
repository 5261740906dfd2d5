"""Runs one job, on at most one worker at a time."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

import structlog
from sqlalchemy import Engine, bindparam, delete, func, select

from app.context import Context
from app.jobs.service import start_attempt
from app.models.job import Job, JobKind

# Takes the job's subject id, opens its own transactions and is idempotent. An exception causes a
# retry with backoff, so a handler records a permanent failure and returns.
JobHandler = Callable[[Context, UUID], None]

_LOCK_KEY = func.hashtextextended(bindparam("job_id"), 0)
_TRY_LOCK = select(func.pg_try_advisory_lock(_LOCK_KEY))
_UNLOCK = select(func.pg_advisory_unlock(_LOCK_KEY))
_DELETE_JOB = delete(Job).where(Job.id == bindparam("job_id"))

logger = structlog.get_logger(__name__)


def run_job(context: Context, handlers: Mapping[JobKind, JobHandler], job_id: UUID) -> None:
    """Do nothing if the job is finished, running elsewhere or waiting for its retry."""
    with _try_job_lock(context.engine, job_id) as is_locked:
        if not is_locked:
            return
        with context.open_transaction() as session:
            job = start_attempt(session, job_id)
        if job is None:
            return
        log = logger.bind(job_id=str(job_id), kind=job.kind, attempt_count=job.attempt_count)
        try:
            handlers[job.kind](context, job.subject_id)
        except Exception:
            log.exception("job_failed")
            return
        with context.open_transaction() as session:
            session.connection().execute(_DELETE_JOB, {"job_id": job_id})
        log.info("job_finished")


@contextmanager
def _try_job_lock(engine: Engine, job_id: UUID) -> Iterator[bool]:
    """Hold an advisory lock. PostgreSQL releases it if the worker dies, so it needs no timeout."""
    parameters = {"job_id": str(job_id)}
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_locked = bool(connection.scalar(_TRY_LOCK, parameters))
        try:
            yield is_locked
        finally:
            if is_locked:
                connection.execute(_UNLOCK, parameters)
