import pytest

from dev.conversations import insert_conversation
from octavo.database import db
from tests.support.assertions import assert_error, assert_field_error
from tests.support.chat import AnswerStream, post_regeneration, send_message


@pytest.fixture
def request_page(app, account):
    """Requests pages of a conversation whose twelve messages read "0" to "11"."""
    with app.app_context():
        conversation = insert_conversation(account.id, [str(index) for index in range(12)])
        db.session.commit()
    path = f"/conversations/{conversation.id}/messages"
    return lambda **query: account.client.get(path, query_string=query)


def get_numbers(page):
    return [int(message["content"]) for message in page["items"]]


def test_pages_run_from_newest_to_oldest(request_page):
    first_page = request_page(limit=6).json
    second_page = request_page(limit=6, cursor=first_page["nextCursor"]).json

    assert get_numbers(first_page) + get_numbers(second_page) == list(range(11, -1, -1))
    assert (first_page["previousCursor"], second_page["nextCursor"]) == (None, None)


def test_page_around_message_continues_in_both_directions(request_page):
    message_id = request_page().json["items"][6]["id"]

    page = request_page(limit=4, aroundMessageId=message_id).json

    assert get_numbers(page) == [7, 6, 5, 4]
    assert get_numbers(request_page(cursor=page["previousCursor"]).json) == [11, 10, 9, 8]
    assert get_numbers(request_page(cursor=page["nextCursor"]).json) == [3, 2, 1, 0]


def test_page_around_message_of_another_conversation_is_not_found(account, request_page):
    response = request_page(aroundMessageId=send_message(account).answer_id)

    assert_error(response, 404, "not_found")


def test_page_does_not_separate_regeneration_from_replaced_answer(account, request_page):
    answer_id = request_page().json["items"][0]["id"]
    stream = AnswerStream(post_regeneration(account, answer_id))

    page = request_page(limit=1).json
    stream.read_to_end()

    assert {message["id"] for message in page["items"]} == {answer_id, stream.answer_id}


@pytest.mark.parametrize("cursor", ["x", "before:-1", "before:99999999999"])
def test_invalid_cursor_is_refused(request_page, cursor):
    assert_field_error(request_page(cursor=cursor), "cursor")
