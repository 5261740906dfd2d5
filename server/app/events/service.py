from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from app.adapters.event_bus import EventMessage
from app.events.schemas import Event, EventType
from app.outbox import get_outbox


def queue_event(session: Session, event_type: EventType, user_ids: Iterable[UUID | None]) -> None:
    """Send one event to each user's devices after commit.

    `None`, the user id of a share whose address has no account, is skipped.
    """
    payload = Event(type=event_type).model_dump_json()
    get_outbox(session).events.update(
        EventMessage(user_id, payload) for user_id in user_ids if user_id is not None
    )
