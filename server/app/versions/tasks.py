from sqlalchemy import select

from app.clock import get_current_time
from app.context import Context
from app.models.file_version import FileVersion
from app.users.owner_lock import lock_owner
from app.users.service import list_active_user_ids
from app.versions.service import VERSION_RETENTION, delete_versions


def delete_expired_versions(context: Context) -> None:
    is_expired = FileVersion.replaced_at <= get_current_time() - VERSION_RETENTION
    with context.open_transaction() as session:
        owner_ids = list_active_user_ids(session, select(FileVersion.owner_id).where(is_expired))
    for owner_id in owner_ids:
        with context.open_transaction() as session:
            delete_versions(session, lock_owner(session, owner_id), is_expired)
