"""Chooses the chunks that go to the model with a free question."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, zip_longest

from sqlalchemy import select

from octavo.database import db
from octavo.retrieval.bm25 import rank_positions
from octavo.retrieval.models import Passage, Posting, SourceIndex
from octavo.retrieval.passages import read_chunks
from octavo.retrieval.references import find_page_references, find_time_references
from octavo.retrieval.sources import Chunk, SourceKind
from octavo.retrieval.terms import TermAnalyzer

TOP_CHUNK_COUNT = 6

# A question with at most this many terms that occur in the source may be a follow-up.
_MAX_FOLLOW_UP_TERM_COUNT = 3
_MAX_PREVIOUS_QUESTION_COUNT = 3


@dataclass(frozen=True)
class _Query:
    postings: dict[str, bytes]
    referenced_positions: list[int]

    @property
    def term_count(self) -> int:
        # Single characters are option labels, or repeat the bigrams of a script without spaces.
        return sum(len(term) > 1 for term in self.postings)

    @property
    def is_self_contained(self) -> bool:
        return bool(self.referenced_positions) or self.term_count > _MAX_FOLLOW_UP_TERM_COUNT

    def merge(self, other: "_Query") -> "_Query":
        positions = self.referenced_positions + other.referenced_positions
        return _Query(self.postings | other.postings, positions)

    def rank(self) -> list[int]:
        return self.referenced_positions + rank_positions(self.postings.values(), TOP_CHUNK_COUNT)


def rank_chunks(
    index: SourceIndex,
    question: str,
    previous_questions: Sequence[str] = (),
    previous_citations: Sequence[int] = (),
) -> list[Chunk]:
    """Return the best chunks for `question`, best first. `previous_questions` is oldest first.

    A short question can be a follow-up or a new topic, so its own ranking alternates with the
    ranking that includes the questions before it. Evenly spaced chunks fill any remaining slots:
    "what is this about?" matches no term and still needs text.
    """
    analyzer = TermAnalyzer(index.language)
    query = contextual_query = _build_query(index, analyzer, question)
    for previous_question in reversed(previous_questions[-_MAX_PREVIOUS_QUESTION_COUNT:]):
        if contextual_query.is_self_contained:
            break
        previous_query = _build_query(index, analyzer, previous_question)
        contextual_query = contextual_query.merge(previous_query)
        if previous_query.postings and not query.postings:
            break

    if contextual_query.term_count == 0:
        # "1B, 2A" after a quiz refers to what the last answer cited.
        cited_positions = _find_positions(index, previous_citations[:TOP_CHUNK_COUNT])
        query = contextual_query = contextual_query.merge(_Query({}, cited_positions))

    alternating = chain.from_iterable(zip_longest(query.rank(), contextual_query.rank()))
    candidates = [position for position in alternating if position is not None]
    candidates += [slot * index.passage_count // TOP_CHUNK_COUNT for slot in range(TOP_CHUNK_COUNT)]
    positions = list(dict.fromkeys(candidates))[:TOP_CHUNK_COUNT]
    chunks = read_chunks(index, Passage.position.in_(positions))
    return [chunks[position] for position in positions if position in chunks]


def _build_query(index: SourceIndex, analyzer: TermAnalyzer, question: str) -> _Query:
    terms = set(analyzer.get_question_terms(question))
    rows = db.session.execute(
        select(Posting.term, Posting.weights).where(
            Posting.index_id == index.id, Posting.term.in_(terms)
        )
    )
    postings = {row.term: row.weights for row in rows}
    is_document = index.kind is SourceKind.DOCUMENT
    locations = find_page_references(question) if is_document else find_time_references(question)
    return _Query(postings, _find_positions(index, locations))


def _find_positions(index: SourceIndex, locations: Sequence[int]) -> list[int]:
    """Return the chunks of the given pages, or the chunks that contain the given seconds."""
    positions = select(Passage.position).where(Passage.index_id == index.id)
    if index.kind is SourceKind.DOCUMENT:
        queries = [
            positions.where(Passage.location == page).order_by(Passage.position)
            for page in locations
        ]
    else:
        queries = [
            positions.where(Passage.location <= second).order_by(Passage.position.desc()).limit(1)
            for second in locations
        ]
    # One chunk of each page first, so that a long page does not displace the next one.
    rounds = zip_longest(*(db.session.scalars(query).all() for query in queries))
    return [position for position in chain.from_iterable(rounds) if position is not None]
