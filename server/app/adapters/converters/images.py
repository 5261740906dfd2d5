"""Image thumbnails and conversions. Runs only in the sandbox process."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from functools import lru_cache
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms, ImageOps, ImageSequence, UnidentifiedImageError
from pillow_heif.as_plugin import register_heif_opener

from app.adapters.converters.contract import (
    ConversionError,
    ConversionFailure,
    SourceMetadata,
    TargetFormat,
)

MAX_PIXELS = 250_000_000
MAX_EDGE_PIXELS = {TargetFormat.JPG: 65_500, TargetFormat.WEBP: 16_383}
# Some of Pillow's other decoders start external programs.
DECODER_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF", "TIFF", "BMP")
QUARTER_TURN_ORIENTATIONS = (5, 6, 7, 8)
THUMBNAIL_QUALITY = 80
CONVERSION_QUALITY = 92
# A 12-megapixel JPEG decodes at 1/8 scale to 500-512 pixels. Accepting a thumbnail this much
# smaller than requested spares it a larger decode and any resampling.
MIN_THUMBNAIL_FRACTION = 0.97

register_heif_opener()
# Replaced by the MAX_PIXELS check; Pillow's own limit would refuse 200-megapixel phone photos.
Image.MAX_IMAGE_PIXELS = None


def write_thumbnail(source_path: Path, output_path: Path, max_edge_pixels: int) -> SourceMetadata:
    with _open_image(source_path) as image:
        metadata = _read_metadata(image)
        scale = MIN_THUMBNAIL_FRACTION * max_edge_pixels / max(image.size)
        # Lets the JPEG decoder skip the detail that the thumbnail cannot show.
        image.draft(None, (int(image.width * scale) or 1, int(image.height * scale) or 1))
        ImageOps.exif_transpose(image, in_place=True)
        save_thumbnail(image, output_path, max_edge_pixels)
    return metadata


def save_thumbnail(image: Image.Image, output_path: Path, max_edge_pixels: int) -> None:
    """Save an opaque sRGB JPEG without metadata."""
    thumbnail = _convert_to_rgb(image)
    thumbnail.thumbnail((max_edge_pixels, max_edge_pixels))
    opaque_thumbnail = _convert_to_srgb(_flatten_transparency(thumbnail))
    opaque_thumbnail.save(output_path, "JPEG", quality=THUMBNAIL_QUALITY)


def convert_image(source_path: Path, output_path: Path, target_format: TargetFormat) -> None:
    """Re-encode upright, keeping EXIF, the color profile and, except in JPG, any animation."""
    with _open_image(source_path) as image:
        if max(image.size) > MAX_EDGE_PIXELS.get(target_format, MAX_PIXELS):
            raise ConversionError(ConversionFailure.TOO_LARGE)
        is_jpg = target_format is TargetFormat.JPG
        # Further frames in other formats are depth maps, gain maps or pages.
        keeps_animation = image.format in ("GIF", "PNG", "WEBP") and not is_jpg
        frames = [
            _convert_to_rgb(ImageOps.exif_transpose(frame))
            for frame in (ImageSequence.Iterator(image) if keeps_animation else [image])
        ]
    first_frame = _flatten_transparency(frames[0]) if is_jpg else frames[0]
    first_frame.save(
        output_path,
        "JPEG" if is_jpg else target_format.upper(),
        quality=CONVERSION_QUALITY,
        exif=first_frame.getexif(),
        icc_profile=first_frame.info.get("icc_profile"),
        append_images=frames[1:],
        duration=[frame.info.get("duration", 0) for frame in frames],
    )


@contextmanager
def _open_image(path: Path) -> Iterator[Image.Image]:
    try:
        with Image.open(path, formats=DECODER_FORMATS) as image:
            if image.width * image.height > MAX_PIXELS:
                raise ConversionError(ConversionFailure.TOO_LARGE)
            yield image
    except UnidentifiedImageError as error:
        raise ConversionError(ConversionFailure.UNRECOGNIZED_FORMAT) from error
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError) as error:
        raise ConversionError(ConversionFailure.DAMAGED_FILE) from error


def _read_metadata(image: Image.Image) -> SourceMetadata:
    exif = image.getexif()
    width, height = image.size
    # Pillow already reports a TIFF's size upright.
    if exif.get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS and image.format != "TIFF":
        width, height = height, width
    return SourceMetadata(width=width, height=height, captured_at=_read_capture_time(exif))


def _read_capture_time(exif: Image.Exif) -> datetime | None:
    tags = exif.get_ifd(ExifTags.IFD.Exif)
    # Some phones write only DateTime.
    time_tag = tags.get(ExifTags.Base.DateTimeOriginal, exif.get(ExifTags.Base.DateTime, ""))
    local_time = str(time_tag).strip("\0 ").replace(":", "-", 2)
    offset = str(tags.get(ExifTags.Base.OffsetTimeOriginal, "")).strip("\0 ")
    # Cameras fill an unknown time or offset with zeros or blanks.
    for text in (local_time + offset, local_time):
        with suppress(ValueError):
            return datetime.fromisoformat(text)
    return None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return an RGB or RGBA image whose profile, if it has one, describes RGB."""
    if image.mode.startswith("I;16"):
        # convert() would clip 16-bit samples to white instead of scaling them.
        image = image.convert("I").point(lambda sample: sample / 257).convert("L")
    if image.mode in ("CMYK", "L") and not image.has_transparency_data:
        return _convert_to_srgb(image)
    if Image.getmodebase(image.mode) == "L":
        image.info.pop("icc_profile", None)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    converted = None
    if icc_profile := image.info.pop("icc_profile", None):
        # Like any viewer, show a picture with an unusable profile as if it had none.
        with suppress(ImageCms.PyCMSError):
            converted = ImageCms.applyTransform(
                image, _build_srgb_transform(icc_profile, image.mode)
            )
    converted = converted or image.convert("RGB")
    converted.info = image.info
    return converted


@lru_cache(maxsize=8)
def _build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform:
    return ImageCms.buildTransform(
        BytesIO(icc_profile), ImageCms.createProfile("sRGB"), mode, "RGB"
    )


def _flatten_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    flattened.info = image.info
    return flattened
