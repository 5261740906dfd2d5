"""Creates folders, and renames and moves items."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.access.service import (
    Destination,
    lock_destination,
    lock_item_owner,
    require_access,
    require_editable_parent,
    require_folder,
)
from app.activity.recording import record_activity
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.files.file_types import DEFAULT_MIME_TYPE, get_category, resolve_mime_type
from app.files.names import set_name
from app.files.schemas import CreateFolderRequest, UpdateItemRequest
from app.files.subtrees import move_subtree
from app.files.tree import find_available_names, find_child, get_parent, insert_items
from app.models.activity import ActivityAction
from app.models.file_item import FileCategory, FileItem, ItemKind
from app.models.share import Role


def create_folder(session: Session, user_id: UUID, request: CreateFolderRequest) -> FileItem:
    destination = lock_destination(session, user_id=user_id, parent_id=request.parent_id)
    existing_item = session.get(FileItem, request.id)
    if existing_item is not None:
        role = load_grants(session, user_id, [existing_item]).get_role(existing_item)
        if role is None or existing_item.kind != ItemKind.FOLDER:
            raise create_id_conflict_error(request.id)
        return existing_item
    _require_available_name(session, destination, request.name, item_id=request.id)
    return _insert_folder(session, destination, request.name, request.id, actor_id=user_id)


def ensure_folder_path(
    session: Session, *, user_id: UUID, parent_id: UUID | None, names: Sequence[str]
) -> FileItem:
    """Return the last folder of the non-empty path `names`, creating those that are missing."""
    destination = lock_destination(session, user_id=user_id, parent_id=parent_id)
    for requested_name in names:
        # If a file has the name, every call resolves to the same numbered folder.
        (name,) = find_available_names(
            session, destination, [requested_name], conflicting_kinds=[ItemKind.FILE]
        )
        folder = find_child(session, destination, name) or _insert_folder(
            session, destination, name, uuid4(), actor_id=user_id
        )
        destination = Destination(destination.owner, folder)
    return folder


def update_item(
    session: Session, *, user_id: UUID, item_id: UUID, request: UpdateItemRequest
) -> FileItem:
    owner = lock_item_owner(session, item_id)
    item = require_access(session, user_id=user_id, item_id=item_id, role=Role.EDITOR)
    previous_name = item.name
    name = request.name or item.name
    if "parent_id" in request.model_fields_set:
        parent = _require_move_target(session, user_id, item, request.parent_id)
    else:
        parent = get_parent(session, item)
    destination = Destination(owner, parent)
    _require_available_name(session, destination, name, item_id=item.id)

    if destination.parent_id != item.parent_id:
        record_activity(
            session,
            ActivityAction.MOVE,
            [item],
            actor_id=user_id,
            destination_path_ids=destination.path_ids,
        )
        move_subtree(session, item, destination, name)
    if name != previous_name:
        set_name(item, name)
        if item.mime_type == DEFAULT_MIME_TYPE:
            item.mime_type = resolve_mime_type(name)
            item.category = get_category(item.mime_type)
        item.change_sequence = owner.change_sequence
        record_activity(
            session, ActivityAction.RENAME, [item], actor_id=user_id, previous_name=previous_name
        )
    return item


def _require_move_target(
    session: Session, user_id: UUID, item: FileItem, parent_id: UUID | None
) -> FileItem | None:
    """Return the new parent. An item never changes owner, and an editor cannot move it out."""
    grants = load_grants(session, user_id, [item])
    require_editable_parent(grants, item)
    parent = None
    if parent_id is not None:
        parent = require_folder(session, user_id=user_id, folder_id=parent_id, role=Role.EDITOR)
    if (parent.owner_id if parent else user_id) != item.owner_id:
        raise ApiError(ErrorCode.FORBIDDEN, "parentId belongs to a different owner than the item.")
    if parent is not None and item.owner_id != user_id:
        share_root_id = grants.get_accessible_path(item, Role.EDITOR)[0]
        if share_root_id not in parent.path_ids:
            raise ApiError(ErrorCode.FORBIDDEN, "parentId is outside the shared folder.")
    return parent


def _require_available_name(
    session: Session, destination: Destination, name: str, *, item_id: UUID
) -> None:
    sibling = find_child(session, destination, name)
    if sibling is not None and sibling.id != item_id:
        # The sibling is not named, because the editor of a shared root cannot see it.
        raise ApiError(ErrorCode.NAME_CONFLICT, "name is in use in the destination folder.")


def _insert_folder(
    session: Session, destination: Destination, name: str, folder_id: UUID, *, actor_id: UUID
) -> FileItem:
    folder = FileItem(id=folder_id, kind=ItemKind.FOLDER, category=FileCategory.FOLDER)
    insert_items(session, destination, {name: folder})
    record_activity(session, ActivityAction.CREATE_FOLDER, [folder], actor_id=actor_id)
    return folder
