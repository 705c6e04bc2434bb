"""The interface to whoever sends money out. PAYOUT_PROVIDER_BACKEND names the implementation."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from mithaq.wallet.models import PayoutFailureReason, Withdrawal


@dataclass(frozen=True)
class PayoutOrder:
    withdrawal_id: UUID
    requested_at: datetime
    amount: Decimal
    currency: str
    # An EwalletProvider, or empty for a bank account.
    ewallet_provider: str
    number: str = field(repr=False)
    holder_name: str = field(repr=False)


@dataclass(frozen=True)
class PayoutPaid:
    reference: str


@dataclass(frozen=True)
class PayoutFailed:
    """The provider confirms that the money did not leave and never will."""

    reason: PayoutFailureReason


PayoutOutcome = PayoutPaid | PayoutFailed


class PayoutProvider(Protocol):
    def send_payout(self, order: PayoutOrder) -> PayoutOutcome | None:
        """Send `order` once per `withdrawal_id`; a repeated call only reports its outcome.

        Return None while the outcome is unknown, also after a timeout. An outcome is final.
        """


def get_payout_provider() -> PayoutProvider:
    provider: PayoutProvider = import_string(settings.PAYOUT_PROVIDER_BACKEND)()
    return provider


def create_payout_order(withdrawal: Withdrawal) -> PayoutOrder:
    return PayoutOrder(
        withdrawal_id=withdrawal.id,
        requested_at=withdrawal.created_at,
        amount=withdrawal.amount,
        currency=withdrawal.currency,
        ewallet_provider=withdrawal.payout_method.provider,
        number=withdrawal.payout_method.number,
        holder_name=withdrawal.payout_method.holder_name,
    )
