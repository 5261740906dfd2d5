"""Accepts the unsigned receipts of test/fakes/fake-billing.ts."""

import re
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from app.adapters.receipt_verifier import InvalidReceiptError, StoreTransaction
from app.clock import get_current_time

PERIOD = timedelta(days=30)
RECEIPT_PATTERN = re.compile(r"fake-receipt/(?P<product_id>\w+)/(?P<account_id>[0-9a-f-]{36})")


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> StoreTransaction:
        """Treat `receipt` as a period that starts now."""
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not a fake receipt")
        now = get_current_time()
        return StoreTransaction(
            original_transaction_id=f"fake:{match['account_id']}",
            product_id=match["product_id"],
            account_token=UUID(match["account_id"]),
            purchased_at=now,
            signed_at=now,
            expires_at=now + PERIOD,
        )

    def verify_notification(self, signed_payload: str) -> StoreTransaction:
        """Decode `<event>:<receipt>`, where the event is `renewed`, `canceled` or `refunded`."""
        event, _, receipt = signed_payload.partition(":")
        transaction = self.verify_receipt(receipt)
        return replace(transaction, is_revoked=event == "refunded", will_renew=event == "renewed")
