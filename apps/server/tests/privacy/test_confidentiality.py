"""Logs and provider requests must not identify a user, and logs must hold no content."""

import logging
import re
import uuid

import pytest
from sqlalchemy import text

from tests.support.jobs import submit_job

CONTENT = "Zanzibar itinerary"


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.DEBUG, logger="octavo")
    return caplog


def test_logs_hold_no_address_code_or_token(client, stand_in, log):
    email = f"{uuid.uuid4().hex}@example.com"
    client.post("/auth/code", json={"email": email})
    code = re.search(r"\d{6}", stand_in.list_mail(email)[0]["text"])[0]
    token = client.post("/auth/verify", json={"email": email, "code": code}).json["token"]
    export = client.post("/me/export", headers={"Authorization": f"Bearer {token}"}).json
    client.get(export["url"]).get_data()

    assert "/auth/verify" in log.text
    secrets = [email, code, token, export["url"].rpartition("/")[2]]
    assert [secret for secret in secrets if secret in log.text] == []


def test_logs_hold_no_content(create_populated_account, log):
    account, _ = create_populated_account(CONTENT)
    account.client.get("/search", query_string={"query": CONTENT})

    assert "/search" in log.text
    assert "Zanzibar" not in log.text


@pytest.mark.parametrize("failure_mode", ["error", "refusal", "garbage"])
def test_logs_of_provider_failures_hold_no_content(account, stand_in, tasks, log, failure_mode):
    submit_job(account, prompt=CONTENT)
    stand_in.configure_faults(failure_mode=failure_mode)
    ids = {"conversationId": str(uuid.uuid4()), "messageId": str(uuid.uuid4())}

    account.client.post("/chat", json=ids | {"content": CONTENT}).get_data()
    tasks.run_queued()

    assert "Zanzibar" not in log.text


def test_log_of_a_database_error_holds_no_row_values(account, session, log):
    session.execute(
        text("ALTER TABLE users ADD CONSTRAINT always_fails CHECK (revision < 0) NOT VALID")
    )
    try:
        response = account.client.patch("/me", json={"personalInstructions": CONTENT})
    finally:
        session.execute(text("ALTER TABLE users DROP CONSTRAINT always_fails"))

    assert response.json["code"] == "internal_error"
    assert "always_fails" in log.text
    assert account.email not in log.text


def test_provider_requests_do_not_identify_the_user(create_populated_account, stand_in):
    account, _ = create_populated_account(CONTENT)

    requests = repr(stand_in.list_requests())

    assert CONTENT in requests
    identifiers = [account.email, account.token, str(account.id), account.id.hex]
    assert [identifier for identifier in identifiers if identifier in requests] == []
