"""Finds a share for its owner or its member, and tells both when it changes."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from app.errors import ApiError, ErrorCode
from app.events.schemas import EventType
from app.events.service import queue_event
from app.models.share import Share
from app.users.owner_lock import LockedOwner, lock_owner


def lock_share(session: Session, *, user_id: UUID, share_id: UUID) -> tuple[LockedOwner, Share]:
    """Take the owner lock, so that no write by the member overlaps a change to their access."""
    owner_id = session.scalar(
        select(Share.owner_id).where(
            Share.id == share_id, or_(Share.owner_id == user_id, Share.user_id == user_id)
        )
    )
    if owner_id is not None:
        owner = lock_owner(session, owner_id)
        if share := session.get(Share, share_id):
            return owner, share
    raise ApiError(ErrorCode.NOT_FOUND, "The share does not exist.")


def require_share_owner(share: Share, user_id: UUID) -> None:
    if share.owner_id != user_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Role owner is required to change share {share.id}.")


def notify_share_changed(session: Session, share: Share) -> None:
    queue_event(session, EventType.SHARES_CHANGED, [share.owner_id, share.user_id])
