from decimal import Decimal
from uuid import UUID

from django.db.models import Sum
from django.utils import timezone

from mithaq.core.money import ZERO
from mithaq.ledger.models import Account, EscrowAccount, LedgerEntry, Wallet


def get_escrow_balance(contract_id: UUID) -> Decimal:
    escrow = EscrowAccount.objects.filter(contract_id=contract_id).first()
    return escrow.balance if escrow else ZERO


def get_pending_balance(wallet: Wallet) -> Decimal:
    pending_entries = wallet.entries.filter(available_at__gt=timezone.now())
    return Decimal(pending_entries.aggregate(total=Sum("amount", default=ZERO))["total"])


def get_available_balance(wallet: Wallet) -> Decimal:
    return Decimal(wallet.balance) - get_pending_balance(wallet)


def get_account_totals(currency: str) -> dict[Account, Decimal]:
    totals = dict(
        LedgerEntry.objects.filter(transaction__currency=currency)
        .values_list("account")
        .annotate(total=Sum("amount"))
    )
    return {account: totals.get(account, ZERO) for account in Account}
