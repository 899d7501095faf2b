"""Changes to a conversation's own fields."""

from uuid import UUID

from sqlalchemy import select

from octavo.chat.models import Conversation, Message, MessageRole
from octavo.chat.plain_text import PREVIEW_LENGTH, build_answer_preview, shorten_text
from octavo.chat.schemas import UpdateConversationRequest
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.revisions import get_owned_row, increment_revision
from octavo.search_terms import build_search_terms


def _set_title(conversation: Conversation, title: str) -> None:
    conversation.title = title
    conversation.search_terms = build_search_terms(conversation.user_id, title)


def set_preview(conversation: Conversation, last_message: Message | None) -> None:
    if last_message is None:
        conversation.preview = ""
    elif last_message.role == MessageRole.ASSISTANT:
        conversation.preview = build_answer_preview(last_message.content)
    else:
        conversation.preview = shorten_text(last_message.content, PREVIEW_LENGTH)


def update_conversation(
    user_id: UUID, conversation_id: UUID, request: UpdateConversationRequest
) -> Conversation:
    revision = increment_revision(user_id)
    conversation = get_owned_row(Conversation, user_id, conversation_id)
    if request.title is not None and request.title != conversation.title:
        if request.previous_title not in (None, conversation.title):
            raise ApiError(ErrorCode.CONFLICT, "previousTitle is not the current title")
        _set_title(conversation, request.title)
        conversation.is_renamed = True
    if request.is_pinned is not None:
        conversation.is_pinned = request.is_pinned
    conversation.revision = revision
    db.session.commit()
    return conversation


def detach_character(user_id: UUID, character_id: UUID, name: str, revision: int) -> None:
    """Keep a deleted character's conversations under its name, unless the user chose a title."""
    statement = select(Conversation).filter_by(user_id=user_id, character_id=character_id)
    for conversation in db.session.scalars(statement):
        conversation.character_id = None
        conversation.character_name_snapshot = name
        conversation.revision = revision
        if not conversation.is_renamed:
            _set_title(conversation, name)
