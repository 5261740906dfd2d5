from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from app.clock import get_current_time
from app.models.base import Base, CreatedAt, PrimaryKey, UserId


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class DeviceSession(Base):
    """One signed-in device. Its token is valid for as long as this row exists and is in use."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    device_name: Mapped[str | None]
    platform: Mapped[DevicePlatform | None]
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
