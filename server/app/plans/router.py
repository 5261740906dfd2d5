from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import APIRouter

from app.adapters.receipt_verifier import InvalidReceiptError, ReceiptVerifier
from app.context import Context
from app.errors import ApiError, ErrorCode
from app.plans import purchases, service
from app.plans.schemas import PlanResponse, ReceiptRequest, StoreNotificationRequest
from app.web.dependencies import CallerDep, ContextDep, SessionDep

router = APIRouter(prefix="/plan", tags=["plan"])


@router.get("")
def get_plan(caller: CallerDep, session: SessionDep, context: ContextDep) -> PlanResponse:
    """Return the caller's plan, quota and usage."""
    accepts_receipts = context.adapters.receipt_verifier is not None
    return service.get_plan(session, caller.user_id, accepts_receipts=accepts_receipts)


@router.post("/receipts")
def submit_receipt(
    body: ReceiptRequest, caller: CallerDep, session: SessionDep, context: ContextDep
) -> PlanResponse:
    """Verify a purchase and apply it to the caller's quota. Repeatable."""
    with _open_verifier(context) as verifier:
        transaction = verifier.verify_receipt(body.receipt)
    purchases.apply_receipt(session, caller.user_id, transaction)
    return service.get_plan(session, caller.user_id, accepts_receipts=True)


@router.post("/app-store-notifications", status_code=204)
def receive_app_store_notification(
    body: StoreNotificationRequest, session: SessionDep, context: ContextDep
) -> None:
    """Apply a renewal, cancellation or refund. The store's signature authenticates the call."""
    with _open_verifier(context) as verifier:
        transaction = verifier.verify_notification(body.signed_payload)
    if transaction is not None:
        purchases.apply_notification(session, transaction)


@contextmanager
def _open_verifier(context: Context) -> Iterator[ReceiptVerifier]:
    verifier = context.adapters.receipt_verifier
    if verifier is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "APP_STORE_ROOT_CERTIFICATE is not configured.")
    try:
        yield verifier
    except InvalidReceiptError as error:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"The payload is invalid: {error}.") from None
