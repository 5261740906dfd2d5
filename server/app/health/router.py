from fastapi import APIRouter
from sqlalchemy import select

from app.health.schemas import HealthResponse
from app.web.dependencies import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(session: SessionDep) -> HealthResponse:
    """Answer 200 when the database does."""
    session.execute(select(1))
    return HealthResponse(status="ok")
