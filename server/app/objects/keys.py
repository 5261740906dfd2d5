"""The keys of the objects that are derived from a file's content, and deleted along with it."""

from uuid import UUID


def build_thumbnail_key(object_key: UUID) -> str:
    return f"{object_key}.thumbnail"


def build_preview_key(object_key: UUID) -> str:
    return f"{object_key}.preview"
