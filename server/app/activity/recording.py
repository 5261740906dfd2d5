"""Writes the activity log. Items outside every share have none."""

from collections.abc import Collection, Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, select, update
from sqlalchemy.orm import Session

from app.clock import get_current_time
from app.events.schemas import EventType
from app.events.service import queue_event
from app.models.activity import Activity, ActivityAction
from app.models.file_item import FileItem
from app.models.share import Share

# Range requests and presence renewals within this interval count as one view.
VIEW_INTERVAL = timedelta(minutes=30)

_ACCESS_ENDING_ACTIONS = {ActivityAction.MOVE, ActivityAction.DELETE}

_SELECT_SHARES = select(Share).where(Share.item_id == any_(bindparam("item_ids")))


def list_shares_of(session: Session, item_ids: Iterable[UUID]) -> list[Share]:
    return list(session.scalars(_SELECT_SHARES, {"item_ids": list(item_ids)}))


def record_activity(
    session: Session,
    action: ActivityAction,
    items: Collection[FileItem],
    *,
    actor_id: UUID,
    previous_name: str | None = None,
    destination_path_ids: Sequence[UUID] = (),
) -> None:
    """Log a change to those of `items` that are inside a share, and notify the members.

    For a move, `destination_path_ids` puts the entry in the destination's log too.
    """
    path_ids_by_item = {item: {*item.path_ids, *destination_path_ids} for item in items}
    shares = list_shares_of(session, set().union(*path_ids_by_item.values()))
    shared_item_ids = {share.item_id for share in shares}
    session.add_all(
        Activity(
            item_id=item.id,
            path_ids=list(path_ids),
            item_name=item.name,
            previous_name=previous_name,
            actor_id=actor_id,
            action=action,
        )
        for item, path_ids in path_ids_by_item.items()
        if path_ids & shared_item_ids
    )
    member_ids = [share.user_id for share in shares]
    queue_event(session, EventType.SHARED_FILES_CHANGED, member_ids)
    if action in _ACCESS_ENDING_ACTIONS:
        queue_event(session, EventType.SHARES_CHANGED, member_ids)


def record_share_change(
    session: Session, action: ActivityAction, share: Share, *, actor_id: UUID
) -> None:
    """Log a change to `share`, even the deletion of the item's last one, and notify the members."""
    item = session.get_one(FileItem, share.item_id)
    notify_shared_files_changed(session, item.path_ids)
    session.add(
        Activity(
            item_id=item.id,
            path_ids=item.path_ids,
            item_name=item.name,
            actor_id=actor_id,
            action=action,
            member_email=share.email,
        )
    )


def erase_member_email(session: Session, email: str) -> None:
    """Remove a deleted account's `email` from the logs of other owners."""
    session.execute(
        update(Activity).where(Activity.member_email == email).values(member_email=None)
    )


def record_view(session: Session, item: FileItem, member_id: UUID) -> None:
    """Note that a member, not the owner, opened `item`."""
    now = get_current_time()
    # The row locks also serialize a member's concurrent views, so only one is logged.
    session.execute(
        update(Share)
        .where(Share.user_id == member_id, Share.item_id.in_(item.path_ids))
        .values(last_viewed_at=now)
    )
    is_logged = exists().where(
        Activity.item_id == item.id,
        Activity.actor_id == member_id,
        Activity.action == ActivityAction.VIEW,
        Activity.created_at > now - VIEW_INTERVAL,
    )
    if not session.scalar(select(is_logged)):
        record_activity(session, ActivityAction.VIEW, [item], actor_id=member_id)
        queue_event(session, EventType.SHARES_CHANGED, [item.owner_id])


def notify_shared_files_changed(session: Session, path_ids: Iterable[UUID]) -> None:
    """Notify the members of every share on the path of an item that has changed."""
    member_ids = [share.user_id for share in list_shares_of(session, path_ids)]
    queue_event(session, EventType.SHARED_FILES_CHANGED, member_ids)


def notify_members_within(session: Session, owner_id: UUID, root_ids: Sequence[UUID]) -> None:
    """Notify the members of every share at or below `root_ids`, whose access has just changed."""
    member_ids = session.scalars(
        select(Share.user_id)
        .join(FileItem)
        .where(Share.owner_id == owner_id, FileItem.path_ids.overlap(root_ids))
    )
    queue_event(session, EventType.SHARES_CHANGED, member_ids)
