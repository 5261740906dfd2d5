"""The queue through which stored objects are deleted.

The transaction that deletes a row queues its key, and a job deletes the bytes after commit. Nothing
deletes an object merely because no row names it: that would destroy data after a database restore.
"""

from collections.abc import Iterable, Mapping
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from app.jobs.service import enqueue_job
from app.models.job import JobKind
from app.models.object_deletion import ObjectDeletion

DELETION_BATCH_SIZE = 500


def queue_object_deletions(session: Session, object_keys: Iterable[UUID]) -> None:
    """Delete the objects, with their thumbnails and previews, once the transaction commits."""
    queue_multipart_deletions(session, dict.fromkeys(object_keys))


def queue_multipart_deletions(
    session: Session, multipart_ids_by_key: Mapping[UUID, str | None]
) -> None:
    """Like `queue_object_deletions`, for objects that may still be staged parts."""
    rows = [
        {"object_key": object_key, "multipart_id": multipart_id}
        for object_key, multipart_id in multipart_ids_by_key.items()
    ]
    for start in range(0, len(rows), DELETION_BATCH_SIZE):
        batch_id = uuid4()
        batch = rows[start : start + DELETION_BATCH_SIZE]
        session.execute(insert(ObjectDeletion).values(batch_id=batch_id), batch)
        enqueue_job(session, JobKind.DELETE_OBJECTS, batch_id)


def list_queued_deletions(session: Session, batch_id: UUID) -> list[ObjectDeletion]:
    return list(session.scalars(select(ObjectDeletion).where(ObjectDeletion.batch_id == batch_id)))


def dequeue_deletions(session: Session, batch_id: UUID) -> None:
    session.execute(delete(ObjectDeletion).where(ObjectDeletion.batch_id == batch_id))
