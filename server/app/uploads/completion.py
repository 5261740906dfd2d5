"""The transactions that end an upload with a file."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.adapters.object_store import count_parts
from app.errors import ApiError, ErrorCode
from app.models.upload import Upload
from app.models.upload_part import UploadPart
from app.objects.pending import claim_objects
from app.objects.service import queue_object_deletions
from app.uploads.destinations import lock_upload_destination, require_upload_access
from app.uploads.results import (
    UploadResult,
    find_repeated_results,
    serialize_result,
    serialize_results,
)
from app.uploads.schemas import UploadRequest, UploadResultResponse
from app.uploads.service import create_expired_error, require_upload
from app.uploads.storing import VerifiedUpload, store_uploads
from app.users.quota import release_quota


def begin_completion(
    session: Session, user_id: UUID, upload_id: UUID
) -> Upload | UploadResultResponse:
    """Return the upload if it is ready to be assembled, or the result if it has completed."""
    upload = require_upload(session, user_id, upload_id)
    if isinstance(upload, UploadResult):
        return serialize_result(session, user_id, upload)
    request = UploadRequest.model_validate(upload.request)
    require_upload_access(session, user_id, request)
    expected_count = count_parts(request.size_bytes)
    # No row means that a concurrent request has just ended the upload; later steps find out how.
    received_count = session.scalar(
        select(func.count(UploadPart.part_number))
        .select_from(Upload)
        .outerjoin(UploadPart)
        .where(Upload.id == upload_id)
        .group_by(Upload.id)
    )
    if received_count is not None and received_count < expected_count:
        raise ApiError(
            ErrorCode.UPLOAD_INCOMPLETE, f"Received {received_count} of {expected_count} parts."
        )
    return upload


def finish_resumable_upload(
    session: Session, user_id: UUID, request: UploadRequest, object_key: UUID
) -> UploadResultResponse:
    """Store the assembled object at `object_key`, whose hash matches `request`."""
    destination = lock_upload_destination(session, user_id, request)
    upload = require_upload(session, user_id, request.id)
    if isinstance(upload, UploadResult):
        return serialize_result(session, user_id, upload)
    if upload.object_key != object_key:
        raise create_expired_error(request.id)
    release_quota(destination.owner, upload.reserved_bytes)
    session.delete(upload)
    verified_upload = VerifiedUpload(request, object_key, upload.reserved_bytes)
    return _store_once(session, destination, user_id, [verified_upload])[0]


def finish_direct_uploads(
    session: Session, user_id: UUID, uploads: Sequence[VerifiedUpload]
) -> list[UploadResultResponse]:
    """Store pending objects that all have the same destination."""
    claim_objects(session, [upload.object_key for upload in uploads])
    destination = lock_upload_destination(session, user_id, uploads[0].request)
    return _store_once(session, destination, user_id, uploads)


def create_mismatch_error(request: UploadRequest) -> ApiError:
    return ApiError(
        ErrorCode.HASH_MISMATCH,
        f"The stored bytes do not match sha256={request.sha256}, sizeBytes={request.size_bytes}.",
    )


def _store_once(
    session: Session, destination: Destination, user_id: UUID, uploads: Sequence[VerifiedUpload]
) -> list[UploadResultResponse]:
    results = find_repeated_results(session, user_id, [upload.request for upload in uploads])
    repeated_keys = [upload.object_key for upload in uploads if upload.request.id in results]
    queue_object_deletions(session, repeated_keys)
    new_uploads = [upload for upload in uploads if upload.request.id not in results]
    results |= store_uploads(session, destination, user_id, new_uploads)
    return serialize_results(session, user_id, [results[upload.request.id] for upload in uploads])
