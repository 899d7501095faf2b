import pytest

from tests.support.accounts import request_sync
from tests.support.assertions import assert_error, assert_field_error, wait_until
from tests.support.chat import (
    QUESTION,
    list_messages,
    post_message,
    send_message,
    start_slow_answer,
)
from tests.support.jobs import list_stored_keys, run_periodic_task
from tests.support.media_files import post_photo


def patch_conversation(account, conversation_id, **fields):
    return account.client.patch(f"/conversations/{conversation_id}", json=fields)


def test_rename_and_pin_reach_other_device(account):
    conversation_id = send_message(account).conversation_id
    cursor = request_sync(account.client)["cursor"]

    patch_conversation(account, conversation_id, title=" Sky ")
    patch_conversation(account, conversation_id, isPinned=True)

    [conversation] = request_sync(account.client, cursor)["conversations"]
    assert (conversation["title"], conversation["isPinned"]) == ("Sky", True)


def test_stale_rename_is_a_conflict(account):
    conversation_id = send_message(account).conversation_id
    patch_conversation(account, conversation_id, title="Newer", previousTitle=QUESTION)

    response = patch_conversation(account, conversation_id, title="Stale", previousTitle=QUESTION)

    assert_error(response, 409, "conflict")


@pytest.mark.parametrize("title", [" ", "x" * 101])
def test_invalid_title_is_refused(account, title):
    conversation_id = send_message(account).conversation_id

    assert_field_error(patch_conversation(account, conversation_id, title=title), "title")


def test_deleting_last_message_updates_preview(account):
    stream = send_message(account)

    account.client.delete(f"/messages/{stream.answer_id}")

    assert list_messages(account, stream.conversation_id) == [stream.start["question"]]
    assert request_sync(account.client)["conversations"][0]["preview"] == QUESTION


@pytest.mark.parametrize("collection", ["conversations", "messages"])
def test_repeated_send_does_not_revive_deleted_row(account, collection):
    stream = send_message(account)
    ids = {"conversations": stream.conversation_id, "messages": stream.start["question"]["id"]}
    account.client.delete(f"/{collection}/{ids[collection]}")

    response = post_message(account, conversationId=ids["conversations"], messageId=ids["messages"])

    assert_error(response, 404, "not_found")


def test_repeated_deletion_returns_same_tombstone(account):
    path = f"/conversations/{send_message(account).conversation_id}"
    tombstone = account.client.delete(path).json

    assert account.client.delete(path).json == tombstone
    assert tombstone["type"] == "conversation"


def test_deleting_conversation_stops_its_answer(account, stand_in):
    stream = start_slow_answer(account, stand_in)
    stream.read_in_background()

    account.client.delete(f"/conversations/{stream.conversation_id}")

    assert request_sync(account.client)["conversations"] == []
    wait_until(lambda: stand_in.count_open_requests() == 0)


def test_deleting_conversation_releases_its_photos(app, account, storage):
    stream = send_message(account, photoIds=[post_photo(account).json["id"]])

    account.client.delete(f"/conversations/{stream.conversation_id}")
    run_periodic_task(app, "octavo.media.tasks.delete_expired_photos")

    assert not list_stored_keys(storage)


def test_conversation_of_another_user_cannot_be_deleted(account, create_account):
    conversation_id = send_message(account).conversation_id

    response = create_account().client.delete(f"/conversations/{conversation_id}")

    assert_error(response, 404, "not_found")
    assert len(list_messages(account, conversation_id)) == 2
