"""Signs transactions and notifications as the App Store does, with a generated chain."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from app.clock import get_current_time

APP_CLAIMS = {"bundleId": "app.tuckaway.mobile", "environment": "Production"}
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"


def build_timestamp(days_from_now=0):
    return int((get_current_time() + timedelta(days=days_from_now)).timestamp() * 1000)


class FakeAppStore:
    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self._keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("leaf", "intermediate", "root")
        }
        self.certificates = [
            self._issue_certificate("leaf", "intermediate", leaf_oid),
            self._issue_certificate("intermediate", "root", intermediate_oid),
            self._issue_certificate("root", "root", UNRELATED_OID),
        ]

    def sign_transaction(self, user, **claims):
        return self._sign_claims(
            {
                **APP_CLAIMS,
                "originalTransactionId": "1000",
                "productId": "premium_200gb",
                "appAccountToken": user.id,
                "purchaseDate": build_timestamp(),
                "expiresDate": build_timestamp(30),
                **claims,
            }
        )

    def sign_notification(self, signed_transaction, **renewal_claims):
        data = {
            **APP_CLAIMS,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self._sign_claims({"autoRenewStatus": 1, **renewal_claims}),
        }
        return self._sign_claims({"data": data})

    def _sign_claims(self, claims):
        chain = [base64.b64encode(certificate).decode() for certificate in self.certificates]
        claims = {"signedDate": build_timestamp(), **claims}
        return jwt.encode(claims, jwt.Key.load(self._keys["leaf"], "ES256"), headers={"x5c": chain})

    def _issue_certificate(self, subject, issuer, marker_oid):
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        certificate = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(self._keys[subject].public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(get_current_time() - timedelta(days=1))
            .not_valid_after(get_current_time() + timedelta(days=365))
            .add_extension(marker, critical=False)
            .sign(self._keys[issuer], hashes.SHA256())
        )
        return certificate.public_bytes(Encoding.DER)


def submit_receipt(user, receipt):
    return user.post("/plan/receipts", json={"receipt": receipt})
