import asyncio
import zlib
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import TypedDict

import numpy as np
from aiohttp import web

from dev.stand_in.faults import apply_faults
from dev.stand_in.protocol import create_error, require
from dev.stand_in.synthesis.lecture import LECTURE_SENTENCES
from octavo.audio.decoding import SPEECH_FORMAT, Samples, decode_audio
from octavo.audio.levels import WINDOW_SEC, measure_levels

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_DURATION_SEC = 600
LATENCY_PER_AUDIO_SECOND = 0.1
_MIN_SPEECH_LEVEL = 0.01
_MIN_PAUSE_SEC = 0.4
_MAX_SEGMENT_SEC = 6

routes = web.RouteTableDef()


class Segment(TypedDict):
    start: float
    end: float
    text: str


def _decode_upload(audio: bytes) -> Samples:
    with NamedTemporaryFile(buffering=0) as audio_file:
        audio_file.write(audio)
        blocks = decode_audio(Path(audio_file.name), SPEECH_FORMAT, MAX_DURATION_SEC + 1)
        return np.concatenate(list(blocks))


def _find_segments(samples: Samples) -> list[Segment]:
    """Give each audible stretch of `samples` the next sentence of a lecture."""
    first_sentence_index = zlib.crc32(samples.tobytes())
    segments: list[Segment] = []
    for window_index in np.flatnonzero(measure_levels(samples, SPEECH_FORMAT) > _MIN_SPEECH_LEVEL):
        time_sec = float(window_index * WINDOW_SEC)
        if (
            not segments
            or time_sec - segments[-1]["end"] > _MIN_PAUSE_SEC
            or time_sec - segments[-1]["start"] > _MAX_SEGMENT_SEC
        ):
            sentence_index = (first_sentence_index + len(segments)) % len(LECTURE_SENTENCES)
            text = f" {LECTURE_SENTENCES[sentence_index]}"
            segments.append(Segment(start=time_sec, end=time_sec, text=text))
        segments[-1]["end"] = time_sec + WINDOW_SEC
    return segments


@routes.post("/v1/audio/transcriptions")
async def create_transcription(request: web.Request) -> web.Response:
    form = await request.post()
    require(form.get("model"), "model is required")
    upload = form.get("file")
    if not isinstance(upload, web.FileField) or not Path(upload.filename).suffix:
        message = "file is required, and its name must have an extension"
        raise create_error(web.HTTPBadRequest, "invalid_request_error", message)
    audio = upload.file.read()
    require(len(audio) <= MAX_FILE_BYTES, f"file exceeds {MAX_FILE_BYTES} bytes")
    samples = await asyncio.to_thread(_decode_upload, audio)
    duration_sec = len(samples) / SPEECH_FORMAT.rate_hz
    require(duration_sec >= 0.1, "file is shorter than 0.1 seconds")
    require(duration_sec <= MAX_DURATION_SEC, f"file exceeds {MAX_DURATION_SEC} seconds")
    await apply_faults(request)
    await asyncio.sleep(duration_sec * LATENCY_PER_AUDIO_SECOND)
    segments = _find_segments(samples)
    text = "".join(segment["text"] for segment in segments).strip()
    if form.get("response_format") != "verbose_json":
        return web.json_response({"text": text})
    return web.json_response(
        {"text": text, "language": "english", "duration": duration_sec, "segments": segments}
    )
