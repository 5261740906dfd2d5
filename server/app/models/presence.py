from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, ItemId


class Presence(Base):
    """The item that a device has on screen."""

    __tablename__ = "presences"

    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[ItemId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
