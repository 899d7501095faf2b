"""Sends chat messages and reads their event streams."""

import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from dev.stand_in.general_answers import write_general_answer

QUESTION = "Why is the sky blue?"


class AnswerStream:
    """The events of one response. The server produces them only as far as they are read."""

    def __init__(self, response):
        assert response.status_code == 200, response.text
        self.response = response
        self.events = []
        self._chunks = iter(response.response)
        self.start = self.read_until("start")

    def read_until(self, event_type):
        for chunk in self._chunks:
            if chunk.startswith(b"event:"):
                self.events.append(json.loads(chunk.partition(b"\ndata: ")[2]))
                if self.events[-1]["type"] == event_type:
                    return self.events[-1]
        return None

    def read_to_end(self):
        self.read_until(None)
        return self

    def read_in_background(self):
        """Return a future of `read_to_end`."""
        return ThreadPoolExecutor(1).submit(self.read_to_end)

    @property
    def answer_id(self):
        return self.start["messageId"]

    @property
    def conversation_id(self):
        return self.start["conversation"]["id"]

    @property
    def text(self):
        return "".join(event["text"] for event in self.events if event["type"] == "delta")

    @property
    def answer(self):
        return self.events[-1]["message"]

    @property
    def conversation(self):
        return self.events[-1]["conversation"]


def post_message(account, content=QUESTION, **fields):
    body = {"conversationId": str(uuid4()), "messageId": str(uuid4()), "content": content}
    return account.client.post("/chat", json=body | fields)


def send_message(account, content=QUESTION, **fields):
    return AnswerStream(post_message(account, content, **fields)).read_to_end()


def start_slow_answer(account, stand_in, **fields):
    """Return a stream that has received its first token, and whose next takes a minute."""
    stand_in.configure_faults(token_interval_ms=60_000)
    stream = AnswerStream(post_message(account, **fields))
    stream.read_until("delta")
    stand_in.configure_faults()
    return stream


def post_regeneration(account, answer_id, new_id=None):
    body = {"messageId": str(new_id or uuid4())}
    return account.client.post(f"/messages/{answer_id}/regenerate", json=body)


def regenerate_answer(account, answer_id, new_id=None):
    return AnswerStream(post_regeneration(account, answer_id, new_id)).read_to_end()


def list_messages(account, conversation_id):
    """Return the newest page, oldest first."""
    response = account.client.get(f"/conversations/{conversation_id}/messages")
    assert response.status_code == 200, response.text
    return response.json["items"][::-1]


def get_provider_messages(stand_in):
    """Return the `messages` of the last chat request."""
    return stand_in.list_requests("/chat")[0]["body"]["messages"]


def get_expected_answer(question=QUESTION):
    return write_general_answer(question)
