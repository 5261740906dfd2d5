from collections.abc import Callable
from uuid import UUID

import structlog
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from app.context import Context
from app.models.user import User

logger = structlog.get_logger(__name__)


def run_for_each_owner(
    context: Context, owner_ids: Select[UUID], action: Callable[[Session, UUID], None]
) -> None:
    """Call `action` in one transaction per owner, so that a failure affects no other owner.

    Deleted accounts are left out: they cannot be locked, and have their own purge job.
    """
    statement = select(User.id).where(User.id.in_(owner_ids), User.deleted_at.is_(None))
    with context.open_transaction() as session:
        active_owner_ids = session.scalars(statement).all()
    for owner_id in active_owner_ids:
        try:
            with context.open_transaction() as session:
                action(session, owner_id)
        except Exception:
            logger.exception("owner_maintenance_failed", owner_id=str(owner_id))
