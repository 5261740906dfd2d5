"""Applies verified store transactions, which may arrive repeatedly and in any order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.adapters.receipt_verifier import StoreTransaction
from app.clock import get_current_time
from app.database import acquire_advisory_lock
from app.errors import ApiError, ErrorCode
from app.models.subscription import Subscription, SubscriptionState
from app.models.user import User
from app.plans.service import refresh_plan
from app.plans.tiers import QUOTA_BYTES_BY_PRODUCT_ID
from app.users.owner_lock import lock_owner


def apply_receipt(session: Session, user_id: UUID, transaction: StoreTransaction) -> None:
    """Apply a purchase of the user's, or one whose account has been deleted."""
    if transaction.expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"receipt expired at {transaction.expires_at}.")
    subscription = _lock_subscription(session, transaction)
    if _find_entitled_user_id(session, transaction, subscription) not in (None, user_id):
        raise ApiError(ErrorCode.RECEIPT_OF_OTHER_ACCOUNT, "receipt belongs to another account.")
    _apply_transaction(session, user_id, transaction, subscription)


def apply_notification(session: Session, transaction: StoreTransaction) -> None:
    subscription = _lock_subscription(session, transaction)
    user_id = _find_entitled_user_id(session, transaction, subscription)
    if user_id is not None:
        _apply_transaction(session, user_id, transaction, subscription)


def _lock_subscription(session: Session, transaction: StoreTransaction) -> Subscription | None:
    """Serialize on the purchase. A row lock would not cover its first transaction."""
    if transaction.product_id not in QUOTA_BYTES_BY_PRODUCT_ID:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"productId={transaction.product_id} is unknown.")
    provider_ref = transaction.original_transaction_id
    acquire_advisory_lock(session, provider_ref)
    return session.get(Subscription, provider_ref)


def _is_newer(transaction: StoreTransaction, subscription: Subscription | None) -> bool:
    # The purchase date comes first, since the store may sign an earlier period again at any time.
    return subscription is None or (
        (transaction.purchased_at, transaction.signed_at)
        > (subscription.purchased_at, subscription.signed_at)
    )


def _find_entitled_user_id(
    session: Session, transaction: StoreTransaction, subscription: Subscription | None
) -> UUID | None:
    """Return the active account that made the latest purchase, or else the one that restored it."""
    buyer_id = transaction.account_token if _is_newer(transaction, subscription) else None
    holder_id = subscription.user_id if subscription else None
    return _find_active_user_id(session, buyer_id) or _find_active_user_id(session, holder_id)


def _find_active_user_id(session: Session, user_id: UUID | None) -> UUID | None:
    return session.scalar(select(User.id).where(User.id == user_id, User.deleted_at.is_(None)))


def _apply_transaction(
    session: Session,
    user_id: UUID,
    transaction: StoreTransaction,
    subscription: Subscription | None,
) -> None:
    # One store account can subscribe again for another user, which ends the previous user's plan.
    previous_user_id = _find_active_user_id(session, subscription.user_id) if subscription else None
    owner_ids = sorted({user_id, previous_user_id or user_id})
    owners = [lock_owner(session, owner_id) for owner_id in owner_ids]
    is_newer = _is_newer(transaction, subscription)
    subscription = subscription or Subscription(provider_ref=transaction.original_transaction_id)
    subscription.user_id = user_id
    if is_newer:
        _copy_transaction(transaction, subscription)
    session.add(subscription)
    for owner in owners:
        refresh_plan(session, owner)


def _copy_transaction(transaction: StoreTransaction, subscription: Subscription) -> None:
    # A receipt does not say whether its period renews, so it must not undo a cancellation.
    stays_canceled = (
        transaction.will_renew is None
        and subscription.state == SubscriptionState.CANCELED
        and subscription.purchased_at == transaction.purchased_at
    )
    if transaction.is_revoked:
        subscription.state = SubscriptionState.EXPIRED
        subscription.period_end = min(transaction.expires_at, transaction.signed_at)
    else:
        is_canceled = stays_canceled or transaction.will_renew is False
        subscription.state = SubscriptionState.CANCELED if is_canceled else SubscriptionState.ACTIVE
        subscription.period_end = transaction.expires_at
    subscription.product_id = transaction.product_id
    subscription.quota_bytes = QUOTA_BYTES_BY_PRODUCT_ID[transaction.product_id]
    subscription.purchased_at = transaction.purchased_at
    subscription.signed_at = transaction.signed_at
