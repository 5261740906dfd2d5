"""File operations whose result survives a power loss."""

import os
import sys
from collections.abc import Iterable
from pathlib import Path
from typing import BinaryIO


def write_durably(file: BinaryIO, chunks: Iterable[bytes]) -> None:
    for chunk in chunks:
        file.write(chunk)
        # The disk then works while the next chunk arrives, which shortens the fsync.
        release_cached_range(file, file.tell() - len(chunk), len(chunk))
    file.flush()
    os.fsync(file)


def release_cached_range(file: BinaryIO, offset: int, length: int) -> None:
    """Have Linux start writing the range's dirty pages, and evict its clean ones."""
    # A length of 0 would mean the rest of the file.
    if sys.platform == "linux" and length > 0:
        os.posix_fadvise(file.fileno(), offset, length, os.POSIX_FADV_DONTNEED)


def sync_directory(path: Path) -> None:
    """Make the directory's entries durable; fsync on a file does not cover its name."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
