import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated

from octavo.schemas import ApiModel, TextLimits

MAX_QUERY_LENGTH = 200


class SearchQuery(ApiModel):
    query: Annotated[str, TextLimits(max_length=MAX_QUERY_LENGTH)]


class SearchResultType(StrEnum):
    CONVERSATION = "conversation"
    DOCUMENT = "document"
    TRANSCRIPT = "transcript"
    MEDIA = "media"


class TextRange(ApiModel):
    """Offsets in UTF-16 code units, as JavaScript's `slice` takes them. `end` is exclusive."""

    start: int
    end: int


class SearchResult(ApiModel):
    """A match in the row `type` and `id`.

    `messageId`, `page` or `startSec` locates a match in its content. A match in the title alone has
    none of them, and an empty `snippet`.
    """

    type: SearchResultType
    id: uuid.UUID
    title: str
    title_highlights: list[TextRange]
    snippet: str
    snippet_highlights: list[TextRange]
    message_id: uuid.UUID | None
    page: int | None
    start_sec: float | None
    created_at: datetime


class SearchResults(ApiModel):
    items: list[SearchResult]
