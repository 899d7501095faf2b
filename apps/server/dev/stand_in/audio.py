import io

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 24_000


def encode_mp3(samples: NDArray[np.floating], sample_rate: int = SAMPLE_RATE) -> bytes:
    """Encode mono `samples` in the range -1 to 1."""
    frame = av.AudioFrame.from_ndarray(
        samples.astype(np.float32).reshape(1, -1), format="fltp", layout="mono"
    )
    frame.sample_rate = sample_rate
    output = io.BytesIO()
    with av.open(output, "w", format="mp3") as container:
        stream = container.add_stream("mp3", rate=sample_rate, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
