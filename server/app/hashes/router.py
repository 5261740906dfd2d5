from fastapi import APIRouter

from app.hashes import service
from app.hashes.schemas import HashBatchRequest, HashLookupResponse, HashVerificationResponse
from app.objects.purge_holds import release_holds
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/hashes", tags=["hashes"])


@router.post("/lookup")
def look_up_hashes(
    body: HashBatchRequest, caller: CallerDep, session: SessionDep
) -> HashLookupResponse:
    """Report what the caller's own files hold for each hash."""
    return HashLookupResponse(states=service.look_up_hashes(session, caller.user_id, body.hashes))


@router.post("/verify")
def verify_hashes(
    body: HashBatchRequest, caller: CallerDep, session: SessionDep
) -> HashVerificationResponse:
    """Re-read the stored bytes and hold the files against purging. Poll while `pending`."""
    return HashVerificationResponse(states=service.verify_hashes(session, caller, body.hashes))


@router.post("/restore")
def restore_hashes(
    body: HashBatchRequest, caller: CallerDep, session: SessionDep
) -> HashLookupResponse:
    """Restore a trashed copy for each hash that is not stored, and report the new states."""
    return HashLookupResponse(states=service.restore_hashes(session, caller.user_id, body.hashes))


@router.delete("/holds", status_code=204)
def release_purge_holds(caller: CallerDep, session: SessionDep) -> None:
    """End the holds that this device's verifications placed. They also end after an hour."""
    release_holds(session, caller.device_session_id)
