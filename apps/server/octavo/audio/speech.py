"""Splits a recording into WAV files that fit in one provider request each, and joins them again."""

import wave
from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np

from octavo.audio.decoding import SPEECH_FORMAT, Samples, decode_audio
from octavo.audio.encoding import SPEECH_M4A, WAV, encode_audio
from octavo.audio.levels import Levels, compute_waveform, measure_levels
from octavo.audio.results import AudioChunk, SplitAudio
from octavo.audio.splitting import split_at_pauses
from octavo.errors import ApiError, ErrorCode

# -60 dBFS for a tenth of a second. Models invent text for silence, so it is never sent.
_MIN_AUDIBLE_LEVEL = 0.001
_MIN_AUDIBLE_WINDOW_COUNT = 5


def write_chunks(
    source_path: Path, output_directory: Path, max_duration_sec: float, max_chunk_sec: float
) -> SplitAudio:
    blocks = decode_audio(source_path, SPEECH_FORMAT, max_duration_sec)
    chunks, chunk_levels = [], []
    start_sec = 0.0
    for index, samples in enumerate(split_at_pauses(blocks, SPEECH_FORMAT, max_chunk_sec)):
        path = output_directory / f"chunk-{index}.wav"
        encode_audio([samples], SPEECH_FORMAT, WAV, path)
        duration_sec = len(samples) / SPEECH_FORMAT.rate_hz
        levels = measure_levels(samples, SPEECH_FORMAT)
        chunks.append(AudioChunk(path, start_sec, duration_sec, _is_audible(levels)))
        chunk_levels.append(levels)
        start_sec += duration_sec
    if not chunks:
        raise ApiError(ErrorCode.FILE_DAMAGED)
    return SplitAudio(round(start_sec, 2), compute_waveform(np.concatenate(chunk_levels)), chunks)


def _is_audible(levels: Levels) -> bool:
    return int((levels > _MIN_AUDIBLE_LEVEL).sum()) >= _MIN_AUDIBLE_WINDOW_COUNT


def encode_chunks(chunk_paths: Iterable[str], output_path: Path) -> None:
    blocks = (block for path in chunk_paths for block in _read_blocks(path))
    encode_audio(blocks, SPEECH_FORMAT, SPEECH_M4A, output_path)


def _read_blocks(chunk_path: str) -> Iterator[Samples]:
    with wave.open(chunk_path) as wav_file:
        while data := wav_file.readframes(SPEECH_FORMAT.rate_hz):
            yield np.frombuffer(data, np.int16)[:, None]
