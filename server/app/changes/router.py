from typing import Annotated

from fastapi import APIRouter, Query

from app.changes import service
from app.changes.schemas import ChangeCursorResponse, ChangePage
from app.pagination import PageQuery, encode_cursor
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/changes", tags=["changes"])


@router.get("")
def list_changes(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> ChangePage:
    """List the caller's items that changed after the cursor, or all of them without one."""
    return service.list_changes(session, caller.user_id, query)


@router.get("/cursor")
def get_latest_cursor(caller: CallerDep, session: SessionDep) -> ChangeCursorResponse:
    """Return a cursor that skips every change so far."""
    cursor = service.get_latest_cursor(session, caller.user_id)
    return ChangeCursorResponse(cursor=encode_cursor(cursor))
