"""A minimal SMTP server on the loopback interface, with optional TLS."""

import base64
import email
import email.policy
import socketserver
import ssl
import threading
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


class SmtpServer(socketserver.TCPServer):
    """Serves one connection."""

    greeting = b"220 Ready\r\n"
    tls_context = None
    has_implicit_tls = False

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.messages = []
        self.logins = []
        threading.Thread(target=self.handle_request, daemon=True).start()


class SmtpHandler(socketserver.StreamRequestHandler):
    transport = "plaintext"

    def handle(self):
        if self.server.has_implicit_tls:
            self.start_tls()
        self.wfile.write(self.server.greeting)
        while line := self.rfile.readline():
            self.run_command(*line.split())
        self.request.close()

    def run_command(self, command, *arguments):
        match command:
            case b"EHLO":
                tls_offer = b"250-STARTTLS\r\n" if self.server.tls_context else b""
                self.wfile.write(b"250-Hello\r\n" + tls_offer + b"250 AUTH PLAIN\r\n")
            case b"STARTTLS":
                self.wfile.write(b"220 Ready\r\n")
                self.start_tls()
            case b"AUTH":
                _, username, password = base64.b64decode(arguments[1]).decode().split("\0")
                self.server.logins.append((self.transport, username, password))
                self.wfile.write(b"235 Authenticated\r\n")
            case b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(data, policy=email.policy.SMTP)
                self.server.messages.append(message)
                self.wfile.write(b"250 OK\r\n")
            case b"QUIT":
                self.wfile.write(b"221 Bye\r\n")
            case _:
                self.wfile.write(b"250 OK\r\n")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.transport = "tls"
        self.setup()


def create_tls_context(certificate_path):
    """Write a self-signed certificate for 127.0.0.1, with its key, to `certificate_path`."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=smtp")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    certificate_path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context
