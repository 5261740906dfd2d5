"""Finds what a completed upload produced, so that a repeated request gets the first result."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import CompoundSelect, bindparam, select, union_all
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.errors import ApiError, ErrorCode
from app.files.serialization import serialize_item
from app.models.file_item import FileItem
from app.models.locked_item import LockedItem
from app.models.upload_alias import UploadAlias
from app.private_area.schemas import LockedItemResponse
from app.uploads.schemas import UploadRequest, UploadResultResponse

_SELECT_RESULT: CompoundSelect[UUID, str | None] = union_all(
    select(FileItem.id, FileItem.sha256).where(FileItem.id == bindparam("upload_id")),
    select(LockedItem.id, LockedItem.sha256).where(LockedItem.id == bindparam("upload_id")),
    select(UploadAlias.file_id, UploadAlias.sha256).where(
        UploadAlias.upload_id == bindparam("upload_id")
    ),
)


@dataclass(frozen=True)
class UploadResult:
    item: FileItem | LockedItem
    sha256: str


def find_result(session: Session, user_id: UUID, upload_id: UUID) -> UploadResult | None:
    """Return what a completed upload produced, if the user may see it."""
    row = session.connection().execute(_SELECT_RESULT, {"upload_id": upload_id}).first()
    item = _find_visible_item(session, user_id, row.id) if row and row.sha256 else None
    return UploadResult(item, row.sha256) if row and item else None


def find_repeated_result(
    session: Session, user_id: UUID, request: UploadRequest
) -> UploadResult | None:
    """Return None if `request.id` is unused, and raise `id_conflict` unless this is a repeat."""
    row = session.connection().execute(_SELECT_RESULT, {"upload_id": request.id}).first()
    if row is None:
        return None
    item = _find_visible_item(session, user_id, row.id)
    if item is None or row.sha256 != request.sha256:
        raise create_id_conflict_error(request.id)
    return UploadResult(item, row.sha256)


def serialize_result(session: Session, user_id: UUID, result: UploadResult) -> UploadResultResponse:
    if isinstance(result.item, LockedItem):
        locked_item = LockedItemResponse.model_validate(result.item)
        return UploadResultResponse(sha256=result.sha256, file=None, locked_item=locked_item)
    file = serialize_item(session, user_id, result.item)
    return UploadResultResponse(sha256=result.sha256, file=file, locked_item=None)


def create_id_conflict_error(upload_id: UUID) -> ApiError:
    return ApiError(ErrorCode.ID_CONFLICT, f"id={upload_id} is in use for other content.")


def _find_visible_item(
    session: Session, user_id: UUID, item_id: UUID
) -> FileItem | LockedItem | None:
    file = session.get(FileItem, item_id)
    if file is None:
        return session.scalar(select(LockedItem).filter_by(id=item_id, owner_id=user_id))
    return file if load_grants(session, user_id, [file]).get_role(file) else None
