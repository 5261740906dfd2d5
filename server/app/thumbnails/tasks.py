from uuid import UUID

from app.adapters.converters.contract import ConversionError, TargetFormat
from app.context import Context
from app.objects.conversion import convert_object
from app.objects.keys import build_thumbnail_key
from app.thumbnails.service import find_file_of_object, record_thumbnail
from app.users.owner_lock import lock_owner

THUMBNAIL_EDGE_PIXELS = 512


def create_thumbnail(context: Context, object_key: UUID) -> None:
    if not _write_thumbnail(context, object_key):
        # The deletion job may have run before this or an earlier attempt wrote the thumbnail.
        context.adapters.object_store.delete_object(build_thumbnail_key(object_key))


def _write_thumbnail(context: Context, object_key: UUID) -> bool:
    """Return False if the object has been purged."""
    with context.open_transaction() as session:
        file = find_file_of_object(session, object_key)
    if file is None:
        return False
    try:
        metadata = convert_object(
            context.adapters,
            source_key=object_key,
            source_mime_type=file.mime_type,
            output_key=build_thumbnail_key(object_key),
            target_format=TargetFormat.JPG,
            max_edge_pixels=THUMBNAIL_EDGE_PIXELS,
        )
    except ConversionError:
        metadata = None
    with context.open_transaction() as session:
        owner = lock_owner(session, file.owner_id)
        file = find_file_of_object(session, object_key)
        if file is not None:
            record_thumbnail(session, owner, file, object_key, metadata)
    return file is not None
