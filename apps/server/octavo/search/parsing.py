"""Turns what a user typed into the phrases that the index and the highlighter match.

Persian separates the parts of a word with a zero-width non-joiner, which people also type as a
space or omit. The index drops the character, so a query in Arabic script also matches its words
joined together, and each of its words written as two.
"""

from collections.abc import Iterator, Sequence
from itertools import pairwise

import regex

from octavo.search_terms import Phrase
from octavo.tokenization import fold_text, tokenize

# A compound with a suffix has three parts.
_MAX_JOINED_PART_COUNT = 3

_NON_JOINER = "\N{ZERO WIDTH NON-JOINER}"
_ARABIC_LETTER = r"[\p{Arabic}&&\p{L}]"
_ARABIC_LETTER_PAIR = regex.compile(rf"{_ARABIC_LETTER}{{2}}", regex.V1)
_SPLIT_POINT = regex.compile(rf"(?<={_ARABIC_LETTER}{{2}})(?={_ARABIC_LETTER}{{2}})", regex.V1)


def parse_query(query: str) -> list[list[Phrase]]:
    """Return a clause for each whitespace-separated part of `query` that has a token.

    A clause lists the spellings of its part. No character of `query` acts as an operator.
    """
    parts = [part for part in query.split() if tokenize(fold_text(part))]
    clauses = [list(_generate_spellings(part)) for part in parts]
    folded_parts = [fold_text(part) for part in parts]
    for start in range(len(parts)):
        for end in range(start + 2, min(start + _MAX_JOINED_PART_COUNT, len(parts)) + 1):
            if _can_join(folded_parts[start:end]):
                for clause in clauses[start:end]:
                    clause.append(_build_phrase("".join(folded_parts[start:end])))
    return clauses


def _generate_spellings(part: str) -> Iterator[Phrase]:
    folded_part = fold_text(part)
    yield _build_phrase(folded_part)
    if _NON_JOINER in part:
        yield _build_phrase(fold_text(part.replace(_NON_JOINER, " ")))
        return
    for split_point in _SPLIT_POINT.finditer(folded_part):
        index = split_point.start()
        # As a prefix, the second half would match unrelated words after a preposition.
        yield _build_phrase(f"{folded_part[:index]} {folded_part[index:]}", is_prefix=False)


def _can_join(folded_parts: Sequence[str]) -> bool:
    boundaries = (left[-1] + right[0] for left, right in pairwise(folded_parts))
    return all(map(_ARABIC_LETTER_PAIR.match, boundaries))


def _build_phrase(folded_text: str, *, is_prefix: bool = True) -> Phrase:
    return Phrase(tuple(tokenize(folded_text)), is_prefix)
