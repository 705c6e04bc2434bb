"""Compares the money records with the ledger and the gateway. It changes nothing."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from django.db.models import Case, F, OuterRef, Q, Sum, When
from django.db.models.expressions import Expression
from django.utils import timezone

from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.core.money import ZERO
from mithaq.escrow.gateway import GatewayUnavailableError, get_gateway
from mithaq.escrow.models import CHARGED_STATUSES, Payment, Refund, RefundStatus
from mithaq.ledger.models import Account, EscrowAccount, LedgerEntry
from mithaq.ledger.reconciliation import build_sum_subquery, find_ledger_discrepancies
from mithaq.wallet.models import Withdrawal, WithdrawalStatus

DEFAULT_GATEWAY_PERIOD = timedelta(days=35)
MAX_PENDING_AGE = timedelta(days=1)


def find_discrepancies(gateway_period: timedelta = DEFAULT_GATEWAY_PERIOD) -> list[str]:
    """Only payments made or refunded within `gateway_period` are compared with the gateway."""
    return [
        *find_ledger_discrepancies(),
        *_compare_payments_with_ledger(),
        *_compare_refunds_with_ledger(),
        *_compare_withdrawals_with_ledger(),
        *_find_escrow_of_inactive_contracts(),
        *_compare_payments_with_gateway(gateway_period),
    ]


def _sum_entries(account: Account) -> Expression:
    return build_sum_subquery(
        LedgerEntry.objects.filter(account=account, transaction__ref_id=OuterRef("pk"))
    )


def _select_total_if(condition: Q) -> Expression:
    return Case(When(condition, then=F("amount") + F("gateway_fee")), default=ZERO)


def _compare_payments_with_ledger() -> Iterator[str]:
    payments = Payment.objects.annotate(
        expected=_select_total_if(Q(status__in=CHARGED_STATUSES)),
        posted=-_sum_entries(Account.CHARGES),
        refund_total=build_sum_subquery(Refund.objects.filter(payment=OuterRef("pk"))),
    )
    for payment in payments.exclude(posted=F("expected")):
        yield f"Payment {payment.pk} charged {payment.expected}, ledger {payment.posted}."
    for payment in payments.exclude(refunded_amount=F("refund_total")):
        yield (
            f"Payment {payment.pk} has refunded_amount {payment.refunded_amount}, "
            f"refunds {payment.refund_total}."
        )
    orphan_charges = LedgerEntry.objects.filter(account=Account.CHARGES).exclude(
        transaction__ref_id__in=Payment.objects.values("id")
    )
    for event_key in orphan_charges.values_list("transaction__event_key", flat=True):
        yield f"Ledger transaction {event_key} has no payment."


def _compare_refunds_with_ledger() -> Iterator[str]:
    refunds = Refund.objects.annotate(
        expected_to_card=_select_total_if(~Q(status=RefundStatus.SENT_TO_WALLET)),
        expected_to_wallet=_select_total_if(Q(status=RefundStatus.SENT_TO_WALLET)),
        to_card=_sum_entries(Account.CARD_REFUNDS),
        to_wallet=_sum_entries(Account.WALLET),
    )
    for refund in refunds.exclude(to_card=F("expected_to_card"), to_wallet=F("expected_to_wallet")):
        yield (
            f"Refund {refund.pk} of {refund.total} is {refund.status}, "
            f"ledger {refund.to_card} to card and {refund.to_wallet} to wallet."
        )
    overdue_refunds = Refund.objects.filter(
        status=RefundStatus.PENDING, next_attempt_at__gte=F("created_at") + MAX_PENDING_AGE
    )
    for refund_id in overdue_refunds.values_list("id", flat=True):
        yield f"Refund {refund_id} has not reached the gateway within {MAX_PENDING_AGE}."


def _compare_withdrawals_with_ledger() -> Iterator[str]:
    withdrawals = Withdrawal.objects.annotate(
        expected=Case(When(status=WithdrawalStatus.FAILED, then=ZERO), default=F("amount")),
        posted=_sum_entries(Account.WITHDRAWALS),
    )
    for withdrawal in withdrawals.exclude(posted=F("expected")):
        yield (
            f"Withdrawal {withdrawal.pk} of {withdrawal.amount} is {withdrawal.status}, "
            f"ledger {withdrawal.posted}."
        )


def _find_escrow_of_inactive_contracts() -> Iterator[str]:
    """No action releases or refunds the escrow of a contract that is unpaid or closed."""
    inactive_ids = Contract.objects.exclude(status__in=ONGOING_CONTRACT_STATUSES).values("id")
    for escrow in EscrowAccount.objects.filter(balance__gt=0, contract_id__in=inactive_ids):
        yield f"Contract {escrow.pk} is not ongoing, escrow {escrow.balance}."


def _compare_payments_with_gateway(period: timedelta) -> Iterator[str]:
    start = timezone.now() - period
    recently_refunded_ids = Refund.objects.filter(created_at__gte=start).values("payment")
    decided_payments = Payment.objects.filter(
        Q(created_at__gte=start) | Q(id__in=recently_refunded_ids), next_check_at=None
    ).exclude(gateway_ref="")
    for payment in decided_payments:
        try:
            yield from _compare_payment_with_gateway(payment)
        except GatewayUnavailableError:
            yield f"The gateway is unavailable; the comparison stopped at payment {payment.pk}."
            return


def _compare_payment_with_gateway(payment: Payment) -> Iterator[str]:
    # A refund can be sent during the comparison, so the bounds are read around the gateway call.
    min_refunded = _sum_refunds(payment, RefundStatus.SENT_TO_CARD)
    result = get_gateway().get_payment_status(reference=payment.gateway_ref)
    max_refunded = _sum_refunds(payment, RefundStatus.SENT_TO_CARD, RefundStatus.PENDING)

    charged = payment.total if payment.status in CHARGED_STATUSES else ZERO
    if result.charged_amount != charged:
        yield f"Payment {payment.pk} charged {charged}, gateway {result.charged_amount}."
    if not min_refunded <= result.refunded_amount <= max_refunded:
        yield f"Payment {payment.pk} refunded {min_refunded}, gateway {result.refunded_amount}."


def _sum_refunds(payment: Payment, *statuses: RefundStatus) -> Decimal:
    refunds = payment.refunds.filter(status__in=statuses)
    total = Sum(F("amount") + F("gateway_fee"), default=ZERO)
    return Decimal(refunds.aggregate(total=total)["total"])
