"""The transactions that end an upload with a file."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.access.service import Destination
from app.adapters.object_store import count_parts
from app.errors import ApiError, ErrorCode
from app.models.upload import Upload
from app.models.upload_part import UploadPart
from app.objects.service import queue_object_deletions
from app.uploads.destinations import lock_upload_destination, require_upload_access
from app.uploads.results import UploadResult, find_repeated_result, serialize_result
from app.uploads.schemas import UploadRequest, UploadResultResponse
from app.uploads.service import create_expired_error, require_upload
from app.uploads.storing import create_result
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
    return _store_once(session, destination, user_id, request, object_key, upload.reserved_bytes)


def finish_direct_upload(
    session: Session, user_id: UUID, request: UploadRequest, object_key: UUID
) -> UploadResultResponse:
    """Store the object at `object_key`, whose size and hash match `request`."""
    destination = lock_upload_destination(session, user_id, request)
    return _store_once(session, destination, user_id, request, object_key, reserved_bytes=0)


def _store_once(
    session: Session,
    destination: Destination,
    user_id: UUID,
    request: UploadRequest,
    object_key: UUID,
    reserved_bytes: int,
) -> UploadResultResponse:
    result = find_repeated_result(session, user_id, request)
    if result is None:
        result = create_result(
            session,
            destination,
            user_id=user_id,
            request=request,
            object_key=object_key,
            reserved_bytes=reserved_bytes,
        )
    else:
        queue_object_deletions(session, [object_key])
    return serialize_result(session, user_id, result)
