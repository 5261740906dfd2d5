"""Adds stored objects to the tree as files, and finds a file's object again."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, bindparam, delete
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.activity.recording import record_activity
from app.assets.schemas import CaptureMetadata, MediaMetadata
from app.assets.service import NewContent, attach_contents_to_assets
from app.errors import ApiError, ErrorCode
from app.files.file_types import get_category, resolve_mime_type
from app.files.tree import find_available_names, insert_items
from app.models.activity import ActivityAction
from app.models.file_item import FileItem, ItemKind, ThumbnailState
from app.models.hash_tombstone import HashTombstone

_DELETE_HASH_TOMBSTONES = delete(HashTombstone).where(
    HashTombstone.owner_id == bindparam("owner_id"),
    HashTombstone.sha256 == any_(bindparam("hashes")),
)


@dataclass(frozen=True)
class StoredContent:
    """An object that is durable in the object store."""

    object_key: UUID
    size_bytes: int
    sha256: str


@dataclass(frozen=True)
class NewFile:
    id: UUID
    name: str
    content: StoredContent
    mime_type: str | None
    media: MediaMetadata | None
    thumbnail_state: ThumbnailState


def create_files(
    session: Session, destination: Destination, new_files: Sequence[NewFile], *, actor_id: UUID
) -> list[FileItem]:
    """Insert files and add their sizes to the owner's `used_bytes`. The caller checks the quota.

    It never overwrites: a name that is in use gets a number.
    """
    if not new_files:
        return []
    media_by_file = {_build_file_item(new_file): new_file.media for new_file in new_files}
    files = list(media_by_file)
    names = find_available_names(session, destination, [new_file.name for new_file in new_files])
    destination.owner.used_bytes += sum(file.size_bytes for file in files)
    insert_items(session, destination, dict(zip(names, files, strict=True)))
    _index_contents(session, destination.owner.id, media_by_file)
    record_activity(session, ActivityAction.UPLOAD, files, actor_id=actor_id)
    return files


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
    new_file = NewFile(file_id, name, content, mime_type, media, thumbnail_state)
    return create_files(session, destination, [new_file], actor_id=actor_id)[0]


def index_content(session: Session, file: FileItem) -> None:
    """Update the tables that are keyed by hash, after `file` has received new content."""
    _index_contents(session, file.owner_id, {file: None})


def require_content(item: FileItem) -> StoredContent:
    """Return the current content of a file, or raise `not_a_file` for a folder."""
    if item.object_key is None or item.sha256 is None:
        raise ApiError(ErrorCode.NOT_A_FILE, f"Item {item.id} is not a file.")
    return StoredContent(item.object_key, item.size_bytes, item.sha256)


def _build_file_item(new_file: NewFile) -> FileItem:
    mime_type = resolve_mime_type(new_file.name, new_file.mime_type)
    media = new_file.media
    capture_columns = media.model_dump(include=set(CaptureMetadata.model_fields)) if media else {}
    return FileItem(
        id=new_file.id,
        kind=ItemKind.FILE,
        category=get_category(mime_type),
        mime_type=mime_type,
        size_bytes=new_file.content.size_bytes,
        sha256=new_file.content.sha256,
        object_key=new_file.content.object_key,
        thumbnail_state=new_file.thumbnail_state,
        **capture_columns,
    )


def _index_contents(
    session: Session, owner_id: UUID, media_by_file: Mapping[FileItem, MediaMetadata | None]
) -> None:
    contents = [
        NewContent(require_content(file).sha256, file.category, media or MediaMetadata())
        for file, media in media_by_file.items()
    ]
    hashes = [content.sha256 for content in contents]
    session.connection().execute(_DELETE_HASH_TOMBSTONES, {"owner_id": owner_id, "hashes": hashes})
    attach_contents_to_assets(session, owner_id, contents)
