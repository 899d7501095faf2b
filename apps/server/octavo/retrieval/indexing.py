"""Builds, stores and deletes the passage index of a source. No function here commits."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

from sqlalchemy import ColumnElement, TextClause, and_, delete, select, text

from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.retrieval.bm25 import build_postings
from octavo.retrieval.models import SourceIndex
from octavo.retrieval.sources import Chunk, Source, build_search_scope
from octavo.retrieval.terms import TermAnalyzer, detect_language, split_words
from octavo.search_terms import build_search_terms

_LANGUAGE_SAMPLE_CHUNK_COUNT = 50
_PASSAGE_BATCH_SIZE = 500
_POSTING_BATCH_SIZE = 2_000

_Columns = dict[str, Sequence[object]]

# One array for each column: a book has over 10,000 rows, and this is faster than a VALUES list.
_INSERT_PASSAGES = text("""
    INSERT INTO passages (index_id, position, location, text, segment_starts, search_terms)
    SELECT :index_id, position, location, text, segment_starts::jsonb, search_terms::tsvector
    FROM unnest(
        CAST(:positions AS integer[]), CAST(:locations AS integer[]), CAST(:texts AS text[]),
        CAST(:segment_starts AS text[]), CAST(:search_terms AS text[])
    ) AS chunks (position, location, text, segment_starts, search_terms)
""")
_INSERT_POSTINGS = text("""
    INSERT INTO postings (index_id, term, weights)
    SELECT :index_id, * FROM unnest(CAST(:terms AS text[]), CAST(:weights AS bytea[]))
""")


@dataclass(frozen=True)
class BuiltIndex:
    source: Source
    language: str
    chunks: Sequence[Chunk]
    search_terms: list[str]
    postings: dict[str, bytes]


def build_index(source: Source, chunks: Sequence[Chunk]) -> BuiltIndex:
    """Do the CPU work of indexing. Call it before the transaction, which holds the user's lock."""
    sample = chunks[:: max(1, len(chunks) // _LANGUAGE_SAMPLE_CHUNK_COUNT)]
    language = detect_language(chain.from_iterable(split_words(chunk.text) for chunk in sample))
    analyzer = TermAnalyzer(language)
    postings = build_postings(
        (chunk.location, analyzer.get_index_terms(split_words(chunk.text))) for chunk in chunks
    )
    scope_id = build_search_scope(source.user_id, source.kind)
    search_terms = [build_search_terms(scope_id, chunk.text) for chunk in chunks]
    return BuiltIndex(source, language, chunks, search_terms, postings)


def store_index(index: BuiltIndex) -> None:
    """Store `index` in place of any earlier index of its source."""
    delete_index(index.source)
    row = SourceIndex(
        user_id=index.source.user_id,
        kind=index.source.kind,
        source_id=index.source.id,
        language=index.language,
        passage_count=len(index.chunks),
    )
    db.session.add(row)
    db.session.flush()
    passage_columns: _Columns = {
        "positions": list(range(len(index.chunks))),
        "locations": [chunk.location for chunk in index.chunks],
        "texts": [chunk.text for chunk in index.chunks],
        "segment_starts": [json.dumps(chunk.segment_starts) for chunk in index.chunks],
        "search_terms": index.search_terms,
    }
    _insert_batches(_INSERT_PASSAGES, row.id, passage_columns, _PASSAGE_BATCH_SIZE)
    posting_columns: _Columns = {
        "terms": list(index.postings),
        "weights": list(index.postings.values()),
    }
    _insert_batches(_INSERT_POSTINGS, row.id, posting_columns, _POSTING_BATCH_SIZE)


def _insert_batches(
    statement: TextClause, index_id: int, columns: _Columns, batch_size: int
) -> None:
    for start in range(0, max(map(len, columns.values())), batch_size):
        batch = {name: values[start : start + batch_size] for name, values in columns.items()}
        db.session.execute(statement, {"index_id": index_id, **batch})


def delete_index(source: Source) -> None:
    db.session.execute(delete(SourceIndex).where(_match_source(source)))


def get_index(source: Source) -> SourceIndex:
    """Raise 404 if `source` is not indexed: it is unknown, deleted or still being processed."""
    index = db.session.scalar(select(SourceIndex).where(_match_source(source)))
    if index is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{source.kind} {source.id} has no index")
    return index


def _match_source(source: Source) -> ColumnElement[bool]:
    return and_(
        SourceIndex.user_id == source.user_id,
        SourceIndex.kind == source.kind,
        SourceIndex.source_id == source.id,
    )
