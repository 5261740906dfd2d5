"""Adds, changes and removes members."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, exists, func, select
from sqlalchemy.orm import Session

from app.access.service import require_access
from app.activity.recording import record_share_change
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.mail.service import queue_mail
from app.models.activity import ActivityAction
from app.models.file_item import FileItem
from app.models.share import Role, Share
from app.models.upload import Upload
from app.rate_limits import RateLimit, consume_limit
from app.shares.edit_requests import settle_edit_request
from app.shares.lookup import lock_share, notify_share_changed, require_share_owner
from app.shares.mails import build_invitation_mail
from app.shares.schemas import CreateShareRequest
from app.uploads.cancellation import cancel_uploads
from app.users.owner_lock import lock_owner
from app.users.service import lock_email

INVITATIONS_PER_ACCOUNT = RateLimit("invitations per account", 100, timedelta(days=1))


def create_share(session: Session, user_id: UUID, request: CreateShareRequest) -> Share:
    member = lock_email(session, request.email)
    owner = lock_owner(session, user_id)
    item = require_access(session, user_id=user_id, item_id=request.item_id, role=Role.OWNER)
    if request.email == owner.email:
        raise ApiError(ErrorCode.SHARE_WITH_SELF, "email is the owner's own address.")
    if existing_share := _find_repeated_share(session, request):
        return existing_share
    consume_limit(session, INVITATIONS_PER_ACCOUNT, owner.email)

    share = Share(
        id=request.id,
        item_id=item.id,
        owner_id=owner.id,
        email=request.email,
        user_id=member.id if member else None,
        role=request.role,
    )
    session.add(share)
    session.flush()  # Sets `created_at`, where the member's log starts, before the first entry.
    item.change_sequence = owner.change_sequence
    record_share_change(session, ActivityAction.SHARE, share, actor_id=user_id)
    mail = build_invitation_mail(share, owner_email=owner.email, item_name=item.name)
    queue_mail(session, mail, user_id=owner.id, item_id=item.id)
    notify_share_changed(session, share)
    return share


def change_role(session: Session, *, user_id: UUID, share_id: UUID, role: Role) -> Share:
    owner, share = lock_share(session, user_id=user_id, share_id=share_id)
    require_share_owner(share, user_id)
    if role != share.role:
        share.role = role
        action = ActivityAction.ALLOW_EDIT if role == Role.EDITOR else ActivityAction.REVOKE_EDIT
        record_share_change(session, action, share, actor_id=user_id)
        settle_edit_request(session, owner, share)
        _cancel_unauthorized_uploads(session, share)
        notify_share_changed(session, share)
    return share


def remove_share(session: Session, *, user_id: UUID, share_id: UUID) -> None:
    """Remove a member, or leave as that member. Their finished uploads stay."""
    owner, share = lock_share(session, user_id=user_id, share_id=share_id)
    session.get_one(FileItem, share.item_id).change_sequence = owner.change_sequence
    session.delete(share)
    action = ActivityAction.UNSHARE if user_id == owner.id else ActivityAction.LEAVE
    record_share_change(session, action, share, actor_id=user_id)
    _cancel_unauthorized_uploads(session, share)
    notify_share_changed(session, share)


def _find_repeated_share(session: Session, request: CreateShareRequest) -> Share | None:
    """Return the result of an earlier identical request, and raise if another share conflicts."""
    share = session.scalar(
        select(Share).where(Share.item_id == request.item_id, Share.email == request.email)
    )
    if share is None and session.get(Share, request.id) is not None:
        raise create_id_conflict_error(request.id)
    if share is not None and share.id != request.id:
        raise ApiError(ErrorCode.ALREADY_SHARED, f"email already has share {share.id} on the item.")
    return share


def _cancel_unauthorized_uploads(session: Session, changed_share: Share) -> None:
    """Release the owner's quota from the member's uploads that no editor share still covers."""
    is_authorized = exists().where(
        FileItem.id == func.coalesce(Upload.replaces_id, Upload.parent_id),
        Share.item_id == any_(FileItem.path_ids),
        Share.user_id == Upload.uploader_id,
        Share.role == Role.EDITOR,
    )
    cancel_uploads(
        session,
        Upload.owner_id == changed_share.owner_id,
        Upload.uploader_id == changed_share.user_id,
        ~is_authorized,
    )
