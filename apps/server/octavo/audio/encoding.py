from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path
from typing import cast

import av
import numpy as np
from av.audio.stream import AudioStream

from octavo.audio.decoding import SampleFormat, Samples
from octavo.audio.results import M4A_MIME_TYPE


@dataclass(frozen=True)
class Encoding:
    container: str
    codec: str
    mime_type: str
    codec_options: dict[str, str] = field(default_factory=dict)
    container_options: dict[str, str] = field(default_factory=dict)


WAV = Encoding("wav", "pcm_s16le", "audio/wav")
# M4A seeks to the exact sample, whereas variable-bit-rate MP3 can miss by seconds. PyAV's MP3
# encoder also overflows its output buffer at the end of a stream above about 100 kbit/s.
_M4A_OPTIONS = {"movflags": "faststart"}
MUSIC_M4A = Encoding("ipod", "aac", M4A_MIME_TYPE, {"b": "192k", "aac_coder": "fast"}, _M4A_OPTIONS)
SPEECH_M4A = Encoding("ipod", "aac", M4A_MIME_TYPE, {"b": "40k", "aac_coder": "fast"}, _M4A_OPTIONS)


def encode_audio(
    blocks: Iterable[Samples],
    sample_format: SampleFormat,
    encoding: Encoding,
    output_path: Path,
) -> None:
    with av.open(
        output_path, "w", encoding.container, container_options=encoding.container_options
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
