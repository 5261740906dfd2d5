"""Reads the activity log, with repeated events grouped."""

from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import or_, select
from sqlalchemy.orm import Session, defer

from app.access.service import require_access
from app.activity.schemas import ActivityEntry, ActivityPage, ListActivityQuery
from app.models.activity import Activity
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
    require_access(session, user_id=user_id, item_id=query.item, role=Role.VIEWER)
    statement = (
        select(Activity)
        .where(Activity.path_ids.contains([query.item]))
        .options(defer(Activity.path_ids))
    )
    event_query = query.model_copy(update={"limit": MAX_EVENTS_PER_PAGE})
    events, next_cursor = fetch_page(session, statement, _NEWEST_FIRST, event_query)
    groups = _group_events(events)
    if len(groups) > query.limit:
        groups = groups[: query.limit]
        next_cursor = _NEWEST_FIRST.encode_cursor_after(groups[-1][-1])

    actor_emails = get_emails(session, {group[0].actor_id for group in groups})
    member_emails = _get_member_emails(session, user_id, {group[0].share_id for group in groups})
    entries = [
        _build_entry(
            group,
            actor_email=actor_emails.get(group[0].actor_id),
            member_email=member_emails.get(group[0].share_id),
        )
        for group in groups
    ]
    return ActivityPage(items=entries, next_cursor=next_cursor)


def _get_member_emails(
    session: Session, user_id: UUID, share_ids: set[UUID | None]
) -> dict[UUID | None, str]:
    """Map each of `share_ids` that `user_id` may see to its member's address."""
    is_visible = or_(Share.owner_id == user_id, Share.user_id == user_id)
    shares = session.scalars(select(Share).where(Share.id.in_(share_ids), is_visible))
    return {share.id: share.email for share in shares}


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
        and later.share_id == earlier.share_id
        and later.created_at - earlier.created_at <= MAX_GAP_WITHIN_GROUP
    )


def _build_entry(
    group: list[Activity], *, actor_email: str | None, member_email: str | None
) -> ActivityEntry:
    latest = group[0]
    return ActivityEntry(
        id=latest.id,
        action=latest.action,
        actor_email=actor_email,
        member_email=member_email,
        item_id=latest.item_id,
        item_name=latest.item_name,
        previous_name=latest.previous_name,
        item_count=len({event.item_id for event in group}),
        event_count=len(group),
        at=latest.created_at,
    )
