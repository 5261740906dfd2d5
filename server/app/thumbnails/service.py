from collections.abc import Collection, Mapping
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from app.activity.recording import notify_shared_files_changed
from app.adapters.converters.contract import SourceKind, SourceMetadata
from app.adapters.converters.source_kinds import SOURCE_KINDS_BY_MIME_TYPE
from app.assets.service import apply_extracted_metadata
from app.files.content import require_content
from app.jobs.service import enqueue_job
from app.models.file_item import FileItem, ThumbnailState
from app.models.file_version import FileVersion
from app.models.job import JobKind
from app.models.thumbnail_batch import ThumbnailBatch
from app.thumbnails.capture_metadata import build_capture_metadata
from app.users.owner_lock import LockedOwner, lock_owner

THUMBNAIL_SOURCE_KINDS = (SourceKind.IMAGE, SourceKind.VIDEO, SourceKind.PDF)

_OBJECT_KEYS = any_(bindparam("object_keys"))
_SELECT_FILES = select(FileItem).where(FileItem.object_key == _OBJECT_KEYS)
_SELECT_FILES_OF_VERSIONS = (
    select(FileVersion.object_key, FileItem)
    .join(FileItem)
    .where(FileVersion.object_key == _OBJECT_KEYS)
)
_DELETE_BATCH = delete(ThumbnailBatch).where(ThumbnailBatch.id == bindparam("batch_id"))


def get_initial_thumbnail_state(mime_type: str | None) -> ThumbnailState:
    is_supported = SOURCE_KINDS_BY_MIME_TYPE.get(mime_type or "") in THUMBNAIL_SOURCE_KINDS
    return ThumbnailState.PENDING if is_supported else ThumbnailState.UNAVAILABLE


def request_thumbnails(session: Session, mime_types_by_key: Mapping[UUID, str | None]) -> None:
    """Enqueue one job for those of an owner's objects whose type can have a thumbnail."""
    object_keys = [
        object_key
        for object_key, mime_type in mime_types_by_key.items()
        if get_initial_thumbnail_state(mime_type) == ThumbnailState.PENDING
    ]
    if object_keys:
        batch = ThumbnailBatch(id=uuid4(), object_keys=object_keys)
        session.add(batch)
        enqueue_job(session, JobKind.CREATE_THUMBNAILS, batch.id)


def request_thumbnail(session: Session, object_key: UUID, mime_type: str | None) -> ThumbnailState:
    """Like `request_thumbnails`, for one object. Returns its file's initial state."""
    request_thumbnails(session, {object_key: mime_type})
    return get_initial_thumbnail_state(mime_type)


def list_batch_keys(session: Session, batch_id: UUID) -> list[UUID]:
    batch = session.get(ThumbnailBatch, batch_id)
    return batch.object_keys if batch else []


def delete_batch(session: Session, batch_id: UUID) -> None:
    session.connection().execute(_DELETE_BATCH, {"batch_id": batch_id})


def find_files_of_objects(session: Session, object_keys: Collection[UUID]) -> dict[UUID, FileItem]:
    """Return the file that has each object as its content or as an old version, unless purged."""
    files = session.scalars(_SELECT_FILES, {"object_keys": list(object_keys)})
    files_by_key = {require_content(file).object_key: file for file in files}
    if other_keys := [key for key in object_keys if key not in files_by_key]:
        versions = session.execute(_SELECT_FILES_OF_VERSIONS, {"object_keys": other_keys})
        files_by_key.update(versions.all())
    return files_by_key


def record_thumbnails(
    session: Session, owner_id: UUID, metadata_by_key: Mapping[UUID, SourceMetadata | None]
) -> set[UUID]:
    """Store the outcomes, and return the keys that are not purged. None means undecodable."""
    owner = lock_owner(session, owner_id)
    files_by_key = find_files_of_objects(session, metadata_by_key)
    path_ids = {item_id for file in files_by_key.values() for item_id in file.path_ids}
    notify_shared_files_changed(session, path_ids)
    for object_key, file in files_by_key.items():
        _record_thumbnail(session, owner, file, object_key, metadata_by_key[object_key])
    return set(files_by_key)


def _record_thumbnail(
    session: Session,
    owner: LockedOwner,
    file: FileItem,
    object_key: UUID,
    metadata: SourceMetadata | None,
) -> None:
    state = ThumbnailState.UNAVAILABLE if metadata is None else ThumbnailState.READY
    if file.object_key != object_key:
        version = update(FileVersion).where(FileVersion.object_key == object_key)
        session.execute(version.values(thumbnail_state=state))
        return
    file.thumbnail_state = state
    file.change_sequence = owner.change_sequence
    if metadata is not None:
        capture_metadata = build_capture_metadata(metadata, file.captured_at)
        apply_extracted_metadata(session, owner, file, capture_metadata)
