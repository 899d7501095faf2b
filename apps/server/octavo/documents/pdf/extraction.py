"""Extracts the text of every page."""

from contextlib import closing
from pathlib import Path

import pypdfium2

from octavo.documents.pdf.cleanup import clean_pages
from octavo.documents.pdf.form_fields import read_field_lines
from octavo.documents.pdf.limits import MAX_PAGE_COUNT, MAX_TEXT_LENGTH, ExitCode, PdfRejectedError
from octavo.documents.pdf.reading_order import restore_reading_order
from octavo.documents.pdf.text_page import TextPage
from octavo.documents.pdf.unmapped_glyphs import UnmappedGlyphResolver


def extract_pages(
    document: pypdfium2.PdfDocument, path: Path, shard_index: int, shard_count: int
) -> list[str]:
    """Return the text of each page in one of `shard_count` consecutive page ranges."""
    if len(document) > MAX_PAGE_COUNT:
        raise PdfRejectedError(ExitCode.TOO_LONG)
    glyph_resolver = UnmappedGlyphResolver(path)
    raw_pages = []
    text_length = 0
    start, end = (len(document) * index // shard_count for index in (shard_index, shard_index + 1))
    for page_index in range(start, end):
        with closing(document[page_index]) as page:
            text_page = TextPage(page)
            field_lines = read_field_lines(page)
            text_length += len(text_page.text) + sum(map(len, field_lines))
            if text_length > MAX_TEXT_LENGTH // shard_count:
                raise PdfRejectedError(ExitCode.TOO_LONG)
            text = glyph_resolver.resolve_text(text_page, page_index)
            raw_pages.append("\n".join([restore_reading_order(text_page, text), *field_lines]))
    return clean_pages(raw_pages)
