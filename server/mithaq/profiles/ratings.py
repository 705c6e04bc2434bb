"""A profile's rating. The reviews app reports it."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import Role, User
from mithaq.profiles.indexing import count_stars, lock_freelancer_profile, save_indexed_profile
from mithaq.profiles.job_counts import lock_employer_profile
from mithaq.profiles.models import MAX_STARS, FreelancerProfile, RatedProfile


def lock_rated_profile(*, user_id: UUID, role: str) -> RatedProfile:
    """Take this lock before counting reviews, so that concurrent publications miss none."""
    if role == Role.EMPLOYER:
        return lock_employer_profile(user_id)
    return lock_freelancer_profile(User.objects.get(id=user_id))


@transaction.atomic
def set_rating(*, user_id: UUID, role: str, count_by_stars: Mapping[int, int]) -> None:
    """`count_by_stars` covers all visible reviews that `user_id` received in `role`."""
    profile = lock_rated_profile(user_id=user_id, role=role)
    distribution = [count_by_stars.get(stars, 0) for stars in range(1, MAX_STARS + 1)]
    profile.rating_distribution = distribution
    profile.rating_count = sum(distribution)
    average = Decimal(count_stars(distribution)) / (profile.rating_count or 1)
    profile.rating_avg = average.quantize(Decimal("0.1"), ROUND_HALF_UP)
    if isinstance(profile, FreelancerProfile):
        save_indexed_profile(profile)
    else:
        profile.save()
