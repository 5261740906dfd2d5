"""Generates small images and videos."""

from fractions import Fraction
from io import BytesIO

import av
from PIL import ExifTags, Image, ImageCms
from pillow_heif import register_heif_opener

register_heif_opener()

RED = (255, 0, 0)
GREEN = (0, 255, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)
FRAME_RATE = 10
SAMPLE_RATE = 48_000


def build_picture(size=(80, 40)):
    """Red on the left and blue on the right, so that a rotation is visible."""
    picture = Image.new("RGB", size, BLUE)
    picture.paste(RED, (0, 0, size[0] // 2, size[1]))
    return picture


def encode_image(image_format="JPEG", picture=None, **options):
    buffer = BytesIO()
    (picture or build_picture()).save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def get_saturated_color(image, x_fraction, y_fraction):
    """The color at a point with each channel rounded to 0 or 255, which hides lossy encoding."""
    point = (int(image.width * x_fraction), int(image.height * y_fraction))
    return tuple(255 if channel > 127 else 0 for channel in image.convert("RGB").getpixel(point))


def build_exif(*, orientation=1, captured_at=None, offset=None):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    tags = {ExifTags.Base.DateTimeOriginal: captured_at, ExifTags.Base.OffsetTimeOriginal: offset}
    exif[ExifTags.IFD.Exif] = {tag: value for tag, value in tags.items() if value is not None}
    return exif.tobytes()


def build_swapped_profile():
    """An ICC profile in which the red channel shows as green and the green channel as red."""
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return srgb.replace(b"rXYZ", b"swap").replace(b"gXYZ", b"rXYZ").replace(b"swap", b"gXYZ")


def encode_video(
    container_format="mov",
    *,
    video_codec="libx264",
    audio_codec="aac",
    rotation=0,
    metadata=None,
    color_properties=None,
):
    """Two seconds of `build_picture()` with silence."""
    buffer = BytesIO()
    options = {"movflags": "use_metadata_tags"} if metadata and container_format == "mov" else {}
    with av.open(buffer, "w", container_format, container_options=options) as container:
        container.metadata.update(metadata or {})
        video = container.add_stream(
            video_codec, FRAME_RATE, width=80, height=40, **(color_properties or {})
        )
        video.set_display_rotation(rotation)
        audio = container.add_stream(audio_codec, SAMPLE_RATE, layout="stereo")
        for frame_index in range(2 * FRAME_RATE):
            container.mux(video.encode(_build_video_frame(frame_index)))
            container.mux(audio.encode(_build_audio_frame(frame_index)))
        container.mux(video.encode(None))
        container.mux(audio.encode(None))
    return buffer.getvalue()


def _build_video_frame(frame_index):
    frame = av.VideoFrame.from_image(build_picture())
    frame.pts = frame_index
    frame.time_base = Fraction(1, FRAME_RATE)
    return frame


def _build_audio_frame(frame_index):
    frame = av.AudioFrame("s16", "stereo", SAMPLE_RATE // FRAME_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts = frame_index * frame.samples
    frame.time_base = Fraction(1, SAMPLE_RATE)
    return frame
