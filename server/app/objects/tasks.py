from uuid import UUID

from app.adapters.object_store import MultipartUpload
from app.context import Context
from app.objects import service
from app.objects.keys import build_preview_key, build_thumbnail_key
from app.objects.pending import delete_expired_objects
from app.objects.purge_holds import delete_expired_holds


def delete_queued_objects(context: Context, batch_id: UUID) -> None:
    store = context.adapters.object_store
    with context.open_transaction() as session:
        deletions = service.list_queued_deletions(session, batch_id)
    for deletion in deletions:
        key = str(deletion.object_key)
        # Abort first: an assembly that is still running could otherwise create the object again.
        if deletion.multipart_id is not None:
            store.abort_multipart_upload(MultipartUpload(key, deletion.multipart_id))
        store.delete_object(key)
        store.delete_object(build_thumbnail_key(deletion.object_key))
        store.delete_object(build_preview_key(deletion.object_key))
    with context.open_transaction() as session:
        service.dequeue_deletions(session, batch_id)


def expire_pending_objects(context: Context) -> None:
    with context.open_transaction() as session:
        delete_expired_objects(session)


def expire_purge_holds(context: Context) -> None:
    with context.open_transaction() as session:
        delete_expired_holds(session)
