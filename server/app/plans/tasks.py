from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.context import Context
from app.models.subscription import Subscription
from app.plans.service import has_lapsed, refresh_plan
from app.users.maintenance import run_for_each_owner
from app.users.owner_lock import lock_owner


def expire_subscriptions(context: Context) -> None:
    def refresh_plan_of(session: Session, owner_id: UUID) -> None:
        refresh_plan(session, lock_owner(session, owner_id))

    run_for_each_owner(context, select(Subscription.user_id).where(has_lapsed()), refresh_plan_of)
