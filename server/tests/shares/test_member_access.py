import pytest

from tests.support.factories import (
    create_folder,
    move_item,
    restore_item,
    share_item,
    trash_item,
    upload_file,
)
from tests.support.responses import list_items, list_names, read_error, read_json
from tests.support.uploads import get_plan, start_upload


def remove_member(owner, item, member):
    (share,) = list_items(member, f"/shares/{item['id']}")
    owner.delete(f"/shares/{share['id']}").raise_for_status()


@pytest.fixture
def file(owner, shared_folder):
    return upload_file(owner, "report.txt", parent=shared_folder)


@pytest.mark.parametrize(("outer_role", "inner_role"), [("viewer", "editor"), ("editor", "viewer")])
def test_highest_role_of_nested_shares_wins(
    owner, stranger, shared_folder, file, outer_role, inner_role
):
    share_item(owner, shared_folder, stranger, outer_role)
    share_item(owner, file, stranger, inner_role)

    (item,) = list_items(stranger, "/files", parent=shared_folder["id"])

    assert item["role"] == "editor"


def test_moving_an_item_out_ends_access(owner, viewer, file):
    move_item(owner, file, None)

    assert read_error(viewer.get(f"/files/{file['id']}/content")) == (404, "not_found")


def test_moving_a_folder_out_ends_access_to_its_descendants(owner, viewer, shared_folder):
    folder = create_folder(owner, parent=shared_folder)
    file = upload_file(owner, parent=create_folder(owner, parent=folder))

    move_item(owner, folder, None)

    assert read_error(viewer.get(f"/files/{file['id']}/content")) == (404, "not_found")


def test_trashing_an_item_ends_access(owner, viewer, file):
    trash_item(owner, file)

    assert read_error(viewer.get(f"/files/{file['id']}/content")) == (404, "not_found")


def test_trashed_share_is_hidden_until_it_is_restored(owner, viewer, shared_folder):
    trash_item(owner, shared_folder)
    assert list_items(viewer, "/shared/with-me") == []

    restore_item(owner, shared_folder)
    assert len(list_items(viewer, "/shared/with-me")) == 1


def test_member_learns_nothing_about_folders_above_the_share(owner, viewer, shared_folder, file):
    secret_folder = create_folder(owner, "Secret")
    move_item(owner, shared_folder, secret_folder)

    urls = [
        f"/files/{file['id']}",
        f"/files/{shared_folder['id']}",
        f"/activity?item={shared_folder['id']}",
        f"/shares/{file['id']}",
        "/shared/with-me",
        "/search",
    ]
    bodies = str([read_json(viewer.get(url)) for url in urls])

    assert "Secret" not in bodies
    assert secret_folder["id"] not in bodies


def test_inaccessible_item_looks_like_a_missing_one(owner, stranger, file):
    inaccessible_body = stranger.get(f"/files/{file['id']}").json()

    trash_item(owner, file)
    owner.delete("/trash")

    assert stranger.get(f"/files/{file['id']}").json() == inaccessible_body


def test_member_can_leave(viewer, shared_folder):
    remove_member(viewer, shared_folder, viewer)

    assert list_items(viewer, "/shared/with-me") == []


def test_removed_member_finds_nothing_by_search(owner, viewer, shared_folder, file):
    remove_member(owner, shared_folder, viewer)

    assert list_names(viewer, "/search", q="report") == []


def test_removed_members_uploads_stay(owner, editor, shared_folder):
    upload_file(editor, "from editor.txt", parent=shared_folder)

    remove_member(owner, shared_folder, editor)

    assert list_names(owner, parent=shared_folder["id"]) == ["from editor.txt"]


def test_removal_cancels_an_upload_in_progress(owner, editor, shared_folder):
    upload = start_upload(editor, b"12345", parent=shared_folder)

    remove_member(owner, shared_folder, editor)

    assert get_plan(owner)["reservedBytes"] == 0
    assert upload.complete().is_client_error


def test_demotion_cancels_an_upload_in_progress(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger, "editor")
    start_upload(stranger, b"12345", parent=shared_folder)

    owner.patch(f"/shares/{share['id']}", json={"role": "viewer"})

    assert get_plan(owner)["reservedBytes"] == 0


def test_removal_keeps_an_upload_into_another_share(owner, editor, shared_folder):
    other_folder = create_folder(owner)
    share_item(owner, other_folder, editor, "editor")
    start_upload(editor, b"12345", parent=other_folder)

    remove_member(owner, shared_folder, editor)

    assert get_plan(owner)["reservedBytes"] == 5
