"""Presents items as one user sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.access.grants import Grants, load_grants
from app.files.schemas import FileItemPage, FileItemResponse
from app.models.file_item import FileItem
from app.models.share import Role, Share

_SELECT_SHARED_ITEM_IDS = select(Share.item_id).where(Share.owner_id == bindparam("owner_id"))


def serialize_items(
    session: Session, user_id: UUID, items: Sequence[FileItem]
) -> list[FileItemResponse]:
    """The caller has checked that `user_id` can see every item."""
    grants = load_grants(session, user_id, items)
    shared_item_ids = load_shared_item_ids(session, grants)
    return [build_item_response(item, grants, item.id in shared_item_ids) for item in items]


def serialize_item(session: Session, user_id: UUID, item: FileItem) -> FileItemResponse:
    return serialize_items(session, user_id, [item])[0]


def serialize_page(
    session: Session, user_id: UUID, items: Sequence[FileItem], next_cursor: str | None
) -> FileItemPage:
    return FileItemPage(items=serialize_items(session, user_id, items), next_cursor=next_cursor)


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


def load_shared_item_ids(session: Session, grants: Grants) -> set[UUID]:
    """Return the items that are shared by or with the user."""
    own_item_ids = session.scalars(_SELECT_SHARED_ITEM_IDS, {"owner_id": grants.user_id})
    return {*own_item_ids, *grants.roles_by_item_id}
