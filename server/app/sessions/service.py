"""Device sessions and their tokens.

A token is a JWT that names a session row and never changes, so native file providers and background
transfers can hold a copy. The row's expiry slides with use, and deleting the row revokes the token.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.models.account_tombstone import AccountTombstone, hash_user_id
from app.models.device_session import DevicePlatform, DeviceSession
from app.models.user import User
from app.tokens import decode_token, encode_token

IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so that most requests authenticate without a write.
RENEWAL_INTERVAL = timedelta(minutes=10)
TOKEN_AUDIENCE = "session"

_SELECT_SESSION = (
    select(DeviceSession.user_id, DeviceSession.last_used_at, User.email)
    .join(User)
    .where(DeviceSession.id == bindparam("device_session_id"), User.deleted_at.is_(None))
)


@dataclass(frozen=True)
class Caller:
    """The authenticated user of a request."""

    user_id: UUID
    email: str
    device_session_id: UUID


def start_device_session(
    session: Session,
    *,
    user_id: UUID,
    device_name: str | None,
    platform: DevicePlatform | None,
    secret_key: SecretStr,
) -> str:
    """Return the token of a new session."""
    session_id = uuid4()
    session.add(
        DeviceSession(id=session_id, user_id=user_id, device_name=device_name, platform=platform)
    )
    claims = {"sid": str(session_id), "sub": str(user_id)}
    return encode_token(claims, audience=TOKEN_AUDIENCE, secret_key=secret_key)


def authenticate_token(session: Session, *, token: str, secret_key: SecretStr) -> Caller:
    """Return the token's user and renew its session, or raise an error with status 401."""
    session_id, user_id = _decode_session_token(token, secret_key)
    row = session.connection().execute(_SELECT_SESSION, {"device_session_id": session_id}).first()
    if row is None:
        _require_account(session, user_id)
    now = get_current_time()
    if row is None or now - row.last_used_at >= IDLE_TIMEOUT:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has expired or was revoked.")
    if now - row.last_used_at >= RENEWAL_INTERVAL:
        session.execute(
            update(DeviceSession).where(DeviceSession.id == session_id).values(last_used_at=now)
        )
    return Caller(row.user_id, row.email, session_id)


def list_device_sessions(session: Session, user_id: UUID) -> list[DeviceSession]:
    statement = (
        select(DeviceSession)
        .where(
            DeviceSession.user_id == user_id,
            DeviceSession.last_used_at > get_current_time() - IDLE_TIMEOUT,
        )
        .order_by(DeviceSession.last_used_at.desc())
    )
    return list(session.scalars(statement))


def revoke_device_session(session: Session, *, user_id: UUID, device_session_id: UUID) -> None:
    revoked_id = session.scalar(
        delete(DeviceSession)
        .where(DeviceSession.id == device_session_id, DeviceSession.user_id == user_id)
        .returning(DeviceSession.id)
    )
    if revoked_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Session {device_session_id} does not exist.")


def delete_expired_sessions(session: Session) -> None:
    cutoff = get_current_time() - IDLE_TIMEOUT
    session.execute(delete(DeviceSession).where(DeviceSession.last_used_at <= cutoff))


def _require_account(session: Session, user_id: UUID) -> None:
    # A phone erases its data on `account_deleted`. A missing row does not prove a deletion, since
    # the database may have been restored from a backup that predates the account.
    if session.get(AccountTombstone, hash_user_id(user_id)) is not None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The token's account was deleted.")
    if session.get(User, user_id) is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "The token's account is not in the database.")


def _decode_session_token(token: str, secret_key: SecretStr) -> tuple[UUID, UUID]:
    """Return the ids of the session and of its user."""
    claims = decode_token(token, audience=TOKEN_AUDIENCE, secret_key=secret_key)
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is invalid.")
    return UUID(claims["sid"]), UUID(claims["sub"])
