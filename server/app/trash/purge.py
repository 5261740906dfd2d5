"""Deletes items permanently."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, literal, null, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.assets.lifecycle import delete_orphaned_assets
from app.clock import get_current_time
from app.database import is_any_of
from app.events.schemas import EventType
from app.events.service import queue_event
from app.files.subtrees import move_to_root
from app.models.file_item import TRASH_RETENTION, FileItem, ItemKind
from app.models.file_version import FileVersion
from app.models.hash_tombstone import HashTombstone
from app.models.item_tombstone import ItemTombstone
from app.models.share import Share
from app.models.upload_alias import UploadAlias
from app.objects.purge_holds import is_purge_held
from app.objects.service import queue_object_deletions
from app.trash.schemas import PurgeResult
from app.trash.service import IS_TRASH_ROOT
from app.users.owner_lock import LockedOwner, lock_owner
from app.versions.service import delete_versions


def is_trash_expired() -> ColumnElement[bool]:
    return and_(IS_TRASH_ROOT, FileItem.trashed_at <= get_current_time() - TRASH_RETENTION)


def purge_trash(session: Session, owner_id: UUID, *conditions: ColumnElement[bool]) -> PurgeResult:
    """Purge the owner's matching trash roots, except those that contain a held file."""
    owner = lock_owner(session, owner_id)
    is_owned = FileItem.owner_id == owner_id
    root_ids = set(session.scalars(select(FileItem.id).where(is_owned, IS_TRASH_ROOT, *conditions)))
    held_ids = root_ids.intersection(
        session.scalars(select(FileItem.trash_root_id).where(is_owned, is_purge_held()))
    )
    purged_ids = root_ids - held_ids
    purge_items(session, owner, is_any_of(FileItem.trash_root_id, purged_ids))
    return PurgeResult(purged_count=len(purged_ids), held_count=len(held_ids))


def purge_items(
    session: Session,
    owner: LockedOwner,
    condition: ColumnElement[bool],
    *,
    keep_hashes: bool = True,
) -> None:
    """Delete the owner's matching items with their objects, versions, shares and activity.

    `condition` must match the children of each folder that it matches, except those that were
    trashed separately, which move to the root. With `keep_hashes`, each file leaves a hash
    tombstone; without it, no tombstone of any kind keeps the file's hash.
    """
    is_purged = and_(FileItem.owner_id == owner.id, condition)
    move_to_root(session, owner, _list_surviving_child_ids(session, owner, is_purged))
    member_ids = session.scalars(select(Share.user_id).join(FileItem).where(is_purged))
    queue_event(session, EventType.SHARES_CHANGED, member_ids)
    delete_versions(session, owner, FileVersion.file_id.in_(select(FileItem.id).where(is_purged)))
    _insert_tombstones(session, owner, is_purged, keep_hashes=keep_hashes)

    items = session.execute(
        delete(FileItem)
        .where(is_purged)
        .returning(FileItem.object_key, FileItem.size_bytes, FileItem.sha256)
        .execution_options(synchronize_session=False)
    ).all()
    owner.used_bytes -= sum(item.size_bytes for item in items)
    queue_object_deletions(session, [item.object_key for item in items if item.object_key])
    hashes = {item.sha256 for item in items if item.sha256}
    delete_orphaned_assets(session, owner.id, hashes)
    if not keep_hashes:
        _erase_hashes_from_tombstones(session, owner.id, hashes)


def _list_surviving_child_ids(
    session: Session, owner: LockedOwner, is_purged: ColumnElement[bool]
) -> Sequence[UUID]:
    """Return the trash roots that are not purged, but whose parent is."""
    folder_ids = session.scalars(
        select(FileItem.id).where(is_purged, FileItem.kind == ItemKind.FOLDER)
    )
    return session.scalars(
        select(FileItem.id).where(
            FileItem.owner_id == owner.id,
            IS_TRASH_ROOT,
            is_any_of(FileItem.parent_id, folder_ids),
            ~is_purged,
        )
    ).all()


def _insert_tombstones(
    session: Session, owner: LockedOwner, is_purged: ColumnElement[bool], *, keep_hashes: bool
) -> None:
    """Insert in primary key order, which visits each index page once."""
    item_rows = (
        select(
            FileItem.owner_id,
            literal(owner.change_sequence),
            FileItem.id,
            FileItem.sha256 if keep_hashes else null(),
        )
        .where(is_purged)
        .order_by(FileItem.id)
    )
    item_columns = ["owner_id", "change_sequence", "item_id", "sha256"]
    session.execute(insert(ItemTombstone).from_select(item_columns, item_rows))
    # An upload that repaired a file has its own id, and its repeat would store the content again.
    alias_rows = (
        select(FileItem.owner_id, literal(owner.change_sequence), UploadAlias.upload_id, null())
        .join_from(UploadAlias, FileItem)
        .where(is_purged)
    )
    session.execute(insert(ItemTombstone).from_select(item_columns, alias_rows))
    if keep_hashes:
        hash_rows = (
            select(FileItem.owner_id, FileItem.sha256)
            .where(is_purged, FileItem.kind == ItemKind.FILE)
            .order_by(FileItem.sha256)
        )
        statement = insert(HashTombstone).from_select(["owner_id", "sha256"], hash_rows)
        session.execute(statement.on_conflict_do_nothing())


def _erase_hashes_from_tombstones(session: Session, owner_id: UUID, hashes: set[str]) -> None:
    """Cover identical copies that were purged earlier."""
    session.execute(
        delete(HashTombstone).where(
            HashTombstone.owner_id == owner_id, is_any_of(HashTombstone.sha256, hashes)
        )
    )
    session.execute(
        update(ItemTombstone)
        .where(ItemTombstone.owner_id == owner_id, is_any_of(ItemTombstone.sha256, hashes))
        .values(sha256=None)
    )
