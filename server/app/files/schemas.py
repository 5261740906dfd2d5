from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from app.files.names import ItemName
from app.files.tree import MAX_DEPTH
from app.models.file_item import FileCategory, ItemKind, ThumbnailState
from app.models.share import Role
from app.pagination import Page, PageQuery
from app.schemas import ApiModel

MAX_CHILDREN_PER_PAGE = 2_500


class FileItemResponse(ApiModel):
    id: UUID
    parent_id: UUID | None
    """Null in the root, and when the caller cannot see the parent."""
    name: str
    kind: ItemKind
    category: FileCategory
    mime_type: str | None
    size_bytes: int
    """0 for a folder."""
    sha256: str | None
    version: int
    """Starts at 1 and increases whenever the content is replaced."""
    is_corrupt: bool
    thumbnail_state: ThumbnailState
    captured_at: datetime | None
    capture_offset_minutes: int | None
    width: int | None
    height: int | None
    duration_ms: int | None
    created_at: datetime
    updated_at: datetime
    """When the content last changed. Renaming and moving do not count."""
    trashed_at: datetime | None
    role: Role
    """The caller's role. An editor may rename the item and change its content."""
    can_edit_parent: bool
    """Whether the caller may move, delete or convert the item."""
    is_shared: bool
    """Whether the item itself, rather than an ancestor, is shared by or with the caller."""


class FileItemPage(Page[FileItemResponse]):
    pass


class FileItemList(ApiModel):
    items: list[FileItemResponse]


class Breadcrumb(ApiModel):
    id: UUID
    name: str


class FileItemDetails(FileItemResponse):
    owner_email: str
    ancestors: list[Breadcrumb]
    """The folders above the item that the caller can see, outermost first."""


class FolderSummary(ApiModel):
    """Totals over all untrashed descendants."""

    file_count: int
    folder_count: int
    size_bytes: int


class SortField(StrEnum):
    NAME = "name"
    DATE = "date"
    SIZE = "size"


class SortOrder(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


class ListFilesQuery(PageQuery):
    parent: UUID | Literal[""] | None = None
    """A folder id. Empty or omitted for the caller's root."""
    limit: Annotated[int, Field(ge=1, le=MAX_CHILDREN_PER_PAGE)] = 100
    sort: SortField = SortField.NAME
    order: SortOrder = SortOrder.ASCENDING
    folders_only: bool = False


class CreateFolderRequest(ApiModel):
    kind: Literal["folder"]
    name: ItemName
    parent_id: UUID | None = None
    id: UUID = Field(default_factory=uuid4)
    """Repeating a request with the same id returns the first result."""


class EnsurePathRequest(ApiModel):
    parent_id: UUID | None = None
    names: Annotated[list[ItemName], Field(min_length=1, max_length=MAX_DEPTH)]


class UpdateItemRequest(ApiModel):
    name: ItemName | None = None
    parent_id: UUID | None = None
    """Null moves the item to the root. Omit it to leave the item where it is."""
