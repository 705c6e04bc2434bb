from django.db.models import Q, QuerySet

from mithaq.accounts.models import User
from mithaq.accounts.selectors import is_blocked_between, select_blocked_user_ids
from mithaq.profiles.models import (
    HAS_HEADLINE,
    EmployerProfile,
    FreelancerProfile,
    PortfolioItem,
    ProfileAction,
)

IS_PUBLIC_USER = Q(suspended_at=None, deleted_at=None)
# These users are few, so listing them costs less than joining every profile to its user.
# A completed deletion leaves no profile.
UNAVAILABLE_USER_IDS = User.objects.filter(
    Q(suspended_at__isnull=False) | Q(deletion_requested_at__isnull=False, deleted_at=None)
).values("id")
HAS_PUBLIC_USER = ~Q(user_id__in=UNAVAILABLE_USER_IDS)
PUBLIC_DIRECTORY = FreelancerProfile.objects.filter(HAS_HEADLINE, HAS_PUBLIC_USER).order_by(
    "-rank", "-user_id"
)


def get_freelancer_profile(user: User) -> FreelancerProfile:
    """A profile row exists only once something was written to it; until then it is unsaved."""
    profile: FreelancerProfile | None = getattr(user, "freelancer_profile", None)
    return profile or FreelancerProfile(user=user, currency=user.default_currency)


def get_employer_profile(user: User) -> EmployerProfile:
    return getattr(user, "employer_profile", None) or EmployerProfile(user=user)


def get_visible_users(viewer: User | None) -> QuerySet[User]:
    """The users whose profiles `viewer` may open. A block hides a profile from lists only."""
    return User.objects.filter(IS_PUBLIC_USER | Q(id=viewer.id) if viewer else IS_PUBLIC_USER)


def get_visible_portfolio_items(viewer: User | None) -> QuerySet[PortfolioItem]:
    return PortfolioItem.objects.filter(user__in=get_visible_users(viewer))


def get_listed_profiles(viewer: User | None) -> QuerySet[FreelancerProfile]:
    if viewer is None:
        return PUBLIC_DIRECTORY.all()
    return PUBLIC_DIRECTORY.exclude(user_id__in=select_blocked_user_ids(viewer.id))


def get_allowed_actions(*, freelancer: User, viewer: User | None) -> list[ProfileAction]:
    """A guest is offered the invitation, which then asks them to sign in."""
    if viewer == freelancer:
        return [ProfileAction.EDIT]
    is_blocked = viewer is not None and is_blocked_between(viewer.id, freelancer.id)
    if is_blocked or freelancer.deletion_requested_at:
        return []
    return [ProfileAction.INVITE]
