from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import transaction

from mithaq.accounts.locks import lock_user
from mithaq.core.background import enqueue_on_commit
from mithaq.ledger.posting import lock_wallet
from mithaq.ledger.services import record_withdrawal
from mithaq.wallet.errors import (
    IdentityUnverifiedError,
    InsufficientBalanceError,
    PayoutMethodUnusableError,
    WithdrawalBelowMinimumError,
    WithdrawalLimitError,
)
from mithaq.wallet.models import PayoutMethod, Withdrawal
from mithaq.wallet.notification_types import WITHDRAWAL_REQUESTED
from mithaq.wallet.selectors import WithdrawalOptions, get_withdrawal_options
from mithaq.wallet.services.payouts import notify_about_withdrawal
from mithaq.wallet.tasks import send_withdrawal


@transaction.atomic
def request_withdrawal(
    *, user_id: UUID, payout_method_id: UUID, amount: Decimal, currency: str
) -> Withdrawal:
    # The daily limit spans currencies, so the wallet's lock alone does not cover it.
    user = lock_user(user_id)
    lock_wallet(user_id=user_id, currency=currency)
    options = get_withdrawal_options(user=user, currency=currency)
    if not options.is_identity_verified:
        raise IdentityUnverifiedError
    method = _get_usable_method(options, payout_method_id)
    _check_limits(options, amount)

    withdrawal = user.withdrawals.create(payout_method=method, amount=amount, currency=currency)
    record_withdrawal(
        withdrawal_id=withdrawal.id, user_id=user_id, currency=currency, amount=amount
    )
    notify_about_withdrawal(withdrawal, WITHDRAWAL_REQUESTED)
    enqueue_on_commit(send_withdrawal, withdrawal.id)
    return withdrawal


def _get_usable_method(options: WithdrawalOptions, payout_method_id: UUID) -> PayoutMethod:
    for method in options.payout_methods:
        if method.id == payout_method_id:
            return method
    raise PayoutMethodUnusableError(currency=options.currency)


def _check_limits(options: WithdrawalOptions, amount: Decimal) -> None:
    currency = options.currency
    if options.remaining_count == 0:
        raise WithdrawalLimitError(limit=settings.MAX_WITHDRAWALS_PER_DAY)
    if amount < options.minimum_amount:
        raise WithdrawalBelowMinimumError(minimum_amount=options.minimum_amount, currency=currency)
    if amount > options.available_amount:
        raise InsufficientBalanceError(available_amount=options.available_amount, currency=currency)
