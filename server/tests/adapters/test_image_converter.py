import struct
import zlib
from datetime import datetime

import pytest
from PIL import ExifTags, Image

from app.adapters.converters.contract import ConversionError
from tests.support.media_files import (
    BLUE,
    GREEN,
    RED,
    WHITE,
    build_exif,
    build_picture,
    build_swapped_profile,
    decode_image,
    encode_image,
    get_saturated_color,
)

ROTATE_CLOCKWISE = 6
CONVERSIONS = [("JPEG", "png"), ("JPEG", "webp"), ("PNG", "jpg"), ("WEBP", "png"), ("HEIF", "jpg")]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF", "TIFF"])
def test_thumbnail_fits_max_edge(convert_content, image_format):
    content = encode_image(image_format, build_picture((400, 200)))

    thumbnail = decode_image(convert_content("photo.jpg", content, max_edge_pixels=100))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (100, 50))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "TIFF"])
def test_thumbnail_is_upright(convert_content, image_format):
    content = encode_image(image_format, exif=build_exif(orientation=ROTATE_CLOCKWISE))

    thumbnail = decode_image(convert_content("photo.jpg", content, max_edge_pixels=100))

    assert get_saturated_color(thumbnail, 0.9, 0.1) == RED
    assert get_saturated_color(thumbnail, 0.1, 0.9) == BLUE


def test_thumbnail_of_phone_photo_is_not_resampled(convert_content):
    content = encode_image("JPEG", build_picture((4032, 3024)))

    thumbnail = decode_image(convert_content("photo.jpg", content, max_edge_pixels=512))

    assert thumbnail.size == (504, 378)


def test_thumbnail_is_converted_to_srgb(convert_content):
    content = encode_image(icc_profile=build_swapped_profile())

    thumbnail = decode_image(convert_content("photo.jpg", content, max_edge_pixels=100))

    assert get_saturated_color(thumbnail, 0.1, 0.5) == GREEN


def test_thumbnail_carries_no_exif(convert_content):
    content = encode_image(exif=build_exif(captured_at="2021:05:06 07:08:09"))

    thumbnail = decode_image(convert_content("photo.jpg", content, max_edge_pixels=100))

    assert not thumbnail.getexif()


def test_pdf_thumbnail_shows_first_page(convert_content):
    content = encode_image("PDF", append_images=[Image.new("RGB", (80, 40), GREEN)])

    thumbnail = decode_image(convert_content("report.pdf", content, max_edge_pixels=100))

    assert get_saturated_color(thumbnail, 0.1, 0.5) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "TIFF"])
def test_metadata_has_upright_dimensions(read_metadata, image_format):
    content = encode_image(image_format, exif=build_exif(orientation=ROTATE_CLOCKWISE))

    metadata = read_metadata("photo.jpg", content)

    assert (metadata.width, metadata.height) == (40, 80)


@pytest.mark.parametrize(
    ("captured_at", "offset", "expected"),
    [
        ("2021:12:31 22:30:00", "-05:00", datetime.fromisoformat("2021-12-31T22:30:00-05:00")),
        ("2021:12:31 22:30:00", "   :  ", datetime.fromisoformat("2021-12-31T22:30:00")),
        ("0000:00:00 00:00:00", None, None),
    ],
)
def test_metadata_has_capture_time(read_metadata, captured_at, offset, expected):
    content = encode_image(exif=build_exif(captured_at=captured_at, offset=offset))

    metadata = read_metadata("photo.jpg", content)

    assert metadata.captured_at == expected


@pytest.mark.parametrize(("source_format", "target_format"), CONVERSIONS)
def test_conversion_applies_orientation_once(convert_content, source_format, target_format):
    content = encode_image(source_format, exif=build_exif(orientation=ROTATE_CLOCKWISE))

    result = decode_image(convert_content("photo.jpg", content, target_format))

    assert result.size == (40, 80)
    assert result.getexif().get(ExifTags.Base.Orientation, 1) == 1


