from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.context import Context
from app.models.locked_item import LockedItem
from app.models.private_lock import PrivateLock
from app.private_area.reset import apply_reset, is_reset_due
from app.private_area.trash import is_trash_expired, purge_locked_items
from app.users.maintenance import run_for_each_owner
from app.users.owner_lock import lock_owner


def apply_due_resets(context: Context) -> None:
    run_for_each_owner(context, select(PrivateLock.user_id).where(is_reset_due()), apply_reset)


def purge_expired_locked_trash(context: Context) -> None:
    def purge_trash_of(session: Session, owner_id: UUID) -> None:
        purge_locked_items(session, lock_owner(session, owner_id), is_trash_expired())

    owner_ids = select(LockedItem.owner_id).where(is_trash_expired())
    run_for_each_owner(context, owner_ids, purge_trash_of)
