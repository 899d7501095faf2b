"""Tokens and encryption, with one key per purpose derived from SECRET_KEY."""

import base64
import hmac
from typing import NotRequired, TypedDict, cast

import jwt
from cryptography.fernet import Fernet

from octavo.services import get_settings

_ALGORITHM = "HS256"


class TokenClaims(TypedDict):
    # The ID of the session that the token belongs to.
    jti: str
    sub: NotRequired[str]
    exp: NotRequired[int]


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key, so that a value signed for one purpose is invalid for any other."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def _derive_signing_key(purpose: str) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(purpose), _ALGORITHM)


def sign_token(purpose: str, claims: TokenClaims) -> str:
    return jwt.encode(dict(claims), _derive_signing_key(purpose), _ALGORITHM)


def read_token(purpose: str, token: str) -> TokenClaims | None:
    """Return the claims, or None if the token is malformed, forged or expired."""
    try:
        return cast(TokenClaims, jwt.decode(token, _derive_signing_key(purpose), [_ALGORITHM]))
    except (jwt.InvalidTokenError, UnicodeError):
        return None


def _create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("encryption")))


def encrypt_text(text: str) -> str:
    return _create_cipher().encrypt(text.encode()).decode()


def decrypt_text(encrypted_text: str) -> str:
    return _create_cipher().decrypt(encrypted_text).decode()
