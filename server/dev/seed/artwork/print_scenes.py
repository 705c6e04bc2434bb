"""Mock-ups of identities and printed work."""

from dev.seed.artwork.canvas import GREY, WHITE, Brand, Canvas


def draw_logo(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.dark)
    canvas.draw_emblem((280, 205), 120, brand, palette.light)
    canvas.draw_text((280, 395), brand.name, 84, palette.light)
    canvas.draw_text((280, 490), brand.tagline, 26, palette.accent)
    canvas.draw_box((560, 0, 240, 240), palette.light)
    canvas.draw_emblem((680, 120), 70, brand, palette.main)
    canvas.draw_box((560, 240, 240, 240), palette.main)
    for index in range(9):
        center = (600 + index % 3 * 80, 280 + index // 3 * 80)
        canvas.draw_emblem(center, 32, brand, palette.light if index % 2 else palette.dark)
    for index, color in enumerate((palette.accent, palette.light, WHITE)):
        canvas.draw_box((560 + index * 80, 480, 80, 120), color)
        canvas.draw_text((600 + index * 80, 578), color, 12, palette.dark)
    return canvas


def draw_stationery(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.accent)
    canvas.draw_card((410, 50, 340, 500), WHITE, 2)
    canvas.draw_emblem((690, 110), 32, brand, palette.main)
    canvas.draw_text((645, 108), brand.name, 32, palette.dark, "rm")
    canvas.draw_paragraph((445, 200, 275, 130))
    canvas.draw_paragraph((445, 350, 275, 70))
    canvas.draw_box((410, 515, 340, 35), palette.dark)
    canvas.draw_card((50, 80, 320, 200), palette.dark)
    canvas.draw_emblem((210, 150), 46, brand, palette.light)
    canvas.draw_text((210, 230), brand.name, 38, palette.light)
    canvas.draw_card((50, 320, 320, 200), palette.light)
    canvas.draw_emblem((115, 450), 46, brand, palette.main)
    canvas.draw_text((345, 368), brand.tagline, 22, palette.dark, "rm")
    canvas.draw_paragraph((215, 435, 130, 66), palette.main)
    return canvas


def draw_packaging(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.light)
    canvas.draw_circle((400, 300), 260, palette.accent)
    canvas.draw_box((0, 480, 800, 120), palette.main)
    canvas.draw_shadow((290, 130, 220, 390))
    canvas.draw_polygon([(292, 110), (508, 110), (525, 530), (275, 530)], palette.dark)
    canvas.draw_box((286, 96, 228, 30), palette.main, 4)
    canvas.draw_emblem((400, 240), 68, brand, palette.light)
    canvas.draw_text((400, 360), brand.name, 48, palette.light)
    canvas.draw_text((400, 425), brand.tagline, 17, palette.accent)
    canvas.draw_card((70, 290, 170, 230), WHITE, 4)
    canvas.draw_dunes((70, 380, 170, 140), palette)
    canvas.draw_text((155, 334), brand.name, 32, palette.dark)
    canvas.draw_shadow((590, 330, 110, 195))
    canvas.draw_polygon([(565, 310), (725, 310), (702, 530), (588, 530)], WHITE)
    canvas.draw_polygon([(569, 365), (721, 365), (709, 475), (581, 475)], palette.dark)
    canvas.draw_box((556, 292, 178, 22), palette.dark, 8)
    canvas.draw_box((578, 276, 134, 22), palette.dark, 8)
    canvas.draw_emblem((645, 420), 40, brand, palette.light)
    return canvas


def draw_posters(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.main)
    canvas.draw_card((35, 120, 230, 400), palette.light, 0)
    canvas.draw_dunes((35, 260, 230, 260), palette)
    canvas.draw_text((150, 185), brand.name, 44, palette.dark)
    canvas.draw_card((535, 120, 230, 400), palette.accent, 0)
    for index, color in enumerate((palette.dark, palette.main, palette.light)):
        inset = 30 + index * 24
        canvas.draw_box(
            (535 + inset, 120 + inset, 230 - 2 * inset, 290 - inset), color, 110 - inset
        )
    canvas.draw_text((650, 462), brand.name, 34, palette.dark)
    canvas.draw_card((285, 70, 230, 450), palette.dark, 0)
    canvas.draw_emblem((400, 200), 88, brand, palette.light)
    canvas.draw_text((400, 345), brand.name, 46, WHITE)
    canvas.draw_text((400, 402), brand.tagline, 17, palette.accent)
    canvas.draw_box((345, 446, 110, 34), palette.accent, 17)
    canvas.draw_text((400, 462), "اكتشف المزيد", 14, palette.dark)
    return canvas


def draw_report(brand: Brand) -> Canvas:
    palette = brand.palette
    canvas = Canvas(palette.accent)
    canvas.draw_card((55, 90, 350, 450), WHITE, 2)
    canvas.draw_text((375, 135), brand.tagline, 22, palette.dark, "rm")
    canvas.draw_paragraph((85, 175, 290, 130))
    for index, height in enumerate((130, 104, 112, 70, 48)):
        color = palette.dark if index == 0 else palette.main
        canvas.draw_box((90 + index * 34, 480 - height, 24, height), color, 4)
    canvas.draw_line([(85, 486), (255, 486)], GREY, 2)
    canvas.draw_paragraph((275, 355, 100, 130))
    canvas.draw_card((425, 50, 325, 470), palette.light, 2)
    canvas.draw_dunes((425, 250, 325, 270), palette)
    canvas.draw_emblem((470, 95), 24, brand, palette.main)
    canvas.draw_text((722, 150), brand.name, 56, palette.dark, "rm")
    canvas.draw_text((722, 218), brand.tagline, 22, palette.main, "rm")
    return canvas
