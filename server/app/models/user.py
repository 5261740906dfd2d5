from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, PrimaryKey

FREE_QUOTA_BYTES = 2_000_000_000


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that an address is free while its deleted account is still being purged.
        Index(None, "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        CheckConstraint("used_bytes >= 0 AND reserved_bytes >= 0", name="usage_not_negative"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    quota_bytes: Mapped[int] = mapped_column(default=FREE_QUOTA_BYTES)
    # The total size of files, trash, old versions and locked files.
    used_bytes: Mapped[int] = mapped_column(default=0)
    # The total size of uploads in progress.
    reserved_bytes: Mapped[int] = mapped_column(default=0)
    change_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]
