from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, column_property, mapped_column

from app.models.base import Base, CreatedAt, PrimaryKey
from app.models.file_item import ItemKind


class LockedItem(Base):
    """An encrypted file or folder. Write to it only under its owner's lock.

    It has its own table, so that no query over ordinary files can return it by mistake.
    """

    __tablename__ = "locked_items"
    __table_args__ = (Index(None, "owner_id", "parent_id", "id"),)

    id: Mapped[PrimaryKey]
    # No cascade: deleting a file must also queue its object for deletion.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("locked_items.id"), index=True)
    kind: Mapped[ItemKind]

    wrapped_key: Mapped[str]
    encrypted_metadata: Mapped[str]
    encrypted_thumbnail: Mapped[str | None] = mapped_column(deferred=True)
    has_thumbnail: Mapped[bool] = column_property(encrypted_thumbnail.is_not(None))

    # These describe the ciphertext.
    size_bytes: Mapped[int] = mapped_column(default=0)
    sha256: Mapped[str | None]
    object_key: Mapped[UUID | None] = mapped_column(unique=True)
    is_corrupt: Mapped[bool] = mapped_column(default=False)
    verified_at: Mapped[datetime | None]

    # The plaintext file that this is a copy of, until that file is purged.
    source_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("file_items.id", ondelete="SET NULL"), index=True
    )

    # A trashed item is detached from its parent and takes its descendants with it.
    trashed_at: Mapped[datetime | None] = mapped_column(index=True)
    previous_parent_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
