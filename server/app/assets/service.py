"""Records which files form one photo or video. Callers hold the owner lock.

Backup names its assets. Any other image or video gets a standalone asset, keyed by its hash, which
is dropped as soon as a named asset includes that hash. Each photo therefore appears once.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.assets.lifecycle import IS_RESOURCE_OF_ASSET, untrash_assets
from app.assets.schemas import AssetMetadata, CaptureMetadata, MediaMetadata
from app.clock import get_current_time
from app.database import is_any_of
from app.models.asset import Asset
from app.models.asset_resource import AssetResource, ResourceRole
from app.models.file_item import FileCategory, FileItem
from app.users.owner_lock import LockedOwner

# An asset key, a role and a SHA-256.
ResourceRow = tuple[str, ResourceRole, str]

_TIMELINE_CATEGORIES = (FileCategory.IMAGE, FileCategory.VIDEO)
# The offset is left out: see apply_extracted_metadata.
_REFRESHED_COLUMNS = sorted(
    {*AssetMetadata.model_fields, "is_trashed"} - {"capture_offset_minutes"}
)
_UPSERT_ASSET = insert(Asset).on_conflict_do_update(
    index_elements=[Asset.owner_id, Asset.asset_key],
    set_={name: insert(Asset).excluded[name] for name in _REFRESHED_COLUMNS},
)
_INSERT_RESOURCE = insert(AssetResource).on_conflict_do_nothing()
_DELETE_ASSETS = delete(Asset).where(
    Asset.owner_id == bindparam("owner_id"), Asset.asset_key.in_(bindparam("asset_keys"))
)


@dataclass(frozen=True)
class NewContent:
    """What a file has just received."""

    sha256: str
    category: FileCategory
    media: MediaMetadata

    @property
    def asset_key(self) -> str:
        return self.media.asset_key or build_standalone_key(self.media.still_sha256 or self.sha256)


def attach_contents_to_assets(
    session: Session, owner_id: UUID, contents: Sequence[NewContent]
) -> None:
    if named := [content for content in contents if content.media.asset_key is not None]:
        delete_assets(session, owner_id, [build_standalone_key(item.sha256) for item in named])
        _insert_contents(session, owner_id, named)
    if unnamed := [
        content
        for content in contents
        if content.media.asset_key is None and content.category in _TIMELINE_CATEGORIES
    ]:
        _attach_unnamed_contents(session, owner_id, unnamed)


def apply_extracted_metadata(
    session: Session, owner: LockedOwner, file: FileItem, metadata: CaptureMetadata
) -> None:
    """Store metadata that was read from the bytes of `file`.

    Values from the phone are kept, except the UTC offset: a phone knows only its current time zone.
    """
    values = {
        field: value
        for field, value in metadata.model_dump(exclude_none=True).items()
        if getattr(file, field) is None or field == "capture_offset_minutes"
    }
    if not values or file.sha256 is None:
        return
    for field, value in values.items():
        setattr(file, field, value)
    file.change_sequence = owner.change_sequence
    is_original_of_asset = and_(
        IS_RESOURCE_OF_ASSET,
        AssetResource.owner_id == owner.id,
        AssetResource.sha256 == file.sha256,
        AssetResource.role == ResourceRole.ORIGINAL,
    )
    if metadata.capture_offset_minutes is not None:
        offset = {Asset.capture_offset_minutes: metadata.capture_offset_minutes}
        session.execute(update(Asset).where(is_original_of_asset).values(offset))
    is_standalone = Asset.asset_key == build_standalone_key(file.sha256)
    session.execute(update(Asset).where(Asset.owner_id == owner.id, is_standalone).values(values))


def build_standalone_key(sha256: str) -> str:
    return f"file:{sha256}"


def upsert_assets(
    session: Session, owner_id: UUID, metadata_by_key: Mapping[str, AssetMetadata]
) -> None:
    rows = [
        {
            **metadata.model_dump(include=set(AssetMetadata.model_fields)),
            "owner_id": owner_id,
            "asset_key": asset_key,
            "captured_at": metadata.captured_at or get_current_time(),
        }
        for asset_key, metadata in metadata_by_key.items()
    ]
    session.connection().execute(_UPSERT_ASSET, rows)


def insert_resources(session: Session, owner_id: UUID, resources: list[ResourceRow]) -> None:
    rows = [
        {"owner_id": owner_id, "asset_key": asset_key, "role": role, "sha256": sha256}
        for asset_key, role, sha256 in resources
    ]
    session.connection().execute(_INSERT_RESOURCE, rows)


def delete_assets(session: Session, owner_id: UUID, asset_keys: list[str]) -> None:
    session.connection().execute(_DELETE_ASSETS, {"owner_id": owner_id, "asset_keys": asset_keys})


def _attach_unnamed_contents(
    session: Session, owner_id: UUID, contents: Sequence[NewContent]
) -> None:
    """Show the assets that include the contents already, and give the rest standalone assets."""
    is_matching_resource = and_(
        AssetResource.owner_id == owner_id,
        is_any_of(AssetResource.sha256, [content.sha256 for content in contents]),
    )
    known_hashes = set(session.scalars(select(AssetResource.sha256).where(is_matching_resource)))
    if known_hashes:
        untrash_assets(session, owner_id, is_matching_resource)
    new_contents = [content for content in contents if content.sha256 not in known_hashes]
    if originals := [content for content in new_contents if not content.media.still_sha256]:
        _insert_contents(session, owner_id, originals)
    if live_videos := [content for content in new_contents if content.media.still_sha256]:
        _insert_live_videos(session, owner_id, live_videos)


def _insert_live_videos(session: Session, owner_id: UUID, videos: Sequence[NewContent]) -> None:
    """Leave each asset's metadata to its still image, which may arrive before or after."""
    metadata_by_key = {video.asset_key: video.media for video in videos}
    is_existing = and_(Asset.owner_id == owner_id, Asset.asset_key.in_(metadata_by_key))
    for asset_key in session.scalars(select(Asset.asset_key).where(is_existing)):
        del metadata_by_key[asset_key]
    if metadata_by_key:
        upsert_assets(session, owner_id, metadata_by_key)
    resources = [(video.asset_key, ResourceRole.LIVE_VIDEO, video.sha256) for video in videos]
    insert_resources(session, owner_id, resources)


def _insert_contents(session: Session, owner_id: UUID, contents: Sequence[NewContent]) -> None:
    upsert_assets(session, owner_id, {content.asset_key: content.media for content in contents})
    resources = [(item.asset_key, item.media.resource_role, item.sha256) for item in contents]
    insert_resources(session, owner_id, resources)
