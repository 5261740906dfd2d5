"""Verifies the JWS that the App Store signs: ES256, with its certificate chain in `x5c`."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from app.adapters.receipt_verifier import InvalidReceiptError

# Apple's root also signs developers' certificates; these extensions mark the App Store's own.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def verify_signed_payload(token: str, root_certificate: x509.Certificate) -> dict[str, object]:
    """Return the claims of `token` if its chain leads to `root_certificate`."""
    try:
        # The sender controls the root that comes with the token, so it is never trusted.
        leaf, intermediate, _supplied_root = (
            x509.load_der_x509_certificate(base64.b64decode(encoded_certificate))
            for encoded_certificate in jwt.get_unverified_header(token)["x5c"]
        )
        intermediate.verify_directly_issued_by(root_certificate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("leaf certificate has no elliptic-curve key")
        claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        signed_at = datetime.fromtimestamp(claims["signedDate"] / 1000, UTC)
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("signature or certificate chain is invalid") from error
    # A receipt outlives the certificate that signed it, so validity is judged at signing time.
    for certificate in (leaf, intermediate, root_certificate):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError(f"a certificate was not valid at signedDate={signed_at}")
    return claims
