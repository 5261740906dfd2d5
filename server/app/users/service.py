from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from app.database import acquire_advisory_lock
from app.models.share import Share
from app.models.user import User


def lock_email(session: Session, email: str) -> User | None:
    """Return the account of `email`, if any. None is created or deleted until commit.

    An invitation that races with its recipient's sign-up is therefore never left unclaimed.
    """
    acquire_advisory_lock(session, email)
    return session.scalar(select(User).where(User.email == email, User.deleted_at.is_(None)))


def get_or_create_user(session: Session, email: str) -> User:
    """Return the account of a proven address. A new account claims the address's invitations."""
    user = lock_email(session, email)
    if user is None:
        user = User(email=email)
        session.add(user)
        session.flush()
        session.execute(
            update(Share)
            .where(Share.email == email, Share.user_id.is_(None))
            .values(user_id=user.id)
        )
    return user


def get_emails(session: Session, user_ids: Collection[UUID | None]) -> dict[UUID | None, str]:
    """Map ids to addresses, leaving out deleted accounts."""
    users = session.execute(
        select(User.id, User.email).where(User.id.in_(user_ids), User.deleted_at.is_(None))
    )
    return {user.id: user.email for user in users}
