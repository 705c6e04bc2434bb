"""Every way that money moves. Callers hold the lock of the contract or wallet concerned.

The ledger is append-only, so it holds ids and amounts, never text that a user wrote. A `label`
puts such text beside it, for the wallet's history.
"""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from mithaq.core.money import ZERO, CommissionSplit, split_commission
from mithaq.ledger.models import Account, TransactionLabel, WalletEntryType
from mithaq.ledger.posting import AccountLine, Label, WalletLine, post_transaction


def record_charge(
    *, payment_id: UUID, contract_id: UUID, currency: str, amount: Decimal, gateway_fee: Decimal
) -> None:
    post_transaction(
        event="charge",
        ref_id=payment_id,
        contract_id=contract_id,
        currency=currency,
        lines=[
            AccountLine(Account.CHARGES, -(amount + gateway_fee)),
            AccountLine(Account.ESCROW, amount),
            AccountLine(Account.GATEWAY_FEES, gateway_fee),
        ],
    )


def record_release(
    *,
    ref_id: UUID,
    entry_type: WalletEntryType,
    contract_id: UUID,
    freelancer_id: UUID,
    currency: str,
    gross: Decimal,
    commission_rate: Decimal,
    label: Label | None = None,
) -> CommissionSplit:
    """Pay the milestone or week `ref_id` from escrow. The net is pending for HOLDING_PERIOD."""
    split = split_commission(gross, commission_rate)
    available_at = timezone.now() + settings.HOLDING_PERIOD
    post_transaction(
        event="release",
        ref_id=ref_id,
        contract_id=contract_id,
        currency=currency,
        lines=[
            AccountLine(Account.ESCROW, -gross),
            WalletLine(freelancer_id, entry_type, gross, available_at),
            WalletLine(freelancer_id, WalletEntryType.COMMISSION, -split.commission, available_at),
            AccountLine(Account.COMMISSION, split.commission),
        ],
        label=label,
    )
    return split


def record_card_refund(
    *,
    refund_id: UUID,
    contract_id: UUID,
    currency: str,
    amount: Decimal,
    gateway_fee: Decimal = ZERO,
) -> None:
    """Take a refund out of escrow when it is requested, before the gateway answers."""
    post_transaction(
        event="card_refund",
        ref_id=refund_id,
        contract_id=contract_id,
        currency=currency,
        lines=[
            AccountLine(Account.ESCROW, -amount),
            AccountLine(Account.GATEWAY_FEES, -gateway_fee),
            AccountLine(Account.CARD_REFUNDS, amount + gateway_fee),
        ],
    )


def record_wallet_refund(
    *,
    refund_id: UUID,
    contract_id: UUID,
    employer_id: UUID,
    currency: str,
    amount: Decimal,
    label: Label | None = None,
) -> None:
    """Redirect a card refund that the gateway refused to the employer's wallet."""
    post_transaction(
        event="wallet_refund",
        ref_id=refund_id,
        contract_id=contract_id,
        currency=currency,
        lines=[
            AccountLine(Account.CARD_REFUNDS, -amount),
            WalletLine(employer_id, WalletEntryType.REFUND, amount, timezone.now()),
        ],
        label=label,
    )


def record_withdrawal(
    *, withdrawal_id: UUID, user_id: UUID, currency: str, amount: Decimal
) -> None:
    post_transaction(
        event="withdrawal",
        ref_id=withdrawal_id,
        currency=currency,
        lines=[
            WalletLine(user_id, WalletEntryType.WITHDRAWAL, -amount, timezone.now()),
            AccountLine(Account.WITHDRAWALS, amount),
        ],
    )


def record_withdrawal_reversal(
    *, withdrawal_id: UUID, user_id: UUID, currency: str, amount: Decimal
) -> None:
    post_transaction(
        event="withdrawal_reversal",
        ref_id=withdrawal_id,
        currency=currency,
        lines=[
            AccountLine(Account.WITHDRAWALS, -amount),
            WalletLine(user_id, WalletEntryType.WITHDRAWAL_REVERSAL, amount, timezone.now()),
        ],
    )


def erase_labels(*, contract_ids: Iterable[UUID]) -> None:
    TransactionLabel.objects.filter(transaction__contract_id__in=contract_ids).delete()
