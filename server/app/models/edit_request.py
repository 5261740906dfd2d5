from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, PrimaryKey


class EditRequestState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class EditRequest(Base):
    """A viewer's latest request to become an editor. A new request replaces a resolved one."""

    __tablename__ = "edit_requests"

    id: Mapped[PrimaryKey]
    share_id: Mapped[UUID] = mapped_column(ForeignKey("shares.id", ondelete="CASCADE"), unique=True)
    state: Mapped[EditRequestState] = mapped_column(default=EditRequestState.PENDING)
    created_at: Mapped[CreatedAt]
