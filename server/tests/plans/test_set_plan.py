import pytest

from app.plans.set_plan import main
from tests.support.app_store import submit_receipt
from tests.support.uploads import get_plan


@pytest.fixture(autouse=True)
def database_environment(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)


def test_operator_grants_a_plan(owner):
    main([" Owner@Example.com ", "premium_2tb"])

    assert get_plan(owner)["quotaBytes"] == 2 * 10**12


def test_withdrawing_a_grant_keeps_a_purchase(owner, app_store):
    submit_receipt(owner, app_store.sign_transaction(owner))
    main([owner.email, "premium_2tb"])

    main([owner.email, "free"])

    assert get_plan(owner)["quotaBytes"] == 200 * 10**9


def test_unknown_email_is_named():
    with pytest.raises(SystemExit, match=r"nobody@example\.com"):
        main(["nobody@example.com", "free"])
