"""Outgoing mail. Bodies are plain text, so users' text in them needs no escaping."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 15


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Block until the message is accepted, or raise `MailDeliveryError`."""


class SmtpMailer:
    """Uses implicit TLS for `smtps://`, and STARTTLS for `smtp://` when the server offers it.

    A URL with a login requires TLS, so that the password is never sent in plaintext.
    """

    def __init__(self, smtp_url: str, *, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    def send_mail(self, mail: Mail) -> None:
        has_implicit_tls = self._url.scheme == "smtps"
        delivery = aiosmtplib.send(
            self._build_message(mail),
            hostname=self._url.hostname,
            port=self._url.port,
            username=unquote(self._url.username) if self._url.username else None,
            password=unquote(self._url.password) if self._url.password else None,
            use_tls=has_implicit_tls,
            start_tls=True if self._url.username and not has_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.recipient
        message["Subject"] = _sanitize_header(mail.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body)
        return message


def _sanitize_header(text: str) -> str:
    """Keep a file name from ending the header.

    `email` decodes RFC 2047 encoded words ("=?...?=") on assignment, and writes a line break that
    it finds in one unescaped.
    """
    return " ".join(text.splitlines()).replace("=?", "= ?")
