from uuid import UUID

from app.files.schemas import FileItemResponse
from app.schemas import ApiModel


class Change(ApiModel):
    item_id: UUID
    item: FileItemResponse | None
    """The item's current state, or null if it was purged or moved to the private area."""
    sha256: str | None
    """The hash whose state may have changed. Null for a folder and for a locked file."""


class ChangePage(ApiModel):
    items: list[Change]
    next_cursor: str
    """Store it: it returns the changes after this page, now or later."""
    has_more: bool


class ChangeCursorResponse(ApiModel):
    cursor: str
