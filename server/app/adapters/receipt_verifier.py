"""The interface through which the server learns about purchases."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


class InvalidReceiptError(Exception):
    """The payload is malformed, is not signed by the store, or belongs to another app."""


@dataclass(frozen=True, kw_only=True)
class StoreTransaction:
    """One period of a subscription, as the store signed it."""

    # The same for every renewal of one subscription.
    original_transaction_id: str
    product_id: str
    # The id of the user for whom the app made the purchase.
    account_token: UUID | None
    purchased_at: datetime
    signed_at: datetime
    expires_at: datetime
    is_revoked: bool = False
    # Only notifications say whether the subscription renews.
    will_renew: bool | None = None


class ReceiptVerifier(Protocol):
    """Both methods raise `InvalidReceiptError`."""

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        """Decode a signed transaction that the app received from the store."""

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Decode a notification from the store. Returns None when it carries no transaction."""
