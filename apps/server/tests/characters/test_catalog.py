import pytest

from octavo.characters.catalog import LOCALES_DIRECTORY, list_built_in_characters
from tests.support.accounts import request_sync
from tests.support.assertions import assert_error
from tests.support.characters import post_character
from tests.support.chat import get_provider_messages, send_message


def test_library_has_24_characters_with_distinct_avatars(account):
    characters = request_sync(account.client)["characters"]

    library = [character for character in characters if not character["isDefault"]]
    assert len({character["avatarIcon"] for character in library}) == len(library) == 24
    assert all(character["category"] for character in library)


@pytest.mark.parametrize("locale", sorted(path.stem for path in LOCALES_DIRECTORY.glob("*.json")))
def test_every_character_has_greeting_and_three_suggestions(locale):
    for character in list_built_in_characters(locale):
        assert character.greeting
        assert len(character.suggestions) == 3


def test_chat_uses_persona_and_name_of_built_in_character(account, stand_in):
    character = list_built_in_characters("en")[1]

    stream = send_message(account, characterId=str(character.id))

    assert character.persona in get_provider_messages(stand_in)[0]["content"]
    assert stream.conversation["characterNameSnapshot"] == character.name


def test_built_in_character_cannot_be_deleted(account):
    character_id = list_built_in_characters("en")[1].id

    assert_error(account.client.delete(f"/characters/{character_id}"), 404, "not_found")


def test_built_in_id_cannot_be_reused(account):
    character_id = list_built_in_characters("en")[1].id

    assert_error(post_character(account, id=str(character_id)), 409, "conflict")
