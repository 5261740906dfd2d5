from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import list_items, read_error, read_json


def get_share(member):
    (entry,) = list_items(member, "/shared/with-me")
    return entry["shares"][0]


def send_edit_request(member):
    return member.post("/edit-requests", json={"shareId": get_share(member)["id"]})


@pytest.fixture
def request_url(viewer):
    return f"/edit-requests/{read_json(send_edit_request(viewer))['id']}"


def test_acceptance_8_viewer_can_rename_after_approval(owner, viewer, shared_folder):
    send_rename = partial(viewer.patch, f"/files/{shared_folder['id']}", json={"name": "Family"})
    assert read_error(send_rename()) == (403, "forbidden")

    send_edit_request(viewer)
    (share,) = list_items(owner, "/edit-requests")
    owner.post(f"/edit-requests/{share['editRequest']['id']}/approve")

    assert send_rename().status_code == 200
    latest_entry = list_items(owner, "/activity", item=shared_folder["id"])[0]
    assert (latest_entry["actorEmail"], latest_entry["action"]) == (viewer.email, "rename")


def test_declined_member_stays_a_viewer(owner, viewer, request_url):
    owner.post(f"{request_url}/decline")

    share = get_share(viewer)
    assert (share["role"], share["editRequest"]["state"]) == ("viewer", "declined")


def test_racing_requests_create_one(viewer):
    responses = run_concurrently(*[partial(send_edit_request, viewer)] * 3)

    assert len({read_json(response)["id"] for response in responses}) == 1


def test_viewer_may_ask_again_after_a_decline(owner, viewer, request_url):
    owner.post(f"{request_url}/decline")

    assert read_json(send_edit_request(viewer))["state"] == "pending"


def test_editor_cannot_request_edit_access(editor):
    assert read_error(send_edit_request(editor)) == (409, "already_editor")


def test_repeated_decision_succeeds(owner, request_url):
    owner.post(f"{request_url}/approve")

    assert read_json(owner.post(f"{request_url}/approve"))["state"] == "approved"


def test_opposite_decision_is_refused(owner, request_url):
    owner.post(f"{request_url}/decline")

    assert read_error(owner.post(f"{request_url}/approve")) == (409, "edit_request_resolved")


def test_promoting_the_member_approves_the_request(owner, viewer, request_url):
    owner.patch(f"/shares/{get_share(viewer)['id']}", json={"role": "editor"})

    assert get_share(viewer)["editRequest"]["state"] == "approved"


def test_demoting_the_member_clears_the_approval(owner, viewer, request_url):
    owner.post(f"{request_url}/approve")

    owner.patch(f"/shares/{get_share(viewer)['id']}", json={"role": "viewer"})

    assert get_share(viewer)["editRequest"] is None


def test_owner_is_mailed_once_about_a_pending_request(owner, viewer, mailer, run_jobs):
    send_edit_request(viewer)
    send_edit_request(viewer)

    run_jobs()

    (mail,) = mailer.list_mails_to(owner.email)
    assert mail.subject == "viewer@example.com wants to edit “Shared”"


@pytest.mark.parametrize("decision", ["approve", "decline"])
def test_member_is_mailed_the_decision(owner, viewer, request_url, mailer, run_jobs, decision):
    owner.post(f"{request_url}/{decision}")

    run_jobs()

    mail = mailer.list_mails_to(viewer.email)[-1]
    assert mail.subject == f"owner@example.com {decision}d your request to edit “Shared”"
