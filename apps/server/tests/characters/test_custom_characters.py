import pytest

from tests.support.accounts import request_sync
from tests.support.assertions import assert_error, assert_field_error
from tests.support.characters import create_character, post_character
from tests.support.chat import list_messages, send_message
from tests.support.jobs import advance_clock, download_file, list_stored_keys, run_periodic_task
from tests.support.media_files import post_photo

PHOTO_SWEEP_TASK = "octavo.media.tasks.delete_expired_photos"


def put_character(account, character, **fields):
    return account.client.put(f"/characters/{character['id']}", json=character | fields)


def delete_character(account, character):
    return account.client.delete(f"/characters/{character['id']}")


def list_custom_characters(account):
    return [item for item in request_sync(account.client)["characters"] if not item["isBuiltIn"]]


def test_character_at_every_limit_is_saved(account):
    fields = {"name": "🌿" * 40, "persona": "p" * 2000, "greeting": "g" * 300, "voiceId": "ember"}

    create_character(account, **fields)

    [character] = list_custom_characters(account)
    assert {name: character[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("name", " ", id="blank name"),
        pytest.param("name", "n" * 41, id="long name"),
        pytest.param("persona", "p" * 2001, id="long persona"),
        pytest.param("greeting", "g" * 301, id="long greeting"),
        ("voiceId", "unknown"),
        ("language", "unknown"),
    ],
)
def test_invalid_field_saves_nothing(account, field, value):
    assert_field_error(post_character(account, **{field: value}), field)
    assert list_custom_characters(account) == []


def test_repeated_creation_returns_first_character(account):
    character = create_character(account)

    assert create_character(account, id=character["id"], name="Other") == character


def test_repeated_creation_does_not_revive_deleted_character(account):
    character = create_character(account)
    delete_character(account, character)

    assert_error(post_character(account, id=character["id"]), 404, "not_found")


def test_stale_update_does_not_overwrite_newer_data(account):
    character = create_character(account)
    put_character(account, character, name="Newer")

    assert_error(put_character(account, character, name="Stale"), 409, "conflict")
    assert list_custom_characters(account)[0]["name"] == "Newer"


def test_repeated_update_is_no_conflict(account):
    character = create_character(account)
    updated_character = put_character(account, character, name="Newer").json

    assert put_character(account, character, name="Newer").json == updated_character


def test_avatar_outlives_unused_photo_expiry(app, account):
    character = create_character(account, avatarPhotoId=post_photo(account).json["id"])

    with advance_clock(days=2):
        run_periodic_task(app, PHOTO_SWEEP_TASK)

    assert download_file(account, character["avatarUrl"]).startswith(b"\xff\xd8")


def test_removed_avatar_is_deleted(app, account, storage):
    character = create_character(account, avatarPhotoId=post_photo(account).json["id"])

    put_character(account, character, avatarPhotoId=None)
    run_periodic_task(app, PHOTO_SWEEP_TASK)

    assert not list_stored_keys(storage)


def test_photo_of_another_user_cannot_be_avatar(account, create_account):
    photo_id = post_photo(create_account()).json["id"]

    assert_error(post_character(account, avatarPhotoId=photo_id), 404, "not_found")


def test_deleted_character_leaves_chat_titled_with_its_last_name(account):
    character = create_character(account)
    conversation_id = send_message(account, characterId=character["id"]).conversation_id
    put_character(account, character, name="Ivy")
    cursor = request_sync(account.client)["cursor"]

    delete_character(account, character)

    [conversation] = request_sync(account.client, cursor)["conversations"]
    assert (conversation["title"], conversation["characterNameSnapshot"]) == ("Ivy", "Ivy")
    assert len(list_messages(account, conversation_id)) == 2


def test_deleted_character_leaves_title_chosen_by_user(account):
    character = create_character(account)
    conversation_id = send_message(account, characterId=character["id"]).conversation_id
    account.client.patch(f"/conversations/{conversation_id}", json={"title": "Balcony"})

    delete_character(account, character)

    assert request_sync(account.client)["conversations"][0]["title"] == "Balcony"


def test_chat_continues_after_its_character_is_deleted(account):
    character = create_character(account)
    conversation_id = send_message(account, characterId=character["id"]).conversation_id
    delete_character(account, character)

    stream = send_message(account, conversationId=conversation_id, characterId=character["id"])

    assert stream.answer["status"] == "done"
