"""The types that cross the boundary between the worker and its sandbox process."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from pathlib import Path

from pydantic import BaseModel, PositiveInt


class SourceKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()
    PDF = auto()
    DOCUMENT = auto()


class TargetFormat(StrEnum):
    JPG = auto()
    PNG = auto()
    WEBP = auto()
    PDF = auto()
    MP4 = auto()


class ConversionFailure(StrEnum):
    """Why a conversion or a preview could not be made."""

    EMPTY_FILE = auto()
    DAMAGED_FILE = auto()
    UNRECOGNIZED_FORMAT = auto()
    UNSUPPORTED_ENCODING = auto()
    PASSWORD_PROTECTED = auto()
    TOO_LARGE = auto()
    TIMEOUT = auto()
    CONVERTER_CRASHED = auto()
    QUOTA_EXCEEDED = auto()
    SOURCE_UNAVAILABLE = auto()


class ConversionError(Exception):
    """A failure that a retry with the same input would repeat."""

    def __init__(self, failure: ConversionFailure) -> None:
        super().__init__(failure)
        self.failure = failure


@dataclass(frozen=True)
class SourceMetadata:
    """What a photo or video says about itself. Dimensions are those of the upright picture."""

    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    # The local time at the place of capture. Naive when the file does not record its offset.
    captured_at: datetime | None = None
    # Most videos record only this, which says nothing about the local time.
    captured_at_utc: datetime | None = None


class ConverterRequest(BaseModel):
    source_mime_type: str
    source_path: Path
    output_path: Path
    target_format: TargetFormat
    # When set, the output is a still sRGB JPEG that fits a square of this many pixels.
    max_edge_pixels: int | None = None
    timeout_seconds: PositiveInt


class ConverterResponse(BaseModel):
    metadata: SourceMetadata = SourceMetadata()
    failure: ConversionFailure | None = None
