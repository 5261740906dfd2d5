"""The transactions of one attempt at a conversion.

Each attempt writes to its own object key, and only the latest may end the job. A worker that is
killed, or that resumes after another has taken over, therefore never causes a second result.
"""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from app.access.service import lock_destination, lock_item_owner
from app.adapters.converters.contract import ConversionFailure
from app.assets.schemas import CaptureMetadata, MediaMetadata
from app.conversions.service import IS_UNFINISHED, require_convertible_source
from app.conversions.targets import get_target_mime_type
from app.files.content import StoredContent, create_file
from app.files.names import replace_extension
from app.models.conversion_job import ConversionJob, ConversionState
from app.models.file_item import FileItem
from app.objects.pending import allocate_object_keys, claim_objects
from app.objects.service import queue_object_deletions
from app.thumbnails.service import request_thumbnail
from app.users.quota import require_free_space


@dataclass(frozen=True)
class Attempt:
    job: ConversionJob
    source: FileItem
    object_key: UUID


def start_attempt(session: Session, job_id: UUID) -> Attempt | None:
    """Return None if the job has ended, or was deleted along with its source."""
    job = session.scalar(
        select(ConversionJob).where(ConversionJob.id == job_id, IS_UNFINISHED).with_for_update()
    )
    if job is None:
        return None
    if job.attempt_object_key is not None:
        queue_object_deletions(session, [job.attempt_object_key])
    job.state = ConversionState.RUNNING
    (object_key,) = allocate_object_keys(session, 1)
    job.attempt_object_key = object_key
    return Attempt(job, session.get_one(FileItem, job.source_id), object_key)


def finish_attempt(session: Session, attempt: Attempt, content: StoredContent) -> None:
    """Save the result beside the source, wherever that is now."""
    lock_item_owner(session, attempt.source.id)
    job = session.get(ConversionJob, attempt.job.id, with_for_update=True)
    if job is None or job.attempt_object_key != attempt.object_key:
        queue_object_deletions(session, [attempt.object_key])
        return
    claim_objects(session, [attempt.object_key])
    source = require_convertible_source(session, job.user_id, job.source_id)
    destination = lock_destination(session, user_id=job.user_id, parent_id=source.parent_id)
    require_free_space(destination.owner, content.size_bytes)
    mime_type = get_target_mime_type(job.target_format)
    result = create_file(
        session,
        destination,
        file_id=uuid4(),
        name=replace_extension(source.name, f".{job.target_format}"),
        content=content,
        actor_id=job.user_id,
        media=MediaMetadata(**CaptureMetadata.model_validate(source).model_dump()),
        thumbnail_state=request_thumbnail(session, content.object_key, mime_type),
    )
    job.state = ConversionState.DONE
    job.result_id = result.id
    job.attempt_object_key = None


def fail_attempt(session: Session, attempt: Attempt, failure: ConversionFailure) -> None:
    session.execute(
        update(ConversionJob)
        .filter_by(id=attempt.job.id, attempt_object_key=attempt.object_key)
        .values(state=ConversionState.FAILED, failure=failure, attempt_object_key=None)
    )
    queue_object_deletions(session, [attempt.object_key])
