"""Grounds one chat answer in a document or a transcript."""

from collections.abc import Generator, Sequence
from dataclasses import dataclass, field

from octavo.retrieval import prompts
from octavo.retrieval.citations import filter_citations
from octavo.retrieval.indexing import get_index
from octavo.retrieval.passages import read_chunks
from octavo.retrieval.ranking import rank_chunks
from octavo.retrieval.schemas import SourceChunk
from octavo.retrieval.sections import split_sections
from octavo.retrieval.sources import Chunk, Intent, Source, SourceKind
from octavo.retrieval.summaries import RequestCompletion, SummaryProgress, summarize_sections


@dataclass(frozen=True)
class CitedAnswer:
    text: str
    # Pages, or whole seconds for a transcript.
    citations: list[int]
    source_chunks: list[SourceChunk]


@dataclass
class GroundingPlan:
    """The source material of one answer. Exhaust `summarize_sections` before building content."""

    index_id: int
    kind: SourceKind
    question: str
    intent: Intent | None
    # One section is quoted directly. Several are summarized first.
    sections: list[list[Chunk]]
    is_sampled: bool = False
    _summaries: list[str] = field(default_factory=list)

    @property
    def instructions(self) -> str:
        return prompts.build_instructions(self.kind)

    @property
    def _needs_summaries(self) -> bool:
        return len(self.sections) > 1

    @property
    def _chunks(self) -> list[Chunk]:
        return [chunk for section in self.sections for chunk in section]

    def summarize_sections(
        self, request_completion: RequestCompletion
    ) -> Generator[SummaryProgress, None, None]:
        """Yield progress while a long source is summarized. Closing the generator cancels it."""
        if self._needs_summaries:
            self._summaries = yield from summarize_sections(
                self.index_id, self.kind, self.sections, request_completion
            )

    def build_user_content(self) -> str:
        """Return the last user message for the model: the quoted material and the question."""
        if self._needs_summaries:
            quoted_data = prompts.quote_summaries(self._summaries)
        else:
            quoted_data = prompts.quote_chunks(self.kind, self._chunks)
        return prompts.build_user_content(quoted_data, self.intent, self.question)

    def resolve_citations(self, answer: str) -> CitedAnswer:
        """Remove every citation of a location that was not sent to the model."""
        chunks = self._chunks
        text, citations = filter_citations(self.kind, answer, {chunk.location for chunk in chunks})
        if self._needs_summaries:
            # All chunks would make the message a second copy of the source.
            chunks = [chunk for chunk in chunks if chunk.location in citations]
        return CitedAnswer(text, citations, [self._build_source_chunk(chunk) for chunk in chunks])

    def _build_source_chunk(self, chunk: Chunk) -> SourceChunk:
        is_document = self.kind is SourceKind.DOCUMENT
        return SourceChunk(
            page=chunk.location if is_document else None,
            start_sec=None if is_document else chunk.location,
            text=chunk.text.strip(),
        )


def plan_grounding(
    source: Source,
    *,
    question: str,
    previous_questions: Sequence[str],
    intent: Intent | None,
    previous_citations: Sequence[int] = (),
) -> GroundingPlan:
    """Read the material for one answer. An `intent` selects all of the source."""
    index = get_index(source)
    if intent is None:
        chunks = rank_chunks(index, question, previous_questions, previous_citations)
        return GroundingPlan(index.id, source.kind, question, None, [chunks])
    sections = split_sections(list(read_chunks(index).values()))
    is_sampled = sum(map(len, sections)) < index.passage_count
    return GroundingPlan(index.id, source.kind, question, intent, sections, is_sampled)
