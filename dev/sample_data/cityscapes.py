from random import Random

from sample_data.canvas import WHITE, Canvas, Point, add_alpha, mix_colors
from sample_data.palettes import ACCENT_COLORS, Palette
from sample_data.scenery import draw_sky, get_depth_color

LIT_WINDOW = (255, 214, 130)
ROOF_TILE = (196, 84, 56)


def draw_skyline(canvas: Canvas, palette: Palette, random: Random) -> None:
    shoreline = random.uniform(0.68, 0.8)
    draw_sky(canvas, palette, random, shoreline - 0.2)
    for layer in range(3):
        left = -0.02
        while left < 1:
            column_count = random.randint(3, 5)
            right = left + 0.018 * column_count + 0.01
            top = shoreline - random.uniform(0.1, 0.44 - 0.08 * layer)
            color = get_depth_color(palette, layer / 2)
            canvas.draw_rectangle((left, top), (right, shoreline), color)
            for _ in range(round(50 * layer * (shoreline - top))):
                x = left + 0.01 + 0.018 * random.randrange(column_count)
                y = top + 0.024 * random.randint(1, int((shoreline - top) / 0.024))
                canvas.draw_rectangle((x, y), (x + 0.008, y + 0.012), LIT_WINDOW)
            left = right + random.uniform(0, 0.015)
    canvas.draw_reflection(shoreline)
    water_colors = add_alpha(palette.zenith, 0.45), add_alpha(palette.foreground, 0.9)
    canvas.fill_gradient(*water_colors, top=shoreline)


def draw_town(canvas: Canvas, palette: Palette, random: Random) -> None:
    draw_sky(canvas, palette, random, horizon=0.5)
    slope = random.uniform(-0.25, 0.25)
    for row in range(6):
        x = random.uniform(-0.1, 0)
        while x < 1:
            width = random.uniform(0.12, 0.17) + 0.018 * row
            y = 0.42 + 0.125 * row + slope * (x - 0.5) + random.uniform(-0.03, 0.03)
            draw_house(canvas, palette, random, (x, y), width)
            x, _ = canvas.offset_point((x, y), width, 0)


def draw_house(
    canvas: Canvas, palette: Palette, random: Random, top_left: Point, width: float
) -> None:
    wall_color = mix_colors(random.choice(ACCENT_COLORS), WHITE, random.uniform(0.3, 0.92))
    canvas.draw_shape(top_left, [(0, 0), (1, 0), (1, 3), (0, 3)], width, wall_color)
    shadow = [(0, 0), (1, 0), (1, 3), (0.9, 3), (0.9, 0.06), (0, 0.06)]
    canvas.draw_shape(top_left, shadow, width, add_alpha(palette.foreground, 0.16))
    roof = [(-0.04, 0), (0.16, -0.22), (0.84, -0.22), (1.04, 0)]
    canvas.draw_shape(top_left, roof, width, mix_colors(ROOF_TILE, WHITE, random.uniform(0, 0.2)))
    window = [(0, 0), (0.13, 0), (0.13, 0.22), (0, 0.22)]
    for x in (0.13, 0.39, 0.65):
        for y in (0.18, 0.56, 0.94):
            origin = canvas.offset_point(top_left, x * width, y * width)
            canvas.draw_shape(origin, window, width, add_alpha(palette.foreground, 0.75))
