"""Markdown reduced to its prose, for previews and for speech."""

import re

from markdown_it import MarkdownIt
from markdown_it.token import Token

PREVIEW_LENGTH = 120
# Enough Markdown to yield a full preview, without parsing a whole answer.
PREVIEW_SOURCE_LENGTH = 300
# The parser pads each row to the header's width, so a short text can produce 100,000 cells.
MAX_TABLE_CELL_COUNT = 10_000

_parser = MarkdownIt("commonmark").enable(["table", "strikethrough"])
# A cell separator, with the following cell if that belongs to the delimiter row.
_TABLE_SYNTAX_PATTERN = re.compile(r"\|(?:[ :]*-+[ :]*(?=\||$))?", re.M)
_DISPLAY_MATH_PATTERN = re.compile(r"\$\$.{1,2000}?\$\$|^\\\[.{1,2000}?\\\]", re.S | re.M)
_INLINE_MATH_PATTERN = re.compile(r"\$(?=\S)([^$\n]{1,200})(?<=\S)\$(?!\d)")
_MARKER_PATTERN = re.compile(r"^\[[ xX]\] | ?\[(?:p\. \d+|\d+(?::\d\d){1,2})\]|\*\*")
# One line that starts with a letter and has no character of Markdown or maths syntax.
_PLAIN_LINE_PATTERN = re.compile(r"[^\W\d_][^\n\r\0*_`~\[<&\\$]*")


def _get_inline_text(token: Token) -> str:
    text = "".join(
        child.content if child.type in ("text", "code_inline") else " "
        for child in token.children or []
        if child.type in ("text", "code_inline", "softbreak", "hardbreak")
    )
    return _MARKER_PATTERN.sub("", _INLINE_MATH_PATTERN.sub(r"\1", text)).strip()


def _estimate_table_cell_count(markdown: str) -> int:
    """Count each run of lines as one table, with a column for each pipe of its widest line."""
    blocks = (block.split("\n") for block in markdown.split("\n\n"))
    return sum(len(lines) * max(line.count("|") for line in lines) for lines in blocks)


def extract_paragraphs(markdown: str) -> list[str]:
    """Return the text of each block, without code blocks, display maths, URLs or citations.

    Each table cell is a block. Above `MAX_TABLE_CELL_COUNT`, tables are read as running text.
    """
    if _PLAIN_LINE_PATTERN.fullmatch(markdown):
        return [markdown.strip()]
    source = _DISPLAY_MATH_PATTERN.sub("", markdown)
    if _estimate_table_cell_count(source) > MAX_TABLE_CELL_COUNT:
        source = _TABLE_SYNTAX_PATTERN.sub(" ", source)
    tokens = _parser.parse(source)
    paragraphs = (_get_inline_text(token) for token in tokens if token.type == "inline")
    return [paragraph for paragraph in paragraphs if paragraph]


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` on one line, cut to `max_length` at a word boundary where one is near."""
    line = " ".join(text.split())
    if len(line) <= max_length:
        return line
    space_index = line.rfind(" ", max_length // 2, max_length)
    return line[: space_index if space_index > 0 else max_length - 1] + "…"


def build_answer_preview(markdown: str) -> str:
    prose = " ".join(extract_paragraphs(markdown[:PREVIEW_SOURCE_LENGTH]))
    return shorten_text(prose or markdown, PREVIEW_LENGTH)
