"""The feed of changes to an owner's own tree, in commit order."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select, tuple_
from sqlalchemy.orm import Session

from app.changes.schemas import Change, ChangePage
from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.files.serialization import serialize_items
from app.models.file_item import FileItem
from app.models.item_tombstone import ItemTombstone
from app.models.user import User
from app.pagination import PageQuery, decode_cursor, encode_cursor
from app.schemas import NonNegativeInt53, Timestamp

CURSOR_LIFETIME = timedelta(days=60)
# The margin covers a tombstone that committed after a cursor but has an earlier timestamp.
TOMBSTONE_RETENTION = CURSOR_LIFETIME + timedelta(days=1)

_MAX_UUID = UUID(int=2**128 - 1)

# A change sequence and an item id.
Position = tuple[NonNegativeInt53, UUID]


class Cursor(NamedTuple):
    position: Position
    # The client needs no tombstone from before this time.
    synchronized_at: Timestamp


_CURSOR_TYPE = TypeAdapter(Cursor)


def get_latest_cursor(session: Session, owner_id: UUID) -> Cursor:
    change_sequence = session.get_one(User, owner_id).change_sequence
    return Cursor((change_sequence, _MAX_UUID), get_current_time())


def list_changes(session: Session, owner_id: UUID, query: PageQuery) -> ChangePage:
    # Both queries stop at `latest`, so a commit between them cannot leave a gap.
    latest = get_latest_cursor(session, owner_id)
    start = _resolve_cursor(query.cursor, latest)
    bounds = (start.position, latest.position)
    changes_by_position = {
        **_load_item_changes(session, owner_id, bounds, query.limit + 1),
        **_load_tombstones(session, owner_id, bounds, query.limit + 1),
    }
    positions = sorted(changes_by_position)[: query.limit]
    has_more = len(changes_by_position) > query.limit
    next_cursor = Cursor(positions[-1], start.synchronized_at) if has_more else latest
    return ChangePage(
        items=[changes_by_position[position] for position in positions],
        next_cursor=encode_cursor(next_cursor),
        has_more=has_more,
    )


def delete_expired_tombstones(session: Session) -> None:
    cutoff = get_current_time() - TOMBSTONE_RETENTION
    session.execute(delete(ItemTombstone).where(ItemTombstone.created_at < cutoff))


def _resolve_cursor(encoded_cursor: str | None, latest: Cursor) -> Cursor:
    if not encoded_cursor:
        return Cursor((0, _MAX_UUID), latest.synchronized_at)
    cursor = decode_cursor(encoded_cursor, _CURSOR_TYPE)
    is_too_old = latest.synchronized_at - cursor.synchronized_at > CURSOR_LIFETIME
    # A cursor is ahead of the feed after the database has been restored from a backup.
    if is_too_old or cursor.position > latest.position:
        raise ApiError(ErrorCode.CURSOR_EXPIRED, "cursor has expired. Start again without one.")
    return cursor


def _load_item_changes(
    session: Session, owner_id: UUID, bounds: tuple[Position, Position], limit: int
) -> dict[Position, Change]:
    after, through = bounds
    position = tuple_(FileItem.change_sequence, FileItem.id)
    items = session.scalars(
        select(FileItem)
        .where(FileItem.owner_id == owner_id, position > after, position <= through)
        .order_by(FileItem.change_sequence, FileItem.id)
        .limit(limit)
    ).all()
    return {
        (item.change_sequence, item.id): Change(item_id=item.id, item=response, sha256=item.sha256)
        for item, response in zip(items, serialize_items(session, owner_id, items), strict=True)
    }


def _load_tombstones(
    session: Session, owner_id: UUID, bounds: tuple[Position, Position], limit: int
) -> dict[Position, Change]:
    after, through = bounds
    position = tuple_(ItemTombstone.change_sequence, ItemTombstone.item_id)
    rows = session.scalars(
        select(ItemTombstone)
        .where(ItemTombstone.owner_id == owner_id, position > after, position <= through)
        .order_by(ItemTombstone.change_sequence, ItemTombstone.item_id)
        .limit(limit)
    )
    return {
        (row.change_sequence, row.item_id): Change(
            item_id=row.item_id, item=None, sha256=row.sha256
        )
        for row in rows
    }
