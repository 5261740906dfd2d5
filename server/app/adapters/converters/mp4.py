"""Converts a video to an MP4 that iOS and Android play. Runs only in the sandbox process."""

from pathlib import Path

import av

from app.adapters.converters.contract import ConversionError, ConversionFailure
from app.adapters.converters.mp4_streams import MediaStream, create_stream_writer
from app.adapters.converters.videos import open_video

# The index goes first so that playback can start early; Apple's capture date tag is kept.
MUXER_OPTIONS = {"movflags": "+faststart+use_metadata_tags"}
DURATION_TOLERANCE_SECONDS = 0.5


def convert_to_mp4(source_path: Path, output_path: Path) -> None:
    rotation = _read_rotation(source_path)
    with (
        open_video(source_path) as source,
        av.open(str(output_path), "w", "mp4", container_options=MUXER_OPTIONS) as output,
    ):
        output.metadata.update(source.metadata)
        streams: list[MediaStream] = [source.streams.video[0]]
        # An iPhone adds a spatial audio track, which FFmpeg cannot decode, beside the stereo one.
        streams += [stream for stream in source.streams.audio if stream.codec_context is not None]
        writers = {
            stream.index: create_stream_writer(output, stream, rotation) for stream in streams
        }
        end_seconds = 0.0
        for packet in source.demux():
            end_timestamp = (packet.pts or packet.dts or 0) + (packet.duration or 0)
            end_seconds = max(end_seconds, end_timestamp * float(packet.time_base or 0))
            if writer := writers.get(packet.stream_index):
                writer.write_packet(packet)
        for writer in writers.values():
            writer.flush()
        # FFmpeg reports the end of a truncated file as a normal end of stream.
        if end_seconds < (source.duration or 0) / av.time_base - DURATION_TOLERANCE_SECONDS:
            raise ConversionError(ConversionFailure.DAMAGED_FILE)


def _read_rotation(path: Path) -> int:
    with open_video(path) as container:
        return next((frame.rotation for frame in container.decode(video=0)), 0)
