from datetime import datetime
from typing import Annotated

from pydantic import Field

from app.models.subscription import SubscriptionState
from app.models.user import Plan
from app.schemas import ApiModel, SafeText

SignedPayload = Annotated[SafeText, Field(max_length=100_000)]


class ReceiptRequest(ApiModel):
    receipt: SignedPayload
    """The JWS of a StoreKit 2 transaction whose appAccountToken is the user's id."""


class StoreNotificationRequest(ApiModel):
    signed_payload: SignedPayload


class TierResponse(ApiModel):
    product_id: str
    quota_bytes: int


class SubscriptionResponse(ApiModel):
    product_id: str
    state: SubscriptionState
    period_end: datetime | None
    """Null for a plan that an operator granted, which the store does not manage."""


class PlanResponse(ApiModel):
    plan: Plan
    quota_bytes: int
    used_bytes: int
    reserved_bytes: int
    subscription: SubscriptionResponse | None
    """The one that sets the quota, or else the last one that expired."""
    premium_tiers: list[TierResponse]
