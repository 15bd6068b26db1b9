"""Shapes for the demo covers, drawn as opacity masks on a 160 x 90 grid."""

import math
from collections.abc import Callable, Sequence
from random import Random

from PIL import Image, ImageDraw

GRID_WIDTH = 160
GRID_HEIGHT = 90
PIXELS_PER_UNIT = 16

SOLID = 255
MUTED = 150
FAINT = 45
CLEAR = 0

Point = tuple[float, float]
Box = tuple[float, float, float, float]


def _scale(values: Sequence[float]) -> list[float]:
    return [value * PIXELS_PER_UNIT for value in values]


class Canvas:
    def __init__(self, seed: str) -> None:
        self.random = Random(seed)
        self.mask = Image.new("L", (GRID_WIDTH * PIXELS_PER_UNIT, GRID_HEIGHT * PIXELS_PER_UNIT))
        self._draw = ImageDraw.Draw(self.mask)

    def fill_box(self, box: Box, opacity: int = SOLID, radius: float = 0.6) -> None:
        self._draw.rounded_rectangle(_scale(box), radius * PIXELS_PER_UNIT, fill=opacity)

    def fill_ellipse(self, box: Box, opacity: int = SOLID) -> None:
        self._draw.ellipse(_scale(box), fill=opacity)

    def fill_circle(self, x: float, y: float, radius: float, opacity: int = SOLID) -> None:
        self.fill_ellipse((x - radius, y - radius, x + radius, y + radius), opacity)

    def fill_dome(self, box: Box) -> None:
        self._draw.pieslice(_scale(box), 180, 360, fill=SOLID)

    def fill_polygon(self, points: Sequence[Point], opacity: int = SOLID) -> None:
        self._draw.polygon(_scale([value for point in points for value in point]), fill=opacity)

    def stroke_ellipse(self, box: Box, width: float, opacity: int = SOLID) -> None:
        self._draw.ellipse(_scale(box), outline=opacity, width=round(width * PIXELS_PER_UNIT))

    def stroke_line(self, points: Sequence[Point], width: float, opacity: int = SOLID) -> None:
        coordinates = _scale([value for point in points for value in point])
        self._draw.line(coordinates, fill=opacity, width=round(width * PIXELS_PER_UNIT))
        for x, y in points:
            self.fill_circle(x, y, width / 2, opacity)


def _generate_trend(random: Random, point_count: int) -> list[float]:
    """Return the y coordinates of a rising, noisy wave, scaled to the grid."""
    phase = random.uniform(0, math.tau)
    prices = [
        index * 0.22 + math.sin(phase + index * 0.6) * 1.2 + random.uniform(-0.7, 0.7)
        for index in range(point_count)
    ]
    low, high = min(prices), max(prices)
    return [72 - 54 * (price - low) / (high - low) for price in prices]


def draw_candles(canvas: Canvas) -> None:
    trend = _generate_trend(canvas.random, 25)
    for index in range(24):
        x = 5.5 + index * 6.5
        top, bottom = sorted(trend[index : index + 2])
        opacity = SOLID if trend[index + 1] < trend[index] else MUTED
        wick_top = top - canvas.random.uniform(1.5, 5)
        wick_bottom = bottom + canvas.random.uniform(1.5, 5)
        canvas.fill_box((x - 0.3, wick_top, x + 0.3, wick_bottom), opacity, radius=0.2)
        canvas.fill_box((x - 2, top, x + 2, bottom), opacity)


def draw_line(canvas: Canvas) -> None:
    points = [(index * 8.0, y) for index, y in enumerate(_generate_trend(canvas.random, 21))]
    canvas.fill_polygon([*points, (GRID_WIDTH, GRID_HEIGHT), (0, GRID_HEIGHT)], FAINT)
    canvas.stroke_line(points, 1.8)


def draw_bars(canvas: Canvas) -> None:
    for index, height in enumerate([18, 30, 24, 40, 52]):
        left = 51 + index * 12.4
        canvas.fill_box((left, 71 - height, left + 8.4, 71), MUTED if index < 3 else SOLID, 1.6)


def draw_bank(canvas: Canvas) -> None:
    canvas.fill_polygon([(80, 19), (109, 35), (51, 35)])
    for left in (56, 69.5, 83, 96.5):
        canvas.fill_box((left, 39, left + 7.5, 62), MUTED)
    canvas.fill_box((51, 66, 109, 71))


def draw_capitol(canvas: Canvas) -> None:
    canvas.fill_box((78.5, 15, 81.5, 24))
    canvas.fill_dome((65, 23, 95, 55))
    canvas.fill_box((62, 41, 98, 44.5))
    for index in range(7):
        canvas.fill_box((53 + index * 8.2, 48, 57.8 + index * 8.2, 65), MUTED)
    canvas.fill_box((49, 68, 111, 72.5))


def draw_bolt(canvas: Canvas) -> None:
    canvas.fill_polygon([(87, 15), (62, 50), (77, 50), (72, 76), (98, 39), (82, 39)])


