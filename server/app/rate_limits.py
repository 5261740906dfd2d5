"""Sliding-window rate limits, kept in PostgreSQL so that they hold across API processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.database import acquire_advisory_lock
from app.errors import ApiError, ErrorCode
from app.models.rate_limit_hit import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta


def require_below_limit(session: Session, limit: RateLimit, subject: str) -> None:
    if retry_delay := _get_retry_delay(session, limit, subject):
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"At most {limit.max_hits} {limit.name} in {limit.window.total_seconds():.0f} seconds.",
            headers={"Retry-After": str(math.ceil(retry_delay.total_seconds()))},
        )


def record_hit(session: Session, limit: RateLimit, subject: str) -> None:
    expires_at = get_current_time() + limit.window
    session.add(RateLimitHit(key=_build_key(limit, subject), expires_at=expires_at))


def consume_limit(session: Session, limit: RateLimit, subject: str) -> None:
    require_below_limit(session, limit, subject)
    record_hit(session, limit, subject)


def try_consume_limit(session: Session, limit: RateLimit, subject: str) -> bool:
    """Like `consume_limit`, but return False at the limit instead of raising."""
    if _get_retry_delay(session, limit, subject):
        return False
    record_hit(session, limit, subject)
    return True


def delete_latest_hit(session: Session, limit: RateLimit, subject: str) -> None:
    """Undo `record_hit`, for an action that failed through no fault of the caller."""
    latest_hit_id = (
        select(RateLimitHit.id)
        .where(RateLimitHit.key == _build_key(limit, subject))
        .order_by(RateLimitHit.expires_at.desc())
        .limit(1)
    )
    session.execute(delete(RateLimitHit).where(RateLimitHit.id.in_(latest_hit_id)))


def delete_expired_hits(session: Session) -> None:
    session.execute(delete(RateLimitHit).where(RateLimitHit.expires_at <= get_current_time()))


def _get_retry_delay(session: Session, limit: RateLimit, subject: str) -> timedelta | None:
    """Return None below the limit. Other callers for `subject` wait until this one commits."""
    key = _build_key(limit, subject)
    now = get_current_time()
    acquire_advisory_lock(session, f"rate-limit:{key}")
    hit_count, first_expiry = session.execute(
        select(func.count(), func.min(RateLimitHit.expires_at)).where(
            RateLimitHit.key == key, RateLimitHit.expires_at > now
        )
    ).one()
    return first_expiry - now if hit_count >= limit.max_hits else None


def _build_key(limit: RateLimit, subject: str) -> int:
    digest = hashlib.sha256(f"{limit.name}:{subject}".encode()).digest()
    return int.from_bytes(digest[:8], signed=True)
