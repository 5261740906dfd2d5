from uuid import uuid4

from tests.support.factories import create_folder, trash_item, upload_file
from tests.support.responses import get_hash_state, get_used_bytes, list_items, list_names


def test_trashed_item_moves_from_its_folder_to_the_trash(owner):
    trash_item(owner, upload_file(owner, "a.txt"))

    assert list_names(owner) == []
    assert list_names(owner, "/trash") == ["a.txt"]


def test_trash_lists_the_latest_first(owner):
    for name in ["first", "second", "third"]:
        trash_item(owner, create_folder(owner, name))

    assert list_names(owner, "/trash", limit=2) == ["third", "second", "first"]


def test_trashing_a_folder_trashes_its_descendants(owner):
    folder = create_folder(owner)
    file = upload_file(owner, parent=create_folder(owner, parent=folder))

    trash_item(owner, folder)

    assert get_hash_state(owner, file["sha256"]) == "trashed"


def test_trash_counts_against_the_quota(owner):
    trash_item(owner, upload_file(owner, content=b"12345"))

    assert get_used_bytes(owner) == 5


def test_repeated_delete_changes_nothing(owner):
    file = upload_file(owner)
    trash_item(owner, file)
    expected_items = list_items(owner, "/trash")

    trash_item(owner, file)

    assert list_items(owner, "/trash") == expected_items


def test_batch_lists_only_its_outermost_items(owner):
    folder = create_folder(owner, "Folder")
    items = [upload_file(owner, parent=folder), folder, upload_file(owner, "a.txt")]

    owner.post("/trash", json={"ids": [item["id"] for item in items]})

    assert sorted(list_names(owner, "/trash")) == ["Folder", "a.txt"]


def test_batch_with_an_unknown_id_trashes_nothing(owner):
    file = upload_file(owner, "a.txt")

    response = owner.post("/trash", json={"ids": [file["id"], str(uuid4())]})

    assert response.status_code == 404
    assert list_names(owner) == ["a.txt"]
