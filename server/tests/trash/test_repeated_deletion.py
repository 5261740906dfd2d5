"""An app repeats a deletion whose reply was lost, but an editor cannot see the owner's trash."""

import pytest

from tests.support.factories import create_folder, restore_item, trash_item, upload_file
from tests.support.responses import list_names, read_error


@pytest.fixture
def file(owner, shared_folder):
    return upload_file(owner, parent=shared_folder)


def test_editor_can_repeat_a_deletion(editor, file):
    trash_item(editor, file)

    assert editor.delete(f"/files/{file['id']}").status_code == 204


def test_editor_can_repeat_a_batch_with_a_folder_and_its_child(owner, editor, shared_folder):
    folder = create_folder(editor, "Drafts", parent=shared_folder)
    body = {"ids": [folder["id"], upload_file(editor, parent=folder)["id"]]}
    editor.post("/trash", json=body).raise_for_status()

    editor.post("/trash", json=body).raise_for_status()

    assert list_names(owner, "/trash") == ["Drafts"]


def test_other_member_cannot_repeat_the_deletion(editor, viewer, file):
    trash_item(editor, file)

    assert read_error(viewer.delete(f"/files/{file['id']}")) == (404, "not_found")


def test_editor_cannot_repeat_a_later_deletion_by_the_owner(owner, editor, file):
    trash_item(editor, file)
    restore_item(owner, file)

    trash_item(owner, file)

    assert read_error(editor.delete(f"/files/{file['id']}")) == (404, "not_found")
