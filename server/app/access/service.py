"""The checks that every route runs before it reads or changes an item."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.access.grants import Grants, create_not_found_error, load_grants
from app.errors import ApiError, ErrorCode
from app.models.file_item import FileItem, ItemKind
from app.models.share import Role
from app.users.owner_lock import LockedOwner, lock_owner

_SELECT_ITEMS = (
    select(FileItem)
    .where(FileItem.id.in_(bindparam("item_ids")))
    .execution_options(populate_existing=True)
)
_SELECT_OWNER_ID = select(FileItem.owner_id).where(FileItem.id == bindparam("item_id"))


@dataclass(frozen=True)
class Destination:
    """A folder, or the root, that the caller may add to. Its owner is locked."""

    owner: LockedOwner
    parent: FileItem | None

    @property
    def parent_id(self) -> UUID | None:
        return self.parent.id if self.parent else None

    @property
    def path_ids(self) -> list[UUID]:
        return self.parent.path_ids if self.parent else []


def require_access_to_all(
    session: Session,
    *,
    user_id: UUID,
    item_ids: Collection[UUID],
    role: Role,
    include_trashed: bool = False,
) -> list[FileItem]:
    """Return the items. Raise `not_found` if one is invisible, or `forbidden` below `role`.

    `include_trashed` applies to the owner only; nobody else can see a trashed item.
    """
    found_items = session.scalars(_SELECT_ITEMS, {"item_ids": list(item_ids)})
    items_by_id = {
        item.id: item for item in found_items if include_trashed or item.trashed_at is None
    }
    grants = load_grants(session, user_id, items_by_id.values())
    for item_id in item_ids:
        if item_id not in items_by_id:
            raise create_not_found_error(item_id)
        grants.require_role(items_by_id[item_id], role)
    return [items_by_id[item_id] for item_id in dict.fromkeys(item_ids)]


def require_access(
    session: Session, *, user_id: UUID, item_id: UUID, role: Role, include_trashed: bool = False
) -> FileItem:
    (item,) = require_access_to_all(
        session, user_id=user_id, item_ids=[item_id], role=role, include_trashed=include_trashed
    )
    return item


def require_folder(session: Session, *, user_id: UUID, folder_id: UUID, role: Role) -> FileItem:
    folder = require_access(session, user_id=user_id, item_id=folder_id, role=role)
    if folder.kind != ItemKind.FOLDER:
        raise ApiError(ErrorCode.NOT_A_FOLDER, f"Item {folder_id} is not a folder.")
    return folder


def require_editable_parent(grants: Grants, item: FileItem) -> None:
    """Guard moving, deleting and converting, all of which change the folder that holds `item`."""
    if not grants.can_edit_parent(item):
        raise ApiError(ErrorCode.FORBIDDEN, f"Role editor is required on the parent of {item.id}.")


def lock_item_owner(session: Session, item_id: UUID) -> LockedOwner:
    """Lock the item's owner. Check access afterwards, so that the result cannot go stale."""
    owner_id = session.scalar(_SELECT_OWNER_ID, {"item_id": item_id})
    if owner_id is None:
        raise create_not_found_error(item_id)
    return lock_owner(session, owner_id)


def lock_item_owners(session: Session, item_ids: Collection[UUID]) -> list[LockedOwner]:
    """Lock in id order, so that two batches cannot deadlock."""
    owner_ids = set(session.scalars(select(FileItem.owner_id).where(FileItem.id.in_(item_ids))))
    return [lock_owner(session, owner_id) for owner_id in sorted(owner_ids)]


def lock_destination(session: Session, *, user_id: UUID, parent_id: UUID | None) -> Destination:
    """Require edit access to a folder. `parent_id=None` is the caller's own root."""
    if parent_id is None:
        return Destination(lock_owner(session, user_id), None)
    owner = lock_item_owner(session, parent_id)
    parent = require_folder(session, user_id=user_id, folder_id=parent_id, role=Role.EDITOR)
    return Destination(owner, parent)
