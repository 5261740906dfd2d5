import io
import struct
from datetime import datetime

import av
from PIL import ExifTags, Image

VIDEO_SIZE = (640, 360)
VIDEO_FRAME_RATE = 15


def encode_jpeg(image: Image.Image, captured_at: datetime | None) -> bytes:
    exif = Image.Exif()
    if captured_at:
        tags = exif.get_ifd(ExifTags.IFD.Exif)
        tags[ExifTags.Base.DateTimeOriginal] = captured_at.strftime("%Y:%m:%d %H:%M:%S")
        tags[ExifTags.Base.OffsetTimeOriginal] = captured_at.isoformat()[-6:]
    output = io.BytesIO()
    image.save(output, "JPEG", quality=95, subsampling=0, exif=exif)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def encode_video(image: Image.Image, duration_seconds: int, container_format: str = "mp4") -> bytes:
    """Encode a pan across `image` as H.264."""
    output = io.BytesIO()
    frame_count = duration_seconds * VIDEO_FRAME_RATE
    crop_width = image.width * 0.8
    crop_height = crop_width * VIDEO_SIZE[1] / VIDEO_SIZE[0]
    top = (image.height - crop_height) / 2
    with av.open(output, "w", format=container_format) as container:
        # The output of x264 depends on its thread count.
        options = {"preset": "veryfast", "threads": "1"}
        stream = container.add_stream("h264", VIDEO_FRAME_RATE, options)
        stream.width, stream.height = VIDEO_SIZE
        for index in range(frame_count):
            left = (image.width - crop_width) * index / frame_count
            box = (left, top, left + crop_width, top + crop_height)
            frame = image.resize(VIDEO_SIZE, Image.Resampling.BILINEAR, box)
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.encode(None))
    return output.getvalue()


def append_free_box_header(video: bytes, total_size_bytes: int) -> bytes:
    """Open an MP4 `free` box, so that players skip any padding up to `total_size_bytes`."""
    return video + struct.pack(">I4s", total_size_bytes - len(video), b"free")
