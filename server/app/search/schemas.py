from typing import Annotated

from pydantic import Field

from app.files.names import MAX_NAME_BYTES
from app.models.file_item import FileCategory
from app.pagination import PageQuery
from app.schemas import SafeText


class SearchQuery(PageQuery):
    q: Annotated[SafeText, Field(max_length=MAX_NAME_BYTES)] = ""
    """Words that must all occur in the name, in any order. Empty matches every name."""
    category: list[FileCategory] = Field(default_factory=list, max_length=len(FileCategory))
    """Repeat the parameter to match any of several categories."""
