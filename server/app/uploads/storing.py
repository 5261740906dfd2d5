"""Makes the verified bytes of an upload a new, locked, replaced or repaired file."""

from uuid import UUID

from sqlalchemy.orm import Session

from app.access.service import Destination
from app.files.content import StoredContent, create_file
from app.files.file_types import resolve_mime_type
from app.hashes.repair import list_corrupt_files, replace_corrupt_object
from app.jobs.service import enqueue_job
from app.models.file_item import FileItem
from app.models.job import JobKind
from app.models.locked_item import LockedItem
from app.models.upload_alias import UploadAlias
from app.private_area.items import create_locked_file
from app.private_area.plaintext import delete_backup_exclusion
from app.thumbnails.service import request_thumbnail
from app.uploads.destinations import require_upload_space
from app.uploads.results import UploadResult
from app.uploads.schemas import UploadRequest
from app.versions.service import replace_content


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
        if (is_backup and file.owner_id == user_id) or file.parent_id == request.parent_id:
            return file
    return None


def create_result(
    session: Session,
    destination: Destination,
    *,
    user_id: UUID,
    request: UploadRequest,
    object_key: UUID,
    reserved_bytes: int,
) -> UploadResult:
    """Store the object, whose size and hash have been checked against `request`."""
    owner = destination.owner
    content = StoredContent(object_key, request.size_bytes, request.sha256)
    corrupt_files = list_corrupt_files(session, owner.id, request.sha256)
    repaired_file = choose_repaired_file(corrupt_files, user_id, request)
    if repaired_file is None and reserved_bytes < request.size_bytes:
        require_upload_space(session, owner, request)

    item: FileItem | LockedItem
    if repaired_file is not None:
        replace_corrupt_object(session, owner, repaired_file, object_key)
        item = repaired_file
    else:
        item = _store_content(session, destination, user_id, request, content)

    if item.id != request.id:
        session.add(UploadAlias(upload_id=request.id, file_id=item.id, sha256=request.sha256))
    if request.source_id is not None and user_id == owner.id:
        delete_backup_exclusion(session, owner.id, request.sha256)
    for file in corrupt_files:
        if file.is_corrupt:
            enqueue_job(session, JobKind.REPAIR_FILE, file.id)
    return UploadResult(item, request.sha256)


def _store_content(
    session: Session,
    destination: Destination,
    user_id: UUID,
    request: UploadRequest,
    content: StoredContent,
) -> FileItem | LockedItem:
    if request.locked:
        return create_locked_file(
            session,
            destination.owner,
            item_id=request.id,
            parent_id=request.parent_id,
            source_id=request.source_id,
            fields=request.locked,
            content=content,
        )
    if request.replaces:
        file = session.get_one(FileItem, request.replaces.file_id)
        return replace_content(
            session,
            destination.owner,
            file,
            content=content,
            base_version=request.replaces.base_version,
            conflict_file_id=request.id,
            actor_id=user_id,
            thumbnail_state=request_thumbnail(session, content.object_key, file.mime_type),
        )
    mime_type = resolve_mime_type(request.name, request.mime_type)
    return create_file(
        session,
        destination,
        file_id=request.id,
        name=request.name,
        content=content,
        actor_id=user_id,
        mime_type=mime_type,
        # An editor must not alter the assets, albums or favorites of the owner.
        media=request.media if user_id == destination.owner.id else None,
        thumbnail_state=request_thumbnail(session, content.object_key, mime_type),
    )
