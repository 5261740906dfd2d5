"""A viewer asks to become an editor, and the owner decides."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.access.service import require_access
from app.activity.recording import record_share_change
from app.errors import ApiError, ErrorCode, create_id_conflict_error
from app.mail.service import queue_mail
from app.models.activity import ActivityAction
from app.models.edit_request import EditRequest, EditRequestState
from app.models.file_item import FileItem
from app.models.share import Role, Share
from app.shares.lookup import lock_share, notify_share_changed, require_share_owner
from app.shares.mails import build_decision_mail, build_edit_request_mail
from app.users.owner_lock import LockedOwner


def request_edit_access(
    session: Session, *, user_id: UUID, share_id: UUID, request_id: UUID
) -> EditRequest:
    """Create a request, or return the one that is already pending."""
    owner, share = lock_share(session, user_id=user_id, share_id=share_id)
    item = require_access(session, user_id=user_id, item_id=share.item_id, role=Role.VIEWER)
    if load_grants(session, user_id, [item]).get_role(item) != Role.VIEWER:
        raise ApiError(ErrorCode.ALREADY_EDITOR, "The caller can already edit the item.")
    latest = _find_request_of(session, share)
    if latest and (latest.state == EditRequestState.PENDING or latest.id == request_id):
        return latest
    if session.get(EditRequest, request_id) is not None:
        raise create_id_conflict_error(request_id)

    session.execute(delete(EditRequest).where(EditRequest.share_id == share.id))
    request = EditRequest(id=request_id, share_id=share.id)
    session.add(request)
    session.flush()
    mail = build_edit_request_mail(share, owner_email=owner.email, item_name=item.name)
    queue_mail(session, mail, user_id=user_id, item_id=item.id)
    notify_share_changed(session, share)
    return request


def resolve_edit_request(
    session: Session, *, user_id: UUID, request_id: UUID, state: EditRequestState
) -> EditRequest:
    """Approve or decline a request. Repeating the same decision changes nothing."""
    share_id = _require_request(session, request_id).share_id
    owner, share = lock_share(session, user_id=user_id, share_id=share_id)
    require_share_owner(share, user_id)
    request = _require_request(session, request_id)  # It may have changed before the lock.
    if request.state == EditRequestState.PENDING:
        if state == EditRequestState.APPROVED:
            share.role = Role.EDITOR
            record_share_change(session, ActivityAction.ALLOW_EDIT, share, actor_id=user_id)
        _apply_decision(session, owner, share, request, state)
    elif request.state != state:
        raise ApiError(ErrorCode.EDIT_REQUEST_RESOLVED, f"The request is already {request.state}.")
    return request


def settle_edit_request(session: Session, owner: LockedOwner, share: Share) -> None:
    """Follow a direct role change: it approves a pending request and voids a resolved one."""
    request = _find_request_of(session, share)
    if request is None:
        return
    if request.state == EditRequestState.PENDING:
        _apply_decision(session, owner, share, request, EditRequestState.APPROVED)
    else:
        session.delete(request)


def _apply_decision(
    session: Session,
    owner: LockedOwner,
    share: Share,
    request: EditRequest,
    state: EditRequestState,
) -> None:
    item = session.get_one(FileItem, share.item_id)
    request.state = state
    mail = build_decision_mail(share, owner_email=owner.email, item_name=item.name)
    queue_mail(session, mail, user_id=owner.id, item_id=item.id)
    notify_share_changed(session, share)


def _find_request_of(session: Session, share: Share) -> EditRequest | None:
    return session.scalar(select(EditRequest).where(EditRequest.share_id == share.id))


def _require_request(session: Session, request_id: UUID) -> EditRequest:
    request = session.get(EditRequest, request_id, populate_existing=True)
    if request is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Edit request {request_id} does not exist.")
    return request
