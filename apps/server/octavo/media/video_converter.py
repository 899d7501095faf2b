"""The video process: decodes the MP4 file at `argv[1]` and prints its duration in seconds.

It writes the poster frame as a BMP file at `argv[2]`.
"""

import sys
from pathlib import Path

from octavo.audio.container import open_container
from octavo.errors import ApiError, ErrorCode
from octavo.subprocesses import limit_memory, report_errors

MAX_MEMORY_BYTES = 2 * 1024**3
# The first frame of a generated clip is often a fade from black.
_POSTER_TIME_SEC = 1.0


def decode_video(path: Path, poster_path: Path) -> float:
    """Decode every frame of an MP4 file, so that a truncated or corrupt one is rejected."""
    with open_container(path) as container:
        if "mp4" not in container.format.name or not container.streams.video:
            raise ApiError(ErrorCode.UNSUPPORTED_FILE)
        stream = container.streams.video[0]
        # The default of one thread per core would count toward the address space limit.
        stream.codec_context.thread_count = 1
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
        poster_frame.to_image().save(poster_path, "BMP")
        return container.duration / 1_000_000


if __name__ == "__main__":
    limit_memory(MAX_MEMORY_BYTES)
    with report_errors():
        sys.stdout.write(str(decode_video(Path(sys.argv[1]), Path(sys.argv[2]))))
