from decimal import Decimal
from uuid import UUID

from django.db.models import Sum

from mithaq.core.money import ZERO
from mithaq.ledger.models import Account, EscrowAccount, LedgerEntry


def get_escrow_balance(contract_id: UUID) -> Decimal:
    escrow = EscrowAccount.objects.filter(contract_id=contract_id).first()
    return escrow.balance if escrow else ZERO


def get_account_totals(currency: str) -> dict[Account, Decimal]:
    totals = dict(
        LedgerEntry.objects.filter(transaction__currency=currency)
        .values_list("account")
        .annotate(total=Sum("amount"))
    )
    return {account: totals.get(account, ZERO) for account in Account}
