"""A custom character and a few conversations, answered as the stand-in would answer them."""

from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.conversations import insert_conversation
from dev.stand_in.general_answers import write_general_answer
from octavo.accounts.models import User
from octavo.characters.catalog import list_built_in_characters
from octavo.characters.schemas import CreateCharacterRequest
from octavo.characters.service import create_character
from octavo.chat.models import Conversation
from octavo.database import db, get_utc_now
from octavo.retrieval.grounding import CitedAnswer
from octavo.voice.voices import VoiceId

CUSTOM_CHARACTER_NAME = "Fern"
# The character's name, the age of the last message and the questions.
CONVERSATIONS = [
    ("Octavo", timedelta(minutes=12), ["Plan a weekend in Lisbon", "Compare train and bus"]),
    ("Sigma", timedelta(hours=3), ["Help me solve a quadratic equation"]),
    ("Chef Remy", timedelta(days=1), ["Dinner with pasta and a lemon"]),
    ("Byte", timedelta(days=2), ["Count words in Python"]),
    (CUSTOM_CHARACTER_NAME, timedelta(days=4), ["Ideas for a shady balcony"]),
    ("Fable", timedelta(days=9), ["Start a story about a lighthouse"]),
]


def add_conversation(
    user: User,
    character_id: UUID,
    questions: list[str],
    updated_at: datetime,
    answer_question: Callable[[str], str | CitedAnswer] = write_general_answer,
) -> Conversation:
    contents = [item for question in questions for item in (question, answer_question(question))]
    return insert_conversation(user.id, contents, character_id, updated_at)


def seed_conversations(user: User) -> None:
    request = CreateCharacterRequest(
        id=uuid4(),
        name=CUSTOM_CHARACTER_NAME,
        persona="A patient gardener who knows small spaces. Asks about light before anything else.",
        greeting="What are we growing, and how much sun does it get?",
        voice_id=VoiceId.BREEZE,
    )
    character_ids = {item.name: item.id for item in list_built_in_characters(user.locale)}
    character_ids[CUSTOM_CHARACTER_NAME] = create_character(user, request).id
    conversations = [
        add_conversation(user, character_ids[name], questions, get_utc_now() - age)
        for name, age, questions in CONVERSATIONS
    ]
    conversations[0].is_pinned = True
    db.session.commit()