def draw_drop(canvas: Canvas) -> None:
    canvas.fill_polygon([(80, 15), (96.9, 43.3), (63.1, 43.3)])
    canvas.fill_circle(80, 54, 20)
    canvas.stroke_line([(68, 55), (69.5, 60), (73, 64), (78, 66)], 2.4, FAINT)


def draw_sentry_box(canvas: Canvas) -> None:
    canvas.fill_box((0, 62, GRID_WIDTH, GRID_HEIGHT), FAINT, radius=0)
    canvas.fill_circle(80, 15, 3)
    canvas.fill_dome((64, 19, 96, 49))
    canvas.fill_box((60, 36, 100, 40), radius=2)
    canvas.fill_box((65, 42, 95, 63))
    canvas.fill_box((77, 47, 83, 58), CLEAR, radius=2)
    canvas.fill_polygon([(61, 65), (99, 65), (80, 78)])


def draw_globe(canvas: Canvas) -> None:
    canvas.stroke_ellipse((67, 18, 93, 72), 2.4, MUTED)
    canvas.stroke_line([(56, 36), (104, 36)], 2.4, MUTED)
    canvas.stroke_line([(56, 54), (104, 54)], 2.4, MUTED)
    canvas.stroke_ellipse((52, 17, 108, 73), 3.2)


def draw_percent(canvas: Canvas) -> None:
    canvas.stroke_line([(99, 23), (61, 67)], 5.5)
    canvas.stroke_ellipse((55, 20, 76, 41), 5, MUTED)
    canvas.stroke_ellipse((84, 49, 105, 70), 5, MUTED)


def draw_bitcoin(canvas: Canvas) -> None:
    canvas.fill_circle(80, 45, 29)
    for left in (74, 80):
        canvas.fill_box((left, 26, left + 3, 64), CLEAR)
    for top, right in ((31, 91), (43, 93)):
        canvas.fill_box((70, top, 82, top + 16), CLEAR)
        canvas.fill_box((72, top, right, top + 16), CLEAR, radius=7.9)
    for top, right in ((35, 86), (47, 88)):
        canvas.fill_box((75, top, 80, top + 8), radius=0)
        canvas.fill_box((75, top, right, top + 8), radius=3.9)


def draw_coins(canvas: Canvas) -> None:
    for left, coin_count, opacity in ((52, 4, MUTED), (82, 7, SOLID)):
        for index in range(coin_count):
            canvas.fill_box((left, 65 - index * 7.5, left + 26, 70.5 - index * 7.5), opacity, 2.6)


def draw_diamond(canvas: Canvas) -> None:
    canvas.fill_polygon([(80, 14), (61, 45), (80, 56)])
    canvas.fill_polygon([(80, 14), (99, 45), (80, 56)], MUTED)
    canvas.fill_polygon([(61, 50), (80, 61), (80, 76)])
    canvas.fill_polygon([(99, 50), (80, 61), (80, 76)], MUTED)


def draw_ingots(canvas: Canvas) -> None:
    for left, top, opacity in ((65, 26, SOLID), (48.5, 47, MUTED), (81.5, 47, MUTED)):
        corners = [(left + 6, top), (left + 24, top), (left + 30, top + 17), (left, top + 17)]
        canvas.fill_polygon(corners, opacity)


def draw_ballot(canvas: Canvas) -> None:
    canvas.fill_box((66, 17, 94, 46), radius=2)
    canvas.stroke_line([(73, 31), (78, 36), (87, 26)], 3, CLEAR)
    canvas.fill_box((54, 49, 106, 73), MUTED, radius=3)


def draw_sunrise(canvas: Canvas) -> None:
    canvas.fill_dome((62, 40, 98, 76))
    for degrees in range(30, 180, 30):
        cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
        ray = [(80 + radius * cosine, 58 - radius * sine) for radius in (25, 33)]
        canvas.stroke_line(ray, 3, MUTED)
    canvas.stroke_line([(50, 64), (110, 64)], 3)


def draw_moon(canvas: Canvas) -> None:
    canvas.fill_circle(78, 46, 26)
    canvas.fill_circle(91, 37, 22, CLEAR)
    for x, y, radius in ((93, 36, 2.4), (104, 25, 1.6), (107, 44, 1.2)):
        canvas.fill_circle(x, y, radius, MUTED)


MOTIFS: dict[str, Callable[[Canvas], None]] = {
    "ballot": draw_ballot,
    "bank": draw_bank,
    "bars": draw_bars,
    "bitcoin": draw_bitcoin,
    "bolt": draw_bolt,
    "candles": draw_candles,
    "capitol": draw_capitol,
    "coins": draw_coins,
    "diamond": draw_diamond,
    "drop": draw_drop,
    "globe": draw_globe,
    "ingots": draw_ingots,
    "line": draw_line,
    "moon": draw_moon,
    "percent": draw_percent,
    "sentry_box": draw_sentry_box,
    "sunrise": draw_sunrise,
}
