from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from app.account.schemas import AccountSummary
from app.activity.recording import erase_member_email
from app.clock import get_current_time
from app.events.schemas import EventType
from app.events.service import queue_event
from app.files.tree import is_untrashed_file_of
from app.jobs.service import enqueue_job
from app.models.account_tombstone import AccountTombstone, hash_user_id
from app.models.asset import Asset
from app.models.device_session import DeviceSession
from app.models.file_item import ItemKind
from app.models.job import JobKind
from app.models.locked_item import LockedItem
from app.models.outgoing_mail import OutgoingMail
from app.models.share import Share
from app.models.sign_in_code import SignInCode
from app.models.user import User
from app.photos.timeline import is_in_timeline_of
from app.users.owner_lock import lock_owner
from app.users.service import lock_email


def summarize_account(session: Session, user_id: UUID) -> AccountSummary:
    is_locked_file = (LockedItem.owner_id == user_id, LockedItem.kind == ItemKind.FILE)
    shared_item_count = func.count(Share.item_id.distinct())
    totals = session.execute(
        select(
            select(func.count()).where(is_untrashed_file_of(user_id)).label("file_count"),
            select(func.count(Asset.asset_key))
            .where(is_in_timeline_of(user_id))
            .label("photo_count"),
            select(func.count()).where(*is_locked_file).label("locked_file_count"),
            select(shared_item_count).where(Share.owner_id == user_id).label("shared_item_count"),
            User.used_bytes,
        ).where(User.id == user_id)
    ).one()
    return AccountSummary.model_validate(totals)


def delete_account(session: Session, *, user_id: UUID, email: str) -> None:
    """End all access and free the address now. A job purges the data."""
    lock_email(session, email)
    user = lock_owner(session, user_id)
    user.deleted_at = get_current_time()
    session.add(AccountTombstone(user_id_hash=hash_user_id(user_id)))
    session.execute(delete(DeviceSession).where(DeviceSession.user_id == user_id))
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    erase_member_email(session, email)
    session.execute(
        delete(OutgoingMail).where(
            or_(OutgoingMail.user_id == user_id, OutgoingMail.recipient == email)
        )
    )
    shares = session.execute(
        delete(Share)
        .where(or_(Share.owner_id == user_id, Share.email == email))
        .returning(Share.owner_id, Share.user_id)
    )
    for share in shares:
        queue_event(session, EventType.SHARES_CHANGED, [share.owner_id, share.user_id])
    enqueue_job(session, JobKind.PURGE_ACCOUNT, user_id)
