from pydantic import SecretStr
from sqlalchemy.orm import Session

from app.auth.codes import redeem_code
from app.auth.schemas import DeviceSessionResponse, SignInRequest, SignInResponse
from app.sessions.service import Caller, list_device_sessions, start_device_session
from app.users.schemas import UserResponse
from app.users.service import get_or_create_user


def sign_in(
    session: Session, request: SignInRequest, secret_key: SecretStr
) -> SignInResponse | None:
    """Exchange a code for a session, creating the account on first use. None for a wrong code."""
    if not redeem_code(session, email=request.email, code=request.code, secret_key=secret_key):
        return None
    user = get_or_create_user(session, request.email)
    token = start_device_session(
        session,
        user_id=user.id,
        device_name=request.device_name,
        platform=request.platform,
        secret_key=secret_key,
    )
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


def list_devices(session: Session, caller: Caller) -> list[DeviceSessionResponse]:
    """Return the caller's device first, then the others by most recent use."""
    devices = [
        DeviceSessionResponse(
            id=device.id,
            device_name=device.device_name,
            platform=device.platform,
            created_at=device.created_at,
            last_used_at=device.last_used_at,
            is_current=device.id == caller.device_session_id,
        )
        for device in list_device_sessions(session, caller.user_id)
    ]
    return sorted(devices, key=lambda device: not device.is_current)
