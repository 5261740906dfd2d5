"""Single-use codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.models.sign_in_code import SignInCode
from app.rate_limits import RateLimit, consume_limit, record_hit, require_below_limit

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
CODES_PER_EMAIL = RateLimit("sign-in codes per email", 5, timedelta(hours=1))
CODES_PER_IP_ADDRESS = RateLimit("sign-in codes per IP address", 100, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("failed sign-ins per email", 20, timedelta(days=1))


def issue_code(session: Session, *, email: str, ip_address: str, secret_key: SecretStr) -> str:
    """Return a new code, which replaces any earlier one for `email`."""
    consume_limit(session, CODES_PER_IP_ADDRESS, ip_address)
    consume_limit(session, CODES_PER_EMAIL, email)
    code = f"{secrets.randbelow(1_000_000):06}"
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.add(
        SignInCode(
            email=email,
            code_digest=_compute_digest(email, code, secret_key),
            failure_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def redeem_code(session: Session, *, email: str, code: str, secret_key: SecretStr) -> bool:
    """Consume a correct code. A wrong one returns False, so that its failure count commits."""
    require_below_limit(session, FAILURES_PER_EMAIL, email)
    issued_code = session.get(SignInCode, email, with_for_update=True)
    if (
        issued_code is None
        or issued_code.expires_at <= get_current_time()
        or issued_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no valid code. Request a new one.")
    if not hmac.compare_digest(issued_code.code_digest, _compute_digest(email, code, secret_key)):
        issued_code.failure_count += 1
        record_hit(session, FAILURES_PER_EMAIL, email)
        return False
    session.delete(issued_code)
    return True


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


def _compute_digest(email: str, code: str, secret_key: SecretStr) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying them all.
    key = secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
