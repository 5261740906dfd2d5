"""Trashes and restores whole assets."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, exists, or_, select, update
from sqlalchemy.orm import Session, aliased

from app.assets.lifecycle import IS_FILE_OF_RESOURCE, IS_RESOURCE_OF_ASSET, mark_assets_changed
from app.models.asset import Asset
from app.models.asset_resource import AssetResource
from app.models.file_item import FileItem
from app.trash.restore import restore_items
from app.trash.service import trash_items
from app.users.owner_lock import LockedOwner, lock_owner


def trash_photos(session: Session, owner_id: UUID, asset_keys: Collection[str]) -> None:
    """Hide the assets and trash their files. A file of several assets goes with the last one."""
    _set_trashed(session, lock_owner(session, owner_id), asset_keys, is_trashed=True)
    serves_other_asset = exists().where(
        IS_FILE_OF_RESOURCE, IS_RESOURCE_OF_ASSET, ~Asset.is_trashed
    )
    file_ids = session.scalars(
        _select_file_ids(owner_id, asset_keys).where(
            FileItem.trashed_at.is_(None), ~serves_other_asset
        )
    ).all()
    trash_items(session, user_id=owner_id, item_ids=file_ids)


def restore_photos(session: Session, owner_id: UUID, asset_keys: Collection[str]) -> None:
    """Undo `trash_photos`. Identical copies that were trashed earlier stay in the trash."""
    _set_trashed(session, lock_owner(session, owner_id), asset_keys, is_trashed=False)
    copy = aliased(FileItem)
    has_later_copy = exists().where(
        copy.owner_id == owner_id,
        copy.sha256 == FileItem.sha256,
        or_(copy.trashed_at.is_(None), copy.trashed_at > FileItem.trashed_at),
    )
    file_ids = session.scalars(
        _select_file_ids(owner_id, asset_keys).where(
            FileItem.trashed_at.is_not(None), ~has_later_copy
        )
    ).all()
    restore_items(session, user_id=owner_id, item_ids=file_ids)


def _set_trashed(
    session: Session, owner: LockedOwner, asset_keys: Collection[str], *, is_trashed: bool
) -> None:
    session.execute(
        update(Asset)
        .where(Asset.owner_id == owner.id, Asset.asset_key.in_(asset_keys))
        .values(is_trashed=is_trashed)
    )
    mark_assets_changed(session, owner, asset_keys)


def _select_file_ids(owner_id: UUID, asset_keys: Collection[str]) -> Select[UUID]:
    hashes = select(AssetResource.sha256).where(
        AssetResource.owner_id == owner_id, AssetResource.asset_key.in_(asset_keys)
    )
    return select(FileItem.id).where(FileItem.owner_id == owner_id, FileItem.sha256.in_(hashes))
