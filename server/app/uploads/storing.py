"""Makes the verified bytes of an upload a new, locked, replaced or repaired file."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from app.access.service import Destination
from app.files.content import NewFile, StoredContent, create_files
from app.files.file_types import resolve_mime_type
from app.hashes.repair import list_corrupt_files, replace_corrupt_object
from app.jobs.service import enqueue_job
from app.models.file_item import FileItem
from app.models.job import JobKind
from app.models.locked_item import LockedItem
from app.models.upload_alias import UploadAlias
from app.private_area.items import create_locked_file
from app.private_area.plaintext import delete_backup_exclusion
from app.private_area.schemas import LockedUploadFields
from app.thumbnails.service import (
    get_initial_thumbnail_state,
    request_thumbnail,
    request_thumbnails,
)
from app.uploads.destinations import require_upload_space
from app.uploads.results import UploadResult
from app.uploads.schemas import ReplacedFile, UploadRequest
from app.users.owner_lock import LockedOwner
from app.versions.service import replace_content


@dataclass(frozen=True)
class VerifiedUpload:
    """A durable object whose size and hash have been checked against `request`."""

    request: UploadRequest
    object_key: UUID
    reserved_bytes: int = 0

    @property
    def content(self) -> StoredContent:
        return StoredContent(self.object_key, self.request.size_bytes, self.request.sha256)


def choose_repaired_file(
    corrupt_files: list[FileItem], user_id: UUID, request: UploadRequest
) -> FileItem | None:
    """Return the corrupt copy that the upload takes the place of, instead of adding a file.

    A backup repairs its file wherever that has been moved. A manual upload must appear in the
    folder that the user chose.
    """
    if request.locked or request.replaces:
        return None
    is_backup = request.media is not None and request.media.asset_key is not None
    for file in corrupt_files:
        is_own_backup = is_backup and file.owner_id == user_id
        if file.sha256 == request.sha256 and (is_own_backup or file.parent_id == request.parent_id):
            return file
    return None


def store_uploads(
    session: Session, destination: Destination, user_id: UUID, uploads: Sequence[VerifiedUpload]
) -> dict[UUID, UploadResult]:
    """Return the results by upload id. Ordinary new files are inserted together."""
    owner = destination.owner
    hashes_by_id = {upload.request.id: upload.request.sha256 for upload in uploads}
    corrupt_files = list_corrupt_files(session, owner.id, list(hashes_by_id.values()))
    items: dict[UUID, FileItem | LockedItem] = {}
    new_files: list[NewFile] = []
    for upload in uploads:
        request = upload.request
        repaired_file = choose_repaired_file(corrupt_files, user_id, request)
        if repaired_file is None and upload.reserved_bytes < request.size_bytes:
            uncharged_bytes = sum(file.content.size_bytes for file in new_files)
            require_upload_space(session, owner, request, uncharged_bytes=uncharged_bytes)

        if repaired_file is not None:
            replace_corrupt_object(session, owner, repaired_file, upload.object_key)
            corrupt_files.remove(repaired_file)
            items[request.id] = repaired_file
        elif request.locked:
            items[request.id] = _create_locked_file(session, owner, upload, request.locked)
        elif request.replaces:
            items[request.id] = _replace_file(session, owner, user_id, upload, request.replaces)
        else:
            new_files.append(_build_new_file(owner, user_id, upload))

        if request.source_id is not None and user_id == owner.id:
            delete_backup_exclusion(session, owner.id, request.sha256)

    for file in create_files(session, destination, new_files, actor_id=user_id):
        items[file.id] = file
    request_thumbnails(session, {file.content.object_key: file.mime_type for file in new_files})
    for file in corrupt_files:
        enqueue_job(session, JobKind.REPAIR_FILE, file.id)
    return {
        upload_id: _record_result(session, upload_id, item, hashes_by_id[upload_id])
        for upload_id, item in items.items()
    }


def _record_result(
    session: Session, upload_id: UUID, item: FileItem | LockedItem, sha256: str
) -> UploadResult:
    if item.id != upload_id:
        session.add(UploadAlias(upload_id=upload_id, file_id=item.id, sha256=sha256))
    return UploadResult(item, sha256)


def _create_locked_file(
    session: Session, owner: LockedOwner, upload: VerifiedUpload, fields: LockedUploadFields
) -> LockedItem:
    return create_locked_file(
        session,
        owner,
        item_id=upload.request.id,
        parent_id=upload.request.parent_id,
        source_id=upload.request.source_id,
        fields=fields,
        content=upload.content,
    )


def _replace_file(
    session: Session,
    owner: LockedOwner,
    user_id: UUID,
    upload: VerifiedUpload,
    replaced_file: ReplacedFile,
) -> FileItem:
    file = session.get_one(FileItem, replaced_file.file_id)
    return replace_content(
        session,
        owner,
        file,
        content=upload.content,
        base_version=replaced_file.base_version,
        conflict_file_id=upload.request.id,
        actor_id=user_id,
        thumbnail_state=request_thumbnail(session, upload.object_key, file.mime_type),
    )


def _build_new_file(owner: LockedOwner, user_id: UUID, upload: VerifiedUpload) -> NewFile:
    request = upload.request
    mime_type = resolve_mime_type(request.name, request.mime_type)
    return NewFile(
        id=request.id,
        name=request.name,
        content=upload.content,
        mime_type=mime_type,
        # An editor must not alter the assets, albums or favorites of the owner.
        media=request.media if user_id == owner.id else None,
        thumbnail_state=get_initial_thumbnail_state(mime_type),
    )
