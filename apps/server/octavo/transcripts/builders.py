"""Stores a transcript's playback audio and builds its rows."""

from collections.abc import Callable, Sequence
from pathlib import Path
from uuid import UUID

import numpy as np

from octavo.audio.decoding import SPEECH_FORMAT
from octavo.audio.encoding import SPEECH_M4A, encode_audio
from octavo.audio.levels import compute_waveform
from octavo.database import db
from octavo.retrieval.chunking import TimedText, chunk_segments
from octavo.retrieval.indexing import build_index, store_index
from octavo.retrieval.sources import Source, SourceKind
from octavo.search_terms import build_search_terms
from octavo.services import get_services
from octavo.storage import build_row_prefix
from octavo.transcripts.chunks import AudioChunk
from octavo.transcripts.models import Transcript
from octavo.transcripts.transcription import Transcription

PREVIEW_LENGTH = 160


def encode_playback_audio(chunks: Sequence[AudioChunk], output_path: Path) -> None:
    """Encode the samples that were transcribed, so that every timestamp matches the playback."""
    blocks = (block for chunk in chunks for block in chunk.read_blocks())
    encode_audio(blocks, SPEECH_FORMAT, SPEECH_M4A, output_path)


def prepare_transcript(
    source: Source,
    title: str,
    chunks: Sequence[AudioChunk],
    transcription: Transcription,
    playback_path: Path,
) -> Callable[[int], None]:
    """Do the slow work, and return the function that adds the rows at a given revision."""
    audio_key = build_row_prefix(source.user_id, Transcript.__tablename__, source.id) + "audio.m4a"
    with playback_path.open("rb") as stream:
        get_services().storage.upload_stream(audio_key, stream, SPEECH_M4A.mime_type)
    transcript = Transcript(
        user_id=source.user_id,
        id=source.id,
        title=title,
        search_terms=build_search_terms(source.user_id, title),
        language=transcription.language,
        duration_sec=round(sum(chunk.duration_sec for chunk in chunks), 2),
        audio_key=audio_key,
        waveform=compute_waveform(np.concatenate([chunk.levels for chunk in chunks])),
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
