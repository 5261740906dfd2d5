import errno
import os
import shutil
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.adapters.file_system_object_store import FileSystemObjectStore
from app.adapters.object_store import ObjectStoreFullError, ObjectStoreUnavailableError
from app.adapters.object_store_factory import create_object_store


@pytest.fixture
def store(tmp_path):
    return FileSystemObjectStore(tmp_path)


def test_finished_part_is_never_rewritten(store):
    upload = store.create_multipart_upload("key")
    store.write_part(upload, 1, [b"first"])

    store.write_part(upload, 1, [b"later"])

    store.assemble_parts(upload)
    assert b"".join(store.read_range("key")) == b"first"


def test_concurrent_writes_of_one_part_do_not_mix(store):
    upload = store.create_multipart_upload("key")
    barrier = threading.Barrier(8)

    def write_uniform_part(byte_value):
        barrier.wait()
        store.write_part(upload, 1, [bytes([byte_value]) * 16_384] * 64)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(write_uniform_part, range(8)))

    store.assemble_parts(upload)
    assert len(set(b"".join(store.read_range("key")))) == 1


def test_assembly_leaves_nothing_staged(store, tmp_path):
    upload = store.create_multipart_upload("key")
    store.write_part(upload, 1, [b"content"])

    store.assemble_parts(upload)

    assert list((tmp_path / "staging").iterdir()) == []


def fail_fsync(_file):
    raise OSError(errno.ENOSPC, "No space left on device")


def test_repeated_assembly_fails_until_the_rename_is_durable(store, monkeypatch, tmp_path):
    (tmp_path / "objects" / "ke").mkdir()
    upload = store.create_multipart_upload("key")
    store.write_part(upload, 1, [b"content"])
    monkeypatch.setattr(os, "fsync", fail_fsync)
    with pytest.raises(ObjectStoreFullError):
        store.assemble_parts(upload)

    with pytest.raises(ObjectStoreFullError):
        store.assemble_parts(upload)


def test_part_is_not_acknowledged_until_it_is_durable(store, monkeypatch):
    upload = store.create_multipart_upload("key")
    monkeypatch.setattr(os, "fsync", fail_fsync)

    with pytest.raises(ObjectStoreFullError):
        store.write_part(upload, 1, [b"content"])


def test_object_is_not_replaced_until_its_content_is_durable(store, monkeypatch):
    store.write_object("key", [b"first"])
    monkeypatch.setattr(os, "fsync", fail_fsync)

    with pytest.raises(ObjectStoreFullError):
        store.write_object("key", [b"later"])

    assert b"".join(store.read_range("key")) == b"first"


def test_full_disk_is_reported_as_full(store, monkeypatch):
    monkeypatch.setattr(os, "fsync", fail_fsync)

    with pytest.raises(ObjectStoreFullError):
        store.write_object("key", [b"content"])


def test_unmounted_volume_is_not_reported_as_missing_object(store, tmp_path):
    store.write_object("key", [b"content"])
    shutil.rmtree(tmp_path / "objects")

    with pytest.raises(ObjectStoreUnavailableError):
        store.read_range("key")


@pytest.mark.usefixtures("store")
def test_start_up_deletes_only_abandoned_writes(tmp_path):
    (tmp_path / "temporary" / "active").touch()
    (tmp_path / "temporary" / "abandoned").touch()
    os.utime(tmp_path / "temporary" / "abandoned", (0, 0))

    FileSystemObjectStore(tmp_path)

    assert [path.name for path in (tmp_path / "temporary").iterdir()] == ["active"]


@pytest.mark.parametrize(
    "storage_url", ["/directory", "file://relative/path", "s3://bucket/prefix"]
)
def test_malformed_storage_url_is_refused_by_name(storage_url):
    with pytest.raises(ValueError, match="STORAGE_URL"):
        create_object_store(storage_url)
