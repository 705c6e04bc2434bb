"""Illustrated profile photos."""

from dev.seed.artwork.canvas import WHITE, Canvas, Palette

SKIN = "#E2AE87"
SKIN_SHADE = "#C98F69"
HAIR = "#2B211D"


def draw_face(canvas: Canvas) -> None:
    canvas.draw_ellipse((104, 84, 92, 116), SKIN)
    for x in (132, 168):
        canvas.draw_circle((x, 138), 4.5, HAIR)
        canvas.draw_arc((x - 11, 121, 22, 16), (210, 330), HAIR, 2.5)
    canvas.draw_line([(150, 144), (146, 158), (152, 159)], SKIN_SHADE, 2.5)
    canvas.draw_arc((134, 154, 32, 24), (30, 150), "#9C4A3C", 3)


def draw_portrait(style: str, palette: Palette) -> Canvas:
    """`style` is "hijab", "ghutra" or "short_hair"."""
    canvas = Canvas(palette.accent, (300, 300))
    canvas.draw_ellipse((40, 215, 220, 200), WHITE if style == "ghutra" else palette.dark)
    if style == "hijab":
        canvas.draw_ellipse((82, 56, 136, 176), palette.main)
        canvas.draw_ellipse((84, 170, 132, 92), palette.main)
        draw_face(canvas)
        canvas.draw_arc((98, 72, 104, 110), (195, 345), palette.light, 22)
        return canvas
    if style == "ghutra":
        canvas.draw_polygon([(96, 100), (204, 100), (240, 262), (60, 262)], palette.light)
        canvas.draw_ellipse((94, 54, 112, 100), palette.light)
    canvas.draw_box((130, 180, 40, 56), SKIN_SHADE, 19)
    canvas.draw_ellipse((101, 96, 98, 116), HAIR)
    draw_face(canvas)
    if style == "ghutra":
        canvas.draw_polygon([(96, 140), (100, 80), (200, 80), (204, 140), (150, 98)], palette.light)
        canvas.draw_box((98, 76, 104, 13), HAIR, 6)
    else:
        canvas.draw_arc((98, 66, 104, 124), (180, 360), HAIR, 12)
        canvas.draw_ellipse((106, 62, 92, 48), HAIR)
    return canvas
