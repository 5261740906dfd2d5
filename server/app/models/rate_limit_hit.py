from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey


class RateLimitHit(Base):
    """One counted action in a sliding window."""

    __tablename__ = "rate_limit_hits"

    id: Mapped[PrimaryKey]
    # A digest of the limit's name and its subject, such as an email or IP address.
    key: Mapped[int] = mapped_column(index=True)
    expires_at: Mapped[datetime]
