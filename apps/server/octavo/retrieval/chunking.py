"""Splits pages and transcript segments into chunks."""

import math
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import regex

from octavo.retrieval.sources import Chunk
from octavo.tokenization import count_bigram_characters

MAX_PAGE_CHUNK_SIZE = 2_000
MAX_TRANSCRIPT_CHUNK_SIZE = 1_200
MAX_TRANSCRIPT_CHUNK_SECONDS = 60

# In order of preference: the end of a sentence, of a line, of a word.
_BOUNDARY_PATTERNS = (
    regex.compile(r"\p{Sentence_Terminal}\s+|[。！？]\s*"),
    regex.compile(r"\n"),
    regex.compile(r"\s"),
)


@dataclass(frozen=True)
class TimedText:
    start_sec: float
    text: str


def measure_text_size(text: str) -> int:
    """Return the length of `text`, with a character of a script without spaces counted as three.

    Such a character costs a model about as many tokens as three Latin letters.
    """
    return len(text) + 2 * count_bigram_characters(text)


def chunk_pages(page_texts: Iterable[str]) -> list[Chunk]:
    """Return chunks that never span pages. The chunks of a page concatenate to its text."""
    return [
        Chunk(page, text)
        for page, page_text in enumerate(page_texts, start=1)
        for text in _split_text(page_text.strip(), MAX_PAGE_CHUNK_SIZE)
    ]


def chunk_segments(segments: Iterable[TimedText]) -> list[Chunk]:
    """Group consecutive segments into chunks of about a minute."""
    groups: list[list[TimedText]] = []
    for segment in segments:
        for text in _split_text(segment.text.strip(), MAX_TRANSCRIPT_CHUNK_SIZE):
            part = TimedText(segment.start_sec, text.strip())
            if groups and _fits_group(groups[-1], part):
                groups[-1].append(part)
            else:
                groups.append([part])
    return [_join_segments(group) for group in groups]


def _fits_group(group: list[TimedText], segment: TimedText) -> bool:
    size = sum(measure_text_size(member.text) for member in [*group, segment])
    duration_sec = segment.start_sec - group[0].start_sec
    return size <= MAX_TRANSCRIPT_CHUNK_SIZE and duration_sec < MAX_TRANSCRIPT_CHUNK_SECONDS


def _join_segments(segments: list[TimedText]) -> Chunk:
    segment_starts = []
    offset = 0
    for segment in segments:
        segment_starts.append((offset, segment.start_sec))
        offset += len(segment.text) + 1
    text = " ".join(segment.text for segment in segments)
    return Chunk(int(segments[0].start_sec), text, tuple(segment_starts))


def _split_text(text: str, max_size: int) -> Iterator[str]:
    """Split `text` at natural boundaries into similar parts of at most about `max_size`."""
    start = 0
    for remaining_count in range(math.ceil(measure_text_size(text) / max_size), 1, -1):
        part_length = (len(text) - start) // remaining_count
        end = _find_boundary(text, start + part_length, part_length // 4)
        yield text[start:end]
        start = end
    if text[start:]:
        yield text[start:]


def _find_boundary(text: str, target_offset: int, max_distance: int) -> int:
    for pattern in _BOUNDARY_PATTERNS:
        matches = pattern.finditer(text, target_offset - max_distance, target_offset + max_distance)
        if offsets := [match.end() for match in matches]:
            return min(offsets, key=lambda offset: abs(offset - target_offset))
    return target_offset
