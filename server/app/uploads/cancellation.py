from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from app.models.upload import Upload
from app.models.user import User
from app.objects.service import queue_multipart_deletions
from app.users.owner_lock import LockedOwner
from app.users.quota import release_quota


def cancel_uploads(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching uploads, release their quota and queue their parts for deletion."""
    # Not lock_owner, which refuses deleted accounts. Locking in id order prevents deadlocks.
    owners = session.scalars(
        select(User)
        .where(User.id.in_(select(Upload.owner_id).where(*conditions)))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    owners_by_id = {owner.id: LockedOwner(owner) for owner in owners}
    uploads = session.execute(
        delete(Upload)
        .where(Upload.owner_id.in_(owners_by_id), *conditions)
        .returning(Upload.owner_id, Upload.reserved_bytes, Upload.object_key, Upload.multipart_id)
    ).all()
    for upload in uploads:
        release_quota(owners_by_id[upload.owner_id], upload.reserved_bytes)
    queue_multipart_deletions(session, {row.object_key: row.multipart_id for row in uploads})
