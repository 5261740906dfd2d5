from tests.support.factories import (
    create_folder,
    move_item,
    send_direct_upload,
    trash_item,
    upload_file,
)
from tests.support.responses import read_error
from tests.support.uploads import ResumableUpload, start_upload


def test_viewer_cannot_start_an_upload(viewer, shared_folder):
    response = ResumableUpload(viewer, parent=shared_folder).create()

    assert read_error(response) == (403, "forbidden")


def test_viewer_cannot_replace_content(owner, viewer, shared_folder):
    file = upload_file(owner, parent=shared_folder)

    response = send_direct_upload(viewer, replaces={"fileId": file["id"], "baseVersion": 1})

    assert read_error(response) == (403, "forbidden")


def test_part_is_refused_once_the_folder_has_left_the_share(owner, editor, shared_folder):
    subfolder = create_folder(owner, parent=shared_folder)
    upload = start_upload(editor, parent=subfolder, part_numbers=[])

    move_item(owner, subfolder, None)

    assert read_error(upload.send_part(1)) == (404, "not_found")


def test_completion_is_refused_once_the_folder_is_trashed(owner):
    folder = create_folder(owner)
    upload = start_upload(owner, parent=folder)

    trash_item(owner, folder)

    assert read_error(upload.complete()) == (404, "not_found")


def test_stranger_cannot_send_a_part(owner, stranger):
    upload = start_upload(owner, part_numbers=[])

    response = ResumableUpload(stranger, id=upload.id).send_part(1)

    assert read_error(response) == (410, "upload_expired")


def test_stranger_cannot_cancel_an_upload(owner, stranger):
    upload = start_upload(owner)

    ResumableUpload(stranger, id=upload.id).cancel()

    assert upload.complete().status_code == 200


def test_stranger_cannot_read_the_result_of_an_upload(owner, stranger):
    file = upload_file(owner)

    response = ResumableUpload(stranger, id=file["id"]).complete()

    assert read_error(response) == (410, "upload_expired")


def test_stranger_cannot_confirm_a_hash_by_repeating_an_upload(owner, stranger):
    file = upload_file(owner, content=b"secret")

    right_guess = send_direct_upload(stranger, content=b"secret", id=file["id"])
    wrong_guess = send_direct_upload(stranger, content=b"public", id=file["id"])

    assert read_error(right_guess) == read_error(wrong_guess) == (409, "id_conflict")
