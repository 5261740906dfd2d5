from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, UserId


class ItemTombstone(Base):
    """Reports a purged item in the change feed, and refuses a repeat of its upload."""

    __tablename__ = "item_tombstones"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    change_sequence: Mapped[int] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # Null for a folder, and for a file that moved to the private area.
    sha256: Mapped[str | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
