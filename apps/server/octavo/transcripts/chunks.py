"""Splits a recording into WAV files that fit in one provider request each."""

import wave
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from octavo.audio.decoding import SPEECH_FORMAT, Samples, decode_audio
from octavo.audio.encoding import WAV, encode_audio
from octavo.audio.levels import Levels, measure_levels
from octavo.audio.splitting import split_at_pauses
from octavo.providers.media_settings import TranscriptionSettings

# With a model that returns no timestamps, each chunk becomes one segment.
MAX_UNTIMED_CHUNK_SEC = 15
# -60 dBFS for a tenth of a second. Models invent text for silence, so it is never sent.
_MIN_AUDIBLE_LEVEL = 0.001
_MIN_AUDIBLE_WINDOW_COUNT = 5


@dataclass(frozen=True)
class AudioChunk:
    path: Path
    start_sec: float
    duration_sec: float
    levels: Levels

    @property
    def is_audible(self) -> bool:
        return int((self.levels > _MIN_AUDIBLE_LEVEL).sum()) >= _MIN_AUDIBLE_WINDOW_COUNT

    def read_blocks(self) -> Iterator[Samples]:
        with wave.open(str(self.path)) as wav_file:
            while data := wav_file.readframes(SPEECH_FORMAT.rate_hz):
                yield np.frombuffer(data, np.int16)[:, None]


def write_chunks(
    settings: TranscriptionSettings,
    source_path: Path,
    max_duration_sec: float,
    output_directory: Path,
) -> list[AudioChunk]:
    max_chunk_sec = settings.max_chunk_seconds
    if not settings.has_timestamps:
        max_chunk_sec = min(max_chunk_sec, MAX_UNTIMED_CHUNK_SEC)
    blocks = decode_audio(source_path, SPEECH_FORMAT, max_duration_sec)
    chunks = []
    start_sec = 0.0
    for index, samples in enumerate(split_at_pauses(blocks, SPEECH_FORMAT, max_chunk_sec)):
        path = output_directory / f"chunk-{index}.wav"
        encode_audio([samples], SPEECH_FORMAT, WAV, path)
        duration_sec = len(samples) / SPEECH_FORMAT.rate_hz
        chunks.append(
            AudioChunk(path, start_sec, duration_sec, measure_levels(samples, SPEECH_FORMAT))
        )
        start_sec += duration_sec
    return chunks
