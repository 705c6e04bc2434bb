"""A profile's rating. The reviews app reports it."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal

from mithaq.accounts.models import Role, User
from mithaq.profiles.indexing import calculate_rank, count_stars, lock_freelancer_profile
from mithaq.profiles.job_counts import lock_employer_profile
from mithaq.profiles.models import MAX_STARS, FreelancerProfile, RatedProfile


def lock_rated_profile(*, user: User, role: str) -> RatedProfile:
    """Take this lock before counting reviews, so that concurrent publications miss none."""
    if role == Role.EMPLOYER:
        return lock_employer_profile(user.id)
    return lock_freelancer_profile(user)


def save_rating(profile: RatedProfile, *, count_by_stars: Mapping[int, int]) -> None:
    """`profile` comes from `lock_rated_profile`. `count_by_stars` covers its visible reviews."""
    distribution = [count_by_stars.get(stars, 0) for stars in range(1, MAX_STARS + 1)]
    profile.rating_distribution = distribution
    profile.rating_count = sum(distribution)
    average = Decimal(count_stars(distribution)) / (profile.rating_count or 1)
    profile.rating_avg = average.quantize(Decimal("0.1"), ROUND_HALF_UP)
    columns = ["rating_distribution", "rating_count", "rating_avg"]
    if isinstance(profile, FreelancerProfile):
        profile.rank = calculate_rank(profile)
        columns.append("rank")
    profile.save(update_fields=columns)
