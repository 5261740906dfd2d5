from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.assets.schemas import AssetKey
from app.files.schemas import FileItemResponse
from app.models.asset_resource import ResourceRole
from app.pagination import Page
from app.schemas import MAX_BATCH_SIZE, ApiModel


class PhotoResource(ApiModel):
    role: ResourceRole
    """`other` includes superseded edits, which Save to phone leaves out."""
    file_id: UUID
    name: str
    mime_type: str | None
    size_bytes: int
    sha256: str
    is_corrupt: bool


class PhotoResponse(ApiModel):
    """One tile of the timeline: a photo or video with all its files."""

    asset_key: str
    captured_at: datetime
    """The upload time, if the capture time is unknown."""
    capture_offset_minutes: int | None
    local_captured_at: datetime
    """The wall-clock time at the place of capture, without an offset. It orders the timeline."""
    width: int | None
    height: int | None
    duration_ms: int | None
    album_names: list[str]
    favorite: bool
    file: FileItemResponse
    """The file to show: the edit if there is one, otherwise the original."""
    resources: list[PhotoResource]
    """The resources that are stored and not trashed."""


class PhotoPage(Page[PhotoResponse]):
    pass


class PhotoList(ApiModel):
    items: list[PhotoResponse]


class PhotoBatchRequest(ApiModel):
    asset_keys: Annotated[list[AssetKey], Field(max_length=MAX_BATCH_SIZE)]
