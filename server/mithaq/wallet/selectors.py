from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.money import MINOR_UNIT, ZERO
from mithaq.ledger.selectors import get_available_balance
from mithaq.wallet.destinations import accepts_currency
from mithaq.wallet.models import (
    UNSETTLED_STATUSES,
    PayoutMethod,
    PayoutMethodStatus,
    Withdrawal,
    WithdrawalBlocker,
    WithdrawalStatus,
)


@dataclass(frozen=True)
class WithdrawalOptions:
    currency: str
    available_amount: Decimal
    minimum_amount: Decimal
    remaining_count: int
    is_identity_verified: bool
    payout_methods: list[PayoutMethod]

    @property
    def blockers(self) -> list[WithdrawalBlocker]:
        conditions = {
            WithdrawalBlocker.IDENTITY_UNVERIFIED: not self.is_identity_verified,
            WithdrawalBlocker.NO_PAYOUT_METHOD: not self.payout_methods,
            WithdrawalBlocker.DAILY_LIMIT: self.remaining_count == 0,
            WithdrawalBlocker.LOW_BALANCE: self.available_amount < self.minimum_amount,
        }
        return [blocker for blocker, applies in conditions.items() if applies]


def list_payout_methods(user: User) -> QuerySet[PayoutMethod]:
    return user.payout_methods.filter(removed_at=None).order_by("created_at")


def list_unsettled_withdrawals() -> QuerySet[Withdrawal]:
    return Withdrawal.objects.filter(status__in=UNSETTLED_STATUSES).order_by("created_at")


def get_withdrawal(*, user: User, withdrawal_id: UUID) -> Withdrawal:
    return get_object_or_404(user.withdrawals.select_related("payout_method"), id=withdrawal_id)


def get_withdrawal_options(*, user: User, currency: str) -> WithdrawalOptions:
    wallet = user.wallets.filter(currency=currency).first()
    todays_withdrawals = user.withdrawals.filter(created_at__gte=get_day_start(get_business_date()))
    used_count = todays_withdrawals.exclude(status=WithdrawalStatus.FAILED).count()
    verified_methods = list_payout_methods(user).filter(status=PayoutMethodStatus.VERIFIED)
    return WithdrawalOptions(
        currency=currency,
        available_amount=get_available_balance(wallet) if wallet else ZERO,
        # A deletion waits for an empty wallet, so any remainder must be able to leave.
        minimum_amount=MINOR_UNIT if user.deletion_requested_at else settings.MIN_WITHDRAWAL_AMOUNT,
        remaining_count=max(settings.MAX_WITHDRAWALS_PER_DAY - used_count, 0),
        is_identity_verified=user.is_verified,
        payout_methods=[
            method for method in verified_methods if accepts_currency(method, currency)
        ],
    )
