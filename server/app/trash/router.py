from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.files.schemas import FileItemList, FileItemPage, FileItemResponse
from app.files.serialization import serialize_item, serialize_items
from app.models.file_item import FileItem
from app.pagination import PageQuery
from app.schemas import IdBatchRequest
from app.trash import purge, restore, service
from app.trash.schemas import PurgeResult
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(tags=["trash"])


@router.delete("/files/{id}", status_code=204)
def trash_item(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Move an item to its owner's trash for 30 days."""
    service.trash_items(session, user_id=caller.user_id, item_ids=[id])


@router.post("/files/{id}/restore")
def restore_item(id: UUID, caller: CallerDep, session: SessionDep) -> FileItemResponse:
    """Restore an item, to the root if its parent is gone and numbered if its name is in use."""
    (item,) = restore.restore_items(session, user_id=caller.user_id, item_ids=[id])
    return serialize_item(session, caller.user_id, item)


@router.get("/trash")
def list_trash(
    query: Annotated[PageQuery, Query()], caller: CallerDep, session: SessionDep
) -> FileItemPage:
    """List trashed items without their descendants, most recently trashed first."""
    return service.list_trash(session, caller.user_id, query)


@router.post("/trash", status_code=204)
def trash_items(body: IdBatchRequest, caller: CallerDep, session: SessionDep) -> None:
    """Trash several items: all of them, or none."""
    service.trash_items(session, user_id=caller.user_id, item_ids=body.ids)


@router.post("/trash/restore")
def restore_items(body: IdBatchRequest, caller: CallerDep, session: SessionDep) -> FileItemList:
    """Restore several items: all of them, or none."""
    items = restore.restore_items(session, user_id=caller.user_id, item_ids=body.ids)
    return FileItemList(items=serialize_items(session, caller.user_id, items))


@router.post("/trash/purge")
def purge_items(body: IdBatchRequest, caller: CallerDep, session: SessionDep) -> PurgeResult:
    """Delete items permanently. Ids that are not in the caller's trash listing are ignored."""
    return purge.purge_trash(session, caller.user_id, FileItem.id.in_(body.ids))


@router.delete("/trash")
def empty_trash(caller: CallerDep, session: SessionDep) -> PurgeResult:
    """Delete everything in the trash permanently."""
    return purge.purge_trash(session, caller.user_id)
