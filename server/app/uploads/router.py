from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.adapters.object_store import PART_SIZE_BYTES
from app.uploads import direct_transfers, service, transfers
from app.uploads.direct_form import DirectUploadForm, describe_form
from app.uploads.request_body import open_body
from app.uploads.schemas import (
    MAX_BATCH_FILE_COUNT,
    CreateUploadResponse,
    UploadBatchResponse,
    UploadProgressResponse,
    UploadRequest,
    UploadResultResponse,
)
from app.web.body_limit import MAX_BATCH_CONTENT_BYTES
from app.web.dependencies import CallerDep, ContextDep, SessionDep
from app.web.downloads import BINARY_CONTENT

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post("")
async def create_upload(
    body: UploadRequest, caller: CallerDep, context: ContextDep
) -> CreateUploadResponse:
    """Start a resumable upload and reserve its quota. It expires after 7 days without a part."""
    await transfers.create_upload(context, caller.user_id, body)
    return CreateUploadResponse(upload_id=body.id, part_size_bytes=PART_SIZE_BYTES)


@router.post(
    "/direct",
    openapi_extra=describe_form(metadata="An UploadRequest as JSON", file="At most one part"),
)
async def upload_file(
    request: Request, caller: CallerDep, context: ContextDep
) -> UploadResultResponse:
    """Upload a file of at most one part in a single, repeatable request."""
    form = await _open_form(request, max_file_bytes=PART_SIZE_BYTES)
    return await direct_transfers.receive_direct_upload(context, caller.user_id, form)


@router.post(
    "/direct/batch",
    openapi_extra=describe_form(
        metadata=f"JSON with `uploads`: up to {MAX_BATCH_FILE_COUNT} UploadRequest objects",
        file="Their contents, concatenated; at most two parts. It must follow `metadata`.",
    ),
)
async def upload_file_batch(
    request: Request, caller: CallerDep, context: ContextDep
) -> UploadBatchResponse:
    """Upload several new files to one folder. Repeatable, and all or nothing."""
    form = await _open_form(request, max_file_bytes=MAX_BATCH_CONTENT_BYTES)
    results = await direct_transfers.receive_upload_batch(context, caller.user_id, form)
    return UploadBatchResponse(results=results)


@router.get("/{id}")
def get_upload(id: UUID, caller: CallerDep, session: SessionDep) -> UploadProgressResponse:
    """List the parts that need not be sent again."""
    part_numbers = service.list_received_parts(session, caller.user_id, id)
    return UploadProgressResponse(received_part_numbers=part_numbers)


@router.delete("/{id}", status_code=204)
def cancel_upload(id: UUID, caller: CallerDep, session: SessionDep) -> None:
    """Discard an upload that is in progress and release its quota."""
    service.cancel_upload(session, caller.user_id, id)


@router.put(
    "/{id}/parts/{n}",
    status_code=204,
    openapi_extra={"requestBody": {"required": True, "content": BINARY_CONTENT}},
)
async def upload_part(
    id: UUID, n: int, request: Request, caller: CallerDep, context: ContextDep
) -> None:
    """Store part `n`, counted from 1. Parts may be sent in any order and more than once."""
    await transfers.receive_part(context, caller.user_id, id, n, await open_body(request))


@router.post(
    "/{id}/complete",
    response_model=UploadResultResponse,
    responses={202: {"description": "The stored bytes are still being hashed; call again"}},
)
async def complete_upload(
    id: UUID, caller: CallerDep, context: ContextDep
) -> UploadResultResponse | Response:
    """Hash the stored bytes and, if they match, create the file. Repeatable."""
    result = await transfers.complete_upload(context, caller.user_id, id)
    return result or Response(status_code=202)


async def _open_form(request: Request, *, max_file_bytes: int) -> DirectUploadForm:
    content_type = request.headers.get("Content-Type", "")
    return DirectUploadForm(content_type, await open_body(request), max_file_bytes)
