"""Ends an answer from outside its stream: on request, or because its lease expired."""

import time
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import func, select, update

from octavo.chat.completion import Outcome, finish_turn, load_turn
from octavo.chat.models import Conversation, Message, MessageStatus
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.revisions import find_owned_row, increment_revision

STOP_TIMEOUT_SECONDS = 2
STOP_POLL_INTERVAL_SECONDS = 0.05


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
            # The streaming process is dead or blocked, so its last checkpoint is final.
            finish_turn(load_turn(answer), Outcome(MessageStatus.STOPPED, answer.content))
        else:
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


def fail_expired_answer(answer: Message) -> None:
    outcome = Outcome(MessageStatus.FAILED, answer.content, ErrorCode.SERVICE_UNAVAILABLE)
    finish_turn(load_turn(answer), outcome)


def fail_expired_answers() -> None:
    """Fail and refund the answers whose process stopped renewing their lease."""
    statement = select(Message).where(
        Message.status == MessageStatus.STREAMING, Message.lease_expires_at < func.now()
    )
    answers = db.session.scalars(statement).all()
    # A rollback would expire the rows that are still to be processed.
    db.session.expunge_all()
    for answer in answers:
        try:
            fail_expired_answer(answer)
        except ApiError:
            # The answer or its account was deleted after the query.
            db.session.rollback()
