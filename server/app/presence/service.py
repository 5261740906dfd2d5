"""Tracks who has a shared item on screen."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.access.service import require_access
from app.activity.recording import list_shares_of, record_view
from app.clock import get_current_time
from app.events.schemas import EventType
from app.events.service import queue_event
from app.files.tree import is_in_subtrees
from app.models.device_session import DeviceSession
from app.models.file_item import FileItem
from app.models.presence import Presence
from app.models.share import Role
from app.models.user import User
from app.presence.schemas import ViewerResponse
from app.sessions.service import Caller

PRESENCE_TIMEOUT = timedelta(seconds=45)


def renew_presence(session: Session, caller: Caller, item_id: UUID) -> None:
    item = require_access(session, user_id=caller.user_id, item_id=item_id, role=Role.VIEWER)
    now = get_current_time()
    previous = session.get(Presence, caller.device_session_id)
    if previous is None or previous.expires_at <= now:
        _notify_members(session, [item_id])
    elif previous.item_id != item_id:
        _notify_members(session, [item_id, previous.item_id])

    values = {"item_id": item_id, "expires_at": now + PRESENCE_TIMEOUT}
    session.execute(
        insert(Presence)
        .values(device_session_id=caller.device_session_id, **values)
        .on_conflict_do_update(index_elements=[Presence.device_session_id], set_=values)
    )
    if item.owner_id != caller.user_id:
        record_view(session, item, caller.user_id)


def end_presence(session: Session, caller: Caller, item_id: UUID) -> None:
    """Do nothing if the device has already moved on to another item."""
    ended_item_ids = session.scalars(
        delete(Presence)
        .where(Presence.device_session_id == caller.device_session_id, Presence.item_id == item_id)
        .returning(Presence.item_id)
    )
    _notify_members(session, list(ended_item_ids))


def list_viewers(session: Session, *, user_id: UUID, item_id: UUID) -> list[ViewerResponse]:
    """Return the item's other members who have it, or anything inside it, on screen."""
    item = require_access(session, user_id=user_id, item_id=item_id, role=Role.VIEWER)
    rows = session.execute(
        select(User.email, func.max(Presence.expires_at).label("expires_at"))
        .join(DeviceSession, DeviceSession.user_id == User.id)
        .join(Presence, Presence.device_session_id == DeviceSession.id)
        .join(FileItem, FileItem.id == Presence.item_id)
        .where(
            User.id.in_(_list_member_ids(session, item) - {user_id}),
            Presence.expires_at > get_current_time(),
            is_in_subtrees([item_id]),
        )
        .group_by(User.email)
        .order_by(User.email)
    )
    return [ViewerResponse.model_validate(row) for row in rows]


def _list_member_ids(session: Session, item: FileItem) -> set[UUID]:
    shares = list_shares_of(session, item.path_ids)
    return {item.owner_id, *(share.user_id for share in shares if share.user_id)}


def _notify_members(session: Session, item_ids: list[UUID]) -> None:
    for item in session.scalars(select(FileItem).where(FileItem.id.in_(item_ids))).all():
        queue_event(session, EventType.PRESENCE_CHANGED, _list_member_ids(session, item))
