"""The photo process: converts the file at `argv[1]` to a JPEG at `argv[2]`.

A 100-megapixel photo decodes to 400 MB, which a child process returns to the system when it
exits and the API process would not.
"""

import sys
from pathlib import Path

from octavo.media.images import decode_image, encode_jpeg
from octavo.subprocesses import limit_memory, report_errors

MAX_MEMORY_BYTES = 2 * 1024**3
MAX_PHOTO_EDGE_PIXELS = 2048


if __name__ == "__main__":
    limit_memory(MAX_MEMORY_BYTES)
    with report_errors():
        image = decode_image(Path(sys.argv[1]), MAX_PHOTO_EDGE_PIXELS)
        Path(sys.argv[2]).write_bytes(encode_jpeg(image))
