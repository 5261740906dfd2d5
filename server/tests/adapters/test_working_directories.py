import tempfile

import pytest

from app.adapters.converters.working_directories import (
    DIRECTORY_PREFIX,
    create_working_directory,
    delete_abandoned_directories,
)


@pytest.fixture(autouse=True)
def isolate_temporary_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))


def write_source(directory):
    directory.mkdir(exist_ok=True)
    (directory / "source").write_bytes(b"plaintext")
    return directory / "source"


def test_abandoned_directory_is_deleted(tmp_path):
    write_source(tmp_path / f"{DIRECTORY_PREFIX}abandoned")

    delete_abandoned_directories()

    assert list(tmp_path.iterdir()) == []


def test_directory_of_a_running_conversion_is_kept():
    with create_working_directory() as directory:
        source_path = write_source(directory)

        delete_abandoned_directories()

        assert source_path.exists()


def test_directory_of_another_program_is_kept(tmp_path):
    source_path = write_source(tmp_path / "tuckaway-other")

    delete_abandoned_directories()

    assert source_path.exists()


def test_symbolic_link_is_not_followed(tmp_path):
    source_path = write_source(tmp_path / "objects")
    (tmp_path / f"{DIRECTORY_PREFIX}link").symlink_to(source_path.parent)

    delete_abandoned_directories()

    assert source_path.exists()
