"""Inspects, damages and replaces the object store of a test."""

import os
from contextlib import contextmanager
from dataclasses import replace
from uuid import UUID, uuid4

import boto3

from app.models.file_item import FileItem
from app.models.locked_item import LockedItem


class OverridingObjectStore:
    """Delegates to a real store, except for the methods that are given as keyword arguments."""

    def __init__(self, store, **methods):
        self._store = store
        vars(self).update(methods)

    def __getattr__(self, name):
        return getattr(self._store, name)


@contextmanager
def override_store(context, **methods):
    adapters = context.adapters
    store = OverridingObjectStore(adapters.object_store, **methods)
    context.adapters = replace(adapters, object_store=store)
    try:
        yield
    finally:
        context.adapters = adapters


def build_failing_method(error_type):
    def raise_error(*_arguments):
        raise error_type

    return raise_error


def create_s3_bucket():
    """Return the URL of a new bucket. The endpoint must be explicit, so AWS is never reached."""
    bucket = f"tuckaway-test-{uuid4().hex}"
    client = boto3.client(
        "s3",
        endpoint_url=os.environ["AWS_ENDPOINT_URL"],
        aws_access_key_id=os.environ["AWS_ACCESS_KEY_ID"],
        aws_secret_access_key=os.environ["AWS_SECRET_ACCESS_KEY"],
    )
    client.create_bucket(Bucket=bucket)
    return f"s3://{bucket}"


def list_stored_files(storage_directory):
    """Return every object, derived object and staged file."""
    return [path for path in storage_directory.rglob("*") if path.is_file()]


def get_object_key(context, item):
    with context.open_transaction() as session:
        item_id = UUID(item["id"])
        return str((session.get(FileItem, item_id) or session.get(LockedItem, item_id)).object_key)


def corrupt_object(context, item):
    """Flip one bit of the item's stored bytes."""
    store, key = context.adapters.object_store, get_object_key(context, item)
    content = b"".join(store.read_range(key))
    store.write_object(key, [bytes([content[0] ^ 1]), content[1:]])
