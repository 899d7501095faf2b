"""A client that retries as the app does, and records what the server acknowledged."""

import json
import time
from contextlib import suppress
from dataclasses import dataclass, field
from itertools import cycle
from uuid import UUID

import requests

REQUEST_TIMEOUT_SECONDS = 45
RETRY_TIMEOUT_SECONDS = 60
RETRY_INTERVAL_SECONDS = 0.5


@dataclass
class Ledger:
    """What the clients of one account were told. The database is compared with it afterwards."""

    # The request body of each acknowledged question, by message ID.
    questions: dict = field(default_factory=dict)
    # The message of each `end` event, by message ID.
    answers: dict = field(default_factory=dict)
    deleted_message_ids: set = field(default_factory=set)
    job_ids: set = field(default_factory=set)
    photo_ids: set = field(default_factory=set)
    narrated_answer_ids: set = field(default_factory=set)
    dictated_texts: list = field(default_factory=list)


def is_delivered(answer):
    return answer["status"] != "failed" and bool(answer["content"].strip())


def read_events(response):
    """Yield the events that arrive before the stream ends or its connection fails."""
    with response, suppress(requests.RequestException):
        for line in response.iter_lines(chunk_size=None):
            if line.startswith(b"data: "):
                yield json.loads(line.removeprefix(b"data: "))


class Client:
    """Runs one operation. Consecutive requests go to different API processes."""

    def __init__(self, account, ledger, api_urls, random):
        self.account, self.ledger, self.random = account, ledger, random
        self._api_urls = cycle(random.sample(api_urls, len(api_urls)))

    def create_id(self):
        return str(UUID(int=self.random.getrandbits(128), version=4))

    def send_once(self, method, path, allowed_codes=(), **options):
        """Return the response, or None after a connection failure or a 503."""
        try:
            response = requests.request(
                method,
                next(self._api_urls) + path,
                headers=self.account.headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
                **options,
            )
        except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            return None
        if response.status_code == 503:
            assert "Retry-After" in response.headers, f"{method} {path}: 503 without Retry-After"
            return None
        assert response.ok or response.json()["code"] in allowed_codes, (
            f"{method} {path}: {response.status_code} {response.text}"
        )
        return response

    def send(self, method, path, **options):
        """Repeat the same request until it is answered."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while (response := self.send_once(method, path, **options)) is None:
            assert time.monotonic() < deadline, f"{method} {path} was never answered"
            time.sleep(RETRY_INTERVAL_SECONDS)
        return response

    def stream_answer(self, path, body, on_first_delta=None):
        """Return the final answer. `on_first_delta` returns True to drop the connection."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        answer_id, text = None, ""
        while time.monotonic() < deadline:
            if answer_id is None:
                response = self.send("POST", path, json=body, stream=True)
            else:
                resume_path = f"/messages/{answer_id}/stream?offset={len(text)}"
                response = self.send("GET", resume_path, stream=True)
            for event in read_events(response):
                if event["type"] == "start":
                    answer_id = event["messageId"]
                    if "content" in body:
                        self.ledger.questions[body["messageId"]] = body
                elif event["type"] == "delta":
                    is_first_delta, text = not text, text + event["text"]
                    if is_first_delta and on_first_delta and on_first_delta(answer_id):
                        break
                elif event["type"] == "end":
                    answer = self.ledger.answers[answer_id] = event["message"]
                    is_complete = answer["status"] != "done" or answer["content"] == text
                    assert is_complete, f"the deltas of answer_id={answer_id} differ from its text"
                    return answer
            time.sleep(RETRY_INTERVAL_SECONDS)
        raise AssertionError(f"answer_id={answer_id} never ended")
