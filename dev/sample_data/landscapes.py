import math
from random import Random

from sample_data.canvas import WHITE, Canvas, Color, Point, add_alpha, mix_colors, parse_colors
from sample_data.palettes import ACCENT_COLORS, Palette
from sample_data.scenery import create_ridge, draw_pine, draw_sky, fill_below_ridge, get_depth_color

CREAM, SAND, SHALLOW_WATER, DEEP_WATER = parse_colors("#FFF6E5 #F4DDB0 #8FE0D2 #0B6E99")


def draw_mountains(canvas: Canvas, palette: Palette, random: Random) -> None:
    horizon = random.uniform(0.42, 0.58)
    draw_sky(canvas, palette, random, horizon)
    for layer in range(5):
        ridge = create_ridge(random, horizon + 0.095 * layer, 0.06, roughness=0.45)
        fill_below_ridge(canvas, ridge, get_depth_color(palette, layer / 4))


def draw_lake(canvas: Canvas, palette: Palette, random: Random) -> None:
    shoreline = random.uniform(0.56, 0.66)
    draw_sky(canvas, palette, random, shoreline - 0.15)
    for layer in range(3):
        ridge = create_ridge(random, shoreline - 0.2 + 0.08 * layer, 0.055, roughness=0.48)
        fill_below_ridge(canvas, ridge, get_depth_color(palette, layer / 3))
    for _ in range(46):
        x = random.betavariate(0.5, 0.5)
        height = random.uniform(0.03, 0.06) + 0.6 * (x - 0.5) ** 2 * random.random()
        draw_pine(canvas, (x, shoreline), height, palette.foreground)
    canvas.draw_reflection(shoreline)
    canvas.fill_gradient(add_alpha(palette.horizon, 0.4), add_alpha(palette.zenith, 0.6), shoreline)
    draw_ripples(canvas, random, shoreline, center_x=0.5, spread=0.4)


def draw_forest(canvas: Canvas, palette: Palette, random: Random) -> None:
    draw_sky(canvas, palette, random, horizon=0.45)
    for layer in range(5):
        color = get_depth_color(palette, layer / 4)
        ridge = create_ridge(random, 0.45 + 0.13 * layer, 0.04, roughness=0.2)
        fill_below_ridge(canvas, ridge, color)
        for base in random.sample(ridge, 46 - 10 * layer):
            draw_pine(canvas, base, random.uniform(0.04, 0.07) * 1.6**layer, color)


def draw_sailboats(canvas: Canvas, palette: Palette, random: Random) -> None:
    horizon = random.uniform(0.45, 0.6)
    sun_x, _ = draw_sky(canvas, palette, random, horizon)
    fill_below_ridge(canvas, create_ridge(random, horizon, 0.05, 0.4), palette.background)
    canvas.fill_gradient(mix_colors(palette.zenith, WHITE, 0.3), palette.foreground, horizon)
    draw_ripples(canvas, random, horizon, center_x=sun_x, spread=0.06)
    for index, x in enumerate(random.sample([0.22, 0.5, 0.76], 3)):
        position, size = (x, horizon + 0.04 + 0.13 * index), 0.09 * 2**index
        hull = [(-0.42, -0.09), (0.45, -0.09), (0.3, 0.03), (-0.33, 0.03)]
        canvas.draw_shape(position, hull, size, palette.foreground)
        canvas.draw_shape(position, [(0, -1), (0, -0.13), (-0.4, -0.13)], size, CREAM)
        jib = [(0.03, -0.88), (0.03, -0.13), (0.4, -0.13)]
        canvas.draw_shape(position, jib, size, random.choice(ACCENT_COLORS))


def draw_ripples(
    canvas: Canvas, random: Random, top: float, *, center_x: float, spread: float
) -> None:
    for _ in range(60):
        x, y = random.gauss(center_x, spread), random.uniform(top + 0.01, 1)
        half_length = random.uniform(0.01, 0.05)
        canvas.draw_line([(x - half_length, y), (x + half_length, y)], 0.004, add_alpha(WHITE, 0.3))


def draw_balloons(canvas: Canvas, palette: Palette, random: Random) -> None:
    draw_sky(canvas, palette, random, horizon=0.78)
    for layer in range(3):
        ridge = create_ridge(random, 0.78 + 0.08 * layer, 0.03, roughness=0.3)
        fill_below_ridge(canvas, ridge, get_depth_color(palette, layer / 2.5))
    positions = random.sample([(0.2, 0.56), (0.36, 0.24), (0.62, 0.5), (0.8, 0.2)], 4)
    for index, color in enumerate(random.sample(ACCENT_COLORS, 4)):
        draw_balloon(canvas, positions[index], 0.04 * 1.55**index, color, palette.foreground)


def draw_balloon(
    canvas: Canvas, center: Point, radius: float, color: Color, basket_color: Color
) -> None:
    angles = [math.radians(degrees) for degrees in range(-35, 216, 5)]
    outline = [(math.cos(angle), -math.sin(angle)) for angle in angles]
    outline += [(-0.2, 1.35), (0.2, 1.35)]
    for index, width in enumerate((1, 0.8, 0.52, 0.18)):
        stripe = [(x * width, y) for x, y in outline]
        canvas.draw_shape(center, stripe, radius, CREAM if index % 2 else color)
    basket = [(-0.15, 1.47), (0.15, 1.47), (0.11, 1.68), (-0.11, 1.68)]
    canvas.draw_shape(center, basket, radius, basket_color)


def draw_beach(canvas: Canvas, palette: Palette, random: Random) -> None:
    shoreline = random.uniform(0.38, 0.5)
    canvas.draw_rectangle((0, 0), (1, 1), DEEP_WATER)
    for layer in range(1, 6):
        ridge = create_ridge(random, shoreline * layer / 6, 0.025, roughness=0.3)
        fill_below_ridge(canvas, ridge, mix_colors(DEEP_WATER, SHALLOW_WATER, layer / 5))
    shore = create_ridge(random, shoreline, 0.035, roughness=0.4)
    wet_sand = mix_colors(SAND, palette.foreground, 0.1)
    for y_offset, color in ((0, WHITE), (0.025, wet_sand), (0.07, SAND)):
        fill_below_ridge(canvas, [(x, y + y_offset) for x, y in shore], color)
    for index, color in enumerate(random.sample(ACCENT_COLORS, 4)):
        center = (0.14 + 0.24 * index, random.uniform(shoreline + 0.22, 0.9))
        shadow_center = canvas.offset_point(center, 0.025, 0.03)
        canvas.draw_circle(shadow_center, 0.09, add_alpha(palette.foreground, 0.18))
        for segment in range(12):
            angles = [math.tau * (segment + edge) / 12 for edge in (0, 1)]
            outline = [(0, 0), *((math.cos(angle), math.sin(angle)) for angle in angles)]
            canvas.draw_shape(center, outline, 0.095, CREAM if segment % 2 else color)
