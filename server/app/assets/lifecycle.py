"""Keeps assets in step with their files. Callers hold the owner lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, update
from sqlalchemy.orm import Session

from app.database import is_any_of
from app.models.asset import Asset
from app.models.asset_resource import AssetResource
from app.models.file_item import FileItem
from app.users.owner_lock import LockedOwner

IS_RESOURCE_OF_ASSET = and_(
    AssetResource.owner_id == Asset.owner_id, AssetResource.asset_key == Asset.asset_key
)
IS_FILE_OF_RESOURCE = and_(
    FileItem.owner_id == AssetResource.owner_id, FileItem.sha256 == AssetResource.sha256
)


def untrash_assets(session: Session, owner_id: UUID, condition: ColumnElement[bool]) -> None:
    """Show every asset that includes a matching file."""
    session.connection().execute(
        update(Asset)
        .where(Asset.owner_id == owner_id, Asset.is_trashed)
        .where(IS_RESOURCE_OF_ASSET, IS_FILE_OF_RESOURCE, condition)
        .values(is_trashed=False)
    )


def delete_orphaned_assets(session: Session, owner_id: UUID, hashes: Collection[str]) -> None:
    """Delete the resources with `hashes` that have no file left, and assets with no resource."""
    asset_keys = session.scalars(
        delete(AssetResource)
        .where(
            AssetResource.owner_id == owner_id,
            is_any_of(AssetResource.sha256, hashes),
            ~exists().where(IS_FILE_OF_RESOURCE),
        )
        .returning(AssetResource.asset_key)
        .execution_options(synchronize_session=False)
    ).all()
    session.execute(
        delete(Asset)
        .where(
            Asset.owner_id == owner_id,
            is_any_of(Asset.asset_key, asset_keys),
            ~exists().where(IS_RESOURCE_OF_ASSET),
        )
        .execution_options(synchronize_session=False)
    )


def mark_assets_changed(session: Session, owner: LockedOwner, asset_keys: Collection[str]) -> None:
    """Put the assets' files in the change feed, through which other devices learn of assets."""
    session.connection().execute(
        update(FileItem)
        .where(
            IS_FILE_OF_RESOURCE,
            AssetResource.owner_id == owner.id,
            is_any_of(AssetResource.asset_key, asset_keys),
        )
        .values(change_sequence=owner.change_sequence)
    )
