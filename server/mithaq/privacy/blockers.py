"""What a deletion waits for: everything that holds the user's money or can still move it."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import models
from django.db.models import DecimalField, Exists, F, OuterRef, Q, Value

from mithaq.accounts.models import User
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.disputes.models import Dispute
from mithaq.escrow.models import Payment, Refund, RefundStatus
from mithaq.ledger.models import EscrowAccount
from mithaq.privacy.ownership import build_party_condition
from mithaq.wallet.history import list_balances
from mithaq.wallet.selectors import list_unsettled_withdrawals

HAS_ESCROW = Exists(EscrowAccount.objects.filter(contract_id=OuterRef("id"), balance__gt=0))
AMOUNT_WITH_FEE = F("amount") + F("gateway_fee")

# Each row holds the id that the blocker links to, its currency, its amount and its job's title.
UNSETTLED_CONTRACTS = (
    Contract.objects.filter(HAS_ESCROW | Q(status__in=ONGOING_CONTRACT_STATUSES))
    .filter(started_at__isnull=False)
    .order_by("started_at")
    .values_list("id", "currency", Value(None, DecimalField()), "job__title")
)
OPEN_DISPUTES = (
    Dispute.objects.filter(resolved_at=None)
    .order_by("created_at")
    .values_list("id", "contract__currency", "amount", "contract__job__title")
)
UNCONFIRMED_PAYMENTS = (
    Payment.objects.filter(next_check_at__isnull=False)
    .order_by("created_at")
    .values_list("contract_id", "currency", AMOUNT_WITH_FEE, "job__title")
)
PENDING_REFUNDS = (
    Refund.objects.filter(status=RefundStatus.PENDING)
    .order_by("created_at")
    .values_list(
        "payment__contract_id", "payment__currency", AMOUNT_WITH_FEE, "payment__job__title"
    )
)
UNSETTLED_WITHDRAWALS = list_unsettled_withdrawals().values_list(
    "id", "currency", "amount", Value("")
)


class DeletionBlockerKind(models.TextChoices):
    CONTRACT = "contract"
    DISPUTE = "dispute"
    PAYMENT = "payment"
    REFUND = "refund"
    WITHDRAWAL = "withdrawal"
    HOLD = "hold"
    BALANCE = "balance"


@dataclass(frozen=True)
class DeletionBlocker:
    kind: DeletionBlockerKind
    link: str
    currency: str
    amount: Decimal | None = None
    job_title: str = ""
    clears_at: datetime | None = None


def create_blockers(
    kind: DeletionBlockerKind, route: str, rows: Iterable[tuple[UUID, str, Decimal | None, str]]
) -> list[DeletionBlocker]:
    return [
        DeletionBlocker(kind, f"{route}/{linked_id}", currency, amount, job_title)
        for linked_id, currency, amount, job_title in rows
    ]


def list_contract_blockers(user: User) -> list[DeletionBlocker]:
    contracts = UNSETTLED_CONTRACTS.filter(build_party_condition(user))
    return create_blockers(DeletionBlockerKind.CONTRACT, "/contracts", contracts)


def list_dispute_blockers(user: User) -> list[DeletionBlocker]:
    disputes = OPEN_DISPUTES.filter(Q(opened_by=user) | Q(respondent=user))
    return create_blockers(DeletionBlockerKind.DISPUTE, "/disputes", disputes)


def list_gateway_blockers(user: User) -> list[DeletionBlocker]:
    """A late success is refunded, and a refund that the card refuses goes to the wallet."""
    payments = UNCONFIRMED_PAYMENTS.filter(contract__employer=user)
    refunds = PENDING_REFUNDS.filter(payment__contract__employer=user)
    return [
        *create_blockers(DeletionBlockerKind.PAYMENT, "/contracts", payments),
        *create_blockers(DeletionBlockerKind.REFUND, "/contracts", refunds),
    ]


def list_withdrawal_blockers(user: User) -> list[DeletionBlocker]:
    withdrawals = UNSETTLED_WITHDRAWALS.filter(user=user)
    return create_blockers(DeletionBlockerKind.WITHDRAWAL, "/wallet/withdrawals", withdrawals)


def list_wallet_blockers(user: User) -> list[DeletionBlocker]:
    blockers = []
    for balance in list_balances(user):
        if balance.pending:
            blockers.append(
                DeletionBlocker(
                    kind=DeletionBlockerKind.HOLD,
                    link="/wallet",
                    currency=balance.currency,
                    amount=balance.pending,
                    clears_at=balance.next_clearing_at,
                )
            )
        if balance.available:
            blockers.append(
                DeletionBlocker(
                    kind=DeletionBlockerKind.BALANCE,
                    link=f"/wallet/withdraw?currency={balance.currency}",
                    currency=balance.currency,
                    amount=balance.available,
                )
            )
    return blockers


def list_deletion_blockers(user: User) -> list[DeletionBlocker]:
    contract_blockers = list_contract_blockers(user)
    return [
        *contract_blockers,
        # The contract of an open dispute is unsettled.
        *(list_dispute_blockers(user) if contract_blockers else []),
        *list_gateway_blockers(user),
        *list_withdrawal_blockers(user),
        *list_wallet_blockers(user),
    ]
