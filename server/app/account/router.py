from fastapi import APIRouter

from app.account import service
from app.account.schemas import AccountSummary
from app.models.user import User
from app.users.schemas import UserResponse
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(caller: CallerDep, session: SessionDep) -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(session.get_one(User, caller.user_id))


@router.get("/summary")
def summarize_account(caller: CallerDep, session: SessionDep) -> AccountSummary:
    """Count what the account stores."""
    return service.summarize_account(session, caller.user_id)


@router.delete("", status_code=204)
def delete_account(caller: CallerDep, session: SessionDep) -> None:
    """Delete the account and all its data, irreversibly."""
    service.delete_account(session, user_id=caller.user_id, email=caller.email)
