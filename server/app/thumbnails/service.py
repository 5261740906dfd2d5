from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from app.activity.recording import notify_shared_files_changed
from app.adapters.converters.contract import SourceKind, SourceMetadata
from app.adapters.converters.source_kinds import SOURCE_KINDS_BY_MIME_TYPE
from app.assets.service import apply_extracted_metadata
from app.jobs.service import enqueue_job
from app.models.file_item import FileItem, ThumbnailState
from app.models.file_version import FileVersion
from app.models.job import JobKind
from app.thumbnails.capture_metadata import build_capture_metadata
from app.users.owner_lock import LockedOwner

THUMBNAIL_SOURCE_KINDS = (SourceKind.IMAGE, SourceKind.VIDEO, SourceKind.PDF)

_SELECT_FILE = select(FileItem).where(FileItem.object_key == bindparam("object_key"))


def request_thumbnail(session: Session, object_key: UUID, mime_type: str | None) -> ThumbnailState:
    """Enqueue the thumbnail job if the type can have one. Returns the file's initial state."""
    if SOURCE_KINDS_BY_MIME_TYPE.get(mime_type or "") not in THUMBNAIL_SOURCE_KINDS:
        return ThumbnailState.UNAVAILABLE
    enqueue_job(session, JobKind.CREATE_THUMBNAIL, object_key)
    return ThumbnailState.PENDING


def find_file_of_object(session: Session, object_key: UUID) -> FileItem | None:
    """Return the file that has the object as its content or as one of its old versions."""
    file = session.scalar(_SELECT_FILE, {"object_key": object_key})
    return file or session.scalar(
        select(FileItem).join(FileVersion).where(FileVersion.object_key == object_key)
    )


def record_thumbnail(
    session: Session,
    owner: LockedOwner,
    file: FileItem,
    object_key: UUID,
    metadata: SourceMetadata | None,
) -> None:
    """Store the job's outcome. `metadata` is None if the object could not be decoded."""
    state = ThumbnailState.UNAVAILABLE if metadata is None else ThumbnailState.READY
    if file.object_key != object_key:
        version = update(FileVersion).where(FileVersion.object_key == object_key)
        session.execute(version.values(thumbnail_state=state))
        return
    notify_shared_files_changed(session, file.path_ids)
    file.thumbnail_state = state
    file.change_sequence = owner.change_sequence
    if metadata is not None:
        capture_metadata = build_capture_metadata(metadata, file.captured_at)
        apply_extracted_metadata(session, owner, file, capture_metadata)
