"""Relays a provider's stream to the client. It holds no database connection meanwhile."""

import logging
import time
from collections.abc import Iterator
from contextlib import closing

from flask import Flask

from octavo.chat import events
from octavo.chat.completion import Outcome, Turn, finish_turn
from octavo.chat.models import LEASE_DURATION, MessageStatus
from octavo.chat.prompts import Prompt, build_provider_messages
from octavo.chat.supervisor import ActiveAnswer, Supervisor
from octavo.error_handlers import OUTAGE_EXCEPTIONS
from octavo.errors import ApiError, ErrorCode
from octavo.providers.chat import ChatMessage, complete_chat, stream_chat
from octavo.providers.settings import ChatSettings
from octavo.retrieval.grounding import GroundingPlan

# After the first token, tokens are sent in batches: a wake-up per token triples the CPU time.
BATCH_INTERVAL_SECONDS = 0.12
FINISH_RETRY_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class AnswerRelay:
    """Produces the events of one turn. It runs after the request's context has ended."""

    def __init__(self, app: Flask, settings: ChatSettings, turn: Turn, prompt: Prompt) -> None:
        self._app = app
        self._settings = settings
        self._turn = turn
        self._prompt = prompt
        self._answer = ActiveAnswer(turn.answer.user_id, turn.answer.id)

    def generate_events(self, supervisor: Supervisor) -> Iterator[bytes]:
        error_code = None
        with supervisor.supervise(self._answer):
            yield events.encode_start(self._turn)
            try:
                if self._prompt.grounding:
                    yield from self._summarize_sections(self._prompt.grounding)
                yield from self._relay_text()
            except ApiError as error:
                error_code = error.code
                if not self._answer.abort_signal.is_aborted:
                    logger.warning("Answer %s failed: %s", self._answer.id, error)
            except OUTAGE_EXCEPTIONS as error:
                error_code = ErrorCode.SERVICE_UNAVAILABLE
                logger.error("Answer %s failed: %r", self._answer.id, error)
            yield from self._finish(self._build_outcome(error_code))

    def _request_completion(self, instructions: str, quoted_text: str) -> str:
        messages: list[ChatMessage] = [
            {"role": "system", "content": instructions},
            {"role": "user", "content": quoted_text},
        ]
        return complete_chat(self._settings, messages, self._answer.abort_signal)

    def _summarize_sections(self, grounding: GroundingPlan) -> Iterator[bytes]:
        with closing(grounding.summarize_sections(self._request_completion)) as steps:
            while not self._answer.abort_signal.is_aborted:
                # A context must not stay pushed across a yield.
                with self._app.app_context():
                    progress = next(steps, None)
                if progress is None:
                    return
                self._answer.completed_section_count = progress.completed_count
                self._answer.section_count = progress.total_count
                yield events.encode_progress(progress.completed_count, progress.total_count)

    def _relay_text(self) -> Iterator[bytes]:
        abort_signal = self._answer.abort_signal
        if abort_signal.is_aborted:
            return
        with self._app.app_context():
            messages = build_provider_messages(self._prompt)
        with closing(stream_chat(self._settings, messages, abort_signal)) as parts:
            for text in parts:
                self._answer.text += text
                yield events.encode_delta(text)
                time.sleep(BATCH_INTERVAL_SECONDS)
                if abort_signal.is_aborted:
                    return

    def _build_outcome(self, error_code: ErrorCode | None) -> Outcome:
        status = MessageStatus.FAILED if error_code else MessageStatus.DONE
        if self._answer.is_timed_out:
            status, error_code = MessageStatus.FAILED, ErrorCode.TIMEOUT
        elif self._answer.abort_signal.is_aborted:
            status, error_code = MessageStatus.STOPPED, None
        return Outcome(status, self._answer.text, error_code, self._prompt.grounding)

    def _finish(self, outcome: Outcome) -> Iterator[bytes]:
        """Store the outcome, waiting for a restarting database as long as the lease lasts."""
        deadline = time.monotonic() + LEASE_DURATION.total_seconds()
        while time.monotonic() < deadline:
            try:
                with self._app.app_context():
                    conversation, answer = finish_turn(self._turn, outcome)
            except ApiError:
                # The answer or its account was deleted.
                return
            except OUTAGE_EXCEPTIONS as error:
                logger.error("Storing answer %s failed: %r", self._answer.id, error)
                time.sleep(FINISH_RETRY_INTERVAL_SECONDS)
            else:
                yield events.encode_end(conversation, answer)
                return
