"""Verifies the OpenID Connect tokens that Apple and Google sign."""

from collections.abc import Sequence

import jwt
from pydantic import BaseModel, ValidationError

from octavo.integrations.errors import IntegrationUnavailableError, VerificationError

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_JWKS_URL = f"{APPLE_ISSUER}/auth/keys"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"

CLOCK_SKEW_SECONDS = 30


class Claims(BaseModel):
    sub: str
    aud: str
    email: str = ""
    # Apple sends a boolean or a string.
    email_verified: bool = False
    nonce: str | None = None
    # The domain of a Google Workspace account.
    hd: str | None = None


class IdentityTokenVerifier:
    """`key_client` caches the key set, and fetches it again for a token with an unknown key ID."""

    def __init__(
        self, key_client: jwt.PyJWKClient, issuers: Sequence[str], audiences: Sequence[str]
    ) -> None:
        self._key_client = key_client
        self._issuers = issuers
        self._audiences = audiences

    def verify_token(self, token: str) -> Claims:
        try:
            payload = jwt.decode(
                token,
                self._key_client.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                issuer=self._issuers,
                audience=self._audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["iss", "aud", "exp", "sub"]},
            )
            return Claims.model_validate(payload)
        except jwt.PyJWKClientConnectionError as error:
            raise IntegrationUnavailableError(f"{self._key_client.uri} is unavailable") from error
        except (jwt.PyJWTError, ValidationError) as error:
            raise VerificationError(f"invalid identity token: {type(error).__name__}") from error
