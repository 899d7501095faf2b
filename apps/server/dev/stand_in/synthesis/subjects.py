"""Foreground figures of the landscapes."""

import math
from random import Random

from dev.stand_in.synthesis.canvas import Canvas, Point


def draw_kite(canvas: Canvas, random: Random) -> None:
    center = (random.uniform(0.58, 0.72), random.uniform(0.18, 0.26))
    tail_x, tail_y = canvas.offset_point(center, -0.02, 0.15)
    string = [
        (tail_x - 0.3 * step**1.4 + 0.02 * math.sin(step * 9), tail_y + (0.88 - tail_y) * step)
        for step in (index / 60 for index in range(61))
    ]
    canvas.draw_line(string, 0.003, "#ffffff")
    canvas.fill_shape(center, [(0, -0.08), (-0.08, -0.01), (-0.02, 0.15)], 1, "#ff5a4f")
    canvas.fill_shape(center, [(0, -0.08), (0.09, 0.01), (-0.02, 0.15)], 1, "#e0302c")


def draw_sailboat(canvas: Canvas, origin: Point, hull_color: str) -> None:
    canvas.fill_shape(origin, [(-1, 0), (1.1, 0), (0.7, 0.3), (-0.75, 0.3)], 0.09, hull_color)
    canvas.fill_shape(origin, [(0, -2), (0, -0.1), (-0.95, -0.1)], 0.09, "#fff8ee")
    canvas.fill_shape(origin, [(0.1, -1.7), (0.95, -0.1), (0.1, -0.1)], 0.09, "#ff8a6b")


def draw_pine(canvas: Canvas, origin: Point, height: float, color: str) -> None:
    for tier_index in range(4):
        top, half_width = -1 + 0.2 * tier_index, 0.12 + 0.05 * tier_index
        offsets = [(0, top), (half_width, top + 0.46), (-half_width, top + 0.46)]
        canvas.fill_shape(origin, offsets, height, color)


def draw_birds(canvas: Canvas, random: Random, color: str) -> None:
    flock_center = (random.uniform(0.25, 0.75), random.uniform(0.16, 0.28))
    wings = [
        (-1, -0.3),
        (-0.45, -0.42),
        (0, 0),
        (0.45, -0.42),
        (1, -0.3),
        (0.45, -0.22),
        (0, 0.2),
        (-0.45, -0.22),
    ]
    for _ in range(random.randint(3, 6)):
        origin = canvas.offset_point(
            flock_center, random.uniform(-0.16, 0.16), random.uniform(-0.07, 0.07)
        )
        canvas.fill_shape(origin, wings, random.uniform(0.01, 0.02), color)


def draw_skyline(canvas: Canvas, random: Random, base_y: float, color: str, light: str) -> None:
    for index in range(26):
        origin = (index / 25, base_y)
        width, height = random.uniform(0.04, 0.07), random.uniform(0.08, 0.3)
        canvas.fill_shape(origin, [(0, 0), (0, -height), (width, -height), (width, 0)], 1, color)
        for _ in range(int(height * 50)):
            x_distance = 0.012 * random.randint(1, int(width / 0.012) - 1)
            y_distance = -0.02 * random.randint(1, int(height / 0.02) - 1)
            canvas.fill_circle(
                canvas.offset_point(origin, x_distance, y_distance), 0.0025, light, 0.8
            )
