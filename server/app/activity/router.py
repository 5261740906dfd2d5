from typing import Annotated

from fastapi import APIRouter, Query

from app.activity import service
from app.activity.schemas import ActivityPage, ListActivityQuery
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(tags=["activity"])


@router.get("/activity")
def list_activity(
    query: Annotated[ListActivityQuery, Query()], caller: CallerDep, session: SessionDep
) -> ActivityPage:
    """List what happened to an item and everything inside it while shared, newest first.

    A member's log starts at their invitation.
    """
    return service.list_activity(session, caller.user_id, query)
