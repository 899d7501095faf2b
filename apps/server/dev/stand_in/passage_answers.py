"""Answers that quote sentences of the supplied passages, with their citations."""

import json
from dataclasses import dataclass

import regex

from dev.stand_in.prompt import ChatPrompt
from octavo.retrieval.prompts import QUOTED_DATA_HEADING, SECTION_TASK, TASKS, USER_MESSAGE_HEADING
from octavo.retrieval.sources import Intent
from octavo.retrieval.terms import TermAnalyzer, detect_language, split_words

MAX_SENTENCE_LENGTH = 280
PREFERRED_SENTENCE_LENGTH = 130
QUIZ_QUESTION_COUNT = 5

SENTENCE_BOUNDARY = regex.compile(r"(?<=[.!?؟])\s+(?=\P{Ll})|(?<=[。！？])|\n")
CITED_LINE = regex.compile(r"^- (.+) (\[[^\]]+\])$", regex.MULTILINE)
MARKDOWN_CHARACTER = regex.compile(r"[*_`#<>|\[\]$\\~•]")


@dataclass(frozen=True)
class Quote:
    text: str
    citation: str

    def __str__(self) -> str:
        return f"{self.text} {self.citation}"


def write_passage_answer(prompt: ChatPrompt) -> str | None:
    if not prompt.last_text.startswith(QUOTED_DATA_HEADING):
        return None
    _, quoted_json, request_text = prompt.last_text.split("\n", maxsplit=2)
    passages = [
        quotes for item in json.loads(quoted_json) for quotes in _read_passages(item) if quotes
    ]
    if not passages:
        return "I couldn't find that in the source."
    main_quotes = [min(quotes, key=_measure_awkwardness) for quotes in passages]
    task, _, question = request_text.partition(USER_MESSAGE_HEADING)

    if SECTION_TASK in task:
        return _format_bullets(_pick_evenly(main_quotes, 4))
    if TASKS[Intent.SUMMARIZE] in task:
        opening, *parts = _pick_evenly(main_quotes, 5)
        return f"### Summary\n\n{opening}\n\n{_format_bullets(parts)}".strip()
    if TASKS[Intent.KEY_POINTS] in task:
        return f"### Key points\n\n{_format_bullets(_pick_evenly(main_quotes, 6))}"
    if TASKS[Intent.QUIZ] in task:
        return _write_quiz(_pick_evenly(main_quotes, QUIZ_QUESTION_COUNT))
    return _answer_question(question, passages)


def _read_passages(item: dict[str, str]) -> list[list[Quote]]:
    """Return the sentences of each passage. Every line of a section summary is one passage."""
    if "sectionSummary" in item:
        return [[Quote(*parts)] for parts in CITED_LINE.findall(item["sectionSummary"])]
    sentences = SENTENCE_BOUNDARY.split(MARKDOWN_CHARACTER.sub("", item["text"]))
    texts = (sentence.strip()[:MAX_SENTENCE_LENGTH] for sentence in sentences)
    return [[Quote(text, item["citation"]) for text in texts if text]]


def _measure_awkwardness(quote: Quote) -> tuple[bool, int]:
    """Prefer a complete sentence of moderate length to a heading or a fragment."""
    is_fragment = quote.text[0].islower() or quote.text[-1] not in ".。"
    return is_fragment, abs(len(quote.text) - PREFERRED_SENTENCE_LENGTH)


def _pick_evenly(quotes: list[Quote], count: int) -> list[Quote]:
    indexes = (round(step * (len(quotes) - 1) / (count - 1)) for step in range(count))
    return [quotes[index] for index in dict.fromkeys(indexes)]


def _format_bullets(quotes: list[Quote]) -> str:
    return "\n".join(f"- {quote}" for quote in quotes)


def _write_quiz(quotes: list[Quote]) -> str:
    answers = [max(regex.findall(r"\w{1,20}|\S", quote.text), key=len) for quote in quotes]
    questions = []
    for index, (quote, answer) in enumerate(zip(quotes, answers, strict=True)):
        options = sorted(set((answers * 2)[index : index + 3]), key=str.lower)
        choices = "\n".join(f"   - {'ABC'[rank]}) {option}" for rank, option in enumerate(options))
        sentence = quote.text.replace(answer, "**…**", 1)
        questions.append(f"{index + 1}. {sentence} {quote.citation}\n{choices}")
    return "\n\n".join(["### Quiz", "Fill in the gaps, and reply with your answers.", *questions])


def _answer_question(question: str, passages: list[list[Quote]]) -> str:
    source_text = " ".join(quote.text for quotes in passages for quote in quotes)
    analyzer = TermAnalyzer(detect_language(split_words(source_text)))
    question_terms = set(analyzer.get_question_terms(question))

    def count_shared_terms(quote: Quote) -> int:
        return len(question_terms.intersection(analyzer.get_question_terms(quote.text)))

    best, *others = (
        max(sorted(quotes, key=_measure_awkwardness), key=count_shared_terms)
        for quotes in passages[:3]
    )
    related = [quote for quote in others if count_shared_terms(quote)]
    return f"{best}\n\nRelated passages:\n\n{_format_bullets(related)}" if related else str(best)
