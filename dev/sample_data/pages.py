"""Images of text, for screenshots and scanned documents."""

from collections.abc import Mapping

from PIL import Image

from sample_data.canvas import WHITE, Canvas, Size, add_alpha, mix_colors
from sample_data.palettes import Palette


def render_page(title: str, fields: Mapping[str, str], palette: Palette, size: Size) -> Image.Image:
    canvas = Canvas(size)
    canvas.fill_gradient(mix_colors(palette.zenith, palette.foreground, 0.3), palette.horizon)
    canvas.draw_text((0.08, 0.1), title, 0.08, WHITE)
    for index, (label, value) in enumerate(fields.items()):
        top = 0.22 + 0.17 * index
        canvas.draw_rectangle((0.06, top), (0.94, top + 0.14), add_alpha(WHITE, 0.92), radius=0.04)
        canvas.draw_text((0.11, top + 0.03), label, 0.038, palette.zenith)
        canvas.draw_text((0.11, top + 0.068), value, 0.06, palette.foreground)
    return canvas.to_image()
