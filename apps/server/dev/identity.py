"""Signs test identity tokens with a local key, which the production verifier then checks."""

import time
from collections.abc import Mapping
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from octavo.integrations.identity_tokens import (
    APPLE_ISSUER,
    GOOGLE_ISSUERS,
    IdentityTokenVerifier,
)

CLIENT_ID = "app.octavo.mobile"
KEY_ID = "development"
TOKEN_LIFETIME_SECONDS = 600


@cache
def get_private_key(key_id: str) -> rsa.RSAPrivateKey:
    """Return this process's key for `key_id`, generated on first use."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_key_set(key_id: str) -> dict[str, object]:
    key = RSAAlgorithm.to_jwk(get_private_key(key_id).public_key(), as_dict=True)
    return {"keys": [key | {"kid": key_id, "alg": "RS256"}]}


def sign_identity_token(claims: Mapping[str, object], key_id: str = KEY_ID) -> str:
    defaults = {"aud": CLIENT_ID, "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS}
    key = jwt.Key.load(get_private_key(key_id), "RS256")
    return jwt.encode({**defaults, **claims}, key, "RS256", headers={"kid": key_id})


class LocalKeyClient(jwt.PyJWKClient):
    def __init__(self) -> None:
        super().__init__("http://localhost/unused")

    def fetch_data(self) -> dict[str, object]:
        return build_key_set(KEY_ID)


def create_apple_verifier() -> IdentityTokenVerifier:
    return IdentityTokenVerifier(LocalKeyClient(), [APPLE_ISSUER], [CLIENT_ID])


def create_google_verifier() -> IdentityTokenVerifier:
    return IdentityTokenVerifier(LocalKeyClient(), GOOGLE_ISSUERS, [CLIENT_ID])
