from datetime import datetime
from uuid import UUID

from app.models.activity import ActivityAction
from app.pagination import Page, PageQuery
from app.schemas import ApiModel


class ListActivityQuery(PageQuery):
    item: UUID


class ActivityEntry(ApiModel):
    """Consecutive events with the same actor and action. Its item and time are the latest one's."""

    id: UUID
    action: ActivityAction
    actor_email: str | None
    """Null if the account has been deleted."""
    member_email: str | None
    """Whose access changed. Only the owner and that member see it."""
    item_id: UUID
    item_name: str
    """The name at the time of the event."""
    previous_name: str | None
    """Set for a rename."""
    item_count: int
    """The number of different items in the group."""
    event_count: int
    at: datetime


class ActivityPage(Page[ActivityEntry]):
    pass
