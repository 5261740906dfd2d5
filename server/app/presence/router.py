from uuid import UUID

from fastapi import APIRouter

from app.presence import service
from app.presence.schemas import ViewerList
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/files/{id}/presence", tags=["presence"])


@router.get("")
def list_viewers(id: UUID, caller: CallerDep, session: SessionDep) -> ViewerList:
    """List the other members who are viewing the item or something inside it."""
    return ViewerList(items=service.list_viewers(session, user_id=caller.user_id, item_id=id))


@router.put("", status_code=204)
def renew_presence(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Report that this device shows the item. It lasts 45 seconds and counts as a view."""
    service.renew_presence(session, caller, id)


@router.delete("", status_code=204)
def end_presence(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Report that this device no longer shows the item."""
    service.end_presence(session, caller, id)
