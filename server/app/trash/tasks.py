from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.context import Context
from app.models.file_item import FileItem
from app.trash.purge import is_trash_expired, purge_trash
from app.users.maintenance import run_for_each_owner


def purge_expired_trash(context: Context) -> None:
    def purge_trash_of(session: Session, owner_id: UUID) -> None:
        purge_trash(session, owner_id, is_trash_expired())

    run_for_each_owner(context, select(FileItem.owner_id).where(is_trash_expired()), purge_trash_of)
