import hashlib
import time

import jwt
import pytest
from sqlalchemy import select

from dev.identity import CLIENT_ID, KEY_ID, get_private_key, sign_identity_token
from dev.stack.processes import find_free_port
from octavo.accounts.models import AppleRefreshToken, Identity, IdentityProvider
from octavo.integrations.identity_tokens import APPLE_ISSUER, IdentityTokenVerifier
from tests.support.accounts import create_signed_in_client
from tests.support.apple_id import AUTHORIZATION_CODE, REFRESH_TOKEN, serve_apple_id
from tests.support.assertions import assert_error

NONCE = "raw-nonce"
APPLE_CLAIMS = {
    "iss": APPLE_ISSUER,
    "sub": "apple-subject",
    "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    "email": "name@example.com",
    "email_verified": "true",
}
GOOGLE_CLAIMS = {"iss": "accounts.google.com", "sub": "google-subject", "email_verified": True}


def create_verifier(apple_url):
    key_client = jwt.PyJWKClient(f"{apple_url}/auth/keys", cooldown_duration=0)
    return IdentityTokenVerifier(key_client, [APPLE_ISSUER], [CLIENT_ID])


@pytest.fixture
def apple_id(override_services):
    with serve_apple_id() as apple_id:
        override_services(
            apple_identity=create_verifier(apple_id.url),
            apple_tokens=apple_id.create_token_client(),
        )
        yield apple_id


def sign_in_with_apple(client, claims=None, key_id=KEY_ID, **body):
    token = sign_identity_token(APPLE_CLAIMS | (claims or {}), key_id)
    return client.post("/auth/apple", json={"identityToken": token, "nonce": NONCE} | body)


def sign_in_with_google(client, claims):
    token = sign_identity_token(GOOGLE_CLAIMS | claims)
    return client.post("/auth/google", json={"identityToken": token})


def test_subject_identifies_the_account_after_its_email_changes(client):
    user = sign_in_with_apple(client).json["user"]

    assert sign_in_with_apple(client, {"email": "new@example.com"}).json["user"]["id"] == user["id"]


def test_token_without_an_email_creates_an_account(client):
    assert sign_in_with_google(client, {}).json["user"]["email"] is None


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://accounts.google.com"},
        {"aud": "com.example.other"},
        {"exp": int(time.time()) - 3600},
        {"nonce": NONCE},
    ],
    ids=["issuer", "audience", "expiry", "nonce"],
)
def test_token_with_a_wrong_claim_is_refused(client, claims):
    assert_error(sign_in_with_apple(client, claims), 401, "invalid_identity_token")


@pytest.mark.parametrize("algorithm", ["RS256", "HS256", "none"])
def test_forged_token_is_refused(client, algorithm):
    key = {
        "RS256": jwt.Key.load(get_private_key("other"), "RS256"),
        "HS256": jwt.Key.from_secret(b"k" * 32, "HS256"),
        "none": None,
    }[algorithm]
    claims = APPLE_CLAIMS | {"aud": CLIENT_ID, "exp": int(time.time()) + 600}
    token = jwt.encode(claims, key, algorithm, headers={"kid": KEY_ID})

    assert_error(sign_in_with_apple(client, identityToken=token), 401, "invalid_identity_token")


def test_rotated_key_is_fetched(client, apple_id):
    sign_in_with_apple(client)
    apple_id.key_id = "other"

    assert sign_in_with_apple(client, key_id="other").status_code == 200


def test_unreachable_key_set_answers_503(client, override_services):
    override_services(apple_identity=create_verifier(f"http://127.0.0.1:{find_free_port()}"))

    assert_error(sign_in_with_apple(client), 503, "service_unavailable")


@pytest.mark.parametrize(
    ("email_verified", "is_joined"), [("true", True), (True, True), ("false", False)]
)
def test_apple_joins_an_account_only_by_a_verified_email(
    client, account, email_verified, is_joined
):
    claims = {"email": account.email, "email_verified": email_verified}

    assert (sign_in_with_apple(client, claims).json["user"]["id"] == str(account.id)) is is_joined


@pytest.mark.parametrize(
    ("claims", "is_joined"),
    [
        ({"email": "name@gmail.com"}, True),
        ({"email": "name@example.com", "hd": "example.com"}, True),
        ({"email": "name@example.com"}, False),
        ({"email": "name@example.com", "hd": "example.com", "email_verified": False}, False),
    ],
)
def test_google_joins_an_account_only_by_a_hosted_email(client, create_account, claims, is_joined):
    account = create_account(email=claims["email"])

    assert (sign_in_with_google(client, claims).json["user"]["id"] == str(account.id)) is is_joined


def test_untrusted_email_does_not_become_a_way_into_the_account(client, session):
    sign_in_with_google(client, {"email": "name@example.com"})

    assert session.scalars(select(Identity.provider)).all() == [IdentityProvider.GOOGLE]


def test_apple_refresh_token_is_stored_encrypted(client, session, apple_id):
    sign_in_with_apple(client, authorizationCode=AUTHORIZATION_CODE)

    assert REFRESH_TOKEN not in session.scalars(select(AppleRefreshToken.encrypted_token)).one()


def test_failed_code_exchange_does_not_block_sign_in(client, apple_id):
    assert sign_in_with_apple(client, authorizationCode="used-code").status_code == 200


def test_account_deletion_revokes_the_apple_token(app, client, tasks, apple_id):
    token = sign_in_with_apple(client, authorizationCode=AUTHORIZATION_CODE).json["token"]

    create_signed_in_client(app, token).delete("/me")
    tasks.run_queued()

    assert apple_id.revoked_tokens == [REFRESH_TOKEN]


def test_sign_in_after_deletion_creates_a_new_account(app, client):
    first_sign_in = sign_in_with_apple(client).json
    create_signed_in_client(app, first_sign_in["token"]).delete("/me")

    assert sign_in_with_apple(client).json["user"]["id"] != first_sign_in["user"]["id"]


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_development_token_passes_verification(client, provider):
    body = client.post("/dev/identity-token", json={"provider": provider, "nonce": NONCE}).json

    assert client.post(f"/auth/{provider}", json=body | {"nonce": NONCE}).status_code == 200
