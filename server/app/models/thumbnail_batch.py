from uuid import UUID

from sqlalchemy.orm import Mapped

from app.models.base import Base, PrimaryKey


class ThumbnailBatch(Base):
    """Objects that were stored together, and whose thumbnails one job creates."""

    __tablename__ = "thumbnail_batches"

    id: Mapped[PrimaryKey]
    object_keys: Mapped[list[UUID]]
