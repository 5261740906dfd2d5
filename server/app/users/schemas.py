from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints

from app.errors import ApiError, ErrorCode
from app.models.user import Plan
from app.schemas import ApiModel


def _normalize_email(value: str) -> str:
    try:
        # test_environment admits the reserved .test domain, which staging mail catchers use.
        address = validate_email(value, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, f"email: {error}") from None
    return address.normalized.lower()


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(_normalize_email)
]


class UserResponse(ApiModel):
    id: UUID
    email: str
    plan: Plan
    quota_bytes: int
    used_bytes: int
    created_at: datetime
