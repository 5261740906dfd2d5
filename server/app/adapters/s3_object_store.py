"""An object store in a bucket of Amazon S3 or a compatible service."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager, suppress
from pathlib import Path
from tempfile import SpooledTemporaryFile
from typing import IO, TYPE_CHECKING

from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from app.adapters.object_store import (
    CHUNK_SIZE_BYTES,
    MultipartUpload,
    ObjectNotFoundError,
    ObjectStoreFullError,
    ObjectStoreUnavailableError,
    hash_object,
)

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client
    from mypy_boto3_s3.type_defs import CompletedPartTypeDef

# NoSuchBucket is absent on purpose: a wrong bucket name must not read as lost objects.
NOT_FOUND_ERROR_CODES = frozenset({"NoSuchKey", "NoSuchUpload"})
STORE_FULL_ERROR_CODES = frozenset(
    {"QuotaExceeded", "XMinioStorageFull", "XMinioAdminBucketQuotaExceeded"}
)


class S3ObjectStore:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    def write_object(self, key: str, chunks: Iterable[bytes]) -> None:
        with _translate_errors(), _spool_chunks(chunks) as body:
            self._client.put_object(Bucket=self._bucket, Key=key, Body=body)

    def create_multipart_upload(self, key: str) -> MultipartUpload:
        with _translate_errors():
            response = self._client.create_multipart_upload(Bucket=self._bucket, Key=key)
        return MultipartUpload(key=key, multipart_id=response["UploadId"])

    def write_part(
        self, upload: MultipartUpload, part_number: int, chunks: Iterable[bytes]
    ) -> None:
        with _translate_errors(), _spool_chunks(chunks) as body:
            self._client.upload_part(
                Bucket=self._bucket,
                Key=upload.key,
                UploadId=upload.multipart_id,
                PartNumber=part_number,
                Body=body,
            )

    def assemble_parts(self, upload: MultipartUpload) -> str:
        # On a repeated call the multipart upload no longer exists, but the object does.
        with suppress(ObjectNotFoundError), _translate_errors():
            self._client.complete_multipart_upload(
                Bucket=self._bucket,
                Key=upload.key,
                UploadId=upload.multipart_id,
                MultipartUpload={"Parts": self._list_parts(upload)},
            )
        return hash_object(self, upload.key)

    def abort_multipart_upload(self, upload: MultipartUpload) -> None:
        with suppress(ObjectNotFoundError), _translate_errors():
            self._client.abort_multipart_upload(
                Bucket=self._bucket, Key=upload.key, UploadId=upload.multipart_id
            )

    def read_range(self, key: str, start: int = 0, end: int | None = None) -> Iterator[bytes]:
        # HTTP cannot express an empty range, and S3 refuses every range of an empty object.
        if start == end:
            return iter(())
        with _translate_errors():
            if start == 0 and end is None:
                response = self._client.get_object(Bucket=self._bucket, Key=key)
            else:
                byte_range = f"bytes={start}-{'' if end is None else end - 1}"
                response = self._client.get_object(Bucket=self._bucket, Key=key, Range=byte_range)
        return _read_chunks(response["Body"])

    def get_object_size(self, key: str) -> int:
        # HeadObject has no error body, and so cannot tell a missing key from a missing bucket.
        with _translate_errors():
            listing = self._client.list_objects_v2(Bucket=self._bucket, Prefix=key, MaxKeys=1)
        for entry in listing.get("Contents", []):
            if entry["Key"] == key:
                return entry["Size"]
        raise ObjectNotFoundError(key)

    def export_object(self, key: str, path: Path) -> None:
        chunks = self.read_range(key)
        with _translate_errors(), path.open("wb") as file:
            file.writelines(chunks)

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def _list_parts(self, upload: MultipartUpload) -> list["CompletedPartTypeDef"]:
        pages = self._client.get_paginator("list_parts").paginate(
            Bucket=self._bucket, Key=upload.key, UploadId=upload.multipart_id
        )
        return [
            {"PartNumber": part["PartNumber"], "ETag": part["ETag"]}
            for page in pages
            for part in page.get("Parts", [])
        ]


def _read_chunks(body: StreamingBody) -> Iterator[bytes]:
    with _translate_errors(), closing(body):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)


@contextmanager
def _spool_chunks(chunks: Iterable[bytes]) -> Iterator[IO[bytes]]:
    """Collect `chunks` in a seekable file, which boto3 needs to sign and to retry a request."""
    with SpooledTemporaryFile(max_size=CHUNK_SIZE_BYTES) as file:
        # writelines() would buffer everything in memory before it checks max_size.
        for chunk in chunks:
            file.write(chunk)
        file.seek(0)
        yield file


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        error_code = error.response.get("Error", {}).get("Code")
        if error_code in NOT_FOUND_ERROR_CODES:
            raise ObjectNotFoundError(str(error)) from error
        if error_code in STORE_FULL_ERROR_CODES:
            raise ObjectStoreFullError(str(error)) from error
        raise ObjectStoreUnavailableError(str(error)) from error
    except (BotoCoreError, OSError) as error:
        raise ObjectStoreUnavailableError(str(error)) from error
