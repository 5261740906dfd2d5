from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class SignInCode(Base):
    """The latest unused code that was mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
