import math
from random import Random

from sample_data.canvas import (
    BLACK,
    WHITE,
    Canvas,
    Color,
    Point,
    add_alpha,
    mix_colors,
    parse_colors,
)
from sample_data.palettes import ACCENT_COLORS, Palette

CITRUS_COLORS = parse_colors("#FF9421 #FFD02E #8CC63F #F4604F")
PETAL_COLORS = parse_colors("#FFFFFF #F76C82 #FFC93C #C9A0F0 #FF8A5B")
STEM, POLLEN, COFFEE, MILK, WOOD = parse_colors("#2F7347 #8A5A1E #A9682F #FFF1DC #D9A871")
SHADOW = add_alpha(BLACK, 0.14)


def draw_flowers(canvas: Canvas, palette: Palette, random: Random) -> None:
    canvas.fill_gradient(palette.horizon, STEM)
    for _ in range(24):
        position = (random.random(), random.random())
        canvas.draw_circle(position, random.uniform(0.03, 0.1), add_alpha(WHITE, 0.1))
    petal_colors = random.sample(PETAL_COLORS, 3)
    centers = [(random.random(), random.uniform(0.22, 0.92)) for _ in range(18)]
    for x, y in centers:
        canvas.draw_line([(x, y), (x + random.uniform(-0.05, 0.05), 1.05)], 0.008, STEM)
    for index, center in enumerate(centers):
        draw_blossom(canvas, center, 0.04 + 0.006 * index, random.choice(petal_colors))


def draw_blossom(canvas: Canvas, center: Point, radius: float, color: Color) -> None:
    outline = []
    for degrees in range(360):
        angle = math.radians(degrees)
        distance = 0.3 + 0.7 * abs(math.sin(4.5 * angle)) ** 0.4
        outline.append((distance * math.cos(angle), distance * math.sin(angle)))
    canvas.draw_shape(canvas.offset_point(center, 0.004, 0.008), outline, radius, SHADOW)
    canvas.draw_shape(center, outline, radius, color)
    canvas.draw_circle(center, radius * 0.3, mix_colors(POLLEN, color, 0.5))
    canvas.draw_circle(center, radius * 0.22, POLLEN)


def draw_citrus(canvas: Canvas, palette: Palette, random: Random) -> None:
    canvas.fill_gradient(mix_colors(palette.zenith, WHITE, 0.45), palette.zenith)
    for row in range(4):
        for column in range(4):
            x = 0.42 * column + 0.21 * (row % 2) + random.uniform(0, 0.07)
            center = canvas.offset_point((0, 0), x, 0.38 * row + random.uniform(0.08, 0.15))
            draw_slice(canvas, center, random.uniform(0.11, 0.18), random.choice(CITRUS_COLORS))


def draw_slice(canvas: Canvas, center: Point, radius: float, color: Color) -> None:
    canvas.draw_circle(canvas.offset_point(center, 0.012, 0.016), radius, SHADOW)
    canvas.draw_circle(center, radius, color)
    canvas.draw_circle(center, radius * 0.92, MILK)
    for segment in range(9):
        angles = [math.radians(40 * segment + degrees) for degrees in range(3, 38)]
        outline = [(0, 0), *((math.cos(angle), math.sin(angle)) for angle in angles)]
        canvas.draw_shape(center, outline, radius * 0.84, mix_colors(color, WHITE, 0.12))


def draw_coffee(canvas: Canvas, palette: Palette, random: Random) -> None:
    for plank in range(6):
        color = mix_colors(WOOD, palette.foreground, random.uniform(0, 0.2))
        canvas.draw_rectangle((0, plank / 6), (1, 1), color)
        canvas.draw_line([(0, plank / 6), (1, plank / 6)], 0.004, SHADOW)
    center = (random.uniform(0.38, 0.62), random.uniform(0.4, 0.6))
    saucer_color = random.choice(ACCENT_COLORS)
    canvas.draw_circle(canvas.offset_point(center, 0.02, 0.03), 0.35, SHADOW)
    canvas.draw_circle(center, 0.35, saucer_color)
    canvas.draw_circle(canvas.offset_point(center, 0.015, 0.025), 0.245, SHADOW)
    handle_end = canvas.offset_point(center, 0.29, 0.1)
    canvas.draw_line([center, handle_end], 0.06, WHITE)
    canvas.draw_circle(handle_end, 0.03, WHITE)
    canvas.draw_circle(center, 0.24, WHITE)
    canvas.draw_circle(center, 0.21, COFFEE)
    angles = [math.radians(degrees) for degrees in range(0, 360, 3)]
    heart = [
        (math.sin(a) ** 3, (5 * math.cos(2 * a) + 2 * math.cos(3 * a) - 13 * math.cos(a)) / 16)
        for a in angles
    ]
    for index, size in enumerate((0.14, 0.11, 0.095, 0.065, 0.052)):
        canvas.draw_shape(center, heart, size, COFFEE if index % 2 else MILK)
