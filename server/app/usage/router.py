from typing import Annotated

from fastapi import APIRouter, Query

from app.files.schemas import FileItemPage
from app.usage import service
from app.usage.schemas import (
    DuplicateGroupList,
    ListDuplicatesQuery,
    ListLargestQuery,
    UsageResponse,
)
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/usage", tags=["usage"])


@router.get("")
def get_usage(caller: CallerDep, session: SessionDep) -> UsageResponse:
    """Break the caller's used storage down by type."""
    return service.get_usage(session, caller.user_id)


@router.get("/largest")
def list_largest_files(
    query: Annotated[ListLargestQuery, Query()], caller: CallerDep, session: SessionDep
) -> FileItemPage:
    """List the caller's untrashed files, largest first."""
    return service.list_largest_files(session, caller.user_id, query)


@router.get("/duplicates")
def list_duplicate_groups(
    query: Annotated[ListDuplicatesQuery, Query()], caller: CallerDep, session: SessionDep
) -> DuplicateGroupList:
    """List the groups of identical files that would free the most space."""
    groups = service.list_duplicate_groups(session, caller.user_id, query.limit)
    return DuplicateGroupList(items=groups)
