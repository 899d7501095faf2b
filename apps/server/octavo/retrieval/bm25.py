"""BM25 weights. They are computed when a source is indexed, so ranking only adds them up."""

import struct
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from io import BytesIO

import numpy as np
from numpy.typing import NDArray

# The usual BM25 parameters, k1 and b.
_TERM_SATURATION = 1.2
_LENGTH_NORMALIZATION = 0.75

# Scales the score of a further chunk of the same page, so that the top chunks span more pages.
_REPEATED_LOCATION_FACTOR = 0.5
_CANDIDATE_COUNT = 50

_TERM_BATCH_SIZE = 250
_POSTING_TYPE = np.dtype([("position", "<u4"), ("location", "<u4"), ("weight", "<f4")])
_POSTING_ENTRY = struct.Struct("<IIf")


def build_postings(chunks: Iterable[tuple[int, Sequence[str]]]) -> dict[str, bytes]:
    """Map each term to the packed position, location and weight of each chunk that contains it.

    `chunks` yields the location and the terms of each chunk. Entries are packed at once, with the
    term's count in place of its weight, because a long source has millions of them.
    """
    entries_by_term: defaultdict[str, bytearray] = defaultdict(bytearray)
    lengths = []
    for position, (location, terms) in enumerate(chunks):
        lengths.append(len(terms))
        for term, count in Counter(terms).items():
            entries_by_term[term] += _POSTING_ENTRY.pack(position, location, count)
    if not entries_by_term:
        return {}

    length_ratios = np.array(lengths) / np.mean(lengths)
    dampings = _TERM_SATURATION * (1 + _LENGTH_NORMALIZATION * (length_ratios - 1))
    postings: dict[str, bytes] = {}
    while entries_by_term:
        # Removing each batch keeps one copy of the entries in memory.
        batch_size = min(_TERM_BATCH_SIZE, len(entries_by_term))
        batch = dict(entries_by_term.popitem() for _ in range(batch_size))
        postings |= _weigh_entries(batch, dampings)
    return postings


def _weigh_entries(
    entries_by_term: dict[str, bytearray], dampings: NDArray[np.float64]
) -> dict[str, bytes]:
    """Replace each entry's count with its weight. `dampings` has one value for each chunk."""
    entries = np.frombuffer(bytearray().join(entries_by_term.values()), dtype=_POSTING_TYPE)
    chunk_counts = (
        np.array([len(packed) for packed in entries_by_term.values()]) // entries.itemsize
    )
    rarities = np.log1p((len(dampings) - chunk_counts + 0.5) / (chunk_counts + 0.5))
    counts = entries["weight"]
    frequencies = counts * (_TERM_SATURATION + 1) / (counts + dampings[entries["position"]])
    entries["weight"] = frequencies * np.repeat(rarities, chunk_counts)

    packed_entries = BytesIO(entries.tobytes())
    return {term: packed_entries.read(len(packed)) for term, packed in entries_by_term.items()}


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
