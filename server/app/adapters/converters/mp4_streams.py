"""Writes one stream into an MP4: copied if phones play its codec, otherwise transcoded."""

from fractions import Fraction

import av
from av.container import OutputContainer
from av.stream import Stream

MediaStream = av.VideoStream | av.AudioStream

REMUXABLE_CODECS = frozenset({"h264", "hevc", "aac"})
X264_OPTIONS = {"crf": "20", "preset": "veryfast", "threads": "4"}
AUDIO_SAMPLE_RATE = 48_000


class _Remuxer:
    def __init__(self, output: OutputContainer, source: MediaStream) -> None:
        self._output = output
        self._stream = output.add_stream_from_template(source)
        if source.codec_context.name == "hevc":
            # iOS refuses FFmpeg's default tag, hev1.
            self._stream.codec_context.codec_tag = "hvc1"

    def write_packet(self, packet: "av.Packet[Stream]") -> None:
        # The demuxer ends each stream with an empty packet.
        if packet.size > 0:
            packet.stream = self._stream
            self._output.mux(packet)

    def flush(self) -> None:
        """Nothing is buffered."""


class _VideoTranscoder:
    def __init__(self, output: OutputContainer, source: av.VideoStream, rotation: int) -> None:
        self._output = output
        self._source = source
        self._next_pts = 0
        self._stream = output.add_stream("libx264", source.guessed_rate or None, X264_OPTIONS)
        self._stream.set_display_rotation(rotation)
        decoder, encoder = source.codec_context, self._stream.codec_context
        # 4:2:0 chroma needs even dimensions.
        encoder.width = decoder.width + decoder.width % 2
        encoder.height = decoder.height + decoder.height % 2
        encoder.pix_fmt = "yuv420p"
        encoder.time_base = source.time_base
        encoder.color_primaries = decoder.color_primaries
        encoder.color_range = decoder.color_range
        encoder.color_trc = decoder.color_trc
        encoder.colorspace = decoder.colorspace or encoder.colorspace
        encoder.sample_aspect_ratio = source.sample_aspect_ratio or 1

    def write_packet(self, packet: "av.Packet[Stream]") -> None:
        for frame in self._source.decode(packet):
            pts = frame.pts if _has_presentation_times(self._source) else frame.dts
            frame.pts = max(pts or 0, self._next_pts)
            self._next_pts = frame.pts + 1
            self._output.mux(self._stream.encode(frame))

    def flush(self) -> None:
        self._output.mux(self._stream.encode(None))


class _AudioTranscoder:
    def __init__(self, output: OutputContainer, source: av.AudioStream) -> None:
        self._output = output
        self._source = source
        self._next_pts = 0
        channel_count = source.codec_context.layout.nb_channels
        self._stream = output.add_stream("aac", AUDIO_SAMPLE_RATE, layout=f"{channel_count}c")

    def write_packet(self, packet: "av.Packet[Stream]") -> None:
        for frame in self._source.decode(packet):
            # Counted in samples: a container's time base can be coarser than one AAC frame.
            frame.pts = max(round((frame.time or 0) * frame.sample_rate), self._next_pts)
            frame.time_base = Fraction(1, frame.sample_rate)
            self._next_pts = frame.pts + frame.samples
            self._output.mux(self._stream.encode(frame))

    def flush(self) -> None:
        self._output.mux(self._stream.encode(None))


def create_stream_writer(
    output: OutputContainer, source: MediaStream, rotation: int
) -> _Remuxer | _VideoTranscoder | _AudioTranscoder:
    if source.codec_context.name in REMUXABLE_CODECS and _has_presentation_times(source):
        return _Remuxer(output, source)
    if isinstance(source, av.VideoStream):
        return _VideoTranscoder(output, source, rotation)
    return _AudioTranscoder(output, source)


def _has_presentation_times(stream: MediaStream) -> bool:
    return stream.container.format.name != "avi"
