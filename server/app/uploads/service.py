"""The transactions of an upload. Bytes move between them, with no connection held."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.adapters.object_store import PART_SIZE_BYTES, MultipartUpload, count_parts
from app.clock import get_current_time
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.hashes.repair import list_corrupt_files
from app.models.upload import Upload
from app.models.upload_part import UploadPart
from app.objects.pending import claim_objects
from app.objects.service import queue_multipart_deletions
from app.uploads.cancellation import cancel_uploads
from app.uploads.destinations import (
    lock_upload_destination,
    require_upload_access,
    require_upload_space,
)
from app.uploads.results import (
    UploadResult,
    find_repeated_results,
    find_result,
)
from app.uploads.schemas import UploadRequest
from app.uploads.storing import choose_repaired_file

IDLE_TIMEOUT = timedelta(days=7)


@dataclass(frozen=True)
class MissingPart:
    multipart: MultipartUpload
    size_bytes: int


def create_upload(
    session: Session, user_id: UUID, request: UploadRequest, multipart: MultipartUpload
) -> None:
    """Reserve quota for a new upload. A repeat changes nothing and discards `multipart`."""
    claim_objects(session, [UUID(multipart.key)])
    owner = lock_upload_destination(session, user_id, request).owner
    if _is_repeated(session, user_id, request):
        queue_multipart_deletions(session, {UUID(multipart.key): multipart.multipart_id})
        return
    corrupt_files = list_corrupt_files(session, owner.id, [request.sha256])
    reserved_bytes = 0
    if choose_repaired_file(corrupt_files, user_id, request) is None:
        require_upload_space(session, owner, request)
        reserved_bytes = request.size_bytes
    owner.reserved_bytes += reserved_bytes
    upload = Upload(
        id=request.id,
        uploader_id=user_id,
        owner_id=owner.id,
        parent_id=None if request.replaces else request.parent_id,
        replaces_id=request.replaces.file_id if request.replaces else None,
        source_id=request.source_id if request.locked else None,
        request=request.model_dump(mode="json"),
        reserved_bytes=reserved_bytes,
        object_key=UUID(multipart.key),
        multipart_id=multipart.multipart_id,
        expires_at=get_current_time() + IDLE_TIMEOUT,
    )
    session.add(upload)


def require_upload(session: Session, user_id: UUID, upload_id: UUID) -> Upload | UploadResult:
    """Return the caller's upload while it is in progress, and its result afterwards."""
    upload = session.get(Upload, upload_id, populate_existing=True)
    if upload and upload.uploader_id == user_id and upload.expires_at > get_current_time():
        return upload
    result = find_result(session, user_id, upload_id)
    if result is None:
        raise create_expired_error(upload_id)
    return result


def list_received_parts(session: Session, user_id: UUID, upload_id: UUID) -> list[int]:
    upload = require_upload(session, user_id, upload_id)
    if isinstance(upload, UploadResult):
        return list(range(1, count_parts(upload.item.size_bytes) + 1))
    part_numbers = select(UploadPart.part_number).where(UploadPart.upload_id == upload_id)
    return sorted(session.scalars(part_numbers))


def find_missing_part(
    session: Session, user_id: UUID, upload_id: UUID, part_number: int
) -> MissingPart | None:
    """Return where to write the part, or None if it has been received already."""
    upload = require_upload(session, user_id, upload_id)
    if isinstance(upload, UploadResult):
        return None
    request = UploadRequest.model_validate(upload.request)
    require_upload_access(session, user_id, request)
    part_count = count_parts(request.size_bytes)
    if not 1 <= part_number <= part_count:
        raise ApiError(ErrorCode.INVALID_PART, f"The part number must be from 1 to {part_count}.")
    if session.get(UploadPart, (upload_id, part_number)) is not None:
        return None
    remaining_bytes = request.size_bytes - (part_number - 1) * PART_SIZE_BYTES
    return MissingPart(upload.multipart, min(PART_SIZE_BYTES, remaining_bytes))


def record_part(
    session: Session, upload_id: UUID, multipart: MultipartUpload, part_number: int
) -> None:
    """Record a durable part and postpone expiry, unless the upload has ended meanwhile."""
    is_in_progress = session.scalar(
        update(Upload)
        .where(Upload.object_key == UUID(multipart.key))
        .values(expires_at=get_current_time() + IDLE_TIMEOUT)
        .returning(Upload.id)
    )
    if not is_in_progress:
        raise create_expired_error(upload_id)
    part = insert(UploadPart).values(upload_id=upload_id, part_number=part_number)
    session.execute(part.on_conflict_do_nothing())


def cancel_upload(session: Session, user_id: UUID, upload_id: UUID) -> None:
    cancel_uploads(session, Upload.id == upload_id, Upload.uploader_id == user_id)


def discard_upload(session: Session, multipart: MultipartUpload) -> None:
    cancel_uploads(session, Upload.object_key == UUID(multipart.key))


def create_expired_error(upload_id: UUID) -> ApiError:
    return ApiError(ErrorCode.UPLOAD_EXPIRED, f"Upload {upload_id} has expired or does not exist.")


def _is_repeated(session: Session, user_id: UUID, request: UploadRequest) -> bool:
    upload = session.get(Upload, request.id)
    if upload is None:
        return request.id in find_repeated_results(session, user_id, [request])
    if upload.expires_at <= get_current_time():
        cancel_uploads(session, Upload.id == request.id)
        return False
    if upload.uploader_id != user_id or upload.request["sha256"] != request.sha256:
        raise create_id_conflict_error(request.id)
    return True
