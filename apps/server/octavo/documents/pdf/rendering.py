"""Renders one page as an image."""

from io import BytesIO

import pypdfium2

# Body text of an A4 page stays sharp at twice the width of a phone screen.
LONG_SIDE_PIXELS = 2_200
_JPEG_QUALITY = 85


def render_page(document: pypdfium2.PdfDocument, page_number: int) -> bytes:
    """Return the JPEG image of the 1-based page, with its form fields filled in."""
    page = document[page_number - 1]
    image = page.render(scale=LONG_SIDE_PIXELS / max(page.get_size())).to_pil()
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=_JPEG_QUALITY)
    return output.getvalue()
