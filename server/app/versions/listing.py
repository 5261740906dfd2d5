"""Read-only queries over versions."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.access.service import require_access
from app.models.file_version import FileVersion
from app.models.share import Role
from app.pagination import Keyset, PageQuery, fetch_page
from app.schemas import NonNegativeInt53
from app.users.service import get_emails
from app.versions.schemas import FileVersionPage, FileVersionResponse
from app.versions.service import VERSION_RETENTION

_NEWEST_FIRST = Keyset(
    [FileVersion.version], TypeAdapter(tuple[NonNegativeInt53]), is_descending=True
)


def list_versions(
    session: Session, *, user_id: UUID, file_id: UUID, query: PageQuery
) -> FileVersionPage:
    require_access(session, user_id=user_id, item_id=file_id, role=Role.OWNER)
    statement = select(FileVersion).where(FileVersion.file_id == file_id)
    versions, next_cursor = fetch_page(session, statement, _NEWEST_FIRST, query)
    emails = get_emails(session, {version.replaced_by_id for version in versions})
    items = [
        FileVersionResponse(
            id=version.id,
            version=version.version,
            size_bytes=version.size_bytes,
            sha256=version.sha256,
            replaced_at=version.replaced_at,
            replaced_by_email=emails.get(version.replaced_by_id),
            expires_at=version.replaced_at + VERSION_RETENTION,
        )
        for version in versions
    ]
    return FileVersionPage(items=items, next_cursor=next_cursor)
