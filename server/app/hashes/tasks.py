from uuid import UUID

from sqlalchemy import select

from app.adapters.object_store import ObjectNotFoundError, hash_object
from app.context import Context
from app.hashes import integrity, repair
from app.models.file_item import FileItem
from app.objects.pending import allocate_object_keys, claim_objects
from app.objects.service import queue_object_deletions
from app.users.owner_lock import lock_owner


def verify_object(context: Context, object_key: UUID) -> None:
    """Re-read an object. Any other store error is transient: the job is retried."""
    with context.open_transaction() as session:
        item = integrity.find_stored_item(session, object_key)
    if item is None:
        return
    try:
        is_corrupt = hash_object(context.adapters.object_store, str(object_key)) != item.sha256
    except ObjectNotFoundError:
        is_corrupt = True
    with context.open_transaction() as session:
        integrity.record_verification(session, item, is_corrupt=is_corrupt)


def scrub_objects(context: Context) -> None:
    with context.open_transaction() as session:
        integrity.request_scrub(session)


def repair_file(context: Context, file_id: UUID) -> None:
    """Copy the bytes of another of the owner's files that has the same hash."""
    with context.open_transaction() as session:
        file = session.scalar(select(FileItem).filter_by(id=file_id, is_corrupt=True))
        source_key = repair.find_intact_object_key(session, file) if file else None
    if file is None or source_key is None:
        return
    store = context.adapters.object_store
    with context.open_transaction() as session:
        (copy_key,) = allocate_object_keys(session, 1)
    store.write_object(str(copy_key), store.read_range(str(source_key)))
    sha256 = hash_object(store, str(copy_key))
    with context.open_transaction() as session:
        claim_objects(session, [copy_key])
        owner = lock_owner(session, file.owner_id)
        file = session.scalar(
            select(FileItem).filter_by(id=file_id, is_corrupt=True, sha256=sha256)
        )
        if file is None:
            queue_object_deletions(session, [copy_key])
        else:
            repair.replace_corrupt_object(session, owner, file, copy_key)
