from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import OuterRef, Prefetch, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import Role, User
from mithaq.contracts.models import (
    Amendment,
    AmendmentStatus,
    Contract,
    Milestone,
    MilestoneStatus,
)
from mithaq.core.money import ZERO
from mithaq.files.models import StoredFile
from mithaq.ledger.models import EscrowAccount, LedgerEntry, WalletEntryType

RELEASE_ENTRY_TYPES = (WalletEntryType.ESCROW_RELEASE, WalletEntryType.HOURLY_PAYOUT)


@dataclass(frozen=True)
class ContractTotals:
    paid: Decimal
    in_escrow: Decimal
    remaining: Decimal
    refunded: Decimal


def get_party_contracts(*, user: User) -> QuerySet[Contract]:
    """A contract does not exist for the freelancer until its first payment succeeds."""
    return Contract.objects.filter(Q(employer=user) | Q(freelancer=user, started_at__isnull=False))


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


def select_summary_data(contracts: QuerySet[Contract]) -> QuerySet[Contract]:
    """Load what `get_contract_totals`, the rules and ContractSummarySerializer read."""
    escrow_balance = EscrowAccount.objects.filter(contract_id=OuterRef("id")).values("balance")
    paid_total = (
        LedgerEntry.objects.filter(
            transaction__contract_id=OuterRef("id"), type__in=RELEASE_ENTRY_TYPES
        )
        .values("transaction__contract_id")
        .annotate(total=Sum("amount"))
        .values("total")
    )
    open_amendments = Amendment.objects.filter(status=AmendmentStatus.OPEN)
    return (
        contracts.select_related("job", "employer", "freelancer")
        .prefetch_related("milestones", Prefetch("amendments", open_amendments))
        .annotate(
            escrow_balance=Coalesce(Subquery(escrow_balance), ZERO),
            paid_total=Coalesce(Subquery(paid_total), ZERO),
        )
    )


def list_contracts(*, user: User, role: str | None, statuses: Sequence[str]) -> QuerySet[Contract]:
    contracts = get_party_contracts(user=user).filter(started_at__isnull=False)
    if role:
        contracts = contracts.filter(
            Q(employer=user) if role == Role.EMPLOYER else Q(freelancer=user)
        )
    if statuses:
        contracts = contracts.filter(status__in=statuses)
    return select_summary_data(contracts).order_by("-started_at", "-id")


def get_contract_detail(*, user: User, contract_id: UUID) -> Contract:
    contracts = select_summary_data(get_party_contracts(user=user))
    return get_object_or_404(
        contracts.prefetch_related("milestones__submissions__files"), id=contract_id
    )


def get_contract_totals(contract: Contract) -> ContractTotals:
    """`contract` comes from `select_summary_data`. All amounts are gross."""
    milestones = contract.milestones.all()
    annotations = vars(contract)
    return ContractTotals(
        paid=annotations["paid_total"],
        in_escrow=annotations["escrow_balance"],
        remaining=sum(
            (item.amount for item in milestones if item.status == MilestoneStatus.PENDING), ZERO
        ),
        refunded=sum(
            (item.refunded_amount for item in milestones), contract.hourly_refunded_amount
        ),
    )
