"""Sends chunks to the provider in parallel and joins the results on the recording's timeline."""

from collections import Counter
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from dataclasses import dataclass
from pathlib import Path

from octavo.audio.process import split_speech
from octavo.audio.results import AudioChunk, SplitAudio
from octavo.errors import ApiError, ErrorCode
from octavo.providers.media_settings import TranscriptionSettings
from octavo.providers.transcription import Recognition, RecognizedSegment, recognize_speech
from octavo.providers.transport import AbortSignal
from octavo.schemas import remove_unstorable_characters
from octavo.transcripts.languages import normalize_language
from octavo.transcripts.models import Segment

# With a model that returns no timestamps, each chunk becomes one segment.
MAX_UNTIMED_CHUNK_SEC = 15


@dataclass(frozen=True)
class Transcription:
    language: str | None
    segments: list[Segment]

    @property
    def text(self) -> str:
        return " ".join(segment["text"] for segment in self.segments)


def split_recording(
    settings: TranscriptionSettings, path: Path, max_duration_sec: float, output_directory: Path
) -> SplitAudio:
    max_chunk_sec = settings.max_chunk_seconds
    if not settings.has_timestamps:
        max_chunk_sec = min(max_chunk_sec, MAX_UNTIMED_CHUNK_SEC)
    return split_speech(path, output_directory, max_duration_sec, max_chunk_sec)


def transcribe_chunks(
    settings: TranscriptionSettings,
    chunks: Sequence[AudioChunk],
    abort_signal: AbortSignal,
    report_progress: Callable[[float], None],
) -> Transcription:
    audible_chunks = [chunk for chunk in chunks if chunk.is_audible]
    executor = ThreadPoolExecutor(settings.max_concurrent_request_count)
    try:
        futures = [
            executor.submit(_recognize_chunk, settings, chunk, abort_signal)
            for chunk in audible_chunks
        ]
        for completed_count, future in enumerate(as_completed(futures), start=1):
            # Raise the first failure now, so that the remaining chunks are not paid for.
            future.result()
            report_progress(completed_count / len(futures))
    except BaseException:
        executor.shutdown(wait=False, cancel_futures=True)
        abort_signal.abort()
        raise
    finally:
        executor.shutdown()
    return join_recognitions(audible_chunks, [future.result() for future in futures])


def _recognize_chunk(
    settings: TranscriptionSettings, chunk: AudioChunk, abort_signal: AbortSignal
) -> Recognition:
    return recognize_speech(settings, chunk.path.read_bytes(), abort_signal)


def join_recognitions(
    chunks: Sequence[AudioChunk], recognitions: Sequence[Recognition]
) -> Transcription:
    segments = [
        segment
        for chunk, recognition in zip(chunks, recognitions, strict=True)
        for segment in _build_segments(chunk, recognition)
    ]
    if not segments:
        raise ApiError(ErrorCode.NO_SPEECH)
    languages = Counter(
        language
        for recognition in recognitions
        if recognition.text and (language := normalize_language(recognition.language_label))
    )
    return Transcription(languages.most_common(1)[0][0] if languages else None, segments)


def _build_segments(chunk: AudioChunk, recognition: Recognition) -> list[Segment]:
    def offset_time(time_sec: float) -> float:
        # Models report times past the end of their input.
        return round(chunk.start_sec + min(max(time_sec, 0), chunk.duration_sec), 2)

    whole_chunk = RecognizedSegment(start=0, end=chunk.duration_sec, text=recognition.text)
    return [
        Segment(
            start_sec=offset_time(segment.start),
            end_sec=offset_time(max(segment.start, segment.end)),
            text=text,
        )
        for segment in sorted(recognition.segments or [whole_chunk], key=lambda item: item.start)
        if (text := remove_unstorable_characters(segment.text).strip())
    ]
