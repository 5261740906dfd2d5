from typing import Annotated

from fastapi import APIRouter, Query

from app.hashes.schemas import HashBatchRequest
from app.pagination import PageQuery
from app.photos import service, timeline
from app.photos.schemas import PhotoBatchRequest, PhotoList, PhotoPage
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/photos", tags=["photos"])


@router.get("")
def list_photos(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> PhotoPage:
    """List the caller's photos and videos by local capture time, newest first."""
    return timeline.list_photos(session, caller.user_id, query)


@router.post("/lookup")
def look_up_photos(body: HashBatchRequest, caller: CallerDep, session: SessionDep) -> PhotoList:
    """Return the timeline's entries that have a resource with one of the hashes."""
    return PhotoList(items=timeline.find_photos_by_hash(session, caller.user_id, body.hashes))


@router.post("/trash", status_code=204)
def trash_photos(body: PhotoBatchRequest, caller: CallerDep, session: SessionDep) -> None:
    """Trash photos with all their files, except files that another photo needs."""
    service.trash_photos(session, caller.user_id, body.asset_keys)


@router.post("/restore", status_code=204)
def restore_photos(body: PhotoBatchRequest, caller: CallerDep, session: SessionDep) -> None:
    """Restore photos with all their files."""
    service.restore_photos(session, caller.user_id, body.asset_keys)
