from datetime import timedelta

from tests.support.factories import (
    create_folder,
    move_item,
    rename_item,
    replace_content,
    restore_item,
    share_item,
    trash_item,
    upload_file,
)
from tests.support.media_files import encode_image
from tests.support.responses import list_all_pages


def list_entries(user, item, **params):
    return list_all_pages(user, "/activity", item=item["id"], **params)


def list_actions(user, item, **params):
    return [entry["action"] for entry in list_entries(user, item, **params)]


def test_folder_log_covers_every_change_inside_it_newest_first(owner, editor, shared_folder):
    subfolder = create_folder(editor, parent=shared_folder)
    file = upload_file(editor, parent=subfolder)
    replace_content(editor, file, b"edited")
    rename_item(editor, file, "renamed.txt")
    move_item(editor, file, shared_folder)
    trash_item(editor, file)
    restore_item(owner, file)

    actions = list_actions(owner, shared_folder, limit=3)

    assert " ".join(actions) == "restore delete move rename edit upload create_folder share"


def test_rename_entry_has_both_names(owner, editor, shared_folder):
    rename_item(editor, shared_folder, "Family")

    entry = list_entries(owner, shared_folder)[0]

    assert (entry["previousName"], entry["itemName"]) == ("Shared", "Family")


def test_owner_sees_who_was_given_access(owner, viewer, shared_folder):
    (entry,) = list_entries(owner, shared_folder)

    assert entry["memberEmail"] == viewer.email


def test_member_does_not_see_who_else_was_given_access(owner, viewer, stranger, shared_folder):
    share_item(owner, shared_folder, stranger)

    entries = list_entries(viewer, shared_folder)

    assert [entry["memberEmail"] for entry in entries] == [None, viewer.email]


def test_approval_is_logged(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)
    request = stranger.post("/edit-requests", json={"shareId": share["id"]}).json()

    owner.post(f"/edit-requests/{request['id']}/approve")

    assert list_actions(owner, shared_folder) == ["allow_edit", "share"]


def test_promotion_is_logged(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)

    owner.patch(f"/shares/{share['id']}", json={"role": "editor"})

    assert list_actions(owner, shared_folder) == ["allow_edit", "share"]


def test_demotion_is_logged(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger, "editor")

    owner.patch(f"/shares/{share['id']}", json={"role": "viewer"})

    assert list_actions(owner, shared_folder) == ["revoke_edit", "share"]


def test_removal_is_logged_with_the_members_address(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)

    owner.delete(f"/shares/{share['id']}")

    entry = list_entries(owner, shared_folder)[0]
    assert (entry["action"], entry["memberEmail"]) == ("unshare", stranger.email)


def test_leaving_is_logged_as_the_members_action(owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)

    stranger.delete(f"/shares/{share['id']}")

    entry = list_entries(owner, shared_folder)[0]
    assert (entry["action"], entry["actorEmail"]) == ("leave", stranger.email)


def test_account_deletion_erases_the_members_address(owner, viewer, shared_folder):
    viewer.delete("/account").raise_for_status()

    (entry,) = list_entries(owner, shared_folder)

    assert entry["memberEmail"] is None


def test_members_log_starts_at_their_invitation(owner, viewer, stranger, shared_folder):
    trash_item(owner, upload_file(owner, "secret.txt", parent=shared_folder))

    share_item(owner, shared_folder, stranger)

    assert list_actions(stranger, shared_folder) == ["share"]


def test_repeated_events_of_one_actor_are_grouped(owner, editor, shared_folder):
    for user in [owner, editor, editor, editor]:
        upload_file(user, parent=shared_folder)

    entries = list_entries(owner, shared_folder, limit=1)[:2]

    assert [(entry["actorEmail"], entry["itemCount"]) for entry in entries] == [
        (editor.email, 3),
        (owner.email, 1),
    ]


def test_events_hours_apart_are_not_grouped(owner, editor, shared_folder, advance_time):
    upload_file(editor, parent=shared_folder)
    advance_time(timedelta(hours=2))
    upload_file(editor, parent=shared_folder)

    assert list_actions(owner, shared_folder) == ["upload", "upload", "share"]


def test_move_into_the_share_is_logged(owner, viewer, shared_folder):
    move_item(owner, upload_file(owner), shared_folder)

    assert list_actions(viewer, shared_folder) == ["move", "share"]


def test_log_omits_what_happens_after_an_item_moves_out(owner, viewer, shared_folder):
    file = upload_file(owner, "public.txt", parent=shared_folder)

    owner.patch(f"/files/{file['id']}", json={"parentId": None, "name": "secret.txt"})

    entry = list_entries(viewer, shared_folder)[0]
    assert (entry["action"], entry["itemName"]) == ("move", "public.txt")


def test_range_requests_of_a_member_are_one_view(owner, viewer, shared_folder):
    file = upload_file(owner, parent=shared_folder)

    for start in range(3):
        viewer.get(f"/files/{file['id']}/content", headers={"Range": f"bytes={start}-"})

    entry = list_entries(owner, file)[0]
    assert (entry["action"], entry["eventCount"]) == ("view", 1)


def test_loading_a_thumbnail_is_not_a_view(owner, viewer, shared_folder, run_jobs):
    file = upload_file(owner, "a.png", encode_image("PNG"), parent=shared_folder)
    run_jobs()

    viewer.get(f"/files/{file['id']}/thumbnail").raise_for_status()

    assert list_actions(owner, file) == ["upload"]
