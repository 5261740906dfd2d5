from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.access.service import lock_item_owner, require_access, require_editable_parent
from app.adapters.converters.sandbox import SandboxedConverter
from app.clock import get_current_time
from app.conversions.schemas import ConvertRequest
from app.conversions.targets import list_targets
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.jobs.service import enqueue_job
from app.models.conversion_job import ConversionJob, ConversionState
from app.models.file_item import FileItem
from app.models.job import JobKind
from app.models.share import Role
from app.users.quota import require_free_space

MAX_UNFINISHED_JOBS = 100
JOB_RETENTION = timedelta(days=7)

IS_UNFINISHED = ConversionJob.state.in_([ConversionState.QUEUED, ConversionState.RUNNING])


def create_job(
    session: Session, converter: SandboxedConverter, user_id: UUID, request: ConvertRequest
) -> ConversionJob:
    owner = lock_item_owner(session, request.source_id)
    source = require_convertible_source(session, user_id, request.source_id)
    job = session.get(ConversionJob, request.id)
    if job is not None:
        if job.user_id != user_id or ConvertRequest.model_validate(job) != request:
            raise create_id_conflict_error(request.id)
        return job
    if request.target_format not in list_targets(converter, source.mime_type):
        raise ApiError(
            ErrorCode.UNSUPPORTED_CONVERSION,
            f"mimeType={source.mime_type} cannot be converted to {request.target_format}.",
        )
    # The size of the result is not known yet, so only a full account is refused here.
    require_free_space(owner, 1)
    _require_below_job_limit(session, user_id)
    job = ConversionJob(user_id=user_id, **request.model_dump())
    session.add(job)
    enqueue_job(session, JobKind.CONVERT_FILE, job.id)
    session.flush()
    return job


def require_convertible_source(session: Session, user_id: UUID, source_id: UUID) -> FileItem:
    source = require_access(session, user_id=user_id, item_id=source_id, role=Role.VIEWER)
    require_editable_parent(load_grants(session, user_id, [source]), source)
    return source


def require_job(session: Session, user_id: UUID, job_id: UUID) -> ConversionJob:
    job = session.get(ConversionJob, job_id)
    if job is None or job.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Conversion {job_id} does not exist.")
    return job


def list_recent_jobs(
    session: Session, user_id: UUID, source_id: UUID | None
) -> list[ConversionJob]:
    statement = select(ConversionJob).where(ConversionJob.user_id == user_id)
    if source_id is not None:
        statement = statement.where(ConversionJob.source_id == source_id)
    statement = statement.order_by(ConversionJob.created_at.desc()).limit(MAX_UNFINISHED_JOBS)
    return list(session.scalars(statement))


def delete_old_jobs(session: Session) -> None:
    is_old = ConversionJob.created_at <= get_current_time() - JOB_RETENTION
    session.execute(delete(ConversionJob).where(is_old, ~IS_UNFINISHED))


def _require_below_job_limit(session: Session, user_id: UUID) -> None:
    statement = select(func.count()).where(ConversionJob.user_id == user_id, IS_UNFINISHED)
    if session.execute(statement).scalar_one() >= MAX_UNFINISHED_JOBS:
        message = f"At most {MAX_UNFINISHED_JOBS} conversions may be queued or running."
        raise ApiError(ErrorCode.RATE_LIMITED, message)
