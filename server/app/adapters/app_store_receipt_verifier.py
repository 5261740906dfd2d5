"""Verifies StoreKit 2 transactions and version 2 App Store Server Notifications, offline."""

from collections.abc import Collection
from dataclasses import dataclass, replace
from typing import TypeVar
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from app.adapters.app_store_signatures import verify_signed_payload
from app.adapters.receipt_verifier import InvalidReceiptError, StoreTransaction


class _Claims(BaseModel):
    """Dates arrive as Unix milliseconds, which pydantic recognizes by their magnitude."""

    model_config = ConfigDict(alias_generator=to_camel)


class _AppClaims(_Claims):
    bundle_id: str
    environment: str


class _Transaction(_AppClaims):
    original_transaction_id: str
    product_id: str
    app_account_token: UUID | None = None
    purchase_date: AwareDatetime
    signed_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class _RenewalInfo(_Claims):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(_AppClaims):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(_Claims):
    data: _NotificationData | None = None


ClaimsT = TypeVar("ClaimsT", bound=_Claims)


@dataclass(frozen=True)
class AppStoreReceiptVerifier:
    root_certificate: x509.Certificate
    bundle_id: str
    environments: Collection[str]

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        claims = self._decode_claims(receipt, _Transaction)
        self._require_own_app(claims)
        return StoreTransaction(
            original_transaction_id=claims.original_transaction_id,
            product_id=claims.product_id,
            account_token=claims.app_account_token,
            purchased_at=claims.purchase_date,
            signed_at=claims.signed_date,
            expires_at=claims.expires_date,
            is_revoked=claims.revocation_date is not None,
        )

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        data = self._decode_claims(signed_payload, _Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        self._require_own_app(data)
        transaction = self.verify_receipt(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return transaction
        renewal = self._decode_claims(data.signed_renewal_info, _RenewalInfo)
        # While the store retries a failed payment, the plan lasts to the end of the grace period.
        grace_period_end = renewal.grace_period_expires_date or transaction.expires_at
        return replace(
            transaction,
            will_renew=renewal.auto_renew_status,
            expires_at=max(transaction.expires_at, grace_period_end),
        )

    def _decode_claims(self, token: str, model: type[ClaimsT]) -> ClaimsT:
        try:
            return model.model_validate(verify_signed_payload(token, self.root_certificate))
        except ValidationError as error:
            raise InvalidReceiptError("payload does not describe a subscription") from error

    def _require_own_app(self, claims: _AppClaims) -> None:
        if claims.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId={claims.bundle_id} belongs to another app")
        if claims.environment not in self.environments:
            raise InvalidReceiptError(f"environment={claims.environment} is not accepted")
