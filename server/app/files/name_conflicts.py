"""Numbers the names that are in use, with one query for any number of names and folders."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, bindparam, func, select, true, union_all
from sqlalchemy.orm import Session

from app.files.names import build_name_key, build_numbered_name
from app.models.file_item import FileItem, ItemKind

MAX_NUMBER_DIGITS = 9

_KEY_RANGES = (
    func.unnest(
        bindparam("parent_ids", type_=ARRAY(Uuid)),
        bindparam("first_keys", type_=ARRAY(Text)),
        bindparam("last_keys", type_=ARRAY(Text)),
    )
    .table_valued("parent_id", "first_key", "last_key")
    .render_derived()
)
_SELECT_IN_RANGE = (
    select(FileItem.parent_id, FileItem.name_key, FileItem.kind)
    .where(
        FileItem.owner_id == bindparam("owner_id"),
        FileItem.name_key.between(_KEY_RANGES.c.first_key, _KEY_RANGES.c.last_key),
        FileItem.trashed_at.is_(None),
    )
    # Makes PostgreSQL choose the name index even before it has statistics for the owner.
    .order_by(FileItem.parent_id, FileItem.name_key)
    .correlate(_KEY_RANGES)
)
# The root has its own branch, since no index serves IS NOT DISTINCT FROM.
_CHILDREN_IN_RANGE = union_all(
    _SELECT_IN_RANGE.where(FileItem.parent_id == _KEY_RANGES.c.parent_id),
    _SELECT_IN_RANGE.where(FileItem.parent_id.is_(None), _KEY_RANGES.c.parent_id.is_(None)),
).lateral()
_SELECT_CHILDREN = select(_CHILDREN_IN_RANGE).join_from(_KEY_RANGES, _CHILDREN_IN_RANGE, true())


class ChildName(NamedTuple):
    parent_id: UUID | None
    name: str


def resolve_name_conflicts(
    session: Session,
    owner_id: UUID,
    requested_names: Sequence[ChildName],
    *,
    conflicting_kinds: Collection[ItemKind] = tuple(ItemKind),
) -> list[str]:
    """Number each name that an earlier one, or a child of those kinds, has in the same parent."""
    used_keys = _load_used_keys(session, owner_id, requested_names, conflicting_kinds)
    last_numbers: dict[ChildName, int] = defaultdict(lambda: 1)
    names = []
    for requested in requested_names:
        parent_id, name = requested
        while (parent_id, build_name_key(name)) in used_keys:
            last_numbers[requested] += 1
            name = build_numbered_name(requested.name, last_numbers[requested])
        used_keys.add((parent_id, build_name_key(name)))
        names.append(name)
    return names


def _load_used_keys(
    session: Session, owner_id: UUID, names: Sequence[ChildName], kinds: Collection[ItemKind]
) -> set[tuple[UUID | None, str]]:
    """Return the parent id and key of each child that has one of `names`, numbered or not."""
    key_ranges = [
        (parent_id, first_key, last_key)
        for parent_id, name in set(names)
        for first_key, last_key in _build_key_ranges(name)
    ]
    parameters = {
        "owner_id": owner_id,
        "parent_ids": [parent_id for parent_id, _, _ in key_ranges],
        "first_keys": [first_key for _, first_key, _ in key_ranges],
        "last_keys": [last_key for _, _, last_key in key_ranges],
    }
    children = session.execute(_SELECT_CHILDREN, parameters)
    return {(child.parent_id, child.name_key) for child in children if child.kind in kinds}


def _build_key_ranges(name: str) -> set[tuple[str, str]]:
    """Return inclusive ranges that cover the keys of `name` and of all its numbered variants."""
    key = build_name_key(name)
    key_ranges = {(key, key)}
    # Each further digit truncates the stem of a long name by another byte.
    for exponent in range(MAX_NUMBER_DIGITS):
        stem_key, _, _ = build_name_key(build_numbered_name(name, 10**exponent)).rpartition(" (")
        # ")" is the code point after "(".
        key_ranges.add((f"{stem_key} (", f"{stem_key} )"))
    return key_ranges
