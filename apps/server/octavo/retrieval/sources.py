"""Value types of retrieval."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID, uuid5


class SourceKind(StrEnum):
    DOCUMENT = "document"
    TRANSCRIPT = "transcript"


class Intent(StrEnum):
    """A request that concerns the whole source."""

    SUMMARIZE = "summarize"
    KEY_POINTS = "key_points"
    QUIZ = "quiz"


@dataclass(frozen=True)
class Source:
    """Identifies one document or transcript."""

    user_id: UUID
    kind: SourceKind
    id: UUID


@dataclass(frozen=True)
class Chunk:
    """A passage of a source. `location` is a 1-based page, or a start time in whole seconds."""

    location: int
    text: str
    # For a transcript: the offset in `text` and the start time in seconds of each segment.
    segment_starts: tuple[tuple[int, float], ...] = ()


def build_search_scope(user_id: UUID, kind: SourceKind) -> UUID:
    """Documents and transcripts share a table but are searched apart, so each has its own scope."""
    return uuid5(user_id, kind)
