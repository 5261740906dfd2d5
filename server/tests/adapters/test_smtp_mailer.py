import email
import email.policy
import socketserver
import threading

import pytest

from app.adapters.mailer import Mail, MailDeliveryError, SmtpMailer


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.wfile.write(self.server.greeting)
        for command in self.rfile:
            if command == b"DATA\r\n":
                self.wfile.write(b"354 Continue\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(
                    email.message_from_bytes(data, policy=email.policy.SMTP)
                )
            self.wfile.write(b"221 Bye\r\n" if command == b"QUIT\r\n" else b"250 OK\r\n")


@pytest.fixture
def smtp_server():
    """Serve one connection."""
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.greeting = b"220 Ready\r\n"
        server.messages = []
        threading.Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.fixture
def smtp_mailer(smtp_server):
    url = f"smtp://127.0.0.1:{smtp_server.server_address[1]}"
    return SmtpMailer(url, sender="Tuckaway <mail@example.com>")


def test_markup_and_accents_arrive_as_plain_text(smtp_mailer, smtp_server):
    text = "“<b>Café</b>.html”"

    smtp_mailer.send_mail(Mail("ada@example.com", subject=text, body=text))

    (message,) = smtp_server.messages
    assert message.get_content_type() == "text/plain"
    assert (message["Subject"], message.get_content().strip()) == (text, text)


@pytest.mark.parametrize("separator", ["\r\n", "\u2028", "=?utf-8?q?=0D=0A?="])
def test_file_name_in_the_subject_cannot_add_a_header(smtp_mailer, smtp_server, separator):
    smtp_mailer.send_mail(Mail("ada@example.com", f"a {separator}Cc: eve@example.com", "Body"))

    (message,) = smtp_server.messages
    assert message["Cc"] is None
    assert message["Subject"].endswith("Cc: eve@example.com")


def test_refusal_raises_a_delivery_error(smtp_mailer, smtp_server):
    smtp_server.greeting = b"421 Unavailable\r\n"

    with pytest.raises(MailDeliveryError):
        smtp_mailer.send_mail(Mail("ada@example.com", "Subject", "Body"))
