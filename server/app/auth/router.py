from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from app.adapters.mailer import MailDeliveryError
from app.auth import codes, service
from app.auth.mails import build_code_mail
from app.auth.schemas import DeviceSessionList, SendCodeRequest, SignInRequest, SignInResponse
from app.errors import ApiError, ErrorCode
from app.rate_limits import delete_latest_hit
from app.sessions.service import revoke_device_session
from app.web.dependencies import CallerDep, ContextDep, SessionDep, run_in_transaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes", status_code=204)
async def send_code(body: SendCodeRequest, request: Request, context: ContextDep) -> None:
    """Mail a 6-digit sign-in code, whether or not the address has an account."""
    code = await run_in_transaction(
        context,
        codes.issue_code,
        email=body.email,
        ip_address=request.client.host if request.client else "",
        secret_key=context.settings.secret_key,
    )
    # Sent here, not by a job: the code is never stored, and the user learns of a failure.
    mail = build_code_mail(body.email, code)
    try:
        await run_in_threadpool(context.adapters.mailer.send_mail, mail)
    except MailDeliveryError:
        await run_in_transaction(context, delete_latest_hit, codes.CODES_PER_EMAIL, body.email)
        raise


@router.post("/session")
async def sign_in(body: SignInRequest, context: ContextDep) -> SignInResponse:
    """Exchange a mailed code for a session token, creating the account on first use."""
    # The failed attempt must commit, so the error is raised outside the transaction.
    response = await run_in_transaction(context, service.sign_in, body, context.settings.secret_key)
    if response is None:
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the latest code for email.")
    return response


@router.delete("/session", status_code=204)
def sign_out(caller: CallerDep, session: SessionDep) -> None:
    """Revoke the caller's token."""
    revoke_device_session(
        session, user_id=caller.user_id, device_session_id=caller.device_session_id
    )


@router.get("/sessions")
def list_devices(caller: CallerDep, session: SessionDep) -> DeviceSessionList:
    """List the account's signed-in devices, the caller's first."""
    return DeviceSessionList(items=service.list_devices(session, caller))


@router.delete("/sessions/{id}", status_code=204)
def sign_out_device(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Revoke the token of one of the account's devices."""
    revoke_device_session(session, user_id=caller.user_id, device_session_id=id)
