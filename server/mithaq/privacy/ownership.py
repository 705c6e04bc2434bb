from collections.abc import Sequence
from uuid import UUID

from django.db.models import Model, Q, QuerySet

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract

CONTRACT_PARTIES = ("contract__employer", "contract__freelancer")


def select_owned_rows(model: type[Model], *, owners: Sequence[str], user_id: UUID) -> QuerySet:
    """The rows of `model` in which one of the lookups in `owners` leads to the user."""
    is_owned = Q(*((owner, user_id) for owner in owners), _connector=Q.OR)
    return model._default_manager.filter(is_owned)


def build_party_condition(user: User) -> Q:
    return Q(employer=user) | Q(freelancer=user)


def select_party_contracts(user: User) -> QuerySet[Contract]:
    """Includes the unpaid contracts, which `contracts.selectors` hides from the freelancer."""
    return Contract.objects.filter(build_party_condition(user))
