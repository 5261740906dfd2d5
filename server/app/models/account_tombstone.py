import hashlib
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class AccountTombstone(Base):
    """Tells a deleted account from one that a restored database never had. It identifies nobody."""

    __tablename__ = "account_tombstones"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


def hash_user_id(user_id: UUID) -> str:
    return hashlib.sha256(user_id.bytes).hexdigest()