@pytest.mark.parametrize(("source_format", "target_format"), CONVERSIONS)
def test_conversion_keeps_capture_date(convert_content, source_format, target_format):
    content = encode_image(source_format, exif=build_exif(captured_at="2008:10:22 16:28:39"))

    result = decode_image(convert_content("photo.jpg", content, target_format))

    tags = result.getexif().get_ifd(ExifTags.IFD.Exif)
    assert tags[ExifTags.Base.DateTimeOriginal] == "2008:10:22 16:28:39"


@pytest.mark.parametrize(("source_format", "target_format"), CONVERSIONS)
def test_conversion_keeps_location(convert_content, source_format, target_format):
    location = {ExifTags.GPS.GPSLatitude: (43, 28, 3), ExifTags.GPS.GPSLongitude: (11, 53, 6)}
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = location
    content = encode_image(source_format, exif=exif.tobytes())

    result = decode_image(convert_content("photo.jpg", content, target_format))

    assert result.getexif().get_ifd(ExifTags.IFD.GPSInfo) == location


@pytest.mark.parametrize(("source_format", "target_format"), CONVERSIONS)
def test_conversion_keeps_color_profile(convert_content, source_format, target_format):
    profile = build_swapped_profile()
    content = encode_image(source_format, icc_profile=profile)

    result = decode_image(convert_content("photo.jpg", content, target_format))

    assert result.info["icc_profile"] == profile


def test_transparency_becomes_white_in_jpg(convert_content):
    content = encode_image("PNG", Image.new("RGBA", (8, 8), (0, 0, 0, 0)))

    result = decode_image(convert_content("photo.jpg", content, "jpg"))

    assert result.getpixel((4, 4)) == WHITE


def test_transparency_survives_in_webp(convert_content):
    content = encode_image("PNG", Image.new("LA", (8, 8), (0, 0)))

    result = decode_image(convert_content("photo.jpg", content, "webp"))

    assert result.getchannel("A").getpixel((4, 4)) == 0


def test_animation_survives_in_png(convert_content):
    content = encode_image("WEBP", append_images=[Image.new("RGB", (80, 40), GREEN)], duration=70)

    result = decode_image(convert_content("photo.jpg", content, "png"))

    assert (result.n_frames, result.info["duration"]) == (2, 70)


def test_16_bit_gray_is_scaled_to_8_bits(convert_content):
    content = encode_image("PNG", Image.new("I;16", (8, 8), 128 * 257))

    result = decode_image(convert_content("photo.jpg", content, "jpg"))

    assert result.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=2)


def test_cmyk_is_converted_to_rgb(convert_content):
    content = encode_image("JPEG", build_picture().convert("CMYK"))

    result = decode_image(convert_content("photo.jpg", content, "png"))

    assert get_saturated_color(result, 0.1, 0.5) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_image_is_reported_as_damaged(convert_content, image_format):
    content = encode_image(image_format, Image.effect_noise((128, 128), 64).convert("RGB"))

    with pytest.raises(ConversionError, match="damaged_file"):
        convert_content("photo.jpg", content[: len(content) // 2])


def test_empty_file_is_reported_as_empty(convert_content):
    with pytest.raises(ConversionError, match="empty_file"):
        convert_content("photo.jpg", b"")


def test_mislabeled_image_is_reported_as_unrecognized(convert_content):
    with pytest.raises(ConversionError, match="unrecognized_format"):
        convert_content("photo.jpg", b"plain text")


def test_image_over_250_megapixels_is_refused(convert_content):
    content = encode_image("PNG")
    header = b"IHDR" + struct.pack(">II", 20_000, 12_501) + content[24:29]
    oversized_content = content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]

    with pytest.raises(ConversionError, match="too_large"):
        convert_content("photo.jpg", oversized_content)


def test_panorama_wider_than_webp_allows_is_refused(convert_content):
    content = encode_image("PNG", build_picture((16_384, 2)))

    with pytest.raises(ConversionError, match="too_large"):
        convert_content("photo.jpg", content, "webp")
