"""Reads an owner's assets in order of local capture time."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import NaiveDatetime, TypeAdapter
from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from app.assets.lifecycle import IS_FILE_OF_RESOURCE, IS_RESOURCE_OF_ASSET
from app.database import is_any_of
from app.files.content import require_content
from app.files.schemas import FileItemResponse
from app.files.serialization import serialize_items
from app.models.asset import Asset
from app.models.asset_resource import AssetResource, ResourceRole
from app.models.file_item import FileItem
from app.pagination import Keyset, PageQuery, fetch_page
from app.photos.schemas import PhotoPage, PhotoResource, PhotoResponse
from app.schemas import SafeText

ResourceFile = tuple[ResourceRole, FileItem]

# In order of preference.
_DISPLAY_ROLES = (ResourceRole.EDITED, ResourceRole.ORIGINAL, ResourceRole.RAW)
_NEWEST_FIRST = Keyset(
    [Asset.local_captured_at, Asset.asset_key],
    TypeAdapter(tuple[NaiveDatetime, SafeText]),
    is_descending=True,
)


def is_in_timeline_of(owner_id: UUID) -> ColumnElement[bool]:
    has_display_file = exists().where(
        IS_RESOURCE_OF_ASSET,
        IS_FILE_OF_RESOURCE,
        AssetResource.role.in_(_DISPLAY_ROLES),
        FileItem.trashed_at.is_(None),
    )
    return and_(Asset.owner_id == owner_id, ~Asset.is_trashed, has_display_file)


def list_photos(session: Session, owner_id: UUID, query: PageQuery) -> PhotoPage:
    statement = select(Asset).where(is_in_timeline_of(owner_id))
    assets, next_cursor = fetch_page(session, statement, _NEWEST_FIRST, query)
    return PhotoPage(items=_serialize_assets(session, owner_id, assets), next_cursor=next_cursor)


def find_photos_by_hash(
    session: Session, owner_id: UUID, hashes: Sequence[str]
) -> list[PhotoResponse]:
    has_hash = exists().where(IS_RESOURCE_OF_ASSET, is_any_of(AssetResource.sha256, hashes))
    assets = session.scalars(select(Asset).where(is_in_timeline_of(owner_id), has_hash)).all()
    return _serialize_assets(session, owner_id, assets)


def _serialize_assets(
    session: Session, owner_id: UUID, assets: Sequence[Asset]
) -> list[PhotoResponse]:
    resources_by_key = _load_resources(session, owner_id, assets)
    # A file that was trashed between the two queries may leave an asset with nothing to show.
    display_files = {
        asset: file
        for asset in assets
        if (file := _choose_display_file(resources_by_key[asset.asset_key]))
    }
    file_responses = serialize_items(session, owner_id, list(display_files.values()))
    return [
        _build_photo(asset, file, resources_by_key[asset.asset_key])
        for asset, file in zip(display_files, file_responses, strict=True)
    ]


def _load_resources(
    session: Session, owner_id: UUID, assets: Sequence[Asset]
) -> dict[str, list[ResourceFile]]:
    """Resolve each resource to one untrashed file: the oldest intact copy of its content."""
    resource_key = (AssetResource.asset_key, AssetResource.role, AssetResource.sha256)
    rows = session.execute(
        select(AssetResource.asset_key, AssetResource.role, FileItem)
        .join(FileItem, IS_FILE_OF_RESOURCE)
        .where(
            AssetResource.owner_id == owner_id,
            is_any_of(AssetResource.asset_key, [asset.asset_key for asset in assets]),
            FileItem.trashed_at.is_(None),
        )
        .ext(distinct_on(*resource_key))
        .order_by(*resource_key, FileItem.is_corrupt, FileItem.created_at)
    )
    resources_by_key = defaultdict(list)
    for asset_key, role, file in rows:
        resources_by_key[asset_key].append((role, file))
    return resources_by_key


def _choose_display_file(resources: list[ResourceFile]) -> FileItem | None:
    files_by_role = dict(resources)
    return next((files_by_role[role] for role in _DISPLAY_ROLES if role in files_by_role), None)


def _build_photo(
    asset: Asset, display_file: FileItemResponse, resources: list[ResourceFile]
) -> PhotoResponse:
    return PhotoResponse(
        asset_key=asset.asset_key,
        captured_at=asset.captured_at,
        capture_offset_minutes=asset.capture_offset_minutes,
        local_captured_at=asset.local_captured_at,
        width=asset.width,
        height=asset.height,
        duration_ms=asset.duration_ms,
        album_names=asset.album_names,
        favorite=asset.favorite,
        file=display_file,
        resources=[
            PhotoResource(
                role=role,
                file_id=file.id,
                name=file.name,
                mime_type=file.mime_type,
                size_bytes=file.size_bytes,
                sha256=require_content(file).sha256,
                is_corrupt=file.is_corrupt,
            )
            for role, file in resources
        ],
    )
