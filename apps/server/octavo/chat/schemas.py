from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from octavo.chat.models import ConversationKind, MessageRole, MessageStatus
from octavo.errors import ErrorCode
from octavo.retrieval.schemas import SourceChunk
from octavo.retrieval.sources import Intent
from octavo.schemas import ApiModel, TextLimits

MAX_PHOTO_COUNT = 4
MAX_TITLE_LENGTH = 100


class ConversationSchema(ApiModel):
    id: UUID
    revision: int
    kind: ConversationKind
    character_id: UUID | None
    character_name_snapshot: str
    document_id: UUID | None
    transcript_id: UUID | None
    title: str
    preview: str
    is_pinned: bool
    active_answer_id: UUID | None
    created_at: datetime
    updated_at: datetime


class MessageSchema(ApiModel):
    id: UUID
    revision: int
    conversation_id: UUID
    position: int
    role: MessageRole
    content: str
    status: MessageStatus
    error: ErrorCode | None
    citations: list[int]
    source_chunks: list[SourceChunk]
    is_sampled: bool
    intent: Intent | None
    photo_ids: list[UUID]
    replaces_id: UUID | None
    is_discarded: bool
    created_at: datetime


class SendMessageRequest(ApiModel):
    """`characterId`, `documentId` and `transcriptId` apply when the conversation is new."""

    conversation_id: UUID
    message_id: UUID
    content: Annotated[str, TextLimits(max_length=16_000)]
    character_id: UUID | None = None
    document_id: UUID | None = None
    transcript_id: UUID | None = None
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    intent: Intent | None = None
    edited_message_id: UUID | None = None

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        if self.document_id and self.transcript_id:
            raise ValueError("documentId and transcriptId are mutually exclusive")
        return self


class RegenerateAnswerRequest(ApiModel):
    """`messageId` is the client UUID of the new answer."""

    message_id: UUID


class ResumeAnswerQuery(ApiModel):
    offset: int = Field(default=0, ge=0, description="The number of code points already received")


class UpdateConversationRequest(ApiModel):
    """If `previousTitle` is given and is no longer the title, the answer is 409."""

    title: Annotated[str, TextLimits(max_length=MAX_TITLE_LENGTH)] | None = None
    previous_title: str | None = None
    is_pinned: bool | None = None


class ListMessagesQuery(ApiModel):
    cursor: str | None = Field(default=None, pattern=r"^(before|after):[0-9]{1,9}$")
    around_message_id: UUID | None = None
    limit: int = Field(default=30, ge=1, le=100)


class MessagePage(ApiModel):
    """Newest first. `nextCursor` leads to older messages and `previousCursor` to newer ones."""

    items: list[MessageSchema]
    next_cursor: str | None
    previous_cursor: str | None
