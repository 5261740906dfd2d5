"""Where an upload may go, and whether it fits."""

from uuid import UUID

from sqlalchemy import CompoundSelect, func, literal, select, union
from sqlalchemy.orm import Session

from app.access.service import (
    Destination,
    lock_destination,
    lock_item_owner,
    require_access,
    require_folder,
)
from app.files.content import require_content
from app.files.tree import require_depth
from app.models.file_item import FileItem
from app.models.locked_item import LockedItem
from app.models.share import Role
from app.models.upload import Upload
from app.private_area.items import require_current_lock, require_locked_parent
from app.uploads.schemas import UploadRequest
from app.users.owner_lock import LockedOwner, lock_owner
from app.users.quota import require_free_space


def require_upload_access(session: Session, user_id: UUID, request: UploadRequest) -> None:
    if request.locked:
        require_current_lock(session, user_id, request.locked.lock_id)
        require_locked_parent(session, user_id, request.parent_id)
    elif request.replaces:
        file_id = request.replaces.file_id
        require_content(require_access(session, user_id=user_id, item_id=file_id, role=Role.EDITOR))
    elif request.parent_id:
        require_folder(session, user_id=user_id, folder_id=request.parent_id, role=Role.EDITOR)


def lock_upload_destination(session: Session, user_id: UUID, request: UploadRequest) -> Destination:
    """Lock the owner who pays, then check access. Only an ordinary new file gets a `parent`."""
    if not request.locked and not request.replaces:
        destination = lock_destination(session, user_id=user_id, parent_id=request.parent_id)
        require_depth(destination.parent)
        return destination
    if request.replaces:
        owner = lock_item_owner(session, request.replaces.file_id)
    else:
        owner = lock_owner(session, user_id)
    require_upload_access(session, user_id, request)
    return Destination(owner, None)


def require_upload_space(
    session: Session, owner: LockedOwner, request: UploadRequest, *, uncharged_bytes: int = 0
) -> None:
    """`uncharged_bytes` were accepted in this transaction, but are not yet in `used_bytes`."""
    credit_bytes = _get_credit_bytes(session, owner, request)
    require_free_space(owner, uncharged_bytes + request.size_bytes - credit_bytes)


def _get_credit_bytes(session: Session, owner: LockedOwner, request: UploadRequest) -> int:
    """Return the space that is freed when the upload's source is purged afterwards.

    Locking uploads a whole folder before it purges anything, so all pending sources count, each
    once. Usage exceeds the quota until then, but neither side of the private area can by itself.
    """
    if request.source_id is None:
        return 0
    if request.locked:
        source_ids: CompoundSelect[UUID | None] = union(
            select(literal(request.source_id)),
            select(LockedItem.source_id).where(LockedItem.owner_id == owner.id),
            select(Upload.source_id).where(Upload.owner_id == owner.id),
        )
        statement = select(func.sum(FileItem.size_bytes)).where(
            FileItem.id.in_(source_ids), FileItem.owner_id == owner.id
        )
    else:
        statement = select(LockedItem.size_bytes).filter_by(id=request.source_id, owner_id=owner.id)
    return int(session.scalar(statement) or 0)
