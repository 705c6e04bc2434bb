"""Assertions that compute each total from the domain records, independently of the ledger."""

from decimal import ROUND_HALF_UP, Decimal

from django.conf import settings
from django.db.models import F, Q, Sum
from django.utils import timezone

from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES
from mithaq.escrow.models import CHARGED_STATUSES, Payment, Refund, RefundStatus
from mithaq.ledger.models import Account, EscrowAccount, Wallet
from mithaq.ledger.selectors import get_account_totals
from mithaq.ledger.tests.support import get_available_balance
from mithaq.wallet.models import Withdrawal, WithdrawalStatus


def sum_rows(rows, expression="amount", condition=None):
    return rows.aggregate(total=Sum(expression, filter=condition, default=Decimal(0)))["total"]


def compute_commission(contract):
    commission = Decimal(0)
    for subject in [*contract.milestones.all(), *contract.weeks.all()]:
        net = subject.released_amount * (1 - contract.commission_rate)
        commission += subject.released_amount - net.quantize(Decimal("0.01"), ROUND_HALF_UP)
    return commission


def assert_balance_equation(contracts, currency):
    payments = Payment.objects.filter(currency=currency, status__in=CHARGED_STATUSES)
    refunds = Refund.objects.filter(payment__currency=currency)
    withdrawals = Withdrawal.objects.filter(currency=currency)
    total = F("amount") + F("gateway_fee")
    charged = sum_rows(payments, total)
    terms = {
        Account.GATEWAY_FEES: sum_rows(payments, "gateway_fee") - sum_rows(refunds, "gateway_fee"),
        Account.ESCROW: sum_rows(EscrowAccount.objects.filter(currency=currency), "balance"),
        Account.WALLET: sum_rows(Wallet.objects.filter(currency=currency), "balance"),
        Account.COMMISSION: sum(
            compute_commission(contract) for contract in contracts if contract.currency == currency
        ),
        Account.CARD_REFUNDS: sum_rows(refunds, total, ~Q(status=RefundStatus.SENT_TO_WALLET)),
        Account.WITHDRAWALS: sum_rows(withdrawals.exclude(status=WithdrawalStatus.FAILED)),
    }

    assert charged == sum(terms.values())
    assert get_account_totals(currency) == {Account.CHARGES: -charged, **terms}


def assert_escrow_matches_work(contracts):
    balances = dict(EscrowAccount.objects.values_list("contract_id", "balance"))
    for contract in contracts:
        balance = balances.get(contract.id, 0)
        if contract.status not in ONGOING_CONTRACT_STATUSES:
            assert balance == 0
        unsettled_weeks = [week for week in contract.weeks.all() if week.settled_at is None]
        if contract.type == "fixed":
            milestones = contract.milestones.all()
            assert balance == sum(item.amount for item in milestones if item.is_in_escrow)
        else:
            assert balance >= sum(week.amount for week in unsettled_weeks)
        if contract.ended_at and contract.status in ONGOING_CONTRACT_STATUSES:
            assert any(week.minutes for week in unsettled_weeks)


def assert_weeks_match_entries(contracts):
    for contract in contracts:
        for week in contract.weeks.all():
            assert week.minutes == sum(entry.minutes for entry in week.entries.all())
            assert week.minutes <= contract.weekly_limit_hours * 60
            if week.settled_at:
                assert week.released_amount + week.refunded_amount == week.amount


def assert_no_pending_earning_was_withdrawn():
    assert all(get_available_balance(wallet) >= 0 for wallet in Wallet.objects.all())


def assert_no_money_is_overdue(contracts):
    """Holds right after the periodic tasks have run."""
    now = timezone.now()
    expired_payments = Payment.objects.filter(created_at__lte=now - settings.PAYMENT_EXPIRY)
    assert not expired_payments.filter(status="initiated").exists()
    for contract in contracts:
        for milestone in contract.milestones.all():
            assert milestone.auto_release_at is None or milestone.auto_release_at > now
        assert not any(week.is_payout_due or week.is_query_overdue for week in contract.weeks.all())
