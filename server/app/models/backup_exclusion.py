from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class BackupExclusion(Base):
    """Content that was locked, and that backup must not upload again from a phone that has it.

    This is the only plaintext hash of a locked file that the server keeps.
    """

    __tablename__ = "backup_exclusions"

    owner_id: Mapped[UserId] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(primary_key=True)
