"""Hashes staged parts while later ones arrive, so that assembly has little left to read.

This is a per-process optimization. Whatever it has not hashed, after a restart or in another
process, is read from disk at assembly.
"""

import hashlib
import os
import threading
from collections import OrderedDict
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from app.adapters.object_store import CHUNK_SIZE_BYTES, PART_SIZE_BYTES
from app.adapters.staging_directory import StagingDirectory

MAX_TRACKED_UPLOADS = 1024
# The app sends this many parts at once, and then completes on any one of their connections.
MAX_HASHING_PROCESSES = 4


class _PrefixHash:
    """The SHA-256 state after the first `_offset` bytes of one upload."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._digest = hashlib.sha256()
        self._offset = 0
        self._next_part_number = 1

    def hash_contiguous_parts(self, staging: StagingDirectory) -> None:
        with self._lock:
            while staging.has_part(self._next_part_number):
                self._hash_up_to(staging.data_path, self._next_part_number * PART_SIZE_BYTES)
                self._next_part_number += 1

    def hash_remainder(self, object_path: Path) -> str:
        with self._lock:
            self._hash_up_to(object_path, object_path.stat().st_size)
            return self._digest.hexdigest()

    def _hash_up_to(self, path: Path, end: int) -> None:
        with path.open("rb", buffering=0) as file:
            file.seek(self._offset)
            while chunk := file.read(min(CHUNK_SIZE_BYTES, end - self._offset)):
                self._digest.update(chunk)
                self._offset += len(chunk)


class PrefixHasher:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._hashes: OrderedDict[StagingDirectory, _PrefixHash] = OrderedDict()
        self._executor = ThreadPoolExecutor(os.cpu_count(), thread_name_prefix="prefix-hasher")

    def add_part(self, staging: StagingDirectory, part_number: int) -> None:
        """Schedule hashing. Only the processes that wrote the first parts follow an upload."""
        with self._lock:
            if part_number <= MAX_HASHING_PROCESSES:
                self._hashes.setdefault(staging, _PrefixHash())
            if len(self._hashes) > MAX_TRACKED_UPLOADS:
                self._hashes.popitem(last=False)
            prefix_hash = self._hashes.get(staging)
        if prefix_hash is not None:
            self._executor.submit(prefix_hash.hash_contiguous_parts, staging)

    def compute_sha256(self, staging: StagingDirectory, object_path: Path) -> str:
        """Finish the hash of the object that was assembled from `staging`."""
        with self._lock:
            prefix_hash = self._hashes.pop(staging, _PrefixHash())
        return prefix_hash.hash_remainder(object_path)
