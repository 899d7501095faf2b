"""Keys derived from SECRET_KEY, one per purpose."""

import hmac

from octavo.services import get_settings


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key, so that a value signed for one purpose is invalid for any other."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")
