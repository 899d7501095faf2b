from collections.abc import Iterable, Sequence

import numpy as np
from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float]
Color = tuple[int, ...]


def parse_color(color: str, opacity: float = 1) -> Color:
    return (*ImageColor.getrgb(color), round(255 * opacity))


def mix_colors(first: str, second: str, fraction: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(
        f"{round(start + (end - start) * fraction):02x}" for start, end in channels
    )


class Canvas:
    """Draws in fractions of the image: x of its width, y of its height, radii of its short edge."""

    def __init__(self, width: int, height: int) -> None:
        self.image = Image.new("RGB", (width, height))
        self._draw = ImageDraw.Draw(self.image, "RGBA")
        self._short_edge = min(width, height)

    def offset_point(self, origin: Point, x_distance: float, y_distance: float) -> Point:
        """Move a point by fractions of the short edge, so that shapes keep their proportions."""
        return (
            origin[0] + x_distance * self._short_edge / self.image.width,
            origin[1] + y_distance * self._short_edge / self.image.height,
        )

    def fill_gradient(
        self, colors: Sequence[str], top: float, bottom: float, outline: Sequence[Point] = ()
    ) -> None:
        """Fill `outline`, or the whole image, with a vertical gradient from `top` to `bottom`."""
        rows = np.linspace(0, 1, self.image.height)
        stops = np.linspace(top, bottom, len(colors))
        channels = np.array([ImageColor.getrgb(color) for color in colors]).T
        column = np.stack([np.interp(rows, stops, channel) for channel in channels], axis=-1)
        gradient = Image.fromarray(column[:, None].round().astype(np.uint8))
        mask = None
        if outline:
            mask = Image.new("1", self.image.size)
            ImageDraw.Draw(mask).polygon(self._scale(outline), fill=1)
        self.image.paste(gradient.resize(self.image.size, Image.Resampling.NEAREST), mask=mask)

    def fill_circle(self, center: Point, radius: float, color: str, opacity: float = 1) -> None:
        (pixel_center,) = self._scale([center])
        self._draw.circle(pixel_center, radius * self._short_edge, parse_color(color, opacity))

    def fill_shape(self, origin: Point, offsets: Iterable[Point], scale: float, color: str) -> None:
        points = [self.offset_point(origin, x * scale, y * scale) for x, y in offsets]
        self._draw.polygon(self._scale(points), parse_color(color))

    def draw_line(
        self, points: Iterable[Point], width: float, color: str, opacity: float = 1
    ) -> None:
        pixel_width = max(1, round(width * self._short_edge))
        self._draw.line(self._scale(points), parse_color(color, opacity), pixel_width)

    def _scale(self, points: Iterable[Point]) -> list[Point]:
        return [(x * self.image.width, y * self.image.height) for x, y in points]
