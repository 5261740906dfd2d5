"""The routes that need an unlocked private area."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request, Response

from app.errors import ApiError, ErrorCode
from app.files.file_types import DEFAULT_MIME_TYPE
from app.files.schemas import FileItemList
from app.files.serialization import serialize_items
from app.hashes.schemas import HashBatchRequest
from app.private_area import items, locks, plaintext, trash
from app.private_area.schemas import (
    CreateLockedFolderRequest,
    ListLockedItemsQuery,
    LockedItemPage,
    LockedItemResponse,
    LockedPageQuery,
    LockedThumbnailResponse,
    PurgePlaintextRequest,
    PurgePlaintextResponse,
    UpdateLockedItemRequest,
)
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import DOWNLOAD_RESPONSES, create_download_response


def _require_unlocked(
    caller: CallerDep,
    session: SessionDep,
    context: ContextDep,
    token: Annotated[str, Header(alias="X-Private-Token")] = "",
) -> None:
    locks.require_access_token(session, caller, token=token, secret_key=context.settings.secret_key)


router = APIRouter(
    prefix="/private", tags=["private area"], dependencies=[Depends(_require_unlocked)]
)


@router.get("/items")
def list_locked_items(
    query: Annotated[ListLockedItemsQuery, Query()], caller: CallerDep, session: SessionDep
) -> LockedItemPage:
    """List a locked folder, or the root of the private area."""
    return items.list_children(session, caller.user_id, query)


@router.post("/items")
def create_locked_folder(
    body: CreateLockedFolderRequest, caller: CallerDep, session: SessionDep
) -> LockedItemResponse:
    """Create a locked folder. Locked files arrive through the upload routes."""
    folder = items.create_locked_folder(session, caller.user_id, body)
    return LockedItemResponse.model_validate(folder)


@router.get("/items/{id}")
def get_locked_item(id: UUID, caller: CallerDep, session: SessionDep) -> LockedItemResponse:
    """Return one locked item."""
    return LockedItemResponse.model_validate(items.require_locked_item(session, caller.user_id, id))


@router.patch("/items/{id}")
def update_locked_item(
    id: UUID, body: UpdateLockedItemRequest, caller: CallerDep, session: SessionDep
) -> LockedItemResponse:
    """Replace the encrypted metadata, which renames the item."""
    item = items.update_metadata(session, caller.user_id, id, body.encrypted_metadata)
    return LockedItemResponse.model_validate(item)


@router.get("/items/{id}/content", response_class=Response, responses=DOWNLOAD_RESPONSES)
def download_locked_file(
    id: UUID, request: Request, caller: CallerDep, session: SessionDep, context: ContextDep
) -> Response:
    """Download the ciphertext, whole or by Range."""
    item = items.require_locked_item(session, caller.user_id, id)
    if item.sha256 is None:
        raise ApiError(ErrorCode.NOT_A_FILE, f"Item {id} is not a file.")
    return create_download_response(
        request,
        context.adapters.object_store,
        key=str(item.object_key),
        size_bytes=item.size_bytes,
        media_type=DEFAULT_MIME_TYPE,
        etag=item.sha256,
    )


@router.get("/items/{id}/thumbnail")
def get_locked_thumbnail(
    id: UUID, caller: CallerDep, session: SessionDep
) -> LockedThumbnailResponse:
    """Return the encrypted thumbnail."""
    item = items.require_locked_item(session, caller.user_id, id)
    return LockedThumbnailResponse.model_validate(item)


@router.delete("/items/{id}", status_code=204)
def trash_locked_item(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Move an item to the private area's trash, which is purged after 30 days."""
    trash.trash_item(session, caller.user_id, id)


@router.post("/items/{id}/restore")
def restore_locked_item(id: UUID, caller: CallerDep, session: SessionDep) -> LockedItemResponse:
    """Restore an item to its folder, or to the root if that folder is gone."""
    return LockedItemResponse.model_validate(trash.restore_item(session, caller.user_id, id))


@router.post("/items/{id}/purge", status_code=204)
def purge_moved_item(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Permanently delete an item that was moved out. A folder with children is kept."""
    trash.purge_childless_item(session, caller.user_id, id)


@router.get("/trash")
def list_locked_trash(
    query: Annotated[LockedPageQuery, Query()], caller: CallerDep, session: SessionDep
) -> LockedItemPage:
    """List the private area's trash."""
    return trash.list_trash(session, caller.user_id, query)


@router.delete("/trash", status_code=204)
def empty_locked_trash(caller: CallerDep, session: SessionDep) -> None:
    """Permanently delete everything in the private area's trash."""
    trash.empty_trash(session, caller.user_id)


@router.delete("/trash/{id}", status_code=204)
def purge_locked_item(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Permanently delete one item, if it is in the private area's trash."""
    trash.purge_trashed_item(session, caller.user_id, id)


@router.get("/plaintext")
def list_unpurged_copies(
    query: Annotated[LockedPageQuery, Query()], caller: CallerDep, session: SessionDep
) -> LockedItemPage:
    """List the locked files whose plaintext still exists, to resume an interrupted locking."""
    return items.list_unpurged_copies(session, caller.user_id, query)


@router.post("/plaintext/lookup")
def look_up_plaintext(
    body: HashBatchRequest, caller: CallerDep, session: SessionDep
) -> FileItemList:
    """List the caller's non-empty files, trashed or not, that have one of the hashes."""
    files = plaintext.find_files_by_hash(session, caller.user_id, body.hashes)
    return FileItemList(items=serialize_items(session, caller.user_id, files))


@router.post("/plaintext/purge")
def purge_plaintext(
    body: PurgePlaintextRequest, caller: CallerDep, session: SessionDep
) -> PurgePlaintextResponse:
    """Permanently delete files that now have a locked copy, then the folders left empty."""
    remaining_ids = plaintext.purge_plaintext(session, caller.user_id, body)
    return PurgePlaintextResponse(remaining_ids=remaining_ids)
