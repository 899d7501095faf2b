"""Makes an answer terminal. Its status, text and refund change in one transaction, exactly once."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete, update

from octavo.chat.models import Conversation, Message, MessageStatus
from octavo.chat.plain_text import build_answer_preview
from octavo.chat.schemas import ConversationSchema, MessageSchema
from octavo.database import db
from octavo.errors import ErrorCode
from octavo.quota.models import QuotaType
from octavo.quota.service import refund_quota
from octavo.retrieval.grounding import GroundingPlan
from octavo.revisions import (
    EntityType,
    find_owned_row,
    get_owned_row,
    increment_revision,
    record_tombstone,
)
from octavo.search_terms import build_search_terms

# Every answer runs these statements. Built once and run without the unit of work, they take a
# third of the CPU time. The parameters of each execution supply the SET clause.
_UPDATE_STREAMING_MESSAGE = (
    update(Message)
    .filter_by(user_id=bindparam("owner_id"), id=bindparam("row_id"))
    .filter_by(status=MessageStatus.STREAMING)
    .returning(*(getattr(Message, name) for name in MessageSchema.model_fields))
)
_UPDATE_CONVERSATION = (
    update(Conversation)
    .filter_by(user_id=bindparam("owner_id"), id=bindparam("row_id"))
    .returning(*(getattr(Conversation, name) for name in ConversationSchema.model_fields))
)


@dataclass(frozen=True)
class Turn:
    conversation: Conversation
    # None for a regeneration.
    question: Message | None
    answer: Message


@dataclass(frozen=True)
class Outcome:
    status: MessageStatus
    text: str
    error: ErrorCode | None = None
    grounding: GroundingPlan | None = None

    @property
    def is_delivered(self) -> bool:
        return self.status != MessageStatus.FAILED and bool(self.text.strip())


def load_turn(answer: Message) -> Turn:
    user_id, question_id = answer.user_id, answer.question_id
    conversation = get_owned_row(Conversation, user_id, answer.conversation_id)
    question = find_owned_row(Message, user_id, question_id) if question_id else None
    return Turn(conversation, question, answer)


def _build_answer_values(answer: Message, outcome: Outcome) -> dict[str, object]:
    content = outcome.text
    is_discarded = answer.replaces_id is not None and not outcome.is_delivered
    values: dict[str, object] = {
        "status": outcome.status,
        "error": outcome.error,
        "lease_expires_at": None,
        "is_discarded": is_discarded,
    }
    if outcome.grounding:
        cited_answer = outcome.grounding.resolve_citations(outcome.text)
        content = cited_answer.text
        values["citations"] = cited_answer.citations
        values["source_chunks"] = [chunk.model_dump() for chunk in cited_answer.source_chunks]
        values["is_sampled"] = outcome.grounding.is_sampled
    values["content"] = content
    if not is_discarded:
        values["search_terms"] = build_search_terms(answer.user_id, content)
    return values


def _settle_answer(answer: Message, outcome: Outcome, revision: int) -> None:
    """Refund an answer that delivered nothing, or delete the one that it replaces."""
    if not outcome.is_delivered and answer.charged_on:
        refund_quota(answer.user_id, QuotaType.MESSAGE, 1, answer.charged_on)
    if outcome.is_delivered and answer.replaces_id:
        db.session.execute(delete(Message).filter_by(user_id=answer.user_id, id=answer.replaces_id))
        record_tombstone(answer.user_id, EntityType.MESSAGE, answer.replaces_id, revision)


def read_result(user_id: UUID, answer_id: UUID) -> tuple[ConversationSchema, MessageSchema]:
    turn = load_turn(get_owned_row(Message, user_id, answer_id))
    db.session.commit()
    conversation = ConversationSchema.model_validate(turn.conversation)
    return conversation, MessageSchema.model_validate(turn.answer)


def finish_turn(turn: Turn, outcome: Outcome) -> tuple[ConversationSchema, MessageSchema]:
    """Store `outcome` and commit. An answer that is already terminal is returned unchanged."""
    user_id = turn.answer.user_id
    answer_values = _build_answer_values(turn.answer, outcome)
    revision = increment_revision(user_id)
    connection = db.session.connection()
    answer = connection.execute(
        _UPDATE_STREAMING_MESSAGE,
        {"owner_id": user_id, "row_id": turn.answer.id, "revision": revision, **answer_values},
    ).first()
    if answer is None:
        return read_result(user_id, turn.answer.id)

    values: dict[str, object] = {"revision": revision, "active_answer_id": None}
    is_last = answer.position == turn.conversation.next_position - 1
    if is_last and answer.content and not answer.is_discarded:
        values["preview"] = build_answer_preview(answer.content)
    conversation = connection.execute(
        _UPDATE_CONVERSATION, {"owner_id": user_id, "row_id": turn.conversation.id, **values}
    ).one()
    _settle_answer(turn.answer, outcome, revision)
    db.session.commit()
    return ConversationSchema(**conversation._asdict()), MessageSchema(**answer._asdict())
