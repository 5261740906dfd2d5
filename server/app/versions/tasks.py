from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.context import Context
from app.models.file_version import FileVersion
from app.users.maintenance import run_for_each_owner
from app.users.owner_lock import lock_owner
from app.versions.service import VERSION_RETENTION, delete_versions


def delete_expired_versions(context: Context) -> None:
    is_expired = FileVersion.replaced_at <= get_current_time() - VERSION_RETENTION

    def delete_versions_of(session: Session, owner_id: UUID) -> None:
        delete_versions(session, lock_owner(session, owner_id), is_expired)

    run_for_each_owner(context, select(FileVersion.owner_id).where(is_expired), delete_versions_of)
