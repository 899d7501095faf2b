"""The server-sent events of an answer stream."""

from typing import Literal
from uuid import UUID

from pydantic import RootModel
from pydantic_core import to_json

from octavo.chat.completion import Turn
from octavo.chat.schemas import ConversationSchema, MessageSchema
from octavo.schemas import ApiModel

KEEP_ALIVE_COMMENT = b": keep-alive\n\n"


class StartEvent(ApiModel):
    """`messageId`, `position` and `replacesId` are those of the answer."""

    type: Literal["start"]
    message_id: UUID
    position: int
    replaces_id: UUID | None
    question: MessageSchema | None
    conversation: ConversationSchema


class ProgressEvent(ApiModel):
    """The number of sections of a long source that are summarized."""

    type: Literal["progress"]
    completed_count: int
    total_count: int


class DeltaEvent(ApiModel):
    type: Literal["delta"]
    text: str


class EndEvent(ApiModel):
    """`message.content` replaces the streamed text, whose citations it may correct."""

    type: Literal["end"]
    message: MessageSchema
    conversation: ConversationSchema


class ChatEvent(RootModel[StartEvent | ProgressEvent | DeltaEvent | EndEvent]):
    """The JSON data of one server-sent event. The event's name equals `type`."""


def _encode_event(event: StartEvent | ProgressEvent | EndEvent) -> bytes:
    return f"event: {event.type}\ndata: {event.model_dump_json()}\n\n".encode()


def encode_start(turn: Turn) -> bytes:
    return _encode_event(
        StartEvent(
            type="start",
            message_id=turn.answer.id,
            position=turn.answer.position,
            replaces_id=turn.answer.replaces_id,
            question=MessageSchema.model_validate(turn.question) if turn.question else None,
            conversation=ConversationSchema.model_validate(turn.conversation),
        )
    )


def encode_progress(completed_count: int, total_count: int) -> bytes:
    return _encode_event(
        ProgressEvent(type="progress", completed_count=completed_count, total_count=total_count)
    )


def encode_delta(text: str) -> bytes:
    """Encode a `DeltaEvent` without building the model, because every batch of tokens has one."""
    return b'event: delta\ndata: {"type":"delta","text":%b}\n\n' % to_json(text)


def encode_end(conversation: ConversationSchema, answer: MessageSchema) -> bytes:
    return _encode_event(EndEvent(type="end", message=answer, conversation=conversation))
