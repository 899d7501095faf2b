import pytest

from tests.support.accounts import create_signed_in_client, request_sync


def log_in(app, client, account):
    token = client.post("/dev/login", json={"account": account}).json["token"]
    return request_sync(create_signed_in_client(app, token))


@pytest.mark.parametrize(("account", "is_pro"), [("free", False), ("pro", True)])
def test_only_the_pro_login_has_content(app, client, account, is_pro):
    page = log_in(app, client, account)

    assert page["user"]["isPro"] is is_pro
    for field in ("conversations", "media", "documents", "transcripts"):
        assert bool(page[field]) is is_pro, field


def test_second_login_returns_the_same_account(app, client):
    assert log_in(app, client, "free")["user"]["id"] == log_in(app, client, "free")["user"]["id"]
