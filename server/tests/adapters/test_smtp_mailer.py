import pytest

from app.adapters.mailer import Mail, MailDeliveryError, SmtpMailer
from tests.support.smtp_server import SmtpServer, create_tls_context

MAIL = Mail("ada@example.com", "Subject", "Body")
ENCODED_LOGIN = "mail%40example.com:p%2Fss@"


@pytest.fixture
def smtp_server():
    with SmtpServer() as server:
        yield server


@pytest.fixture
def tls_server(smtp_server, tmp_path, monkeypatch):
    certificate_path = tmp_path / "certificate.pem"
    smtp_server.tls_context = create_tls_context(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return smtp_server


def create_mailer(server, *, scheme="smtp", login=""):
    url = f"{scheme}://{login}127.0.0.1:{server.server_address[1]}"
    return SmtpMailer(url, sender="Tuckaway <mail@example.com>")


def test_markup_and_accents_arrive_as_plain_text(smtp_server):
    text = "“<b>Café</b>.html”"

    create_mailer(smtp_server).send_mail(Mail("ada@example.com", subject=text, body=text))

    (message,) = smtp_server.messages
    assert message.get_content_type() == "text/plain"
    assert (message["Subject"], message.get_content().strip()) == (text, text)


@pytest.mark.parametrize("separator", ["\r\n", "\u2028", "=?utf-8?q?=0D=0A?="])
def test_file_name_in_the_subject_cannot_add_a_header(smtp_server, separator):
    create_mailer(smtp_server).send_mail(
        Mail("ada@example.com", f"a {separator}Cc: eve@example.com", "Body")
    )

    (message,) = smtp_server.messages
    assert message["Cc"] is None
    assert message["Subject"].endswith("Cc: eve@example.com")


def test_refusal_raises_a_delivery_error(smtp_server):
    smtp_server.greeting = b"421 Unavailable\r\n"

    with pytest.raises(MailDeliveryError):
        create_mailer(smtp_server).send_mail(MAIL)


@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_login_is_sent_over_tls(tls_server, scheme):
    tls_server.has_implicit_tls = scheme == "smtps"

    create_mailer(tls_server, scheme=scheme, login=ENCODED_LOGIN).send_mail(MAIL)

    assert tls_server.logins == [("tls", "mail@example.com", "p/ss")]


def test_login_is_not_sent_to_a_server_without_tls(smtp_server):
    with pytest.raises(MailDeliveryError):
        create_mailer(smtp_server, login=ENCODED_LOGIN).send_mail(MAIL)

    assert smtp_server.logins == []


def test_login_is_not_sent_to_a_server_with_an_untrusted_certificate(tls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError):
        create_mailer(tls_server, login=ENCODED_LOGIN).send_mail(MAIL)

    assert tls_server.logins == []
