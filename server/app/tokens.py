"""Signed tokens. The audience keeps a token of one purpose from being accepted for another."""

from collections.abc import Mapping
from typing import Any

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def encode_token(claims: Mapping[str, object], *, audience: str, secret_key: SecretStr) -> str:
    return jwt.encode({**claims, "aud": audience}, _load_key(secret_key), ALGORITHM)


def decode_token(token: str, *, audience: str, secret_key: SecretStr) -> dict[str, Any] | None:
    """Return the claims, or None if the token is malformed, forged, expired or for another use."""
    try:
        return jwt.decode(token, _load_key(secret_key), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)
