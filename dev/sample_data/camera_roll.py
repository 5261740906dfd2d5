from datetime import datetime, timedelta
from typing import NamedTuple

from PIL import ImageEnhance

from sample_data.asset_writer import AssetWriter, JsonObject
from sample_data.cityscapes import draw_skyline, draw_town
from sample_data.close_ups import draw_citrus, draw_coffee, draw_flowers
from sample_data.landscapes import (
    draw_balloons,
    draw_beach,
    draw_forest,
    draw_lake,
    draw_mountains,
    draw_sailboats,
)
from sample_data.pages import render_page
from sample_data.palettes import AUTUMN, DAWN, NIGHT, NOON, SPRING, SUNSET, Palette
from sample_data.shots import LANDSCAPE_SIZE, PORTRAIT_SIZE, Scene, Shot

CAMERA_ROLL_ALBUM_ID = "camera-roll"
SCREENSHOT_SIZE = (780, 1688)


class PhotoSeries(NamedTuple):
    started_at: str
    album_ids: list[str]
    scenes: list[Scene]
    palettes: list[Palette]


PHOTO_SERIES = [
    PhotoSeries(
        "2025-05-17T09:20+02:00",
        [CAMERA_ROLL_ALBUM_ID],
        [draw_flowers, draw_balloons, draw_forest],
        [SPRING, DAWN],
    ),
    PhotoSeries(
        "2026-08-08T10:05+01:00",
        [CAMERA_ROLL_ALBUM_ID, "Lisbon"],
        [draw_town, draw_beach, draw_sailboats, draw_citrus],
        [NOON, SUNSET, DAWN],
    ),
    PhotoSeries(
        "2026-10-17T08:40+02:00",
        [CAMERA_ROLL_ALBUM_ID, "Hiking"],
        [draw_mountains, draw_lake, draw_forest],
        [AUTUMN, NOON, SUNSET, NIGHT],
    ),
    PhotoSeries(
        "2026-11-21T12:30+01:00",
        ["Messages"],
        [draw_coffee, draw_flowers, draw_skyline],
        [AUTUMN, NOON],
    ),
    PhotoSeries(
        "2026-12-30T09:15+01:00",
        [CAMERA_ROLL_ALBUM_ID],
        [draw_skyline, draw_coffee, draw_lake, draw_balloons],
        [NIGHT, DAWN, SUNSET],
    ),
]


def write_camera_roll(writer: AssetWriter) -> JsonObject:
    """Return the manifest that dev/phone/camera-roll.ts reads."""
    photos = [photo for series in PHOTO_SERIES for photo in write_series(writer, series)]
    duplicates = [
        photo | {"id": f"copy-{photo['id']}", "albumIds": ["Messages"], "isFavorite": False}
        for photo in photos[6:27:7]
    ]
    burst = write_similar_shots(writer, Shot(draw_sailboats, SPRING), "2026-08-12T16:02+01:00", 1)
    camera_scenes = [draw_flowers, draw_town, draw_mountains, draw_citrus, draw_balloons]
    return {
        "assets": [
            *photos,
            *duplicates,
            *(frame | {"burstId": "burst-1"} for frame in burst),
            *write_similar_shots(writer, Shot(draw_mountains, DAWN), "2026-12-24T08:10+01:00", 9),
            *write_similar_shots(writer, Shot(draw_lake, SPRING), "2026-12-28T15:42+01:00", 14),
            *write_multi_resource_photos(writer),
            *write_screenshots(writer),
            write_video(writer, Shot(draw_beach, NOON), "2026-08-09T14:30+01:00", 6, 3_400_000),
            write_video(writer, Shot(draw_skyline, NIGHT), "2026-12-31T23:59+01:00", 9, 9_800_000),
        ],
        "largeVideo": write_video(
            writer, Shot(draw_balloons, AUTUMN), "2026-10-18T07:55+02:00", 32, 200_000_000
        ),
        "cameraShots": [
            writer.write_photo(Shot(scene, SPRING).render_image("camera"), captured_at=None)
            for scene in camera_scenes
        ],
    }


def write_series(writer: AssetWriter, series: PhotoSeries) -> list[JsonObject]:
    """The scene and palette counts are coprime, so each pair occurs once."""
    photos = []
    for index in range(len(series.scenes) * len(series.palettes)):
        captured_at = datetime.fromisoformat(series.started_at) + timedelta(minutes=517 * index)
        shot = Shot(
            series.scenes[index % len(series.scenes)],
            series.palettes[index % len(series.palettes)],
            PORTRAIT_SIZE if index % 5 == 2 else LANDSCAPE_SIZE,
        )
        photo = writer.write_photo(shot.render_image(captured_at.isoformat()), captured_at)
        photos.append(photo | {"albumIds": series.album_ids, "isFavorite": index % 7 == 4})
    return photos


def write_similar_shots(
    writer: AssetWriter, shot: Shot, started_at: str, interval_seconds: int
) -> list[JsonObject]:
    image = shot.render_image(started_at)
    photos = []
    for index in range(3):
        box = (8 * index, 6 * index, image.width - 16 + 8 * index, image.height - 12 + 6 * index)
        frame = ImageEnhance.Brightness(image.resize(image.size, box=box)).enhance(1 - 0.03 * index)
        delay = timedelta(seconds=interval_seconds * index)
        photos.append(writer.write_photo(frame, datetime.fromisoformat(started_at) + delay))
    return photos


def write_multi_resource_photos(writer: AssetWriter) -> list[JsonObject]:
    captured_at = datetime.fromisoformat("2026-12-19T11:25+01:00")
    edited_image = Shot(draw_town, AUTUMN).render_image("edited")
    original_image = ImageEnhance.Color(edited_image).enhance(0.5)
    return [
        writer.write_live_photo(Shot(draw_flowers, SUNSET).render_image("live"), captured_at),
        writer.write_edited_photo(original_image, edited_image, captured_at + timedelta(hours=3)),
    ]


def write_screenshots(writer: AssetWriter) -> list[JsonObject]:
    captured_at = datetime.fromisoformat("2026-08-07T19:12+02:00")
    flight = {"Flight": "Berlin to Lisbon", "Boarding": "06:35", "Gate": "B14", "Seat": "21A"}
    forecast = {"Saturday": "29° Sunny", "Sunday": "27° Light breeze", "Monday": "31° Sunny"}
    images = [
        render_page("Boarding pass", flight, DAWN, SCREENSHOT_SIZE),
        render_page("Lisbon", forecast, NOON, SCREENSHOT_SIZE),
    ]
    return [
        writer.write_screenshot(image, captured_at + timedelta(seconds=40 * index))
        for index, image in enumerate(images)
    ]


def write_video(
    writer: AssetWriter, shot: Shot, captured_at: str, duration_seconds: int, size_bytes: int
) -> JsonObject:
    image = shot.render_image(captured_at)
    return writer.write_video(
        image, datetime.fromisoformat(captured_at), duration_seconds, size_bytes
    )
