from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.adapters.object_store import MultipartUpload
from app.models.base import Base, PrimaryKey


class Upload(Base):
    """A resumable upload in progress. The row is deleted when the upload ends in any way."""

    __tablename__ = "uploads"

    id: Mapped[PrimaryKey]
    # No cascade: deleting an upload must also release its quota and queue its parts for deletion.
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Not foreign keys: the items may be purged meanwhile, and access is checked at every step.
    parent_id: Mapped[UUID | None]
    replaces_id: Mapped[UUID | None]
    source_id: Mapped[UUID | None]
    # The body of POST /uploads, which is applied at completion.
    request: Mapped[dict[str, object]] = mapped_column(JSONB)
    reserved_bytes: Mapped[int]
    # A client may reuse the id of a canceled upload, so only this key identifies one attempt.
    object_key: Mapped[UUID] = mapped_column(unique=True)
    multipart_id: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def multipart(self) -> MultipartUpload:
        return MultipartUpload(str(self.object_key), self.multipart_id)
