"""Turns extracted lines into text that can be stored, searched and read on a phone."""

import re
import unicodedata
from itertools import pairwise

from octavo.tokenization import is_bigram_run

# PDFium replaces a hyphen at the end of a line, and the line break, with this noncharacter.
_BREAK_MARK = "\ufffe"
_HYPHENATED_BREAK = re.compile(rf"\b(\w++){_BREAK_MARK}(\w*)")
_HYPHENATED_WORD = re.compile(r"\b\w++-\w+")
# Controls (PostgreSQL rejects NUL), direction marks, surrogates and private-use glyphs.
_UNREADABLE_CHARACTER = re.compile(
    "[\x00-\x08\x0b-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069"
    "\ud800-\uf8ff\ufeff\ufffd\uffff]"
)
# Radicals, ligatures, presentation forms and mathematical letters. NFKC on the whole text would
# also flatten superscripts and CJK punctuation.
_GLYPH_VARIANT = re.compile("[\u2e80-\u2fdf\ufb00-\ufdff\ufe70-\ufefc\U0001d400-\U0001d7ff]+")

# A line counts as wrapped if it has this share of the length of the page's long lines.
_WRAPPED_LINE_RATIO = 0.7
_MIN_WRAPPED_LINE_LENGTH = 20
_SENTENCE_TERMINATORS = ".!?:。！？：؟।"


def clean_pages(raw_pages: list[str]) -> list[str]:
    pages = [_normalize_characters(page) for page in raw_pages]
    hyphenated_words = {word.lower() for page in pages for word in _HYPHENATED_WORD.findall(page)}

    def join_word(parts: re.Match[str]) -> str:
        # The hyphen belongs to the word if the document also spells it so within a line.
        hyphenated_word = f"{parts[1]}-{parts[2]}"
        is_compound = hyphenated_word.lower() in hyphenated_words
        return hyphenated_word if is_compound else parts[1] + parts[2]

    joined_pages = (
        _HYPHENATED_BREAK.sub(join_word, page).replace(_BREAK_MARK, "") for page in pages
    )
    return [_unwrap_lines(page) for page in joined_pages]


def _normalize_characters(text: str) -> str:
    text = _UNREADABLE_CHARACTER.sub("", text)
    text = _GLYPH_VARIANT.sub(lambda variant: unicodedata.normalize("NFKC", variant[0]), text)
    return unicodedata.normalize("NFC", text)


def _unwrap_lines(text: str) -> str:
    """Join the lines of a paragraph, so that no phrase or Chinese word is split by a line break."""
    lines = [" ".join(words) for line in text.split("\n") if (words := line.split())]
    if not lines:
        return ""
    long_line_length = sorted(map(len, lines))[len(lines) * 2 // 3]
    min_length = max(_MIN_WRAPPED_LINE_LENGTH, _WRAPPED_LINE_RATIO * long_line_length)
    separated_lines = (
        _choose_separator(previous_line, line, min_length) + line
        for previous_line, line in pairwise(lines)
    )
    return lines[0] + "".join(separated_lines)


def _choose_separator(previous_line: str, line: str, min_length: float) -> str:
    ends_sentence = previous_line[-1] in _SENTENCE_TERMINATORS
    continues_sentence = line[0].isalpha() and not line[0].isupper() and not ends_sentence
    if len(previous_line) < min_length or not continues_sentence:
        return "\n"
    is_unspaced = is_bigram_run(line[0]) and not unicodedata.name(line[0], "").startswith("HANGUL")
    return "" if is_unspaced else " "
