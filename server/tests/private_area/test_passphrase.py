from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import dump_all_rows
from tests.support.private_area import KDF_PARAMS, build_credentials, generate_base64
from tests.support.responses import read_error, read_json


def send_proof(user, proof):
    return user.post("/private/unlock", json={"proof": proof})


def change_passphrase(user, current_proof, credentials):
    return user.put("/private/lock", json={**credentials, "currentProof": current_proof})


def test_new_account_has_no_lock(owner):
    assert read_json(owner.get("/private/lock")) == {"lock": None}


def test_lock_status_omits_the_wrapped_master_key(owner, area):
    lock = read_json(owner.get("/private/lock"))["lock"]

    assert lock == {
        "id": area.credentials["id"],
        "salt": area.credentials["salt"],
        "kdfParams": KDF_PARAMS,
        "resetAt": None,
    }


def test_proof_is_not_stored(context, area):
    assert area.credentials["proof"] not in dump_all_rows(context)


def test_one_of_two_concurrent_set_ups_succeeds(owner):
    responses = run_concurrently(
        *[lambda: owner.post("/private/lock", json=build_credentials())] * 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_set_up_is_repeatable(owner, area):
    assert owner.post("/private/lock", json=area.credentials).status_code == 200


def test_repeating_set_up_does_not_bypass_the_passphrase(owner, area):
    body = {**build_credentials(), "id": area.credentials["id"]}

    assert read_error(owner.post("/private/lock", json=body)) == (403, "wrong_passphrase")


def test_weak_key_derivation_is_refused(owner):
    body = {**build_credentials(), "kdfParams": {**KDF_PARAMS, "memoryKib": 1024}}

    assert read_error(owner.post("/private/lock", json=body)) == (422, "validation_failed")


def test_right_proof_releases_the_wrapped_master_key(owner, area):
    response = send_proof(owner, area.credentials["proof"])

    assert read_json(response)["wrappedMasterKey"] == area.credentials["wrappedMasterKey"]


@pytest.mark.usefixtures("area")
def test_concurrent_guesses_get_five_attempts(owner):
    responses = run_concurrently(*[lambda: send_proof(owner, generate_base64())] * 8)

    assert sorted(response.status_code for response in responses) == [403] * 5 + [429] * 3


def test_attempt_limit_applies_to_the_right_proof_too(owner, area):
    for _ in range(5):
        send_proof(owner, generate_base64())

    assert read_error(send_proof(owner, area.credentials["proof"])) == (429, "rate_limited")


def test_attempt_limit_ends_after_15_minutes(owner, area, advance_time):
    for _ in range(5):
        send_proof(owner, generate_base64())

    advance_time(timedelta(minutes=15))

    assert send_proof(owner, area.credentials["proof"]).status_code == 200


@pytest.mark.usefixtures("area")
def test_session_token_does_not_unlock(owner):
    response = owner.get("/private/items", headers={"X-Private-Token": owner.token})

    assert read_error(response) == (403, "private_area_locked")


def test_access_token_expires(area, advance_time):
    advance_time(timedelta(minutes=30))

    assert read_error(area.get("/private/items")) == (403, "private_area_locked")


def test_access_token_is_bound_to_its_device(owner, area, sign_in):
    area.user = sign_in(owner.email)

    assert read_error(area.get("/private/items")) == (403, "private_area_locked")


def test_only_the_new_passphrase_unlocks_after_a_change(owner, area):
    new_credentials = build_credentials()

    change_passphrase(owner, area.credentials["proof"], new_credentials)

    assert send_proof(owner, area.credentials["proof"]).status_code == 403
    assert send_proof(owner, new_credentials["proof"]).status_code == 200


@pytest.mark.usefixtures("area")
def test_change_needs_the_current_passphrase(owner):
    response = change_passphrase(owner, generate_base64(), build_credentials())

    assert read_error(response) == (403, "wrong_passphrase")


def test_change_is_repeatable(owner, area):
    new_credentials = build_credentials()
    change_passphrase(owner, area.credentials["proof"], new_credentials)

    assert change_passphrase(owner, area.credentials["proof"], new_credentials).status_code == 200


def test_change_revokes_earlier_access_tokens(owner, area):
    change_passphrase(owner, area.credentials["proof"], build_credentials())

    assert read_error(area.get("/private/items")) == (403, "private_area_locked")
