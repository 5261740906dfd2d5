"""Moves items into the trash, and lists it."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from app.access.grants import load_grants
from app.access.service import (
    lock_item_owners,
    require_access_to_all,
    require_editable_parent,
)
from app.activity.recording import notify_members_within, record_activity
from app.clock import get_current_time
from app.database import is_any_of
from app.files.schemas import FileItemPage
from app.files.serialization import serialize_page
from app.files.subtrees import load_subtree_condition
from app.mail.service import queue_mail
from app.models.activity import Activity, ActivityAction
from app.models.file_item import FileItem
from app.models.share import Role
from app.models.user import User
from app.pagination import Keyset, PageQuery, fetch_page
from app.rate_limits import RateLimit, try_consume_limit
from app.schemas import Timestamp
from app.trash.mails import build_deletion_mail
from app.users.owner_lock import LockedOwner

# An app replays queued deletions one request at a time, which must not flood the owner's inbox.
DELETION_MAILS = RateLimit("deletion mails per editor and owner", 5, timedelta(hours=1))

IS_TRASH_ROOT = FileItem.trash_root_id == FileItem.id

_LAST_TRASHED_FIRST = Keyset(
    [FileItem.trashed_at, FileItem.id], TypeAdapter(tuple[Timestamp, UUID]), is_descending=True
)


def list_trash(session: Session, owner_id: UUID, query: PageQuery) -> FileItemPage:
    statement = select(FileItem).where(FileItem.owner_id == owner_id, IS_TRASH_ROOT)
    items, next_cursor = fetch_page(session, statement, _LAST_TRASHED_FIRST, query)
    return serialize_page(session, owner_id, items, next_cursor)


def trash_items(session: Session, *, user_id: UUID, item_ids: Collection[UUID]) -> None:
    """Move items to their owner's trash. Those that are there already are left as they are."""
    owners = lock_item_owners(session, item_ids)
    repeated_ids = _list_ids_trashed_by(session, user_id, item_ids)
    item_ids = [item_id for item_id in item_ids if item_id not in repeated_ids]
    items = require_access_to_all(
        session, user_id=user_id, item_ids=item_ids, role=Role.EDITOR, include_trashed=True
    )
    grants = load_grants(session, user_id, items)
    for item in items:
        require_editable_parent(grants, item)

    requested_ids = set(item_ids)
    roots = [
        item
        for item in items
        if item.trashed_at is None and requested_ids.isdisjoint(item.path_ids[:-1])
    ]
    for owner in owners:
        if owned_roots := [root for root in roots if root.owner_id == owner.id]:
            _trash_subtrees(session, owner, owned_roots)
            if owner.id != user_id:
                _queue_deletion_mail(session, owner, owned_roots, editor_id=user_id)
    record_activity(session, ActivityAction.DELETE, roots, actor_id=user_id)


def _list_ids_trashed_by(session: Session, user_id: UUID, item_ids: Collection[UUID]) -> set[UUID]:
    """Recognize the repeated request of an editor, who can no longer see what they trashed."""
    statement = (
        select(FileItem.id)
        .join(Activity, Activity.item_id == FileItem.trash_root_id)
        .where(
            is_any_of(FileItem.id, item_ids),
            Activity.actor_id == user_id,
            Activity.action == ActivityAction.DELETE,
            Activity.created_at >= FileItem.trashed_at,
        )
    )
    return set(session.scalars(statement))


def _trash_subtrees(session: Session, owner: LockedOwner, roots: Sequence[FileItem]) -> None:
    root_ids = [root.id for root in roots]
    # No root contains another, so each path has exactly one.
    path_id = func.unnest(FileItem.path_ids).column_valued("path_id")
    root_id_on_path = select(path_id).where(path_id.in_(root_ids)).scalar_subquery()
    session.execute(
        update(FileItem)
        .where(load_subtree_condition(session, root_ids), FileItem.trashed_at.is_(None))
        .values(
            trashed_at=get_current_time(),
            trash_root_id=root_id_on_path,
            change_sequence=owner.change_sequence,
        )
        .execution_options(synchronize_session=False)
    )
    notify_members_within(session, owner.id, root_ids)


def _queue_deletion_mail(
    session: Session, owner: User, items: Sequence[FileItem], *, editor_id: UUID
) -> None:
    if try_consume_limit(session, DELETION_MAILS, f"{editor_id}:{owner.id}"):
        editor_email = session.get_one(User, editor_id).email
        mail = build_deletion_mail(items, owner_email=owner.email, editor_email=editor_email)
        queue_mail(session, mail, user_id=editor_id, item_id=items[0].id)
