"""The on-disk state of one multipart upload in a file-system object store."""

import fcntl
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from app.adapters.durable_files import release_cached_range, write_durably
from app.adapters.object_store import PART_SIZE_BYTES

# The latest parts stay in the page cache for hashing. Earlier ones would only displace other data.
CACHED_BYTES = 16 * PART_SIZE_BYTES


@dataclass(frozen=True)
class StagingDirectory:
    """One sparse data file that holds every part at its offset, and one marker file per part.

    A marker is locked while its part is written and is non-empty once the part is complete. The
    kernel releases the lock when a process dies, so a crash never blocks the retry.
    """

    path: Path

    @property
    def data_path(self) -> Path:
        return self.path / "data"

    def write_part(self, part_number: int, chunks: Iterable[bytes]) -> None:
        with self._get_marker_path(part_number).open("ab") as marker:
            fcntl.flock(marker, fcntl.LOCK_EX)
            if self.has_part(part_number):
                return
            with self.data_path.open("r+b") as data_file:
                offset = data_file.seek((part_number - 1) * PART_SIZE_BYTES)
                write_durably(data_file, chunks)
                if offset >= CACHED_BYTES:
                    release_cached_range(data_file, offset - CACHED_BYTES, PART_SIZE_BYTES)
            marker.write(b"complete")

    def has_part(self, part_number: int) -> bool:
        try:
            return self._get_marker_path(part_number).stat().st_size > 0
        except FileNotFoundError:
            return False

    def _get_marker_path(self, part_number: int) -> Path:
        return self.path / f"part-{part_number}"
