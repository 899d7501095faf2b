from random import Random

import numpy as np
from numpy.typing import NDArray

MELODY_RATE_HZ = 22_050
_MAJOR_SCALE_SEMITONES = (0, 2, 4, 5, 7, 9, 11)
_CHORD_PROGRESSIONS = ((0, 4, 5, 3), (5, 3, 0, 4), (0, 5, 3, 4), (3, 4, 0, 5))
# The loudness of each bar: introduction, verse, chorus and ending.
_BAR_GAINS = (0.4, 0.5, 0.6, 0.65, 0.6, 0.75, 1, 1, 0.9, 1, 0.6, 0.35)
_BEATS_PER_BAR = 4


def compose_melody(description: str) -> NDArray[np.float64]:
    """Return about 30 seconds of bass, chords and melody that depend on `description`."""
    random = Random(description)
    beat_length = round(MELODY_RATE_HZ * 60 / random.randint(88, 120))
    tonic_hz = 220 * 2 ** (random.randint(0, 7) / 12)
    progression = random.choice(_CHORD_PROGRESSIONS)
    motif = [random.choice((0, 2, 4, 4, 7, None)) for _ in range(4 * _BEATS_PER_BAR)]
    track = np.zeros((len(_BAR_GAINS) + 1) * _BEATS_PER_BAR * beat_length)

    def add_note(degree: int, start_beat: float, beat_count: float, gain: float) -> None:
        octave, step = divmod(degree, len(_MAJOR_SCALE_SEMITONES))
        frequency_hz = tonic_hz * 2 ** (octave + _MAJOR_SCALE_SEMITONES[step] / 12)
        note = gain * _synthesize_note(frequency_hz, round(beat_count * beat_length))
        start_index = round(start_beat * beat_length)
        track[start_index : start_index + len(note)] += note

    for bar_index, gain in enumerate(_BAR_GAINS):
        root = progression[bar_index % len(progression)]
        first_beat = bar_index * _BEATS_PER_BAR
        for beat in (0, 2):
            add_note(root - 7, first_beat + beat, 2, gain)
        for interval in (0, 2, 4):
            add_note(root + interval, first_beat + interval / 16, 6, 0.35 * gain)
        for step_index in range(2 * _BEATS_PER_BAR):
            motif_interval = motif[(2 * first_beat + step_index) % len(motif)]
            if motif_interval is not None:
                add_note(root + motif_interval + 7, first_beat + step_index / 2, 1.5, 0.5 * gain)
    return 0.8 * np.trim_zeros(track) / np.abs(track).max()


def _synthesize_note(frequency_hz: float, length: int) -> NDArray[np.float64]:
    times = np.arange(length) / MELODY_RATE_HZ
    phases = 2 * np.pi * frequency_hz * times
    envelope = np.minimum(times / 0.008, 1) * np.linspace(1, 0, length) ** 3
    return envelope * (np.sin(phases) + 0.3 * np.sin(2 * phases) + 0.1 * np.sin(3 * phases))
