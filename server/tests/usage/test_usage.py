from tests.support.factories import create_folder, replace_content, trash_item, upload_file
from tests.support.responses import list_items, list_names, read_json


def test_usage_separates_categories_trash_and_versions(owner):
    upload_file(owner, "a.jpg", b"1234")
    upload_file(owner, "b.png", b"567")
    replace_content(owner, upload_file(owner, "c.txt", b"12"), b"1")
    trash_item(owner, upload_file(owner, "d.jpg", b"12345"))

    usage = read_json(owner.get("/usage"))

    assert usage["categories"] == [
        {"category": "image", "fileCount": 2, "sizeBytes": 7},
        {"category": "document", "fileCount": 1, "sizeBytes": 1},
    ]
    assert (usage["trashBytes"], usage["trashItemCount"], usage["versionBytes"]) == (5, 1, 2)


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


def test_trashed_and_foreign_copies_are_not_duplicates(owner, stranger):
    upload_file(owner, content=b"same")
    trash_item(owner, upload_file(owner, content=b"same"))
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
