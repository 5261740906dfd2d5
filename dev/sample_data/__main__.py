"""Writes the sample data to dev/public/samples, unless it is up to date."""

import hashlib
import json
import shutil
from pathlib import Path

from sample_data.asset_writer import AssetWriter
from sample_data.camera_roll import write_camera_roll
from sample_data.cloud_files import create_cloud_files

SOURCE_DIRECTORY = Path(__file__).parent
OUTPUT_DIRECTORY = SOURCE_DIRECTORY.parent / "public" / "samples"


def hash_sources() -> str:
    sources = b"".join(path.read_bytes() for path in sorted(SOURCE_DIRECTORY.glob("*.py")))
    return hashlib.sha256(sources).hexdigest()


def write_samples() -> None:
    camera_roll_directory = OUTPUT_DIRECTORY / "camera-roll"
    camera_roll_directory.mkdir(parents=True)
    manifest = write_camera_roll(AssetWriter(camera_roll_directory, "/samples/camera-roll"))
    (OUTPUT_DIRECTORY / "camera-roll.json").write_text(json.dumps(manifest))
    cloud_files = create_cloud_files()
    (OUTPUT_DIRECTORY / "cloud.json").write_text(json.dumps(list(cloud_files)))
    for relative_path, content in cloud_files.items():
        path = OUTPUT_DIRECTORY / "cloud" / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def main() -> None:
    marker_path = OUTPUT_DIRECTORY / f"{hash_sources()}.complete"
    if marker_path.exists():
        return
    shutil.rmtree(OUTPUT_DIRECTORY, ignore_errors=True)
    write_samples()
    marker_path.touch()


if __name__ == "__main__":
    main()
