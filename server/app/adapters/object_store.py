"""The interface that every object store implements."""

import hashlib
import math
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

PART_SIZE_BYTES = 8 * 1024 * 1024
CHUNK_SIZE_BYTES = 1024 * 1024


class ObjectNotFoundError(Exception):
    """The store is reachable and holds no object or multipart upload with this key."""


class ObjectStoreUnavailableError(Exception):
    """The operation failed for a reason that says nothing about the object. It may be retried."""


class ObjectStoreFullError(ObjectStoreUnavailableError):
    """The store has no free space."""


@dataclass(frozen=True)
class MultipartUpload:
    """Identifies the staged parts that become the object at `key`."""

    key: str
    multipart_id: str


class ObjectStore(Protocol):
    """Holds opaque bytes under keys that the server generates.

    Every method blocks, is thread-safe and may raise `ObjectStoreUnavailableError`. Written bytes
    are durable when the method returns. An exception raised by `chunks` discards the write.
    """

    def write_object(self, key: str, chunks: Iterable[bytes]) -> None:
        """Create or replace an object. Readers never see a partial write."""

    def create_multipart_upload(self, key: str) -> MultipartUpload:
        """Prepare to receive the object in parts of `PART_SIZE_BYTES`; the last may be shorter."""

    def write_part(
        self, upload: MultipartUpload, part_number: int, chunks: Iterable[bytes]
    ) -> None:
        """Stage one part. Parts are numbered from 1 and may arrive in any order.

        Concurrent writes of one part never mix, and a failed write never damages a finished one.
        Raises `ObjectNotFoundError` once the upload is assembled or aborted.
        """

    def assemble_parts(self, upload: MultipartUpload) -> str:
        """Join the staged parts into the object and return the SHA-256 of the stored bytes.

        Repeatable. It may read the whole object. Raises `ObjectNotFoundError` after an abort.
        """

    def abort_multipart_upload(self, upload: MultipartUpload) -> None:
        """Delete the staged parts, if there are any."""

    def read_range(self, key: str, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        """Read from `start` up to but excluding `end`, or to the end of the object.

        `ObjectNotFoundError` is raised by the call, before iteration, so that a caller can still
        choose its response status.
        """

    def get_object_size(self, key: str) -> int:
        """Return the size in bytes, or raise `ObjectNotFoundError`."""

    def export_object(self, key: str, path: Path) -> None:
        """Make the object readable at `path`, as a link or a copy. Never write to `path`."""

    def delete_object(self, key: str) -> None:
        """Delete the object, if it exists, and whatever an interrupted write of it has left."""


def count_parts(size_bytes: int) -> int:
    return math.ceil(size_bytes / PART_SIZE_BYTES)


def hash_object(store: ObjectStore, key: str) -> str:
    """Read the whole object and return its SHA-256 in hexadecimal."""
    digest = hashlib.sha256()
    for chunk in store.read_range(key):
        digest.update(chunk)
    return digest.hexdigest()
