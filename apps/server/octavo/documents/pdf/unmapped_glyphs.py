"""Restores characters that PDFium returns as raw character codes.

macOS writes ToUnicode ranges that cross a byte boundary, such as `<19ff><1a00><63cf>`. The PDF
specification forbids them, and PDFium then discards the whole block, valid ranges included. The
affected characters are looked up in the font's own ranges, which keeps PDFium's layout and speed.
"""

import re
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

from octavo.documents.pdf.text_page import TextPage

if TYPE_CHECKING:
    from pypdf import PdfReader
    from pypdf.generic import DictionaryObject

# Only a two-byte code can cross a byte boundary.
_TWO_BYTE_CHARACTER = re.compile("[\u0100-\ufffd]")
_RANGE_BLOCK = re.compile(rb"beginbfrange(.*?)endbfrange", re.DOTALL)
_RANGE = re.compile(rb"<([\dA-F]{4})>\s*<([\dA-F]{4})>\s*(?:<([\dA-F]+)>|\[.*?\])", re.I | re.S)


class UnmappedGlyphResolver:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._mappings_by_cmap: dict[bytes, dict[int, str]] = {}

    def resolve_text(self, text_page: TextPage, page_index: int) -> str:
        """Return the page's text with unmapped characters replaced. Offsets do not change."""
        text = text_page.text
        candidates = set(_TWO_BYTE_CHARACTER.findall(text))
        if not any(text_page.is_unmapped(text.index(character)) for character in candidates):
            return text
        mappings = self._read_page_mappings(page_index)
        return "".join(
            mappings.get(text_page.get_font_name(offset), {}).get(ord(character), character)
            if text_page.is_unmapped(offset)
            else character
            for offset, character in enumerate(text)
        )

    @cached_property
    def _reader(self) -> "PdfReader":
        # Few documents need pypdf, and its import takes as long as extracting 50 pages.
        from pypdf import PdfReader

        return PdfReader(self._path)

    def _read_page_mappings(self, page_index: int) -> dict[str, dict[int, str]]:
        try:
            fonts = self._reader.pages[page_index]["/Resources"]["/Font"].values()  # type: ignore[index]  # pypdf types dictionary values as PdfObject
            return dict(self._read_font_mapping(font.get_object()) for font in fonts)
        # pypdf raises many exception types on malformed files. PDFium's text is usable without it.
        except Exception:
            return {}

    def _read_font_mapping(self, font: "DictionaryObject") -> tuple[str, dict[int, str]]:
        cmap = font["/ToUnicode"].get_data() if "/ToUnicode" in font else b""  # type: ignore[attr-defined]  # a stream, typed as PdfObject
        if cmap not in self._mappings_by_cmap:
            self._mappings_by_cmap[cmap] = _parse_ranges(cmap)
        return str(font.get("/BaseFont", "")).removeprefix("/"), self._mappings_by_cmap[cmap]


def _parse_ranges(cmap: bytes) -> dict[int, str]:
    mapping = {}
    for first, last, target in _RANGE.findall(b"\n".join(_RANGE_BLOCK.findall(cmap))):
        if len(target) == 4:
            codes = range(int(first, 16), int(last, 16) + 1)
            mapping.update({code: chr(int(target, 16) + index) for index, code in enumerate(codes)})
    return mapping
