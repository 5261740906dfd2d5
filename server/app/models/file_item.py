from collections.abc import Mapping
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Uuid,
    column,
    func,
    select,
    table,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from app.clock import get_current_time
from app.models.base import BINARY_TEXT, Base, CreatedAt, PrimaryKey

TRASH_RETENTION = timedelta(days=30)


class ItemKind(StrEnum):
    FOLDER = "folder"
    FILE = "file"


class FileCategory(StrEnum):
    FOLDER = "folder"
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    PDF = "pdf"
    DOCUMENT = "document"
    ARCHIVE = "archive"
    OTHER = "other"


class ThumbnailState(StrEnum):
    UNAVAILABLE = "unavailable"
    PENDING = "pending"
    READY = "ready"


_NOT_TRASHED = text("trashed_at IS NULL")
# In kilobytes. Every lookup scans a GIN index's whole pending list, by default up to 4 MB.
_GIN_OPTIONS = {"gin_pending_list_limit": 128}
_PARENT = table("file_items", column("id"), column("folder_path_ids")).alias("parent_folder")


def _create_listing_index(sort_column: str) -> Index:
    # `kind` leads, so that the planner cannot pick this index for a name lookup in a new folder.
    columns = ("kind", "owner_id", "parent_id", sort_column, "id")
    return Index(f"ix_file_items_listing_{sort_column}", *columns, postgresql_where=_NOT_TRASHED)


class FileItem(Base):
    """A file or folder. Write to it only under its owner's lock (app.users.owner_lock)."""

    __tablename__ = "file_items"
    __table_args__ = (
        Index(
            "ix_file_items_sibling_name",
            "owner_id",
            "parent_id",
            "name_key",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=_NOT_TRASHED,
        ),
        _create_listing_index("sort_key"),
        _create_listing_index("updated_at"),
        _create_listing_index("size_bytes"),
        Index(None, "owner_id", "updated_at", "id", postgresql_where=_NOT_TRASHED),
        Index(None, "owner_id", "trashed_at", "id", postgresql_where=text("trash_root_id = id")),
        Index(None, "trash_root_id", postgresql_where=text("trash_root_id IS NOT NULL")),
        # The included columns let duplicates be totaled from the index alone.
        Index(None, "owner_id", "sha256", postgresql_include=["size_bytes", "trashed_at"]),
        Index(None, "owner_id", "change_sequence", "id"),
        Index(
            None,
            "folder_path_ids",
            postgresql_using="gin",
            postgresql_with=_GIN_OPTIONS,
            postgresql_where=text("folder_path_ids IS NOT NULL"),
        ),
        Index(
            "ix_file_items_search",
            "owner_id",
            "category",
            "search_key",
            "search_ngrams",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
            postgresql_with=_GIN_OPTIONS,
            postgresql_where=_NOT_TRASHED,
        ),
        CheckConstraint(
            "(kind = 'file') = (object_key IS NOT NULL AND sha256 IS NOT NULL)",
            name="only_files_have_content",
        ),
        CheckConstraint(
            "(kind = 'folder') = (folder_path_ids IS NOT NULL)", name="only_folders_have_path"
        ),
    )
    # Otherwise every INSERT would return `folder_id`.
    __mapper_args__: Mapping[str, bool] = {"eager_defaults": False}

    id: Mapped[PrimaryKey] = mapped_column()
    # No cascade: deleting a file must also queue its object for deletion.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null for a file. Only a folder can therefore be a parent, and deleting a file does not make
    # PostgreSQL look for its children.
    folder_id: Mapped[UUID | None] = mapped_column(
        Computed("CASE WHEN kind = 'folder' THEN id END", persisted=True),
        unique=True,
        deferred=True,
    )
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("file_items.folder_id"), index=True)
    # A folder's `path_ids`. Files store none, so moving a folder rewrites no file.
    folder_path_ids: Mapped[list[UUID] | None] = mapped_column(deferred=True)
    # The ids from the top-level ancestor down to and including this item. Assigning it writes
    # nothing to the database.
    path_ids: Mapped[list[UUID]] = column_property(
        func.array_append(
            select(_PARENT.c.folder_path_ids)
            .where(_PARENT.c.id == parent_id)
            .correlate_except(_PARENT)
            .scalar_subquery(),
            id,
            type_=ARRAY(Uuid, dimensions=1),
        ),
        expire_on_flush=False,
    )
    kind: Mapped[ItemKind]
    category: Mapped[FileCategory]

    # app.files.names.set_name derives the keys and n-grams.
    name: Mapped[str]
    name_key: Mapped[str] = mapped_column(BINARY_TEXT)
    sort_key: Mapped[str] = mapped_column(BINARY_TEXT)
    search_key: Mapped[str]
    # Indexes the search words that are too short to have a trigram.
    search_ngrams: Mapped[list[str]] = mapped_column(ARRAY(BINARY_TEXT), deferred=True)

    mime_type: Mapped[str | None]
    size_bytes: Mapped[int] = mapped_column(default=0)
    sha256: Mapped[str | None]
    object_key: Mapped[UUID | None] = mapped_column(unique=True)
    version: Mapped[int] = mapped_column(default=1)
    is_corrupt: Mapped[bool] = mapped_column(default=False)
    # When the stored bytes were last re-read and hashed.
    verified_at: Mapped[datetime | None]
    thumbnail_state: Mapped[ThumbnailState] = mapped_column(default=ThumbnailState.UNAVAILABLE)

    captured_at: Mapped[datetime | None]
    capture_offset_minutes: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]

    # Both are set on the item that was trashed, its trash root, and on all its descendants.
    trashed_at: Mapped[datetime | None]
    trash_root_id: Mapped[UUID | None]

    # The owner's change_sequence in the transaction that last changed this row.
    change_sequence: Mapped[int]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
