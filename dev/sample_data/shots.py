from collections.abc import Callable
from dataclasses import dataclass
from random import Random

from PIL import Image

from sample_data.canvas import Canvas, Size
from sample_data.palettes import Palette

LANDSCAPE_SIZE = (1440, 1080)
PORTRAIT_SIZE = (1080, 1440)

Scene = Callable[[Canvas, Palette, Random], None]


@dataclass(frozen=True)
class Shot:
    scene: Scene
    palette: Palette
    size: Size = LANDSCAPE_SIZE

    def render_image(self, seed: str) -> Image.Image:
        canvas = Canvas(self.size)
        self.scene(canvas, self.palette, Random(seed))
        return canvas.to_image()
