"""Keeps the invariants of a tree: unique sibling names, bounded depth and correct paths."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.errors import ApiError, ErrorCode
from app.files.name_conflicts import ChildName, resolve_name_conflicts
from app.files.names import build_name_key, set_name
from app.models.file_item import FileItem, ItemKind

MAX_DEPTH = 64


def is_child_of(owner_id: UUID, parent_id: UUID | None) -> ColumnElement[bool]:
    """Match the untrashed items directly in a folder, or in the owner's root."""
    return and_(
        FileItem.owner_id == owner_id,
        FileItem.parent_id == parent_id,
        FileItem.trashed_at.is_(None),
    )


def is_in_subtrees(root_ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Match the given items and all their descendants, trashed or not. No index serves it."""
    condition: ColumnElement[bool] = FileItem.path_ids.overlap(root_ids)
    return condition


def is_untrashed_file_of(owner_id: UUID) -> ColumnElement[bool]:
    return and_(
        FileItem.owner_id == owner_id, FileItem.kind == ItemKind.FILE, FileItem.trashed_at.is_(None)
    )


def get_parent(session: Session, item: FileItem) -> FileItem | None:
    if item.parent_id is None:
        return None
    return session.get(FileItem, item.parent_id, populate_existing=True)


def find_child(session: Session, destination: Destination, name: str) -> FileItem | None:
    return session.scalar(
        select(FileItem).where(
            is_child_of(destination.owner.id, destination.parent_id),
            FileItem.name_key == build_name_key(name),
        )
    )


def find_available_names(
    session: Session,
    destination: Destination,
    names: Sequence[str],
    *,
    conflicting_kinds: Collection[ItemKind] = tuple(ItemKind),
) -> list[str]:
    """Number each name that an earlier one, or a child of those kinds, already has."""
    child_names = [ChildName(destination.parent_id, name) for name in names]
    return resolve_name_conflicts(
        session, destination.owner.id, child_names, conflicting_kinds=conflicting_kinds
    )


def require_depth(parent: FileItem | None) -> None:
    """Refuse a child of `parent` that would be nested too deeply."""
    if parent is not None and len(parent.path_ids) >= MAX_DEPTH:
        raise create_nesting_error()


def create_nesting_error() -> ApiError:
    return ApiError(ErrorCode.NESTING_TOO_DEEP, f"Nesting exceeds {MAX_DEPTH} levels.")


def insert_items(
    session: Session, destination: Destination, items_by_name: Mapping[str, FileItem]
) -> None:
    """Add the items to the tree. The caller has checked that their names are available."""
    require_depth(destination.parent)
    for name, item in items_by_name.items():
        set_name(item, name)
        item.owner_id = destination.owner.id
        item.parent_id = destination.parent_id
        item.path_ids = [*destination.path_ids, item.id]
        if item.kind == ItemKind.FOLDER:
            item.folder_path_ids = item.path_ids
        item.change_sequence = destination.owner.change_sequence
        session.add(item)
    session.flush()
