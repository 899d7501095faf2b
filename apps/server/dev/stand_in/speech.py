import asyncio

import numpy as np
from aiohttp import web
from numpy.typing import NDArray

from dev.stand_in.audio import SAMPLE_RATE, encode_mp3
from dev.stand_in.faults import apply_faults
from dev.stand_in.music import create_song
from dev.stand_in.prompt import hash_text
from dev.stand_in.protocol import read_json_body, require

MAX_INPUT_LENGTH = 4096
SECONDS_PER_CHARACTER = 0.04

routes = web.RouteTableDef()


def _synthesize_word(word: str, base_frequency: float) -> NDArray[np.floating]:
    time = np.arange(int((len(word) + 1) * SECONDS_PER_CHARACTER * SAMPLE_RATE)) / SAMPLE_RATE
    frequency = base_frequency * 2 ** (hash_text(word) % 5 / 12)
    tone = sum(np.sin(2 * np.pi * frequency * order * time) / order**2 for order in (1, 2, 3))
    return 0.25 * tone * np.sin(np.pi * time / time[-1])


def synthesize_humming(text: str, voice: str) -> bytes:
    """Return one hummed tone per word, at a pitch that depends on `voice`."""
    base_frequency = 130 + hash_text(voice) % 170
    words = [_synthesize_word(word, base_frequency) for word in text.split()]
    return encode_mp3(np.concatenate(words))


@routes.post("/v1/audio/speech")
async def create_speech(request: web.Request) -> web.Response:
    body = await read_json_body(request)
    if "voice" not in body:
        return await create_song(request, body)
    require(body.get("model"), "model is required")
    require(body.get("voice"), "voice is required")
    require(body.get("response_format") == "mp3", "response_format must be mp3")
    text = str(body.get("input", "")).strip()
    require(0 < len(text) <= MAX_INPUT_LENGTH, "input is empty or too long")
    await apply_faults(request)
    audio = await asyncio.to_thread(synthesize_humming, text, str(body["voice"]))
    return web.Response(body=audio, content_type="audio/mpeg")
