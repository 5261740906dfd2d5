from sqlalchemy import select

from app.context import Context
from app.models.locked_item import LockedItem
from app.models.user import User
from app.private_area.reset import apply_reset, list_due_reset_user_ids
from app.private_area.trash import is_retention_over, purge_locked_items
from app.users.owner_lock import lock_owner


def apply_due_resets(context: Context) -> None:
    with context.open_transaction() as session:
        user_ids = list_due_reset_user_ids(session)
    for user_id in user_ids:
        with context.open_transaction() as session:
            apply_reset(session, user_id)


def purge_expired_locked_trash(context: Context) -> None:
    owners = select(User.id).join(LockedItem).where(is_retention_over(), User.deleted_at.is_(None))
    with context.open_transaction() as session:
        owner_ids = session.scalars(owners.distinct()).all()
    for owner_id in owner_ids:
        with context.open_transaction() as session:
            purge_locked_items(session, lock_owner(session, owner_id), is_retention_over())
