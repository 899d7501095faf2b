"""Obtains and revokes Sign in with Apple refresh tokens, as Apple requires for account deletion."""

import time
from dataclasses import dataclass, field

import jwt
from pydantic import BaseModel

from octavo.integrations.http import call_service, parse_response
from octavo.integrations.identity_tokens import APPLE_ISSUER

CLIENT_SECRET_LIFETIME_SECONDS = 300


class _TokenResponse(BaseModel):
    refresh_token: str


@dataclass(frozen=True)
class AppleTokenClient:
    team_id: str
    key_id: str
    private_key_pem: bytes = field(repr=False)
    base_url: str = APPLE_ISSUER

    def exchange_authorization_code(self, client_id: str, authorization_code: str) -> str:
        """Return the refresh token for a sign-in's single-use authorization code."""
        form = self._build_credentials(client_id) | {
            "grant_type": "authorization_code",
            "code": authorization_code,
        }
        body = call_service("POST", f"{self.base_url}/auth/token", form=form)
        return parse_response(_TokenResponse, body).refresh_token

    def revoke_refresh_token(self, client_id: str, refresh_token: str) -> None:
        form = self._build_credentials(client_id) | {
            "token": refresh_token,
            "token_type_hint": "refresh_token",
        }
        call_service("POST", f"{self.base_url}/auth/revoke", form=form)

    def _build_credentials(self, client_id: str) -> dict[str, str]:
        now = int(time.time())
        claims = {
            "iss": self.team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        key = jwt.Key.load(self.private_key_pem, "ES256")
        client_secret = jwt.encode(claims, key, "ES256", headers={"kid": self.key_id})
        return {"client_id": client_id, "client_secret": client_secret}
