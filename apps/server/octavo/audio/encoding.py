from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path
from typing import BinaryIO, cast

import av
import numpy as np
from av.audio.stream import AudioStream

from octavo.audio.decoding import SampleFormat, Samples


@dataclass(frozen=True)
class Encoding:
    container: str
    codec: str
    mime_type: str
    codec_options: dict[str, str] = field(default_factory=dict)
    container_options: dict[str, str] = field(default_factory=dict)


WAV = Encoding("wav", "pcm_s16le", "audio/wav")
MUSIC_MP3 = Encoding("mp3", "libmp3lame", "audio/mpeg", {"b": "192k"})
# MP4 seeks to the exact sample, whereas variable-bit-rate MP3 can miss by seconds.
SPEECH_M4A = Encoding(
    "ipod", "aac", "audio/mp4", {"b": "40k", "aac_coder": "fast"}, {"movflags": "faststart"}
)


def encode_audio(
    blocks: Iterable[Samples],
    sample_format: SampleFormat,
    encoding: Encoding,
    output: Path | BinaryIO,
) -> None:
    with av.open(
        output, "w", encoding.container, container_options=encoding.container_options
    ) as container:
        stream = cast(
            AudioStream,
            container.add_stream(
                encoding.codec,
                sample_format.rate_hz,
                encoding.codec_options,
                layout=sample_format.layout,
            ),
        )
        for samples in blocks:
            frame = av.AudioFrame.from_ndarray(
                np.ascontiguousarray(samples).reshape(1, -1), "s16", sample_format.layout
            )
            frame.sample_rate = sample_format.rate_hz
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
