"""A custom character and a few conversations, answered as the stand-in would answer them."""

from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.stand_in.general_answers import write_general_answer
from dev.stand_in.prompt import ChatPrompt
from octavo.accounts.models import User
from octavo.characters.catalog import list_built_in_characters
from octavo.characters.schemas import CreateCharacterRequest
from octavo.characters.service import create_character, get_character
from octavo.chat.conversations import set_preview
from octavo.chat.models import Conversation, ConversationKind, Message, MessageRole, MessageStatus
from octavo.database import db, get_utc_now
from octavo.retrieval.grounding import CitedAnswer
from octavo.revisions import increment_revision
from octavo.search_terms import build_search_terms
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


def _answer_general_question(question: str) -> CitedAnswer:
    prompt = ChatPrompt([{"role": "user", "content": question}])
    return CitedAnswer(write_general_answer(prompt), [], [])


def add_conversation(
    user: User,
    character_id: UUID,
    questions: list[str],
    updated_at: datetime,
    answer_question: Callable[[str], CitedAnswer] = _answer_general_question,
) -> Conversation:
    revision = increment_revision(user.id)
    conversation = Conversation(
        user_id=user.id,
        revision=revision,
        kind=ConversationKind.CHAT,
        character_id=character_id,
        character_name_snapshot=get_character(user, character_id).name,
        title=questions[0],
        search_terms=build_search_terms(user.id, questions[0]),
        next_position=2 * len(questions),
        created_at=updated_at,
        updated_at=updated_at,
    )
    db.session.add(conversation)
    db.session.flush()
    for index, question in enumerate(questions):
        answer = answer_question(question)
        contents = (question, answer.text)
        for offset, (role, content) in enumerate(zip(MessageRole, contents, strict=True)):
            message = Message(
                user_id=user.id,
                revision=revision,
                conversation_id=conversation.id,
                position=2 * index + offset,
                role=role,
                content=content,
                status=MessageStatus.DONE,
                search_terms=build_search_terms(user.id, content),
                created_at=updated_at,
            )
            db.session.add(message)
            set_preview(conversation, message)
        message.citations = answer.citations
        message.source_chunks = [chunk.model_dump() for chunk in answer.source_chunks]
    return conversation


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
