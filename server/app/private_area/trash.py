"""The trash inside the private area."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select, true
from sqlalchemy.orm import Session, aliased

from app.clock import get_current_time
from app.models.file_item import TRASH_RETENTION
from app.models.locked_item import LockedItem
from app.objects.service import queue_object_deletions
from app.pagination import PageQuery
from app.private_area.items import find_folder_depth, list_items, require_locked_item
from app.private_area.schemas import LockedItemPage
from app.users.owner_lock import LockedOwner, lock_owner

IS_TRASH_ROOT = LockedItem.trashed_at.is_not(None)


def is_in_locked_subtrees(owner_id: UUID, is_root: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the owner's items that satisfy `is_root`, and all their descendants."""
    tree = select(LockedItem.id).where(LockedItem.owner_id == owner_id, is_root).cte(recursive=True)
    tree = tree.union(select(LockedItem.id).join(tree, LockedItem.parent_id == tree.c.id))
    return LockedItem.id.in_(select(tree.c.id))


def is_trash_expired() -> ColumnElement[bool]:
    return LockedItem.trashed_at <= get_current_time() - TRASH_RETENTION


def list_trash(session: Session, owner_id: UUID, query: PageQuery) -> LockedItemPage:
    return list_items(session, owner_id, IS_TRASH_ROOT, query)


def trash_item(session: Session, owner_id: UUID, item_id: UUID) -> None:
    lock_owner(session, owner_id)
    item = require_locked_item(session, owner_id, item_id)
    if item.trashed_at is None:
        item.trashed_at = get_current_time()
        item.previous_parent_id = item.parent_id
        item.parent_id = None


def restore_item(session: Session, owner_id: UUID, item_id: UUID) -> LockedItem:
    """Return the item to its folder, or to the root if that folder is gone or trashed."""
    lock_owner(session, owner_id)
    item = require_locked_item(session, owner_id, item_id)
    if item.trashed_at is not None:
        if find_folder_depth(session, owner_id, item.previous_parent_id) is not None:
            item.parent_id = item.previous_parent_id
        item.previous_parent_id = None
        item.trashed_at = None
    return item


def purge_trashed_item(session: Session, owner_id: UUID, item_id: UUID) -> None:
    """Do nothing for an item that another device has restored meanwhile."""
    owner = lock_owner(session, owner_id)
    purge_locked_items(session, owner, IS_TRASH_ROOT, LockedItem.id == item_id)


def purge_childless_item(session: Session, owner_id: UUID, item_id: UUID) -> None:
    """Do nothing for a folder that has children: another device may have just added one."""
    child = aliased(LockedItem)
    has_children = exists().where(child.parent_id == item_id)
    owner = lock_owner(session, owner_id)
    purge_locked_items(session, owner, LockedItem.id == item_id, ~has_children)


def empty_trash(session: Session, owner_id: UUID) -> None:
    purge_locked_items(session, lock_owner(session, owner_id), IS_TRASH_ROOT)


def purge_locked_items(
    session: Session, owner: LockedOwner, *conditions: ColumnElement[bool]
) -> None:
    """Permanently delete the matching items and their descendants; without conditions, all."""
    purged_items = session.execute(
        delete(LockedItem)
        .where(is_in_locked_subtrees(owner.id, and_(true(), *conditions)))
        .returning(LockedItem.object_key, LockedItem.size_bytes)
        .execution_options(synchronize_session=False)
    ).all()
    owner.used_bytes -= sum(item.size_bytes for item in purged_items)
    queue_object_deletions(session, (item.object_key for item in purged_items if item.object_key))
