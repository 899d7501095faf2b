"""Begins an answer: one transaction stores the messages, charges the quota and takes the lease."""

from uuid import UUID, uuid4

from sqlalchemy import Uuid, bindparam, exists, select

from octavo.accounts.models import User
from octavo.characters.service import get_character
from octavo.chat.completion import Turn
from octavo.chat.conversations import set_preview
from octavo.chat.deletion import remove_messages
from octavo.chat.history import list_last_messages, select_messages
from octavo.chat.interruption import lock_idle_conversation
from octavo.chat.models import (
    LEASE_DURATION,
    Conversation,
    ConversationKind,
    Message,
    MessageRole,
    MessageStatus,
)
from octavo.chat.plain_text import shorten_text
from octavo.chat.prompts import CONTEXT_MESSAGE_COUNT, Prompt, plan_prompt
from octavo.chat.schemas import MAX_TITLE_LENGTH, SendMessageRequest
from octavo.database import db, get_utc_now
from octavo.documents.models import Document
from octavo.errors import ApiError, ErrorCode, create_field_error
from octavo.media.photos import retain_photos
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_quota
from octavo.revisions import Tombstone, find_owned_row, get_owned_row
from octavo.search_terms import build_search_terms
from octavo.transcripts.models import Transcript

GENERATED_TITLE_LENGTH = 60

_user_id = bindparam("user_id", type_=Uuid())
_message_id = bindparam("message_id", type_=Uuid())
_conversation_id = bindparam("conversation_id", type_=Uuid())
# One round trip, built once, because it precedes every first token.
_SELECT_REQUEST_STATE = (
    select(
        exists().where(Message.user_id == _user_id, Message.id == _message_id),
        exists().where(
            Tombstone.user_id == _user_id, Tombstone.id.in_([_message_id, _conversation_id])
        ),
        Conversation,
    )
    .select_from(User)
    .outerjoin(
        Conversation, (Conversation.user_id == User.id) & (Conversation.id == _conversation_id)
    )
    .where(User.id == _user_id)
    .execution_options(populate_existing=True)
)


class RepeatedRequestError(Exception):
    """The client UUID of the request already names a message."""


def _read_conversation(
    user_id: UUID, conversation_id: UUID, message_id: UUID
) -> Conversation | None:
    """Return the conversation, after checking that `message_id` is new and nothing was deleted."""
    parameters = {"user_id": user_id, "conversation_id": conversation_id, "message_id": message_id}
    is_repeat, is_deleted, conversation = db.session.execute(
        _SELECT_REQUEST_STATE, parameters
    ).one()
    if is_repeat:
        raise RepeatedRequestError
    if is_deleted:
        raise ApiError(ErrorCode.NOT_FOUND, "The conversation or the message was deleted")
    return conversation


def _build_conversation(user: User, request: SendMessageRequest) -> Conversation:
    kind, title = ConversationKind.CHAT, shorten_text(request.content, GENERATED_TITLE_LENGTH)
    if request.document_id:
        kind = ConversationKind.DOCUMENT
        title = get_owned_row(Document, user.id, request.document_id).file_name
    elif request.transcript_id:
        kind = ConversationKind.TRANSCRIPT
        title = get_owned_row(Transcript, user.id, request.transcript_id).title
    character = get_character(user, request.character_id)
    return Conversation(
        user_id=user.id,
        id=request.conversation_id,
        kind=kind,
        character_id=character.id,
        character_name_snapshot=character.name,
        document_id=request.document_id,
        transcript_id=request.transcript_id,
        title=shorten_text(title, MAX_TITLE_LENGTH),
        search_terms=build_search_terms(user.id, title),
        next_position=0,
    )


