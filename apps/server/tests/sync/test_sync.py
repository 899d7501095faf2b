import uuid
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from octavo.accounts.models import User
from octavo.characters.models import Character
from octavo.database import get_utc_now
from octavo.sync import service
from octavo.sync.tasks import prune_tombstones
from tests.support.accounts import request_sync
from tests.support.queries import record_queries


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)


def create_characters(account, count):
    ids = [str(uuid.uuid4()) for _ in range(count)]
    for character_id in ids:
        account.client.post("/characters", json={"id": character_id, "name": "Ada"})
    return ids


def list_custom_ids(*pages):
    return [row["id"] for page in pages for row in page["characters"] if not row["isBuiltIn"]]


def request_all_pages(account):
    pages = [request_sync(account.client)]
    while pages[-1]["hasMore"]:
        assert len(pages) < 20, "the sync does not terminate"
        pages.append(request_sync(account.client, pages[-1]["cursor"]))
    return pages


def prune_after_91_days():
    with time_machine.travel(get_utc_now() + timedelta(days=91)):
        prune_tombstones()


def test_new_account_has_the_free_limits(account):
    usage = request_sync(account.client)["quota"]["usage"]

    assert usage["message"] == {"used": 0, "limit": 30}


def test_first_sync_has_every_kind_of_row(create_populated_account):
    account, ids = create_populated_account()

    page = request_sync(account.client)

    for field in ("characters", "conversations", "jobs", "media", "documents", "transcripts"):
        assert ids[field] in [row["id"] for row in page[field]], field


def test_cursor_returns_only_later_changes(account):
    create_characters(account, 1)
    cursor = request_sync(account.client)["cursor"]
    new_ids = create_characters(account, 1)

    page = request_sync(account.client, cursor)

    assert [row["id"] for row in page["characters"]] == new_ids
    assert page["isFullSync"] is False


def test_deletion_arrives_as_a_tombstone(account):
    [character_id] = create_characters(account, 1)
    cursor = request_sync(account.client)["cursor"]

    tombstone = account.client.delete(f"/characters/{character_id}").json

    assert request_sync(account.client, cursor)["tombstones"] == [tombstone]


def test_built_in_characters_are_sent_again_when_the_catalog_changes(account, monkeypatch):
    first_page = request_sync(account.client)
    monkeypatch.setattr(service, "get_catalog_fingerprint", lambda _locale: "changed")

    page = request_sync(account.client, first_page["cursor"])

    assert page["characters"] == first_page["characters"] != []


def test_pages_deliver_each_row_once(account, small_pages):
    ids = create_characters(account, 5)

    pages = request_all_pages(account)

    assert sorted(list_custom_ids(*pages)) == sorted(ids)
    assert [page["isFullSync"] for page in pages] == [True, False, False]


def test_rows_of_one_revision_stay_on_one_page(account, session, small_pages):
    create_characters(account, 5)
    session.execute(update(Character).values(revision=1))

    assert len(list_custom_ids(request_sync(account.client))) == 5


def test_row_deleted_during_a_full_sync_gets_its_tombstone(account, small_pages):
    ids = create_characters(account, 3)
    cursor = request_sync(account.client)["cursor"]

    tombstone = account.client.delete(f"/characters/{ids[0]}").json

    assert request_sync(account.client, cursor)["tombstones"] == [tombstone]


def test_cursor_older_than_the_tombstones_gets_a_full_sync(account):
    deleted_id, kept_id = create_characters(account, 2)
    cursor = request_sync(account.client)["cursor"]
    account.client.delete(f"/characters/{deleted_id}")
    prune_after_91_days()

    page = request_sync(account.client, cursor)

    assert (page["isFullSync"], list_custom_ids(page)) == (True, [kept_id])


def test_full_sync_of_rows_older_than_the_pruned_tombstones_completes(account, small_pages):
    *kept_ids, deleted_id = create_characters(account, 6)
    account.client.delete(f"/characters/{deleted_id}")
    prune_after_91_days()

    assert sorted(list_custom_ids(*request_all_pages(account))) == sorted(kept_ids)


def test_cursor_ahead_of_a_restored_database_gets_a_full_sync(account, session):
    create_characters(account, 2)
    cursor = request_sync(account.client)["cursor"]
    session.execute(update(User).values(revision=1))

    assert request_sync(account.client, cursor)["isFullSync"] is True


def test_cursor_of_another_account_gets_a_full_sync(account, create_account):
    cursor = request_sync(create_account().client)["cursor"]

    assert request_sync(account.client, cursor)["isFullSync"] is True


def test_malformed_cursor_gets_a_full_sync(account):
    assert request_sync(account.client, "é!")["isFullSync"] is True


def test_empty_sync_takes_two_queries(app, account):
    create_characters(account, 3)
    cursor = request_sync(account.client)["cursor"]

    with record_queries(app) as statements:
        request_sync(account.client, cursor)

    assert len(statements) == 2


def test_query_count_does_not_depend_on_the_rows(app, account, create_populated_account):
    create_characters(account, 1)
    populated_account, _ = create_populated_account()

    with record_queries(app) as expected_statements:
        request_sync(account.client)
    with record_queries(app) as statements:
        request_sync(populated_account.client)

    assert len(statements) == len(expected_statements)
