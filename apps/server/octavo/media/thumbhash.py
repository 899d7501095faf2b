"""ThumbHash, the placeholder format that expo-image draws (evanw.github.io/thumbhash)."""

import base64
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

_MAX_EDGE_PIXELS = 100
_LUMINANCE_TERM_COUNT = 7
_CHROMA_TERM_COUNT = 3


@dataclass(frozen=True)
class _Spectrum:
    mean: float
    scale: float
    nibbles: list[int]


def encode_thumbhash(image: Image.Image) -> str:
    """Return the base64 ThumbHash of an RGB image."""
    small_image = ImageOps.contain(image, (_MAX_EDGE_PIXELS, _MAX_EDGE_PIXELS))
    red, green, blue = np.moveaxis(np.asarray(small_image) / 255, -1, 0)
    column_count, row_count = (
        max(1, _quantize(edge / max(small_image.size), _LUMINANCE_TERM_COUNT))
        for edge in small_image.size
    )
    luminance = _transform((red + green + blue) / 3, max(3, column_count), max(3, row_count))
    yellow_blue = _transform((red + green) / 2 - blue, _CHROMA_TERM_COUNT, _CHROMA_TERM_COUNT)
    red_green = _transform(red - green, _CHROMA_TERM_COUNT, _CHROMA_TERM_COUNT)
    is_landscape = small_image.width > small_image.height
    header = (
        _quantize(luminance.mean, 63)
        | _quantize((1 + yellow_blue.mean) / 2, 63) << 6
        | _quantize((1 + red_green.mean) / 2, 63) << 12
        | _quantize(luminance.scale, 31) << 18
        | (row_count if is_landscape else column_count) << 24
        | _quantize(yellow_blue.scale, 63) << 27
        | _quantize(red_green.scale, 63) << 33
        | is_landscape << 39
    )
    nibbles = luminance.nibbles + yellow_blue.nibbles + red_green.nibbles
    body = sum(nibble << 4 * index for index, nibble in enumerate(nibbles))
    encoded = header.to_bytes(5, "little") + body.to_bytes((len(nibbles) + 1) // 2, "little")
    return base64.b64encode(encoded).decode()


def _transform(channel: NDArray[np.float64], column_count: int, row_count: int) -> _Spectrum:
    """Apply a cosine transform and keep the upper-left triangle of its coefficients."""
    height, width = channel.shape
    coefficients = _build_basis(row_count, height) @ channel @ _build_basis(column_count, width).T
    mean, *terms = (
        float(coefficients[row, column])
        for row in range(row_count)
        for column in range(column_count)
        if column * row_count < column_count * (row_count - row)
    )
    scale = max(map(abs, terms))
    nibbles = [_quantize(0.5 + 0.5 * term / scale, 15) if scale else 0 for term in terms]
    return _Spectrum(mean, scale, nibbles)


def _build_basis(term_count: int, length: int) -> NDArray[np.float64]:
    return np.cos(np.pi / length * np.outer(range(term_count), np.arange(length) + 0.5)) / length


def _quantize(fraction: float, maximum: int) -> int:
    return int(fraction * maximum + 0.5)
