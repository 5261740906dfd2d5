"""The tree of locked files and folders."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from app.access.grants import create_not_found_error
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.files.content import StoredContent
from app.files.tree import MAX_DEPTH, create_nesting_error
from app.models.file_item import FileItem, ItemKind
from app.models.locked_item import LockedItem
from app.models.private_lock import PrivateLock
from app.pagination import Keyset, PageQuery, fetch_page
from app.private_area.schemas import (
    CreateLockedFolderRequest,
    ListLockedItemsQuery,
    LockedItemPage,
    LockedItemResponse,
    LockedUploadFields,
)
from app.users.owner_lock import LockedOwner, lock_owner

# Only the phone can decrypt the names and sort by them.
_BY_ID = Keyset([LockedItem.id], TypeAdapter(tuple[UUID]))


def require_locked_item(session: Session, owner_id: UUID, item_id: UUID) -> LockedItem:
    """Return the owner's item, trashed or not."""
    item = session.get(LockedItem, item_id)
    if item is None or item.owner_id != owner_id:
        raise create_not_found_error(item_id)
    return item


def find_folder_depth(session: Session, owner_id: UUID, folder_id: UUID | None) -> int | None:
    """Return 0 for the root, or None if the folder is missing or in the trash."""
    if folder_id is None:
        return 0
    columns = select(LockedItem.parent_id, LockedItem.trashed_at)
    path = columns.where(
        LockedItem.id == folder_id,
        LockedItem.owner_id == owner_id,
        LockedItem.kind == ItemKind.FOLDER,
    ).cte(recursive=True)
    path = path.union_all(columns.join(path, LockedItem.id == path.c.parent_id))
    trash_times = session.scalars(select(path.c.trashed_at)).all()
    return len(trash_times) if trash_times and not any(trash_times) else None


def require_locked_parent(session: Session, owner_id: UUID, parent_id: UUID | None) -> None:
    depth = find_folder_depth(session, owner_id, parent_id)
    if depth is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Locked folder {parent_id} does not exist.")
    if depth >= MAX_DEPTH:
        raise create_nesting_error()


def require_current_lock(session: Session, owner_id: UUID, lock_id: UUID) -> None:
    """Refuse a file that was encrypted for a master key that a reset has destroyed."""
    if session.scalar(select(PrivateLock.id).where(PrivateLock.user_id == owner_id)) != lock_id:
        raise ApiError(ErrorCode.PRIVATE_AREA_LOCKED, f"lockId={lock_id} is not the current lock.")


def list_children(session: Session, owner_id: UUID, query: ListLockedItemsQuery) -> LockedItemPage:
    if query.parent is not None and find_folder_depth(session, owner_id, query.parent) is None:
        raise create_not_found_error(query.parent)
    is_child = and_(LockedItem.parent_id == query.parent, LockedItem.trashed_at.is_(None))
    return list_items(session, owner_id, is_child, query)


def list_unpurged_copies(session: Session, owner_id: UUID, query: PageQuery) -> LockedItemPage:
    return list_items(session, owner_id, LockedItem.source_id.is_not(None), query)


def list_items(
    session: Session, owner_id: UUID, condition: ColumnElement[bool], query: PageQuery
) -> LockedItemPage:
    statement = select(LockedItem).where(LockedItem.owner_id == owner_id, condition)
    items, next_cursor = fetch_page(session, statement, _BY_ID, query)
    return LockedItemPage(
        items=[LockedItemResponse.model_validate(item) for item in items], next_cursor=next_cursor
    )


def create_locked_folder(
    session: Session, owner_id: UUID, request: CreateLockedFolderRequest
) -> LockedItem:
    lock_owner(session, owner_id)
    folder = session.get(LockedItem, request.id)
    if folder is None:
        require_locked_parent(session, owner_id, request.parent_id)
        folder = LockedItem(owner_id=owner_id, kind=ItemKind.FOLDER, **request.model_dump())
        session.add(folder)
        session.flush()
    elif folder.owner_id != owner_id or folder.kind != ItemKind.FOLDER:
        raise create_id_conflict_error(request.id)
    return folder


def create_locked_file(
    session: Session,
    owner: LockedOwner,
    *,
    item_id: UUID,
    parent_id: UUID | None,
    source_id: UUID | None,
    fields: LockedUploadFields,
    content: StoredContent,
) -> LockedItem:
    """Insert a file and add its size to the owner's `used_bytes`. The caller checks the quota."""
    owned_source_id = select(FileItem.id).filter_by(id=source_id, owner_id=owner.id)
    item = LockedItem(
        id=item_id,
        owner_id=owner.id,
        parent_id=parent_id,
        kind=ItemKind.FILE,
        size_bytes=content.size_bytes,
        sha256=content.sha256,
        object_key=content.object_key,
        source_id=session.scalar(owned_source_id),
        **fields.model_dump(exclude={"lock_id"}),
    )
    owner.used_bytes += content.size_bytes
    session.add(item)
    session.flush()
    return item


def update_metadata(
    session: Session, owner_id: UUID, item_id: UUID, encrypted_metadata: str
) -> LockedItem:
    lock_owner(session, owner_id)
    item = require_locked_item(session, owner_id, item_id)
    item.encrypted_metadata = encrypted_metadata
    return item
