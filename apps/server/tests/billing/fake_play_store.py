"""A stand-in for Google's token endpoint and the Play Developer API, built from their reference."""

from datetime import timedelta

import jwt
from flask import Flask, abort, request

from dev.identity import KEY_ID, create_google_verifier, get_private_key
from octavo.database import get_utc_now
from octavo.integrations.google_credentials import ServiceAccountCredentials
from octavo.integrations.play_store import API_SCOPE, PlayStoreClient
from tests.support.keys import encode_private_key

PACKAGE_NAME = "app.octavo.mobile"
PUSH_EMAIL = "push@example.iam.gserviceaccount.com"
ACCESS_TOKEN = "access-token"


class FakePlayStore:
    def __init__(self):
        self.purchases = {}
        self.acknowledged_tokens = []
        self.is_failing = False
        self.rejects_acknowledgement = False
        self.app = Flask(__name__)
        prefix = f"/applications/{PACKAGE_NAME}/purchases"
        self.app.post("/token")(self._issue_access_token)
        self.app.get(f"{prefix}/subscriptionsv2/tokens/<token>")(self._get_purchase)
        self.app.post(f"{prefix}/subscriptions/octavo.pro.monthly/tokens/<token>:acknowledge")(
            self._acknowledge_purchase
        )

    def create_client(self, url):
        key_file_content = {
            "client_email": "api@example.iam.gserviceaccount.com",
            "token_uri": f"{url}/token",
            "private_key": encode_private_key(get_private_key(KEY_ID)).decode(),
        }
        return PlayStoreClient(
            package_name=PACKAGE_NAME,
            credentials=ServiceAccountCredentials(key_file_content, API_SCOPE),
            push_token_verifier=create_google_verifier(),
            push_service_account_email=PUSH_EMAIL,
            api_url=url,
        )

    def set_purchase(self, token, state="ACTIVE", remaining_days=30, **fields):
        expiry_time = get_utc_now() + timedelta(days=remaining_days)
        line_item = {
            "productId": "octavo.pro.monthly",
            "expiryTime": expiry_time.strftime("%Y-%m-%dT%H:%M:%S.123456789Z"),
            # The API omits a boolean that is false.
            "autoRenewingPlan": {"autoRenewEnabled": True} if state == "ACTIVE" else {},
        }
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [line_item],
            **fields,
        }

    def _issue_access_token(self):
        key = jwt.Key.load(get_private_key(KEY_ID).public_key(), "RS256")
        claims = jwt.decode(request.form["assertion"], key, ["RS256"], audience=request.url)
        if claims["scope"] != API_SCOPE:
            abort(400)
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600}

    def _get_purchase(self, token):
        if self.is_failing:
            abort(500)
        if request.authorization.token != ACCESS_TOKEN:
            abort(401)
        if token not in self.purchases:
            abort(400)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        return self.purchases[token] | {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}

    def _acknowledge_purchase(self, token):
        self._get_purchase(token)
        if self.rejects_acknowledgement:
            abort(400)
        self.acknowledged_tokens.append(token)
        return "", 204
