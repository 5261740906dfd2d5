"""The queue through which stored objects are deleted.

The transaction that deletes a row queues its key, and a job deletes the bytes after commit. Nothing
deletes an object merely because no row names it: that would destroy data after a database restore.
"""

from collections.abc import Iterable, Mapping
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, Uuid, delete, func, insert, literal, select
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
    batch_ids = []
    for index in range(len(multipart_ids_by_key)):
        if index % DELETION_BATCH_SIZE == 0:
            batch_id = uuid4()
            enqueue_job(session, JobKind.DELETE_OBJECTS, batch_id)
        batch_ids.append(batch_id)
    if not batch_ids:
        return
    # One array per column makes it one statement, however many files a purge has.
    rows = select(
        func.unnest(literal(batch_ids, ARRAY(Uuid))),
        func.unnest(literal(list(multipart_ids_by_key), ARRAY(Uuid))),
        func.unnest(literal(list(multipart_ids_by_key.values()), ARRAY(Text))),
    )
    columns = ["batch_id", "object_key", "multipart_id"]
    session.execute(insert(ObjectDeletion).from_select(columns, rows))


def list_queued_deletions(session: Session, batch_id: UUID) -> list[ObjectDeletion]:
    return list(session.scalars(select(ObjectDeletion).where(ObjectDeletion.batch_id == batch_id)))


def dequeue_deletions(session: Session, batch_id: UUID) -> None:
    session.execute(delete(ObjectDeletion).where(ObjectDeletion.batch_id == batch_id))
