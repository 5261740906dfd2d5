from fastapi import APIRouter

from app.context import Context
from app.errors import ApiError, ErrorCode
from app.models.private_lock import PrivateLock
from app.private_area import locks, reset
from app.private_area.schemas import (
    ChangePassphraseRequest,
    CreateLockRequest,
    LockResponse,
    LockStatusResponse,
    UnlockRequest,
    UnlockResponse,
)
from app.sessions.service import Caller
from app.web.dependencies import CallerDep, ContextDep, SessionDep, run_in_transaction

router = APIRouter(prefix="/private", tags=["private area"])


@router.get("/lock")
def get_private_lock(caller: CallerDep, session: SessionDep) -> LockStatusResponse:
    """Return what the phone needs to derive keys from the passphrase, and any pending reset."""
    lock = session.get(PrivateLock, caller.user_id)
    return LockStatusResponse(lock=LockResponse.model_validate(lock) if lock else None)


@router.post("/lock")
async def create_private_lock(
    body: CreateLockRequest, caller: CallerDep, context: ContextDep
) -> UnlockResponse:
    """Set the first passphrase and unlock. It never overwrites an existing lock."""
    lock = await run_in_transaction(context, locks.create_lock, caller.user_id, body)
    return _grant_access(context, caller, lock)


@router.put("/lock")
async def change_passphrase(
    body: ChangePassphraseRequest, caller: CallerDep, context: ContextDep
) -> UnlockResponse:
    """Store the master key wrapped for a new passphrase. Earlier access tokens stop working."""
    lock = await run_in_transaction(context, locks.change_passphrase, caller.user_id, body)
    return _grant_access(context, caller, lock)


@router.post("/unlock")
async def unlock_private_area(
    body: UnlockRequest, caller: CallerDep, context: ContextDep
) -> UnlockResponse:
    """Exchange proof of the passphrase for the wrapped master key, and cancel a pending reset."""
    lock = await run_in_transaction(context, locks.check_proof, caller.user_id, body.proof)
    return _grant_access(context, caller, lock)


@router.post("/reset")
def schedule_private_reset(caller: CallerDep, session: SessionDep) -> LockResponse:
    """Delete the passphrase and all locked files in 7 days, unless the area is unlocked first."""
    return LockResponse.model_validate(reset.schedule_reset(session, caller))


def _grant_access(context: Context, caller: Caller, lock: PrivateLock | None) -> UnlockResponse:
    # A failed attempt must commit, so the error is raised outside the transaction.
    if lock is None:
        raise ApiError(ErrorCode.WRONG_PASSPHRASE, "The proof does not match the verifier.")
    return locks.issue_access_token(lock, caller, context.settings.secret_key)
