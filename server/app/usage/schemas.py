from typing import Annotated

from pydantic import Field

from app.files.schemas import FileItemResponse
from app.models.file_item import FileCategory
from app.pagination import PageQuery
from app.schemas import ApiModel


class CategoryUsage(ApiModel):
    category: FileCategory
    file_count: int
    size_bytes: int


class UsageResponse(ApiModel):
    """`categories`, trash, versions and locked files add up to the plan's `usedBytes`."""

    categories: list[CategoryUsage]
    """Untrashed files, largest category first. Empty categories are left out."""
    trash_bytes: int
    trash_item_count: int
    version_bytes: int
    locked_bytes: int
    duplicate_bytes: int
    """What keeping one file of each identical group would free. It is part of `categories`."""
    duplicate_file_count: int


class ListLargestQuery(PageQuery):
    category: FileCategory | None = None


class DuplicateFile(FileItemResponse):
    parent_name: str | None


class DuplicateGroup(ApiModel):
    sha256: str
    files: list[DuplicateFile]
    """The best copy to keep comes first: intact, then oldest. At most 100 are listed."""


class DuplicateGroupList(ApiModel):
    items: list[DuplicateGroup]


class ListDuplicatesQuery(ApiModel):
    limit: Annotated[int, Field(ge=1, le=200)] = 100
