from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user
from mithaq.legal.errors import TermsVersionOutdatedError


@dataclass(frozen=True)
class Acceptance:
    version: str
    accepted_at: datetime


def has_accepted_current_terms(user: User) -> bool:
    return user.terms_version == settings.TERMS_VERSION


def list_acceptances(user: User) -> list[Acceptance]:
    """Return every version that `user` accepted, newest first."""
    if user.terms_accepted_at is None:
        return []
    earlier_rows = user.earlier_acceptances.order_by("-accepted_at")
    return [
        Acceptance(user.terms_version, user.terms_accepted_at),
        *(Acceptance(row.version, row.accepted_at) for row in earlier_rows),
    ]


@transaction.atomic
def accept_terms(*, user: User, version: str) -> User:
    """`version` is the one that the user was shown, which a deployment may have replaced since."""
    if version != settings.TERMS_VERSION:
        raise TermsVersionOutdatedError(current_version=settings.TERMS_VERSION)
    user = lock_user(user.id)
    if has_accepted_current_terms(user):
        return user
    if user.terms_accepted_at is not None:
        user.earlier_acceptances.create(
            version=user.terms_version, accepted_at=user.terms_accepted_at
        )
    return update_user(user=user, terms_version=version, terms_accepted_at=timezone.now())
