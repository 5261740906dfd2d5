from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, ItemId, PrimaryKey, UserId


class Role(StrEnum):
    """What a user may do with an item, in ascending order."""

    VIEWER = "viewer"
    EDITOR = "editor"
    OWNER = "owner"


class Share(Base):
    """Grants one email address a role on an item and all its descendants."""

    __tablename__ = "shares"
    __table_args__ = (UniqueConstraint("item_id", "email"),)

    id: Mapped[PrimaryKey]
    item_id: Mapped[ItemId]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(index=True)
    # Null until the address signs up.
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    role: Mapped[Role]
    last_viewed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
