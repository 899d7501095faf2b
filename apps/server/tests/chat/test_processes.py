"""Behavior that depends on Gunicorn and on real sockets."""

from uuid import uuid4

import pytest
import requests

from dev.stack.commands import build_api_command
from dev.stack.processes import ProcessGroup, find_free_port
from tests.support.assertions import wait_until
from tests.support.chat import QUESTION, get_expected_answer, list_messages


@pytest.fixture
def api_process(environment):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with ProcessGroup(environment) as processes:
        process = processes.start_module("api", build_api_command(port))
        processes.wait_until_listening(url)
        yield process, url


def test_sigterm_lets_connected_and_disconnected_answers_finish(account, stand_in, api_process):
    process, url = api_process
    stand_in.configure_faults(token_interval_ms=20)
    conversation_ids = [str(uuid4()), str(uuid4())]
    connected, disconnected = (
        requests.post(
            f"{url}/chat",
            headers={"Authorization": f"Bearer {account.token}"},
            json={"conversationId": id, "messageId": str(uuid4()), "content": QUESTION},
            stream=True,
        )
        for id in conversation_ids
    )

    disconnected.close()
    process.terminate()

    assert b"event: end" in connected.content
    connected.close()
    wait_until(lambda: process.poll() == 0)
    for conversation_id in conversation_ids:
        answer = list_messages(account, conversation_id)[-1]
        assert (answer["status"], answer["content"]) == ("done", get_expected_answer())
