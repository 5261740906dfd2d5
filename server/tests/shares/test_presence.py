from datetime import timedelta

from tests.support.factories import create_folder, upload_file
from tests.support.responses import list_items


def start_viewing(user, item):
    user.put(f"/files/{item['id']}/presence").raise_for_status()


def list_viewer_emails(user, item):
    return [viewer["email"] for viewer in list_items(user, f"/files/{item['id']}/presence")]


def test_viewers_are_the_other_members_anywhere_inside_the_item(owner, viewer, shared_folder):
    start_viewing(owner, shared_folder)
    start_viewing(viewer, upload_file(owner, parent=shared_folder))

    assert list_viewer_emails(owner, shared_folder) == [viewer.email]


def test_presence_times_out(owner, viewer, shared_folder, advance_time):
    start_viewing(viewer, shared_folder)

    advance_time(timedelta(seconds=45))

    assert list_viewer_emails(owner, shared_folder) == []


def test_renewal_extends_presence(owner, viewer, shared_folder, advance_time):
    start_viewing(viewer, shared_folder)
    advance_time(timedelta(seconds=40))

    start_viewing(viewer, shared_folder)
    advance_time(timedelta(seconds=10))

    assert list_viewer_emails(owner, shared_folder) == [viewer.email]


def test_leaving_ends_presence(owner, viewer, shared_folder):
    start_viewing(viewer, shared_folder)

    viewer.delete(f"/files/{shared_folder['id']}/presence")

    assert list_viewer_emails(owner, shared_folder) == []


def test_opening_another_item_ends_presence(owner, viewer, shared_folder):
    start_viewing(owner, shared_folder)

    start_viewing(owner, create_folder(owner))

    assert list_viewer_emails(viewer, shared_folder) == []


def test_removed_member_is_no_longer_a_viewer(owner, viewer, shared_folder):
    start_viewing(viewer, shared_folder)
    (share,) = list_items(owner, f"/shares/{shared_folder['id']}")

    owner.delete(f"/shares/{share['id']}")

    assert list_viewer_emails(owner, shared_folder) == []


def test_viewing_sets_only_that_members_last_viewed_time(owner, editor, viewer, shared_folder):
    start_viewing(viewer, shared_folder)

    shares = list_items(owner, f"/shares/{shared_folder['id']}")

    assert [share["email"] for share in shares if share["lastViewedAt"]] == [viewer.email]
