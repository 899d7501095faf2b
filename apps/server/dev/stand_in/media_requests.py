"""Request parsing that the image and video protocols share."""

import re
from collections.abc import Mapping

from aiohttp import web
from PIL import Image, UnidentifiedImageError

from dev.stand_in.protocol import create_error, require

MAX_EDGE_PIXELS = 3840


def read_prompt(fields: Mapping[str, object]) -> str:
    require(fields.get("model"), "model is required")
    require(fields.get("prompt"), "prompt is required")
    return str(fields["prompt"])


def read_size(fields: Mapping[str, object]) -> tuple[int, int]:
    size = str(fields.get("size"))
    require(re.fullmatch(r"[1-9]\d*x[1-9]\d*", size), "size must be WIDTHxHEIGHT")
    width, height = map(int, size.split("x"))
    require(width % 16 == height % 16 == 0, "The edges of size must be divisible by 16")
    require(max(width, height) <= MAX_EDGE_PIXELS, f"An edge exceeds {MAX_EDGE_PIXELS} pixels")
    return width, height


def read_image(fields: Mapping[str, object], name: str) -> Image.Image | None:
    field = fields.get(name)
    if not isinstance(field, web.FileField):
        return None
    try:
        return Image.open(field.file, formats=("PNG", "JPEG", "WEBP")).convert("RGB")
    except UnidentifiedImageError as error:
        message = f"{name} must be PNG, JPEG or WebP"
        raise create_error(web.HTTPBadRequest, "invalid_image_file", message) from error
