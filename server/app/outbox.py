"""Messages that a transaction collects, to be published only if it commits."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.orm import Session

from app.adapters.event_bus import EventMessage
from app.models.job import JobKind


@dataclass
class Outbox:
    jobs: dict[UUID, JobKind] = field(default_factory=dict)
    events: set[EventMessage] = field(default_factory=set)


def get_outbox(session: Session) -> Outbox:
    outbox: Outbox = session.info.setdefault("outbox", Outbox())
    return outbox
