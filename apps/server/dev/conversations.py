"""Creates finished conversations without a provider, for seed data, tests and benchmarks."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from octavo.accounts.models import User
from octavo.characters.service import get_character
from octavo.chat.conversations import set_preview
from octavo.chat.models import Conversation, ConversationKind, Message, MessageRole, MessageStatus
from octavo.database import db, get_utc_now
from octavo.retrieval.grounding import CitedAnswer
from octavo.revisions import increment_revision
from octavo.search_terms import build_search_terms


def _build_message(
    conversation: Conversation, position: int, content: str | CitedAnswer
) -> Message:
    if isinstance(content, str):
        content = CitedAnswer(content, citations=[], source_chunks=[])
    return Message(
        user_id=conversation.user_id,
        revision=conversation.revision,
        created_at=conversation.created_at,
        conversation=conversation,
        position=position,
        role=MessageRole.ASSISTANT if position % 2 else MessageRole.USER,
        content=content.text,
        status=MessageStatus.DONE,
        citations=content.citations,
        source_chunks=[chunk.model_dump() for chunk in content.source_chunks],
        search_terms=build_search_terms(conversation.user_id, content.text),
    )


def insert_conversation(
    user_id: UUID,
    contents: Sequence[str | CitedAnswer],
    character_id: UUID | None = None,
    updated_at: datetime | None = None,
) -> Conversation:
    """Add a conversation to the open transaction. `contents` alternate, starting with the user."""
    character = get_character(db.session.get_one(User, user_id), character_id)
    updated_at = updated_at or get_utc_now()
    conversation = Conversation(
        user_id=user_id,
        revision=increment_revision(user_id),
        kind=ConversationKind.CHAT,
        character_id=character.id,
        character_name_snapshot=character.name,
        next_position=len(contents),
        created_at=updated_at,
        updated_at=updated_at,
    )
    messages = [_build_message(conversation, *item) for item in enumerate(contents)]
    conversation.title = messages[0].content
    conversation.search_terms = messages[0].search_terms
    set_preview(conversation, messages[-1])
    db.session.add_all(messages)
    db.session.flush()
    return conversation
