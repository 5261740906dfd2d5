from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, ItemId


class PurgeHold(Base):
    """Keeps a file from being purged while a device is deleting its own copy."""

    __tablename__ = "purge_holds"

    # Not a foreign key: the hold must outlast a sign-out while the system's dialog is open.
    device_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    file_id: Mapped[ItemId] = mapped_column(primary_key=True, index=True)
    expires_at: Mapped[datetime]
