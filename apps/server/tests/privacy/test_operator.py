import json
import uuid
from io import BytesIO

import pytest

from octavo.accounts.models import User
from octavo.privacy.tasks import SECONDS_PER_SHARD, SHARD_COUNT, sweep_orphaned_files
from octavo.settings import OperatorSettings
from octavo.storage import build_row_prefix
from tests.support.assertions import assert_error
from tests.support.jobs import advance_clock, generate_media, list_stored_keys


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def store_orphan(storage, account):
    key = f"{build_row_prefix(account.id, 'photos', uuid.uuid4())}photo.jpg"
    storage.upload_stream(key, BytesIO(b"a"), "image/jpeg")
    return key


def test_repeated_report_is_listed_once_with_its_content(account, tasks, run_command):
    item = generate_media(account, tasks, prompt="red kite")
    body = {"id": str(uuid.uuid4()), "targetType": "media", "targetId": item["id"]}
    account.client.post("/reports", json=body)
    account.client.post("/reports", json=body)

    [report] = map(json.loads, run_command("list-reports").output.splitlines())

    assert (report["userId"], report["content"]) == (str(account.id), "red kite")


def test_suspended_account_is_refused(account, run_command):
    run_command("suspend-account", account.email)

    assert_error(account.client.get("/sync"), 403, "account_suspended")


def test_suspended_account_cannot_sign_in_again(client, account, run_command):
    run_command("suspend-account", account.email)
    body = client.post("/dev/identity-token", json={"provider": "google", "email": account.email})

    assert_error(client.post("/auth/google", json=body.json), 403, "account_suspended")


def test_suspension_can_be_lifted(account, run_command):
    run_command("suspend-account", str(account.id))
    run_command("suspend-account", str(account.id), "--undo")

    assert account.client.get("/sync").status_code == 200


def test_unknown_account_fails_the_command(run_command):
    assert "was not found" in run_command("suspend-account", "nobody@example.com").output


def test_operator_deletes_an_account(account, session, run_command):
    run_command("delete-account", account.email, "--yes")

    assert session.get(User, account.id) is None


def test_orphan_sweep_deletes_only_files_without_a_row(
    create_populated_account, storage, run_command
):
    account, _ = create_populated_account()
    expected_keys = list_stored_keys(storage)
    store_orphan(storage, account)

    with advance_clock(hours=2):
        run_command("delete-orphaned-files")

    assert list_stored_keys(storage) == expected_keys


def test_orphan_sweep_keeps_a_file_whose_row_may_still_commit(account, storage, run_command):
    key = store_orphan(storage, account)

    run_command("delete-orphaned-files")

    assert list_stored_keys(storage) == [key]


def test_orphan_sweep_continues_past_a_key_of_another_layout(account, storage, run_command):
    storage.upload_stream("users/0/readme.txt", BytesIO(b"a"), "text/plain")
    store_orphan(storage, account)

    with advance_clock(hours=2):
        run_command("delete-orphaned-files")

    assert list_stored_keys(storage) == ["users/0/readme.txt"]


def test_scheduled_orphan_sweeps_reach_every_account(account, storage):
    store_orphan(storage, account)

    for run_index in range(SHARD_COUNT + 1):
        with advance_clock(hours=2, seconds=run_index * SECONDS_PER_SHARD):
            sweep_orphaned_files()

    assert list_stored_keys(storage) == []


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
def test_page_names_the_operator_as_text(client, override_settings, path):
    operator = OperatorSettings(
        name="A <b> Ltd", contact_email="a@example.com", ai_recipients=["X"]
    )
    override_settings(operator=operator)

    assert "A &lt;b&gt; Ltd" in client.get(path).text


def test_privacy_page_and_app_name_the_same_recipients(client):
    [recipient] = client.get("/config").json["aiRecipients"]

    assert recipient in client.get("/privacy").text
