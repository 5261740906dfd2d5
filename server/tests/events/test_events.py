from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from app.adapters.factory import create_adapters
from app.application import create_app
from tests.support.factories import create_folder, share_item, trash_item, upload_file


@pytest.fixture
def open_websocket(context, client):
    @contextmanager
    def connect_user(user, api_client=client):
        context.flush_outboxes()
        with api_client.websocket_connect("/events") as websocket:
            websocket.send_json({"token": user.token})
            assert websocket.receive_json() == {"type": "ready"}
            yield websocket

    return connect_user


def receive_pending_events(websocket, user):
    """Cause a `files_changed` event as a sentinel, and return the event types before it."""
    create_folder(user, "Sentinel")
    return set(iter(lambda: websocket.receive_json()["type"], "files_changed"))


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(websocket.receive_json, None))
    return disconnect.value.code


def test_change_reaches_a_device_on_another_api_instance(settings, open_websocket, owner):
    other_app = create_app(settings, create_adapters(settings))
    with TestClient(other_app) as other_client, open_websocket(owner, other_client) as websocket:
        create_folder(owner)

        assert websocket.receive_json() == {"type": "files_changed"}


def test_member_is_told_of_a_change_inside_the_share(open_websocket, owner, viewer, shared_folder):
    with open_websocket(viewer) as websocket:
        upload_file(owner, parent=shared_folder)

        assert receive_pending_events(websocket, viewer) == {"shared_files_changed"}


def test_member_is_not_told_of_a_change_outside_the_share(open_websocket, owner, viewer):
    with open_websocket(viewer) as websocket:
        upload_file(owner)

        assert receive_pending_events(websocket, viewer) == set()


def test_member_is_told_when_an_ancestor_of_the_share_is_trashed(open_websocket, owner, stranger):
    folder = create_folder(owner)
    share_item(owner, upload_file(owner, parent=folder), stranger)
    with open_websocket(stranger) as websocket:
        trash_item(owner, folder)

        assert receive_pending_events(websocket, stranger) == {"shares_changed"}


def test_member_is_told_that_access_to_a_trashed_item_ended(
    open_websocket, owner, viewer, shared_folder
):
    file = upload_file(owner, parent=shared_folder)
    with open_websocket(viewer) as websocket:
        trash_item(owner, file)

        assert "shares_changed" in receive_pending_events(websocket, viewer)


def test_removed_member_is_told_only_of_the_removal(open_websocket, owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)
    with open_websocket(stranger) as websocket:
        owner.delete(f"/shares/{share['id']}")
        upload_file(owner, parent=shared_folder)
        owner.put(f"/files/{shared_folder['id']}/presence")

        assert receive_pending_events(websocket, stranger) == {"shares_changed"}


def test_member_is_told_when_someone_starts_viewing(open_websocket, owner, viewer, shared_folder):
    with open_websocket(viewer) as websocket:
        owner.put(f"/files/{shared_folder['id']}/presence")

        assert receive_pending_events(websocket, viewer) == {"presence_changed"}


def test_member_is_told_of_the_owners_decision(open_websocket, owner, stranger, shared_folder):
    share = share_item(owner, shared_folder, stranger)
    request = stranger.post("/edit-requests", json={"shareId": share["id"]}).json()
    with open_websocket(stranger) as websocket:
        owner.post(f"/edit-requests/{request['id']}/decline")

        assert receive_pending_events(websocket, stranger) == {"shares_changed"}


def test_invalid_token_closes_the_connection(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": "invalid"})

        assert receive_close_code(websocket) == 4401


def test_malformed_first_message_closes_the_connection(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_bytes(b"\x00")

        assert receive_close_code(websocket) == 1008


def test_sign_out_closes_the_connection(open_websocket, owner, monkeypatch):
    monkeypatch.setattr("app.events.router.HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with open_websocket(owner) as websocket:
        owner.delete("/auth/session")

        assert receive_close_code(websocket) == 4401
