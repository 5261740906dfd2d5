import pytest

from app.pagination import encode_cursor
from tests.support.factories import create_folder, share_item, trash_item, upload_file
from tests.support.responses import list_names, read_error, read_json


@pytest.fixture
def populated_root(owner):
    upload_file(owner, "b.txt", b"123")
    create_folder(owner, "Z")
    upload_file(owner, "c.txt", b"1")
    create_folder(owner, "Y")
    upload_file(owner, "a.txt", b"12")


@pytest.mark.usefixtures("populated_root")
@pytest.mark.parametrize(
    ("sort", "order", "expected_names"),
    [
        ("name", "asc", ["Y", "Z", "a.txt", "b.txt", "c.txt"]),
        ("name", "desc", ["Z", "Y", "c.txt", "b.txt", "a.txt"]),
        ("date", "asc", ["Z", "Y", "b.txt", "c.txt", "a.txt"]),
        ("date", "desc", ["Y", "Z", "a.txt", "c.txt", "b.txt"]),
        ("size", "asc", ["Y", "Z", "c.txt", "a.txt", "b.txt"]),
        ("size", "desc", ["Y", "Z", "b.txt", "a.txt", "c.txt"]),
    ],
)
def test_pages_list_folders_first_in_the_requested_order(owner, sort, order, expected_names):
    assert list_names(owner, sort=sort, order=order, limit=1) == expected_names


@pytest.mark.usefixtures("populated_root")
@pytest.mark.parametrize("limit", [2, 3, 5])
def test_page_size_does_not_change_the_listing(owner, limit):
    assert list_names(owner, limit=limit) == ["Y", "Z", "a.txt", "b.txt", "c.txt"]


@pytest.mark.usefixtures("populated_root")
def test_folders_only_leaves_out_files(owner):
    assert list_names(owner, foldersOnly=True) == ["Y", "Z"]


def test_names_sort_naturally(owner):
    for name in ["zebra", "Photo 10", "Éclair", "photo 2", "apple"]:
        create_folder(owner, name)

    assert list_names(owner) == ["apple", "Éclair", "photo 2", "Photo 10", "zebra"]


def test_empty_parent_parameter_means_the_root(owner):
    upload_file(owner, parent=create_folder(owner, "Trips"))

    assert list_names(owner, parent="", cursor="") == ["Trips"]


def test_insert_before_the_cursor_does_not_repeat_an_item(owner):
    create_folder(owner, "B")
    create_folder(owner, "C")
    cursor = read_json(owner.get("/files", params={"limit": 1}))["nextCursor"]

    create_folder(owner, "A")

    assert list_names(owner, cursor=cursor) == ["C"]


@pytest.mark.parametrize("cursor", ["%%%", "é", "files.x", encode_cursor(["\x00", "not a UUID"])])
def test_malformed_cursor_is_refused(owner, cursor):
    response = owner.get("/files", params={"cursor": cursor})

    assert read_error(response) == (422, "validation_failed")


def test_root_listing_has_no_items_of_other_accounts(owner, stranger):
    upload_file(owner)

    assert list_names(stranger) == []


def test_recent_lists_untrashed_files_of_all_folders_newest_first(owner):
    upload_file(owner, "first.txt")
    upload_file(owner, "second.txt", parent=create_folder(owner))
    trash_item(owner, upload_file(owner, "trashed.txt"))

    assert list_names(owner, "/files/recent") == ["second.txt", "first.txt"]


def test_listed_items_match_their_details_for_a_member(owner, viewer, shared_folder):
    upload_file(owner, "inherits its role.txt", parent=shared_folder)
    share_item(owner, upload_file(owner, "editable.txt", parent=shared_folder), viewer, "editor")

    items = read_json(viewer.get("/files", params={"parent": shared_folder["id"]}))["items"]

    assert [item["role"] for item in items] == ["editor", "viewer"]
    for item in items:
        assert item.items() <= read_json(viewer.get(f"/files/{item['id']}")).items()


@pytest.mark.parametrize("captured_at", ["0999-01-02T03:04:05Z", "2024-01-02T03:04:05.120+02:00"])
def test_listed_item_equals_its_serialized_model(owner, captured_at):
    upload_file(owner, 'é "a" \\ 🙂.jpg', media={"capturedAt": captured_at, "width": 4})

    assert read_json(owner.get("/files")) == read_json(owner.get("/files/recent"))
