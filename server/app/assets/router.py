from fastapi import APIRouter

from app.assets import registration
from app.assets.schemas import RegisterAssetsRequest
from app.web.dependencies import CallerDep, SessionDep

router = APIRouter(tags=["assets"])


@router.post("/assets", status_code=204)
def register_assets(body: RegisterAssetsRequest, caller: CallerDep, session: SessionDep) -> None:
    """Create or refresh assets whose resources are already stored, without uploading."""
    registration.register_assets(session, caller.user_id, body.assets)
