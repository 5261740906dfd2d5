from typing import Literal

from app.schemas import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]
