import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from app.models.asset_resource import ResourceRole
from app.schemas import (
    MAX_BATCH_SIZE,
    ApiModel,
    NonNegativeInt32,
    NonNegativeInt53,
    Sha256,
    Timestamp,
)

MAX_UTC_OFFSET_MINUTES = 18 * 60


def _sanitize_album_name(name: str) -> str:
    """Drop what PostgreSQL cannot store, since an album's name must never fail a backup."""
    return re.sub(r"[\x00\ud800-\udfff]", "", name)


AssetKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:+-]{1,200}$")]
AlbumName = Annotated[str, AfterValidator(_sanitize_album_name)]
UtcOffsetMinutes = Annotated[int, Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)]


class CaptureMetadata(ApiModel):
    captured_at: Timestamp | None = None
    capture_offset_minutes: UtcOffsetMinutes | None = None
    """Minutes east of UTC at the place of capture: -300 for UTC-5."""
    width: NonNegativeInt32 | None = None
    height: NonNegativeInt32 | None = None
    duration_ms: NonNegativeInt53 | None = None


class AssetMetadata(CaptureMetadata):
    album_names: list[AlbumName] = Field(default_factory=list, max_length=MAX_BATCH_SIZE)
    favorite: bool = False


class MediaMetadata(AssetMetadata):
    """What the phone knows about an uploaded photo or video."""

    asset_key: AssetKey | None = None
    """Files with the same key form one asset. Without it, the file is an asset by itself."""
    resource_role: ResourceRole = ResourceRole.ORIGINAL
    still_sha256: Sha256 | None = None
    """For the video of a Live Photo that has no `assetKey`: the hash of its still image."""


class ResourceRegistration(ApiModel):
    role: ResourceRole
    sha256: Sha256


class AssetRegistration(AssetMetadata):
    asset_key: AssetKey
    replaces_asset_key: AssetKey | None = None
    """The key that this asset had before an edit. That asset is merged into this one."""
    resources: Annotated[list[ResourceRegistration], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class RegisterAssetsRequest(ApiModel):
    assets: Annotated[list[AssetRegistration], Field(max_length=MAX_BATCH_SIZE)]
