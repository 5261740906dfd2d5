from pathlib import Path
from urllib.parse import unquote, urlsplit

import boto3
from botocore.config import Config

from app.adapters.file_system_object_store import FileSystemObjectStore
from app.adapters.object_store import ObjectStore
from app.adapters.s3_object_store import S3ObjectStore

S3_CLIENT_CONFIG = Config(
    connect_timeout=5,
    max_pool_connections=64,
    retries={"mode": "standard"},
    # The server checks SHA-256 itself, and many S3-compatible services reject CRC trailers.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


def create_object_store(storage_url: str) -> ObjectStore:
    """Open the store at `storage_url`. boto3 reads its endpoint and credentials from `AWS_*`."""
    url = urlsplit(storage_url)
    if url.scheme == "file" and not url.netloc and url.path.startswith("/"):
        return FileSystemObjectStore(Path(unquote(url.path)))
    if url.scheme == "s3" and url.netloc and url.path in ("", "/"):
        return S3ObjectStore(boto3.Session().client("s3", config=S3_CLIENT_CONFIG), url.netloc)
    raise ValueError("STORAGE_URL must be file:///absolute/directory or s3://bucket")
