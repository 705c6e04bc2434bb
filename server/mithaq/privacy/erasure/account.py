"""Erases the account itself and the ways to reach or pay its owner."""

from django.contrib.auth.hashers import make_password
from django.db.models import Q
from django.utils import timezone

from mithaq.accounts.models import OneTimeCode, User
from mithaq.accounts.services.users import update_user
from mithaq.core.erased_texts import ERASED_NAME
from mithaq.wallet.selectors import list_payout_methods
from mithaq.wallet.services.payout_methods import remove_payout_method


def delete_one_time_codes(user: User) -> None:
    """A sign-in code names its address but no user."""
    addresses = [address for address in (user.email, user.phone) if address]
    OneTimeCode.objects.filter(Q(user=user) | Q(address__in=addresses)).delete()


def anonymize_user(user: User) -> None:
    """The row stays, with the country that the tax records need, because the ledger names it."""
    update_user(
        user=user,
        name=ERASED_NAME,
        email=None,
        phone=None,
        password=make_password(None),
        avatar_url="",
        suspension_reason="",
        last_login=None,
        is_agent=False,
        is_staff=False,
        is_superuser=False,
        deleted_at=timezone.now(),
    )


def erase_payout_methods(user: User) -> None:
    """A method that a withdrawal names keeps its kind and last four digits."""
    for method in list_payout_methods(user):
        remove_payout_method(user_id=user.id, method_id=method.id)
    user.payout_methods.filter(withdrawals=None).delete()
