"""Compares what the clients were told with the gateway's records and the database."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from dev.fake_gateway.models import FakeCharge, FakeRefund
from faults.backends import get_payout_outcome
from faults.workload import WITHDRAWAL_AMOUNT, ClientRecord
from mithaq.escrow.gateway import GatewayStatus
from mithaq.escrow.models import Payment, Refund, RefundStatus
from mithaq.ledger.models import EscrowAccount, Wallet
from mithaq.wallet.models import Withdrawal, WithdrawalStatus
from mithaq.wallet.provider import PayoutPaid
from mithaq.wallet.selectors import list_unsettled_withdrawals


def count_unsettled() -> int:
    """A payment that was never confirmed stays pending at the gateway, and holds no money."""
    confirmed_keys = FakeCharge.objects.exclude(status="").values_list("idempotency_key", flat=True)
    undecided_ids = Payment.objects.exclude(next_check_at=None).values_list("id", flat=True)
    return (
        len(set(map(str, undecided_ids)) & set(confirmed_keys))
        + Refund.objects.filter(status=RefundStatus.PENDING).count()
        + list_unsettled_withdrawals().count()
    )


def count_late_successes(record: ClientRecord) -> int:
    return len(record.failed_payment_ids & list_charged_payment_ids())


def list_charged_payment_ids() -> set[UUID]:
    charges = FakeCharge.objects.filter(status=GatewayStatus.SUCCEEDED.name)
    return set(map(UUID, charges.values_list("idempotency_key", flat=True)))


def count_violations(record: ClientRecord) -> dict[str, int]:
    charged_ids = list_charged_payment_ids()
    expected_refund_ids = record.refunded_payment_ids | (record.failed_payment_ids & charged_ids)
    refund_counts = Counter(
        map(UUID, FakeRefund.objects.values_list("charge__idempotency_key", flat=True))
    )
    withdrawal_ids = set(Withdrawal.objects.values_list("id", flat=True))
    return {
        "Charges that no client was told of": len(
            charged_ids - record.succeeded_payment_ids - record.failed_payment_ids
        ),
        "Payments reported as successful without a charge": len(
            record.succeeded_payment_ids - charged_ids
        ),
        "Refunds that never reached the gateway": len(expected_refund_ids - refund_counts.keys()),
        "Refunds that were repeated or not due": (
            refund_counts - Counter(expected_refund_ids)
        ).total(),
        "Withdrawals that were repeated or lost": len(withdrawal_ids ^ record.withdrawal_ids),
        "Withdrawals that differ from the provider's outcome": count_wrong_withdrawals(),
        "Wallets that differ from the clients' arithmetic": count_wrong_wallets(record),
        "Contracts with money left in escrow": EscrowAccount.objects.exclude(balance=0).count(),
    }


def is_paid_by_provider(withdrawal_id: UUID) -> bool:
    return isinstance(get_payout_outcome(withdrawal_id), PayoutPaid)


def count_wrong_withdrawals() -> int:
    return sum(
        (status == WithdrawalStatus.PAID) != is_paid_by_provider(withdrawal_id)
        for withdrawal_id, status in Withdrawal.objects.values_list("id", "status")
    )


def count_wrong_wallets(record: ClientRecord) -> int:
    def get_expected_balance(user_id: UUID) -> Decimal:
        withdrawal_ids = Withdrawal.objects.filter(user_id=user_id).values_list("id", flat=True)
        paid_count = sum(map(is_paid_by_provider, record.withdrawal_ids & set(withdrawal_ids)))
        return record.net_earnings[user_id] - paid_count * WITHDRAWAL_AMOUNT

    return sum(
        Wallet.objects.get(user_id=user_id).balance != get_expected_balance(user_id)
        for user_id in record.net_earnings
    )
