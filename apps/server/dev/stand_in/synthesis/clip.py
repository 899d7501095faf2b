import math
from io import BytesIO

import av
import numpy as np
from PIL import Image, ImageOps

_FRAME_RATE_HZ = 20
_PAN_FRACTION = 0.2


def get_scene_size(width: int, height: int) -> tuple[int, int]:
    """Return the size of the picture that a clip of the given size pans across."""
    return round(width * (1 + _PAN_FRACTION)), height


def render_clip(scene: Image.Image, width: int, height: int, duration_sec: int) -> bytes:
    """Return an H.264 MP4 file that pans across `scene`."""
    pixels = np.asarray(ImageOps.fit(scene.convert("RGB"), get_scene_size(width, height)))
    frame_count = duration_sec * _FRAME_RATE_HZ
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream(
            "libx264",
            _FRAME_RATE_HZ,
            {"preset": "ultrafast"},
            width=width,
            height=height,
            pix_fmt="yuv420p",
        )
        for frame_index in range(frame_count):
            position = (1 - math.cos(math.pi * frame_index / frame_count)) / 2
            left = round(position * (pixels.shape[1] - width))
            frame = av.VideoFrame.from_ndarray(pixels[:, left : left + width], "rgb24")
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
