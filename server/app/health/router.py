from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.schemas import ApiModel
from app.web.dependencies import SessionDep

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDep) -> HealthResponse:
    """Answer 200 when the database does."""
    session.execute(select(1))
    return HealthResponse(status="ok")
