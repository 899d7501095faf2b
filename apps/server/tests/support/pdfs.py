"""Builds PDFs for tests, in any script and without a font file."""

from io import BytesIO

from pypdf import PdfWriter
from pypdf.generic import (
    ArrayObject,
    DecodedStreamObject,
    DictionaryObject,
    NameObject,
    NumberObject,
    read_object,
)

PAGE_WIDTH, PAGE_HEIGHT = 600, 800
FONT_SIZE = 6
FIRST_CODE = 0x2100

FONT = b"""<< /Type /Font /Subtype /Type0 /BaseFont /TestFont /Encoding /Identity-H
/DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /TestFont /DW 600
/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >>
/FontDescriptor << /Type /FontDescriptor /FontName /TestFont /Flags 4 /Ascent 800 /Descent -200
/FontBBox [0 -200 600 800] /ItalicAngle 0 /StemV 80 >> >>] >>"""


def build_pdf(pages, *, rotation=0, extra_cmap_range=None, user_password=None, owner_password=None):
    """Each page is a string of lines that are drawn from left to right, one glyph a character.

    A page can also be a list of lines, each a list of glyph texts, to draw ligatures.
    """
    pages = [page.split("\n") if isinstance(page, str) else page for page in pages]
    glyphs = sorted({glyph for page in pages for line in page for glyph in line})
    codes = {glyph: FIRST_CODE + index for index, glyph in enumerate(glyphs)}
    writer = PdfWriter()
    font = read_object(BytesIO(FONT), writer)
    font[NameObject("/ToUnicode")] = _add_stream(writer, _build_cmap(codes, extra_cmap_range))
    fonts = DictionaryObject({NameObject("/F1"): writer._add_object(font)})
    for lines in pages:
        page = writer.add_blank_page(PAGE_WIDTH, PAGE_HEIGHT)
        page[NameObject("/Resources")] = DictionaryObject({NameObject("/Font"): fonts})
        page[NameObject("/Rotate")] = NumberObject(rotation)
        page[NameObject("/Contents")] = ArrayObject([_add_stream(writer, _draw(lines, codes))])
    if owner_password:
        writer.encrypt(user_password or "", owner_password, algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def _draw(lines, codes):
    strings = ("".join(f"{codes[glyph]:04x}" for glyph in line) for line in lines)
    operators = " ".join(f"<{string}> Tj T*" for string in strings)
    return f"BT /F1 {FONT_SIZE} Tf 9 TL 20 {PAGE_HEIGHT - 30} Td {operators} ET"


def _build_cmap(codes, extra_range):
    ranges = [
        f"<{code:04x}><{code:04x}><{glyph.encode('utf-16-be').hex()}>"
        for glyph, code in codes.items()
    ]
    ranges += [extra_range] if extra_range else []
    header = "begincmap\n1 begincodespacerange\n<0000><ffff>\nendcodespacerange"
    return "\n".join([header, f"{len(ranges)} beginbfrange", *ranges, "endbfrange", "endcmap"])


def _add_stream(writer, text):
    stream = DecodedStreamObject()
    stream.set_data(text.encode())
    return writer._add_object(stream)
