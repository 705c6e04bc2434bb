"""Mock-ups of apps, websites and video."""

import math

from dev.seed.artwork.canvas import GREY, WHITE, Box, Brand, Canvas

BEZEL = "#14171C"
PANEL = "#2A2F38"


def draw_phone(canvas: Canvas, left: float, top: float, color: str) -> None:
    canvas.draw_card((left, top, 220, 460), BEZEL, 34)
    canvas.draw_box((left + 8, top + 8, 204, 444), color, 27)
    canvas.draw_box((left + 82, top + 18, 56, 14), BEZEL, 7)


def draw_window(canvas: Canvas, box: Box) -> None:
    left, top, width, _ = box
    canvas.draw_card(box, WHITE, 14)
    for index, color in enumerate(("#FF6058", "#FFBD2E", "#29C940")):
        canvas.draw_circle((left + 22 + index * 18, top + 20), 5, color)
    canvas.draw_box((left + width / 2 - 130, top + 11, 260, 18), GREY, 9)


def draw_app(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.light)
    canvas.draw_circle((700, 80), 260, palette.accent)
    canvas.draw_circle((60, 600), 240, palette.main)

    draw_phone(canvas, 545, 95, palette.dark)
    canvas.draw_emblem((655, 255), 60, brand, palette.light)
    canvas.draw_text((655, 360), brand.name, 40, WHITE)
    canvas.draw_box((575, 480, 160, 38), palette.accent, 19)
    canvas.draw_text((655, 498), "ابدأ الآن", 16, palette.dark)

    draw_phone(canvas, 290, 50, WHITE)
    canvas.draw_text((488, 112), brand.tagline, 16, palette.dark, "rm")
    canvas.draw_dunes((312, 138, 176, 120), palette)
    for index, color in enumerate((palette.main, palette.accent, palette.dark, palette.main)):
        canvas.draw_box((448, 276 + index * 52, 40, 40), color, 12)
        canvas.draw_paragraph((320, 284 + index * 52, 116, 32))

    draw_phone(canvas, 35, 95, WHITE)
    canvas.draw_arc((80, 160, 130, 130), (0, 360), palette.light, 16)
    canvas.draw_arc((80, 160, 130, 130), (-90, 190), palette.main, 16)
    canvas.draw_text((145, 223), "78%", 28, palette.dark)
    for index, height in enumerate((50, 82, 64, 110, 92, 128)):
        canvas.draw_box((62 + index * 29, 450 - height, 20, height), palette.accent, 8)
    canvas.draw_box((65, 480, 160, 38), palette.dark, 19)
    canvas.draw_text((145, 498), "التفاصيل", 16, WHITE)
    return canvas


def draw_website(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.main)
    canvas.draw_circle((0, 600), 330, palette.dark)
    draw_window(canvas, (60, 50, 680, 500))
    canvas.draw_box((60, 90, 680, 240), palette.light)
    canvas.draw_dunes((60, 90, 330, 240), palette)
    canvas.draw_text((710, 160), brand.name, 56, palette.dark, "rm")
    canvas.draw_text((710, 226), brand.tagline, 22, palette.main, "rm")
    canvas.draw_box((590, 264, 120, 38), palette.dark, 19)
    canvas.draw_text((650, 282), "اطلب الآن", 16, WHITE)
    for index, color in enumerate((palette.main, palette.dark, palette.accent, palette.main)):
        left = 84 + index * 162
        canvas.draw_box((left, 352, 146, 130), palette.light, 10)
        canvas.draw_box((left + 59, 368, 28, 22), palette.dark, 4)
        canvas.draw_box((left + 38, 388, 70, 80), color, 8 + index * 8)
        canvas.draw_emblem((left + 73, 428), 20, brand, WHITE)
        canvas.draw_paragraph((left + 30, 496, 116, 32))
    return canvas


def draw_dashboard(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.dark)
    canvas.draw_circle((800, 0), 340, palette.main)
    draw_window(canvas, (50, 50, 700, 500))
    canvas.draw_emblem((706, 118), 20, brand, palette.main)
    canvas.draw_text((676, 116), f"{brand.name} · {brand.tagline}", 22, palette.dark, "rm")
    for index, figure in enumerate(("4.8x", "12,480", "+38%")):
        left = 74 + index * 222
        canvas.draw_box((left, 156, 208, 92), palette.light, 12)
        canvas.draw_text((left + 190, 190), figure, 34, palette.dark, "rm")
        canvas.draw_paragraph((left + 110, 224, 80, 16), palette.main)
    trend = [
        (300 + step * 7, 460 - step * 2.6 + 22 * math.sin(step * brand.petal_count / 28))
        for step in range(61)
    ]
    canvas.draw_polygon([*trend, (720, 520), (300, 520)], palette.light)
    canvas.draw_line(trend, palette.main, 5)
    canvas.draw_circle(trend[44], 9, palette.dark)
    segments = ((-90, 70, palette.main), (74, 190, palette.accent), (194, 266, palette.dark))
    for start, end, color in segments:
        canvas.draw_arc((84, 284, 180, 180), (start, end), color, 34)
    canvas.draw_paragraph((104, 488, 140, 32))
    return canvas


def draw_video(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(BEZEL)
    canvas.draw_dunes((30, 30, 580, 340), palette)
    canvas.draw_text((580, 92), brand.name, 60, palette.dark, "rm")
    canvas.draw_text((580, 156), brand.tagline, 22, palette.dark, "rm")
    canvas.draw_circle((320, 290), 34, WHITE)
    canvas.draw_polygon([(310, 273), (310, 307), (338, 290)], palette.dark)
    for index, color in enumerate((palette.main, palette.dark, PANEL)):
        canvas.draw_box((630, 30 + index * 118, 140, 104), color, 8)
        canvas.draw_emblem((700, 82 + index * 118), 24 + index * 8, brand, palette.light)
    canvas.draw_box((30, 390, 740, 180), PANEL, 10)
    for index in range(6):
        canvas.draw_dunes((46 + index * 119, 442, 113, 56), palette)
    for left, width in ((46, 170), (280, 230), (570, 130)):
        canvas.draw_box((left, 408, width, 24), palette.accent, 6)
    for index in range(101):
        height = 6 + 40 * abs(math.sin(index * 0.9) * math.cos(index / brand.petal_count))
        canvas.draw_box((46 + index * 7, 534 - height / 2, 4, height), palette.accent, 2)
    canvas.draw_line([(340, 394), (340, 566)], WHITE, 3)
    return canvas
