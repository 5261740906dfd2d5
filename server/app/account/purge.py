"""Removes a deleted account's data in bounded steps, so that an interrupted job resumes."""

from uuid import UUID

from sqlalchemy import or_, select, true
from sqlalchemy.orm import Session

from app.models.file_item import FileItem, ItemKind
from app.models.upload import Upload
from app.models.user import User
from app.private_area.trash import purge_locked_items
from app.trash.purge import purge_items
from app.uploads.cancellation import cancel_uploads
from app.users.owner_lock import LockedOwner

FILES_PER_STEP = 1000


def cancel_account_uploads(session: Session, user_id: UUID) -> None:
    cancel_uploads(session, or_(Upload.owner_id == user_id, Upload.uploader_id == user_id))


def run_purge_step(session: Session, user_id: UUID) -> bool:
    """Purge some files, or the rest of the account once it has none. Return whether it is gone."""
    user = session.scalar(
        select(User).where(User.id == user_id, User.deleted_at.is_not(None)).with_for_update()
    )
    if user is None:
        return True
    owner = LockedOwner(user)
    file_ids = session.scalars(
        select(FileItem.id)
        .where(FileItem.owner_id == user_id, FileItem.kind == ItemKind.FILE)
        .limit(FILES_PER_STEP)
    ).all()
    if file_ids:
        purge_items(session, owner, FileItem.id.in_(file_ids))
        return False
    purge_items(session, owner, true())
    purge_locked_items(session, owner)
    # Foreign keys delete the remaining rows, and anonymize activity in other owners' folders.
    session.delete(user)
    return True
