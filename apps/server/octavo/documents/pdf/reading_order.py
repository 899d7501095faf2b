"""Puts lines with right-to-left text into reading order.

PDFium does not run the Unicode bidirectional algorithm. It splits a line at every space, guesses
the line's direction by counting the pieces, and then reverses either all of the pieces or none.
So in a mixed line the Arabic words or the Latin words come out reversed, although the letters of
each word are in order. This module sorts the pieces by their position on the page instead.
"""

import math
from dataclasses import dataclass, replace
from itertools import pairwise

import regex

from octavo.documents.pdf.text_page import TextPage

_RTL = r"[\p{Bidi_Class=R}\p{Bidi_Class=AL}]"
_LTR = r"\p{Bidi_Class=L}"
_RTL_CHARACTER = regex.compile(_RTL)
_LTR_CHARACTER = regex.compile(_LTR)
_LINE = regex.compile(r"[^\r\n]+")
# Group names are directions: right-to-left, left-to-right, number, separator and other.
_PIECE = regex.compile(rf"(?P<R>{_RTL}+\p{{M}}*)|(?P<L>{_LTR}+)|(?P<N>\d+)|(?P<S>[.,:/])|(?P<O>\S)")
_LTR_RUN = regex.compile(r"L(?:[^R]*[LN])?|N(?:S?N)*")
_RTL_RUN = regex.compile(r"R(?:[^L]*R)?")
_ALEF_LAM = regex.compile("[اأإآ]ل")
_MIN_SPACE_WIDTH_RATIO = 0.08
_MIRRORED_BRACKETS = str.maketrans("()[]{}<>«»", ")(][}{><»«")


@dataclass(frozen=True)
class _Piece:
    text: str
    direction: str
    start: float
    end: float
    height: float


def restore_reading_order(text_page: TextPage, text: str) -> str:
    """Return `text`, which has the offsets of `text_page.text`, with its lines reordered."""
    rtl_count = 0 if text.isascii() else len(_RTL_CHARACTER.findall(text))
    if rtl_count == 0:
        return text
    is_rtl_page = rtl_count > len(_LTR_CHARACTER.findall(text))

    def reorder_line(line: regex.Match[str]) -> str:
        if not _RTL_CHARACTER.search(line[0]):
            return line[0]
        pieces = _read_visual_pieces(text_page, line)
        if is_rtl_page:
            pieces = _reverse_rtl_run(pieces)
        else:
            for run in _RTL_RUN.finditer(_join_directions(pieces)):
                pieces[run.start() : run.end()] = _reverse_rtl_run(pieces[run.start() : run.end()])
        return "".join(piece.text for piece in pieces)

    return _LINE.sub(reorder_line, text)


def _read_visual_pieces(text_page: TextPage, line: regex.Match[str]) -> list[_Piece]:
    """Return the pieces of `line` from left to right, with brackets as they are drawn."""
    matches = list(_PIECE.finditer(line.string, line.start(), line.end()))
    words = [match for match in matches if match.lastgroup in ("R", "L")]
    baseline = text_page.get_baseline_direction(words[0].start())
    # PDFium mirrors a bracket that follows right-to-left text in its own order.
    is_mirrored = 2 * sum(word.lastgroup == "R" for word in words) >= len(words)
    pieces = []
    for match in matches:
        if match.lastgroup in ("R", "L"):
            is_mirrored = match.lastgroup == "R"
        extent = _measure_extent(text_page, range(*match.span()), baseline)
        piece = _Piece(_restore_ligatures(text_page, match), str(match.lastgroup), *extent)
        pieces.append(_mirror_piece(piece) if is_mirrored else piece)
    return _insert_spaces(sorted(pieces, key=lambda piece: piece.start + piece.end))


def _measure_extent(
    text_page: TextPage, offsets: range, baseline: tuple[float, float]
) -> tuple[float, float, float]:
    """Return where the characters start and end along `baseline`, and their height."""
    x, y = (component / (math.hypot(*baseline) or 1) for component in baseline)
    boxes = [text_page.get_box(offset) for offset in offsets]
    positions = [box[i] * x + box[i + 1] * y for box in boxes for i in (0, 2)]
    left, bottom, right, top = boxes[0]
    return min(positions), max(positions), abs((top - bottom) * x) + abs((right - left) * y)


def _insert_spaces(pieces: list[_Piece]) -> list[_Piece]:
    """Derive spaces from the gaps, because the spaces that PDFium adds have no true position."""
    spaced_pieces = pieces[:1]
    for left, right in pairwise(pieces):
        if right.start - left.end > _MIN_SPACE_WIDTH_RATIO * min(left.height, right.height):
            spaced_pieces.append(_Piece(" ", "O", left.end, right.start, left.height))
        spaced_pieces.append(right)
    return spaced_pieces


def _restore_ligatures(text_page: TextPage, word: regex.Match[str]) -> str:
    """Swap the letters of a lam-alef glyph, which PDFium reverses along with the word."""

    def order_letters(pair: regex.Match[str]) -> str:
        offset = word.start() + pair.start()
        is_one_glyph = text_page.get_box(offset) == text_page.get_box(offset + 1)
        return pair[0][::-1] if is_one_glyph else pair[0]

    return _ALEF_LAM.sub(order_letters, word[0])


def _reverse_rtl_run(visual_pieces: list[_Piece]) -> list[_Piece]:
    """Return the reading order of a right-to-left run. Latin phrases and numbers keep theirs."""
    pieces = [_mirror_piece(piece) for piece in visual_pieces]
    for run in _LTR_RUN.finditer(_join_directions(visual_pieces)):
        pieces[run.start() : run.end()] = reversed(visual_pieces[run.start() : run.end()])
    return pieces[::-1]


def _mirror_piece(piece: _Piece) -> _Piece:
    return replace(piece, text=piece.text.translate(_MIRRORED_BRACKETS))


def _join_directions(pieces: list[_Piece]) -> str:
    return "".join(piece.direction for piece in pieces)
