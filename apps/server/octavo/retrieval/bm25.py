"""BM25 weights. They are computed when a source is indexed, so ranking only adds them up."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

import numpy as np

# The usual BM25 parameters, k1 and b.
_TERM_SATURATION = 1.2
_LENGTH_NORMALIZATION = 0.75

# Scales the score of a further chunk of the same page, so that the top chunks span more pages.
_REPEATED_LOCATION_FACTOR = 0.5
_CANDIDATE_COUNT = 50

_POSTING_TYPE = np.dtype([("position", "<u4"), ("location", "<u4"), ("weight", "<f4")])


def build_postings(
    chunk_terms: Sequence[Sequence[str]], locations: Sequence[int]
) -> dict[str, bytes]:
    """Map each term to the packed position, location and weight of each chunk that contains it."""
    chunk_count = len(chunk_terms)
    average_length = max(1.0, sum(map(len, chunk_terms)) / max(1, chunk_count))
    entries_by_term: defaultdict[str, list[tuple[int, int, float]]] = defaultdict(list)
    for position, (terms, location) in enumerate(zip(chunk_terms, locations, strict=True)):
        length_ratio = len(terms) / average_length
        damping = _TERM_SATURATION * (1 + _LENGTH_NORMALIZATION * (length_ratio - 1))
        for term, count in Counter(terms).items():
            weight = count * (_TERM_SATURATION + 1) / (count + damping)
            entries_by_term[term].append((position, location, weight))

    postings = {}
    for term, entries in entries_by_term.items():
        posting = np.array(entries, dtype=_POSTING_TYPE)
        posting["weight"] *= math.log(1 + (chunk_count - len(entries) + 0.5) / (len(entries) + 0.5))
        postings[term] = posting.tobytes()
    return postings


def rank_positions(postings: Iterable[bytes], limit: int) -> list[int]:
    """Return the positions of the `limit` chunks with the highest total weight, best first."""
    entries = np.frombuffer(b"".join(postings), dtype=_POSTING_TYPE)
    positions, first_indexes, groups = np.unique(
        entries["position"], return_index=True, return_inverse=True
    )
    locations = entries["location"][first_indexes]
    scores = np.bincount(groups, weights=entries["weight"])
    seen_locations = set()
    for index in np.argsort(-scores, kind="stable")[:_CANDIDATE_COUNT]:
        if locations[index] in seen_locations:
            scores[index] *= _REPEATED_LOCATION_FACTOR
        seen_locations.add(locations[index])
    return [int(position) for position in positions[np.argsort(-scores, kind="stable")[:limit]]]
