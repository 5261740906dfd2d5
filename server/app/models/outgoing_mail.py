from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, ItemId, PrimaryKey, UserId


class OutgoingMail(Base):
    """An unsent message. Deleting the user or the item that it mentions discards it."""

    __tablename__ = "outgoing_mails"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    item_id: Mapped[ItemId | None] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
