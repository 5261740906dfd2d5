from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, PrimaryKey
from app.models.file_item import ThumbnailState


class FileVersion(Base):
    """Content that a file had before it was replaced. It counts against the owner's quota."""

    __tablename__ = "file_versions"
    __table_args__ = (UniqueConstraint("file_id", "version"),)

    id: Mapped[PrimaryKey]
    # No cascade: deleting a version must also queue its object for deletion.
    file_id: Mapped[UUID] = mapped_column(ForeignKey("file_items.id", ondelete="RESTRICT"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    version: Mapped[int]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    object_key: Mapped[UUID] = mapped_column(unique=True)
    is_corrupt: Mapped[bool]
    thumbnail_state: Mapped[ThumbnailState]
    replaced_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    replaced_at: Mapped[CreatedAt] = mapped_column(index=True)
