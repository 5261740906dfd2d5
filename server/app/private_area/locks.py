"""Setting up, proving and changing the passphrase."""

from datetime import timedelta
from uuid import UUID

from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.models.private_lock import PrivateLock
from app.private_area.schemas import (
    ChangePassphraseRequest,
    CreateLockRequest,
    PassphraseCredentials,
    UnlockResponse,
)
from app.rate_limits import RateLimit, record_hit, require_below_limit
from app.sessions.service import Caller
from app.tokens import decode_token, encode_token
from app.users.owner_lock import lock_owner

ACCESS_TOKEN_LIFETIME = timedelta(minutes=30)
FAILURE_LIMITS = (
    RateLimit("wrong passphrases", max_hits=5, window=timedelta(minutes=15)),
    RateLimit("wrong passphrases a day", max_hits=20, window=timedelta(days=1)),
)

# OWASP's minimum cost is enough: the proof is itself the output of Argon2id on the phone.
_PROOF_HASHER = CryptContext(
    ["argon2"], argon2__memory_cost=19_456, argon2__time_cost=2, argon2__parallelism=1
)


def create_lock(session: Session, user_id: UUID, request: CreateLockRequest) -> PrivateLock | None:
    """Set the first passphrase. A repeat of the same request counts as `check_proof`."""
    lock_owner(session, user_id)
    lock = session.get(PrivateLock, user_id)
    if lock is not None and lock.id == request.id:
        return check_proof(session, user_id, request.proof)
    if lock is not None:
        raise ApiError(ErrorCode.PRIVATE_LOCK_EXISTS, "The account already has a passphrase.")
    lock = PrivateLock(user_id=user_id, id=request.id)
    _set_credentials(lock, request)
    session.add(lock)
    return lock


def check_proof(session: Session, user_id: UUID, proof: str) -> PrivateLock | None:
    """Return the lock and cancel a pending reset, or count a failed attempt and return None."""
    lock = require_lock_for_update(session, user_id)
    for limit in FAILURE_LIMITS:
        require_below_limit(session, limit, str(user_id))
    if not _PROOF_HASHER.verify(proof, lock.verifier):
        for limit in FAILURE_LIMITS:
            record_hit(session, limit, str(user_id))
        return None
    lock.reset_at = None
    return lock


def change_passphrase(
    session: Session, user_id: UUID, request: ChangePassphraseRequest
) -> PrivateLock | None:
    """Replace the wrapped master key and the verifier together. Returns like `check_proof`."""
    current_lock = require_lock_for_update(session, user_id)
    if current_lock.wrapped_master_key == request.wrapped_master_key:
        # The reply to the first request was lost, so the new passphrase already applies.
        return check_proof(session, user_id, request.proof)
    lock = check_proof(session, user_id, request.current_proof)
    if lock is not None:
        _set_credentials(lock, request)
    return lock


def require_lock_for_update(session: Session, user_id: UUID) -> PrivateLock:
    lock = session.get(PrivateLock, user_id, with_for_update=True, populate_existing=True)
    if lock is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The account has no passphrase.")
    return lock


def issue_access_token(lock: PrivateLock, caller: Caller, secret_key: SecretStr) -> UnlockResponse:
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    audience = _build_audience(lock, caller)
    return UnlockResponse(
        lock_id=lock.id,
        wrapped_master_key=lock.wrapped_master_key,
        access_token=encode_token({"exp": expires_at}, audience=audience, secret_key=secret_key),
        expires_at=expires_at,
    )


def require_access_token(
    session: Session, caller: Caller, *, token: str, secret_key: SecretStr
) -> None:
    lock = session.get(PrivateLock, caller.user_id)
    if lock is None:
        raise ApiError(ErrorCode.PRIVATE_AREA_LOCKED, "The account has no passphrase.")
    audience = _build_audience(lock, caller)
    if decode_token(token, audience=audience, secret_key=secret_key) is None:
        raise ApiError(
            ErrorCode.PRIVATE_AREA_LOCKED, "X-Private-Token is missing, invalid or expired."
        )


def _build_audience(lock: PrivateLock, caller: Caller) -> str:
    """Bind a token to one device and, through the salt, to one passphrase."""
    return f"private-area:{caller.device_session_id}:{lock.id}:{lock.salt}"


def _set_credentials(lock: PrivateLock, credentials: PassphraseCredentials) -> None:
    lock.salt = credentials.salt
    lock.kdf_params = credentials.kdf_params.model_dump()
    lock.verifier = _PROOF_HASHER.hash(credentials.proof)
    lock.wrapped_master_key = credentials.wrapped_master_key
