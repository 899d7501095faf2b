"""Starts the production processes, with real S3 and SMTP servers, and uses them as the app does."""

import re
import uuid

import pytest
import requests

from dev.stack.environment import create_temporary_environment
from dev.stack.processes import ProcessGroup, find_free_port
from tests.production.environment import build_production_environment
from tests.support.assertions import wait_until
from tests.support.smtp import serve_smtp

pytestmark = pytest.mark.integration

EMAIL = "name@example.com"
JOB_TIMEOUT_SECONDS = 120


class ApiClient(requests.Session):
    def __init__(self, base_url):
        super().__init__()
        self._base_url = base_url

    def request(self, method, path, **options):
        response = super().request(method, f"{self._base_url}{path}", **options)
        response.raise_for_status()
        return response


def sign_in(api, inbox):
    api.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.messages[0].get_content())[0]
    token = api.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["token"]
    api.headers["Authorization"] = f"Bearer {token}"
    api.patch("/me", json={"hasAiConsent": True})


@pytest.fixture(scope="module")
def api(stand_in_client, s3_settings):
    """A client that signed in by mail."""
    port = find_free_port()
    with create_temporary_environment() as base_environment, serve_smtp() as inbox:
        base_environment["STAND_IN_URL"] = stand_in_client.url
        environment = build_production_environment(base_environment, s3_settings, inbox.port)
        with ProcessGroup(environment) as group, ApiClient(f"http://127.0.0.1:{port}") as api:
            group.run_module("migration", ["flask", "--app", "octavo.wsgi", "db", "upgrade"])
            group.start_module("api", ["gunicorn", "octavo.wsgi:app", f"--bind=127.0.0.1:{port}"])
            group.start_module("worker", ["celery", "--app", "octavo.worker", "worker", "-c", "1"])
            group.wait_until_listening(f"http://127.0.0.1:{port}/ready")
            sign_in(api, inbox)
            yield api


def test_chat_streams_an_answer(api):
    ids = {"conversationId": str(uuid.uuid4()), "messageId": str(uuid.uuid4())}

    api.post("/chat", json=ids | {"content": "Hello"})

    answer = api.get(f"/conversations/{ids['conversationId']}/messages").json()["items"][0]
    assert (answer["role"], answer["status"]) == ("assistant", "done")


def test_image_job_ends_in_a_downloadable_file(api):
    job_input = {"prompt": "red kite over hills", "aspectRatio": "1:1"}
    job = api.post("/jobs", json={"id": str(uuid.uuid4()), "type": "image", "input": job_input})

    result_id = wait_until(
        lambda: api.get(f"/jobs/{job.json()['id']}").json()["resultId"], JOB_TIMEOUT_SECONDS
    )

    item = api.get(f"/media/{result_id}").json()
    assert requests.get(item["remoteUrl"]).headers["Content-Type"] == item["mimeType"]
