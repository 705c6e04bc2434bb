from django.db import transaction

from mithaq.accounts.models import User
from mithaq.profiles.models import EmployerProfile, FreelancerProfile, PortfolioItem
from mithaq.profiles.services.avatars import remove_avatar


@transaction.atomic
def erase_profile_data(*, user: User) -> None:
    """Portfolio images stay behind as unlinked files of `user`, for the caller to delete."""
    remove_avatar(user=user)
    PortfolioItem.objects.filter(user=user).delete()
    FreelancerProfile.objects.filter(user=user).delete()
    EmployerProfile.objects.filter(user=user).delete()
