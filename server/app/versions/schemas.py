from datetime import datetime
from uuid import UUID

from app.pagination import Page
from app.schemas import ApiModel


class FileVersionResponse(ApiModel):
    id: UUID
    version: int
    size_bytes: int
    sha256: str
    replaced_at: datetime
    replaced_by_email: str | None
    """Null if that account has been deleted."""
    expires_at: datetime


class FileVersionPage(Page[FileVersionResponse]):
    pass
