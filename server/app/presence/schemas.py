from datetime import datetime

from app.schemas import ApiModel


class ViewerResponse(ApiModel):
    email: str
    expires_at: datetime
    """When to stop showing this viewer, unless a refetch extends it."""


class ViewerList(ApiModel):
    items: list[ViewerResponse]
