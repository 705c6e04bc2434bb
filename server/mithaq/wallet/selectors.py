from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User, VerifyStatus
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.money import MINOR_UNIT, ZERO
from mithaq.wallet.destinations import accepts_currency
from mithaq.wallet.history import list_balances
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
    is_identity_under_review: bool
    payout_methods: list[PayoutMethod]
    has_method_under_review: bool

    @property
    def blockers(self) -> list[WithdrawalBlocker]:
        identity_blocker = (
            WithdrawalBlocker.IDENTITY_UNDER_REVIEW
            if self.is_identity_under_review
            else WithdrawalBlocker.IDENTITY_UNVERIFIED
        )
        method_blocker = (
            WithdrawalBlocker.PAYOUT_METHOD_UNDER_REVIEW
            if self.has_method_under_review
            else WithdrawalBlocker.NO_PAYOUT_METHOD
        )
        conditions = {
            identity_blocker: not self.is_identity_verified,
            method_blocker: not self.payout_methods,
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
    available_amounts = {balance.currency: balance.available for balance in list_balances(user)}
    todays_withdrawals = user.withdrawals.filter(created_at__gte=get_day_start(get_business_date()))
    used_count = todays_withdrawals.exclude(status=WithdrawalStatus.FAILED).count()
    methods = [method for method in list_payout_methods(user) if accepts_currency(method, currency)]
    return WithdrawalOptions(
        currency=currency,
        available_amount=available_amounts.get(currency, ZERO),
        # A deletion waits for an empty wallet, so any remainder must be able to leave.
        minimum_amount=MINOR_UNIT if user.deletion_requested_at else settings.MIN_WITHDRAWAL_AMOUNT,
        remaining_count=max(settings.MAX_WITHDRAWALS_PER_DAY - used_count, 0),
        is_identity_verified=user.is_verified,
        is_identity_under_review=user.verify_status == VerifyStatus.PENDING,
        payout_methods=[
            method for method in methods if method.status == PayoutMethodStatus.VERIFIED
        ],
        has_method_under_review=any(
            method.status == PayoutMethodStatus.PENDING for method in methods
        ),
    )
