"""Writes media files and describes them as the `FakeAssetOptions` of test/fakes/fake-asset.ts."""

from datetime import datetime
from itertools import count
from pathlib import Path

from PIL import Image

from sample_data.encoding import (
    VIDEO_SIZE,
    append_free_box_header,
    encode_jpeg,
    encode_png,
    encode_video,
)

JsonObject = dict[str, object]


class AssetWriter:
    def __init__(self, output_directory: Path, base_url: str) -> None:
        self.output_directory = output_directory
        self.base_url = base_url
        self.file_numbers = count(4701)

    def write_photo(self, image: Image.Image, captured_at: datetime | None) -> JsonObject:
        return self._write_image(image, "JPG", encode_jpeg(image, captured_at), captured_at)

    def write_screenshot(self, image: Image.Image, captured_at: datetime) -> JsonObject:
        asset = self._write_image(image, "PNG", encode_png(image), captured_at)
        return asset | {"isScreenshot": True, "albumIds": ["Screenshots"]}

    def write_video(
        self, image: Image.Image, captured_at: datetime, duration_seconds: int, size_bytes: int
    ) -> JsonObject:
        """Only the frames are stored. The preview generates padding up to `size_bytes`."""
        poster = self.write_photo(image, captured_at)
        file_name = replace_extension(poster, "MP4")
        video = append_free_box_header(encode_video(image, duration_seconds), size_bytes)
        padding = {"kind": "pattern", "seed": file_name, "sizeBytes": size_bytes - len(video)}
        sources = [self._write_file(file_name, video), padding]
        return poster | {
            "mediaType": "video",
            "fileName": file_name,
            "content": {"kind": "concatenation", "sources": sources, "sizeBytes": size_bytes},
            "width": VIDEO_SIZE[0],
            "height": VIDEO_SIZE[1],
            "durationMs": duration_seconds * 1000,
        }

    def write_live_photo(self, image: Image.Image, captured_at: datetime) -> JsonObject:
        photo = self.write_photo(image, captured_at)
        file_name = replace_extension(photo, "MOV")
        content = self._write_file(file_name, encode_video(image, 3, container_format="mov"))
        resource = {"role": "live_video", "fileName": file_name, "content": content}
        return photo | {"extraResources": [resource]}

    def write_edited_photo(
        self, image: Image.Image, edited_image: Image.Image, captured_at: datetime
    ) -> JsonObject:
        photo = self.write_photo(image, captured_at)
        file_name = str(photo["fileName"]).replace("IMG_", "IMG_E")
        content = self._write_file(file_name, encode_jpeg(edited_image, captured_at))
        resource = {"role": "edited", "fileName": file_name, "content": content}
        return photo | {"extraResources": [resource], "displayUri": content["url"]}

    def _write_image(
        self, image: Image.Image, extension: str, data: bytes, captured_at: datetime | None
    ) -> JsonObject:
        file_name = f"IMG_{next(self.file_numbers)}.{extension}"
        content = self._write_file(file_name, data)
        asset: JsonObject = {
            "id": file_name,
            "fileName": file_name,
            "content": content,
            "displayUri": content["url"],
            "width": image.width,
            "height": image.height,
        }
        if captured_at:
            offset = captured_at.utcoffset()
            asset["capturedAt"] = round(captured_at.timestamp() * 1000)
            asset["captureOffsetMinutes"] = round(offset.total_seconds() / 60) if offset else 0
        return asset

    def _write_file(self, file_name: str, data: bytes) -> JsonObject:
        (self.output_directory / file_name).write_bytes(data)
        return {"kind": "url", "url": f"{self.base_url}/{file_name}", "sizeBytes": len(data)}


def replace_extension(asset: JsonObject, extension: str) -> str:
    return f"{Path(str(asset['fileName'])).stem}.{extension}"
