"""Canned Markdown answers. The files are in `answers/`; `$topic` stands for the question."""

import re
from pathlib import Path

from dev.stand_in.prompt import hash_text

ANSWER_DIRECTORY = Path(__file__).parent / "answers"
MAX_TOPIC_LENGTH = 80

KEYWORD_PATTERNS = {
    "code": r"code|python|javascript|typescript|function|sql|bug|regex|script",
    "maths": r"maths?|equation|solve|formula|quadratic|integral|derivative|interest",
    "comparison": r"compare|versus|vs|table|difference|pros|better",
    "recipe": r"recipe|cook|dinner|lunch|eat|meal|fridge",
    "email": r"e-?mail|letter|reply|draft|rewrite",
    "story": r"story|poem|adventure|tale|mystery|song",
    "plan": r"plan|trip|schedule|itinerary|week|weekend|workout",
    "ideas": r"ideas?|brainstorm|names|suggest|gift",
}
FALLBACK_NAMES = ("explanation", "advice", "steps")


def _format_topic(question: str) -> str:
    topic = " ".join(question.split())
    if len(topic) > MAX_TOPIC_LENGTH:
        topic = topic[:MAX_TOPIC_LENGTH].rstrip() + "…"
    return re.sub(r"([\\`*_\[\]<>$|~])", r"\\\1", topic)


def _select_answer_name(question: str) -> str:
    for name, pattern in KEYWORD_PATTERNS.items():
        if re.search(rf"\b(?:{pattern})\b", question, re.IGNORECASE):
            return name
    return FALLBACK_NAMES[hash_text(question) % len(FALLBACK_NAMES)]


def write_general_answer(question: str) -> str:
    template = (ANSWER_DIRECTORY / f"{_select_answer_name(question)}.md").read_text("utf-8")
    return template.strip().replace("$topic", _format_topic(question))
