"""Balances computed independently of `wallet.history.list_balances`."""

from django.db.models import Sum
from django.utils import timezone

from mithaq.core.money import ZERO


def get_pending_balance(wallet):
    pending_entries = wallet.entries.filter(available_at__gt=timezone.now())
    return pending_entries.aggregate(total=Sum("amount", default=ZERO))["total"]


def get_available_balance(wallet):
    return wallet.balance - get_pending_balance(wallet)
