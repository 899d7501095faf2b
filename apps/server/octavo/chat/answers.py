"""Ends an answer: by its own stream, by a stop request, or because its lease expired."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update

from octavo.chat.conversations import set_preview
from octavo.chat.models import Conversation, Message, MessageStatus
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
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

LEASE_DURATION = timedelta(seconds=15)
STOP_TIMEOUT_SECONDS = 2
STOP_POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class Outcome:
    status: MessageStatus
    error: ErrorCode | None = None
    # None keeps the last checkpoint.
    text: str | None = None
    grounding: GroundingPlan | None = None


def _apply_outcome(answer: Message, outcome: Outcome) -> None:
    answer.status = outcome.status
    answer.error = outcome.error
    answer.lease_expires_at = None
    if outcome.text is not None:
        answer.content = outcome.text
    if outcome.grounding:
        cited_answer = outcome.grounding.resolve_citations(answer.content)
        answer.content = cited_answer.text
        answer.citations = cited_answer.citations
        answer.source_chunks = [chunk.model_dump() for chunk in cited_answer.source_chunks]
        answer.is_sampled = outcome.grounding.is_sampled


def finish_answer(user_id: UUID, answer_id: UUID, outcome: Outcome) -> tuple[Conversation, Message]:
    """Make a streaming answer terminal and commit. A terminal answer is returned unchanged."""
    revision = increment_revision(user_id)
    answer = get_owned_row(Message, user_id, answer_id)
    conversation = get_owned_row(Conversation, user_id, answer.conversation_id)
    if answer.status != MessageStatus.STREAMING:
        db.session.commit()
        return conversation, answer

    # Questions and titles are indexed here, so that tokenizing never delays the first token.
    if answer.question_id and (question := find_owned_row(Message, user_id, answer.question_id)):
        question.search_terms = build_search_terms(user_id, question.content)
    conversation.search_terms = build_search_terms(user_id, conversation.title)
    conversation.active_answer_id = None
    conversation.revision = answer.revision = revision
    _apply_outcome(answer, outcome)

    is_delivered = answer.status != MessageStatus.FAILED and bool(answer.content.strip())
    answer.is_discarded = answer.replaces_id is not None and not is_delivered
    if answer.content and not answer.is_discarded:
        answer.search_terms = build_search_terms(user_id, answer.content)
        if answer.position == conversation.next_position - 1:
            set_preview(conversation, answer)
    if not is_delivered and answer.charged_on:
        refund_quota(user_id, QuotaType.MESSAGE, 1, answer.charged_on)
    if is_delivered and answer.replaces_id:
        db.session.execute(delete(Message).filter_by(user_id=user_id, id=answer.replaces_id))
        record_tombstone(user_id, EntityType.MESSAGE, answer.replaces_id, revision)
    db.session.commit()
    return conversation, answer


def stop_answer(user_id: UUID, answer_id: UUID) -> Message | None:
    """Stop an answer that any process streams, and return it once it is terminal.

    The result is None if the answer was deleted meanwhile. Call it without the user's lock, which
    the streaming process needs to store its text.
    """
    db.session.execute(
        update(Message)
        .filter_by(user_id=user_id, id=answer_id, status=MessageStatus.STREAMING)
        .values(is_stop_requested=True)
    )
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    while True:
        answer = find_owned_row(Message, user_id, answer_id)
        db.session.commit()
        if answer is None or answer.status != MessageStatus.STREAMING:
            return answer
        if time.monotonic() > deadline:
            # The streaming process is dead or blocked.
            return finish_answer(user_id, answer_id, Outcome(MessageStatus.STOPPED))[1]
        time.sleep(STOP_POLL_INTERVAL_SECONDS)


def lock_idle_conversation(
    user_id: UUID, read_conversation: Callable[[], Conversation | None]
) -> tuple[int, Conversation | None]:
    """Begin a write in which no answer streams in a conversation, stopping one that does.

    Returns the revision of the write, and what `read_conversation` returns under the user's lock.
    """
    while True:
        revision = increment_revision(user_id)
        conversation = read_conversation()
        if conversation is None or conversation.active_answer_id is None:
            return revision, conversation
        db.session.commit()
        stop_answer(user_id, conversation.active_answer_id)


def fail_interrupted_answer(user_id: UUID, answer_id: UUID) -> None:
    finish_answer(user_id, answer_id, Outcome(MessageStatus.FAILED, ErrorCode.SERVICE_UNAVAILABLE))


def fail_expired_answers() -> None:
    """Fail and refund the answers whose process stopped renewing their lease."""
    expired_keys = db.session.execute(
        select(Message.user_id, Message.id).where(
            Message.status == MessageStatus.STREAMING, Message.lease_expires_at < func.now()
        )
    ).all()
    for user_id, answer_id in expired_keys:
        try:
            fail_interrupted_answer(user_id, answer_id)
        except ApiError:
            # The answer or its account was deleted after the query.
            db.session.rollback()
