"""Splits an answer into the pieces that are synthesized one by one."""

import re
import textwrap

from octavo.chat.plain_text import extract_paragraphs

MAX_SEGMENT_LENGTH = 600
# Each segment must be synthesized while the one before it plays, so their lengths grow gradually.
MAX_GROWTH_FACTOR = 4

_SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?…؟।])\s+(?![a-z\d])|(?<=[。！？])")


def _split_sentences(markdown: str) -> list[str]:
    return [
        line
        for paragraph in extract_paragraphs(markdown)
        for sentence in _SENTENCE_BOUNDARY_PATTERN.split(paragraph)
        for line in textwrap.wrap(sentence, MAX_SEGMENT_LENGTH)
        if any(character.isalnum() for character in line)
    ]


def split_speech_segments(markdown: str) -> list[str]:
    """Return the first sentence alone, so that playback starts early, then groups of sentences."""
    segments: list[str] = []
    for sentence in _split_sentences(markdown):
        if len(segments) >= 2:
            max_length = min(MAX_SEGMENT_LENGTH, MAX_GROWTH_FACTOR * len(segments[-2]))
            if len(segments[-1]) + len(sentence) < max_length:
                segments[-1] += f"\n{sentence}"
                continue
        segments.append(sentence)
    return segments
