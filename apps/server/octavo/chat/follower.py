"""Resumes an answer from its checkpoints, so that any API process can serve it."""

import time
from collections.abc import Iterator
from contextlib import suppress
from uuid import UUID

from flask import Flask

from octavo.chat import events
from octavo.chat.completion import Turn, load_turn, read_result
from octavo.chat.history import get_answer
from octavo.chat.interruption import fail_expired_answer
from octavo.chat.models import Message, MessageStatus
from octavo.chat.supervisor import POLL_INTERVAL_SECONDS
from octavo.database import db, get_utc_now
from octavo.error_handlers import OUTAGE_EXCEPTIONS
from octavo.errors import ApiError
from octavo.revisions import get_owned_row


def _poll_answer(app: Flask, user_id: UUID, answer_id: UUID) -> Message:
    with app.app_context():
        answer = get_owned_row(Message, user_id, answer_id)
        if answer.lease_expires_at and answer.lease_expires_at < get_utc_now():
            fail_expired_answer(answer)
        return answer


def _generate_events(app: Flask, turn: Turn, offset: int) -> Iterator[bytes]:
    yield events.encode_start(turn)
    answer = turn.answer
    # A stream without `end` makes the app resume, and that request reports the error.
    with suppress(ApiError, *OUTAGE_EXCEPTIONS):
        while True:
            if len(answer.content) > offset:
                yield events.encode_delta(answer.content[offset:])
                offset = len(answer.content)
            elif answer.section_count and not answer.content:
                yield events.encode_progress(answer.completed_section_count, answer.section_count)
            else:
                # Only a write reveals that the client has gone.
                yield events.KEEP_ALIVE_COMMENT
            if answer.status != MessageStatus.STREAMING:
                break
            time.sleep(POLL_INTERVAL_SECONDS)
            answer = _poll_answer(app, answer.user_id, answer.id)
        with app.app_context():
            result = read_result(answer.user_id, answer.id)
        yield events.encode_end(*result)


def follow_answer(app: Flask, user_id: UUID, message_id: UUID, offset: int) -> Iterator[bytes]:
    """Return the events of an answer, whose text starts at the code point `offset`."""
    turn = load_turn(get_answer(user_id, message_id))
    if turn.answer.status == MessageStatus.STREAMING:
        turn.answer.is_followed = True
    db.session.commit()
    return _generate_events(app, turn, offset)
