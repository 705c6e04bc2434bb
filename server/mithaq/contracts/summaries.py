"""A contract as lists show it.

One query reads a whole page: each prefetch would cost as much as the contracts themselves.
The functions here take a contract from `select_summaries`. NEXT_STEP_CONTRACTS is the part of it
that holds the milestones, the amendments and the escrow.
"""

from dataclasses import dataclass
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet, Subquery, Sum, TextField, Value
from django.db.models.functions import Cast, Coalesce, JSONObject

from mithaq.accounts.models import User
from mithaq.accounts.summaries import get_user_summary_columns
from mithaq.contracts.models import (
    Amendment,
    AmendmentStatus,
    Contract,
    Milestone,
    MilestoneStatus,
)
from mithaq.core.models import get_column_names
from mithaq.core.money import ZERO
from mithaq.ledger.models import EscrowAccount, LedgerEntry, WalletEntryType


class MilestoneRow(TypedDict):
    id: str
    title: str
    status: str
    dispute_id: str | None
    # Text, because a JSON number would be parsed as a float.
    amount: str
    refunded_amount: str


class AmendmentRow(TypedDict):
    milestone_id: str | None
    proposer_id: str
    title: str


@dataclass(frozen=True)
class ContractTotals:
    paid: Decimal
    in_escrow: Decimal
    remaining: Decimal
    refunded: Decimal


MILESTONE_ROWS = Milestone.objects.filter(contract=OuterRef("id")).values(
    row=JSONObject(
        id="id",
        title="title",
        status="status",
        dispute_id="dispute_id",
        amount=Cast("amount", TextField()),
        refunded_amount=Cast("refunded_amount", TextField()),
    )
)
OPEN_AMENDMENTS = Amendment.objects.filter(status=AmendmentStatus.OPEN)
OPEN_AMENDMENT_ROWS = OPEN_AMENDMENTS.filter(contract=OuterRef("id")).values(
    row=JSONObject(milestone_id="milestone_id", proposer_id="proposer_id", title="title")
)
ESCROW_BALANCE = EscrowAccount.objects.filter(contract_id=OuterRef("id")).values("balance")
RELEASE_ENTRY_TYPES = (WalletEntryType.ESCROW_RELEASE, WalletEntryType.HOURLY_PAYOUT)
PAID_TOTAL = (
    LedgerEntry.objects.filter(
        transaction__contract_id=OuterRef("id"), type__in=RELEASE_ENTRY_TYPES
    )
    .values("transaction__contract_id")
    .annotate(total=Sum("amount"))
    .values("total")
)
# Built once, since resolving the subqueries costs more than their SQL.
NEXT_STEP_CONTRACTS = Contract.objects.annotate(
    milestone_rows=ArraySubquery(MILESTONE_ROWS.order_by("seq")),
    open_amendment_rows=ArraySubquery(OPEN_AMENDMENT_ROWS.order_by("created_at")),
    escrow_balance=Coalesce(Subquery(ESCROW_BALANCE), ZERO),
)
SUMMARIES = (
    NEXT_STEP_CONTRACTS.select_related("job", "employer", "freelancer")
    .only(
        *get_column_names(Contract),
        "job__title",
        *get_user_summary_columns("employer"),
        *get_user_summary_columns("freelancer"),
    )
    .annotate(paid_total=Coalesce(Subquery(PAID_TOTAL), ZERO))
)


def select_summaries(*, viewer: User) -> QuerySet[Contract]:
    """Each row carries its viewer, so that the serializers need no context and can be shared."""
    return SUMMARIES.annotate(viewer_id=Value(viewer.id))


def get_contract_viewer_id(contract: Contract) -> UUID:
    viewer_id: UUID = vars(contract)["viewer_id"]
    return viewer_id


def get_milestone_rows(contract: Contract) -> list[MilestoneRow]:
    return list(vars(contract)["milestone_rows"])


def get_open_amendment_rows(contract: Contract) -> list[AmendmentRow]:
    return list(vars(contract)["open_amendment_rows"])


def get_escrow_amount(contract: Contract) -> Decimal:
    amount: Decimal = vars(contract)["escrow_balance"]
    return amount


def get_contract_totals(contract: Contract) -> ContractTotals:
    """All amounts are gross."""
    rows = get_milestone_rows(contract)
    pending_rows = [row for row in rows if row["status"] == MilestoneStatus.PENDING]
    return ContractTotals(
        paid=vars(contract)["paid_total"],
        in_escrow=get_escrow_amount(contract),
        remaining=sum((Decimal(row["amount"]) for row in pending_rows), ZERO),
        refunded=sum(
            (Decimal(row["refunded_amount"]) for row in rows), contract.hourly_refunded_amount
        ),
    )
