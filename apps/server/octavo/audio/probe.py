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
        summed_ticks = end_tick = 0
        for packet in container.demux(stream):
            # Packets before time 0 hold the encoder's priming samples.
            if packet.pts is not None and packet.pts >= 0:
                summed_ticks += packet.duration or 0
                end_tick = packet.pts + (packet.duration or 0)
        # Timestamps restart in concatenated files, and WebM rounds each packet's duration down.
        tick_count = max(summed_ticks, end_tick - max(stream.start_time or 0, 0))
        if tick_count <= 0 or not stream.time_base:
            raise ApiError(ErrorCode.FILE_DAMAGED)
        return float(tick_count * stream.time_base)
