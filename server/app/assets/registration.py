"""Creates and refreshes assets from content that is already stored."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.assets.lifecycle import mark_assets_changed
from app.assets.schemas import AssetRegistration
from app.assets.service import (
    ResourceRow,
    build_standalone_key,
    delete_assets,
    insert_resources,
    upsert_assets,
)
from app.database import is_any_of
from app.models.asset_resource import AssetResource, ResourceRole
from app.models.file_item import FileItem
from app.users.owner_lock import lock_owner


def register_assets(
    session: Session, owner_id: UUID, registrations: Sequence[AssetRegistration]
) -> None:
    """Replace each asset's metadata and resources. For a repeated key, the last entry wins."""
    owner = lock_owner(session, owner_id)
    assets = _reconcile_with_files(session, owner_id, registrations)
    if not assets:
        return
    assets_by_key = {asset.asset_key: asset for asset in assets}
    successors_by_key = {
        asset.replaces_asset_key: assets_by_key[asset.asset_key]
        for asset in assets
        if asset.replaces_asset_key is not None
    } | assets_by_key
    resources = [
        (asset_key, resource.role, resource.sha256)
        for asset_key, asset in assets_by_key.items()
        for resource in asset.resources
    ] + _list_superseded_resources(session, owner_id, successors_by_key)
    standalone_keys = [build_standalone_key(sha256) for _, _, sha256 in resources]

    delete_assets(session, owner_id, [*successors_by_key, *standalone_keys])
    upsert_assets(session, owner_id, assets_by_key)
    insert_resources(session, owner_id, resources)
    mark_assets_changed(session, owner, assets_by_key)


def _reconcile_with_files(
    session: Session, owner_id: UUID, registrations: Sequence[AssetRegistration]
) -> list[AssetRegistration]:
    """Drop the resources that have no file, and prefer the UTC offset of each original file."""
    hashes = {resource.sha256 for asset in registrations for resource in asset.resources}
    files = session.execute(
        select(FileItem.sha256, FileItem.capture_offset_minutes).where(
            FileItem.owner_id == owner_id, is_any_of(FileItem.sha256, hashes)
        )
    )
    offsets_by_hash = {file.sha256: file.capture_offset_minutes for file in files}

    assets = [registration.model_copy() for registration in registrations]
    for asset in assets:
        asset.resources = [item for item in asset.resources if item.sha256 in offsets_by_hash]
        for resource in asset.resources:
            offset = offsets_by_hash[resource.sha256]
            if resource.role == ResourceRole.ORIGINAL and offset is not None:
                asset.capture_offset_minutes = offset
    return [asset for asset in assets if asset.resources]


def _list_superseded_resources(
    session: Session, owner_id: UUID, successors_by_key: Mapping[str, AssetRegistration]
) -> list[ResourceRow]:
    """Keep older edits in the asset, so that they are trashed and locked together with it."""
    resources = session.execute(
        select(AssetResource.asset_key, AssetResource.sha256).where(
            AssetResource.owner_id == owner_id, AssetResource.asset_key.in_(successors_by_key)
        )
    )
    return [
        (successors_by_key[asset_key].asset_key, ResourceRole.OTHER, sha256)
        for asset_key, sha256 in resources
        if all(current.sha256 != sha256 for current in successors_by_key[asset_key].resources)
    ]
