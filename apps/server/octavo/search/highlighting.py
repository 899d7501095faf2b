"""Locates a query in a text by the rules of the index, and cuts a snippet around it."""

import re
import unicodedata
from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from itertools import accumulate, takewhile

from octavo.search.schemas import TextRange
from octavo.search_terms import Phrase
from octavo.tokenization import fold_character, fold_text, is_word

SNIPPET_LENGTH = 160
# Short enough for the first match to be visible in two lines of full-width characters.
_CONTEXT_LENGTH = 24
_ELLIPSIS = "…"


class Highlighter:
    def __init__(self, phrases: Iterable[Phrase]) -> None:
        # The first alternative that matches wins, so the longest phrase comes first.
        sorted_phrases = sorted(dict.fromkeys(phrases), key=_count_characters, reverse=True)
        self._pattern = re.compile("|".join(map(_build_phrase_pattern, sorted_phrases)))

    def find_spans(self, text: str, limit: int | None = None) -> list[tuple[int, int]]:
        """Return the code point ranges of the matches in `text`, which must be in NFC form."""
        folded_text = fold_text(text)
        spans = []
        for match in self._pattern.finditer(folded_text):
            start, end = match.span()
            if not _is_inside_word(folded_text, start):
                spans.append((start, end))
                if len(spans) == limit:
                    break
        if not spans or folded_text == text.lower():
            return spans
        # Folding changes lengths: "ß" becomes "ss", and an Arabic vowel mark disappears.
        all_ends = accumulate(map(len, map(fold_character, text)))
        last_end = spans[-1][1]
        folded_ends = list(takewhile(lambda end: end <= last_end, all_ends))
        return [
            (
                bisect_right(folded_ends, start),
                max(bisect_left(folded_ends, end) + 1, bisect_right(folded_ends, end)),
            )
            for start, end in spans
        ]

    def find_ranges(self, text: str, shift: int = 0) -> list[TextRange]:
        """Return the ranges of the matches in `text`, if `shift` UTF-16 units precede it."""
        spans = self.find_spans(text)
        if spans and _count_utf16_units(text) > len(text):
            spans = [
                (_count_utf16_units(text[:start]), _count_utf16_units(text[:end]))
                for start, end in spans
            ]
        return [TextRange(start=start + shift, end=end + shift) for start, end in spans]

    def find_first_offset(self, text: str) -> int:
        spans = self.find_spans(text, limit=1)
        return spans[0][0] if spans else 0

    def build_snippet(self, text: str) -> tuple[str, list[TextRange]]:
        """Return one line of `text` that starts shortly before the first match, and its ranges."""
        line = normalize_line(text)
        offset = self.find_first_offset(line)
        start = max(0, offset - _CONTEXT_LENGTH)
        if start > 0:
            start = max(start, line.find(" ", start - 1, offset) + 1)
        end = start + SNIPPET_LENGTH
        excerpt = line[start:end]
        prefix, suffix = _ELLIPSIS if start else "", _ELLIPSIS if end < len(line) else ""
        return prefix + excerpt + suffix, self.find_ranges(excerpt, shift=len(prefix))


def normalize_line(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _list_segments(phrase: Phrase) -> list[str]:
    """Return the tokens of `phrase` without the overlap of its bigrams."""
    return [token if is_word(token) else token[0] for token in phrase.tokens]


def _count_characters(phrase: Phrase) -> int:
    return sum(map(len, _list_segments(phrase)))


def _build_phrase_pattern(phrase: Phrase) -> str:
    # The index does not record the spaces around a symbol, so "100%" also finds "100 %".
    pattern = r"\s*".join(map(re.escape, _list_segments(phrase)))
    is_whole_word = not phrase.is_prefix and is_word(phrase.tokens[-1])
    return rf"{pattern}\b" if is_whole_word else pattern


def _is_inside_word(text: str, offset: int) -> bool:
    return offset > 0 and is_word(text[offset - 1]) and is_word(text[offset])


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
