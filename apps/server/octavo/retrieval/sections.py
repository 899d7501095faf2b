"""Divides a source into the sections that are summarized separately."""

import math
from collections.abc import Sequence

from octavo.retrieval.chunking import measure_text_size
from octavo.retrieval.sources import Chunk

# About 7,500 tokens. 48 sections hold 300 dense pages, or 900 pages of a textbook.
SECTION_SIZE = 30_000
MAX_SECTION_COUNT = 48


def split_sections(chunks: Sequence[Chunk]) -> list[list[Chunk]]:
    """Return consecutive sections of similar size. Past the bound, each is an even sample."""
    sizes = [measure_text_size(chunk.text) for chunk in chunks]
    total_size = sum(sizes)
    section_count = min(math.ceil(total_size / SECTION_SIZE), MAX_SECTION_COUNT)
    sections: list[list[Chunk]] = [[] for _ in range(section_count)]
    offset = 0
    for chunk, size in zip(chunks, sizes, strict=True):
        sections[offset * section_count // total_size].append(chunk)
        offset += size
    if total_size <= SECTION_SIZE * MAX_SECTION_COUNT:
        return sections
    kept_share = SECTION_SIZE * MAX_SECTION_COUNT / total_size
    return [_sample_evenly(section, kept_share) for section in sections]


def _sample_evenly(chunks: list[Chunk], share: float) -> list[Chunk]:
    count = math.ceil(len(chunks) * share)
    return [chunks[index * len(chunks) // count] for index in range(count)]
