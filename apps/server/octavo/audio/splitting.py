from collections.abc import Iterable, Iterator

import numpy as np

from octavo.audio.decoding import SampleFormat, Samples
from octavo.audio.levels import WINDOW_SEC, get_window_length, measure_levels

# Longer than the closure inside a word, and shorter than the gap between two sentences.
_PAUSE_SEC = 0.3
_SEARCH_FRACTION = 0.25


def split_at_pauses(
    blocks: Iterable[Samples], sample_format: SampleFormat, max_chunk_sec: float
) -> Iterator[Samples]:
    """Regroup blocks into chunks of at most `max_chunk_sec` that end at their quietest point.

    Every sample appears once and in order, and only one chunk is held in memory.
    """
    max_length = int(max_chunk_sec * sample_format.rate_hz)
    pending_blocks: list[Samples] = []
    pending_length = 0
    for block in blocks:
        pending_blocks.append(block)
        pending_length += len(block)
        while pending_length > max_length:
            samples = np.concatenate(pending_blocks)
            split_index = _find_pause_index(samples[:max_length], sample_format)
            yield samples[:split_index]
            pending_blocks = [samples[split_index:]]
            pending_length -= split_index
    if pending_length:
        yield np.concatenate(pending_blocks)


def _find_pause_index(samples: Samples, sample_format: SampleFormat) -> int:
    search_start_index = int(len(samples) * (1 - _SEARCH_FRACTION))
    levels = measure_levels(samples[search_start_index:], sample_format)
    pause_window_count = round(_PAUSE_SEC / WINDOW_SEC)
    pause_levels = np.convolve(levels, np.ones(pause_window_count), "valid")
    window_index = int(pause_levels.argmin()) + pause_window_count // 2
    return search_start_index + window_index * get_window_length(sample_format)
