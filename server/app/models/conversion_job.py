from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.adapters.converters.contract import ConversionFailure, TargetFormat
from app.models.base import Base, CreatedAt, ItemId, PrimaryKey, UserId


class ConversionState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class ConversionJob(Base):
    __tablename__ = "conversion_jobs"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    source_id: Mapped[ItemId] = mapped_column(index=True)
    target_format: Mapped[TargetFormat]
    state: Mapped[ConversionState] = mapped_column(default=ConversionState.QUEUED)
    failure: Mapped[ConversionFailure | None]
    result_id: Mapped[UUID | None]
    # Where the running attempt writes its output. Only that attempt may finish the job.
    attempt_object_key: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
