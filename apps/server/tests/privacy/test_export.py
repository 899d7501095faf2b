import json
from io import BytesIO
from zipfile import ZipFile

from tests.support.assertions import assert_error
from tests.support.jobs import advance_clock


def create_link(account):
    return account.client.post("/me/export").json["url"]


def download_export(client, account):
    return ZipFile(BytesIO(client.get(create_link(account)).data))


def test_export_has_the_rows_as_json(client, create_populated_account):
    account, _ = create_populated_account("Tide tables")

    archive = download_export(client, account)

    assert json.loads(archive.read("data/users.json"))[0]["email"] == account.email
    assert "Tide tables" in [
        row["content"] for row in json.loads(archive.read("data/messages.json"))
    ]


def test_export_has_every_stored_file(client, create_populated_account, storage):
    account, _ = create_populated_account()
    expected_sizes = {
        item.key.replace(f"users/{account.id}", "files"): item.size_bytes
        for item in storage.list_prefix("users/")
    }

    archive = download_export(client, account)

    names = [name for name in archive.namelist() if name.startswith("files/")]
    assert {name: len(archive.read(name)) for name in names} == expected_sizes


def test_export_has_nothing_of_another_account(client, account, create_populated_account):
    create_populated_account()

    archive = download_export(client, account)

    filled_names = [name for name in archive.namelist() if json.loads(archive.read(name))]
    assert sorted(filled_names) == ["data/identities.json", "data/users.json"]


def test_link_expires(client, account):
    url = create_link(account)

    with advance_clock(minutes=6):
        assert_error(client.get(url), 404, "not_found")


def test_link_ends_with_its_session(client, account):
    url = create_link(account)

    account.client.post("/auth/sign-out")

    assert_error(client.get(url), 404, "not_found")


def test_link_token_is_not_a_session_token(client, account):
    headers = {"Authorization": f"Bearer {create_link(account).rpartition('/')[2]}"}

    assert_error(client.get("/sync", headers=headers), 401, "unauthorized")
