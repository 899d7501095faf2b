"""What the audio process returns to its parent."""

from dataclasses import dataclass
from pathlib import Path

M4A_MIME_TYPE = "audio/mp4"


@dataclass(frozen=True)
class AudioChunk:
    """A WAV file with one part of a recording."""

    path: Path
    start_sec: float
    duration_sec: float
    is_audible: bool


@dataclass(frozen=True)
class AudioSummary:
    duration_sec: float
    waveform: list[int]


@dataclass(frozen=True)
class SplitAudio(AudioSummary):
    chunks: list[AudioChunk]
