from typing import Annotated

from fastapi import APIRouter, Query

from app.files.schemas import FileItemPage
from app.search import service
from app.search.schemas import SearchQuery
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(tags=["search"])


@router.get("/search")
def search_items(
    query: Annotated[SearchQuery, Query()], caller: CallerDep, session: SessionDep
) -> FileItemPage:
    """Find own and shared items by name, ignoring case and accents, newest first."""
    return service.search_items(session, caller.user_id, query)
