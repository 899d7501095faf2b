import asyncio
from io import BytesIO

import pytest
from aiohttp import web
from pydantic import ValidationError

from octavo.providers.errors import ProviderError, ProviderTimeoutError
from octavo.providers.http import download_file, request_json
from octavo.providers.retry import get_retry_delay_seconds
from octavo.providers.settings import ProviderSettings


class RecordingHandler:
    """Answers every request alike, and keeps the requests."""

    def __init__(self, status=200, payload=None, headers=None):
        self.requests = []
        self._options = {"status": status, "headers": {"retry-after-ms": "0"} | (headers or {})}
        self._payload = payload or {}

    async def respond(self, request):
        self.requests.append(request)
        return web.json_response(self._payload, **self._options)


@pytest.mark.parametrize(
    ("handler", "expected_attempt_count"),
    [
        *((RecordingHandler(status), 3) for status in (408, 409, 429, 500, 503)),
        *((RecordingHandler(status), 1) for status in (302, 400, 401, 402)),
        (RecordingHandler(429, {"error": {"type": "insufficient_quota"}}), 1),
        (RecordingHandler(429, headers={"retry-after-ms": "60000"}), 1),
    ],
)
def test_only_transient_failures_are_retried(serve_provider, handler, expected_attempt_count):
    with pytest.raises(ProviderError) as error:
        request_json(serve_provider(handler.respond), "POST", "/work", json={})

    assert (error.value.status, len(handler.requests)) == (502, expected_attempt_count)


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({"retry-after-ms": "1500", "retry-after": "9"}, 1.5),
        ({"retry-after-ms": "soon", "retry-after": "9"}, 9),
        ({"retry-after": "Wed, 21 Oct 2015 07:28:00 GMT"}, 0),
    ],
)
def test_retry_delay_follows_headers(headers, expected_seconds):
    assert get_retry_delay_seconds(headers, attempt_index=0) == expected_seconds


def test_silent_provider_times_out(serve_provider):
    async def wait_forever(_request):
        await asyncio.Event().wait()

    with pytest.raises(ProviderTimeoutError):
        request_json(serve_provider(wait_forever, read_timeout_seconds=0.05), "GET", "/work")


def test_cookies_are_not_sent_back(serve_provider):
    handler = RecordingHandler(headers={"Set-Cookie": "session=1"})
    settings = serve_provider(handler.respond)

    request_json(settings, "GET", "/work")
    request_json(settings, "GET", "/work")

    assert "Cookie" not in handler.requests[1].headers


def test_download_sends_key_only_to_provider_origin(serve_provider):
    file_host = RecordingHandler()
    location = serve_provider(file_host.respond).base_url
    provider = RecordingHandler(302, headers={"Location": location})
    output_file = BytesIO()

    download_file(serve_provider(provider.respond), "content", output_file, max_bytes=10)

    assert output_file.getvalue() == b"{}"
    assert provider.requests[0].headers["Authorization"] == "Bearer key"
    assert "Authorization" not in file_host.requests[0].headers


def test_download_past_size_limit_fails(serve_provider):
    settings = serve_provider(RecordingHandler().respond)

    with pytest.raises(ProviderError, match="max_bytes=1"):
        download_file(settings, "content", BytesIO(), max_bytes=1)


def test_redirect_loop_fails(serve_provider):
    settings = serve_provider(RecordingHandler(302, headers={"Location": "content"}).respond)

    with pytest.raises(ProviderError, match="redirects"):
        download_file(settings, "content", BytesIO(), max_bytes=10)


def test_remote_provider_without_tls_is_refused():
    with pytest.raises(ValidationError, match="must use https"):
        ProviderSettings(base_url="http://provider.invalid/v1", api_key="key", model="model")
