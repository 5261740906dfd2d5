"""Previews, made on first request: a PDF of a document, or a screen-sized JPEG of an image."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from app.access.service import lock_item_owner, require_access
from app.adapters.converters.contract import ConversionFailure, TargetFormat
from app.adapters.converters.sandbox import SandboxedConverter
from app.clock import get_current_time
from app.conversions.targets import list_targets
from app.errors import ApiError, ErrorCode
from app.files.content import require_content
from app.jobs.service import enqueue_job
from app.models.file_item import FileItem
from app.models.job import JobKind
from app.models.preview import Preview, PreviewState
from app.models.share import Role

PREVIEW_FORMATS = (TargetFormat.JPG, TargetFormat.PDF)
FAILURE_RETENTION = timedelta(hours=1)


def find_preview(session: Session, user_id: UUID, file_id: UUID) -> Preview | None:
    """Return the preview of the file's current content."""
    file = require_access(session, user_id=user_id, item_id=file_id, role=Role.VIEWER)
    return session.get(Preview, require_content(file).object_key)


def request_preview(
    session: Session, converter: SandboxedConverter, user_id: UUID, file_id: UUID
) -> Preview:
    # Clients poll, so only the first request takes the owner lock.
    if preview := find_preview(session, user_id, file_id):
        return preview
    lock_item_owner(session, file_id)
    if preview := find_preview(session, user_id, file_id):
        return preview
    file = session.get_one(FileItem, file_id)
    targets = list_targets(converter, file.mime_type)
    target_format = next((target for target in targets if target in PREVIEW_FORMATS), None)
    if target_format is None:
        message = f"mimeType={file.mime_type} has no preview."
        raise ApiError(ErrorCode.UNSUPPORTED_CONVERSION, message)
    preview = Preview(
        object_key=file.object_key,
        file_id=file_id,
        source_mime_type=file.mime_type,
        target_format=target_format,
        state=PreviewState.PENDING,
    )
    session.add(preview)
    enqueue_job(session, JobKind.CREATE_PREVIEW, preview.object_key)
    return preview


def record_preview(session: Session, object_key: UUID, failure: ConversionFailure | None) -> bool:
    """Store the job's outcome. Returns False if the file has been purged."""
    state = PreviewState.READY if failure is None else PreviewState.FAILED
    statement = (
        update(Preview).filter_by(object_key=object_key).values(state=state, failure=failure)
    )
    return session.scalar(statement.returning(Preview.object_key)) is not None


def delete_old_failures(session: Session) -> None:
    """Let a preview that failed, perhaps only on a busy machine, be requested again."""
    is_old = Preview.created_at <= get_current_time() - FAILURE_RETENTION
    session.execute(delete(Preview).where(is_old, Preview.state == PreviewState.FAILED))
