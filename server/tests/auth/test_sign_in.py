from datetime import timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.database import dump_all_rows
from tests.support.responses import list_names, read_error, read_json

EMAIL = "ada@example.com"


def send_code(client, email=EMAIL):
    return client.post("/auth/codes", json={"email": email})


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/session", json={"email": email, "code": code})


@pytest.fixture
def code(client, mailer):
    send_code(client)
    return mailer.pop_code(EMAIL)


def test_acceptance_1_new_account_is_empty_with_a_2_gb_quota(sign_in):
    user = sign_in(EMAIL)

    account = read_json(user.get("/account"))

    assert (account["usedBytes"], account["quotaBytes"]) == (0, 2_000_000_000)
    assert list_names(user) == []


def test_second_sign_in_opens_the_same_account(sign_in):
    assert sign_in(EMAIL).id == sign_in(EMAIL).id


def test_email_is_trimmed_and_case_insensitive(client, mailer):
    send_code(client, " Ada@Example.COM ")

    response = submit_code(client, mailer.pop_code(EMAIL), "ADA@example.com")

    assert read_json(response)["user"]["email"] == EMAIL


@pytest.mark.parametrize("email", ["", "ada", "ada@", "a b@example.com", "a@example.com\nBcc: b"])
def test_malformed_email_is_refused(client, email):
    assert read_error(send_code(client, email)) == (422, "invalid_email")


def test_code_may_be_typed_with_separators(client, code):
    assert submit_code(client, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_wrong_code_is_refused(client, code):
    assert read_error(submit_code(client, "wrong")) == (422, "invalid_code")


def test_code_of_another_address_is_refused(client, code):
    response = submit_code(client, code, "grace@example.com")

    assert read_error(response) == (422, "code_expired")


def test_code_works_once_when_requests_race(client, code):
    responses = run_concurrently(*[partial(submit_code, client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_code_expires_after_ten_minutes(client, code, advance_time):
    advance_time(timedelta(minutes=10))

    assert read_error(submit_code(client, code)) == (422, "code_expired")


def test_code_works_on_the_fifth_attempt(client, code):
    for _ in range(4):
        submit_code(client, "wrong")

    assert submit_code(client, code).status_code == 200


def test_code_expires_after_five_concurrent_failures(client, code):
    run_concurrently(*[partial(submit_code, client, "wrong")] * 5)

    assert read_error(submit_code(client, code)) == (422, "code_expired")


def test_code_is_not_stored(context, code):
    assert f"'{code}'" not in dump_all_rows(context)


def test_sixth_code_in_an_hour_is_rate_limited(client):
    for _ in range(5):
        send_code(client).raise_for_status()

    response = send_code(client)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_code_limit_resets_after_an_hour(client, advance_time):
    for _ in range(5):
        send_code(client)

    advance_time(timedelta(hours=1))

    assert send_code(client).status_code == 204


def test_ip_address_gets_100_codes_an_hour(client):
    for index in range(100):
        send_code(client, f"user{index}@example.com").raise_for_status()

    assert read_error(send_code(client)) == (429, "rate_limited")


def test_twenty_failures_in_a_day_block_sign_in(client, mailer):
    for _ in range(4):
        send_code(client)
        for _ in range(5):
            submit_code(client, "wrong")
    send_code(client)

    assert read_error(submit_code(client, mailer.pop_code(EMAIL))) == (429, "rate_limited")


def test_responses_do_not_reveal_whether_an_account_exists(client, owner):
    def probe_address(email):
        responses = [send_code(client, email), submit_code(client, "wrong", email)]
        return [(response.status_code, response.text) for response in responses]

    assert probe_address(owner.email) == probe_address("nobody@example.com")


def test_mail_failure_is_reported(client, mailer):
    mailer.is_available = False

    assert read_error(send_code(client)) == (503, "mail_unavailable")


def test_mail_failure_does_not_count_against_the_address(client, mailer):
    mailer.is_available = False
    for _ in range(5):
        send_code(client)
    mailer.is_available = True

    assert send_code(client).status_code == 204
