"""Orders the steps of a resumable upload: bytes become durable, then the row commits."""

from collections.abc import Iterator
from uuid import UUID

from app.adapters.object_store import MultipartUpload, ObjectNotFoundError, ObjectStore
from app.context import Context
from app.errors import ApiError
from app.objects.pending import allocate_object_keys
from app.uploads import completion, service
from app.uploads.assembly import wait_for_assembly
from app.uploads.request_body import require_exact_length
from app.uploads.schemas import UploadRequest, UploadResultResponse
from app.uploads.transfer_threads import run_transfer
from app.web.dependencies import run_in_transaction


async def create_upload(context: Context, user_id: UUID, request: UploadRequest) -> None:
    store = context.adapters.object_store
    (object_key,) = await run_in_transaction(context, allocate_object_keys, 1)
    multipart = await run_transfer(_create_multipart_upload, store, object_key, request.size_bytes)
    try:
        await run_in_transaction(context, service.create_upload, user_id, request, multipart)
    except ApiError:
        await run_transfer(store.abort_multipart_upload, multipart)
        raise


async def receive_part(
    context: Context, user_id: UUID, upload_id: UUID, part_number: int, body: Iterator[bytes]
) -> None:
    part_key = (user_id, upload_id, part_number)
    part = await run_in_transaction(context, service.find_missing_part, *part_key)
    if part is None:
        return
    store = context.adapters.object_store
    chunks = require_exact_length(body, part.size_bytes)
    try:
        await run_transfer(store.write_part, part.multipart, part_number, chunks)
    except ObjectNotFoundError:
        # Either a duplicate of this request got there first, or the store has lost the parts.
        if await run_in_transaction(context, service.find_missing_part, *part_key) is None:
            return
        await run_in_transaction(context, service.discard_upload, part.multipart)
        raise service.create_expired_error(upload_id) from None
    await run_in_transaction(context, service.record_part, upload_id, part.multipart, part_number)


async def complete_upload(
    context: Context, user_id: UUID, upload_id: UUID
) -> UploadResultResponse | None:
    """Return None while the stored bytes are still being hashed."""
    upload = await run_in_transaction(context, completion.begin_completion, user_id, upload_id)
    if isinstance(upload, UploadResultResponse):
        return upload
    request = UploadRequest.model_validate(upload.request)
    store = context.adapters.object_store
    try:
        sha256 = await run_transfer(wait_for_assembly, store, upload.multipart)
    except ObjectNotFoundError:
        await run_in_transaction(context, service.discard_upload, upload.multipart)
        raise service.create_expired_error(upload_id) from None
    if sha256 is None:
        return None
    if sha256 != request.sha256:
        await run_in_transaction(context, service.discard_upload, upload.multipart)
        raise completion.create_mismatch_error(request)
    return await run_in_transaction(
        context, completion.finish_resumable_upload, user_id, request, upload.object_key
    )


def _create_multipart_upload(
    store: ObjectStore, object_key: UUID, size_bytes: int
) -> MultipartUpload:
    multipart = store.create_multipart_upload(str(object_key))
    if size_bytes == 0:
        # The client sends no part for an empty file, but S3 cannot assemble zero parts.
        store.write_part(multipart, 1, [])
    return multipart
