from io import BytesIO

from django.db import transaction

from mithaq.accounts.tests.factories import UserFactory
from mithaq.files.services import store_file
from mithaq.files.tests.images import create_image_bytes
from mithaq.profiles.ratings import lock_rated_profile, save_rating
from mithaq.profiles.services.portfolio import PortfolioContent, create_portfolio_item
from mithaq.profiles.services.profile import update_profile


@transaction.atomic
def set_rating(user, *, role, count_by_stars):
    save_rating(lock_rated_profile(user=user, role=role), count_by_stars=count_by_stars)


def create_freelancer(*, user_fields=None, count_by_stars=None, **profile_fields):
    user = UserFactory(**(user_fields or {}))
    update_profile(user=user, **{"headline": "مصممة هويات بصرية", **profile_fields})
    if count_by_stars:
        set_rating(user, role="freelancer", count_by_stars=count_by_stars)
    return user


def upload_image(user, name="work.png", **options):
    return store_file(owner_id=user.id, name=name, source=BytesIO(create_image_bytes(**options)))


def add_portfolio_item(user, *, image_count=1):
    image_ids = [upload_image(user).id for _ in range(image_count)]
    content = PortfolioContent(title="هوية مقهى", image_ids=image_ids)
    return create_portfolio_item(user=user, content=content)
