from dataclasses import replace
from unittest.mock import Mock

from tests.support.factories import upload_file
from tests.support.responses import read_error


def test_log_entry_has_the_request_id_and_route_template(owner, shared_folder, caplog):
    response = owner.get(f"/files/{shared_folder['id']}")

    entry = caplog.records[-1].msg
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status_code"]) == ("/files/{id}", 200)


def test_log_has_no_token_address_file_name_or_search_text(sign_in, caplog):
    user = sign_in("marker@example.com")

    upload_file(user, "marker.txt")
    user.get("/search", params={"q": "marker"})

    assert "/search" in caplog.text
    assert "marker" not in caplog.text
    assert user.token not in caplog.text


def test_unexpected_error_is_logged_without_its_message(context, client, caplog):
    def fail_with_mail_body(mail):
        raise RuntimeError(mail.body)

    context.adapters = replace(context.adapters, mailer=Mock(send_mail=fail_with_mail_body))

    response = client.post("/auth/codes", json={"email": "ada@example.com"})

    assert read_error(response) == (500, "internal_error")
    assert "RuntimeError" in caplog.text
    assert "sign-in code is" not in caplog.text + response.text
