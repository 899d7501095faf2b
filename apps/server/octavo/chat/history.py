"""Reads the messages of a conversation."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from octavo.chat.models import Conversation, Message, MessageRole
from octavo.chat.schemas import ListMessagesQuery, MessagePage, MessageSchema
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.revisions import get_owned_row


def select_messages(
    conversation: Conversation, *conditions: ColumnElement[bool]
) -> Select[Message]:
    return select(Message).where(
        Message.user_id == conversation.user_id,
        Message.conversation_id == conversation.id,
        ~Message.is_discarded,
        *conditions,
    )


def list_last_messages(
    conversation: Conversation, count: int, *conditions: ColumnElement[bool]
) -> list[Message]:
    """Return the last `count` messages that have text, oldest first."""
    statement = select_messages(conversation, Message.content != "", *conditions)
    return list(db.session.scalars(statement.order_by(Message.position.desc()).limit(count)))[::-1]


def get_answer(user_id: UUID, message_id: UUID) -> Message:
    """Return the answer with `message_id`, or the newest answer to that user message."""
    message = get_owned_row(Message, user_id, message_id)
    if message.role == MessageRole.ASSISTANT:
        return message
    answer = db.session.scalar(
        select(Message)
        .where(
            Message.user_id == user_id,
            Message.conversation_id == message.conversation_id,
            Message.position == message.position + 1,
            ~Message.is_discarded,
        )
        .order_by(Message.created_at.desc())
    )
    if answer is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The answer to message {message_id} was deleted")
    return answer


def _fetch_rows(statement: Select[Message], count: int) -> list[Message]:
    # A streaming regeneration shares its position, and a cursor cannot separate the two.
    return list(db.session.scalars(statement.fetch(count, with_ties=True)))


def _list_before(conversation: Conversation, position: int, count: int) -> list[Message]:
    statement = select_messages(conversation, Message.position < position)
    return _fetch_rows(statement.order_by(Message.position.desc()), count)


def _list_after(conversation: Conversation, position: int, count: int) -> list[Message]:
    statement = select_messages(conversation, Message.position > position)
    return _fetch_rows(statement.order_by(Message.position), count)[::-1]


def _list_page_items(conversation: Conversation, query: ListMessagesQuery) -> list[Message]:
    if query.cursor:
        direction, position = query.cursor.split(":")
        list_rows = _list_before if direction == "before" else _list_after
        return list_rows(conversation, int(position), query.limit)
    if query.around_message_id:
        target = get_owned_row(Message, conversation.user_id, query.around_message_id)
        if target.conversation_id != conversation.id:
            raise ApiError(ErrorCode.NOT_FOUND, f"Message {target.id} is in another conversation")
        newer_messages = _list_after(conversation, target.position, query.limit // 2)
        older_count = query.limit - len(newer_messages)
        return newer_messages + _list_before(conversation, target.position + 1, older_count)
    return _list_before(conversation, conversation.next_position, query.limit)


def get_message_page(user_id: UUID, conversation_id: UUID, query: ListMessagesQuery) -> MessagePage:
    conversation = get_owned_row(Conversation, user_id, conversation_id)
    messages = _list_page_items(conversation, query)
    if not messages:
        return MessagePage(items=[], next_cursor=None, previous_cursor=None)
    newest_position, oldest_position = messages[0].position, messages[-1].position
    has_older, has_newer = db.session.execute(
        select(
            select_messages(conversation, Message.position < oldest_position).exists(),
            select_messages(conversation, Message.position > newest_position).exists(),
        )
    ).one()
    return MessagePage(
        items=[MessageSchema.model_validate(message) for message in messages],
        next_cursor=f"before:{oldest_position}" if has_older else None,
        previous_cursor=f"after:{newest_position}" if has_newer else None,
    )
