from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import groupby
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from octavo.audio.container import get_audio_stream, open_container

# 16-bit samples with the shape (sample count, channel count).
Samples = NDArray[np.int16]
FULL_SCALE = 32_768


@dataclass(frozen=True)
class SampleFormat:
    rate_hz: int
    layout: str


SPEECH_FORMAT = SampleFormat(16_000, "mono")
MUSIC_FORMAT = SampleFormat(44_100, "stereo")


def decode_audio(
    path: Path, sample_format: SampleFormat, max_duration_sec: float
) -> Iterator[Samples]:
    """Yield the first `max_duration_sec` of a file's audio track, in blocks of one second."""
    remaining_count = round(max_duration_sec * sample_format.rate_hz)
    with open_container(path) as container:
        for frame in _resample_frames(_decode_frames(container), sample_format):
            samples = frame.to_ndarray().astype(np.int16, copy=False).reshape(frame.samples, -1)
            yield samples[:remaining_count]
            remaining_count -= frame.samples
            if remaining_count <= 0:
                return


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    for packet in container.demux(get_audio_stream(container)):
        # Players skip a corrupt packet too, and an hour of audio is usable without it.
        with suppress(av.InvalidDataError):
            yield from packet.decode()


def _resample_frames(
    frames: Iterator[av.AudioFrame], sample_format: SampleFormat
) -> Iterator[av.AudioFrame]:
    # A resampler accepts one input format, and concatenated MP3 files change it mid-stream.
    for _, similar_frames in groupby(frames, _get_input_format):
        resampler = av.AudioResampler(
            "s16",
            sample_format.layout,
            sample_format.rate_hz,
            frame_size=sample_format.rate_hz,
            # The default of one thread per core would count toward the address space limit.
            threads=1,
        )
        for frame in similar_frames:
            yield from resampler.resample(frame)
        yield from resampler.resample(None)


def _get_input_format(frame: av.AudioFrame) -> tuple[str, str, int]:
    return frame.format.name, frame.layout.name, frame.sample_rate
