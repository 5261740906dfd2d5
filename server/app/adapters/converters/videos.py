"""Opens videos and makes their thumbnails. Runs only in the sandbox process."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

import av
from av.container import InputContainer
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

from app.adapters.converters.contract import ConversionError, ConversionFailure, SourceMetadata
from app.adapters.converters.images import save_thumbnail

# Playlist formats such as HLS and concat are absent: they open the paths and URLs that they list.
DEMUXER_NAMES = "mov,matroska,avi,mpegts,mpeg,asf,flv,ogg"
HDR_TRANSFER_FUNCTIONS = (ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67)


@contextmanager
def open_video(path: Path) -> Iterator[InputContainer]:
    try:
        container = av.open(str(path), container_options={"format_whitelist": DEMUXER_NAMES})
    except av.FFmpegError as error:
        raise ConversionError(_diagnose_unreadable_video(path)) from error
    with container:
        if not container.streams.video:
            raise ConversionError(ConversionFailure.UNRECOGNIZED_FORMAT)
        try:
            yield container
        except av.FFmpegError as error:
            raise ConversionError(ConversionFailure.DAMAGED_FILE) from error


def write_thumbnail(source_path: Path, output_path: Path, max_edge_pixels: int) -> SourceMetadata:
    with open_video(source_path) as container:
        stream = container.streams.video[0]
        frame = next(container.decode(stream), None)
        if frame is None:
            raise ConversionError(ConversionFailure.DAMAGED_FILE)
        width = round(frame.width * float(stream.sample_aspect_ratio or 1))
        height = frame.height
        scale = min(1, max_edge_pixels / max(width, height))
        image = _render_frame(frame, round(width * scale) or 1, round(height * scale) or 1)
        save_thumbnail(image.rotate(frame.rotation, expand=True), output_path, max_edge_pixels)
        if frame.rotation % 180:
            width, height = height, width
        return SourceMetadata(
            width=width,
            height=height,
            duration_ms=container.duration * 1000 // av.time_base if container.duration else None,
            captured_at=_read_time_tag(container, "com.apple.quicktime.creationdate"),
            captured_at_utc=_read_time_tag(container, "creation_time"),
        )


def _render_frame(frame: av.VideoFrame, width: int, height: int) -> Image.Image:
    scaled_frame = frame.reformat(width, height, interpolation="AREA")
    if frame.color_trc in HDR_TRANSFER_FUNCTIONS:
        return scaled_frame.to_image(
            dst_color_trc=ColorTrc.IEC61966_2_1, dst_color_primaries=ColorPrimaries.BT709
        )
    return scaled_frame.to_image()


def _read_time_tag(container: InputContainer, name: str) -> datetime | None:
    # FFmpeg joins the values of a tag that a file has twice, as a converted MP4 does.
    first_value, _, _ = container.metadata.get(name, "").partition(";")
    try:
        return datetime.fromisoformat(first_value)
    except ValueError:
        return None


def _diagnose_unreadable_video(path: Path) -> ConversionFailure:
    """FFmpeg gives one error for a foreign file and for an MP4 or MOV that has lost its index."""
    with path.open("rb") as file:
        has_mp4_signature = file.read(8).endswith(b"ftyp")
    if has_mp4_signature:
        return ConversionFailure.DAMAGED_FILE
    return ConversionFailure.UNRECOGNIZED_FORMAT
