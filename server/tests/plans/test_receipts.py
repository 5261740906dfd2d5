import pytest

from tests.support.app_store import UNRELATED_OID, FakeAppStore, build_timestamp, submit_receipt
from tests.support.concurrency import run_concurrently
from tests.support.responses import read_error, read_json
from tests.support.uploads import get_plan

INVALID_RECEIPT = (422, "invalid_receipt")


def test_new_account_has_the_free_plan(owner):
    plan = get_plan(owner)

    assert (plan["plan"], plan["quotaBytes"], plan["subscription"]) == ("free", 2 * 10**9, None)


@pytest.mark.parametrize(
    ("product_id", "expected_quota_bytes"),
    [("premium_200gb", 200 * 10**9), ("premium_2tb", 2 * 10**12)],
)
def test_receipt_raises_the_quota(owner, app_store, product_id, expected_quota_bytes):
    plan = read_json(submit_receipt(owner, app_store.sign_transaction(owner, productId=product_id)))

    assert (plan["plan"], plan["quotaBytes"]) == ("premium", expected_quota_bytes)


def test_repeated_receipt_changes_nothing_further(owner, app_store):
    receipt = app_store.sign_transaction(owner)
    first_plan = read_json(submit_receipt(owner, receipt))

    assert read_json(submit_receipt(owner, receipt)) == first_plan


def test_earlier_period_does_not_undo_an_upgrade(owner, app_store):
    submit_receipt(owner, app_store.sign_transaction(owner, productId="premium_2tb"))

    submit_receipt(owner, app_store.sign_transaction(owner, purchaseDate=build_timestamp(-1)))

    assert get_plan(owner)["quotaBytes"] == 2 * 10**12


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "unknown"},
        {"expiresDate": build_timestamp(-1)},
        {"expiresDate": None},
        {"signedDate": build_timestamp(400)},
    ],
    ids=["other app", "sandbox", "other product", "expired", "no expiry", "expired certificate"],
)
def test_receipt_with_a_wrong_claim_changes_nothing(owner, app_store, claims):
    response = submit_receipt(owner, app_store.sign_transaction(owner, **claims))

    assert read_error(response) == INVALID_RECEIPT
    assert get_plan(owner)["plan"] == "free"


@pytest.mark.parametrize("forged_certificate_count", [0, 1, 2, 3])
def test_forged_receipt_is_refused(owner, app_store, forged_certificate_count):
    forger = FakeAppStore()
    forger.certificates[forged_certificate_count:] = app_store.certificates[
        forged_certificate_count:
    ]

    assert read_error(submit_receipt(owner, forger.sign_transaction(owner))) == INVALID_RECEIPT


@pytest.mark.parametrize("unmarked_certificate", ["leaf_oid", "intermediate_oid"])
def test_other_certificate_under_the_root_is_refused(owner, trust_app_store, unmarked_certificate):
    signer = trust_app_store(FakeAppStore(**{unmarked_certificate: UNRELATED_OID}))

    assert read_error(submit_receipt(owner, signer.sign_transaction(owner))) == INVALID_RECEIPT


@pytest.mark.usefixtures("app_store")
@pytest.mark.parametrize("receipt", ["", "text", "e30.e30.", "eyJ4NWMiOjF9.e30.AA"])
def test_malformed_receipt_is_refused(owner, receipt):
    assert read_error(submit_receipt(owner, receipt)) == INVALID_RECEIPT


def test_receipts_are_refused_without_a_root_certificate(owner):
    receipt = FakeAppStore().sign_transaction(owner)

    assert read_error(submit_receipt(owner, receipt)) == INVALID_RECEIPT


def test_no_tier_is_offered_without_a_root_certificate(owner):
    assert get_plan(owner)["premiumTiers"] == []


@pytest.mark.usefixtures("app_store")
def test_both_tiers_are_offered_with_a_root_certificate(owner):
    tiers = get_plan(owner)["premiumTiers"]

    assert [tier["productId"] for tier in tiers] == ["premium_200gb", "premium_2tb"]


def test_receipt_of_another_account_is_refused(owner, stranger, app_store):
    response = submit_receipt(stranger, app_store.sign_transaction(owner))

    assert read_error(response) == (422, "receipt_of_other_account")


def test_purchase_without_an_account_token_serves_one_account(owner, stranger, app_store):
    receipt = app_store.sign_transaction(owner, appAccountToken=None)

    responses = run_concurrently(
        lambda: submit_receipt(owner, receipt), lambda: submit_receipt(stranger, receipt)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_subscribing_again_for_another_account_moves_the_plan(owner, stranger, app_store):
    submit_receipt(owner, app_store.sign_transaction(owner, purchaseDate=build_timestamp(-1)))

    submit_receipt(stranger, app_store.sign_transaction(stranger))

    assert (get_plan(owner)["plan"], get_plan(stranger)["plan"]) == ("free", "premium")


@pytest.mark.parametrize("is_purged", [False, True])
def test_purchase_of_a_deleted_account_can_be_restored(
    owner, stranger, app_store, run_jobs, is_purged
):
    receipt = app_store.sign_transaction(owner)
    submit_receipt(owner, receipt)
    owner.delete("/account").raise_for_status()
    if is_purged:
        run_jobs()

    assert read_json(submit_receipt(stranger, receipt))["plan"] == "premium"
