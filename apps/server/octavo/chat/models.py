import uuid
from datetime import date, datetime, timedelta
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, Integer, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from octavo.errors import ErrorCode
from octavo.retrieval.sources import Intent
from octavo.revisions import OwnedRow, SyncedRow
from octavo.search_terms import SearchableMixin, build_search_index

# A streaming answer fails if its process does not renew the lease within this time.
LEASE_DURATION = timedelta(seconds=15)


class ConversationKind(StrEnum):
    CHAT = "chat"
    DOCUMENT = "document"
    TRANSCRIPT = "transcript"


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"
    STOPPED = "stopped"


class Conversation(SearchableMixin, SyncedRow):
    __tablename__ = "conversations"
    __table_args__ = (build_search_index("conversations"),)

    kind: Mapped[ConversationKind]
    # A built-in or custom character; None once the character is deleted.
    character_id: Mapped[uuid.UUID | None]
    character_name_snapshot: Mapped[str]
    # No foreign keys: a conversation stays readable after its source is deleted.
    document_id: Mapped[uuid.UUID | None]
    transcript_id: Mapped[uuid.UUID | None]
    title: Mapped[str]
    is_renamed: Mapped[bool] = mapped_column(default=False)
    is_pinned: Mapped[bool] = mapped_column(default=False)
    preview: Mapped[str] = mapped_column(default="")
    # At most one answer streams in a conversation.
    active_answer_id: Mapped[uuid.UUID | None]
    next_position: Mapped[int] = mapped_column(default=0)
    # The time of the last message.
    updated_at: Mapped[datetime]


class Message(SearchableMixin, OwnedRow):
    """Fetched by page and not synced. Each change raises the revision of the conversation."""

    __tablename__ = "messages"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "conversation_id"],
            ["conversations.user_id", "conversations.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "conversation_id", "position"),
        Index(None, "user_id", "created_at"),
        # It omits lease_expires_at, so that a checkpoint updates no index.
        Index("ix_messages_streaming", "created_at", postgresql_where=text("status = 'streaming'")),
        build_search_index("messages"),
    )

    revision: Mapped[int] = mapped_column(BigInteger)
    conversation_id: Mapped[uuid.UUID]
    # The order in the conversation. A regeneration has the position of the answer that it replaces.
    position: Mapped[int]
    role: Mapped[MessageRole]
    content: Mapped[str]
    status: Mapped[MessageStatus]

    # User messages only.
    intent: Mapped[Intent | None]
    photo_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)

    # Answers only.
    question_id: Mapped[uuid.UUID | None]
    replaces_id: Mapped[uuid.UUID | None]
    # A regeneration without a result. The row remains so that a repeated request finds it.
    is_discarded: Mapped[bool] = mapped_column(default=False)
    error: Mapped[ErrorCode | None]
    citations: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # Each item is a serialized `SourceChunk`.
    source_chunks: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
    is_sampled: Mapped[bool] = mapped_column(default=False)
    charged_on: Mapped[date | None]

    # Streaming answers only: the state that API processes share.
    lease_expires_at: Mapped[datetime | None]
    is_stop_requested: Mapped[bool] = mapped_column(default=False)
    is_followed: Mapped[bool] = mapped_column(default=False)
    completed_section_count: Mapped[int] = mapped_column(default=0)
    section_count: Mapped[int] = mapped_column(default=0)

    # Makes a flush insert a new conversation before its messages.
    conversation: Mapped[Conversation] = relationship(lazy="raise")
