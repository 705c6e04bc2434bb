"""What a deletion waits for: everything that holds the user's money or can still move it."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from django.db import models
from django.db.models import Exists, OuterRef, Q, QuerySet

from mithaq.accounts.models import User
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.disputes.models import Dispute
from mithaq.escrow.models import Payment, Refund, RefundStatus
from mithaq.ledger.models import EscrowAccount
from mithaq.wallet.history import list_balances
from mithaq.wallet.selectors import list_unsettled_withdrawals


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


def select_party_contracts(user: User) -> QuerySet[Contract]:
    return Contract.objects.filter(Q(employer=user) | Q(freelancer=user))


def list_contract_blockers(user: User) -> list[DeletionBlocker]:
    has_escrow = Exists(EscrowAccount.objects.filter(contract_id=OuterRef("id"), balance__gt=0))
    contracts = select_party_contracts(user).filter(
        has_escrow | Q(status__in=ONGOING_CONTRACT_STATUSES), started_at__isnull=False
    )
    return [
        DeletionBlocker(
            kind=DeletionBlockerKind.CONTRACT,
            link=f"/contracts/{contract.id}",
            currency=contract.currency,
            job_title=contract.job.title,
        )
        for contract in contracts.select_related("job").order_by("started_at")
    ]


def list_dispute_blockers(user: User) -> list[DeletionBlocker]:
    disputes = Dispute.objects.filter(contract__in=select_party_contracts(user), resolved_at=None)
    return [
        DeletionBlocker(
            kind=DeletionBlockerKind.DISPUTE,
            link=f"/disputes/{dispute.id}",
            currency=dispute.contract.currency,
            amount=dispute.amount,
            job_title=dispute.contract.job.title,
        )
        for dispute in disputes.select_related("contract__job").order_by("created_at")
    ]


def create_payment_blocker(
    kind: DeletionBlockerKind, payment: Payment, amount: Decimal
) -> DeletionBlocker:
    return DeletionBlocker(
        kind=kind,
        link=f"/contracts/{payment.contract_id}",
        currency=payment.currency,
        amount=amount,
        job_title=payment.job.title,
    )


def list_gateway_blockers(user: User) -> list[DeletionBlocker]:
    """A late success is refunded, and a refund that the card refuses goes to the wallet."""
    payments = Payment.objects.filter(contract__employer=user, next_check_at__isnull=False)
    refunds = Refund.objects.filter(payment__contract__employer=user, status=RefundStatus.PENDING)
    return [
        create_payment_blocker(DeletionBlockerKind.PAYMENT, payment, payment.total)
        for payment in payments.select_related("job").order_by("created_at")
    ] + [
        create_payment_blocker(DeletionBlockerKind.REFUND, refund.payment, refund.total)
        for refund in refunds.select_related("payment__job")
    ]


def list_withdrawal_blockers(user: User) -> list[DeletionBlocker]:
    return [
        DeletionBlocker(
            kind=DeletionBlockerKind.WITHDRAWAL,
            link=f"/wallet/withdrawals/{withdrawal.id}",
            currency=withdrawal.currency,
            amount=withdrawal.amount,
        )
        for withdrawal in list_unsettled_withdrawals().filter(user=user).order_by("created_at")
    ]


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
    return [
        *list_contract_blockers(user),
        *list_dispute_blockers(user),
        *list_gateway_blockers(user),
        *list_withdrawal_blockers(user),
        *list_wallet_blockers(user),
    ]
