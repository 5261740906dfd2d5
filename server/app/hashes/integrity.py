"""Records whether stored objects still match their hashes."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.hashes.mails import build_corruption_mail
from app.jobs.service import enqueue_job
from app.mail.service import queue_mail
from app.models.file_item import FileItem
from app.models.job import Job, JobKind
from app.models.locked_item import LockedItem
from app.rate_limits import RateLimit, try_consume_limit
from app.users.owner_lock import lock_owner

SCRUB_INTERVAL = timedelta(days=30)
SCRUB_BATCH_SIZE = 5000
# A failed disk damages thousands of files at once.
CORRUPTION_MAILS = RateLimit("corruption mails", max_hits=5, window=timedelta(days=1))

StoredItem = FileItem | LockedItem


def request_verifications(session: Session, kind: JobKind, object_keys: Collection[UUID]) -> None:
    """Enqueue a job of `kind` for each object that has none yet."""
    queued_keys = session.scalars(
        select(Job.subject_id).where(Job.kind == kind, Job.subject_id.in_(object_keys))
    )
    for object_key in set(object_keys).difference(queued_keys):
        enqueue_job(session, kind, object_key)


def request_scrub(session: Session) -> None:
    """Enqueue the objects that have gone longest without being read."""
    for model in (FileItem, LockedItem):
        last_read_at = func.coalesce(model.verified_at, model.created_at)
        object_keys = session.scalars(
            select(model.object_key)
            .where(model.object_key.is_not(None))
            .where(last_read_at <= get_current_time() - SCRUB_INTERVAL)
            .order_by(last_read_at)
            .limit(SCRUB_BATCH_SIZE)
        )
        request_verifications(session, JobKind.SCRUB_OBJECT, [key for key in object_keys if key])


def find_stored_item(session: Session, object_key: UUID) -> StoredItem | None:
    file = session.scalar(select(FileItem).filter_by(object_key=object_key))
    return file or session.scalar(select(LockedItem).filter_by(object_key=object_key))


def record_verification(session: Session, read_item: StoredItem, *, is_corrupt: bool) -> None:
    """Store the result of reading the object that `read_item` had before the read began."""
    now = get_current_time()
    if is_corrupt == read_item.is_corrupt:
        # No client sees verified_at, so the usual case needs neither the owner lock nor an event.
        statement = update(type(read_item)).values(verified_at=now)
        session.execute(statement.filter_by(object_key=read_item.object_key, is_corrupt=is_corrupt))
        return
    owner = lock_owner(session, read_item.owner_id)
    item = find_stored_item(session, read_item.object_key) if read_item.object_key else None
    if item is None or item.is_corrupt == is_corrupt:
        return
    item.is_corrupt = is_corrupt
    item.verified_at = now
    if isinstance(item, FileItem):
        item.change_sequence = owner.change_sequence
    if is_corrupt and try_consume_limit(session, CORRUPTION_MAILS, str(owner.id)):
        item_id = item.id if isinstance(item, FileItem) else None
        mail = build_corruption_mail(owner.email, item)
        queue_mail(session, mail, user_id=owner.id, item_id=item_id)
