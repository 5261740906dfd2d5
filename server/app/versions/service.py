"""Replaces a file's content and keeps what it replaced."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.access.service import Destination, require_access
from app.activity.recording import record_activity
from app.assets.lifecycle import delete_orphaned_assets
from app.assets.schemas import CaptureMetadata
from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.files.content import StoredContent, create_file, index_content, require_content
from app.files.tree import get_parent
from app.models.activity import ActivityAction
from app.models.file_item import FileItem, ThumbnailState
from app.models.file_version import FileVersion
from app.models.share import Role
from app.objects.service import queue_object_deletions
from app.users.owner_lock import LockedOwner, lock_owner

VERSION_RETENTION = timedelta(days=30)


def replace_content(
    session: Session,
    owner: LockedOwner,
    file: FileItem,
    *,
    content: StoredContent,
    base_version: int,
    conflict_file_id: UUID,
    actor_id: UUID,
    thumbnail_state: ThumbnailState,
) -> FileItem:
    """Return the file that now holds `content`, which is added to the owner's `used_bytes`.

    If `file` has changed since `base_version`, the content becomes a sibling with the id
    `conflict_file_id`. An editor of the file alone could not see a sibling, so their content
    replaces the file anyway, and the other content survives as a version.
    """
    is_conflict = base_version != file.version
    if is_conflict and load_grants(session, actor_id, [file]).can_edit_parent(file):
        return create_file(
            session,
            Destination(owner, get_parent(session, file)),
            file_id=conflict_file_id,
            name=file.name,
            content=content,
            actor_id=actor_id,
            mime_type=file.mime_type,
            thumbnail_state=thumbnail_state,
        )
    owner.used_bytes += content.size_bytes
    _swap_content(session, owner, file, content, actor_id)
    file.is_corrupt = False
    file.thumbnail_state = thumbnail_state
    return file


def require_version(session: Session, *, user_id: UUID, version_id: UUID) -> FileVersion:
    version = session.get(FileVersion, version_id)
    if version is None or version.owner_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Version {version_id} does not exist.")
    return version


def restore_version(session: Session, *, user_id: UUID, version_id: UUID) -> FileItem:
    """Swap a version with the current content, which needs no free quota."""
    owner = lock_owner(session, user_id)
    version = require_version(session, user_id=user_id, version_id=version_id)
    file = require_access(session, user_id=user_id, item_id=version.file_id, role=Role.OWNER)
    session.delete(version)
    content = StoredContent(version.object_key, version.size_bytes, version.sha256)
    _swap_content(session, owner, file, content, user_id)
    file.is_corrupt = version.is_corrupt
    file.thumbnail_state = version.thumbnail_state
    return file


def delete_version(session: Session, *, user_id: UUID, version_id: UUID) -> None:
    owner = lock_owner(session, user_id)
    require_version(session, user_id=user_id, version_id=version_id)
    delete_versions(session, owner, FileVersion.id == version_id)


def delete_versions(session: Session, owner: LockedOwner, condition: ColumnElement[bool]) -> None:
    versions = session.execute(
        delete(FileVersion)
        .where(FileVersion.owner_id == owner.id, condition)
        .returning(FileVersion.object_key, FileVersion.size_bytes, FileVersion.sha256)
    ).all()
    owner.used_bytes -= sum(version.size_bytes for version in versions)
    queue_object_deletions(session, [version.object_key for version in versions])
    delete_orphaned_assets(session, owner.id, {version.sha256 for version in versions})


def _swap_content(
    session: Session, owner: LockedOwner, file: FileItem, content: StoredContent, actor_id: UUID
) -> None:
    previous_content = require_content(file)
    session.add(
        FileVersion(
            file_id=file.id,
            owner_id=owner.id,
            version=file.version,
            size_bytes=previous_content.size_bytes,
            sha256=previous_content.sha256,
            object_key=previous_content.object_key,
            is_corrupt=file.is_corrupt,
            thumbnail_state=file.thumbnail_state,
            replaced_by_id=actor_id,
        )
    )
    file.object_key = content.object_key
    file.size_bytes = content.size_bytes
    file.sha256 = content.sha256
    file.version += 1
    file.verified_at = None
    for field in CaptureMetadata.model_fields:
        setattr(file, field, None)
    file.updated_at = get_current_time()
    file.change_sequence = owner.change_sequence
    session.flush()
    index_content(session, file)
    record_activity(session, ActivityAction.EDIT, [file], actor_id=actor_id)
