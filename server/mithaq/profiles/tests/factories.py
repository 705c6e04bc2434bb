from io import BytesIO

from mithaq.accounts.tests.factories import UserFactory
from mithaq.files.services import store_file
from mithaq.files.tests.images import create_image_bytes
from mithaq.profiles.ratings import set_rating
from mithaq.profiles.services.portfolio import PortfolioContent, create_portfolio_item
from mithaq.profiles.services.profile import update_profile


def create_freelancer(*, user_fields=None, count_by_stars=None, **profile_fields):
    user = UserFactory(**(user_fields or {}))
    update_profile(user=user, **{"headline": "مصممة هويات بصرية", **profile_fields})
    if count_by_stars:
        set_rating(user_id=user.id, role="freelancer", count_by_stars=count_by_stars)
    return user


def upload_image(user, name="work.png", **options):
    return store_file(owner_id=user.id, name=name, source=BytesIO(create_image_bytes(**options)))


def add_portfolio_item(user, *, image_count=1):
    image_ids = [upload_image(user).id for _ in range(image_count)]
    content = PortfolioContent(title="هوية مقهى", image_ids=image_ids)
    return create_portfolio_item(user=user, content=content)
