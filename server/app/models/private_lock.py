from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class PrivateLock(Base):
    """What the server knows about a user's passphrase. None of it can decrypt a file."""

    __tablename__ = "private_locks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # Identifies the master key: it survives a change of passphrase, but not a reset.
    id: Mapped[UUID]
    salt: Mapped[str]
    kdf_params: Mapped[dict[str, object]] = mapped_column(JSONB)
    verifier: Mapped[str]
    wrapped_master_key: Mapped[str]
    reset_at: Mapped[datetime | None]
