"""Moves items out of the trash."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.orm import Session

from app.access.service import require_access_to_all
from app.activity.recording import notify_members_within, record_activity
from app.assets.lifecycle import untrash_assets
from app.database import is_any_of
from app.files.name_conflicts import ChildName, resolve_name_conflicts
from app.files.names import set_name
from app.files.subtrees import is_folder_in_subtrees, move_to_root
from app.models.activity import ActivityAction
from app.models.file_item import FileItem, ItemKind
from app.models.share import Role
from app.trash.service import IS_TRASH_ROOT
from app.users.owner_lock import LockedOwner, lock_owner


def restore_items(session: Session, *, user_id: UUID, item_ids: Collection[UUID]) -> list[FileItem]:
    """Restore items, also from inside a trashed folder, with what was trashed along with them.

    An item whose parent is gone goes to the root, and a name that is in use gets a number.
    """
    owner = lock_owner(session, user_id)
    trashed_items = [item for item in _load_items(session, owner, item_ids) if item.trashed_at]
    _restore_subtrees(session, owner, trashed_items)
    # This also refreshes `trashed_items`, which are the same instances.
    items = _load_items(session, owner, item_ids)
    record_activity(session, ActivityAction.RESTORE, trashed_items, actor_id=user_id)
    notify_members_within(session, owner.id, [item.id for item in trashed_items])
    return items


def _load_items(session: Session, owner: LockedOwner, item_ids: Collection[UUID]) -> list[FileItem]:
    return require_access_to_all(
        session, user_id=owner.id, item_ids=item_ids, role=Role.OWNER, include_trashed=True
    )


def _restore_subtrees(session: Session, owner: LockedOwner, items: Sequence[FileItem]) -> None:
    folder_ids = _list_restored_folder_ids(session, items)
    roots = [
        item for item in items if item.trash_root_id == item.id or item.parent_id not in folder_ids
    ]
    orphan_ids = _list_orphan_ids(session, roots, folder_ids)
    move_to_root(session, owner, orphan_ids)

    is_descendant = and_(is_any_of(FileItem.parent_id, folder_ids), IS_TRASH_ROOT.is_not(True))
    is_root = is_any_of(FileItem.id, [root.id for root in roots])
    # Descendants go first, since one may have the name of a root that returns to the same folder.
    _untrash_rows(session, owner, is_descendant)
    _number_conflicting_names(session, owner, roots, orphan_ids)
    _untrash_rows(session, owner, is_root)
    untrash_assets(session, owner.id, or_(is_root, is_descendant))


def _list_restored_folder_ids(session: Session, items: Sequence[FileItem]) -> set[UUID]:
    """Return the folders among `items`, and those below them that were trashed along with them."""
    trash_root_ids = {item.id: item.trash_root_id for item in items if item.kind == ItemKind.FOLDER}
    folders = session.execute(
        select(FileItem.id, FileItem.path_ids, FileItem.trash_root_id).where(
            is_folder_in_subtrees(trash_root_ids.keys())
        )
    )
    return {
        folder_id
        for folder_id, path_ids, trash_root_id in folders
        if any(trash_root_ids.get(path_id) == trash_root_id for path_id in path_ids)
    }


def _list_orphan_ids(
    session: Session, roots: Sequence[FileItem], restored_folder_ids: set[UUID]
) -> set[UUID]:
    """Return the roots whose parent stays in the trash."""
    is_parent = is_any_of(FileItem.id, {root.parent_id for root in roots} - restored_folder_ids)
    trashed_parent_ids = set(
        session.scalars(select(FileItem.id).where(is_parent, FileItem.trashed_at.is_not(None)))
    )
    return {root.id for root in roots if root.parent_id in trashed_parent_ids}


def _number_conflicting_names(
    session: Session, owner: LockedOwner, roots: Sequence[FileItem], orphan_ids: set[UUID]
) -> None:
    # Earlier roots keep their names. "a (2)" precedes "a", which could otherwise be given its name.
    roots = sorted(
        roots, key=lambda root: (root.id in orphan_ids, -len(root.name), root.created_at)
    )
    requested_names = [ChildName(root.parent_id, root.name) for root in roots]
    names = resolve_name_conflicts(session, owner.id, requested_names)
    for root, name in zip(roots, names, strict=True):
        if name != root.name:
            set_name(root, name)


def _untrash_rows(session: Session, owner: LockedOwner, condition: ColumnElement[bool]) -> None:
    session.execute(
        update(FileItem)
        .where(condition)
        .values(trashed_at=None, trash_root_id=None, change_sequence=owner.change_sequence)
        .execution_options(synchronize_session=False)
    )
