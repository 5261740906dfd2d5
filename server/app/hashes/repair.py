"""Gives a corrupt file an intact object. Its id, name, folder and charge stay as they are."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from app.files.content import require_content
from app.models.file_item import FileItem
from app.objects.service import queue_object_deletions
from app.thumbnails.service import request_thumbnail
from app.users.owner_lock import LockedOwner

_SELECT_CORRUPT_FILES = select(FileItem).where(
    FileItem.owner_id == bindparam("owner_id"),
    FileItem.sha256 == any_(bindparam("hashes")),
    FileItem.is_corrupt,
    FileItem.trashed_at.is_(None),
)


def list_corrupt_files(session: Session, owner_id: UUID, hashes: list[str]) -> list[FileItem]:
    return list(session.scalars(_SELECT_CORRUPT_FILES, {"owner_id": owner_id, "hashes": hashes}))


def find_intact_object_key(session: Session, file: FileItem) -> UUID | None:
    """Return the object of the owner's most recent intact copy of `file`."""
    return session.scalar(
        select(FileItem.object_key)
        .filter_by(owner_id=file.owner_id, sha256=file.sha256, is_corrupt=False)
        .order_by(FileItem.change_sequence.desc())
        .limit(1)
    )


def replace_corrupt_object(
    session: Session, owner: LockedOwner, file: FileItem, object_key: UUID
) -> None:
    queue_object_deletions(session, [require_content(file).object_key])
    file.object_key = object_key
    file.is_corrupt = False
    file.verified_at = None
    file.thumbnail_state = request_thumbnail(session, object_key, file.mime_type)
    file.change_sequence = owner.change_sequence
