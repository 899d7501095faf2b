"""Runs FFmpeg in a child process, so that a file that expands, hangs or crashes it ends there."""

from pathlib import Path

from pydantic import TypeAdapter

from octavo.audio.results import AudioSummary, SplitAudio
from octavo.subprocesses import Decoder

BASE_TIMEOUT_SECONDS = 30
# Over ten times what decoding or encoding takes on an idle core.
TIMEOUT_SECONDS_PER_AUDIO_SECOND = 0.1
MAX_PROCESS_COUNT = 4

_decoder = Decoder("octavo.audio", MAX_PROCESS_COUNT)
# With slots of its own, so that a dictation never waits behind large uploads.
_prober = Decoder("octavo.audio", MAX_PROCESS_COUNT)
_split_audio_adapter = TypeAdapter(SplitAudio)
_summary_adapter = TypeAdapter(AudioSummary)


def measure_duration(path: Path) -> float:
    """Return the seconds of audio in a file, from its packets and without decoding them."""
    return float(_prober.run("measure", path, timeout_seconds=BASE_TIMEOUT_SECONDS))


def split_speech(
    path: Path, output_directory: Path, max_duration_sec: float, max_chunk_sec: float
) -> SplitAudio:
    """Write the first `max_duration_sec` of a file as 16 kHz WAV chunks that end at pauses."""
    arguments = path, output_directory, max_duration_sec, max_chunk_sec
    output = _run_command("split", *arguments, audio_duration_sec=max_duration_sec)
    return _split_audio_adapter.validate_json(output)


def join_speech(audio: SplitAudio, output_path: Path) -> None:
    """Encode the chunks as one M4A file, whose times match those of their transcription."""
    chunk_paths = (chunk.path for chunk in audio.chunks)
    _run_command("join", output_path, *chunk_paths, audio_duration_sec=audio.duration_sec)


def convert_song(path: Path, output_path: Path, max_duration_sec: float) -> AudioSummary:
    """Encode the first `max_duration_sec` of a file as stereo M4A."""
    arguments = path, output_path, max_duration_sec
    output = _run_command("convert-song", *arguments, audio_duration_sec=max_duration_sec)
    return _summary_adapter.validate_json(output)


def _run_command(*arguments: str | float | Path, audio_duration_sec: float) -> bytes:
    timeout_seconds = BASE_TIMEOUT_SECONDS + audio_duration_sec * TIMEOUT_SECONDS_PER_AUDIO_SECOND
    return _decoder.run(*arguments, timeout_seconds=timeout_seconds)
