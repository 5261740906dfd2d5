import pytest

from tests.support.factories import (
    create_folder,
    move_item,
    rename_item,
    share_item,
    trash_item,
    upload_file,
)
from tests.support.responses import (
    get_used_bytes,
    list_items,
    list_names,
    read_error,
    read_json,
)


@pytest.fixture
def file(owner, shared_folder):
    return upload_file(owner, "report.txt", parent=shared_folder)


def test_editor_moves_an_item_inside_the_share(owner, editor, shared_folder, file):
    subfolder = create_folder(editor, parent=shared_folder)

    move_item(editor, file, subfolder)

    assert list_names(owner, parent=subfolder["id"]) == ["report.txt"]


def test_editor_renames_the_shared_root(owner, editor, shared_folder):
    rename_item(editor, shared_folder, "Family")

    assert list_names(owner) == ["Family"]


def test_editor_cannot_delete_the_shared_root(editor, shared_folder):
    assert read_error(editor.delete(f"/files/{shared_folder['id']}")) == (403, "forbidden")


def test_editor_cannot_move_a_shared_root(owner, editor, shared_folder):
    other_root = create_folder(owner)
    share_item(owner, other_root, editor, "editor")

    response = editor.patch(f"/files/{other_root['id']}", json={"parentId": shared_folder["id"]})

    assert read_error(response) == (403, "forbidden")


def test_editor_cannot_move_the_shared_root_to_their_own_root(editor, shared_folder):
    response = editor.patch(f"/files/{shared_folder['id']}", json={"parentId": None})

    assert read_error(response) == (403, "forbidden")


def test_editor_cannot_move_an_item_to_a_root(editor, file):
    response = editor.patch(f"/files/{file['id']}", json={"parentId": None})

    assert read_error(response) == (403, "forbidden")


def test_editor_cannot_move_an_item_into_their_own_folder(editor, file):
    response = editor.patch(f"/files/{file['id']}", json={"parentId": create_folder(editor)["id"]})

    assert read_error(response) == (403, "forbidden")


def test_editor_cannot_move_an_item_into_another_share(owner, editor, file):
    other_root = create_folder(owner)
    share_item(owner, other_root, editor, "editor")

    response = editor.patch(f"/files/{file['id']}", json={"parentId": other_root["id"]})

    assert read_error(response) == (403, "forbidden")


def test_editor_cannot_move_their_own_item_into_the_share(editor, shared_folder):
    own_file = upload_file(editor)

    response = editor.patch(f"/files/{own_file['id']}", json={"parentId": shared_folder["id"]})

    assert read_error(response) == (403, "forbidden")


def test_only_items_below_the_shared_root_have_an_editable_parent(editor, shared_folder, file):
    root = read_json(editor.get(f"/files/{shared_folder['id']}"))
    (child,) = list_items(editor, "/files", parent=shared_folder["id"])

    assert (root["canEditParent"], child["canEditParent"]) == (False, True)


def test_editors_upload_uses_the_owners_quota(owner, editor, shared_folder):
    upload_file(editor, content=b"12345", parent=shared_folder)

    assert (get_used_bytes(owner), get_used_bytes(editor)) == (5, 0)


def test_editors_deletion_goes_to_the_owners_trash(owner, editor, file):
    trash_item(editor, file)

    assert (list_names(owner, "/trash"), list_names(editor, "/trash")) == (["report.txt"], [])


def test_owner_is_mailed_about_an_editors_deletion(owner, editor, file, mailer, run_jobs):
    trash_item(editor, file)

    run_jobs()

    (mail,) = mailer.list_mails_to(owner.email)
    assert mail.subject == "editor@example.com deleted “report.txt”"


def test_many_deletions_send_five_mails_an_hour(owner, editor, shared_folder, mailer, run_jobs):
    for _ in range(7):
        trash_item(editor, create_folder(editor, parent=shared_folder))

    run_jobs()

    assert len(mailer.list_mails_to(owner.email)) == 5
