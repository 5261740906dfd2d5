"""Keeps the invariants of a tree: unique sibling names, bounded depth and correct paths."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select, update
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.errors import ApiError, ErrorCode
from app.files.names import build_name_key, build_numbered_name, set_name
from app.models.file_item import FileItem, ItemKind

MAX_DEPTH = 64
NAME_CANDIDATES_PER_QUERY = 100

_SELECT_NAMES = select(FileItem.name_key, FileItem.kind).where(
    FileItem.owner_id == bindparam("owner_id"),
    FileItem.name_key.in_(bindparam("name_keys")),
    FileItem.trashed_at.is_(None),
)
_SELECT_NAMES_IN_FOLDER = _SELECT_NAMES.where(FileItem.parent_id == bindparam("parent_id"))
_SELECT_NAMES_IN_ROOT = _SELECT_NAMES.where(FileItem.parent_id.is_(None))


def is_child_of(owner_id: UUID, parent_id: UUID | None) -> ColumnElement[bool]:
    """Match the untrashed items directly in a folder, or in the owner's root."""
    return and_(
        FileItem.owner_id == owner_id,
        FileItem.parent_id == parent_id,
        FileItem.trashed_at.is_(None),
    )


def is_in_subtrees(root_ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Match the given items and all their descendants, trashed or not."""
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
    statement = _SELECT_NAMES_IN_FOLDER if destination.parent else _SELECT_NAMES_IN_ROOT
    location = {"owner_id": destination.owner.id, "parent_id": destination.parent_id}
    used_keys: set[str] = set()

    def load_used_keys(candidates: Sequence[str]) -> None:
        name_keys = [build_name_key(candidate) for candidate in candidates]
        children = session.execute(statement, {**location, "name_keys": name_keys})
        used_keys.update(child.name_key for child in children if child.kind in conflicting_kinds)

    def iterate_variants(name: str) -> Iterator[str]:
        yield name
        for first_number in count(2, NAME_CANDIDATES_PER_QUERY):
            numbers = range(first_number, first_number + NAME_CANDIDATES_PER_QUERY)
            variants = [build_numbered_name(name, number) for number in numbers]
            load_used_keys(variants)
            yield from variants

    load_used_keys(names)
    available_names = []
    for name in names:
        variants = iterate_variants(name)
        available_name = next(item for item in variants if build_name_key(item) not in used_keys)
        used_keys.add(build_name_key(available_name))
        available_names.append(available_name)
    return available_names


def find_available_name(
    session: Session,
    destination: Destination,
    name: str,
    *,
    conflicting_kinds: Collection[ItemKind] = tuple(ItemKind),
) -> str:
    (available_name,) = find_available_names(
        session, destination, [name], conflicting_kinds=conflicting_kinds
    )
    return available_name


def require_depth(parent: FileItem | None, added_levels: int = 1) -> None:
    if parent is not None and len(parent.path_ids) + added_levels > MAX_DEPTH:
        raise ApiError(ErrorCode.NESTING_TOO_DEEP, f"Nesting exceeds {MAX_DEPTH} levels.")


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
        item.change_sequence = destination.owner.change_sequence
        session.add(item)
    session.flush()


def move_subtree(session: Session, item: FileItem, destination: Destination, name: str) -> None:
    """Reparent `item` as `name`. The caller has checked that `name` is available."""
    if item.id in destination.path_ids:
        raise ApiError(ErrorCode.MOVE_INTO_DESCENDANT, f"parentId is inside folder {item.id}.")
    depth = len(item.path_ids)
    max_depth = session.execute(
        select(func.max(func.cardinality(FileItem.path_ids))).where(is_in_subtrees([item.id]))
    ).scalar_one()
    require_depth(destination.parent, added_levels=max_depth - depth + 1)

    set_name(item, name)
    item.parent_id = destination.parent_id
    item.change_sequence = destination.owner.change_sequence
    # SQL slices are 1-based and inclusive, so this one starts at `item`.
    relative_path = FileItem.path_ids[depth:MAX_DEPTH]
    session.execute(
        update(FileItem)
        .where(is_in_subtrees([item.id]))
        .values(path_ids=destination.path_ids + relative_path)
        .execution_options(synchronize_session=False)
    )
    session.expire(item, ["path_ids"])
