"""Moves items out of the trash."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.orm import Session, aliased

from app.access.service import Destination, require_access_to_all
from app.activity.recording import notify_members_within, record_activity
from app.assets.lifecycle import untrash_assets
from app.database import is_any_of
from app.files.names import set_name
from app.files.tree import (
    find_available_name,
    find_available_names,
    get_parent,
    is_in_subtrees,
    move_subtree,
)
from app.models.activity import ActivityAction
from app.models.asset import Asset
from app.models.file_item import FileItem, ItemKind
from app.models.share import Role
from app.users.owner_lock import LockedOwner, lock_owner


def restore_items(session: Session, *, user_id: UUID, item_ids: Collection[UUID]) -> list[FileItem]:
    """Restore items, also from inside a trashed folder, with what was trashed along with them.

    An item whose parent is gone goes to the root, and a name that is in use gets a number.
    """
    owner = lock_owner(session, user_id)
    items = require_access_to_all(
        session, user_id=user_id, item_ids=item_ids, role=Role.OWNER, include_trashed=True
    )
    trashed_items = [item for item in items if item.trashed_at is not None]

    in_place_ids = _list_ids_restorable_in_place(session, trashed_items)
    _untrash_rows(session, owner, FileItem.trash_root_id.in_(in_place_ids))
    relocated_items = [item for item in trashed_items if item.id not in in_place_ids]
    folders = [item for item in relocated_items if item.kind == ItemKind.FOLDER]
    # Outermost first, since restoring a folder may restore or make room for its descendants.
    for folder in sorted(folders, key=lambda folder: len(folder.path_ids)):
        _relocate_folder(session, owner, folder)
    if file_ids := [item.id for item in relocated_items if item.kind == ItemKind.FILE]:
        _relocate_files(session, owner, file_ids)

    is_restored = and_(
        FileItem.owner_id == owner.id, FileItem.change_sequence == owner.change_sequence
    )
    untrash_assets(session, and_(is_restored, Asset.is_trashed))
    record_activity(session, ActivityAction.RESTORE, trashed_items, actor_id=user_id)
    notify_members_within(session, owner.id, [item.id for item in trashed_items])
    return items


def _list_ids_restorable_in_place(session: Session, items: Sequence[FileItem]) -> set[UUID]:
    """Return the trash roots whose parent is untrashed and whose name is available."""
    name_counts = Counter((item.parent_id, item.name_key) for item in items)
    candidate_ids = [
        item.id
        for item in items
        if item.trash_root_id == item.id and name_counts[item.parent_id, item.name_key] == 1
    ]
    other = aliased(FileItem)
    has_trashed_parent = exists().where(
        other.id == FileItem.parent_id, other.trashed_at.is_not(None)
    )
    has_name_conflict = exists().where(
        other.owner_id == FileItem.owner_id,
        or_(
            other.parent_id == FileItem.parent_id,
            and_(other.parent_id.is_(None), FileItem.parent_id.is_(None)),
        ),
        other.name_key == FileItem.name_key,
        other.trashed_at.is_(None),
    )
    statement = select(FileItem.id).where(
        FileItem.id.in_(candidate_ids), ~has_trashed_parent, ~has_name_conflict
    )
    return set(session.scalars(statement))


def _relocate_folder(session: Session, owner: LockedOwner, folder: FileItem) -> None:
    session.refresh(folder)
    if folder.trashed_at is None:
        return
    parent = get_parent(session, folder)
    destination = Destination(owner, parent if parent and parent.trashed_at is None else None)
    name = find_available_name(session, destination, folder.name)
    move_subtree(session, folder, destination, name)
    is_trashed_with_folder = FileItem.trash_root_id == folder.trash_root_id
    _untrash_rows(session, owner, and_(is_in_subtrees([folder.id]), is_trashed_with_folder))


def _relocate_files(session: Session, owner: LockedOwner, file_ids: Sequence[UUID]) -> None:
    """Restore the files that are still trashed, with one name lookup for each destination."""
    parent = aliased(FileItem)
    rows = session.execute(
        select(FileItem, parent)
        .outerjoin(parent, and_(parent.id == FileItem.parent_id, parent.trashed_at.is_(None)))
        .where(is_any_of(FileItem.id, file_ids), FileItem.trashed_at.is_not(None))
        .order_by(FileItem.created_at)
        .execution_options(populate_existing=True)
    )
    files_by_folder = defaultdict(list)
    for file, folder in rows:
        files_by_folder[folder].append(file)

    for folder, files in files_by_folder.items():
        destination = Destination(owner, folder)
        names = find_available_names(session, destination, [file.name for file in files])
        for file, name in zip(files, names, strict=True):
            set_name(file, name)
            file.parent_id = destination.parent_id
            file.path_ids = [*destination.path_ids, file.id]
            file.trashed_at = file.trash_root_id = None
            file.change_sequence = owner.change_sequence
    session.flush()


def _untrash_rows(session: Session, owner: LockedOwner, condition: ColumnElement[bool]) -> None:
    session.execute(
        update(FileItem)
        .where(condition)
        .values(trashed_at=None, trash_root_id=None, change_sequence=owner.change_sequence)
    )
