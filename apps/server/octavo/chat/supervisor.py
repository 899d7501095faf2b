"""One thread per process that checkpoints answers, renews their leases and reads stop flags."""

import logging
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from flask import Flask
from sqlalchemy import Connection, text
from sqlalchemy.exc import SQLAlchemyError

from octavo.chat.models import LEASE_DURATION
from octavo.database import db
from octavo.providers.transport import AbortSignal

POLL_INTERVAL_SECONDS = 0.2
# An answer that a resumed stream follows is checkpointed at every poll.
CHECKPOINT_INTERVAL_SECONDS = 1
MAX_ANSWER_SECONDS = 600

logger = logging.getLogger(__name__)

_SELECT_FLAGS = text("""
    SELECT index, is_stop_requested OR status IS DISTINCT FROM 'streaming', is_followed
    FROM unnest(CAST(:user_ids AS uuid[]), CAST(:ids AS uuid[]))
        WITH ORDINALITY AS streams(user_id, id, index)
    LEFT JOIN messages USING (user_id, id)
    WHERE is_stop_requested OR is_followed OR status IS DISTINCT FROM 'streaming'
""")
# SKIP LOCKED: this statement spans users, so waiting for a row could deadlock with their writes.
_UPDATE_CHECKPOINTS = text("""
    WITH checkpoints AS (
        SELECT streams.*
        FROM unnest(
            CAST(:user_ids AS uuid[]), CAST(:ids AS uuid[]), :texts, :completed_counts, :counts
        ) AS streams(user_id, id, content, completed_section_count, section_count)
        JOIN messages USING (user_id, id)
        WHERE status = 'streaming'
        FOR NO KEY UPDATE OF messages SKIP LOCKED
    )
    UPDATE messages SET
        content = checkpoints.content,
        completed_section_count = checkpoints.completed_section_count,
        section_count = checkpoints.section_count,
        lease_expires_at = now() + :lease_duration
    FROM checkpoints
    WHERE messages.user_id = checkpoints.user_id AND messages.id = checkpoints.id
""")


@dataclass(eq=False)
class ActiveAnswer:
    """The state that a relaying thread shares with the supervisor."""

    user_id: UUID
    id: UUID
    text: str = ""
    completed_section_count: int = 0
    section_count: int = 0
    is_followed: bool = False
    is_timed_out: bool = False
    abort_signal: AbortSignal = field(default_factory=AbortSignal)
    start_time: float = field(default_factory=time.monotonic)
    checkpoint_time: float = field(default_factory=time.monotonic)


def _build_keys(answers: list[ActiveAnswer]) -> dict[str, str]:
    # One array literal costs far less CPU than a parameter per element.
    return {
        "user_ids": "{" + ",".join(answer.user_id.hex for answer in answers) + "}",
        "ids": "{" + ",".join(answer.id.hex for answer in answers) + "}",
    }


def _read_flags(connection: Connection, answers: list[ActiveAnswer]) -> None:
    for index, should_stop, is_followed in connection.execute(_SELECT_FLAGS, _build_keys(answers)):
        answers[index - 1].is_followed = bool(is_followed)
        if should_stop:
            answers[index - 1].abort_signal.abort()


def _write_checkpoints(connection: Connection, answers: list[ActiveAnswer]) -> None:
    now = time.monotonic()
    due_answers = [
        answer
        for answer in answers
        if answer.is_followed or now - answer.checkpoint_time >= CHECKPOINT_INTERVAL_SECONDS
    ]
    if not due_answers:
        return
    parameters = {
        "texts": [answer.text for answer in due_answers],
        "completed_counts": [answer.completed_section_count for answer in due_answers],
        "counts": [answer.section_count for answer in due_answers],
        "lease_duration": LEASE_DURATION,
    }
    connection.execute(_UPDATE_CHECKPOINTS, parameters | _build_keys(due_answers))
    for answer in due_answers:
        answer.checkpoint_time = now


class Supervisor:
    """Its thread runs only while the process relays an answer."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._answers: set[ActiveAnswer] = set()
        self._lock = threading.Lock()
        self._is_running = False

    @contextmanager
    def supervise(self, answer: ActiveAnswer) -> Iterator[None]:
        with self._lock:
            self._answers.add(answer)
            if not self._is_running:
                threading.Thread(target=self._run, name="chat-supervisor", daemon=True).start()
                self._is_running = True
        try:
            yield
        finally:
            with self._lock:
                self._answers.discard(answer)

    def _wait_for_poll(self) -> list[ActiveAnswer]:
        """Return the answers of the next poll. An empty result ends the thread."""
        time.sleep(POLL_INTERVAL_SECONDS)
        with self._lock:
            for answer in list(self._answers):
                if time.monotonic() - answer.start_time > MAX_ANSWER_SECONDS:
                    # If its thread is blocked on the client, the lease expires instead.
                    self._answers.remove(answer)
                    answer.is_timed_out = True
                    answer.abort_signal.abort()
            self._is_running = bool(self._answers)
            return list(self._answers)

    def _run(self) -> None:
        with self._app.app_context():
            engine = db.engine.execution_options(isolation_level="AUTOCOMMIT")
        while answers := self._wait_for_poll():
            try:
                with engine.connect() as connection:
                    _read_flags(connection, answers)
                    _write_checkpoints(connection, answers)
            except SQLAlchemyError as error:
                logger.error("Checkpoint of %d answers failed: %r", len(answers), error)
