"""Uploads that take one request: keys are recorded, bytes become durable, then the rows commit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi.exceptions import RequestValidationError

from app.adapters.object_store import ObjectStore, hash_object
from app.context import Context
from app.errors import ApiError
from app.objects.pending import allocate_object_keys
from app.uploads.chunk_splitter import ChunkSplitter
from app.uploads.completion import create_mismatch_error, finish_direct_uploads
from app.uploads.direct_form import DirectUploadForm
from app.uploads.schemas import UploadBatchRequest, UploadRequest, UploadResultResponse
from app.uploads.storing import VerifiedUpload
from app.uploads.transfer_threads import run_transfer
from app.web.dependencies import run_in_transaction


async def receive_direct_upload(
    context: Context, user_id: UUID, form: DirectUploadForm
) -> UploadResultResponse:
    store = context.adapters.object_store
    async with _allocate_objects(context, 1) as (object_key,):
        upload = await run_transfer(_write_streamed_file, store, object_key, form)
        (result,) = await run_in_transaction(context, finish_direct_uploads, user_id, [upload])
    return result


async def receive_upload_batch(
    context: Context, user_id: UUID, form: DirectUploadForm
) -> list[UploadResultResponse]:
    store = context.adapters.object_store
    requests, splitter = await run_transfer(_open_batch, form)
    async with _allocate_objects(context, len(requests)) as object_keys:
        uploads = await run_transfer(_write_batch, store, object_keys, requests, splitter)
        return await run_in_transaction(context, finish_direct_uploads, user_id, uploads)


@asynccontextmanager
async def _allocate_objects(context: Context, key_count: int) -> AsyncIterator[list[UUID]]:
    object_keys = await run_in_transaction(context, allocate_object_keys, key_count)
    try:
        yield object_keys
    except (ApiError, RequestValidationError):
        # Only a refusal proves a rollback. After a database error the commit may have succeeded,
        # and if it has not, the objects expire.
        for object_key in object_keys:
            await run_transfer(context.adapters.object_store.delete_object, str(object_key))
        raise


def _open_batch(form: DirectUploadForm) -> tuple[list[UploadRequest], ChunkSplitter]:
    chunks = form.read_file()
    # `metadata` precedes `file`, so it is complete once the first chunk has been read.
    first_chunk = next(chunks, b"")
    return form.parse_metadata(UploadBatchRequest).uploads, ChunkSplitter(first_chunk, chunks)


def _write_streamed_file(
    store: ObjectStore, object_key: UUID, form: DirectUploadForm
) -> VerifiedUpload:
    store.write_object(str(object_key), form.read_file())
    request = form.parse_metadata(UploadRequest)
    if form.file_size_bytes != request.size_bytes:
        raise create_mismatch_error(request)
    return _verify_object(store, object_key, request)


def _write_batch(
    store: ObjectStore,
    object_keys: list[UUID],
    requests: list[UploadRequest],
    splitter: ChunkSplitter,
) -> list[VerifiedUpload]:
    uploads = []
    for object_key, request in zip(object_keys, requests, strict=True):
        store.write_object(str(object_key), splitter.read_file(request.size_bytes))
        uploads.append(_verify_object(store, object_key, request))
    splitter.require_end()
    return uploads


def _verify_object(store: ObjectStore, object_key: UUID, request: UploadRequest) -> VerifiedUpload:
    if hash_object(store, str(object_key)) != request.sha256:
        raise create_mismatch_error(request)
    return VerifiedUpload(request, object_key)
