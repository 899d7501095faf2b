"""The passage index of a source. Deleting its `SourceIndex` row deletes all of it."""

import uuid

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from octavo.database import Base
from octavo.retrieval.sources import SourceKind
from octavo.search_terms import SearchableMixin, build_search_index


class SourceIndex(Base):
    __tablename__ = "source_indexes"
    __table_args__ = (UniqueConstraint("user_id", "kind", "source_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[SourceKind]
    source_id: Mapped[uuid.UUID]
    # A Snowball algorithm name.
    language: Mapped[str]
    passage_count: Mapped[int]


class IndexPart(Base):
    __abstract__ = True

    index_id: Mapped[int] = mapped_column(
        ForeignKey("source_indexes.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Passage(SearchableMixin, IndexPart):
    """A stored `Chunk`. `position` counts the passages of a source from 0."""

    __tablename__ = "passages"
    __table_args__ = (Index(None, "index_id", "location"), build_search_index("passages"))

    position: Mapped[int] = mapped_column(primary_key=True)
    location: Mapped[int]
    text: Mapped[str]
    segment_starts: Mapped[list[tuple[int, float]]] = mapped_column(JSONB)


class Posting(IndexPart):
    """The BM25 weights of one term, as packed by `bm25.build_postings`."""

    __tablename__ = "postings"

    term: Mapped[str] = mapped_column(primary_key=True)
    weights: Mapped[bytes]


class SectionSummary(IndexPart):
    __tablename__ = "section_summaries"

    # The SHA-256 of the request, so that a changed prompt or section size misses the cache.
    request_digest: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
