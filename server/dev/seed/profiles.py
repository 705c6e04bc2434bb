"""The sample freelancers' profiles, from profiles.toml, with images drawn in code."""

from decimal import Decimal
from io import BytesIO
from typing import Any
from uuid import UUID

from dev.seed.artwork import print_scenes, screen_scenes
from dev.seed.artwork.canvas import Brand, Canvas, Palette
from dev.seed.artwork.portraits import draw_portrait
from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.accounts.models import User
from mithaq.files.services import store_file
from mithaq.profiles.services.avatars import set_avatar
from mithaq.profiles.services.portfolio import PortfolioContent, create_portfolio_item
from mithaq.profiles.services.profile import update_profile

SAMPLE_PROFILES = load_samples("profiles.toml")
PALETTES = {
    "coffee": Palette("#33201A", "#A8552F", "#E9B872", "#F8EEDF"),
    "palm": Palette("#0F3B32", "#1F7A62", "#E3C27A", "#EFF5EA"),
    "sea": Palette("#0E2A47", "#1F7FB8", "#8FDCD6", "#EAF6FA"),
    "rose": Palette("#4A1530", "#C2486B", "#F7B9A3", "#FDF0EC"),
    "lavender": Palette("#241B52", "#6650C8", "#FFC857", "#F2EFFD"),
    "citrus": Palette("#1E2A33", "#E8622C", "#FFD166", "#FFF6E6"),
    "olive": Palette("#2D3319", "#76833A", "#E4D5A4", "#F8F5E9"),
}
SCENES = {
    "logo": print_scenes.draw_logo,
    "stationery": print_scenes.draw_stationery,
    "packaging": print_scenes.draw_packaging,
    "posters": print_scenes.draw_posters,
    "report": print_scenes.draw_report,
    "app": screen_scenes.draw_app,
    "website": screen_scenes.draw_website,
    "dashboard": screen_scenes.draw_dashboard,
    "video": screen_scenes.draw_video,
}
PETAL_COUNTS = (8, 12, 7, 10, 9)


def store_canvas(owner: User, name: str, canvas: Canvas) -> UUID:
    source = BytesIO()
    canvas.image.save(source, "JPEG", quality=90)
    return store_file(owner_id=owner.id, name=f"{name}.jpg", source=source).id


def seed_portfolio_item(owner: User, sample: dict[str, Any]) -> None:
    name, tagline, palette_name = sample["brand"]
    petal_count = PETAL_COUNTS[len(tagline) % len(PETAL_COUNTS)]
    brand = Brand(name, tagline, PALETTES[palette_name], petal_count)
    content = PortfolioContent(
        title=sample["title"],
        description=sample["description"],
        link=sample.get("link", ""),
        image_ids=[store_canvas(owner, name, SCENES[scene](brand)) for scene in sample["scenes"]],
    )
    create_portfolio_item(user=owner, content=content)


def seed_profiles() -> None:
    for handle, sample in SAMPLE_PROFILES.items():
        user = get_person(handle)
        update_profile(
            user=user,
            headline=sample["headline"],
            bio=sample["bio"],
            skills=sample["skills"],
            hourly_rate=Decimal(sample["hourly_rate"]),
        )
        if "portrait" in sample:
            style, palette_name = sample["portrait"]
            portrait = draw_portrait(style, PALETTES[palette_name])
            set_avatar(user=user, file_id=store_canvas(user, "portrait", portrait))
        for item in reversed(sample["portfolio"]):
            seed_portfolio_item(user, item)
