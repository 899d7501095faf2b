"""BM25 weights. They are computed when a source is indexed, so ranking only adds them up."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

import numpy as np

# The usual BM25 parameters, k1 and b.
_TERM_SATURATION = 1.2
_LENGTH_NORMALIZATION = 0.75

_POSTING_TYPE = np.dtype([("position", "<u4"), ("weight", "<f4")])


def build_postings(chunk_terms: Sequence[Sequence[str]]) -> dict[str, bytes]:
    """Map each term to the packed (chunk position, weight) pairs of the chunks that contain it."""
    chunk_count = len(chunk_terms)
    average_length = max(1.0, sum(map(len, chunk_terms)) / max(1, chunk_count))
    frequencies: defaultdict[str, list[tuple[int, float]]] = defaultdict(list)
    for position, terms in enumerate(chunk_terms):
        length_ratio = len(terms) / average_length
        damping = _TERM_SATURATION * (1 + _LENGTH_NORMALIZATION * (length_ratio - 1))
        for term, count in Counter(terms).items():
            frequencies[term].append((position, count * (_TERM_SATURATION + 1) / (count + damping)))

    postings = {}
    for term, pairs in frequencies.items():
        weights = np.array(pairs, dtype=_POSTING_TYPE)
        weights["weight"] *= math.log(1 + (chunk_count - len(pairs) + 0.5) / (len(pairs) + 0.5))
        postings[term] = weights.tobytes()
    return postings


def rank_positions(postings: Iterable[bytes], limit: int) -> list[int]:
    """Return the positions of the `limit` chunks with the highest total weight, best first."""
    pairs = np.frombuffer(b"".join(postings), dtype=_POSTING_TYPE)
    scores = np.bincount(pairs["position"], weights=pairs["weight"])
    best_positions = np.argsort(-scores, kind="stable")[:limit]
    return [int(position) for position in best_positions if scores[position] > 0]
