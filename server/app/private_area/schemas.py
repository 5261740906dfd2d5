"""Keys, names, types and thumbnails are encrypted on the phone and opaque to the server."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from app.models.file_item import ItemKind
from app.pagination import Page, PageQuery, PageSize
from app.schemas import MAX_BATCH_SIZE, ApiModel, Sha256

Base64Text = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/]+={0,2}$")]
KeyMaterial = Annotated[Base64Text, Field(min_length=22, max_length=512)]
EncryptedMetadata = Annotated[Base64Text, Field(max_length=16_384)]
EncryptedThumbnail = Annotated[Base64Text, Field(max_length=262_144)]


class KdfParams(ApiModel):
    algorithm: Literal["argon2id"]
    memory_kib: Annotated[int, Field(ge=65_536, le=1_048_576)]
    passes: Annotated[int, Field(ge=3, le=64)]
    parallelism: Annotated[int, Field(ge=1, le=16)]


class PassphraseCredentials(ApiModel):
    salt: KeyMaterial
    kdf_params: KdfParams
    proof: KeyMaterial
    """The derived key that proves the passphrase. It is not the key that wraps the master key."""
    wrapped_master_key: KeyMaterial


class CreateLockRequest(PassphraseCredentials):
    id: UUID = Field(default_factory=uuid4)


class ChangePassphraseRequest(PassphraseCredentials):
    current_proof: KeyMaterial


class UnlockRequest(ApiModel):
    proof: KeyMaterial


class UnlockResponse(ApiModel):
    lock_id: UUID
    wrapped_master_key: str
    access_token: str
    """Send as X-Private-Token. It is valid for this device only."""
    expires_at: datetime


class LockResponse(ApiModel):
    id: UUID
    salt: str
    kdf_params: KdfParams
    reset_at: datetime | None


class LockStatusResponse(ApiModel):
    lock: LockResponse | None
    """Null until a passphrase is set."""


class LockedUploadFields(ApiModel):
    lock_id: UUID
    """The lock whose master key wraps `wrappedKey`."""
    wrapped_key: KeyMaterial
    encrypted_metadata: EncryptedMetadata
    encrypted_thumbnail: EncryptedThumbnail | None = None


class CreateLockedFolderRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    parent_id: UUID | None = None
    wrapped_key: KeyMaterial
    encrypted_metadata: EncryptedMetadata


class UpdateLockedItemRequest(ApiModel):
    encrypted_metadata: EncryptedMetadata


class LockedItemResponse(ApiModel):
    id: UUID
    parent_id: UUID | None
    kind: ItemKind
    wrapped_key: str
    encrypted_metadata: str
    has_thumbnail: bool
    size_bytes: int
    sha256: str | None
    """The hash of the ciphertext."""
    is_corrupt: bool
    source_id: UUID | None
    """The plaintext file, for as long as it has not been purged."""
    trashed_at: datetime | None
    created_at: datetime


class LockedItemPage(Page[LockedItemResponse]):
    pass


class LockedPageQuery(PageQuery):
    # The phone reads every page before it can sort by name, so pages are larger than elsewhere.
    limit: PageSize = 500


class ListLockedItemsQuery(LockedPageQuery):
    parent: UUID | None = None


class LockedThumbnailResponse(ApiModel):
    encrypted_thumbnail: str | None


class PlaintextFile(ApiModel):
    id: UUID
    sha256: Sha256
    """The hash of the content that was encrypted."""
    exclude_from_backup: bool = False
    """Set when a copy stays on the phone. Photos and videos are always excluded."""


class PurgePlaintextRequest(ApiModel):
    files: list[PlaintextFile] = Field(default_factory=list, max_length=MAX_BATCH_SIZE)
    folder_ids: list[UUID] = Field(default_factory=list, max_length=MAX_BATCH_SIZE)


class PurgePlaintextResponse(ApiModel):
    remaining_ids: list[UUID]
    """Files that changed, lack a locked copy or are held by a cleanup, and non-empty folders."""
