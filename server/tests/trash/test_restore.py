import pytest

from tests.support.factories import create_folder, purge_item, restore_item, trash_item, upload_file
from tests.support.responses import list_ancestor_names, list_names


@pytest.fixture
def folder(owner):
    return create_folder(owner, "Folder")


@pytest.fixture
def file(owner, folder):
    return upload_file(owner, "a.txt", parent=folder)


def restore_batch(user, *items):
    user.post("/trash/restore", json={"ids": [item["id"] for item in items]}).raise_for_status()


def test_item_returns_to_its_folder(owner, folder, file):
    trash_item(owner, file)

    assert restore_item(owner, file) == file


def test_folder_returns_with_its_descendants(owner, folder, file):
    trash_item(owner, folder)

    restore_item(owner, folder)

    assert list_names(owner, parent=folder["id"]) == ["a.txt"]


def test_descendant_that_was_trashed_earlier_stays_in_the_trash(owner, folder, file):
    trash_item(owner, file)
    trash_item(owner, folder)

    restore_item(owner, folder)

    assert list_names(owner, "/trash") == ["a.txt"]


def test_item_goes_to_the_root_when_its_parent_is_trashed(owner, folder, file):
    trash_item(owner, file)
    trash_item(owner, folder)

    restore_item(owner, file)

    assert list_names(owner) == ["a.txt"]


def test_item_goes_to_the_root_when_its_parent_is_purged(owner, folder, file):
    trash_item(owner, file)
    purge_item(owner, folder)

    restore_item(owner, file)

    assert list_names(owner) == ["a.txt"]


def test_file_restored_from_inside_a_trashed_folder_survives_its_purge(owner, folder, file):
    trash_item(owner, folder)

    restore_item(owner, file)
    owner.delete("/trash")

    assert list_names(owner) == ["a.txt"]


def test_restoring_onto_a_used_name_keeps_both(owner, folder, file):
    trash_item(owner, file)
    upload_file(owner, "A.txt", parent=folder)

    restore_item(owner, file)

    assert list_names(owner, parent=folder["id"]) == ["A.txt", "a (2).txt"]


def test_batch_with_two_items_of_one_name_keeps_both(owner):
    first_folder = create_folder(owner, "Trips")
    trash_item(owner, first_folder)
    second_folder = create_folder(owner, "Trips")
    trash_item(owner, second_folder)

    restore_batch(owner, first_folder, second_folder)

    assert list_names(owner) == ["Trips", "Trips (2)"]


def test_batch_restores_a_child_into_its_restored_parent(owner, folder, file):
    trash_item(owner, file)
    trash_item(owner, folder)

    restore_batch(owner, file, folder)

    assert list_names(owner, parent=folder["id"]) == ["a.txt"]


def test_item_that_goes_to_the_root_is_numbered_there(owner, folder, file):
    trash_item(owner, folder)
    upload_file(owner, "a.txt")

    assert restore_item(owner, file)["name"] == "a (2).txt"


def test_batch_gives_no_item_the_available_name_of_another(owner):
    files = [upload_file(owner, "a.txt"), upload_file(owner, "a (2).txt")]
    for file in files:
        trash_item(owner, file)
    upload_file(owner, "a.txt")

    restore_batch(owner, *files)

    assert list_names(owner) == ["a.txt", "a (2).txt", "a (3).txt"]


def test_batch_numbers_a_child_whose_name_returns_with_its_parent(owner, folder, file):
    trash_item(owner, file)
    upload_file(owner, "a.txt", parent=folder)
    trash_item(owner, folder)

    restore_batch(owner, file, folder)

    assert list_names(owner, parent=folder["id"]) == ["a.txt", "a (2).txt"]


def test_folder_restored_from_inside_a_trashed_folder_keeps_its_descendants(owner, folder):
    subfolder = create_folder(owner, "Outer", parent=folder)
    file = upload_file(owner, parent=create_folder(owner, "Inner", parent=subfolder))
    trash_item(owner, folder)

    restore_item(owner, subfolder)

    assert list_ancestor_names(owner, file) == ["Outer", "Inner"]


def test_batch_moves_nested_folders_to_the_root_separately(owner, folder):
    outer_folder = create_folder(owner, "Outer", parent=folder)
    middle_folder = create_folder(owner, "Middle", parent=outer_folder)
    inner_folder = create_folder(owner, "Inner", parent=middle_folder)
    file = upload_file(owner, parent=inner_folder)
    trash_item(owner, middle_folder)
    trash_item(owner, folder)

    restore_batch(owner, outer_folder, inner_folder)

    assert list_ancestor_names(owner, file) == ["Inner"]


def test_repeated_restore_changes_nothing(owner, file):
    trash_item(owner, file)
    restore_item(owner, file)

    assert restore_item(owner, file) == file
