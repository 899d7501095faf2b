import pytest

from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error, assert_field_error, wait_until
from tests.support.chat import (
    QUESTION,
    AnswerStream,
    get_expected_answer,
    get_provider_messages,
    list_messages,
    post_message,
    send_message,
    start_slow_answer,
)


def post_stop(account, message_id):
    return account.client.post(f"/messages/{message_id}/stop")


def request_resume(account, message_id, offset=0):
    return account.client.get(f"/messages/{message_id}/stream?offset={offset}")


def test_stop_from_another_process_closes_provider_connection(account, second_device, stand_in):
    stream = start_slow_answer(account, stand_in)
    reading = stream.read_in_background()

    answer = post_stop(second_device, stream.answer_id).json

    assert (answer["status"], answer["content"]) == ("stopped", stream.text)
    assert reading.result().answer == answer
    wait_until(lambda: stand_in.count_open_requests() == 0)


def test_stopped_answer_with_text_is_charged(account, stand_in):
    stream = start_slow_answer(account, stand_in)
    stream.read_in_background()

    post_stop(account, stream.answer_id)

    assert get_used_quota(account, "message") == 1


def test_stop_before_provider_responds_is_free(account, stand_in):
    stand_in.configure_faults(failure_mode="timeout")
    stream = AnswerStream(post_message(account))
    reading = stream.read_in_background()
    wait_until(stand_in.count_open_requests)

    post_stop(account, stream.start["question"]["id"])

    assert reading.result().answer["status"] == "stopped"
    assert get_used_quota(account, "message") == 0
    wait_until(lambda: stand_in.count_open_requests() == 0)


def test_stop_leaves_finished_answer_unchanged(account):
    stream = send_message(account)

    assert post_stop(account, stream.answer_id).json == stream.answer


def test_send_during_answer_stops_it_and_keeps_order_and_context(account, second_device, stand_in):
    first = start_slow_answer(account, stand_in)
    first.read_in_background()

    send_message(second_device, "Shorter", conversationId=first.conversation_id)

    context = [message["content"] for message in get_provider_messages(stand_in)[1:]]
    assert context == [QUESTION, first.text, "Shorter"]
    statuses = [message["status"] for message in list_messages(account, first.conversation_id)]
    assert statuses == ["done", "stopped", "done", "done"]


def test_answer_completes_after_client_disconnects(account, stand_in):
    stand_in.configure_faults(token_interval_ms=3)
    stream = AnswerStream(post_message(account))
    stream.read_until("delta")

    stream.response.close()

    answer = list_messages(account, stream.conversation_id)[-1]
    assert (answer["status"], answer["content"]) == ("done", get_expected_answer())


def test_resume_on_another_process_misses_and_repeats_nothing(account, second_device, stand_in):
    stand_in.configure_faults(token_interval_ms=15)
    stream = AnswerStream(post_message(account))
    received_text = stream.read_until("delta")["text"]
    stream.read_in_background()

    resumed = AnswerStream(request_resume(second_device, stream.answer_id, len(received_text)))

    assert received_text + resumed.read_to_end().text == get_expected_answer()


def test_offset_counts_code_points(account):
    stream = send_message(account, "😀😀😀")
    offset = stream.text.rindex("😀")

    resumed = AnswerStream(request_resume(account, stream.answer_id, offset)).read_to_end()

    assert resumed.text == stream.text[offset:]


def test_negative_offset_is_refused(account):
    assert_field_error(request_resume(account, send_message(account).answer_id, -1), "offset")


@pytest.mark.parametrize("send_request", [post_stop, request_resume])
def test_answer_of_another_user_is_not_found(account, create_account, send_request):
    answer_id = send_message(account).answer_id

    assert_error(send_request(create_account(), answer_id), 404, "not_found")