def _remove_edited_turn(conversation: Conversation, message_id: UUID, revision: int) -> None:
    edited_message = get_owned_row(Message, conversation.user_id, message_id)
    if [edited_message] != list_last_messages(conversation, 1, Message.role == MessageRole.USER):
        raise ApiError(ErrorCode.CONFLICT, "editedMessageId must be the last user message")
    statement = select_messages(conversation, Message.position >= edited_message.position)
    remove_messages(db.session.scalars(statement).all(), revision)


def _build_answer(user: User, conversation: Conversation, position: int, revision: int) -> Message:
    return Message(
        user_id=user.id,
        id=uuid4(),
        revision=revision,
        conversation_id=conversation.id,
        position=position,
        role=MessageRole.ASSISTANT,
        content="",
        status=MessageStatus.STREAMING,
        # With the same columns as the question, both rows are inserted by one statement.
        photo_ids=[],
        search_terms="",
        charged_on=charge_quota(user, QuotaType.MESSAGE),
        lease_expires_at=get_utc_now() + LEASE_DURATION,
    )


def _commit_turn(conversation: Conversation, new_messages: list[Message]) -> None:
    answer = new_messages[-1]
    conversation.revision = answer.revision
    conversation.active_answer_id = answer.id
    conversation.updated_at = get_utc_now()
    db.session.add_all([conversation, *new_messages])
    db.session.commit()


def begin_question(user: User, request: SendMessageRequest) -> tuple[Turn, Prompt]:
    revision, conversation = lock_idle_conversation(
        user.id, lambda: _read_conversation(user.id, request.conversation_id, request.message_id)
    )
    retain_photos(user.id, request.photo_ids)
    if conversation is None:
        conversation = _build_conversation(user, request)
    if request.intent and conversation.kind == ConversationKind.CHAT:
        raise create_field_error("intent", "intent requires a document or a transcript")
    if request.edited_message_id:
        _remove_edited_turn(conversation, request.edited_message_id, revision)

    position = conversation.next_position
    history = list_last_messages(conversation, CONTEXT_MESSAGE_COUNT - 1) if position else []
    question = Message(
        user_id=user.id,
        id=request.message_id,
        revision=revision,
        conversation_id=conversation.id,
        position=position,
        role=MessageRole.USER,
        content=request.content,
        status=MessageStatus.DONE,
        intent=request.intent,
        photo_ids=request.photo_ids,
        search_terms=build_search_terms(user.id, request.content),
    )
    prompt = plan_prompt(user, conversation, [*history, question])
    answer = _build_answer(user, conversation, position + 1, revision)
    answer.question_id = question.id
    conversation.next_position = answer.position + 1
    set_preview(conversation, question)
    _commit_turn(conversation, [question, answer])
    return Turn(conversation, question, answer), prompt


def begin_regeneration(user: User, replaced_id: UUID, answer_id: UUID) -> tuple[Turn, Prompt]:
    # A successful regeneration has deleted the answer that its repeat would read.
    if find_owned_row(Message, user.id, answer_id):
        raise RepeatedRequestError
    conversation_id = get_owned_row(Message, user.id, replaced_id).conversation_id
    revision, conversation = lock_idle_conversation(
        user.id, lambda: _read_conversation(user.id, conversation_id, answer_id)
    )
    replaced = get_owned_row(Message, user.id, replaced_id)
    if conversation is None or replaced.role != MessageRole.ASSISTANT or replaced.is_discarded:
        raise ApiError(ErrorCode.NOT_FOUND, f"Message {replaced_id} is not an answer")

    context = list_last_messages(
        conversation, CONTEXT_MESSAGE_COUNT, Message.position < replaced.position
    )
    if not context or context[-1].role != MessageRole.USER:
        raise ApiError(ErrorCode.CONFLICT, f"The question of answer {replaced_id} was deleted")
    prompt = plan_prompt(user, conversation, context)
    answer = _build_answer(user, conversation, replaced.position, revision)
    answer.id, answer.replaces_id = answer_id, replaced_id
    _commit_turn(conversation, [answer])
    return Turn(conversation, None, answer), prompt
