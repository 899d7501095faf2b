"""The client of `POST /chat/completions`."""

import base64
import json
from collections.abc import Generator, Iterator, Sequence
from typing import Literal, TypedDict

import requests

from octavo.providers.errors import ProviderError, ProviderRefusalError, is_refusal
from octavo.providers.http import READ_SIZE_BYTES, convert_network_errors, send_request
from octavo.providers.settings import ChatSettings
from octavo.providers.transport import AbortSignal
from octavo.schemas import remove_unstorable_characters

MAX_LINE_BYTES = 1024 * 1024
MAX_ANSWER_LENGTH = 200_000
DATA_PREFIX = b"data:"


class _ImageUrl(TypedDict):
    url: str


class _ImagePart(TypedDict):
    type: Literal["image_url"]
    image_url: _ImageUrl


class _TextPart(TypedDict):
    type: Literal["text"]
    text: str


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str | list[_TextPart | _ImagePart]


def create_multimodal_content(
    text: str, jpeg_images: Sequence[bytes]
) -> list[_TextPart | _ImagePart]:
    urls = [f"data:image/jpeg;base64,{base64.b64encode(image).decode()}" for image in jpeg_images]
    image_parts = [_ImagePart(type="image_url", image_url={"url": url}) for url in urls]
    return [_TextPart(type="text", text=text), *image_parts]


def stream_chat(
    settings: ChatSettings,
    messages: Sequence[ChatMessage],
    abort_signal: AbortSignal | None = None,
) -> Generator[str, None, None]:
    """Yield the answer in non-empty parts, each being all the text that arrived since the last.

    Text that precedes a failure is yielded before the ProviderError is raised.
    """
    body = {"model": settings.model, "messages": messages, "stream": True}
    if settings.send_store_false:
        body["store"] = False
    parser = _StreamParser()
    with send_request(
        settings, "POST", "/chat/completions", json=body, abort_signal=abort_signal
    ) as response:
        for lines in _read_lines(response):
            if text := parser.parse_lines(lines):
                yield text
            if parser.error:
                raise parser.error
            if parser.is_done:
                break
    if not parser.has_finish_reason:
        raise ProviderError("Chat stream ended without a finish reason")
    if parser.answer_length == 0:
        raise ProviderError("Chat stream holds no text")


def complete_chat(
    settings: ChatSettings,
    messages: Sequence[ChatMessage],
    abort_signal: AbortSignal | None = None,
) -> str:
    """Return the whole answer. It is streamed, so the read timeout applies between tokens."""
    return "".join(stream_chat(settings, messages, abort_signal))


def _read_lines(response: requests.Response) -> Iterator[list[bytes]]:
    """Yield the complete lines of each read. The rest can end inside a UTF-8 sequence."""
    incomplete_line = b""
    with convert_network_errors():
        while data := response.raw.read1(READ_SIZE_BYTES):
            lines, _, incomplete_line = (incomplete_line + data).rpartition(b"\n")
            if len(incomplete_line) > MAX_LINE_BYTES:
                raise ProviderError(f"Chat stream line exceeds {MAX_LINE_BYTES} bytes")
            yield lines.split(b"\n")
    yield [incomplete_line]


class _StreamParser:
    def __init__(self) -> None:
        self.answer_length = 0
        self.has_finish_reason = False
        self.is_done = False
        self.error: ProviderError | None = None

    def parse_lines(self, lines: list[bytes]) -> str:
        """Return the text in `lines` up to the first error, which is stored in `error`."""
        parts: list[str] = []
        try:
            for line in lines:
                if line.startswith(DATA_PREFIX):
                    parts.append(self._parse_event(line[len(DATA_PREFIX) :].strip()))
        except ProviderError as error:
            self.error = error
        except (ValueError, TypeError, AttributeError, LookupError):
            self.error = ProviderError("Chat stream holds a malformed event")
        text = remove_unstorable_characters("".join(parts))
        self.answer_length += len(text)
        if self.answer_length > MAX_ANSWER_LENGTH:
            self.error = ProviderError(f"Chat answer exceeds {MAX_ANSWER_LENGTH} characters")
        return text

    def _parse_event(self, data: bytes) -> str:
        if data == b"[DONE]":
            self.is_done = True
            return ""
        event = json.loads(data.decode(errors="replace"))
        if event.get("error"):
            error_class = ProviderRefusalError if is_refusal(event) else ProviderError
            raise error_class("Chat stream reported an error")
        if not event.get("choices"):
            return ""
        choice = event["choices"][0]
        delta = choice.get("delta") or {}
        finish_reason = choice.get("finish_reason")
        if delta.get("refusal") or finish_reason == "content_filter":
            raise ProviderRefusalError("Chat stream reported a refusal")
        if finish_reason == "error":
            raise ProviderError("Chat stream finished with finish_reason=error")
        if finish_reason:
            self.has_finish_reason = True
        content = delta.get("content") or ""
        if not isinstance(content, str):
            raise TypeError("delta.content must be a string")
        return content
