"""The photo process: converts the file at `argv[1]` to a JPEG at `argv[2]`.

It prints the result's size, or an error code, as JSON. A 100-megapixel photo decodes to 400 MB,
which a child process returns to the system when it exits and the API process would not.
"""

import json
import sys
from pathlib import Path

from octavo.media.images import ImageError, decode_image, encode_jpeg
from octavo.subprocesses import limit_memory

MAX_MEMORY_BYTES = 2 * 1024**3
MAX_PHOTO_EDGE_PIXELS = 2048


def convert_photo(source_path: Path, output_path: Path) -> dict[str, object]:
    try:
        image = decode_image(source_path, MAX_PHOTO_EDGE_PIXELS)
    except ImageError as error:
        return {"errorCode": error.code}
    output_path.write_bytes(encode_jpeg(image))
    return {"width": image.width, "height": image.height}


if __name__ == "__main__":
    limit_memory(MAX_MEMORY_BYTES)
    json.dump(convert_photo(Path(sys.argv[1]), Path(sys.argv[2])), sys.stdout)
