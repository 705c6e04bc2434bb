"""The columns that the directory searches and sorts by."""

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.core.search import build_search_document
from mithaq.profiles.models import FreelancerProfile
from mithaq.profiles.skills import get_skill_key, get_skill_names

# Everyone starts with these reviews, so that one of five stars does not outrank fifty of 4.9.
PRIOR_REVIEW_COUNT = 3
PRIOR_STARS = 4
TIE_BREAKER_BITS = 48


def count_stars(rating_distribution: list[int]) -> int:
    return sum(stars * count for stars, count in enumerate(rating_distribution, start=1))


def calculate_rank(profile: FreelancerProfile) -> int:
    """The low bits come from the user's id: a cursor cannot seek among equal ranks."""
    star_count = count_stars(profile.rating_distribution) + PRIOR_STARS * PRIOR_REVIEW_COUNT
    score = 1000 * star_count // (profile.rating_count + PRIOR_REVIEW_COUNT)
    return (score << TIE_BREAKER_BITS) + profile.user_id.int % (1 << TIE_BREAKER_BITS)


def save_indexed_profile(profile: FreelancerProfile) -> None:
    """Call it with the lock of `lock_freelancer_profile` held."""
    profile.country = profile.user.country
    profile.is_verified = profile.user.is_verified
    profile.rank = calculate_rank(profile)
    profile.skill_keys = [get_skill_key(skill) for skill in profile.skills]
    skill_names = [name for skill in profile.skills for name in get_skill_names(skill)]
    profile.search_document = build_search_document(
        profile.user.name, profile.headline, profile.bio, *skill_names
    )
    profile.save()


def lock_freelancer_profile(user: User) -> FreelancerProfile:
    profile, _ = FreelancerProfile.objects.select_for_update().get_or_create(
        user_id=user.id, defaults={"currency": user.default_currency}
    )
    return profile


@transaction.atomic
def reindex_profile(user: User) -> None:
    if profile := FreelancerProfile.objects.select_for_update().filter(user_id=user.id).first():
        save_indexed_profile(profile)
