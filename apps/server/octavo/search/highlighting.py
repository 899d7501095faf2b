"""Locates a query in a text by the rules of the index, and cuts a snippet around it."""

import re
import unicodedata
from bisect import bisect_left, bisect_right
from itertools import accumulate, islice

from octavo.search.schemas import TextRange
from octavo.tokenization import fold_character, fold_text, is_word, tokenize

SNIPPET_LENGTH = 160
# Short enough for the first match to be visible in two lines of full-width characters.
_CONTEXT_LENGTH = 24
_ELLIPSIS = "…"


class Highlighter:
    def __init__(self, query: str) -> None:
        parts = sorted(fold_text(query).split(), key=len, reverse=True)
        self._pattern = re.compile("|".join(_build_part_pattern(part) for part in parts))

    def find_spans(self, text: str, limit: int | None = None) -> list[tuple[int, int]]:
        """Return the code point ranges of the matches in `text`, which must be in NFC form."""
        folded_text = fold_text(text)
        all_spans = (
            match.span()
            for match in self._pattern.finditer(folded_text)
            if match[0] and not _is_inside_word(folded_text, match.start())
        )
        spans = list(islice(all_spans, limit))
        if not spans or folded_text == text.lower():
            return spans
        # Folding changes lengths: "ß" becomes "ss", and an Arabic vowel mark disappears.
        folded_ends = list(accumulate(map(len, map(fold_character, text))))
        return [
            (
                bisect_right(folded_ends, start),
                max(bisect_left(folded_ends, end) + 1, bisect_right(folded_ends, end)),
            )
            for start, end in spans
        ]

    def find_ranges(self, text: str) -> list[TextRange]:
        return [
            TextRange(start=_count_utf16_units(text[:start]), end=_count_utf16_units(text[:end]))
            for start, end in self.find_spans(text)
        ]

    def find_first_offset(self, text: str) -> int:
        return next((start for start, _ in self.find_spans(text, limit=1)), 0)

    def build_snippet(self, text: str) -> str:
        """Return one line of `text` that starts shortly before the first match."""
        line = normalize_line(text)
        offset = self.find_first_offset(line)
        start = max(0, offset - _CONTEXT_LENGTH)
        if start > 0:
            start = max(start, line.find(" ", start - 1, offset) + 1)
        end = start + SNIPPET_LENGTH
        return (_ELLIPSIS if start else "") + line[start:end] + (_ELLIPSIS if line[end:] else "")


def normalize_line(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _build_part_pattern(part: str) -> str:
    # The index does not record the spaces around a symbol, so "100%" also finds "100 %".
    tokens = tokenize(part)
    return r"\s*".join(re.escape(token if is_word(token) else token[0]) for token in tokens)


def _is_inside_word(text: str, offset: int) -> bool:
    return offset > 0 and is_word(text[offset - 1]) and is_word(text[offset])


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
