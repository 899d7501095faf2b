from uuid import uuid4

from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.chat import (
    QUESTION,
    get_provider_messages,
    list_messages,
    post_message,
    post_regeneration,
    regenerate_answer,
    send_message,
)


def test_regeneration_replaces_answer_and_costs_one_message(account):
    first = send_message(account)

    second = regenerate_answer(account, first.answer_id)

    assert list_messages(account, first.conversation_id)[1:] == [second.answer]
    assert get_used_quota(account, "message") == 2


def test_failed_regeneration_keeps_earlier_answer(account, stand_in):
    first = send_message(account)
    stand_in.configure_faults(failure_mode="error")

    second = regenerate_answer(account, first.answer_id)

    assert second.answer["isDiscarded"]
    assert list_messages(account, first.conversation_id)[1:] == [first.answer]
    assert get_used_quota(account, "message") == 1


def test_retry_of_failed_answer_is_charged_once(account, stand_in):
    stand_in.configure_faults(failure_mode="error", failure_count=1)
    failed = send_message(account)

    retry = regenerate_answer(account, failed.answer_id)

    assert list_messages(account, failed.conversation_id)[1:] == [retry.answer]
    assert get_used_quota(account, "message") == 1


def test_repeated_regeneration_replays_answer_without_charge(account):
    answer_id, new_id = send_message(account).answer_id, uuid4()
    first = regenerate_answer(account, answer_id, new_id)

    assert regenerate_answer(account, answer_id, new_id).answer == first.answer
    assert get_used_quota(account, "message") == 2


def test_earlier_answer_is_regenerated_in_place_from_earlier_context(account, stand_in):
    first = send_message(account)
    second = send_message(account, "Later", conversationId=first.conversation_id)

    regenerated = regenerate_answer(account, first.answer_id)

    assert [message["content"] for message in get_provider_messages(stand_in)[1:]] == [QUESTION]
    assert list_messages(account, first.conversation_id)[1] == regenerated.answer
    assert regenerated.conversation["preview"] == second.conversation["preview"]


def test_user_message_cannot_be_regenerated(account):
    question_id = send_message(account).start["question"]["id"]

    assert_error(post_regeneration(account, question_id), 404, "not_found")


def test_answer_without_question_cannot_be_regenerated(account):
    stream = send_message(account)
    account.client.delete(f"/messages/{stream.start['question']['id']}")

    assert_error(post_regeneration(account, stream.answer_id), 409, "conflict")


def test_edit_replaces_last_question_and_its_answer(account, stand_in):
    first = send_message(account)
    edited_id = first.start["question"]["id"]

    edit = send_message(
        account, "Edited", conversationId=first.conversation_id, editedMessageId=edited_id
    )

    assert list_messages(account, first.conversation_id) == [edit.start["question"], edit.answer]
    assert [message["content"] for message in get_provider_messages(stand_in)[1:]] == ["Edited"]


def test_edit_of_earlier_question_is_a_conflict(account):
    first = send_message(account)
    send_message(account, conversationId=first.conversation_id)

    response = post_message(
        account, conversationId=first.conversation_id, editedMessageId=first.start["question"]["id"]
    )

    assert_error(response, 409, "conflict")
    assert len(list_messages(account, first.conversation_id)) == 4
