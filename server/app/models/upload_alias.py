from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, ItemId


class UploadAlias(Base):
    """Makes an upload repeatable after it replaced or repaired a file that has another id."""

    __tablename__ = "upload_aliases"

    upload_id: Mapped[UUID] = mapped_column(primary_key=True)
    file_id: Mapped[ItemId] = mapped_column(index=True)
    sha256: Mapped[str]
