"""Adds stored objects to the tree as files, and finds a file's object again."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.activity.recording import record_activity
from app.assets.schemas import CaptureMetadata, MediaMetadata
from app.assets.service import attach_file_to_asset
from app.errors import ApiError, ErrorCode
from app.files.file_types import get_category, resolve_mime_type
from app.files.tree import find_available_name, insert_item
from app.models.activity import ActivityAction
from app.models.file_item import FileItem, ItemKind, ThumbnailState
from app.models.hash_tombstone import HashTombstone

_DELETE_HASH_TOMBSTONE = delete(HashTombstone).where(
    HashTombstone.owner_id == bindparam("owner_id"), HashTombstone.sha256 == bindparam("sha256")
)


@dataclass(frozen=True)
class StoredContent:
    """An object that is durable in the object store."""

    object_key: UUID
    size_bytes: int
    sha256: str


def create_file(
    session: Session,
    destination: Destination,
    *,
    file_id: UUID,
    name: str,
    content: StoredContent,
    actor_id: UUID,
    mime_type: str | None = None,
    media: MediaMetadata | None = None,
    thumbnail_state: ThumbnailState = ThumbnailState.UNAVAILABLE,
) -> FileItem:
    """Insert a file and add its size to the owner's `used_bytes`. The caller checks the quota.

    It never overwrites: a name that is in use gets a number.
    """
    resolved_mime_type = resolve_mime_type(name, mime_type)
    capture_columns = media.model_dump(include=set(CaptureMetadata.model_fields)) if media else {}
    file = FileItem(
        id=file_id,
        kind=ItemKind.FILE,
        category=get_category(resolved_mime_type),
        mime_type=resolved_mime_type,
        size_bytes=content.size_bytes,
        sha256=content.sha256,
        object_key=content.object_key,
        thumbnail_state=thumbnail_state,
        **capture_columns,
    )
    available_name = find_available_name(session, destination, name)
    destination.owner.used_bytes += content.size_bytes
    insert_item(session, destination, file, available_name)
    index_content(session, file, media)
    record_activity(session, ActivityAction.UPLOAD, [file], actor_id=actor_id)
    return file


def index_content(session: Session, file: FileItem, media: MediaMetadata | None = None) -> None:
    """Update the tables that are keyed by hash, after `file` has received new content."""
    sha256 = require_content(file).sha256
    session.connection().execute(
        _DELETE_HASH_TOMBSTONE, {"owner_id": file.owner_id, "sha256": sha256}
    )
    attach_file_to_asset(session, file, sha256, media or MediaMetadata())


def require_content(item: FileItem) -> StoredContent:
    """Return the current content of a file, or raise `not_a_file` for a folder."""
    if item.object_key is None or item.sha256 is None:
        raise ApiError(ErrorCode.NOT_A_FILE, f"Item {item.id} is not a file.")
    return StoredContent(item.object_key, item.size_bytes, item.sha256)
