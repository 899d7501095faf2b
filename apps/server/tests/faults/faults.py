"""The faults. Each takes the `Cluster` and returns once the fault has ended."""

import time
from functools import partial
from uuid import uuid4

import requests

from dev.stack.processes import START_TIMEOUT_SECONDS
from tests.faults.client import REQUEST_TIMEOUT_SECONDS, read_events
from tests.support.chat import QUESTION, get_expected_answer

OUTAGE_SECONDS = 3
PROVIDER_DELAY_SECONDS = 2
DRAINED_STREAM_COUNT = 10


def accumulate_work(cluster):
    """Slow the provider, so that the next fault interrupts requests and jobs that wait for it."""
    cluster.stand_in.configure_faults(delay_ms=PROVIDER_DELAY_SECONDS * 1000)
    time.sleep(PROVIDER_DELAY_SECONDS)
    cluster.stand_in.configure_faults()


def kill_process(name, cluster):
    accumulate_work(cluster)
    cluster.stack.processes.kill_process(name)
    cluster.start_processes(name)


def restart_server(name, cluster):
    server = getattr(cluster, name)
    accumulate_work(cluster)
    server.crash()
    time.sleep(OUTAGE_SECONDS)
    server.start()


def cut_storage(cluster):
    accumulate_work(cluster)
    cluster.set_storage_availability(False)
    time.sleep(OUTAGE_SECONDS)
    cluster.set_storage_availability(True)


def fail_provider(failure_mode, cluster):
    cluster.stand_in.configure_faults(failure_mode=failure_mode)
    time.sleep(OUTAGE_SECONDS)
    cluster.stand_in.configure_faults()


def _open_stream(url, account):
    body = {"conversationId": str(uuid4()), "messageId": str(uuid4()), "content": QUESTION}
    options = {"headers": account.headers, "stream": True, "timeout": REQUEST_TIMEOUT_SECONDS}
    events = read_events(requests.post(f"{url}/chat", json=body, **options))
    assert next(events)["type"] == "start"
    return events


def terminate_api(name, cluster):
    """Send SIGTERM. Each running stream must finish on its original connection."""
    [account] = cluster.stack.create_accounts(1)
    process = cluster.stack.processes.processes[name]
    cluster.stand_in.configure_faults(delay_ms=PROVIDER_DELAY_SECONDS * 1000)
    streams = [_open_stream(cluster.api_urls[name], account) for _ in range(DRAINED_STREAM_COUNT)]
    process.terminate()
    cluster.stand_in.configure_faults()
    answers = [event["message"] for events in streams for event in events if "message" in event]
    exit_code = process.wait(START_TIMEOUT_SECONDS)
    cluster.start_processes(name)

    outcomes = [(answer["status"], answer["content"]) for answer in answers]
    finished_count = outcomes.count(("done", get_expected_answer()))
    assert (finished_count, exit_code) == (DRAINED_STREAM_COUNT, 0), (
        f"finished_count={finished_count} of {DRAINED_STREAM_COUNT}, exit_code={exit_code}"
    )


FAULTS_BY_NAME = {
    "SIGKILL to the default worker": partial(kill_process, "default worker"),
    "SIGKILL to the slow worker": partial(kill_process, "slow worker"),
    "SIGKILL to an API process": partial(kill_process, "api 1"),
    "SIGTERM to an API process": partial(terminate_api, "api 2"),
    "Redis restarts empty": partial(restart_server, "redis"),
    "PostgreSQL crashes and restarts": partial(restart_server, "postgresql"),
    "Storage is unavailable": cut_storage,
    "The provider answers 429": partial(fail_provider, "rate_limit"),
    "The provider answers 500": partial(fail_provider, "error"),
    "The provider answers garbage": partial(fail_provider, "garbage"),
    "The provider hangs": partial(fail_provider, "timeout"),
    "The provider disconnects": partial(fail_provider, "disconnect"),
}
