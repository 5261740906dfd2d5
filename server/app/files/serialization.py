"""Presents items as one user sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Bundle, Session

from app.access.grants import Grants, can_edit, load_grants
from app.files.schemas import FileItemPage, FileItemResponse
from app.models.file_item import FileItem
from app.models.share import Role, Share

_COLUMN_FIELDS = [name for name in FileItemResponse.model_fields if hasattr(FileItem, name)]
# What `serialize_children` and a cursor need. Whole entities take four times as long to load.
CHILD_COLUMNS: Bundle[Any] = Bundle(
    "child", *(getattr(FileItem, name) for name in _COLUMN_FIELDS), FileItem.sort_key
)

_SELECT_SHARED_ITEM_IDS = select(Share.item_id).where(Share.owner_id == bindparam("owner_id"))


def serialize_items(
    session: Session, user_id: UUID, items: Sequence[FileItem]
) -> list[FileItemResponse]:
    """The caller has checked that `user_id` can see every item."""
    grants = load_grants(session, user_id, items)
    shared_item_ids = _load_shared_item_ids(session, grants)
    return [build_item_response(item, grants, item.id in shared_item_ids) for item in items]


def serialize_item(session: Session, user_id: UUID, item: FileItem) -> FileItemResponse:
    return serialize_items(session, user_id, [item])[0]


def serialize_page(
    session: Session, user_id: UUID, items: Sequence[FileItem], next_cursor: str | None
) -> FileItemPage:
    return FileItemPage(items=serialize_items(session, user_id, items), next_cursor=next_cursor)


def serialize_children(
    session: Session,
    user_id: UUID,
    parent: FileItem | None,
    rows: Sequence[Any],
    next_cursor: str | None,
) -> FileItemPage:
    """Like `serialize_page`, for `CHILD_COLUMNS` of a visible folder or of the user's root."""
    grants = load_grants(session, user_id, [parent] if parent else [])
    parent_role = grants.require_role(parent, Role.VIEWER) if parent else Role.OWNER
    can_edit_parent = can_edit(parent_role)
    shared_item_ids = _load_shared_item_ids(session, grants)
    items = [dict(zip(_COLUMN_FIELDS, row, strict=False)) for row in rows]
    for item in items:
        item["role"] = grants.get_child_role(parent_role, item["id"])
        item["can_edit_parent"] = can_edit_parent
        item["is_shared"] = item["id"] in shared_item_ids
    page = {"items": items, "next_cursor": next_cursor}
    return FileItemPage.model_validate(page, by_alias=False, by_name=True)


def build_item_response(item: FileItem, grants: Grants, is_shared: bool) -> FileItemResponse:
    parent_role = grants.get_parent_role(item)
    return FileItemResponse(
        id=item.id,
        parent_id=item.parent_id if parent_role else None,
        name=item.name,
        kind=item.kind,
        category=item.category,
        mime_type=item.mime_type,
        size_bytes=item.size_bytes,
        sha256=item.sha256,
        version=item.version,
        is_corrupt=item.is_corrupt,
        thumbnail_state=item.thumbnail_state,
        captured_at=item.captured_at,
        capture_offset_minutes=item.capture_offset_minutes,
        width=item.width,
        height=item.height,
        duration_ms=item.duration_ms,
        created_at=item.created_at,
        updated_at=item.updated_at,
        trashed_at=item.trashed_at,
        role=grants.require_role(item, Role.VIEWER),
        can_edit_parent=grants.can_edit_parent(item),
        is_shared=is_shared,
    )


def _load_shared_item_ids(session: Session, grants: Grants) -> set[UUID]:
    """Return the items that are shared by or with the user."""
    own_item_ids = session.scalars(_SELECT_SHARED_ITEM_IDS, {"owner_id": grants.user_id})
    return {*own_item_ids, *grants.roles_by_item_id}
