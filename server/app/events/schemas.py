from enum import StrEnum

from app.schemas import ApiModel


class EventType(StrEnum):
    """Says what to refetch. `ready` follows authentication, and `heartbeat` needs no action."""

    READY = "ready"
    HEARTBEAT = "heartbeat"
    FILES_CHANGED = "files_changed"
    SHARED_FILES_CHANGED = "shared_files_changed"
    SHARES_CHANGED = "shares_changed"
    PRESENCE_CHANGED = "presence_changed"


class Event(ApiModel):
    """A message that the server sends on the /events WebSocket."""

    type: EventType


class AuthenticationMessage(ApiModel):
    """The client's first message. A token in the URL would end up in proxy logs."""

    token: str
