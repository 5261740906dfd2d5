from datetime import datetime

from sqlalchemy import Computed, DateTime, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class Asset(Base):
    """One photo or video in the timeline. Its resources name its files by hash."""

    __tablename__ = "assets"
    __table_args__ = (
        Index(
            None,
            "owner_id",
            "local_captured_at",
            "asset_key",
            postgresql_where=text("NOT is_trashed"),
        ),
    )

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    asset_key: Mapped[str] = mapped_column(primary_key=True)
    captured_at: Mapped[datetime]
    capture_offset_minutes: Mapped[int | None]
    # The wall-clock time at the place of capture, which orders the timeline in every time zone.
    local_captured_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=False),
        Computed(
            "(captured_at AT TIME ZONE 'UTC')"
            " + COALESCE(capture_offset_minutes, 0) * '00:01:00'::interval",
            persisted=True,
        ),
    )
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    album_names: Mapped[list[str]]
    favorite: Mapped[bool]
    # Hides a deleted photo even if its files stay, because another asset needs them.
    is_trashed: Mapped[bool] = mapped_column(default=False)
