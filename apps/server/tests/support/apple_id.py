"""A stand-in for Apple's key set and token endpoints, built from their documentation."""

from contextlib import contextmanager

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Flask, abort, request

from dev.identity import CLIENT_ID, KEY_ID, build_key_set
from octavo.integrations.apple_tokens import AppleTokenClient
from octavo.integrations.identity_tokens import APPLE_ISSUER
from tests.support.keys import encode_private_key
from tests.support.servers import serve_app

TEAM_ID = "TEAM123456"
AUTHORIZATION_CODE = "valid-code"
REFRESH_TOKEN = "apple-refresh-token"


class FakeAppleId:
    def __init__(self):
        self.url = None
        self.key_id = KEY_ID
        self.revoked_tokens = []
        self._client_key = ec.generate_private_key(ec.SECP256R1())
        self.app = Flask(__name__)
        self.app.get("/auth/keys")(self._get_keys)
        self.app.post("/auth/token")(self._exchange_code)
        self.app.post("/auth/revoke")(self._revoke_token)

    def create_token_client(self):
        return AppleTokenClient(TEAM_ID, "KEY1", encode_private_key(self._client_key), self.url)

    def _get_keys(self):
        return build_key_set(self.key_id)

    def _verify_client_secret(self):
        jwt.decode(
            request.form["client_secret"],
            jwt.Key.load(self._client_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer=TEAM_ID,
            subject=CLIENT_ID,
        )

    def _exchange_code(self):
        self._verify_client_secret()
        if request.form["code"] != AUTHORIZATION_CODE:
            abort(400)
        return {"refresh_token": REFRESH_TOKEN}

    def _revoke_token(self):
        self._verify_client_secret()
        self.revoked_tokens.append(request.form["token"])
        return ""


@contextmanager
def serve_apple_id():
    apple_id = FakeAppleId()
    with serve_app(apple_id.app) as apple_id.url:
        yield apple_id
