from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.asset import Asset
from app.models.base import Base


class ResourceRole(StrEnum):
    ORIGINAL = "original"
    EDITED = "edited"
    LIVE_VIDEO = "live_video"
    EDITED_LIVE_VIDEO = "edited_live_video"
    RAW = "raw"
    ADJUSTMENT = "adjustment"
    OTHER = "other"


class AssetResource(Base):
    """Links an asset to content by hash, so one file can serve several assets."""

    __tablename__ = "asset_resources"
    __table_args__ = (
        ForeignKeyConstraint(
            ["owner_id", "asset_key"], [Asset.owner_id, Asset.asset_key], ondelete="CASCADE"
        ),
        Index(None, "sha256", "owner_id"),
    )

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    asset_key: Mapped[str] = mapped_column(primary_key=True)
    role: Mapped[ResourceRole] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)
