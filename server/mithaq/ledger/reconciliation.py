"""Checks of the ledger against itself. Each is one SQL statement, so it sees one snapshot."""

from collections.abc import Iterator

from django.db.models import F, OuterRef, QuerySet, Subquery, Sum, Value
from django.db.models.expressions import Expression
from django.db.models.functions import Coalesce

from mithaq.core.money import ZERO, Currency
from mithaq.ledger.models import Account, EscrowAccount, LedgerEntry, Wallet
from mithaq.ledger.selectors import get_account_totals


def build_sum_subquery(rows: QuerySet) -> Expression:
    """Sum the `amount` of correlated `rows`; the sum of no rows is zero."""
    totals = rows.order_by().annotate(group=Value(0)).values("group").annotate(total=Sum("amount"))
    return Coalesce(Subquery(totals.values("total")), ZERO)


def find_ledger_discrepancies() -> Iterator[str]:
    for currency in Currency:
        if imbalance := sum(get_account_totals(currency).values()):
            yield f"The {currency} accounts sum to {imbalance}, expected 0."

    wallet_entries = LedgerEntry.objects.filter(wallet=OuterRef("pk"))
    wallets = Wallet.objects.annotate(entry_total=build_sum_subquery(wallet_entries))
    for wallet in wallets.exclude(balance=F("entry_total")):
        yield f"Wallet {wallet.pk} has balance {wallet.balance}, entries {wallet.entry_total}."

    escrow_entries = LedgerEntry.objects.filter(
        account=Account.ESCROW, transaction__contract_id=OuterRef("pk")
    )
    escrows = EscrowAccount.objects.annotate(entry_total=build_sum_subquery(escrow_entries))
    for escrow in escrows.exclude(balance=F("entry_total")):
        yield f"Escrow {escrow.pk} has balance {escrow.balance}, entries {escrow.entry_total}."
