"""The lock that serializes every change to one owner's tree and quota."""

from typing import NewType
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from app.errors import ApiError, ErrorCode
from app.events.schemas import EventType
from app.events.service import queue_event
from app.models.user import User

# A function that takes this type can only be called with the lock held.
LockedOwner = NewType("LockedOwner", User)

_INCREMENT_CHANGE_SEQUENCE = (
    update(User)
    .where(User.id == bindparam("owner_id"), User.deleted_at.is_(None))
    .values(change_sequence=User.change_sequence + 1)
    .returning(User)
    .execution_options(synchronize_session=False, populate_existing=True)
)


def lock_owner(session: Session, owner_id: UUID) -> LockedOwner:
    """Increment `change_sequence`, which holds the owner's row lock until the transaction ends.

    Sequence numbers therefore commit in order, and the change feed skips none. Rows that were
    read before this call may be stale. Never transfer object bytes while holding the lock.
    """
    owner = session.scalar(_INCREMENT_CHANGE_SEQUENCE, {"owner_id": owner_id})
    if owner is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {owner_id} does not exist.")
    queue_event(session, EventType.FILES_CHANGED, [owner_id])
    return LockedOwner(owner)
