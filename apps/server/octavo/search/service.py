"""Collects the matches of every domain as search results."""

import unicodedata
import uuid
from bisect import bisect_right
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from sqlalchemy import select

from octavo.chat.models import Conversation, Message, MessageRole
from octavo.chat.plain_text import extract_paragraphs
from octavo.database import db
from octavo.documents.models import Document
from octavo.media.models import MediaItem
from octavo.retrieval.models import Passage
from octavo.retrieval.sources import SourceKind
from octavo.revisions import OwnedRow
from octavo.search.highlighting import Highlighter, normalize_line
from octavo.search.matching import find_newest_rows, find_passages, prefer_indexes
from octavo.search.schemas import SearchResult, SearchResultType
from octavo.search_terms import build_search_query
from octavo.transcripts.models import Transcript

RowT = TypeVar("RowT", bound=OwnedRow)


@dataclass(frozen=True)
class _Match:
    type: SearchResultType
    id: uuid.UUID
    title: str
    created_at: datetime
    text: str = ""
    message_id: uuid.UUID | None = None
    page: int | None = None
    start_sec: float | None = None


def search_content(user_id: uuid.UUID, query: str) -> list[SearchResult]:
    """Return results grouped by type. In each group, title matches precede content matches."""
    if not build_search_query(user_id, query):
        return []
    prefer_indexes()
    highlighter = Highlighter(query)
    matches = [
        *_search_conversations(user_id, query, highlighter),
        *_search_documents(user_id, query),
        *_search_transcripts(user_id, query, highlighter),
        *_search_media(user_id, query, highlighter),
    ]
    return [_build_result(match, highlighter) for match in matches]


def _search_conversations(
    user_id: uuid.UUID, query: str, highlighter: Highlighter
) -> Iterator[_Match]:
    result_type = SearchResultType.CONVERSATION
    for row in find_newest_rows(Conversation, user_id, query):
        yield _Match(result_type, row.id, row.title, row.updated_at)
    messages = find_newest_rows(Message, user_id, query)
    conversations = _read_rows(Conversation, user_id, (row.conversation_id for row in messages))
    for message in messages:
        if conversation := conversations.get(message.conversation_id):
            text = _select_message_text(message, highlighter)
            title = conversation.title
            yield _Match(result_type, conversation.id, title, message.created_at, text, message.id)


def _select_message_text(message: Message, highlighter: Highlighter) -> str:
    """For an answer, return the line of the first match, without its Markdown syntax."""
    if message.role is MessageRole.USER:
        return message.content
    content = unicodedata.normalize("NFC", message.content)
    line_start = content.rfind("\n", 0, highlighter.find_first_offset(content)) + 1
    line = content[line_start:].partition("\n")[0].strip()
    prose = " ".join(extract_paragraphs(line))
    return prose if highlighter.find_spans(prose) else line


def _search_documents(user_id: uuid.UUID, query: str) -> Iterator[_Match]:
    result_type = SearchResultType.DOCUMENT
    for row in find_newest_rows(Document, user_id, query):
        yield _Match(result_type, row.id, row.file_name, row.created_at)
    for row, passage in _find_source_passages(Document, SourceKind.DOCUMENT, user_id, query):
        page = passage.location
        yield _Match(result_type, row.id, row.file_name, row.created_at, passage.text, page=page)


def _search_transcripts(
    user_id: uuid.UUID, query: str, highlighter: Highlighter
) -> Iterator[_Match]:
    result_type = SearchResultType.TRANSCRIPT
    for row in find_newest_rows(Transcript, user_id, query):
        yield _Match(result_type, row.id, row.title, row.created_at)
    for row, passage in _find_source_passages(Transcript, SourceKind.TRANSCRIPT, user_id, query):
        offsets, start_times = zip(*passage.segment_starts, strict=True)
        index = bisect_right(offsets, highlighter.find_first_offset(passage.text)) - 1
        text, start_sec = passage.text[offsets[index] :], start_times[index]
        yield _Match(result_type, row.id, row.title, row.created_at, text, start_sec=start_sec)


def _search_media(user_id: uuid.UUID, query: str, highlighter: Highlighter) -> Iterator[_Match]:
    for row in find_newest_rows(MediaItem, user_id, query):
        has_matching_lyrics = row.lyrics and highlighter.find_spans(normalize_line(row.lyrics))
        text = row.lyrics if row.lyrics and has_matching_lyrics else row.prompt
        yield _Match(SearchResultType.MEDIA, row.id, row.title or row.prompt, row.created_at, text)


def _find_source_passages(
    model: type[RowT], kind: SourceKind, user_id: uuid.UUID, query: str
) -> list[tuple[RowT, Passage]]:
    passages = find_passages(kind, user_id, query)
    rows = _read_rows(model, user_id, (source_id for source_id, _ in passages))
    return [(rows[source_id], passage) for source_id, passage in passages if source_id in rows]


def _read_rows(
    model: type[RowT], user_id: uuid.UUID, row_ids: Iterable[uuid.UUID]
) -> dict[uuid.UUID, RowT]:
    """A row that was deleted after the match is missing from the result."""
    if not (unique_ids := set(row_ids)):
        return {}
    query = select(model).where(model.user_id == user_id, model.id.in_(unique_ids))
    return {row.id: row for row in db.session.scalars(query)}


def _build_result(match: _Match, highlighter: Highlighter) -> SearchResult:
    title = normalize_line(match.title)
    snippet = highlighter.build_snippet(match.text)
    return SearchResult(
        type=match.type,
        id=match.id,
        title=title,
        title_highlights=highlighter.find_ranges(title),
        snippet=snippet,
        snippet_highlights=highlighter.find_ranges(snippet),
        message_id=match.message_id,
        page=match.page,
        start_sec=match.start_sec,
        created_at=match.created_at,
    )
