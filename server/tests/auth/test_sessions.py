from datetime import timedelta

import jwt
from sqlalchemy import delete

from app.auth.tasks import delete_expired_credentials
from app.models.user import User
from tests.support.database import dump_all_rows
from tests.support.responses import list_items, read_error


def test_token_signed_with_another_key_is_refused(owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    owner.token = jwt.encode(claims, jwt.Key.from_secret("another-secret-key-0123456789abcdef"))

    assert read_error(owner.get("/account")) == (401, "unauthorized")


def test_session_expires_after_90_idle_days(owner, advance_time):
    advance_time(timedelta(days=90))

    assert read_error(owner.get("/account")) == (401, "unauthorized")


def test_session_renews_with_use(owner, advance_time):
    advance_time(timedelta(days=89))
    owner.get("/account")
    advance_time(timedelta(days=89))

    assert owner.get("/account").status_code == 200


def test_account_that_a_restore_lost_is_not_reported_as_deleted(context, owner):
    with context.open_transaction() as session:
        session.execute(delete(User))

    assert read_error(owner.get("/account")) == (401, "account_not_found")


def test_sign_out_revokes_only_that_device(owner, sign_in):
    tablet = sign_in(owner.email)

    owner.delete("/auth/session")

    assert owner.get("/account").status_code == 401
    assert tablet.get("/account").status_code == 200


def test_device_list_starts_with_the_current_device(sign_in):
    phone = sign_in("ada@example.com", deviceName="Pixel 9", platform="android")
    sign_in("ada@example.com", deviceName="iPad", platform="ios")

    devices = list_items(phone, "/auth/sessions")

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [
        ("Pixel 9", True),
        ("iPad", False),
    ]


def test_device_can_sign_out_another(owner, sign_in):
    tablet = sign_in(owner.email)
    tablet_id = list_items(tablet, "/auth/sessions")[0]["id"]

    owner.delete(f"/auth/sessions/{tablet_id}")

    assert tablet.get("/account").status_code == 401


def test_periodic_task_deletes_only_expired_sessions(context, sign_in, advance_time):
    sign_in("ada@example.com", deviceName="Old phone")
    advance_time(timedelta(days=90))
    sign_in("ada@example.com", deviceName="New phone")

    delete_expired_credentials(context)

    assert "Old phone" not in dump_all_rows(context)
    assert "New phone" in dump_all_rows(context)
