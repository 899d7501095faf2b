"""The text of one PDFium page, with access to the glyph behind each character."""

import ctypes
import re
from bisect import bisect_left
from functools import cached_property

import pypdfium2
import pypdfium2.raw as pdfium_api

_FONT_NAME_BUFFER_BYTES = 256
_ASTRAL_CHARACTER = re.compile("[\U00010000-\U0010ffff]")


class TextPage:
    """Every `offset` parameter is an index into `text`."""

    def __init__(self, page: pypdfium2.PdfPage) -> None:
        self._text_page = page.get_textpage()
        self.text: str = self._text_page.get_text_range(errors="surrogatepass")

    def is_unmapped(self, offset: int) -> bool:
        """Return whether the character is a raw character code that PDFium could not map."""
        glyph_index = self._get_glyph_index(offset)
        return bool(pdfium_api.FPDFText_HasUnicodeMapError(self._text_page, glyph_index) == 1)

    def get_font_name(self, offset: int) -> str:
        buffer = ctypes.create_string_buffer(_FONT_NAME_BUFFER_BYTES)
        glyph_index = self._get_glyph_index(offset)
        pdfium_api.FPDFText_GetFontInfo(self._text_page, glyph_index, buffer, len(buffer), None)
        return buffer.value.decode(errors="replace")

    def get_baseline_direction(self, offset: int) -> tuple[float, float]:
        matrix = pdfium_api.FS_MATRIX()
        pdfium_api.FPDFText_GetMatrix(self._text_page, self._get_glyph_index(offset), matrix)
        return matrix.a, matrix.b

    def get_box(self, offset: int) -> tuple[float, float, float, float]:
        """Return left, bottom, right and top of the glyph's advance width and line height."""
        return self._text_page.get_charbox(self._get_glyph_index(offset), loose=True)

    @cached_property
    def _astral_offsets(self) -> list[int]:
        return [match.start() for match in _ASTRAL_CHARACTER.finditer(self.text)]

    def _get_glyph_index(self, offset: int) -> int:
        # PDFium counts UTF-16 code units.
        utf16_offset = offset + bisect_left(self._astral_offsets, offset)
        return int(pdfium_api.FPDFText_GetCharIndexFromTextIndex(self._text_page, utf16_offset))
