"""The `search_terms` column, which makes a row searchable, and the queries that match it.

Terms come from the shared tokenizer and not from a PostgreSQL text search configuration, which
cannot segment Chinese, Japanese or Thai.
"""

from base64 import urlsafe_b64encode
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from octavo.tokenization import fold_text, is_bigram_run, tokenize

# PostgreSQL's limits for one tsvector. The token limit keeps the value under 1 MB.
_MAX_POSITION = 16_383
_MAX_POSITIONS_PER_TERM = 255
_MAX_TOKEN_COUNT = 40_000
_POSITION_LABELS = [str(min(number, _MAX_POSITION)) for number in range(1, _MAX_TOKEN_COUNT + 1)]


@dataclass(frozen=True)
class Phrase:
    """Folded tokens that must be adjacent. If `is_prefix`, the last one may be incomplete."""

    tokens: tuple[str, ...]
    is_prefix: bool


class SearchableMixin:
    search_terms: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)


def build_search_index(table_name: str) -> Index:
    # Every search scans GIN's pending list, which holds the recent writes of all users. The
    # minimum size bounds that scan and still batches the index updates.
    return Index(
        f"ix_{table_name}_search_terms",
        "search_terms",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 64},
    )


def build_search_terms(scope_id: UUID, *texts: str | None) -> str:
    """Return the tsvector literal for `texts`, with positions. `scope_id` is the owner's ID."""
    tokens = tokenize(fold_text("\n".join(text for text in texts if text)))
    positions: defaultdict[str, list[str]] = defaultdict(list)
    for token, label in zip(tokens, _POSITION_LABELS, strict=False):
        positions[token].append(label)
    prefix = _build_scope_prefix(scope_id)
    return " ".join(
        f"{_quote_term(prefix + token)}:{','.join(token_positions[:_MAX_POSITIONS_PER_TERM])}"
        for token, token_positions in positions.items()
    )


def build_search_query(scope_id: UUID, clauses: Sequence[Sequence[Phrase]]) -> str:
    """Return the tsquery literal that matches a text with one phrase of each clause."""
    prefix = _build_scope_prefix(scope_id)
    alternatives = (
        " | ".join(_build_phrase_query(prefix, phrase) for phrase in clause) for clause in clauses
    )
    return " & ".join(f"({alternative})" for alternative in alternatives)


def _build_phrase_query(prefix: str, phrase: Phrase) -> str:
    tokens = phrase.tokens
    terms = [_quote_term(prefix + token) for token in tokens]
    # A final bigram already covers the single character that ends its run.
    if len(tokens) > 1 and len(tokens[-2]) == 2 and is_bigram_run(tokens[-2]):
        return " <-> ".join(terms[:-1])
    return " <-> ".join(terms) + (":*" if phrase.is_prefix else "")


def _build_scope_prefix(scope_id: UUID) -> str:
    """Return the prefix that gives each scope a separate key range in the GIN index.

    It makes the cost of a search independent of other accounts. It is not access control: prefixes
    can collide, so every query also filters on `user_id`.
    """
    return urlsafe_b64encode(scope_id.bytes[-3:]).decode()


def _quote_term(term: str) -> str:
    return "'" + term.replace("\\", "\\\\").replace("'", "''") + "'"
