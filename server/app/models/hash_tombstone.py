from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class HashTombstone(Base):
    """Content that its owner deleted permanently, and that backup must not upload again."""

    __tablename__ = "hash_tombstones"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)
