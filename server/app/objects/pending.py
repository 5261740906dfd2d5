"""Records an object's key before its bytes are written, so that a crash leaves no orphan."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, delete, insert
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.models.pending_object import PendingObject
from app.objects.service import queue_object_deletions

PENDING_OBJECT_LIFETIME = timedelta(days=1)

_INSERT_PENDING_OBJECT = insert(PendingObject)
_DELETE_PENDING_OBJECTS = delete(PendingObject).where(
    PendingObject.object_key == any_(bindparam("object_keys"))
)


def allocate_object_keys(session: Session, key_count: int) -> list[UUID]:
    """Return new keys. Commit before writing to them."""
    object_keys = [uuid4() for _ in range(key_count)]
    expires_at = get_current_time() + PENDING_OBJECT_LIFETIME
    rows = [{"object_key": key, "expires_at": expires_at} for key in object_keys]
    session.connection().execute(_INSERT_PENDING_OBJECT, rows)
    return object_keys


def claim_objects(session: Session, object_keys: Sequence[UUID]) -> None:
    """Keep the objects if the transaction commits, or raise `upload_expired` if it is too late."""
    result = session.connection().execute(_DELETE_PENDING_OBJECTS, {"object_keys": object_keys})
    if result.rowcount < len(object_keys):
        raise ApiError(ErrorCode.UPLOAD_EXPIRED, "The content expired before it was committed.")


def delete_expired_objects(session: Session) -> None:
    object_keys = session.scalars(
        delete(PendingObject)
        .where(PendingObject.expires_at <= get_current_time())
        .returning(PendingObject.object_key)
    )
    queue_object_deletions(session, object_keys)
