"""Holds that keep a verified file recoverable until the cleanup that relies on it has ended."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.models.file_item import FileItem
from app.models.purge_hold import PurgeHold
from app.models.user import User

HOLD_DURATION = timedelta(hours=1)


def is_purge_held() -> ColumnElement[bool]:
    """Match the files that must not be purged now."""
    return exists().where(
        PurgeHold.file_id == FileItem.id, PurgeHold.expires_at > get_current_time()
    )


def hold_files(
    session: Session, *, owner_id: UUID, device_session_id: UUID, hashes: Collection[str]
) -> None:
    """Hold the owner's untrashed files that have one of `hashes`."""
    # Waits for a purge in progress like the owner lock, but announces no change.
    session.execute(select(User.id).where(User.id == owner_id).with_for_update(key_share=True))
    expires_at = get_current_time() + HOLD_DURATION
    holds = select(literal(device_session_id), FileItem.id, literal(expires_at)).where(
        FileItem.owner_id == owner_id, FileItem.sha256.in_(hashes), FileItem.trashed_at.is_(None)
    )
    session.execute(
        insert(PurgeHold)
        .from_select(["device_session_id", "file_id", "expires_at"], holds)
        .on_conflict_do_update(
            index_elements=["device_session_id", "file_id"], set_={"expires_at": expires_at}
        )
    )


def release_holds(session: Session, device_session_id: UUID) -> None:
    session.execute(delete(PurgeHold).where(PurgeHold.device_session_id == device_session_id))


def delete_expired_holds(session: Session) -> None:
    session.execute(delete(PurgeHold).where(PurgeHold.expires_at <= get_current_time()))
