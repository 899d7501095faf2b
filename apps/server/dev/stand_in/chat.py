import asyncio
import json
import re
from collections.abc import Callable

from aiohttp import web
from pydantic import ValidationError

from dev.stand_in.faults import apply_faults, drop_connection
from dev.stand_in.general_answers import write_general_answer
from dev.stand_in.music import write_song_answer
from dev.stand_in.passage_answers import write_passage_answer
from dev.stand_in.photo_answers import write_photo_answer
from dev.stand_in.prompt import ChatPrompt
from dev.stand_in.protocol import create_error, read_json_body, require
from dev.stand_in.state import get_state

# Each writer returns None for a prompt that is not of its kind. The first answer is used.
ANSWER_WRITERS: list[Callable[[ChatPrompt], str | None]] = [
    write_passage_answer,
    write_photo_answer,
    write_song_answer,
]
TOKEN_PATTERN = re.compile(r"\s*\S{1,8}|\s+")

routes = web.RouteTableDef()


def write_answer(prompt: ChatPrompt) -> str:
    answers = (write(prompt) for write in ANSWER_WRITERS)
    return next(filter(None, answers), None) or write_general_answer(prompt.last_text)


def _read_prompt(body: dict[str, object]) -> ChatPrompt:
    require(body.get("model"), "model is required")
    require(body.get("stream") is True, "stream must be true")
    try:
        prompt = ChatPrompt.model_validate(body)
    except ValidationError as error:
        raise create_error(web.HTTPBadRequest, "invalid_request_error", str(error)) from error
    require(prompt.messages[-1].role == "user", "The last message must have the role user")
    return prompt


def _encode_event(payload: dict[str, object]) -> bytes:
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n".encode()


def encode_chunk(delta: dict[str, str], finish_reason: str | None = None) -> bytes:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return _encode_event({"object": "chat.completion.chunk", "choices": [choice]})


async def _write_token(response: web.StreamResponse, token: str) -> None:
    event = encode_chunk({"content": token})
    # End a write inside a UTF-8 sequence, as a network can.
    if lead_byte := re.search(rb"[\xc2-\xf4]", event):
        await response.write(event[: lead_byte.end()])
        event = event[lead_byte.end() :]
    await response.write(event)


@routes.post("/v1/chat/completions")
async def create_chat_completion(request: web.Request) -> web.StreamResponse:
    prompt = _read_prompt(await read_json_body(request))
    failure_mode = await apply_faults(request, custom_modes=("refusal", "error", "disconnect"))
    tokens = TOKEN_PATTERN.findall(write_answer(prompt))
    if failure_mode:
        tokens = [] if failure_mode == "refusal" else tokens[: len(tokens) // 3]
    state = get_state(request)
    interval_ms = state.fault_config.token_interval_ms
    if interval_ms is None:
        interval_ms = state.token_interval_ms

    response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
    await response.prepare(request)
    await response.write(b": keep-alive\n\n" + encode_chunk({"role": "assistant"}))
    for token in tokens:
        await _write_token(response, token)
        await asyncio.sleep(interval_ms / 1000)

    if failure_mode == "disconnect":
        drop_connection(request)
        return response
    if failure_mode == "error":
        ending = _encode_event({"error": {"code": 500, "message": "Injected failure"}})
    else:
        ending = encode_chunk({}, "content_filter" if failure_mode else "stop")
    usage = _encode_event({"choices": [], "usage": {"completion_tokens": len(tokens)}})
    await response.write_eof(ending + usage + b"data: [DONE]\n\n")
    return response
