from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.adapters.converters.contract import ConversionFailure, TargetFormat
from app.models.base import Base, CreatedAt, ItemId


class PreviewState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Preview(Base):
    """A rendition of one object in a format that every phone shows. It costs no quota."""

    __tablename__ = "previews"

    object_key: Mapped[UUID] = mapped_column(primary_key=True)
    file_id: Mapped[ItemId] = mapped_column(index=True)
    source_mime_type: Mapped[str]
    target_format: Mapped[TargetFormat]
    state: Mapped[PreviewState]
    failure: Mapped[ConversionFailure | None]
    created_at: Mapped[CreatedAt]
