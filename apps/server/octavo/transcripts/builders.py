"""Stores a transcript's playback audio and builds its rows."""

from collections.abc import Callable
from pathlib import Path
from uuid import UUID

from octavo.audio.results import M4A_MIME_TYPE, AudioSummary
from octavo.database import db
from octavo.retrieval.chunking import TimedText, chunk_segments
from octavo.retrieval.indexing import build_index, store_index
from octavo.retrieval.sources import Source, SourceKind
from octavo.search_terms import build_search_terms
from octavo.services import get_services
from octavo.storage import build_row_prefix
from octavo.storage_usage import record_stored_bytes
from octavo.transcripts.models import Transcript
from octavo.transcripts.transcription import Transcription

PREVIEW_LENGTH = 160


def prepare_transcript(
    source: Source,
    title: str,
    audio: AudioSummary,
    transcription: Transcription,
    playback_path: Path,
) -> Callable[[int], None]:
    """Do the slow work, and return the function that adds the rows at a given revision."""
    audio_key = build_row_prefix(source.user_id, Transcript.__tablename__, source.id) + "audio.m4a"
    with playback_path.open("rb") as stream:
        get_services().storage.upload_stream(audio_key, stream, M4A_MIME_TYPE)
    record_stored_bytes(source.user_id, playback_path.stat().st_size)
    transcript = Transcript(
        user_id=source.user_id,
        id=source.id,
        title=title,
        search_terms=build_search_terms(source.user_id, title),
        language=transcription.language,
        duration_sec=audio.duration_sec,
        audio_key=audio_key,
        waveform=audio.waveform,
        preview=transcription.text[:PREVIEW_LENGTH],
        segments=transcription.segments,
    )
    texts = [TimedText(segment["start_sec"], segment["text"]) for segment in transcript.segments]
    index = build_index(source, chunk_segments(texts))

    def add_rows(revision: int) -> None:
        transcript.revision = revision
        db.session.add(transcript)
        store_index(index)

    return add_rows


def build_transcript_source(user_id: UUID, transcript_id: UUID) -> Source:
    return Source(user_id, SourceKind.TRANSCRIPT, transcript_id)
