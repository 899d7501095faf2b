import math
from random import Random

from PIL import Image

from dev.stand_in.synthesis import subjects
from dev.stand_in.synthesis.canvas import Canvas, Point, mix_colors
from dev.stand_in.synthesis.palettes import Palette, choose_palette, mentions

_HORIZON_Y = 0.66
# Pillow draws no antialiased polygons, so the scene is drawn larger and reduced.
_SUPERSAMPLING_FACTOR = 2
_RIDGE_POINT_COUNT = 240


def draw_landscape(prompt: str, width: int, height: int) -> Image.Image:
    """Draw a scene whose palette, terrain and figures follow the words and hash of `prompt`."""
    random = Random(prompt)
    palette = choose_palette(prompt, random)
    canvas = Canvas(width * _SUPERSAMPLING_FACTOR, height * _SUPERSAMPLING_FACTOR)
    sun_x = random.choice([random.uniform(0.2, 0.36), random.uniform(0.64, 0.8)])
    _draw_sky(canvas, palette, random, sun_x)
    if mentions(prompt, "city|skyline|street"):
        subjects.draw_skyline(canvas, random, _HORIZON_Y, palette.near_land, palette.sun)
        _draw_water(canvas, palette, random, sun_x)
    elif mentions(prompt, "sea|ocean|beach|waves?|lake|boat|coast|harbou?r"):
        _fill_ridge(canvas, _trace_ridge(random, _HORIZON_Y - 0.05, 0.06, True), palette, 0.1)
        _draw_water(canvas, palette, random, sun_x)
        subjects.draw_sailboat(canvas, (1 - sun_x, 0.78), palette.near_land)
    else:
        _draw_land(canvas, palette, random, prompt)
    if mentions(prompt, "kite"):
        subjects.draw_kite(canvas, random)
    elif not palette.has_stars:
        subjects.draw_birds(canvas, random, palette.near_land)
    return canvas.image.reduce(_SUPERSAMPLING_FACTOR)


def _draw_sky(canvas: Canvas, palette: Palette, random: Random, sun_x: float) -> None:
    canvas.fill_gradient(palette.sky, 0, _HORIZON_Y)
    for _ in range(140 if palette.has_stars else 0):
        center = (random.random(), random.uniform(0, 0.5))
        canvas.fill_circle(center, random.uniform(0.001, 0.003), "#ffffff", 1 - 2 * center[1])
    center, radius = (sun_x, random.uniform(0.3, 0.48)), random.uniform(0.07, 0.11)
    for glow_scale in (2.7, 2.0, 1.45):
        canvas.fill_circle(center, radius * glow_scale, palette.sun, 0.07)
    canvas.fill_circle(center, radius, palette.sun)


def _draw_land(canvas: Canvas, palette: Palette, random: Random, prompt: str) -> None:
    is_smooth = mentions(prompt, "hills?|dunes?|desert")
    has_peaks = mentions(prompt, "mountains?|peaks?|snow") or (
        not is_smooth and random.random() < 0.6
    )
    has_trees = mentions(prompt, "forest|pines?|trees?") or (
        not is_smooth and random.random() < 0.5
    )
    layer_count = 4
    for layer_index in range(layer_count):
        depth = layer_index / (layer_count - 1)
        is_jagged = has_peaks and layer_index < 2
        ridge = _trace_ridge(random, 0.56 + 0.3 * depth, 0.09 if is_jagged else 0.055, is_jagged)
        color = _fill_ridge(canvas, ridge, palette, depth)
        if has_trees and layer_index >= 2:
            for origin in random.sample(ridge, 26 if layer_index == 2 else 9):
                subjects.draw_pine(canvas, origin, random.uniform(0.06, 0.16) * depth**2, color)


def _trace_ridge(random: Random, base_y: float, amplitude: float, is_jagged: bool) -> list[Point]:
    weights = (1, 0.45, 0.18, 0.07) if is_jagged else (1, 0.3)
    waves = [
        (weight, random.uniform(5, 8) * 2.1**octave, random.uniform(0, math.tau))
        for octave, weight in enumerate(weights)
    ]
    ridge = []
    for index in range(_RIDGE_POINT_COUNT + 1):
        x = index / _RIDGE_POINT_COUNT
        offset = 0.0
        for weight, frequency, phase in waves:
            sine = math.sin(x * frequency + phase)
            offset += weight * (math.asin(sine) / 1.4 if is_jagged else sine)
        ridge.append((x, base_y + amplitude * offset))
    return ridge


def _fill_ridge(canvas: Canvas, ridge: list[Point], palette: Palette, depth: float) -> str:
    """Fill the land below `ridge`, hazier toward its base, and return the color of its crest."""
    color = mix_colors(palette.far_land, palette.near_land, depth)
    haze_color = mix_colors(color, palette.sky[-1], 0.4 * (1 - depth))
    top = min(y for _, y in ridge)
    canvas.fill_gradient((color, haze_color), top + 0.05, top + 0.35, [*ridge, (1, 1), (0, 1)])
    return color


def _draw_water(canvas: Canvas, palette: Palette, random: Random, sun_x: float) -> None:
    colors = (mix_colors(palette.sky[1], palette.far_land, 0.4), palette.near_land)
    canvas.fill_gradient(colors, _HORIZON_Y, 1, [(0, _HORIZON_Y), (1, _HORIZON_Y), (1, 1), (0, 1)])
    for index in range(70):
        distance = random.random() ** 1.5
        is_reflection = index % 2 == 0
        x = sun_x + random.gauss(0, 0.02 + 0.04 * distance) if is_reflection else random.random()
        y = _HORIZON_Y + 0.005 + 0.32 * distance
        half_length = random.uniform(0.01, 0.05)
        opacity = (0.7 if is_reflection else 0.16) * (1 - 0.7 * distance)
        canvas.draw_line([(x - half_length, y), (x + half_length, y)], 0.004, palette.sun, opacity)
