"""Elements that several scenes share."""

import math
from random import Random

from sample_data.canvas import WHITE, Canvas, Color, Point, add_alpha, mix_colors
from sample_data.palettes import NIGHT, Palette

RIDGE_SEGMENT_COUNT = 256


def draw_sky(canvas: Canvas, palette: Palette, random: Random, horizon: float) -> Point:
    """Return the position of the sun or moon."""
    canvas.draw_rectangle((0, 0), (1, 1), palette.horizon)
    canvas.fill_gradient(palette.zenith, palette.horizon, bottom=horizon)
    sun_position = (random.uniform(0.15, 0.85), horizon * random.uniform(0.25, 0.55))
    canvas.draw_glow(sun_position, 0.3 if palette is NIGHT else 0.5, palette.sun)
    canvas.draw_circle(sun_position, random.uniform(0.045, 0.075), palette.sun)
    if palette is NIGHT:
        for _ in range(140):
            position = (random.random(), random.random() * horizon)
            canvas.draw_circle(position, random.uniform(0.0008, 0.0026), add_alpha(WHITE, 0.8))
    else:
        for _ in range(random.randint(2, 4)):
            position = (random.random(), horizon * random.uniform(0.15, 0.6))
            color = mix_colors(palette.horizon, WHITE, 0.5)
            draw_cloud(canvas, position, random.uniform(0.035, 0.06), color)
    return sun_position


def create_dome_outline(width: float = 1) -> list[Point]:
    angles = [math.pi * step / 24 for step in range(25)]
    return [(width * math.cos(angle), -math.sin(angle)) for angle in angles]


def draw_cloud(canvas: Canvas, position: Point, size: float, color: Color) -> None:
    for x_offset, scale in ((-1.9, 0.4), (-1.1, 0.7), (0, 1), (1.2, 0.6)):
        origin = canvas.offset_point(position, x_offset * size, 0)
        canvas.draw_shape(origin, create_dome_outline(), scale * size, color)


def create_ridge(random: Random, y: float, amplitude: float, roughness: float) -> list[Point]:
    """Sum sine waves. A `roughness` of 0.2 gives dunes, and 0.5 gives mountains."""
    waves = [
        (random.uniform(4, 7) * 2.1**octave, random.uniform(0, math.tau), roughness**octave)
        for octave in range(5)
    ]
    ridge = []
    for step in range(RIDGE_SEGMENT_COUNT + 1):
        x = step / RIDGE_SEGMENT_COUNT
        offset = sum(weight * math.sin(frequency * x + phase) for frequency, phase, weight in waves)
        ridge.append((x, y + amplitude * offset))
    return ridge


def fill_below_ridge(canvas: Canvas, ridge: list[Point], color: Color) -> None:
    canvas.draw_polygon([*ridge, (1, 1), (0, 1)], color)


def get_depth_color(palette: Palette, proximity: float) -> Color:
    return mix_colors(palette.background, palette.foreground, proximity)


def draw_pine(canvas: Canvas, base: Point, height: float, color: Color) -> None:
    for tier in range(5):
        half_width, y = 0.24 - 0.04 * tier, 0.06 - 0.18 * tier
        canvas.draw_shape(base, [(-half_width, y), (half_width, y), (0, y - 0.34)], height, color)
