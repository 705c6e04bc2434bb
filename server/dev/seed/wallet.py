"""Payout methods, and withdrawals from what the seeded contracts have paid."""

from datetime import timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone

from dev.seed.cases import claim_subject_case
from dev.seed.people import get_person
from mithaq.audit.models import ApprovalOutcome
from mithaq.wallet.models import EwalletProvider, PayoutMethod, PayoutMethodKind
from mithaq.wallet.selectors import get_withdrawal_options
from mithaq.wallet.services.payout_methods import add_payout_method, decide_payout_method
from mithaq.wallet.services.payouts import process_withdrawal
from mithaq.wallet.services.withdrawals import request_withdrawal

WITHDRAWN_SHARE = Decimal("0.3")


def add_method(handle: str, number: str, provider: str = "", holder_name: str = "") -> PayoutMethod:
    user = get_person(handle)
    return add_payout_method(
        user_id=user.id,
        kind=PayoutMethodKind.EWALLET if provider else PayoutMethodKind.IBAN,
        provider=provider,
        number=number,
        holder_name=holder_name or user.name,
    )


def add_verified_method(handle: str, number: str, provider: str = "") -> PayoutMethod:
    method = add_method(handle, number, provider)
    agent = get_person("agent")
    case_id = claim_subject_case(agent=agent, subject_id=method.id)
    decide_payout_method(agent=agent, case_id=case_id, outcome=ApprovalOutcome.APPROVED)
    return method


def withdraw_share(method: PayoutMethod, *, hours_ago: int) -> None:
    with time_machine.travel(timezone.now() - timedelta(hours=hours_ago)) as clock:
        options = get_withdrawal_options(user=method.user, currency="SAR")
        amount = round(options.available_amount * WITHDRAWN_SHARE, -1)
        if amount < options.minimum_amount:
            return
        withdrawal = request_withdrawal(
            user_id=method.user_id,
            payout_method_id=method.id,
            amount=amount,
            currency=options.currency,
        )
        process_withdrawal(withdrawal.id)
        clock.shift(timedelta(minutes=40))
        process_withdrawal(withdrawal.id)


def seed_wallets() -> None:
    now = timezone.now()
    with time_machine.travel(now - timedelta(days=230)):
        bank_account = add_verified_method("freelancer", "SA0380000000608010167519")
        failing_ewallet = add_verified_method(
            "freelancer", "+966551230000", EwalletProvider.STC_PAY
        )
        add_verified_method("ahmed", "+201001234567", EwalletProvider.VODAFONE_CASH)
        delayed_ewallet = add_verified_method("omar", "+966551239999", EwalletProvider.URPAY)
    with time_machine.travel(now - timedelta(hours=9)):
        add_method("fatima", "AE070331234567890123456")
    with time_machine.travel(now - timedelta(hours=2)):
        add_method("heba", "EG380019000500000000263180002", holder_name="مصطفى كامل إبراهيم")

    withdraw_share(failing_ewallet, hours_ago=5)
    withdraw_share(bank_account, hours_ago=3)
    withdraw_share(delayed_ewallet, hours_ago=2)
