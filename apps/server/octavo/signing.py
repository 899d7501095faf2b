"""Tokens and encryption, with one key per purpose derived from SECRET_KEY."""

import base64
import hmac
from typing import Any

import jwt
from cryptography.fernet import Fernet

from octavo.services import get_settings

_ALGORITHM = "HS256"


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key, so that a value signed for one purpose is invalid for any other."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def sign_token(purpose: str, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, jwt.Key.from_secret(derive_key(purpose), _ALGORITHM), _ALGORITHM)


def read_token(purpose: str, token: str) -> dict[str, Any] | None:
    """Return the claims, or None if the token is malformed, forged or expired."""
    key = jwt.Key.from_secret(derive_key(purpose), _ALGORITHM)
    try:
        return jwt.decode(token, key, algorithms=[_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError):
        return None


def _create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("encryption")))


def encrypt_text(text: str) -> str:
    return _create_cipher().encrypt(text.encode()).decode()


def decrypt_text(encrypted_text: str) -> str:
    return _create_cipher().decrypt(encrypted_text).decode()
