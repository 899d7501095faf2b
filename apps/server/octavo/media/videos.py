from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from octavo.audio.container import open_container
from octavo.errors import ApiError, ErrorCode

# The first frame of a generated clip is often a fade from black.
_POSTER_TIME_SEC = 1.0


@dataclass(frozen=True)
class DecodedVideo:
    poster: Image.Image
    duration_sec: float


def decode_video(path: Path) -> DecodedVideo:
    """Decode every frame of an MP4 file, so that a truncated or corrupt one is rejected."""
    with open_container(path) as container:
        if "mp4" not in container.format.name or not container.streams.video:
            raise ApiError(ErrorCode.UNSUPPORTED_FILE)
        stream = container.streams.video[0]
        # A fragmented MP4 file declares 0 frames.
        declared_frame_count = stream.frames
        packet_count = 0
        poster_frame = None
        for packet in container.demux(stream):
            packet_count += packet.size > 0
            for frame in packet.decode():
                if poster_frame is None or (frame.time or 0) <= _POSTER_TIME_SEC:
                    poster_frame = frame
        if poster_frame is None or packet_count < declared_frame_count or not container.duration:
            raise ApiError(ErrorCode.FILE_DAMAGED)
        return DecodedVideo(poster_frame.to_image(), container.duration / 1_000_000)
