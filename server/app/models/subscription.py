from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class SubscriptionState(StrEnum):
    """A `canceled` subscription does not renew, and applies until its period ends."""

    ACTIVE = "active"
    CANCELED = "canceled"
    EXPIRED = "expired"


class Subscription(Base):
    """A purchase, or a plan that an operator granted. The user's quota is derived from these."""

    __tablename__ = "subscriptions"

    # The store's original transaction id, or "operator:<user id>".
    provider_ref: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    quota_bytes: Mapped[int]
    state: Mapped[SubscriptionState]
    # Null for a granted plan, which does not lapse.
    period_end: Mapped[datetime | None] = mapped_column(index=True)
    # These two order the store's transactions, which may arrive in any order.
    purchased_at: Mapped[datetime]
    signed_at: Mapped[datetime]
