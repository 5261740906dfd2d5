from collections.abc import Mapping
from uuid import UUID

from app.adapters.converters.contract import ConversionError, SourceMetadata, TargetFormat
from app.context import Context
from app.models.file_item import FileItem
from app.objects.conversion import convert_object
from app.objects.keys import build_thumbnail_key
from app.thumbnails import service

THUMBNAIL_EDGE_PIXELS = 512


def create_thumbnails(context: Context, batch_id: UUID) -> None:
    with context.open_transaction() as session:
        object_keys = service.list_batch_keys(session, batch_id)
        files_by_key = service.find_files_of_objects(session, object_keys)
    recorded_keys = _write_thumbnails(context, files_by_key)
    for purged_key in set(object_keys) - recorded_keys:
        # The deletion job may have run before this or an earlier attempt wrote the thumbnail.
        context.adapters.object_store.delete_object(build_thumbnail_key(purged_key))
    with context.open_transaction() as session:
        service.delete_batch(session, batch_id)


def _write_thumbnails(context: Context, files_by_key: Mapping[UUID, FileItem]) -> set[UUID]:
    """Return the keys of the objects that have not been purged meanwhile."""
    if not files_by_key:
        return set()
    (owner_id,) = {file.owner_id for file in files_by_key.values()}
    metadata_by_key = {
        object_key: _write_thumbnail(context, object_key, file.mime_type)
        for object_key, file in files_by_key.items()
    }
    with context.open_transaction() as session:
        return service.record_thumbnails(session, owner_id, metadata_by_key)


def _write_thumbnail(
    context: Context, object_key: UUID, mime_type: str | None
) -> SourceMetadata | None:
    try:
        return convert_object(
            context.adapters,
            source_key=object_key,
            source_mime_type=mime_type,
            output_key=build_thumbnail_key(object_key),
            target_format=TargetFormat.JPG,
            max_edge_pixels=THUMBNAIL_EDGE_PIXELS,
        )
    except ConversionError:
        return None
