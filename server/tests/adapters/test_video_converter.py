from io import BytesIO

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc

from app.adapters.converters.contract import ConversionError
from tests.support.media_files import BLUE, RED, decode_image, encode_video, get_saturated_color

APPLE_DATE_TAG = {"com.apple.quicktime.creationdate": "2021-12-31T22:30:00-0500"}
SOURCE_FORMATS = [
    ("mov", "libx264", "aac"),
    ("mov", "libx264", "pcm_s16le"),
    ("matroska", "libx264", "aac"),
    ("mpegts", "libx264", "aac"),
    ("webm", "libvpx-vp9", "libopus"),
    ("avi", "mpeg4", "mp3"),
    ("avi", "libx264", "mp3"),
]


def read_packets(content, stream_type):
    with av.open(BytesIO(content)) as container:
        return [bytes(packet) for packet in container.demux({stream_type: 0}) if packet.size]


def test_thumbnail_is_upright(convert_content):
    content = encode_video(rotation=-90)

    thumbnail = decode_image(convert_content("video.mov", content, max_edge_pixels=100))

    assert get_saturated_color(thumbnail, 0.9, 0.1) == RED
    assert get_saturated_color(thumbnail, 0.1, 0.9) == BLUE


def test_hdr_video_gets_thumbnail(convert_content):
    hlg = {"color_trc": ColorTrc.ARIB_STD_B67, "color_primaries": ColorPrimaries.BT2020}
    content = encode_video(color_properties=hlg)

    thumbnail = decode_image(convert_content("video.mov", content, max_edge_pixels=100))

    assert get_saturated_color(thumbnail, 0.1, 0.5) == RED


def test_metadata_has_upright_dimensions(read_metadata):
    metadata = read_metadata("video.mov", encode_video(rotation=90))

    assert (metadata.width, metadata.height) == (40, 80)


def test_metadata_has_duration(read_metadata):
    assert read_metadata("video.mov", encode_video()).duration_ms == pytest.approx(2000, abs=50)


def test_metadata_has_capture_time(read_metadata):
    metadata = read_metadata("video.mov", encode_video(metadata=APPLE_DATE_TAG))

    assert metadata.captured_at.isoformat() == "2021-12-31T22:30:00-05:00"


@pytest.mark.parametrize(("container_format", "video_codec", "audio_codec"), SOURCE_FORMATS)
def test_mp4_has_every_frame_and_sound(convert_content, container_format, video_codec, audio_codec):
    content = encode_video(container_format, video_codec=video_codec, audio_codec=audio_codec)

    result = convert_content("video.mov", content, "mp4")

    with av.open(BytesIO(result)) as container:
        video, audio = container.streams
        assert (video.codec_context.name, video.frames) == ("h264", 20)
        assert audio.codec_context.name == "aac"
        assert audio.duration * float(audio.time_base) == pytest.approx(2, abs=0.1)


@pytest.mark.parametrize("stream_type", ["video", "audio"])
def test_h264_and_aac_are_remuxed_without_reencoding(convert_content, stream_type):
    content = encode_video()

    result = convert_content("video.mov", content, "mp4")

    assert read_packets(result, stream_type) == read_packets(content, stream_type)


def test_hevc_is_tagged_for_ios(convert_content):
    result = convert_content("video.mov", encode_video("matroska", video_codec="libx265"), "mp4")

    with av.open(BytesIO(result)) as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


@pytest.mark.parametrize("video_codec", ["libx264", "mpeg4"])
def test_conversion_keeps_rotation(convert_content, video_codec):
    result = convert_content("video.mov", encode_video(video_codec=video_codec, rotation=90), "mp4")

    with av.open(BytesIO(result)) as container:
        assert next(container.decode(video=0)).rotation == 90


def test_conversion_keeps_capture_date(convert_content):
    result = convert_content("video.mov", encode_video(metadata=APPLE_DATE_TAG), "mp4")

    with av.open(BytesIO(result)) as container:
        assert APPLE_DATE_TAG.items() <= container.metadata.items()


def test_creation_time_is_read_from_converted_video(read_metadata, convert_content):
    content = encode_video("matroska", metadata={"creation_time": "2022-08-20T14:36:17Z"})
    result = convert_content("video.mkv", content, "mp4")

    metadata = read_metadata("video.mp4", result)

    assert metadata.captured_at_utc.isoformat() == "2022-08-20T14:36:17+00:00"


@pytest.mark.parametrize("container_format", ["mov", "matroska"])
def test_truncated_video_is_reported_as_damaged(convert_content, container_format):
    content = encode_video(container_format, audio_codec="pcm_s16le")

    with pytest.raises(ConversionError, match="damaged_file"):
        convert_content("video.mov", content[: len(content) // 2], "mp4")


def test_playlist_is_not_followed(converter, build_request):
    request = build_request("video.mov", b"ffconcat version 1.0\nfile linked.mov\n", "mp4")
    request.source_path.with_name("linked.mov").write_bytes(encode_video())

    with pytest.raises(ConversionError, match="unrecognized_format"):
        converter.convert_file(request)
