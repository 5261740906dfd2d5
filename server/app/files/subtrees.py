"""Finds and moves subtrees. Only folders store a path, so the cost follows the folder count."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select, update
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.database import is_any_of
from app.errors import ApiError, ErrorCode
from app.files.names import set_name
from app.files.tree import MAX_DEPTH, create_nesting_error, require_depth
from app.models.file_item import FileItem, ItemKind
from app.users.owner_lock import LockedOwner


def is_folder_in_subtrees(root_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the folders among `root_ids` and below them, trashed or not."""
    condition: ColumnElement[bool] = FileItem.folder_path_ids.overlap(list(root_ids))
    return condition


def load_subtree_condition(session: Session, root_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Like `is_in_subtrees`, but it uses indexes. The condition is stale once a folder moves."""
    folder_ids = session.scalars(select(FileItem.id).where(is_folder_in_subtrees(root_ids)))
    return or_(is_any_of(FileItem.id, root_ids), is_any_of(FileItem.parent_id, folder_ids))


def move_subtree(session: Session, item: FileItem, destination: Destination, name: str) -> None:
    """Reparent `item` as `name`. The caller has checked that `name` is available."""
    if item.id in destination.path_ids:
        raise ApiError(ErrorCode.MOVE_INTO_DESCENDANT, f"parentId is inside folder {item.id}.")
    require_depth(destination.parent)
    if item.kind == ItemKind.FOLDER:
        _require_descendant_depth(session, item, destination)
        # SQL slices are 1-based and inclusive, so this one starts at `item`.
        relative_path = FileItem.folder_path_ids[len(item.path_ids) : MAX_DEPTH]
        _update_folder_paths(session, [item.id], destination.path_ids + relative_path)
    set_name(item, name)
    item.parent_id = destination.parent_id
    item.path_ids = [*destination.path_ids, item.id]
    item.change_sequence = destination.owner.change_sequence


def move_to_root(session: Session, owner: LockedOwner, trashed_ids: Collection[UUID]) -> None:
    """Move trashed items, whose names cannot conflict. One of them may contain another."""
    if not trashed_ids:
        return
    path_id = func.unnest(FileItem.folder_path_ids).column_valued("path_id")
    innermost_index = (
        select(func.max(func.array_position(FileItem.folder_path_ids, path_id)))
        .where(is_any_of(path_id.cast(FileItem.id.type), trashed_ids))
        .scalar_subquery()
    )
    _update_folder_paths(session, trashed_ids, FileItem.folder_path_ids[innermost_index:MAX_DEPTH])
    session.execute(
        update(FileItem)
        .where(is_any_of(FileItem.id, trashed_ids))
        .values(parent_id=None, change_sequence=owner.change_sequence)
    )


def _require_descendant_depth(session: Session, folder: FileItem, destination: Destination) -> None:
    """Refuse a move after which a folder at `MAX_DEPTH` would have a child."""
    added_levels = len(destination.path_ids) + 1 - len(folder.path_ids)
    deepest_ids = session.scalars(
        select(FileItem.id).where(
            is_folder_in_subtrees([folder.id]),
            func.cardinality(FileItem.folder_path_ids) + added_levels == MAX_DEPTH,
        )
    ).all()
    has_child = exists().where(is_any_of(FileItem.parent_id, deepest_ids))
    if deepest_ids and session.scalar(select(has_child)):
        raise create_nesting_error()


def _update_folder_paths(
    session: Session, root_ids: Collection[UUID], path_ids: ColumnElement[list[UUID]]
) -> None:
    session.execute(
        update(FileItem)
        .where(is_folder_in_subtrees(root_ids))
        .values(folder_path_ids=path_ids)
        .execution_options(synchronize_session=False)
    )
