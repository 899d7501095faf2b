"""Reads the passages of an index."""

from sqlalchemy import ColumnElement, select

from octavo.database import db
from octavo.retrieval.models import Passage, SourceIndex
from octavo.retrieval.sources import Chunk


def read_chunks(index: SourceIndex, *conditions: ColumnElement[bool]) -> dict[int, Chunk]:
    """Return the chunks that meet `conditions` by position, in source order."""
    rows = db.session.execute(
        select(Passage.position, Passage.location, Passage.text)
        .where(Passage.index_id == index.id, *conditions)
        .order_by(Passage.position)
    )
    return {position: Chunk(location, text) for position, location, text in rows}


def read_page_text(index: SourceIndex, page: int) -> str:
    return "".join(chunk.text for chunk in read_chunks(index, Passage.location == page).values())
