"""Finds what a completed upload produced, so that a repeated request gets the first result."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Uuid, any_, bindparam, func, select, union_all
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.files.serialization import serialize_items
from app.models.file_item import FileItem
from app.models.file_version import FileVersion
from app.models.item_tombstone import ItemTombstone
from app.models.locked_item import LockedItem
from app.models.upload_alias import UploadAlias
from app.private_area.schemas import LockedItemResponse
from app.uploads.schemas import UploadRequest, UploadResultResponse

_UPLOAD_IDS = any_(bindparam("upload_ids", type_=ARRAY(Uuid)))
# The upload that created a file sent its first version, which may have been replaced since.
_FIRST_SHA256 = func.coalesce(FileVersion.sha256, FileItem.sha256).label("sha256")
_SELECT_RESULTS: CompoundSelect[UUID, UUID, str | None] = union_all(
    select(FileItem.id.label("upload_id"), FileItem.id, _FIRST_SHA256)
    .outerjoin(FileVersion, (FileVersion.file_id == FileItem.id) & (FileVersion.version == 1))
    .where(FileItem.id == _UPLOAD_IDS),
    select(LockedItem.id, LockedItem.id, LockedItem.sha256).where(LockedItem.id == _UPLOAD_IDS),
    select(UploadAlias.upload_id, UploadAlias.file_id, UploadAlias.sha256).where(
        UploadAlias.upload_id == _UPLOAD_IDS
    ),
)
_SELECT_PURGED_ID = select(ItemTombstone.item_id).where(ItemTombstone.item_id == _UPLOAD_IDS)


@dataclass(frozen=True)
class UploadResult:
    item: FileItem | LockedItem
    sha256: str


def find_result(session: Session, user_id: UUID, upload_id: UUID) -> UploadResult | None:
    """Return what a completed upload produced, if the user may see it."""
    row = session.connection().execute(_SELECT_RESULTS, {"upload_ids": [upload_id]}).first()
    if row is None or row.sha256 is None:
        return None
    item = _find_visible_items(session, user_id, [row.id]).get(row.id)
    return UploadResult(item, row.sha256) if item else None


def find_repeated_results(
    session: Session, user_id: UUID, requests: Sequence[UploadRequest]
) -> dict[UUID, UploadResult]:
    """Return the first results by upload id. Raise `id_conflict` if an id has another use."""
    hashes_by_id = {request.id: request.sha256 for request in requests}
    _require_unpurged(session, list(hashes_by_id))
    rows = session.connection().execute(_SELECT_RESULTS, {"upload_ids": list(hashes_by_id)}).all()
    items = _find_visible_items(session, user_id, [row.id for row in rows]) if rows else {}
    for row in rows:
        if row.id not in items or row.sha256 != hashes_by_id[row.upload_id]:
            raise create_id_conflict_error(row.upload_id)
    return {row.upload_id: UploadResult(items[row.id], row.sha256) for row in rows}


def serialize_results(
    session: Session, user_id: UUID, results: Sequence[UploadResult]
) -> list[UploadResultResponse]:
    files = [result.item for result in results if isinstance(result.item, FileItem)]
    files_by_id = {file.id: file for file in serialize_items(session, user_id, files)}
    return [
        UploadResultResponse(
            sha256=result.sha256,
            file=files_by_id.get(result.item.id),
            locked_item=_serialize_if_locked(result.item),
        )
        for result in results
    ]


def serialize_result(session: Session, user_id: UUID, result: UploadResult) -> UploadResultResponse:
    return serialize_results(session, user_id, [result])[0]


def _require_unpurged(session: Session, upload_ids: Sequence[UUID]) -> None:
    """A late repeat must not restore a purged file, or the plaintext of a locked one."""
    if purged_id := session.connection().scalar(_SELECT_PURGED_ID, {"upload_ids": upload_ids}):
        raise ApiError(ErrorCode.UPLOAD_PURGED, f"The file of upload {purged_id} has been purged.")


def _serialize_if_locked(item: FileItem | LockedItem) -> LockedItemResponse | None:
    return LockedItemResponse.model_validate(item) if isinstance(item, LockedItem) else None


def _find_visible_items(
    session: Session, user_id: UUID, item_ids: Sequence[UUID]
) -> dict[UUID, FileItem | LockedItem]:
    files = session.scalars(select(FileItem).where(FileItem.id.in_(item_ids))).all()
    grants = load_grants(session, user_id, files)
    locked_items = session.scalars(
        select(LockedItem).where(LockedItem.id.in_(item_ids), LockedItem.owner_id == user_id)
    )
    return {
        **{item.id: item for item in locked_items},
        **{file.id: file for file in files if grants.get_role(file)},
    }
