from pathlib import Path

import numpy as np

from octavo.audio.decoding import MUSIC_FORMAT, decode_audio
from octavo.audio.encoding import MUSIC_M4A, encode_audio
from octavo.audio.levels import compute_waveform, measure_levels
from octavo.audio.results import AudioSummary
from octavo.errors import ApiError, ErrorCode


def encode_song(source_path: Path, output_path: Path, max_duration_sec: float) -> AudioSummary:
    blocks = list(decode_audio(source_path, MUSIC_FORMAT, max_duration_sec))
    if not blocks:
        raise ApiError(ErrorCode.FILE_DAMAGED)
    encode_audio(blocks, MUSIC_FORMAT, MUSIC_M4A, output_path)
    levels = np.concatenate([measure_levels(block, MUSIC_FORMAT) for block in blocks])
    duration_sec = sum(map(len, blocks)) / MUSIC_FORMAT.rate_hz
    return AudioSummary(round(duration_sec, 2), compute_waveform(levels))
