import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.device_session import DevicePlatform
from app.schemas import ApiModel, SafeText
from app.users.schemas import Email, UserResponse


def _remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


class SendCodeRequest(ApiModel):
    email: Email


class SignInRequest(ApiModel):
    email: Email
    code: Annotated[SafeText, Field(max_length=32), AfterValidator(_remove_separators)]
    device_name: Annotated[SafeText, Field(max_length=255)] | None = None
    platform: DevicePlatform | None = None


class SignInResponse(ApiModel):
    token: str
    """Valid until sign-out, or until it has been unused for 90 days."""
    user: UserResponse


class DeviceSessionResponse(ApiModel):
    id: UUID
    device_name: str | None
    platform: DevicePlatform | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class DeviceSessionList(ApiModel):
    items: list[DeviceSessionResponse]
