import numpy as np
from numpy.typing import NDArray

from octavo.audio.decoding import FULL_SCALE, SampleFormat, Samples

WINDOW_SEC = 0.02
WAVEFORM_BAR_COUNT = 64

# The root mean square amplitude of each window of WINDOW_SEC, from 0 to 1.
Levels = NDArray[np.float32]


def get_window_length(sample_format: SampleFormat) -> int:
    return round(sample_format.rate_hz * WINDOW_SEC)


def measure_levels(samples: Samples, sample_format: SampleFormat) -> Levels:
    window_length = get_window_length(sample_format)
    window_count = len(samples) // window_length
    windows = samples[: window_count * window_length].reshape(
        window_count, window_length * samples.shape[1]
    )
    # The standard deviation ignores the constant offset that some microphones add.
    return windows.std(axis=1, dtype=np.float32) / FULL_SCALE


def compute_waveform(levels: Levels) -> list[int]:
    """Return WAVEFORM_BAR_COUNT bar heights from 0 to 100, relative to the loudest bar."""
    if not levels.any():
        return [0] * WAVEFORM_BAR_COUNT
    repeat_count = -(-WAVEFORM_BAR_COUNT // len(levels))
    sections = np.array_split(np.repeat(levels, repeat_count), WAVEFORM_BAR_COUNT)
    heights = [float(section.mean()) for section in sections]
    return [round(100 * height / max(heights)) for height in heights]
