"""Adds indexed documents and transcripts without a job, for seed data, tests and benchmarks."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from octavo.database import db
from octavo.documents.models import Document, DocumentStatus
from octavo.retrieval.chunking import TimedText, chunk_pages, chunk_segments
from octavo.retrieval.indexing import build_index, store_index
from octavo.retrieval.sources import Chunk, Source, SourceKind
from octavo.revisions import increment_revision
from octavo.search_terms import build_search_terms
from octavo.transcripts.models import Transcript


def add_document(user_id: UUID, page_texts: Sequence[str], file_name: str) -> Document:
    """Add a ready document, without a stored PDF, to the open transaction."""
    document = Document(
        job_id=uuid4(),
        file_name=file_name,
        size_bytes=0,
        page_count=len(page_texts),
        status=DocumentStatus.READY,
    )
    _add_source(
        Source(user_id, SourceKind.DOCUMENT, uuid4()), document, file_name, chunk_pages(page_texts)
    )
    return document


def add_transcript(user_id: UUID, segments: Iterable[TimedText], title: str) -> Transcript:
    """Add a transcript that has only its index to the open transaction."""
    transcript = Transcript(
        title=title, duration_sec=3600, audio_key="", waveform=[], preview="", segments=[]
    )
    _add_source(
        Source(user_id, SourceKind.TRANSCRIPT, uuid4()), transcript, title, chunk_segments(segments)
    )
    return transcript


def _add_source(
    source: Source, row: Document | Transcript, title: str, chunks: list[Chunk]
) -> None:
    row.user_id, row.id = source.user_id, source.id
    row.revision = increment_revision(source.user_id)
    row.search_terms = build_search_terms(source.user_id, title)
    db.session.add(row)
    store_index(build_index(source, chunks))
