"""OAuth access tokens for a Google service account."""

import time
from typing import TypedDict

import jwt
from pydantic import BaseModel

from octavo.integrations.errors import IntegrationUnavailableError, VerificationError
from octavo.integrations.http import call_service, parse_response

ASSERTION_LIFETIME_SECONDS = 3600
RENEWAL_MARGIN_SECONDS = 60


class ServiceAccountKey(TypedDict):
    """The fields of a key file that are used."""

    client_email: str
    token_uri: str
    private_key: str


class _Grant(BaseModel):
    access_token: str
    expires_in: int


class ServiceAccountCredentials:
    def __init__(self, key_file_content: ServiceAccountKey, scope: str) -> None:
        self._email = key_file_content["client_email"]
        self._token_url = key_file_content["token_uri"]
        self._private_key = jwt.Key.load(key_file_content["private_key"], "RS256")
        self._scope = scope
        self._access_token = ""
        self._renewal_time = 0.0

    def get_access_token(self) -> str:
        if time.time() >= self._renewal_time:
            self._request_access_token()
        return self._access_token

    def _request_access_token(self) -> None:
        now = int(time.time())
        claims = {
            "iss": self._email,
            "aud": self._token_url,
            "scope": self._scope,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._private_key, "RS256"),
        }
        try:
            grant = parse_response(_Grant, call_service("POST", self._token_url, form=form))
        except VerificationError as error:
            # The operator's key is at fault, not the receipt that is being verified.
            raise IntegrationUnavailableError("Google refused the service account key") from error
        self._access_token = grant.access_token
        self._renewal_time = now + grant.expires_in - RENEWAL_MARGIN_SECONDS
