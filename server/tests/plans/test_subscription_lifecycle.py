from datetime import timedelta

import pytest

from app.plans.tasks import expire_subscriptions
from tests.support.app_store import FakeAppStore, build_timestamp, submit_receipt
from tests.support.factories import purge_item, send_direct_upload, upload_file
from tests.support.responses import read_error
from tests.support.uploads import ResumableUpload, download_content, get_plan

NOTIFICATIONS_URL = "/plan/app-store-notifications"


@pytest.fixture
def receipt(owner, app_store):
    """The owner's purchase of yesterday, which expires in 30 days."""
    receipt = app_store.sign_transaction(owner, purchaseDate=build_timestamp(-1))
    submit_receipt(owner, receipt).raise_for_status()
    return receipt


@pytest.fixture
def send_notification(client, owner, app_store, receipt):
    def send_claims(*, renewal_claims=None, **claims):
        transaction = app_store.sign_transaction(owner, **claims)
        payload = app_store.sign_notification(transaction, **(renewal_claims or {}))
        client.post(NOTIFICATIONS_URL, json={"signedPayload": payload}).raise_for_status()

    return send_claims


@pytest.fixture
def end_first_period(context, advance_time, receipt):
    def end_period():
        advance_time(timedelta(days=31))
        expire_subscriptions(context)

    return end_period


@pytest.fixture
def file_over_quota(owner, end_first_period):
    file = upload_file(owner, content=b"content")
    ResumableUpload(owner, sizeBytes=3 * 10**9).create().raise_for_status()
    end_first_period()
    return file


def test_lapse_returns_the_quota_to_2_gb(owner, end_first_period):
    end_first_period()

    plan = get_plan(owner)
    assert (plan["quotaBytes"], plan["subscription"]["state"]) == (2 * 10**9, "expired")


def test_renewal_extends_the_plan(owner, send_notification, end_first_period):
    send_notification(expiresDate=build_timestamp(60))

    end_first_period()

    assert get_plan(owner)["plan"] == "premium"


def test_plan_lasts_through_the_billing_grace_period(owner, send_notification, end_first_period):
    send_notification(renewal_claims={"gracePeriodExpiresDate": build_timestamp(46)})

    end_first_period()

    assert get_plan(owner)["plan"] == "premium"


def test_canceled_plan_applies_until_its_period_ends(owner, send_notification):
    send_notification(renewal_claims={"autoRenewStatus": 0})

    plan = get_plan(owner)
    assert (plan["plan"], plan["subscription"]["state"]) == ("premium", "canceled")


def test_refund_ends_the_plan_at_once(owner, send_notification):
    send_notification(revocationDate=build_timestamp())

    assert get_plan(owner)["plan"] == "free"


def test_receipt_from_before_a_refund_does_not_undo_it(owner, receipt, send_notification):
    send_notification(revocationDate=build_timestamp())

    submit_receipt(owner, receipt)

    assert get_plan(owner)["plan"] == "free"


def test_notification_applies_a_purchase_whose_receipt_was_lost(client, owner, app_store):
    payload = app_store.sign_notification(app_store.sign_transaction(owner))

    client.post(NOTIFICATIONS_URL, json={"signedPayload": payload})

    assert get_plan(owner)["plan"] == "premium"


def test_notification_without_a_transaction_is_acknowledged(client, app_store):
    payload = app_store.sign_notification(None)

    assert client.post(NOTIFICATIONS_URL, json={"signedPayload": payload}).status_code == 204


def test_forged_notification_is_refused(client, receipt):
    payload = FakeAppStore().sign_notification(receipt, autoRenewStatus=0)

    response = client.post(NOTIFICATIONS_URL, json={"signedPayload": payload})

    assert read_error(response) == (422, "invalid_receipt")


@pytest.mark.usefixtures("file_over_quota")
def test_account_over_quota_cannot_upload(owner):
    assert read_error(send_direct_upload(owner)) == (413, "quota_exceeded")


def test_account_over_quota_can_download(owner, file_over_quota):
    assert download_content(owner, file_over_quota) == b"content"


def test_account_over_quota_can_delete(owner, file_over_quota):
    assert purge_item(owner, file_over_quota)["purgedCount"] == 1
