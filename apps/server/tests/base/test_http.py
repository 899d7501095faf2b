import logging
import uuid
from io import BytesIO

import pytest

from dev.app import create_dev_app
from dev.stack.processes import find_free_port
from octavo.request_logging import add_request_id
from octavo.schemas import BYTES_PER_MB
from octavo.storage import build_user_prefix
from tests.support.accounts import create_signed_in_client, request_sync
from tests.support.assertions import assert_error, assert_field_error
from tests.support.media_files import post_photo


@pytest.fixture
def create_client(app, settings):
    """Creates a client of a second application, for settings that are read at start-up."""

    def create_configured_client(token="", **values):
        other_app = create_dev_app(settings.model_copy(update=values), app.extensions["services"])
        return create_signed_in_client(other_app, token)

    return create_configured_client


def patch_user(account, data):
    return account.client.patch("/me", data=data, content_type="application/json")


def test_ready_when_postgresql_and_redis_answer(client):
    assert client.get("/ready").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("setting", "url"),
    [("database_url", "postgresql://127.0.0.1:{}/octavo"), ("redis_url", "redis://127.0.0.1:{}")],
)
def test_healthy_but_not_ready_without_a_dependency(create_client, setting, url):
    client = create_client(**{setting: url.format(find_free_port())})

    assert client.get("/health").status_code == 200
    assert_error(client.get("/ready"), 503, "service_unavailable")


def test_sync_works_without_redis(account, create_client):
    client = create_client(account.token, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert request_sync(client)["user"]["id"] == str(account.id)


def test_account_is_deleted_without_redis(account, create_client):
    client = create_client(account.token, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert client.delete("/me").status_code == 202


def test_change_is_saved_without_redis(account, create_client):
    client = create_client(account.token, redis_url=f"redis://127.0.0.1:{find_free_port()}")

    response = client.post("/characters", json={"id": str(uuid.uuid4()), "name": "Ada"})

    assert response.status_code == 201


def test_unknown_route_has_the_error_shape(client):
    assert set(client.get("/missing").json) == {"code", "message", "details"}


@pytest.mark.parametrize(
    "data",
    ["{", "", "[]", b"\xff\xfe{", "[" * 100_000, "9" * 5000],
    ids=["truncated", "empty", "array", "not UTF-8", "deeply nested", "huge number"],
)
def test_invalid_json_is_refused(account, data):
    assert_error(patch_user(account, data), 400, "invalid_request")


def test_lone_surrogate_names_the_field(account):
    response = patch_user(account, r'{"personalInstructions": "\ud800"}')

    assert_field_error(response, "personalInstructions")


def test_json_body_over_one_mb_is_refused(account):
    assert_error(patch_user(account, " " * BYTES_PER_MB + "{}"), 413, "request_too_large")


def test_request_flood_is_limited_per_token(account, create_account, create_client):
    client = create_client(account.token, request_rate_limit="2/hour")
    other_client = create_signed_in_client(client.application, create_account().token)

    responses = [client.get("/sync") for _ in range(3)]

    assert_error(responses[2], 429, "rate_limited")
    assert int(responses[2].headers["Retry-After"]) > 0
    assert other_client.get("/sync").status_code == 200


def test_request_flood_with_changing_invalid_tokens_is_limited(create_client):
    app = create_client(request_rate_limit="2/hour").application

    responses = [create_signed_in_client(app, f"token-{index}").get("/sync") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_probes_are_not_rate_limited(create_client):
    client = create_client(request_rate_limit="1/hour")

    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_forwarded_address_is_used_behind_a_trusted_proxy(create_client):
    client = create_client(trusted_proxy_count=1, sign_in_client_rate_limit="1/hour")
    body = {"email": "name@example.com", "code": "1"}

    statuses = [
        client.post("/auth/verify", json=body, headers={"X-Forwarded-For": address}).status_code
        for address in ("192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1")
    ]

    assert statuses == [401, 401, 429]


def test_log_line_has_the_request_id_of_the_response(client, caplog):
    caplog.set_level(logging.INFO, logger="octavo")
    caplog.handler.addFilter(add_request_id)

    response = client.get("/config")

    assert caplog.records[-1].request_id == response.headers["X-Request-ID"]


def test_request_id_of_the_proxy_is_kept(client):
    response = client.get("/config", headers={"X-Request-ID": "proxy-12345"})

    assert response.headers["X-Request-ID"] == "proxy-12345"


def test_upload_past_the_storage_cap_succeeds_once_space_is_freed(
    account, storage, override_settings
):
    override_settings(storage_cap_mb=1)
    key = f"{build_user_prefix(account.id)}photos/1/photo.jpg"
    storage.upload_stream(key, BytesIO(bytes(BYTES_PER_MB)), "image/jpeg")

    assert_error(post_photo(account), 413, "storage_full")
    storage.delete_object(key)
    assert post_photo(account).status_code == 201
