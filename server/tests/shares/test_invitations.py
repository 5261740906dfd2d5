from functools import partial
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_folder, upload_file
from tests.support.responses import list_items, read_error, read_json


def send_invitation(user, item, email, **fields):
    body = {"itemId": item["id"], "email": email, "role": "viewer", **fields}
    return user.post("/shares", json=body)


def list_names_shared_with(user):
    return [entry["item"]["name"] for entry in list_items(user, "/shared/with-me")]


def test_typed_address_reaches_the_normalized_account(owner, stranger, shared_folder):
    send_invitation(owner, shared_folder, " Stranger@Example.com ")

    assert list_names_shared_with(stranger) == ["Shared"]


def test_invitation_is_mailed(owner, shared_folder, mailer, run_jobs):
    send_invitation(owner, shared_folder, "new@example.com")

    run_jobs()

    (mail,) = mailer.list_mails_to("new@example.com")
    assert mail.subject == "owner@example.com shared “Shared” with you"


def test_invitation_is_held_until_the_address_signs_up(owner, shared_folder, sign_in):
    send_invitation(owner, shared_folder, "new@example.com")

    assert list_names_shared_with(sign_in("new@example.com")) == ["Shared"]


def test_invitation_that_races_with_sign_up_is_claimed(owner, shared_folder, sign_in):
    for email in (f"new{index}@example.com" for index in range(5)):
        member, _ = run_concurrently(
            partial(sign_in, email), partial(send_invitation, owner, shared_folder, email)
        )

        assert list_names_shared_with(member) == ["Shared"]


def test_sharing_twice_is_refused(owner, viewer, shared_folder):
    response = send_invitation(owner, shared_folder, viewer.email)

    assert read_error(response) == (409, "already_shared")


def test_repeated_request_returns_the_first_share(owner, shared_folder):
    send_request = partial(send_invitation, owner, shared_folder, "a@example.com", id=str(uuid4()))

    assert read_json(send_request()) == read_json(send_request())


def test_sharing_with_oneself_is_refused(owner, shared_folder):
    response = send_invitation(owner, shared_folder, owner.email.upper())

    assert read_error(response) == (422, "share_with_self")


def test_owner_role_cannot_be_granted(owner, shared_folder):
    response = send_invitation(owner, shared_folder, "new@example.com", role="owner")

    assert read_error(response) == (422, "validation_failed")


def test_account_sends_100_invitations_a_day(owner, shared_folder):
    for index in range(100):
        send_invitation(owner, shared_folder, f"user{index}@example.com").raise_for_status()

    response = send_invitation(owner, shared_folder, "new@example.com")

    assert read_error(response) == (429, "rate_limited")


def test_shared_by_me_lists_each_item_with_its_members(owner, editor, viewer):
    (entry,) = list_items(owner, "/shared/by-me")

    assert [(share["email"], share["role"]) for share in entry["shares"]] == [
        (editor.email, "editor"),
        (viewer.email, "viewer"),
    ]


def test_member_list_includes_shares_of_ancestors(owner, viewer, shared_folder):
    file = upload_file(owner, parent=shared_folder)

    (share,) = list_items(owner, f"/shares/{file['id']}")

    assert (share["email"], share["itemName"]) == (viewer.email, "Shared")


def test_member_sees_only_their_own_share(editor, viewer, shared_folder):
    shares = list_items(viewer, f"/shares/{shared_folder['id']}")

    assert [share["email"] for share in shares] == [viewer.email]


def test_listing_flags_shared_items(owner, viewer):
    create_folder(owner, "Unshared")

    flags = {item["name"]: item["isShared"] for item in list_items(owner, "/files")}

    assert flags == {"Shared": True, "Unshared": False}
