"""Runs the sandboxed converter from one stored object to another."""

from functools import partial
from uuid import UUID

from app.adapters.converters.contract import (
    ConversionError,
    ConversionFailure,
    ConverterRequest,
    SourceMetadata,
    TargetFormat,
)
from app.adapters.converters.working_directories import create_working_directory
from app.adapters.factory import Adapters
from app.adapters.object_store import CHUNK_SIZE_BYTES, ObjectNotFoundError

TIMEOUT_SECONDS = 180
MP4_TIMEOUT_SECONDS = 3600


def convert_object(
    adapters: Adapters,
    *,
    source_key: UUID,
    source_mime_type: str | None,
    output_key: str,
    target_format: TargetFormat,
    max_edge_pixels: int | None = None,
) -> SourceMetadata:
    """Write the object at `output_key`, or raise `ConversionError`."""
    is_mp4 = target_format is TargetFormat.MP4
    with create_working_directory() as directory:
        # The paths are fixed, so a user's file name never reaches a command line.
        request = ConverterRequest(
            source_mime_type=source_mime_type or "",
            source_path=directory / "source",
            output_path=directory / "output",
            target_format=target_format,
            max_edge_pixels=max_edge_pixels,
            timeout_seconds=MP4_TIMEOUT_SECONDS if is_mp4 else TIMEOUT_SECONDS,
        )
        try:
            adapters.object_store.export_object(str(source_key), request.source_path)
        except ObjectNotFoundError as error:
            raise ConversionError(ConversionFailure.SOURCE_UNAVAILABLE) from error
        metadata = adapters.converter.convert_file(request)
        with request.output_path.open("rb") as output:
            chunks = iter(partial(output.read, CHUNK_SIZE_BYTES), b"")
            adapters.object_store.write_object(output_key, chunks)
    return metadata
