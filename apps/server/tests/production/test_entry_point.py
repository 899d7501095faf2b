import json
import os
import re
from typing import get_args
from unittest import mock

import pytest
from pydantic import BaseModel, ValidationError

from dev.identity import CLIENT_ID, KEY_ID, get_private_key
from dev.settings import CAPABILITIES, DevSettings
from dev.stack.processes import SERVER_DIRECTORY, find_free_port
from octavo import production
from octavo.accounts.models import User
from octavo.accounts.sessions import create_session_token
from octavo.database import db
from octavo.integrations.s3 import S3Settings
from octavo.production import ProductionSettings, create_production_app
from tests.billing.fake_app_store import APP_ID, BUNDLE_ID, FakeAppStore
from tests.production.environment import build_production_environment
from tests.support.accounts import create_signed_in_client
from tests.support.apple_id import serve_apple_id
from tests.support.assertions import assert_error
from tests.support.keys import encode_private_key


@pytest.fixture
def load_settings(environment):
    unused_url = f"http://127.0.0.1:{find_free_port()}"
    s3 = S3Settings(endpoint_url=unused_url, bucket="a", access_key_id="a", secret_access_key="a")
    variables = build_production_environment(environment, s3, find_free_port())

    def load_production_settings(**overrides):
        with mock.patch.dict(os.environ, variables | overrides, clear=True):
            return ProductionSettings()

    return load_production_settings


@pytest.fixture
def app_store():
    return FakeAppStore()


@pytest.fixture
def production_app(app, load_settings, app_store, tmp_path, monkeypatch):
    """The production application with both stores and both identity providers configured."""
    private_key = encode_private_key(get_private_key(KEY_ID)).decode()
    (tmp_path / "root.cer").write_bytes(app_store.root_certificate)
    (tmp_path / "apple.p8").write_text(private_key)
    with serve_apple_id() as key_server:
        key_server.key_id = "other"
        for name in ("APPLE_JWKS_URL", "GOOGLE_JWKS_URL"):
            monkeypatch.setattr(production, name, f"{key_server.url}/auth/keys")
        account = {"client_email": "a", "token_uri": key_server.url, "private_key": private_key}
        (tmp_path / "google.json").write_text(json.dumps(account))
        settings = load_settings(
            APPLE_SIGN_IN__CLIENT_IDS=json.dumps([CLIENT_ID]),
            APPLE_SIGN_IN__TEAM_ID="TEAM",
            APPLE_SIGN_IN__KEY_ID="KEY",
            APPLE_SIGN_IN__PRIVATE_KEY_FILE=str(tmp_path / "apple.p8"),
            GOOGLE_SIGN_IN__CLIENT_IDS=json.dumps([CLIENT_ID]),
            APP_STORE__BUNDLE_ID=BUNDLE_ID,
            APP_STORE__APP_ID=str(APP_ID),
            APP_STORE__ROOT_CERTIFICATE_FILES=json.dumps([str(tmp_path / "root.cer")]),
            APP_STORE__CHECKS_REVOCATION="false",
            PLAY_STORE__PACKAGE_NAME=BUNDLE_ID,
            PLAY_STORE__SERVICE_ACCOUNT_FILE=str(tmp_path / "google.json"),
            PLAY_STORE__PUSH_SERVICE_ACCOUNT_EMAIL="push@example.com",
        )
        production_app = create_production_app(settings)
        yield production_app
    with production_app.app_context():
        db.engine.dispose()


@pytest.fixture
def production_client(production_app, account):
    with production_app.app_context():
        token = create_session_token(db.session.get(User, account.id))
        db.session.commit()
    return create_signed_in_client(production_app, token)


def list_variable_names(model, prefix=""):
    for name, field in model.model_fields.items():
        annotation = next(iter(get_args(field.annotation)), field.annotation)
        if isinstance(annotation, type) and issubclass(annotation, BaseModel):
            yield from list_variable_names(annotation, f"{name.upper()}__")
        else:
            yield f"{prefix}{name.upper()}"


def test_production_has_no_development_route(production_app):
    assert [rule.rule for rule in production_app.url_map.iter_rules() if "/dev" in rule.rule] == []


def test_production_refuses_a_development_session(production_app, account):
    client = create_signed_in_client(production_app, account.token)

    assert_error(client.get("/sync"), 401, "unauthorized")


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_production_refuses_a_test_identity_token(client, production_client, provider):
    body = client.post("/dev/identity-token", json={"provider": provider, "nonce": "a"}).json

    response = production_client.post(f"/auth/{provider}", json=body | {"nonce": "a"})

    assert_error(response, 401, "invalid_identity_token")


@pytest.mark.parametrize("store", ["apple", "google"])
def test_production_refuses_a_development_receipt(production_client, store):
    body = {"store": store, "receipt": "dev:octavo.pro.monthly:1"}

    assert_error(production_client.post("/purchases", json=body), 422, "invalid_receipt")


def test_production_accepts_a_receipt_under_the_configured_root(production_client, app_store):
    body = {"store": "apple", "receipt": app_store.sign_transaction()}

    assert production_client.post("/purchases", json=body).json["isPro"] is True


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"SECRET_KEY": ""}, "secret_key"),
        ({"SECRET_KEY": "a" * 64}, "random characters"),
        (
            {"SECRET_KEY": DevSettings.model_fields["secret_key"].default.get_secret_value()},
            "random characters",
        ),
        ({"PUBLIC_URL": "http://api.example.com"}, "https"),
        ({"CHAT__BASE_URL": "http://ai.example.com/v1"}, "https"),
        ({"S3__ENDPOINT_URL": "http://s3.example.com"}, "https"),
        ({"SMTP__HOST": "smtp.example.com"}, "starttls"),
        ({"REQUEST_RATE_LIMIT": "often"}, "request_rate_limit"),
        (
            {"MODERATION__BASE_URL": "", "MODERATION__API_KEY": "", "MODERATION__MODEL": ""},
            "PROVIDERS_FILTER_CONTENT",
        ),
    ],
)
def test_production_refuses_an_unsafe_setting(load_settings, overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        load_settings(**overrides)


def test_env_example_names_every_setting():
    text = (SERVER_DIRECTORY.parents[1] / ".env.example").read_text(encoding="utf-8")
    documented_names = set(re.findall(r"^# (\w+)=", text, re.MULTILINE))
    # The options that all providers share are explained once, for chat.
    documented_names |= {
        name.replace("CHAT", capability.upper())
        for name in documented_names
        for capability in CAPABILITIES
    }

    assert set(list_variable_names(ProductionSettings)) - documented_names == set()
