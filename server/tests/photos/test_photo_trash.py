import pytest

from tests.support.database import dump_all_rows
from tests.support.factories import (
    back_up_photo,
    register_asset,
    restore_item,
    trash_item,
    upload_file,
)
from tests.support.responses import list_asset_keys, list_names


def trash_photo(user, asset_key):
    user.post("/photos/trash", json={"assetKeys": [asset_key]}).raise_for_status()


def restore_photo(user, asset_key):
    user.post("/photos/restore", json={"assetKeys": [asset_key]}).raise_for_status()


@pytest.fixture
def two_edits_of_one_original(owner):
    original = back_up_photo(owner, "first", name="original.jpg")
    back_up_photo(owner, "first", role="edited", name="first.jpg")
    edit = back_up_photo(owner, "second", role="edited", name="second.jpg")
    register_asset(owner, "second", {"original": original, "edited": edit})


@pytest.fixture
def live_photo(owner):
    back_up_photo(owner, "live", name="IMG.HEIC")
    back_up_photo(owner, "live", role="live_video", name="IMG.MOV")


@pytest.mark.usefixtures("live_photo")
def test_trashing_a_photo_trashes_all_its_files(owner):
    trash_photo(owner, "live")

    assert sorted(list_names(owner, "/trash")) == ["IMG.HEIC", "IMG.MOV"]


@pytest.mark.usefixtures("live_photo")
def test_restoring_a_photo_restores_all_its_files(owner):
    trash_photo(owner, "live")

    restore_photo(owner, "live")

    assert list_names(owner) == ["IMG.HEIC", "IMG.MOV"]
    assert list_asset_keys(owner) == ["live"]


@pytest.mark.usefixtures("two_edits_of_one_original")
def test_file_that_another_photo_needs_is_kept(owner):
    trash_photo(owner, "first")

    assert list_names(owner) == ["original.jpg", "second.jpg"]
    assert list_asset_keys(owner) == ["second"]


@pytest.mark.usefixtures("two_edits_of_one_original")
def test_file_of_two_photos_is_trashed_with_the_last(owner):
    trash_photo(owner, "first")
    trash_photo(owner, "second")

    assert list_names(owner) == []


def test_restoring_a_photo_leaves_an_earlier_copy_in_the_trash(owner):
    back_up_photo(owner, "photo", content=b"same")
    trash_item(owner, upload_file(owner, "copy.jpg", b"same"))
    trash_photo(owner, "photo")

    restore_photo(owner, "photo")

    assert list_names(owner, "/trash") == ["copy.jpg"]


def test_restoring_the_file_returns_the_photo_to_the_timeline(owner):
    file = back_up_photo(owner, "photo")
    trash_photo(owner, "photo")

    restore_item(owner, file)

    assert list_asset_keys(owner) == ["photo"]


def test_uploading_a_trashed_photo_again_returns_it_to_the_timeline(owner):
    back_up_photo(owner, "photo", content=b"same")
    trash_photo(owner, "photo")

    upload_file(owner, "again.jpg", b"same")

    assert list_asset_keys(owner) == ["photo"]


def test_purging_a_photo_deletes_its_metadata(context, owner):
    back_up_photo(owner, "photo", albumNames=["Honeymoon"])
    trash_photo(owner, "photo")

    owner.delete("/trash")

    assert "Honeymoon" not in dump_all_rows(context)
