from collections.abc import Sequence
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import Role, User
from mithaq.contracts.models import (
    Amendment,
    Contract,
    Milestone,
)
from mithaq.contracts.summaries import OPEN_AMENDMENTS, select_summaries
from mithaq.files.models import StoredFile


def build_party_filter(user: User) -> Q:
    """A contract does not exist for the freelancer until its first payment succeeds."""
    return Q(employer=user) | Q(freelancer=user, started_at__isnull=False)


def get_party_contracts(*, user: User) -> QuerySet[Contract]:
    return Contract.objects.filter(build_party_filter(user))


def get_party_contract(*, user: User, contract_id: UUID) -> Contract:
    return get_object_or_404(get_party_contracts(user=user), id=contract_id)


def get_party_milestone(*, user: User, milestone_id: UUID) -> Milestone:
    contracts = get_party_contracts(user=user)
    return get_object_or_404(Milestone, id=milestone_id, contract__in=contracts)


def get_party_amendment(*, user: User, amendment_id: UUID) -> Amendment:
    contracts = get_party_contracts(user=user)
    return get_object_or_404(Amendment, id=amendment_id, contract__in=contracts)


def get_submission_file(*, user: User, submission_id: UUID, file_id: UUID) -> StoredFile:
    is_entitled = Q(submissions__milestone__contract__in=get_party_contracts(user=user))
    return get_object_or_404(StoredFile, is_entitled, id=file_id, submissions=submission_id)


def list_contracts(*, user: User, role: str | None, statuses: Sequence[str]) -> QuerySet[Contract]:
    contracts = select_summaries(viewer=user).filter(started_at__isnull=False)
    if role:
        contracts = contracts.filter(
            Q(employer=user) if role == Role.EMPLOYER else Q(freelancer=user)
        )
    else:
        contracts = contracts.filter(build_party_filter(user))
    if statuses:
        contracts = contracts.filter(status__in=statuses)
    return contracts.order_by("-started_at", "-id")


def get_contract_detail(*, user: User, contract_id: UUID) -> Contract:
    contracts = select_summaries(viewer=user).prefetch_related(
        "milestones__submissions__files", Prefetch("amendments", OPEN_AMENDMENTS.all())
    )
    return get_object_or_404(contracts, build_party_filter(user), id=contract_id)
