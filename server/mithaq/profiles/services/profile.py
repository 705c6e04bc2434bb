from collections.abc import Sequence
from decimal import Decimal

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.profiles.indexing import lock_freelancer_profile, save_indexed_profile


@transaction.atomic
def update_profile(
    *,
    user: User,
    headline: str,
    bio: str = "",
    skills: Sequence[str] = (),
    hourly_rate: Decimal | None = None,
    currency: str | None = None,
) -> None:
    profile = lock_freelancer_profile(user)
    profile.headline = headline
    profile.bio = bio
    profile.skills = list(skills)
    profile.hourly_rate = hourly_rate
    profile.currency = currency or user.default_currency
    save_indexed_profile(profile)
