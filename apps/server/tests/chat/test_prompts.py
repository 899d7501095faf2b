import json
from uuid import uuid4

from dev.conversations import insert_conversation
from octavo.database import db
from tests.support.assertions import assert_error, assert_field_error
from tests.support.characters import create_character
from tests.support.chat import get_provider_messages, list_messages, post_message, send_message
from tests.support.media_files import post_photo


def count_images(message):
    content = message["content"]
    return 0 if isinstance(content, str) else sum(part["type"] == "image_url" for part in content)


def test_request_has_store_false_and_no_user_identity(account, stand_in):
    stream = send_message(account)

    [request] = stand_in.list_requests()
    assert request["body"]["store"] is False
    assert set(request["body"]) == {"model", "messages", "stream", "store"}
    for identifier in (account.email, str(account.id), account.token, stream.conversation_id):
        assert identifier not in json.dumps(request)


def test_context_is_persona_and_last_twenty_messages(app, account, stand_in):
    texts = [f"Message {index}" for index in range(30)]
    with app.app_context():
        conversation = insert_conversation(account.id, texts)
        db.session.commit()

    send_message(account, "Newest", conversationId=str(conversation.id))

    system_message, *context = get_provider_messages(stand_in)
    assert system_message["content"].startswith("You are Octavo")
    assert [message["content"] for message in context] == [*texts[-19:], "Newest"]


def test_custom_character_supplies_persona_greeting_and_language(account, stand_in):
    character = create_character(account, persona="Speak softly.", greeting="Psst.", language="de")

    send_message(account, characterId=character["id"])

    instructions = get_provider_messages(stand_in)[0]["content"]
    for expected_text in (character["name"], "Speak softly.", "Psst.", "Always reply in German"):
        assert expected_text in instructions


def test_character_of_another_user_is_not_found(account, create_account):
    character = create_character(create_account())

    assert_error(post_message(account, characterId=character["id"]), 404, "not_found")


def test_personal_instructions_join_persona(account, stand_in):
    account.client.patch("/me", json={"personalInstructions": "Use metric units."})

    send_message(account)

    assert "Use metric units." in get_provider_messages(stand_in)[0]["content"]


def test_photos_are_sent_and_stored_with_message(account, stand_in):
    photo_ids = [post_photo(account).json["id"] for _ in range(2)]

    stream = send_message(account, photoIds=photo_ids)

    assert count_images(get_provider_messages(stand_in)[-1]) == 2
    assert list_messages(account, stream.conversation_id)[0]["photoIds"] == photo_ids


def test_context_holds_the_four_most_recent_photos(account, stand_in):
    photo_ids = [post_photo(account).json["id"] for _ in range(3)]
    conversation_id = send_message(account, photoIds=photo_ids).conversation_id

    send_message(account, conversationId=conversation_id, photoIds=photo_ids)

    assert [count_images(message) for message in get_provider_messages(stand_in)] == [0, 1, 0, 3]


def test_fifth_photo_is_refused(account):
    assert_field_error(post_message(account, photoIds=[str(uuid4())] * 5), "photoIds")


def test_photo_of_another_user_is_not_found(account, create_account):
    photo_id = post_photo(create_account()).json["id"]

    assert_error(post_message(account, photoIds=[photo_id]), 404, "not_found")


def test_assistant_replies_in_the_interface_language_by_default(account, stand_in):
    account.client.patch("/me", json={"locale": "ja"})

    send_message(account)

    assert "Reply in Japanese" in get_provider_messages(stand_in)[0]["content"]
