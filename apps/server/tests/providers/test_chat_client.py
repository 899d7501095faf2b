import asyncio
import json
import threading

import pytest
from aiohttp import web

from dev.stand_in.chat import encode_chunk
from octavo.providers import transport
from octavo.providers.chat import complete_chat, stream_chat
from octavo.providers.errors import ProviderError, ProviderRefusalError

MESSAGES = [{"role": "user", "content": "Hello"}]
TEXT_CHUNK = encode_chunk({"content": "Grüße 👋"})
STOP_CHUNK = encode_chunk({}, "stop")
DONE = b"data: [DONE]\n\n"


def encode_error(**error):
    return f"data: {json.dumps({'error': error})}\n\n".encode()


def create_handler(*writes):
    async def write_stream(request):
        response = web.StreamResponse()
        await response.prepare(request)
        for data in writes:
            await response.write(data)
            await asyncio.sleep(0.001)
        return response

    return write_stream


def test_stream_split_at_every_byte_is_decoded(serve_provider):
    single_bytes = [bytes([byte]) for byte in TEXT_CHUNK + STOP_CHUNK + DONE]

    assert complete_chat(serve_provider(create_handler(*single_bytes)), MESSAGES) == "Grüße 👋"


@pytest.mark.parametrize(
    "ignored_data",
    [
        b": keep-alive\r\n\r\n",
        b'data: {"choices": [], "usage": {}}\n\n',
        b'data:{"choices": [{"delta": {"content": null, "reasoning": "Hmm"}}]}\r\n\r\n',
        b'data: {"choices": [{"delta": {"content": "\\u0000\\ud800"}}]}\n\n',
    ],
)
def test_data_without_text_is_ignored(serve_provider, ignored_data):
    settings = serve_provider(create_handler(ignored_data, TEXT_CHUNK, STOP_CHUNK, DONE))

    assert complete_chat(settings, MESSAGES) == "Grüße 👋"


@pytest.mark.parametrize(
    ("ending", "expected_error"),
    [
        (b"", ProviderError),
        (DONE, ProviderError),
        (b"data: {broken\n\n" + STOP_CHUNK, ProviderError),
        (b"data: [1]\n\n" + STOP_CHUNK, ProviderError),
        (encode_error(code=502) + DONE, ProviderError),
        (encode_chunk({}, "error") + DONE, ProviderError),
        (encode_chunk({}, "content_filter") + DONE, ProviderRefusalError),
        (encode_chunk({"refusal": "No"}) + STOP_CHUNK, ProviderRefusalError),
        (encode_error(code=403, metadata={"error_type": "refusal"}), ProviderRefusalError),
    ],
)
def test_text_is_yielded_before_failure_is_raised(serve_provider, ending, expected_error):
    parts = stream_chat(serve_provider(create_handler(TEXT_CHUNK + ending)), MESSAGES)

    assert next(parts) == "Grüße 👋"
    with pytest.raises(ProviderError) as error:
        next(parts)
    assert error.type is expected_error


def test_answer_without_text_is_an_error(serve_provider):
    with pytest.raises(ProviderError, match="no text"):
        complete_chat(serve_provider(create_handler(STOP_CHUNK, DONE)), MESSAGES)


@pytest.mark.parametrize("is_tls", [False, True])
def test_read_returns_all_arrived_tokens_without_waiting_for_more(
    serve_provider, tls_options, is_tls
):
    is_first_read, is_written = threading.Event(), threading.Event()

    async def write_stream(request):
        response = web.StreamResponse()
        await response.prepare(request)
        await response.write(encode_chunk({"content": "first"}))
        await asyncio.to_thread(is_first_read.wait)
        for _ in range(8):
            await response.write(encode_chunk({"content": "x"}))
        is_written.set()
        await asyncio.Event().wait()

    parts = stream_chat(serve_provider(write_stream, **(tls_options if is_tls else {})), MESSAGES)
    next(parts)
    is_first_read.set()
    is_written.wait()

    assert next(parts) == "x" * 8


def test_untrusted_certificate_is_refused(serve_provider, tls_options):
    handler = create_handler(TEXT_CHUNK, STOP_CHUNK, DONE)
    settings = serve_provider(handler, tls_options["ssl_context"], max_attempt_count=1)

    with pytest.raises(ProviderError, match="SSLError"):
        complete_chat(settings, MESSAGES)


def test_abort_interrupts_stalled_tls_read(serve_provider, tls_options):
    async def write_stream(request):
        await create_handler(TEXT_CHUNK)(request)
        await asyncio.Event().wait()

    abort_signal = transport.AbortSignal()
    parts = stream_chat(serve_provider(write_stream, **tls_options), MESSAGES, abort_signal)
    next(parts)

    threading.Timer(0.05, abort_signal.abort).start()

    with pytest.raises(ProviderError, match="connection failed"):
        next(parts)


def test_consecutive_answers_reuse_connection(serve_provider):
    client_addresses = set()

    async def write_stream(request):
        client_addresses.add(request.transport.get_extra_info("peername"))
        response = web.StreamResponse()
        await response.prepare(request)
        await response.write_eof(TEXT_CHUNK + STOP_CHUNK + DONE)
        return response

    settings = serve_provider(write_stream)
    complete_chat(settings, MESSAGES)
    complete_chat(settings, MESSAGES)

    assert len(client_addresses) == 1


def test_store_parameter_can_be_omitted(settings, stand_in):
    complete_chat(settings.chat.model_copy(update={"send_store_false": False}), MESSAGES)

    assert "store" not in stand_in.list_requests()[0]["body"]
