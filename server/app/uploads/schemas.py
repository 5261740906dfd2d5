import re
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, model_validator

from app.assets.schemas import MediaMetadata
from app.errors import ApiError, ErrorCode
from app.files.names import ItemName
from app.files.schemas import FileItemResponse
from app.private_area.schemas import LockedItemResponse, LockedUploadFields
from app.schemas import ApiModel, NonNegativeInt32, NonNegativeInt53, Sha256

MAX_FILE_BYTES = 50_000_000_000
MAX_BATCH_FILE_COUNT = 32

_MIME_TYPE = re.compile(r"[a-z0-9.+_-]{1,127}/[a-z0-9.+_-]{1,127}")


def _validate_file_size(size_bytes: int) -> int:
    if size_bytes > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"sizeBytes exceeds {MAX_FILE_BYTES}.")
    return size_bytes


def _normalize_mime_type(value: str | None) -> str | None:
    """Drop parameters and malformed types: a picker's odd answer must not fail an upload."""
    mime_type = (value or "").partition(";")[0].strip().lower()
    return mime_type if _MIME_TYPE.fullmatch(mime_type) else None


class ReplacedFile(ApiModel):
    file_id: UUID
    base_version: NonNegativeInt32
    """The version that was edited. If the file has moved on, the upload is saved beside it."""


class UploadRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    """The id of the upload and of the file that it creates."""
    name: ItemName
    """With `locked`, it must equal `id`, so that a real name cannot be sent by mistake."""
    size_bytes: Annotated[NonNegativeInt53, AfterValidator(_validate_file_size)]
    sha256: Sha256
    parent_id: UUID | None = None
    mime_type: Annotated[str | None, AfterValidator(_normalize_mime_type)] = None
    """Used when `name` has no known extension."""
    media: MediaMetadata | None = None
    replaces: ReplacedFile | None = None
    """Makes the upload a new version of a file. `name` and `parentId` are then ignored."""
    locked: LockedUploadFields | None = None
    """Sends the upload to the private area. `parentId` then names a locked folder."""
    source_id: UUID | None = None
    """The file being locked, or the locked file being moved out. Its size is credited."""

    @model_validator(mode="after")
    def _reject_plaintext_beside_locked(self) -> Self:
        has_plaintext = self.name != str(self.id) or self.mime_type or self.media or self.replaces
        if self.locked and has_plaintext:
            raise ValueError("locked requires name=id, and no mimeType, media or replaces")
        return self


class UploadBatchRequest(ApiModel):
    """New files for one folder. Their contents are concatenated in the order of `uploads`."""

    uploads: Annotated[list[UploadRequest], Field(min_length=1, max_length=MAX_BATCH_FILE_COUNT)]

    @model_validator(mode="after")
    def _require_new_sibling_files(self) -> Self:
        if any(upload.locked or upload.replaces or upload.source_id for upload in self.uploads):
            raise ValueError("uploads must not have locked, replaces or sourceId")
        if len({upload.parent_id for upload in self.uploads}) > 1:
            raise ValueError("uploads must have the same parentId")
        if len({upload.id for upload in self.uploads}) < len(self.uploads):
            raise ValueError("uploads must have distinct ids")
        return self


class CreateUploadResponse(ApiModel):
    upload_id: UUID
    part_size_bytes: int


class UploadProgressResponse(ApiModel):
    received_part_numbers: list[int]


class UploadResultResponse(ApiModel):
    sha256: str
    """The hash that the server computed from the stored bytes."""
    file: FileItemResponse | None
    """Null for a locked upload. Its id is not the upload's if a file was replaced or repaired."""
    locked_item: LockedItemResponse | None


class UploadBatchResponse(ApiModel):
    results: list[UploadResultResponse]
    """In the order of the request's `uploads`."""
