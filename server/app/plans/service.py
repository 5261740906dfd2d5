"""Derives a user's plan and quota from their subscriptions."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.models.subscription import Subscription, SubscriptionState
from app.models.user import FREE_QUOTA_BYTES, Plan, User
from app.plans.schemas import PlanResponse, SubscriptionResponse, TierResponse
from app.plans.tiers import QUOTA_BYTES_BY_PRODUCT_ID
from app.users.owner_lock import LockedOwner, lock_owner


def get_plan(session: Session, user_id: UUID, *, accepts_receipts: bool) -> PlanResponse:
    user = session.get_one(User, user_id)
    subscription = _find_current_subscription(session, user_id) or session.scalar(
        select(Subscription).filter_by(user_id=user_id).order_by(Subscription.period_end.desc())
    )
    tiers = [
        TierResponse(product_id=product_id, quota_bytes=quota_bytes)
        for product_id, quota_bytes in QUOTA_BYTES_BY_PRODUCT_ID.items()
    ]
    return PlanResponse(
        plan=user.plan,
        quota_bytes=user.quota_bytes,
        used_bytes=user.used_bytes,
        reserved_bytes=user.reserved_bytes,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
        # Otherwise the store would charge for a purchase that the server then refuses.
        premium_tiers=tiers if accepts_receipts else [],
    )


def refresh_plan(session: Session, owner: LockedOwner) -> None:
    """Expire what has lapsed and set the quota. Nothing is deleted if usage now exceeds it."""
    session.execute(
        update(Subscription)
        .where(Subscription.user_id == owner.id, has_lapsed())
        .values(state=SubscriptionState.EXPIRED)
    )
    subscription = _find_current_subscription(session, owner.id)
    owner.plan = Plan.PREMIUM if subscription else Plan.FREE
    owner.quota_bytes = subscription.quota_bytes if subscription else FREE_QUOTA_BYTES


def grant_plan(session: Session, user_id: UUID, product_id: str | None) -> None:
    """Grant a tier without a purchase, or withdraw the grant if `product_id` is None."""
    owner = lock_owner(session, user_id)
    provider_ref = f"operator:{user_id}"
    session.execute(delete(Subscription).where(Subscription.provider_ref == provider_ref))
    if product_id is not None:
        subscription = Subscription(
            provider_ref=provider_ref,
            user_id=user_id,
            product_id=product_id,
            quota_bytes=QUOTA_BYTES_BY_PRODUCT_ID[product_id],
            state=SubscriptionState.ACTIVE,
            purchased_at=get_current_time(),
            signed_at=get_current_time(),
        )
        session.add(subscription)
    refresh_plan(session, owner)


def has_lapsed() -> ColumnElement[bool]:
    return and_(
        Subscription.state != SubscriptionState.EXPIRED,
        Subscription.period_end <= get_current_time(),
    )


def _find_current_subscription(session: Session, user_id: UUID) -> Subscription | None:
    return session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.state != SubscriptionState.EXPIRED)
        .order_by(Subscription.quota_bytes.desc(), Subscription.period_end.nulls_last())
    )
