"""Reads the activity log, with repeated events grouped."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Session, defer

from app.access.service import require_access
from app.activity.schemas import ActivityEntry, ActivityPage, ListActivityQuery
from app.models.activity import Activity
from app.models.file_item import FileItem
from app.models.share import Role, Share
from app.pagination import Keyset, fetch_page
from app.schemas import Timestamp
from app.users.service import get_emails

MAX_GAP_WITHIN_GROUP = timedelta(hours=1)
# Bounds the cost of a page. A longer run of events continues as a new group on the next page.
MAX_EVENTS_PER_PAGE = 2000

_NEWEST_FIRST = Keyset(
    [Activity.created_at, Activity.id], TypeAdapter(tuple[Timestamp, UUID]), is_descending=True
)


def list_activity(session: Session, user_id: UUID, query: ListActivityQuery) -> ActivityPage:
    item = require_access(session, user_id=user_id, item_id=query.item, role=Role.VIEWER)
    is_owner = item.owner_id == user_id
    statement = (
        select(Activity)
        .where(Activity.path_ids.contains([query.item]))
        .options(defer(Activity.path_ids))
    )
    if not is_owner:
        # Earlier events can name items that were taken out before the member was invited.
        statement = statement.where(Activity.created_at >= _select_invitation_time(user_id, item))
    event_query = query.model_copy(update={"limit": MAX_EVENTS_PER_PAGE})
    events, next_cursor = fetch_page(session, statement, _NEWEST_FIRST, event_query)
    groups = _group_events(events)
    if len(groups) > query.limit:
        groups = groups[: query.limit]
        next_cursor = _NEWEST_FIRST.encode_cursor_after(groups[-1][-1])

    emails = get_emails(session, {user_id, *(group[0].actor_id for group in groups)})
    entries = [
        _build_entry(
            group,
            actor_email=emails.get(group[0].actor_id),
            is_member_visible=is_owner or group[0].member_email == emails.get(user_id),
        )
        for group in groups
    ]
    return ActivityPage(items=entries, next_cursor=next_cursor)


def _select_invitation_time(member_id: UUID, item: FileItem) -> ScalarSelect[datetime]:
    return (
        select(func.min(Share.created_at))
        .where(Share.user_id == member_id, Share.item_id.in_(item.path_ids))
        .scalar_subquery()
    )


def _group_events(events: list[Activity]) -> list[list[Activity]]:
    groups: list[list[Activity]] = []
    for event in events:
        if groups and _is_repetition(later=groups[-1][-1], earlier=event):
            groups[-1].append(event)
        else:
            groups.append([event])
    return groups


def _is_repetition(*, later: Activity, earlier: Activity) -> bool:
    return (
        later.actor_id == earlier.actor_id
        and later.action == earlier.action
        and later.member_email == earlier.member_email
        and later.created_at - earlier.created_at <= MAX_GAP_WITHIN_GROUP
    )


def _build_entry(
    group: list[Activity], *, actor_email: str | None, is_member_visible: bool
) -> ActivityEntry:
    latest = group[0]
    return ActivityEntry(
        id=latest.id,
        action=latest.action,
        actor_email=actor_email,
        member_email=latest.member_email if is_member_visible else None,
        item_id=latest.item_id,
        item_name=latest.item_name,
        previous_name=latest.previous_name,
        item_count=len({event.item_id for event in group}),
        event_count=len(group),
        at=latest.created_at,
    )
