"""Read-only queries over shares. An owner sees every member; a member sees only their own share."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from app.access.service import require_access
from app.files.listing import BY_NAME
from app.files.serialization import serialize_items
from app.models.edit_request import EditRequest, EditRequestState
from app.models.file_item import FileItem
from app.models.share import Role, Share
from app.models.user import User
from app.pagination import PageQuery, fetch_page
from app.shares.schemas import SharedItem, SharedItemPage, ShareResponse


def serialize_share(session: Session, share: Share) -> ShareResponse:
    return _load_shares(session, Share.id == share.id)[0]


def list_item_shares(session: Session, *, user_id: UUID, item_id: UUID) -> list[ShareResponse]:
    """Return the shares that give access to the item: its own and those of its ancestors."""
    item = require_access(session, user_id=user_id, item_id=item_id, role=Role.VIEWER)
    is_visible = or_(Share.owner_id == user_id, Share.user_id == user_id)
    return _load_shares(session, Share.item_id.in_(item.path_ids), is_visible)


def list_shares_with_pending_request(session: Session, owner_id: UUID) -> list[ShareResponse]:
    return _load_shares(
        session,
        Share.owner_id == owner_id,
        EditRequest.state == EditRequestState.PENDING,
        FileItem.trashed_at.is_(None),
    )


def list_items_shared_with(session: Session, user_id: UUID, query: PageQuery) -> SharedItemPage:
    return _list_shared_items(session, user_id, Share.user_id == user_id, query)


def list_items_shared_by(session: Session, user_id: UUID, query: PageQuery) -> SharedItemPage:
    return _list_shared_items(session, user_id, Share.owner_id == user_id, query)


def _list_shared_items(
    session: Session, user_id: UUID, share_condition: ColumnElement[bool], query: PageQuery
) -> SharedItemPage:
    statement = select(FileItem).where(
        FileItem.id.in_(select(Share.item_id).where(share_condition)), FileItem.trashed_at.is_(None)
    )
    items, next_cursor = fetch_page(session, statement, BY_NAME, query)
    is_on_page = Share.item_id.in_([item.id for item in items])
    shares_by_item_id = defaultdict(list)
    for share in _load_shares(session, share_condition, is_on_page):
        shares_by_item_id[share.item_id].append(share)
    shared_items = [
        SharedItem(item=item, shares=shares_by_item_id[item.id])
        for item in serialize_items(session, user_id, items)
    ]
    return SharedItemPage(items=shared_items, next_cursor=next_cursor)


def _load_shares(session: Session, *conditions: ColumnElement[bool]) -> list[ShareResponse]:
    rows = session.execute(
        select(Share, FileItem.name, User.email, EditRequest)
        .join(FileItem, FileItem.id == Share.item_id)
        .join(User, User.id == Share.owner_id)
        .outerjoin(EditRequest, EditRequest.share_id == Share.id)
        .where(*conditions)
        .order_by(Share.created_at, Share.id)
    )
    return [
        ShareResponse(
            id=share.id,
            item_id=share.item_id,
            item_name=item_name,
            owner_email=owner_email,
            email=share.email,
            role=share.role,
            last_viewed_at=share.last_viewed_at,
            created_at=share.created_at,
            edit_request=edit_request,
        )
        for share, item_name, owner_email, edit_request in rows
    ]
