from tests.support.factories import create_folder, replace_content, trash_item, upload_file
from tests.support.responses import list_items, list_names, read_json


def test_categories_total_the_untrashed_files_largest_first(owner):
    upload_file(owner, "a.txt", b"1")
    upload_file(owner, "b.jpg", b"1234")
    upload_file(owner, "c.png", b"567")
    trash_item(owner, upload_file(owner, "d.jpg"))

    assert read_json(owner.get("/usage"))["categories"] == [
        {"category": "image", "fileCount": 2, "sizeBytes": 7},
        {"category": "document", "fileCount": 1, "sizeBytes": 1},
    ]


def test_trash_total_counts_a_folder_as_one_item_with_its_contents(owner):
    folder = create_folder(owner)
    upload_file(owner, content=b"12345", parent=folder)
    upload_file(owner)
    trash_item(owner, folder)

    usage = read_json(owner.get("/usage"))

    assert (usage["trashItemCount"], usage["trashBytes"]) == (1, 5)


def test_version_total_counts_only_replaced_content(owner):
    replace_content(owner, upload_file(owner, content=b"12"), b"1")

    assert read_json(owner.get("/usage"))["versionBytes"] == 2


def test_duplicate_total_leaves_out_one_copy_of_each_group(owner):
    for _ in range(3):
        upload_file(owner, content=b"12345")

    usage = read_json(owner.get("/usage"))

    assert (usage["duplicateFileCount"], usage["duplicateBytes"]) == (2, 10)


def test_duplicate_group_lists_the_oldest_copy_first_with_its_folder(owner):
    upload_file(owner, "z.txt", b"same", parent=create_folder(owner, "Docs"))
    upload_file(owner, "a.txt", b"same")

    (group,) = list_items(owner, "/usage/duplicates")

    assert [(file["name"], file["parentName"]) for file in group["files"]] == [
        ("z.txt", "Docs"),
        ("a.txt", None),
    ]


def test_trashed_copy_is_not_a_duplicate(owner):
    upload_file(owner, content=b"same")
    trash_item(owner, upload_file(owner, content=b"same"))

    assert list_items(owner, "/usage/duplicates") == []


def test_copy_in_another_account_is_not_a_duplicate(owner, stranger):
    upload_file(owner, content=b"same")
    upload_file(stranger, content=b"same")

    assert list_items(owner, "/usage/duplicates") == []


def test_largest_files_come_first(owner):
    upload_file(owner, "medium", b"12")
    upload_file(owner, "large", b"123", parent=create_folder(owner))
    upload_file(owner, "small", b"1")

    assert list_names(owner, "/usage/largest", limit=2) == ["large", "medium", "small"]


def test_category_filters_the_largest_files(owner):
    upload_file(owner, "clip.mp4")
    upload_file(owner, "notes.txt")

    assert list_names(owner, "/usage/largest", category="video") == ["clip.mp4"]
