from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, ItemId, PrimaryKey


class ActivityAction(StrEnum):
    UPLOAD = "upload"
    CREATE_FOLDER = "create_folder"
    RENAME = "rename"
    MOVE = "move"
    DELETE = "delete"
    RESTORE = "restore"
    EDIT = "edit"
    SHARE = "share"
    ALLOW_EDIT = "allow_edit"
    REVOKE_EDIT = "revoke_edit"
    UNSHARE = "unshare"
    LEAVE = "leave"
    VIEW = "view"


class Activity(Base):
    """One action on an item, recorded only while the item is inside a share."""

    __tablename__ = "activities"
    __table_args__ = (
        Index(None, "path_ids", postgresql_using="gin"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    item_id: Mapped[ItemId] = mapped_column(index=True)
    # The path and name at the time of the action. A folder's log therefore keeps an item that has
    # moved out, and reveals nothing that happened to it afterwards.
    path_ids: Mapped[list[UUID]]
    item_name: Mapped[str]
    previous_name: Mapped[str | None]
    # Null once the actor's account is deleted.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[ActivityAction]
    # The address whose access changed. Null once its account is deleted.
    member_email: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
