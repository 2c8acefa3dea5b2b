"""Flat shapes on a canvas of 160 by 100 units."""

from dataclasses import dataclass
from random import Random

from PIL import Image, ImageDraw

Point = tuple[float, float]

# Pillow does not anti-alias, so the canvas is drawn at twice the size and reduced.
PIXELS_PER_UNIT = 14
CANVAS_WIDTH = 160
CANVAS_HEIGHT = 100


@dataclass(frozen=True)
class Palette:
    sky: str
    sun: str
    far: str
    ground: str
    foliage: str
    shade: str


DAY_PALETTES = (
    Palette("#D5EBF0", "#FBD872", "#B2D8C3", "#86C096", "#4E9A6E", "#2F7554"),
    Palette("#FCE6CB", "#F5A55F", "#EFC9A0", "#C9C281", "#D98A3D", "#B35F34"),
    Palette("#E4E0F4", "#FFF3D1", "#C3C8E6", "#9CC5B0", "#5A9E8B", "#3B7570"),
    Palette("#FADFDA", "#FFF6E3", "#EDC3C0", "#A9CB9A", "#6BA26B", "#457D58"),
)
NIGHT_PALETTE = Palette("#1F3556", "#F7E8B0", "#2A4870", "#23405A", "#2C5C62", "#1B4450")
WINTER_PALETTE = Palette("#C5DAEC", "#FFF8E6", "#E1ECF5", "#FAFCFE", "#3F7F70", "#2C6258")

INK = "#26343C"
WHITE = "#FFFDF8"
RED = "#D9594C"
YELLOW = "#F4C04E"
BLUE = "#3F7CB8"
GREEN = "#2F8660"
PURPLE = "#7A5FAE"
WOOD = "#A8703F"
ASPHALT = "#66737C"
ACCENTS = (RED, YELLOW, BLUE, GREEN, PURPLE)


def scale_values(*values: float) -> list[float]:
    return [value * PIXELS_PER_UNIT for value in values]


def scale_points(points: tuple[Point, ...]) -> list[Point]:
    return [(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points]


class Canvas:
    def __init__(self, variant: int) -> None:
        self.random = Random(variant)
        self.palette = DAY_PALETTES[variant % len(DAY_PALETTES)]
        self.accent = ACCENTS[variant % len(ACCENTS)]
        size = (CANVAS_WIDTH * PIXELS_PER_UNIT, CANVAS_HEIGHT * PIXELS_PER_UNIT)
        self._image = Image.new("RGB", size)
        self._draw = ImageDraw.Draw(self._image)

    def pick_accent(self) -> str:
        return self.random.choice(ACCENTS)

    def fill_below(self, y: float, color: str) -> None:
        self._draw.rectangle(scale_values(0, y, CANVAS_WIDTH, CANVAS_HEIGHT), color)

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        bounds = [round(value) for value in scale_values(x, y, x + width, y + height)]
        self._draw.rounded_rectangle(bounds, round(radius * PIXELS_PER_UNIT), color)

    def draw_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, color: str
    ) -> None:
        bounds = scale_values(x - radius_x, y - radius_y, x + radius_x, y + radius_y)
        self._draw.ellipse(bounds, color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse(x, y, radius, radius, color)

    def draw_polygon(self, color: str, *points: Point) -> None:
        self._draw.polygon(scale_points(points), color)

    def draw_line(self, color: str, width: float, *points: Point) -> None:
        self._draw.line(scale_points(points), color, round(width * PIXELS_PER_UNIT))
        for x, y in points:
            self.draw_circle(x, y, width / 2, color)

    def render_image(self) -> Image.Image:
        return self._image.reduce(2)
