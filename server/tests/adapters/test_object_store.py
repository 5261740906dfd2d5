"""The contract that both object stores fulfil. `pytest -m s3` runs the S3 half."""

import hashlib
import os
import uuid

import pytest

from app.adapters.object_store import PART_SIZE_BYTES, ObjectNotFoundError
from app.adapters.object_store_factory import create_object_store
from tests.support.object_stores import create_s3_bucket

PARTS = [os.urandom(PART_SIZE_BYTES), os.urandom(PART_SIZE_BYTES), b"last part"]
CONTENT = b"".join(PARTS)
CONTENT_SHA256 = hashlib.sha256(CONTENT).hexdigest()


class InterruptedBodyError(Exception):
    pass


@pytest.fixture(params=["file", pytest.param("s3", marks=pytest.mark.s3)])
def storage_url(request, tmp_path):
    return create_s3_bucket() if request.param == "s3" else tmp_path.as_uri()


@pytest.fixture
def store(storage_url):
    return create_object_store(storage_url)


@pytest.fixture
def key():
    return str(uuid.uuid4())


def generate_interrupted_body():
    yield b"partial content"
    raise InterruptedBodyError


def stage_parts(store, key, part_numbers=(1, 2, 3)):
    upload = store.create_multipart_upload(key)
    for part_number in part_numbers:
        store.write_part(upload, part_number, [PARTS[part_number - 1]])
    return upload


@pytest.mark.parametrize("chunks", [[], [b"one"], [b"one", b"two"]])
def test_written_object_reads_back(store, key, chunks):
    store.write_object(key, chunks)

    assert b"".join(store.read_range(key)) == b"".join(chunks)


@pytest.mark.parametrize(
    ("start", "end", "expected"), [(0, 3, b"012"), (4, 5, b"4"), (7, None, b"789"), (0, 0, b"")]
)
def test_range_excludes_its_end(store, key, start, end, expected):
    store.write_object(key, [b"0123456789"])

    assert b"".join(store.read_range(key, start, end)) == expected


def test_missing_object_raises_before_iteration(store, key):
    with pytest.raises(ObjectNotFoundError):
        store.read_range(key)


def test_interrupted_write_keeps_previous_content(store, key):
    store.write_object(key, [b"previous"])

    with pytest.raises(InterruptedBodyError):
        store.write_object(key, generate_interrupted_body())

    assert b"".join(store.read_range(key)) == b"previous"


def test_delete_is_repeatable(store, key):
    store.write_object(key, [b"content"])

    store.delete_object(key)
    store.delete_object(key)

    with pytest.raises(ObjectNotFoundError):
        store.read_range(key)


@pytest.mark.parametrize("part_numbers", [(1, 2, 3), (3, 1, 2), (1, 1, 3, 2, 3)])
def test_parts_assemble_in_part_number_order(store, key, part_numbers):
    upload = stage_parts(store, key, part_numbers)

    sha256 = store.assemble_parts(upload)

    assert sha256 == CONTENT_SHA256
    assert b"".join(store.read_range(key)) == CONTENT


def test_assembly_is_repeatable(store, key):
    upload = stage_parts(store, key)
    store.assemble_parts(upload)

    assert store.assemble_parts(upload) == CONTENT_SHA256


def test_two_instances_share_staged_parts(store, storage_url, key):
    upload = stage_parts(store, key, [1, 3])
    create_object_store(storage_url).write_part(upload, 2, [PARTS[1]])

    assert store.assemble_parts(upload) == CONTENT_SHA256


def test_interrupted_part_can_be_sent_again(store, key):
    upload = stage_parts(store, key, [1, 3])
    with pytest.raises(InterruptedBodyError):
        store.write_part(upload, 2, generate_interrupted_body())

    store.write_part(upload, 2, [PARTS[1]])

    assert store.assemble_parts(upload) == CONTENT_SHA256


def test_part_is_refused_after_assembly(store, key):
    upload = stage_parts(store, key)
    store.assemble_parts(upload)

    with pytest.raises(ObjectNotFoundError):
        store.write_part(upload, 3, [b"late part"])


def test_aborted_upload_cannot_be_assembled(store, key):
    upload = stage_parts(store, key)

    store.abort_multipart_upload(upload)

    with pytest.raises(ObjectNotFoundError):
        store.assemble_parts(upload)


def test_abort_after_assembly_keeps_the_object(store, key):
    upload = stage_parts(store, key)
    store.assemble_parts(upload)

    store.abort_multipart_upload(upload)

    assert b"".join(store.read_range(key)) == CONTENT


def test_one_empty_part_assembles_into_an_empty_object(store, key):
    upload = store.create_multipart_upload(key)
    store.write_part(upload, 1, [])

    assert store.assemble_parts(upload) == hashlib.sha256().hexdigest()


def test_size_is_that_of_the_object(store, key):
    store.write_object(key, [b"12345"])
    store.write_object(f"{key}.thumbnail", [b"1"])

    assert store.get_object_size(key) == 5


def test_key_with_only_a_derived_object_has_no_size(store, key):
    store.write_object(f"{key}.thumbnail", [b"1"])

    with pytest.raises(ObjectNotFoundError):
        store.get_object_size(key)


def test_exported_object_is_readable_as_a_file(store, key, tmp_path):
    store.write_object(key, [b"content"])

    store.export_object(key, tmp_path / "export")

    assert (tmp_path / "export").read_bytes() == b"content"
