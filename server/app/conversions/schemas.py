from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.adapters.converters.contract import ConversionFailure, TargetFormat
from app.models.conversion_job import ConversionState
from app.models.preview import PreviewState
from app.schemas import ApiModel


class ConvertRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    source_id: UUID
    target_format: TargetFormat


class ConversionJobResponse(ApiModel):
    id: UUID
    source_id: UUID
    target_format: TargetFormat
    state: ConversionState
    failure: ConversionFailure | None
    result_id: UUID | None
    created_at: datetime


class ConversionJobList(ApiModel):
    items: list[ConversionJobResponse]


class ConversionTargetsResponse(ApiModel):
    targets_by_mime_type: dict[str, list[TargetFormat]]
    """A type that is absent cannot be converted."""


class PreviewResponse(ApiModel):
    state: PreviewState
    failure: ConversionFailure | None
    target_format: TargetFormat
    """jpg for an image, and pdf for a document."""
