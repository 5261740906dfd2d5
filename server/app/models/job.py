from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base, PrimaryKey


class JobKind(StrEnum):
    """Each kind has a handler in app.tasks."""

    SEND_MAIL = "send_mail"
    DELETE_OBJECTS = "delete_objects"
    VERIFY_OBJECT = "verify_object"
    SCRUB_OBJECT = "scrub_object"
    REPAIR_FILE = "repair_file"
    CREATE_THUMBNAILS = "create_thumbnails"
    CREATE_PREVIEW = "create_preview"
    CONVERT_FILE = "convert_file"
    PURGE_ACCOUNT = "purge_account"


class Job(Base):
    """Unfinished background work. The row is deleted when its handler returns."""

    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    kind: Mapped[JobKind]
    subject_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The earliest start of the next attempt.
    run_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
