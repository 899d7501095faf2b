"""The audio process. It prints the result of its command as JSON."""

import json
import sys
from dataclasses import asdict
from pathlib import Path

from octavo.audio.probe import measure_audio_duration
from octavo.audio.songs import encode_song
from octavo.audio.speech import encode_chunks, write_chunks
from octavo.subprocesses import limit_memory, report_errors

# FFmpeg and NumPy map about 230 MB of this before a file is opened.
MAX_MEMORY_BYTES = 512 * 1024**2


def run_command(arguments: list[str]) -> object:
    match arguments:
        case ["measure", source]:
            return measure_audio_duration(Path(source))
        case ["split", source, directory, max_duration_sec, max_chunk_sec]:
            limits_sec = float(max_duration_sec), float(max_chunk_sec)
            return asdict(write_chunks(Path(source), Path(directory), *limits_sec))
        case ["join", output, *chunk_paths]:
            encode_chunks(chunk_paths, Path(output))
            return None
        case ["convert-song", source, output, max_duration_sec]:
            return asdict(encode_song(Path(source), Path(output), float(max_duration_sec)))
    raise ValueError(f"arguments must match a command, got {arguments}")


if __name__ == "__main__":
    limit_memory(MAX_MEMORY_BYTES)
    with report_errors():
        sys.stdout.write(json.dumps(run_command(sys.argv[1:]), default=str))
