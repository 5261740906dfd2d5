from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class ObjectDeletion(Base):
    """An object that no longer has a row and waits for the job of its batch to delete it."""

    __tablename__ = "object_deletions"

    batch_id: Mapped[UUID] = mapped_column(primary_key=True)
    object_key: Mapped[UUID] = mapped_column(primary_key=True)
    # Set when the object may still exist as staged parts.
    multipart_id: Mapped[str | None]
