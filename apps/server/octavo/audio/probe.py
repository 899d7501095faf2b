from pathlib import Path

from octavo.audio.container import get_audio_stream, open_container
from octavo.errors import ApiError, ErrorCode


def measure_audio_duration(path: Path) -> float:
    """Return the seconds of audio in a file, from its packets.

    The duration in a header is absent from streamed recordings, estimated for variable-bit-rate
    MP3, and too long in a truncated file.
    """
    with open_container(path) as container:
        stream = get_audio_stream(container)
        start_tick = end_tick = None
        for packet in container.demux(stream):
            if packet.pts is not None:
                start_tick = max(packet.pts, 0) if start_tick is None else start_tick
                end_tick = packet.pts + (packet.duration or 0)
        if start_tick is None or end_tick is None or end_tick <= start_tick or not stream.time_base:
            raise ApiError(ErrorCode.FILE_DAMAGED)
        return float((end_tick - start_tick) * stream.time_base)
