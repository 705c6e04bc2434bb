"""Drawing primitives, in units of an 800 by 600 board."""

import math
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter, ImageFont

FONT_DIRECTORY = Path(__file__).parents[4] / "assets" / "fonts"
WIDTH, HEIGHT = 800, 600
# Pillow draws shapes without antialiasing, so the image is larger than its thumbnail.
SCALE = 1.6
SHADOW_REDUCTION = 8
WHITE = "#FFFFFF"
GREY = "#DDE0E6"

Point = tuple[float, float]
# Left, top, width and height.
Box = tuple[float, float, float, float]


class Palette(NamedTuple):
    dark: str
    main: str
    accent: str
    light: str


class Brand(NamedTuple):
    name: str
    tagline: str
    palette: Palette
    petal_count: int


@cache
def load_font(size: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / "IBMPlexSansArabic-SemiBold.ttf", size * SCALE)


def scale_points(points: Sequence[Point]) -> list[Point]:
    return [(x * SCALE, y * SCALE) for x, y in points]


def get_corners(box: Box) -> list[Point]:
    left, top, width, height = box
    return scale_points([(left, top), (left + width, top + height)])


def get_polar_point(center: Point, radius: float, turns: float) -> Point:
    angle = math.tau * turns
    return center[0] + radius * math.sin(angle), center[1] - radius * math.cos(angle)


class Canvas:
    def __init__(self, color: str, size: Point = (WIDTH, HEIGHT)) -> None:
        self.image = Image.new("RGB", (round(size[0] * SCALE), round(size[1] * SCALE)), color)
        self.pen = ImageDraw.Draw(self.image)

    def draw_box(self, box: Box, color: str, radius: float = 0) -> None:
        self.pen.rounded_rectangle(get_corners(box), round(radius * SCALE), color)

    def draw_ellipse(self, box: Box, color: str) -> None:
        self.pen.ellipse(get_corners(box), color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw_ellipse((center[0] - radius, center[1] - radius, 2 * radius, 2 * radius), color)

    def draw_arc(self, box: Box, degrees: Point, color: str, width: float) -> None:
        self.pen.arc(get_corners(box), *degrees, color, round(width * SCALE))

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self.pen.polygon(scale_points(points), color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        self.pen.line(scale_points(points), color, round(width * SCALE), joint="curve")

    def draw_text(self, at: Point, text: str, size: float, color: str, anchor: str = "mm") -> None:
        self.pen.text(scale_points([at])[0], text, color, load_font(size), anchor)

    def draw_shadow(self, box: Box) -> None:
        """Blur a reduced mask, which is many times faster than blurring at full size."""
        left, top, width, height = box
        margin = 40
        size = (round((width + 2 * margin) * SCALE), round((height + 2 * margin) * SCALE))
        mask = Image.new("L", (size[0] // SHADOW_REDUCTION, size[1] // SHADOW_REDUCTION))
        inset = round(margin * SCALE / SHADOW_REDUCTION)
        mask.paste(80, (inset, inset, mask.width - inset, mask.height - inset))
        mask = mask.filter(ImageFilter.GaussianBlur(3)).resize(size, Image.Resampling.BILINEAR)
        origin = (round((left - margin) * SCALE), round((top - margin + 12) * SCALE))
        self.image.paste("#000000", origin, mask)

    def draw_card(self, box: Box, color: str, radius: float = 8) -> None:
        self.draw_shadow(box)
        self.draw_box(box, color, radius)

    def draw_paragraph(self, box: Box, color: str = GREY, leading: int = 16) -> None:
        """Bars that stand for right-aligned lines of text."""
        left, top, width, height = box
        for index in range(int(height // leading)):
            length = width * (1, 0.92, 0.97, 0.6)[index % 4]
            self.draw_box((left + width - length, top + index * leading, length, 6), color, 3)

    def draw_emblem(self, center: Point, radius: float, brand: Brand, color: str) -> None:
        """A rosette of the brand's number of petals."""
        step = 1 / brand.petal_count
        for index in range(brand.petal_count):
            outline = ((0.24, 0), (0.62, -0.4), (1, 0), (0.62, 0.4))
            petal = [
                get_polar_point(center, radius * length, (index + offset) * step)
                for length, offset in outline
            ]
            self.draw_polygon(petal, color)
            dot_center = get_polar_point(center, radius * 0.9, (index + 0.5) * step)
            self.draw_circle(dot_center, radius * 0.06, brand.palette.accent)
        self.draw_circle(center, radius * 0.13, brand.palette.accent)

    def draw_dunes(self, box: Box, palette: Palette) -> None:
        left, top, width, height = box
        self.draw_box(box, palette.light)
        sun_center = (left + width * 0.3, top + height * 0.45)
        self.draw_circle(sun_center, min(width, height) * 0.2, palette.accent)
        for level, phase, color in ((0.6, 0.5, palette.main), (0.78, 3.4, palette.dark)):
            ridge = [
                (left + width * step / 40, top + height * (level + math.sin(step / 6 + phase) / 12))
                for step in range(41)
            ]
            self.draw_polygon([*ridge, (left + width, top + height), (left, top + height)], color)
