"""Derives a user's role on an item from the item's current ancestors."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.errors import ApiError, ErrorCode
from app.models.file_item import FileItem
from app.models.share import Role, Share

_RANKS = {None: 0, Role.VIEWER: 1, Role.EDITOR: 2, Role.OWNER: 3}


@dataclass(frozen=True)
class Grants:
    """A user's shares. With nested shares, the highest role wins."""

    user_id: UUID
    roles_by_item_id: Mapping[UUID, Role]

    def get_role(self, item: FileItem) -> Role | None:
        return self._get_highest_role(item, item.path_ids)

    def get_parent_role(self, item: FileItem) -> Role | None:
        return self._get_highest_role(item, item.path_ids[:-1])

    def get_child_role(self, parent_role: Role, child_id: UUID) -> Role:
        """Like `get_role` for an untrashed item, without reading its path."""
        return max(
            parent_role, self.roles_by_item_id.get(child_id, parent_role), key=_RANKS.__getitem__
        )

    def can_edit_parent(self, item: FileItem) -> bool:
        return can_edit(self.get_parent_role(item))

    def require_role(self, item: FileItem, minimum_role: Role) -> Role:
        """Return the user's role. Raise `not_found` without one, `forbidden` if it is too low."""
        role = self.get_role(item)
        if role is None:
            raise create_not_found_error(item.id)
        if _RANKS[role] < _RANKS[minimum_role]:
            raise ApiError(ErrorCode.FORBIDDEN, f"Role {minimum_role} is required, not {role}.")
        return role

    def get_accessible_path(self, item: FileItem, minimum_role: Role) -> list[UUID]:
        """Return the suffix of `item.path_ids` on which the user has at least `minimum_role`."""
        return [
            item_id
            for depth, item_id in enumerate(item.path_ids, start=1)
            if _RANKS[self._get_highest_role(item, item.path_ids[:depth])] >= _RANKS[minimum_role]
        ]

    def _get_highest_role(self, item: FileItem, path_ids: list[UUID]) -> Role | None:
        if item.owner_id == self.user_id:
            return Role.OWNER
        if item.trashed_at is not None:
            return None
        roles = [self.roles_by_item_id.get(item_id) for item_id in path_ids]
        return max(roles, key=lambda role: _RANKS[role], default=None)


def can_edit(role: Role | None) -> bool:
    return _RANKS[role] >= _RANKS[Role.EDITOR]


def load_grants(session: Session, user_id: UUID, items: Collection[FileItem]) -> Grants:
    """Load the grants that apply to `items`. It runs no query if the user owns them all."""
    other_owner_ids = {item.owner_id for item in items} - {user_id}
    if not other_owner_ids:
        return Grants(user_id, {})
    rows = session.execute(
        select(Share.item_id, Share.role).where(
            Share.user_id == user_id, Share.owner_id.in_(other_owner_ids)
        )
    )
    return Grants(user_id, {row.item_id: row.role for row in rows})


def create_not_found_error(item_id: UUID) -> ApiError:
    """Build the one error for both missing and inaccessible items, so that they look the same."""
    return ApiError(ErrorCode.NOT_FOUND, f"Item {item_id} does not exist.")
