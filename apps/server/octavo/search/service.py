"""Collects the matches of every domain as search results."""

import unicodedata
from bisect import bisect_right
from collections.abc import Iterator, Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from octavo.chat.models import MessageRole
from octavo.chat.plain_text import extract_paragraphs
from octavo.database import db
from octavo.retrieval.sources import SourceKind, build_search_scope
from octavo.search import queries
from octavo.search.highlighting import Highlighter, normalize_line
from octavo.search.parsing import parse_query
from octavo.search.schemas import SearchResult, SearchResultType
from octavo.search_terms import Phrase, build_search_query

_Row = Row[*tuple[Any, ...]]


def search_content(user_id: UUID, query: str) -> list[SearchResult]:
    """Return results grouped by type. In each group, title matches precede content matches."""
    clauses = parse_query(query)
    if not clauses:
        return []
    db.session.execute(queries.PREFER_INDEXES)
    search = _Search(user_id, clauses)
    return [
        *search.find_conversations(),
        *search.find_documents(),
        *search.find_transcripts(),
        *search.find_media(),
    ]


class _Search:
    def __init__(self, user_id: UUID, clauses: list[list[Phrase]]) -> None:
        self._user_id = user_id
        self._clauses = clauses
        self._highlighter = Highlighter(chain.from_iterable(clauses))

    def find_conversations(self) -> Iterator[SearchResult]:
        for row in self._read_rows(queries.CONVERSATION_TITLES):
            yield self._build_result(SearchResultType.CONVERSATION, row)
        # The GIN index returns matches in no useful order, so all of them are read and sorted. A
        # term that has very many of them usually fills the limit from the recent messages alone.
        rows = self._read_rows(queries.RECENT_MESSAGES)
        if len(rows) < queries.RESULT_LIMIT:
            rows = self._read_rows(queries.ALL_MESSAGES)
        for row in rows:
            is_markdown = row.role is MessageRole.ASSISTANT
            text = self._select_answer_line(row.content) if is_markdown else row.content
            yield self._build_result(
                SearchResultType.CONVERSATION, row, text, message_id=row.message_id
            )

    def find_documents(self) -> Iterator[SearchResult]:
        for row in self._read_rows(queries.DOCUMENT_TITLES):
            yield self._build_result(SearchResultType.DOCUMENT, row)
        for row in self._read_rows(queries.DOCUMENT_PASSAGES, SourceKind.DOCUMENT):
            yield self._build_result(SearchResultType.DOCUMENT, row, row.text, page=row.location)

    def find_transcripts(self) -> Iterator[SearchResult]:
        for row in self._read_rows(queries.TRANSCRIPT_TITLES):
            yield self._build_result(SearchResultType.TRANSCRIPT, row)
        for row in self._read_rows(queries.TRANSCRIPT_PASSAGES, SourceKind.TRANSCRIPT):
            match_offset = self._highlighter.find_first_offset(row.text)
            index = bisect_right(row.segment_starts, match_offset, key=lambda start: start[0]) - 1
            offset, start_sec = row.segment_starts[index]
            yield self._build_result(
                SearchResultType.TRANSCRIPT, row, row.text[offset:], start_sec=start_sec
            )

    def find_media(self) -> Iterator[SearchResult]:
        for row in self._read_rows(queries.MEDIA_ITEMS):
            lyrics = normalize_line(row.lyrics or "")
            text = lyrics if self._highlighter.find_spans(lyrics) else row.prompt
            yield self._build_result(
                SearchResultType.MEDIA, row, text, title=row.title or row.prompt
            )

    def _read_rows(
        self, statement: queries.Statement, kind: SourceKind | None = None
    ) -> Sequence[_Row]:
        scope_id = build_search_scope(self._user_id, kind) if kind else self._user_id
        parameters = {
            "user_id": self._user_id,
            "tsquery": build_search_query(scope_id, self._clauses),
        }
        return db.session.connection().execute(statement, parameters).all()

    def _select_answer_line(self, markdown: str) -> str:
        """Return the line of the first match, without its Markdown syntax."""
        content = unicodedata.normalize("NFC", markdown)
        line_start = content.rfind("\n", 0, self._highlighter.find_first_offset(content)) + 1
        line = content[line_start:].partition("\n")[0].strip()
        prose = " ".join(extract_paragraphs(line))
        return prose if self._highlighter.find_spans(prose, limit=1) else line

    def _build_result(
        self,
        result_type: SearchResultType,
        row: _Row,
        text: str = "",
        *,
        title: str | None = None,
        message_id: UUID | None = None,
        page: int | None = None,
        start_sec: float | None = None,
    ) -> SearchResult:
        title = normalize_line(title or row.title)
        snippet = self._highlighter.build_snippet(text)
        return SearchResult(
            type=result_type,
            id=row.id,
            title=title,
            title_highlights=self._highlighter.find_ranges(title),
            snippet=snippet,
            snippet_highlights=self._highlighter.find_ranges(snippet),
            message_id=message_id,
            page=page,
            start_sec=start_sec,
            created_at=row.created_at,
        )
