"""Text normalization and tokenization, shared by passage retrieval and search."""

import re
import unicodedata
from functools import lru_cache

import regex

# Longer tokens are hashes or encoded data. Truncation keeps them within PostgreSQL's key limits.
MAX_TOKEN_LENGTH = 40
_CACHED_CHARACTER_COUNT = 65_536

# Scripts that are indexed as character bigrams: those without spaces between words, and Hangul,
# whose particles attach to the word.
_BIGRAM_CHARACTER = (
    r"[[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
    r"&&[\p{L}\p{M}\p{Nl}]]"
)
_WORD_CHARACTER = rf"[[\p{{L}}\p{{M}}\p{{N}}]--{_BIGRAM_CHARACTER}]"
_BIGRAM_RUN = regex.compile(rf"{_BIGRAM_CHARACTER}+", regex.V1)
_WORD = regex.compile(rf"{_WORD_CHARACTER}+", regex.V1)
_TOKEN = regex.compile(rf"{_WORD_CHARACTER}+|{_BIGRAM_CHARACTER}+|[\p{{P}}\p{{S}}]", regex.V1)

# Marks that users omit when they type. Other Indic, Thai and kana marks change the word, and stay.
_OPTIONAL_MARK = regex.compile(
    r"[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u093c"
    r"\p{Variation_Selector}\p{Cf}]"
)
# ASCII needs only `lower`. Folding leaves common CJK punctuation, kana, Han and Hangul unchanged.
_UNCHANGED_CJK = "、。ぁ-ゖァ-ー\\u4e00-\\u9fff가-힣"
_FOLDABLE_RUN = re.compile(rf"[^\x00-\x7f{_UNCHANGED_CJK}][^a-zA-Z{_UNCHANGED_CJK}]*")
# Half-width katakana has no voiced letters: "ｶ" and the mark "ﾞ" are two characters for "ガ".
_HALF_WIDTH_VOICED_KANA = re.compile("[ｦ-ﾝ][ﾞﾟ]")
# Characters whose decomposition is unusable. "´" is typed as an apostrophe, but decomposes to a
# space and an accent. A half-width voicing mark becomes part of the letter before it.
_DECOMPOSITION_OVERRIDES = {"´": "'", "ﾞ": "", "ﾟ": ""}
# The variants of a character that have no Unicode decomposition.
_VARIANTS_BY_REPLACEMENT = {
    "o": "ø",
    "l": "ł",
    "d": "đ",
    "i": "ı",
    "h": "ħ",
    "oe": "œ",
    "ae": "æ",
    "\N{ARABIC LETTER ALEF}": "ٱ",
    "\N{ARABIC LETTER YEH}": "ىی",
    "\N{ARABIC LETTER KAF}": "ک",
    "\N{ARABIC LETTER HEH}": "ةەہۃ",
    "\N{DEVANAGARI SIGN ANUSVARA}": "\N{DEVANAGARI SIGN CANDRABINDU}",
    "'": "‘’‚ʼʻ′\N{HEBREW PUNCTUATION GERESH}",
    '"': "“”„«»\N{HEBREW PUNCTUATION GERSHAYIM}",
    "-": "‐‒–—−\N{HEBREW PUNCTUATION MAQAF}",
    ".": "\N{ARABIC DECIMAL SEPARATOR}",
    ",": "\N{ARABIC COMMA}\N{ARABIC THOUSANDS SEPARATOR}",
    "%": "\N{ARABIC PERCENT SIGN}",
    "?": "\N{ARABIC QUESTION MARK}",
}
_CHARACTER_VARIANTS = {
    ord(variant): replacement
    for replacement, variants in _VARIANTS_BY_REPLACEMENT.items()
    for variant in variants
}


@lru_cache(maxsize=_CACHED_CHARACTER_COUNT)
def fold_character(character: str) -> str:
    """Return `character` without case and accents, as zero or more characters."""
    if character.isdecimal():
        return str(int(character))
    if character in _DECOMPOSITION_OVERRIDES:
        return _DECOMPOSITION_OVERRIDES[character]
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    unaccented = _OPTIONAL_MARK.sub("", decomposed).translate(_CHARACTER_VARIANTS)
    return unicodedata.normalize("NFC", unaccented)


class _FoldingTable(dict[int, str]):
    """`fold_character` as a table for `str.translate`, which is twice as fast as calling it."""

    def __missing__(self, code_point: int) -> str:
        folded = fold_character(chr(code_point))
        if len(self) < _CACHED_CHARACTER_COUNT:
            self[code_point] = folded
        return folded


_folding_table = _FoldingTable()


def fold_text(text: str) -> str:
    """Return `text` without case and accents: `fold_character` applied to its NFC form.

    Stored search terms and postings hold its results, so a change to them needs a migration.
    """
    if text.isascii():
        return text.lower()
    return _FOLDABLE_RUN.sub(_fold_run, unicodedata.normalize("NFC", text)).lower()


def _fold_run(run: re.Match[str]) -> str:
    text = run[0]
    if "ﾞ" in text or "ﾟ" in text:
        text = _HALF_WIDTH_VOICED_KANA.sub(_compose_kana, text)
    return text.translate(_folding_table)


def _compose_kana(pair: re.Match[str]) -> str:
    # A letter that has no voiced form loses the mark.
    return unicodedata.normalize("NFKC", pair[0])[0]


def is_word(token: str) -> bool:
    """Return whether `token` is a word of a script with spaces, and not a bigram or a symbol."""
    return _WORD.match(token) is not None


def is_bigram_run(token: str) -> bool:
    return _BIGRAM_RUN.match(token) is not None


def tokenize(text: str) -> list[str]:
    """Split `text` into words, bigrams and single symbols, in order.

    A run of a script without spaces yields one token for each character: the bigram that starts
    there, or the character alone at the end of the run.
    """
    tokens: list[str] = []
    for part in text.split():
        # Most parts are one plain word, which this test finds several times faster than _TOKEN.
        if part.isascii() and part.isalnum():
            tokens.append(part[:MAX_TOKEN_LENGTH])
            continue
        for token in _TOKEN.findall(part):
            if token.isascii() or not is_bigram_run(token):
                tokens.append(token[:MAX_TOKEN_LENGTH])
            else:
                tokens.extend(token[index : index + 2] for index in range(len(token)))
    return tokens


def count_bigram_characters(text: str) -> int:
    return 0 if text.isascii() else sum(map(len, _BIGRAM_RUN.findall(text)))
