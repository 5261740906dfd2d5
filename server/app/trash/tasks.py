from sqlalchemy import select

from app.context import Context
from app.models.file_item import FileItem
from app.trash.purge import is_trash_expired, purge_trash
from app.users.service import list_active_user_ids


def purge_expired_trash(context: Context) -> None:
    with context.open_transaction() as session:
        owner_ids = list_active_user_ids(
            session, select(FileItem.owner_id).where(is_trash_expired())
        )
    for owner_id in owner_ids:
        with context.open_transaction() as session:
            purge_trash(session, owner_id, is_trash_expired())
