"""Drawing primitives. Points are fractions of the image; lengths, of its shorter side."""

from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw, ImageFont, ImageOps

Color = tuple[int, ...]
Point = tuple[float, float]
Size = tuple[int, int]

WHITE = (255, 255, 255)
BLACK = (0, 0, 0)

# Pillow does not antialias shapes, so they are drawn larger and reduced.
SUPERSAMPLING_FACTOR = 2


def parse_colors(hex_colors: str) -> list[Color]:
    return [ImageColor.getrgb(hex_color) for hex_color in hex_colors.split()]


def mix_colors(start: Color, end: Color, fraction: float) -> Color:
    return tuple(round(a + (b - a) * fraction) for a, b in zip(start, end, strict=True))


def add_alpha(color: Color, opacity: float) -> Color:
    return (*color, round(255 * opacity))


class Canvas:
    def __init__(self, size: Size) -> None:
        self.width, self.height = (length * SUPERSAMPLING_FACTOR for length in size)
        self.unit = min(self.width, self.height)
        self.image = Image.new("RGB", (self.width, self.height), WHITE)
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def offset_point(self, point: Point, x_length: float, y_length: float) -> Point:
        return (
            point[0] + x_length * self.unit / self.width,
            point[1] + y_length * self.unit / self.height,
        )

    def fill_gradient(self, start: Color, end: Color, top: float = 0, bottom: float = 1) -> None:
        top_row, bottom_row = round(top * self.height), round(bottom * self.height)
        for row in range(top_row, bottom_row):
            color = mix_colors(start, end, (row - top_row) / (bottom_row - top_row))
            self.draw.rectangle((0, row, self.width, row), fill=color)

    def draw_polygon(self, points: Sequence[Point], color: Color) -> None:
        self.draw.polygon([self._to_pixels(point) for point in points], fill=color)

    def draw_shape(
        self, origin: Point, outline: Sequence[Point], scale: float, color: Color
    ) -> None:
        """Draw `outline`, whose points are offsets from `origin` in multiples of `scale`."""
        points = [self.offset_point(origin, x * scale, y * scale) for x, y in outline]
        self.draw_polygon(points, color)

    def draw_circle(self, center: Point, radius: float, color: Color) -> None:
        self.draw.circle(self._to_pixels(center), radius * self.unit, fill=color)

    def draw_rectangle(self, start: Point, end: Point, color: Color, radius: float = 0) -> None:
        corners = [self._to_pixels(start), self._to_pixels(end)]
        self.draw.rounded_rectangle(corners, radius * self.unit, fill=color)

    def draw_line(self, points: Sequence[Point], width: float, color: Color) -> None:
        pixels = [self._to_pixels(point) for point in points]
        self.draw.line(pixels, fill=color, width=round(width * self.unit), joint="curve")

    def draw_text(self, position: Point, text: str, size: float, color: Color) -> None:
        font = ImageFont.load_default(size * self.unit)
        self.draw.text(self._to_pixels(position), text, fill=color, font=font)

    def draw_glow(self, center: Point, radius: float, color: Color) -> None:
        diameter = round(2 * radius * self.unit)
        # The gradient reaches 181 at the middle of each edge.
        opacities = [round(170 * max(0, 1 - distance / 181) ** 2) for distance in range(256)]
        mask = Image.radial_gradient("L").point(opacities).resize((diameter, diameter))
        left, top = self._to_pixels(self.offset_point(center, -radius, -radius))
        self.image.paste(color, (round(left), round(top)), mask)

    def draw_reflection(self, horizon: float) -> None:
        horizon_row = round(horizon * self.height)
        upper_image = self.image.crop((0, 0, self.width, horizon_row))
        self.image.paste(ImageOps.flip(upper_image), (0, horizon_row))

    def to_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING_FACTOR)

    def _to_pixels(self, point: Point) -> Point:
        return point[0] * self.width, point[1] * self.height
