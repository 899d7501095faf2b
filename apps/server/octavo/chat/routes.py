from typing import cast
from uuid import UUID

from apiflask import APIBlueprint
from flask import Flask, Response

from octavo.accounts.auth import auth, get_current_user
from octavo.chat import conversations, deletion, history, interruption
from octavo.chat.events import ChatEvent
from octavo.chat.schemas import (
    ConversationSchema,
    ListMessagesQuery,
    MessagePage,
    MessageSchema,
    RegenerateAnswerRequest,
    ResumeAnswerQuery,
    SendMessageRequest,
    UpdateConversationRequest,
)
from octavo.chat.streams import get_answer_streams, init_answer_streams
from octavo.chat.turns import begin_question, begin_regeneration
from octavo.errors import ApiError, ErrorCode
from octavo.revisions import TombstoneSchema

blueprint = APIBlueprint("chat", __name__)
blueprint.record_once(lambda state: init_answer_streams(cast(Flask, state.app)))


@blueprint.post("/chat")
@blueprint.auth_required(auth)
@blueprint.input(SendMessageRequest, arg_name="body")
@blueprint.output(ChatEvent, content_type="text/event-stream")
def send_message(body: SendMessageRequest) -> Response:
    """Store a user message and stream its answer. A repeat streams the same answer, free."""
    user = get_current_user()
    return get_answer_streams().start_answer(
        user, body.message_id, lambda: begin_question(user, body)
    )


@blueprint.post("/messages/<uuid:id>/regenerate")
@blueprint.auth_required(auth)
@blueprint.input(RegenerateAnswerRequest, arg_name="body")
@blueprint.output(ChatEvent, content_type="text/event-stream")
def regenerate_answer(id: UUID, body: RegenerateAnswerRequest) -> Response:
    """Stream a new answer, which replaces this one unless it fails."""
    user = get_current_user()
    return get_answer_streams().start_answer(
        user, body.message_id, lambda: begin_regeneration(user, id, body.message_id)
    )


@blueprint.get("/messages/<uuid:id>/stream")
@blueprint.auth_required(auth)
@blueprint.input(ResumeAnswerQuery, location="query", arg_name="query")
@blueprint.output(ChatEvent, content_type="text/event-stream")
def resume_answer(id: UUID, query: ResumeAnswerQuery) -> Response:
    """Stream an answer from `offset`. `id` is that of the answer or of its question."""
    return get_answer_streams().resume_answer(get_current_user(), id, query.offset)


@blueprint.post("/messages/<uuid:id>/stop")
@blueprint.auth_required(auth)
@blueprint.output(MessageSchema)
def stop_answer(id: UUID) -> MessageSchema:
    """Stop an answer and return its final state. `id` is that of the answer or of its question."""
    user_id = get_current_user().id
    answer = interruption.stop_answer(user_id, history.get_answer(user_id, id).id)
    if answer is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Message {id} was deleted")
    return MessageSchema.model_validate(answer)


@blueprint.delete("/messages/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_message(id: UUID) -> TombstoneSchema:
    return TombstoneSchema.model_validate(deletion.delete_message(get_current_user().id, id))


@blueprint.get("/conversations/<uuid:id>/messages")
@blueprint.auth_required(auth)
@blueprint.input(ListMessagesQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(id: UUID, query: ListMessagesQuery) -> MessagePage:
    return history.get_message_page(get_current_user().id, id, query)


@blueprint.patch("/conversations/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.input(UpdateConversationRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def update_conversation(id: UUID, body: UpdateConversationRequest) -> ConversationSchema:
    """Rename or pin a conversation."""
    conversation = conversations.update_conversation(get_current_user().id, id, body)
    return ConversationSchema.model_validate(conversation)


@blueprint.delete("/conversations/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_conversation(id: UUID) -> TombstoneSchema:
    return TombstoneSchema.model_validate(deletion.delete_conversation(get_current_user().id, id))
