"""Entry point of a sandbox process. Standard input is a socket that carries both directions."""

import os
import resource
import signal
import socket
import sys

from app.adapters.converters import documents, images, mp4, pdfs, videos
from app.adapters.converters.contract import (
    ConversionError,
    ConversionFailure,
    ConverterRequest,
    ConverterResponse,
    SourceKind,
    SourceMetadata,
    TargetFormat,
)
from app.adapters.converters.source_kinds import SOURCE_KINDS_BY_MIME_TYPE

# Uploads and listings on the same machine go first.
NICENESS = 19

THUMBNAIL_WRITERS = {
    SourceKind.IMAGE: images.write_thumbnail,
    SourceKind.VIDEO: videos.write_thumbnail,
    SourceKind.PDF: pdfs.write_thumbnail,
}


def convert_file(request: ConverterRequest) -> SourceMetadata:
    source_path, output_path = request.source_path, request.output_path
    if source_path.stat().st_size == 0:
        raise ConversionError(ConversionFailure.EMPTY_FILE)
    source_kind = SOURCE_KINDS_BY_MIME_TYPE.get(request.source_mime_type)
    if request.max_edge_pixels is not None and source_kind in THUMBNAIL_WRITERS:
        return THUMBNAIL_WRITERS[source_kind](source_path, output_path, request.max_edge_pixels)
    match source_kind, request.target_format:
        case SourceKind.IMAGE, TargetFormat.JPG | TargetFormat.PNG | TargetFormat.WEBP:
            images.convert_image(source_path, output_path, request.target_format)
        case SourceKind.VIDEO, TargetFormat.MP4:
            mp4.convert_to_mp4(source_path, output_path)
        case SourceKind.DOCUMENT, TargetFormat.PDF:
            documents.convert_to_pdf(request)
        case _:
            raise ConversionError(ConversionFailure.UNRECOGNIZED_FORMAT)
    return SourceMetadata()


def handle_request(request: ConverterRequest) -> ConverterResponse:
    # The default action of SIGALRM ends the process even inside native code, and even when the
    # worker that started it has been killed.
    signal.alarm(request.timeout_seconds)
    try:
        return ConverterResponse(metadata=convert_file(request))
    except ConversionError as error:
        return ConverterResponse(failure=error.failure)
    except MemoryError:
        return ConverterResponse(failure=ConversionFailure.TOO_LARGE)
    finally:
        signal.alarm(0)


def main() -> None:
    # A supervisor signals every process at shutdown, while the worker finishes its running jobs.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    os.nice(NICENESS)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS rejects an address-space limit.
    if sys.platform == "linux":
        memory_limit_bytes = int(sys.argv[1])
        resource.setrlimit(resource.RLIMIT_AS, (memory_limit_bytes, memory_limit_bytes))
    with socket.socket(fileno=sys.stdin.fileno()) as channel:
        for line in channel.makefile("rb"):
            response = handle_request(ConverterRequest.model_validate_json(line))
            channel.sendall(f"{response.model_dump_json()}\n".encode())


if __name__ == "__main__":
    main()
