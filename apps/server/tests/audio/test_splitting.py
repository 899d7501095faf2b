import numpy as np

from octavo.audio.decoding import SPEECH_FORMAT
from octavo.audio.splitting import split_at_pauses
from tests.support.media_files import create_samples


def split_samples(samples, max_chunk_sec):
    return list(split_at_pauses(np.array_split(samples, 7), SPEECH_FORMAT, max_chunk_sec))


def test_chunk_ends_in_the_pause_and_not_in_a_shorter_gap():
    samples = create_samples(15, [(0, 8), (8.5, 9.5), (9.55, 15)])

    first_chunk, _ = split_samples(samples, 10)

    assert 8 < len(first_chunk) / SPEECH_FORMAT.rate_hz < 8.5


def test_audio_without_pauses_is_split_within_the_limit_and_loses_no_sample():
    samples = create_samples(45)

    chunks = split_samples(samples, 4)

    assert max(map(len, chunks)) <= 4 * SPEECH_FORMAT.rate_hz
    assert np.array_equal(np.concatenate(chunks), samples)
