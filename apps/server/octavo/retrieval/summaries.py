"""Summarizes sections in parallel, through a cache in the database."""

import hashlib
from collections.abc import Callable, Generator, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from dataclasses import dataclass

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.retrieval.citations import filter_citations
from octavo.retrieval.models import SectionSummary, SourceIndex
from octavo.retrieval.prompts import build_instructions, build_section_content
from octavo.retrieval.sources import Chunk, SourceKind
from octavo.schemas import remove_unstorable_characters

PARALLEL_REQUEST_COUNT = 8
# Bounds the final request when a model ignores the word limit of a section.
_MAX_SUMMARY_LENGTH = 4_000

# Takes the system and the user message, and returns the model's answer.
RequestCompletion = Callable[[str, str], str]


@dataclass(frozen=True)
class SummaryProgress:
    completed_count: int
    total_count: int


def summarize_sections(
    index_id: int,
    kind: SourceKind,
    sections: Sequence[Sequence[Chunk]],
    request_completion: RequestCompletion,
) -> Generator[SummaryProgress, None, list[str]]:
    """Yield progress and return one summary for each section.

    Each summary is stored when it arrives, so a retry after a failure requests only the rest.
    No database connection is held while a request is open.
    """
    instructions = build_instructions(kind)
    contents = [build_section_content(kind, section) for section in sections]
    digests = [hashlib.sha256((instructions + text).encode()).hexdigest() for text in contents]
    cache = _read_cache(index_id)
    summaries = {index: cache[digest] for index, digest in enumerate(digests) if digest in cache}
    yield SummaryProgress(len(summaries), len(sections))

    executor = ThreadPoolExecutor(PARALLEL_REQUEST_COUNT, thread_name_prefix="section-summary")
    try:
        section_indexes = {
            executor.submit(request_completion, instructions, content): index
            for index, content in enumerate(contents)
            if index not in summaries
        }
        for future in as_completed(section_indexes):
            index = section_indexes[future]
            summaries[index] = _clean_summary(kind, future.result(), sections[index])
            _write_cache(index_id, digests[index], summaries[index])
            yield SummaryProgress(len(summaries), len(sections))
    finally:
        executor.shutdown(wait=False, cancel_futures=True)
    return [summaries[index] for index in range(len(sections))]


def _clean_summary(kind: SourceKind, answer: str, section: Sequence[Chunk]) -> str:
    summary = remove_unstorable_characters(answer).strip()[:_MAX_SUMMARY_LENGTH]
    if not summary:
        raise ApiError(ErrorCode.PROVIDER_ERROR, "the section summary is empty")
    return filter_citations(kind, summary, {chunk.location for chunk in section})[0]


def _read_cache(index_id: int) -> dict[str, str]:
    query = select(SectionSummary.request_digest, SectionSummary.text).filter_by(index_id=index_id)
    with db.engine.connect() as connection:
        return {row.request_digest: row.text for row in connection.execute(query)}


def _write_cache(index_id: int, request_digest: str, summary: str) -> None:
    # Selecting from the index inserts nothing if the source was deleted in the meantime.
    row = (
        select(SourceIndex.id, literal(request_digest), literal(summary))
        .where(SourceIndex.id == index_id)
        .with_for_update(read=True, key_share=True)
    )
    statement = insert(SectionSummary).from_select(["index_id", "request_digest", "text"], row)
    with db.engine.begin() as connection:
        connection.execute(statement.on_conflict_do_nothing())
