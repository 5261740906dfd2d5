"""An object store in a directory of a POSIX file system."""

import errno
import shutil
import time
import uuid
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from io import FileIO
from pathlib import Path

from app.adapters.durable_files import sync_directory, write_durably
from app.adapters.object_store import (
    CHUNK_SIZE_BYTES,
    MultipartUpload,
    ObjectNotFoundError,
    ObjectStoreFullError,
    ObjectStoreUnavailableError,
)
from app.adapters.prefix_hasher import PrefixHasher
from app.adapters.staging_directory import StagingDirectory

ABANDONED_WRITE_AGE_SECONDS = 60 * 60


class FileSystemObjectStore:
    """Keeps objects in `objects/<first two characters of key>/<key>`.

    Bytes are written under `staging/` (multipart uploads) or `temporary/` (whole objects) and
    renamed into place, so the three directories must be on one file system.
    """

    def __init__(self, root_directory: Path) -> None:
        self._objects_directory = root_directory / "objects"
        self._staging_directory = root_directory / "staging"
        self._temporary_directory = root_directory / "temporary"
        self._prefix_hasher = PrefixHasher()
        for path in (self._objects_directory, self._staging_directory, self._temporary_directory):
            path.mkdir(mode=0o700, parents=True, exist_ok=True)
        sync_directory(root_directory)
        self._delete_abandoned_writes()

    def write_object(self, key: str, chunks: Iterable[bytes]) -> None:
        temporary_path = self._temporary_directory / f"{key}_{uuid.uuid4().hex}"
        with self._translate_errors():
            try:
                with temporary_path.open("xb") as file:
                    write_durably(file, chunks)
                self._publish_object(temporary_path, key)
            finally:
                temporary_path.unlink(missing_ok=True)

    def create_multipart_upload(self, key: str) -> MultipartUpload:
        # Staging under the key lets `delete_object` find an upload whose row was never committed.
        upload = MultipartUpload(key=key, multipart_id=key)
        staging = self._get_staging(upload)
        with self._translate_errors():
            staging.path.mkdir()
            staging.data_path.touch()
            sync_directory(staging.path)
            sync_directory(self._staging_directory)
        return upload

    def write_part(
        self, upload: MultipartUpload, part_number: int, chunks: Iterable[bytes]
    ) -> None:
        staging = self._get_staging(upload)
        with self._translate_errors():
            staging.write_part(part_number, chunks)
        self._prefix_hasher.add_part(staging, part_number)

    def assemble_parts(self, upload: MultipartUpload) -> str:
        staging = self._get_staging(upload)
        with self._translate_errors():
            try:
                self._publish_object(staging.data_path, upload.key)
            except FileNotFoundError:
                # An earlier call renamed the data file, and may have failed before its fsync.
                sync_directory(self._get_object_path(upload.key).parent)
            sha256 = self._prefix_hasher.compute_sha256(staging, self._get_object_path(upload.key))
        self.abort_multipart_upload(upload)
        return sha256

    def abort_multipart_upload(self, upload: MultipartUpload) -> None:
        with self._translate_errors(), suppress(FileNotFoundError):
            shutil.rmtree(self._get_staging(upload).path)

    def read_range(self, key: str, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        size_bytes = self.get_object_size(key)
        return self._read_chunks(key, start, size_bytes if end is None else end)

    def get_object_size(self, key: str) -> int:
        with self._translate_errors():
            return self._get_object_path(key).stat().st_size

    def export_object(self, key: str, path: Path) -> None:
        with self._translate_errors():
            path.symlink_to(self._get_object_path(key).resolve(strict=True))

    def delete_object(self, key: str) -> None:
        self.abort_multipart_upload(MultipartUpload(key=key, multipart_id=key))
        with suppress(ObjectNotFoundError), self._translate_errors():
            for temporary_path in self._temporary_directory.iterdir():
                if temporary_path.name.startswith(f"{key}_"):
                    temporary_path.unlink(missing_ok=True)
            self._get_object_path(key).unlink()

    def _read_chunks(self, key: str, start: int, end: int) -> Iterator[bytes]:
        with self._translate_errors(), FileIO(self._get_object_path(key)) as file:
            file.seek(start)
            while chunk := file.read(max(0, min(CHUNK_SIZE_BYTES, end - file.tell()))):
                yield chunk

    def _publish_object(self, source_path: Path, key: str) -> None:
        object_path = self._get_object_path(key)
        if not object_path.parent.exists():
            object_path.parent.mkdir(exist_ok=True)
            sync_directory(self._objects_directory)
        source_path.replace(object_path)
        sync_directory(object_path.parent)

    def _delete_abandoned_writes(self) -> None:
        """Delete the partial files that a killed process left behind."""
        cutoff = time.time() - ABANDONED_WRITE_AGE_SECONDS
        for path in self._temporary_directory.iterdir():
            # Another process may finish its write between the listing and the stat.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff:
                    path.unlink()

    def _get_object_path(self, key: str) -> Path:
        return self._objects_directory / key[:2] / key

    def _get_staging(self, upload: MultipartUpload) -> StagingDirectory:
        return StagingDirectory(self._staging_directory / upload.multipart_id)

    @contextmanager
    def _translate_errors(self) -> Iterator[None]:
        try:
            yield
        except OSError as error:
            # On an unmounted volume every path is missing, which must not read as lost objects.
            if error.errno == errno.ENOENT and self._objects_directory.exists():
                raise ObjectNotFoundError(error.filename) from error
            if error.errno in (errno.ENOSPC, errno.EDQUOT):
                raise ObjectStoreFullError(str(error)) from error
            raise ObjectStoreUnavailableError(str(error)) from error
