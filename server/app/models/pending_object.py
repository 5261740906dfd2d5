from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class PendingObject(Base):
    """An object that is being written. It is deleted unless a file claims it before it expires."""

    __tablename__ = "pending_objects"

    object_key: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
