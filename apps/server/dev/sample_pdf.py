"""Typesets simple PDFs for the seed data."""

from collections.abc import Sequence
from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, PageBreak, Paragraph, SimpleDocTemplate

HEADING_STYLE = ParagraphStyle(
    "heading", fontName="Helvetica-Bold", fontSize=20, leading=26, spaceAfter=16
)
BODY_STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=13, leading=19, spaceAfter=12)
MARGIN_POINTS = 44


def typeset_pdf(pages: Sequence[Sequence[str]]) -> bytes:
    """Each page is a heading followed by paragraphs, in Latin script."""
    flowables: list[Flowable] = []
    for heading, *paragraphs in pages:
        flowables.append(Paragraph(escape(heading), HEADING_STYLE))
        flowables += [Paragraph(escape(paragraph), BODY_STYLE) for paragraph in paragraphs]
        flowables.append(PageBreak())
    output = BytesIO()
    template = SimpleDocTemplate(
        output, pagesize=A5, leftMargin=MARGIN_POINTS, rightMargin=MARGIN_POINTS
    )
    template.build(flowables)
    return output.getvalue()
