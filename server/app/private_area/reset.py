"""Resetting a forgotten passphrase. The delay lets the owner stop someone who has their phone."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.mail.service import queue_mail
from app.models.private_lock import PrivateLock
from app.private_area.locks import require_lock_for_update
from app.private_area.mails import build_reset_mail
from app.private_area.trash import purge_locked_items
from app.sessions.service import Caller
from app.users.owner_lock import lock_owner

RESET_DELAY = timedelta(days=7)


def schedule_reset(session: Session, caller: Caller) -> PrivateLock:
    """Start the delay and announce it by mail, unless a reset is already pending."""
    lock = require_lock_for_update(session, caller.user_id)
    if lock.reset_at is None:
        lock.reset_at = get_current_time() + RESET_DELAY
        mail = build_reset_mail(caller.email, reset_at=lock.reset_at, delay=RESET_DELAY)
        queue_mail(session, mail, user_id=caller.user_id)
    return lock


def is_reset_due() -> ColumnElement[bool]:
    return PrivateLock.reset_at <= get_current_time()


def apply_reset(session: Session, user_id: UUID) -> None:
    """Delete the lock and every locked item, unless an unlock has just canceled the reset."""
    owner = lock_owner(session, user_id)
    deleted_lock_id = session.scalar(
        delete(PrivateLock)
        .where(PrivateLock.user_id == user_id, is_reset_due())
        .returning(PrivateLock.id)
    )
    if deleted_lock_id is not None:
        purge_locked_items(session, owner)
