"""Compares what the clients were told with the gateway's records and the database."""

from collections import defaultdict
from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from dev.fake_gateway.models import FakeCharge, FakeRefund
from faults.backends import get_payout_outcome
from faults.flows import WITHDRAWAL_AMOUNT
from faults.record import ClientRecord, ReportedPayment
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.escrow.gateway import GatewayStatus
from mithaq.escrow.models import Payment, Refund, RefundStatus
from mithaq.ledger.models import EscrowAccount, Wallet
from mithaq.timesheets.models import Week
from mithaq.wallet.models import Withdrawal, WithdrawalStatus
from mithaq.wallet.provider import PayoutPaid
from mithaq.wallet.selectors import list_unsettled_withdrawals


def count_unsettled() -> int:
    """A payment that was never confirmed stays pending at the gateway, and holds no money."""
    confirmed_keys = FakeCharge.objects.exclude(status="").values_list("idempotency_key", flat=True)
    undecided_ids = Payment.objects.exclude(next_check_at=None).values_list("id", flat=True)
    # Settling a payment or a week can create a refund, so refunds are counted after them.
    return (
        len(set(map(str, undecided_ids)) & set(confirmed_keys))
        + Week.objects.filter(settled_at=None).count()
        + Refund.objects.filter(status=RefundStatus.PENDING).count()
        + list_unsettled_withdrawals().count()
    )


def get_charges_by_payment_id() -> dict[UUID, FakeCharge]:
    charges = FakeCharge.objects.filter(status=GatewayStatus.SUCCEEDED.name)
    return {UUID(charge.idempotency_key): charge for charge in charges}


def list_late_successes(record: ClientRecord) -> list[ReportedPayment]:
    charges = get_charges_by_payment_id()
    return [
        payment
        for payment_id, payment in record.payments.items()
        if payment_id in charges and not payment.has_succeeded
    ]


def count_violations(record: ClientRecord) -> dict[str, int]:
    charges = get_charges_by_payment_id()
    withdrawal_ids = set(Withdrawal.objects.values_list("id", flat=True))
    return {
        "Charges that no client was told of": len(charges.keys() - record.payments.keys()),
        "Payments reported as successful without a charge": sum(
            payment.has_succeeded and payment_id not in charges
            for payment_id, payment in record.payments.items()
        ),
        "Charges in another amount or currency than the client's": sum(
            (charge.amount, charge.currency) != (payment.total, payment.currency)
            for payment_id, charge in charges.items()
            if (payment := record.payments.get(payment_id))
        ),
        "Contracts whose refunds differ from the clients' arithmetic": count_wrong_refunds(record),
        "Withdrawals that were repeated or lost": len(withdrawal_ids ^ record.withdrawals.keys()),
        "Withdrawals that differ from the provider's outcome": count_wrong_withdrawals(),
        "Wallets that differ from the clients' arithmetic": count_wrong_wallets(record),
        "Contracts with money left in escrow": EscrowAccount.objects.exclude(balance=0).count(),
        "Contracts that did not close": Contract.objects.filter(
            status__in=ONGOING_CONTRACT_STATUSES
        ).count(),
    }


def count_differences(expected: Mapping[Any, Decimal], actual: Mapping[Any, Decimal]) -> int:
    return sum(expected.get(key, 0) != actual.get(key, 0) for key in expected.keys() | actual)


def list_gateway_refunds(record: ClientRecord) -> list[tuple[FakeRefund, ReportedPayment]]:
    """A refund of a charge that no client was told of is left out: that charge is a violation."""
    return [
        (refund, payment)
        for refund in FakeRefund.objects.select_related("charge")
        if (payment := record.payments.get(UUID(refund.charge.idempotency_key)))
    ]


def count_wrong_refunds(record: ClientRecord) -> int:
    expected_amounts = defaultdict(Decimal, record.refunded_amounts)
    for payment in list_late_successes(record):
        expected_amounts[payment.contract_id] += payment.total
    actual_amounts: dict[UUID, Decimal] = defaultdict(Decimal)
    for refund, payment in list_gateway_refunds(record):
        actual_amounts[payment.contract_id] += refund.amount
    return count_differences(expected_amounts, actual_amounts)


def is_paid_by_provider(withdrawal_id: UUID) -> bool:
    return isinstance(get_payout_outcome(withdrawal_id), PayoutPaid)


def count_wrong_withdrawals() -> int:
    return sum(
        (status == WithdrawalStatus.PAID) != is_paid_by_provider(withdrawal_id)
        for withdrawal_id, status in Withdrawal.objects.values_list("id", "status")
    )


def count_wrong_wallets(record: ClientRecord) -> int:
    """An employer's wallet holds the refunds that the gateway refused."""
    expected_balances = defaultdict(Decimal, record.net_earnings)
    for withdrawal_id, wallet_key in record.withdrawals.items():
        if is_paid_by_provider(withdrawal_id):
            expected_balances[wallet_key] -= WITHDRAWAL_AMOUNT
    for refund, payment in list_gateway_refunds(record):
        if not refund.is_accepted:
            expected_balances[payment.employer_id, payment.currency] += refund.amount
    balances = {(item.user_id, item.currency): item.balance for item in Wallet.objects.all()}
    return count_differences(expected_balances, balances)
