import jwt
import pytest

from octavo.accounts.models import User
from octavo.accounts.sessions import create_session_token
from octavo.database import db
from tests.support.accounts import create_signed_in_client, request_sync
from tests.support.assertions import assert_error, assert_field_error


def test_sign_out_revokes_the_token(account):
    assert account.client.post("/auth/sign-out").status_code == 204

    assert_error(account.client.get("/sync"), 401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(app, account):
    with app.app_context():
        other_token = create_session_token(db.session.get(User, account.id))
        db.session.commit()

    account.client.post("/auth/sign-out")

    assert create_signed_in_client(app, other_token).get("/sync").status_code == 200


def test_token_signed_with_another_key_is_refused(app, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret(b"k" * 32, "HS256"), "HS256")

    assert_error(create_signed_in_client(app, forged_token).get("/sync"), 401, "unauthorized")


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Bearer a=b", "Basic x"]
)
def test_malformed_authorization_is_refused(client, header):
    assert_error(client.get("/sync", headers={"Authorization": header}), 401, "unauthorized")


def test_update_changes_only_the_named_fields(account):
    account.client.patch("/me", json={"personalInstructions": " Be brief. "})
    account.client.patch("/me", json={"locale": "ja"})

    user = request_sync(account.client)["user"]

    assert (user["locale"], user["personalInstructions"]) == ("ja", "Be brief.")


def test_update_answers_with_a_higher_revision(account):
    revision = request_sync(account.client)["user"]["revision"]

    assert account.client.patch("/me", json={"hasAiConsent": False}).json["revision"] > revision


def test_client_cannot_make_itself_pro(account):
    assert account.client.patch("/me", json={"isPro": True}).json["isPro"] is False


def test_instructions_limit_counts_code_points(account):
    response = account.client.patch("/me", json={"personalInstructions": "😀" * 1500})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("locale", "xx"), ("personalInstructions", "a" * 1501), ("personalInstructions", "a\x00b")],
    ids=["unknown locale", "too long", "NUL"],
)
def test_invalid_update_names_the_field(account, field, value):
    assert_field_error(account.client.patch("/me", json={field: value}), field)
