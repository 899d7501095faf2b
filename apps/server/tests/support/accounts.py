"""Signed-in users for tests."""

import uuid
from dataclasses import dataclass

from flask.testing import FlaskClient


@dataclass(frozen=True)
class Account:
    id: uuid.UUID
    email: str
    token: str
    # Sends the token with every request.
    client: FlaskClient


def create_signed_in_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def request_sync(client, cursor=None):
    response = client.get("/sync", query_string={"cursor": cursor} if cursor else {})
    assert response.status_code == 200, response.text
    return response.json


def get_latest_cursor(client):
    page = request_sync(client)
    while page["hasMore"]:
        page = request_sync(client, page["cursor"])
    return page["cursor"]


def get_used_quota(account, quota_type):
    return request_sync(account.client)["quota"]["usage"][quota_type]["used"]


def get_user(account):
    return request_sync(account.client)["user"]
