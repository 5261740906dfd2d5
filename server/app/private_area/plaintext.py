"""The last step of locking: purging the plaintext of files that have a locked copy."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from app.activity.recording import notify_shared_files_changed
from app.assets.lifecycle import IS_FILE_OF_RESOURCE
from app.models.backup_exclusion import BackupExclusion
from app.models.file_item import FileItem, ItemKind
from app.models.locked_item import LockedItem
from app.objects.purge_holds import is_purge_held
from app.private_area.schemas import PlaintextFile, PurgePlaintextRequest
from app.private_area.trash import IS_TRASH_ROOT, is_in_locked_subtrees
from app.trash.purge import purge_items
from app.users.owner_lock import LockedOwner, lock_owner


def find_files_by_hash(session: Session, owner_id: UUID, hashes: list[str]) -> list[FileItem]:
    """Leave out empty files, which are all identical and reveal nothing."""
    statement = select(FileItem).where(
        FileItem.owner_id == owner_id, FileItem.sha256.in_(hashes), FileItem.size_bytes > 0
    )
    return list(session.scalars(statement.order_by(FileItem.created_at)))


def purge_plaintext(session: Session, owner_id: UUID, request: PurgePlaintextRequest) -> list[UUID]:
    """Return the ids of the requested items that still exist afterwards."""
    owner = lock_owner(session, owner_id)
    requested_ids = [*(file.id for file in request.files), *request.folder_ids]
    is_requested = (FileItem.owner_id == owner_id, FileItem.id.in_(requested_ids))
    ancestor_ids = session.scalars(select(func.unnest(FileItem.path_ids)).where(*is_requested))
    notify_shared_files_changed(session, set(ancestor_ids))
    _purge_files(session, owner, request.files)
    _purge_empty_folders(session, owner, request.folder_ids)
    return list(session.scalars(select(FileItem.id).where(*is_requested)))


def delete_backup_exclusion(session: Session, owner_id: UUID, sha256: str) -> None:
    session.execute(delete(BackupExclusion).filter_by(owner_id=owner_id, sha256=sha256))


def _purge_files(session: Session, owner: LockedOwner, files: list[PlaintextFile]) -> None:
    files_by_id = {file.id: file for file in files}
    copied_file_ids = select(LockedItem.source_id).where(
        LockedItem.source_id.in_(files_by_id),
        ~LockedItem.is_corrupt,
        ~is_in_locked_subtrees(owner.id, IS_TRASH_ROOT),
    )
    is_in_asset = exists().where(IS_FILE_OF_RESOURCE).label("is_in_asset")
    rows = session.execute(
        select(FileItem.id, FileItem.sha256, is_in_asset).where(
            FileItem.owner_id == owner.id, FileItem.id.in_(copied_file_ids), ~is_purge_held()
        )
    )
    unchanged_rows = [row for row in rows if row.sha256 == files_by_id[row.id].sha256]
    # Any of the owner's phones may still have a photo, so the request alone cannot decide this.
    exclusions = [
        {"owner_id": owner.id, "sha256": row.sha256}
        for row in unchanged_rows
        if row.is_in_asset or files_by_id[row.id].exclude_from_backup
    ]
    if exclusions:
        session.execute(insert(BackupExclusion).values(exclusions).on_conflict_do_nothing())
    is_unchanged = FileItem.id.in_([row.id for row in unchanged_rows])
    purge_items(session, owner, is_unchanged, keep_hashes=False)


def _purge_empty_folders(session: Session, owner: LockedOwner, folder_ids: list[UUID]) -> None:
    """Purge the folders that contain nothing untrashed, other than each other."""
    folders = session.execute(
        select(FileItem.id, FileItem.path_ids).where(
            FileItem.owner_id == owner.id,
            FileItem.id.in_(folder_ids),
            FileItem.kind == ItemKind.FOLDER,
            FileItem.trashed_at.is_(None),
        )
    )
    paths_by_id = {folder.id: folder.path_ids for folder in folders}
    child = aliased(FileItem)
    has_other_child = exists().where(
        child.parent_id == FileItem.id, child.trashed_at.is_(None), child.id.not_in(paths_by_id)
    )
    nonempty_ids = session.scalars(
        select(FileItem.id).where(FileItem.id.in_(paths_by_id), has_other_child)
    )
    kept_ids = {path_id for folder_id in nonempty_ids for path_id in paths_by_id[folder_id]}
    if empty_ids := paths_by_id.keys() - kept_ids:
        purge_items(session, owner, FileItem.id.in_(empty_ids), keep_hashes=False)
