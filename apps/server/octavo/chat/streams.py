"""Builds the streaming responses of one process, within its capacity."""

import threading
from collections import deque
from collections.abc import Callable, Iterator
from uuid import UUID

from flask import Flask, Response, current_app

from octavo.accounts.auth import require_ai_consent
from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.chat.completion import Turn
from octavo.chat.follower import follow_answer
from octavo.chat.prompts import Prompt
from octavo.chat.relay import AnswerRelay
from octavo.chat.supervisor import Supervisor
from octavo.chat.turns import RepeatedRequestError
from octavo.errors import ApiError, ErrorCode
from octavo.services import get_settings

OVERLOAD_RETRY_AFTER_SECONDS = 1


class AnswerStreams:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._supervisor = Supervisor(app)
        with app.app_context():
            # Gunicorn queues silently once every thread is busy, so the limit is enforced here.
            self._slots = threading.BoundedSemaphore(get_settings().max_chat_stream_count)

    def start_answer(
        self, user: User, message_id: UUID, begin_turn: Callable[[], tuple[Turn, Prompt]]
    ) -> Response:
        """Stream a new answer, or the one that an earlier request with `message_id` began."""
        require_ai_consent(user)
        settings = require_capability(get_settings().chat)

        def create_events() -> Iterator[bytes]:
            return AnswerRelay(self._app, settings, *begin_turn()).generate_events(self._supervisor)

        try:
            return self._stream_events(create_events, must_complete=True)
        except RepeatedRequestError:
            return self.resume_answer(user, message_id, offset=0)

    def resume_answer(self, user: User, message_id: UUID, offset: int) -> Response:
        return self._stream_events(
            lambda: follow_answer(self._app, user.id, message_id, offset), must_complete=False
        )

    def _stream_events(
        self, create_events: Callable[[], Iterator[bytes]], *, must_complete: bool
    ) -> Response:
        if not self._slots.acquire(blocking=False):
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                "This process is at max_chat_stream_count",
                retry_after_seconds=OVERLOAD_RETRY_AFTER_SECONDS,
            )
        body = self._generate_body(create_events, must_complete)
        # Errors are raised here, before the headers. Once started, the generator releases its slot
        # however the response ends.
        next(body)
        return Response(
            body,
            mimetype="text/event-stream",
            # Turns off response buffering in nginx.
            headers={"X-Accel-Buffering": "no"},
            # The events are bytes already, so Werkzeug need not wrap the iterator.
            direct_passthrough=True,
        )

    def _generate_body(
        self, create_events: Callable[[], Iterator[bytes]], must_complete: bool
    ) -> Iterator[bytes]:
        try:
            events = create_events()
            try:
                yield b""
                # `yield from` would close `events` when the client disconnects.
                while event := next(events, None):
                    yield event
            except GeneratorExit:
                if must_complete:
                    # The answer runs to its end, so that the app can resume it.
                    deque(events, maxlen=0)
        finally:
            self._slots.release()


def init_answer_streams(app: Flask) -> None:
    app.extensions["answer_streams"] = AnswerStreams(app)


def get_answer_streams() -> AnswerStreams:
    return current_app.extensions["answer_streams"]
