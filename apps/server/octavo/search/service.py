"""Collects the matches of every domain as search results."""

import unicodedata
from bisect import bisect_right
from itertools import chain
from uuid import UUID

from octavo.chat.models import MessageRole
from octavo.chat.plain_text import extract_paragraphs
from octavo.database import db
from octavo.retrieval.sources import SourceKind, build_search_scope
from octavo.search.highlighting import Highlighter, normalize_line
from octavo.search.parsing import parse_query
from octavo.search.queries import ALL_MATCHES, PREFER_INDEXES, Match
from octavo.search.schemas import SearchResult, SearchResultType
from octavo.search_terms import Phrase, build_search_query


def search_content(user_id: UUID, query: str) -> list[SearchResult]:
    """Return results grouped by type. In each group, title matches precede content matches."""
    clauses = parse_query(query)
    if not clauses:
        return []
    highlighter = Highlighter(chain.from_iterable(clauses))
    return [_build_result(match, highlighter) for match in _find_matches(user_id, clauses)]


def _find_matches(user_id: UUID, clauses: list[list[Phrase]]) -> list[Match]:
    scope_ids = {kind.value: build_search_scope(user_id, kind) for kind in SourceKind}
    scope_ids["user"] = user_id
    tsqueries = {
        f"{scope}_tsquery": build_search_query(scope_id, clauses)
        for scope, scope_id in scope_ids.items()
    }
    connection = db.session.connection()
    connection.execute(PREFER_INDEXES)
    rows = connection.execute(ALL_MATCHES, {"user_id": user_id, **tsqueries}).all()
    return [Match(*row) for row in rows]


def _build_result(match: Match, highlighter: Highlighter) -> SearchResult:
    text, start_sec = match.text or "", None
    # An image or a video has only its prompt as a title.
    title = normalize_line(match.title or text)
    if match.role is MessageRole.ASSISTANT:
        text = _select_answer_line(text, highlighter)
    elif match.segment_starts:
        match_offset = highlighter.find_first_offset(text)
        index = bisect_right(match.segment_starts, match_offset, key=lambda start: start[0]) - 1
        offset, start_sec = match.segment_starts[index]
        text = text[offset:]
    elif match.lyrics and highlighter.find_spans(normalize_line(match.lyrics), limit=1):
        text = match.lyrics
    snippet, snippet_highlights = highlighter.build_snippet(text)
    return SearchResult(
        type=match.type,
        id=match.id,
        title=title,
        title_highlights=highlighter.find_ranges(title),
        snippet=snippet,
        snippet_highlights=snippet_highlights,
        message_id=match.message_id,
        page=match.location if match.type is SearchResultType.DOCUMENT else None,
        start_sec=start_sec,
        created_at=match.created_at,
    )


def _select_answer_line(markdown: str, highlighter: Highlighter) -> str:
    """Return the line of the first match, without its Markdown syntax."""
    content = unicodedata.normalize("NFC", markdown)
    line_start = content.rfind("\n", 0, highlighter.find_first_offset(content)) + 1
    line = content[line_start:].partition("\n")[0].strip()
    prose = " ".join(extract_paragraphs(line))
    return prose if highlighter.find_spans(prose, limit=1) else line
