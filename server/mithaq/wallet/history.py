"""A user's view of the ledger: balances and entries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db.models import FilteredRelation, Min, Q, QuerySet, Sum
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.core.money import ZERO
from mithaq.ledger.models import EARNING_TYPES, IS_EARNING, LedgerEntry, TransactionLabel, Wallet
from mithaq.wallet.models import Withdrawal


@dataclass(frozen=True)
class Balance:
    currency: str
    available: Decimal = ZERO
    pending: Decimal = ZERO
    withdrawn: Decimal = ZERO
    next_clearing_at: datetime | None = None


@dataclass(frozen=True)
class Earning:
    gross: Decimal
    commission: Decimal
    net: Decimal


@dataclass(frozen=True)
class HistoryEntry:
    id: UUID
    transaction_id: UUID
    type: str
    amount: Decimal
    currency: str
    balance_after: Decimal | None
    created_at: datetime
    available_at: datetime | None
    ref_id: UUID
    contract_id: UUID | None
    subject: TransactionLabel | None
    withdrawal: Withdrawal | None

    @property
    def is_pending(self) -> bool:
        return self.available_at is not None and self.available_at > timezone.now()


def list_balances(user: User) -> list[Balance]:
    """Return at least one balance; the currency of the user's country comes first."""
    # One statement reads the total and its pending part, so a concurrent release is in both.
    pending_entries = FilteredRelation(
        "entries", condition=Q(entries__available_at__gt=timezone.now())
    )
    wallets = (
        Wallet.objects.filter(user=user)
        .alias(pending_entries=pending_entries)
        .values_list("currency", "balance", "withdrawn_total")
        .annotate(
            pending=Sum("pending_entries__amount", default=ZERO),
            next_clearing_at=Min("pending_entries__available_at"),
        )
    )
    balances = [
        Balance(currency, total - pending, pending, withdrawn_total, next_clearing_at)
        for currency, total, withdrawn_total, pending, next_clearing_at in wallets
    ]
    balances.sort(key=lambda balance: (balance.currency != user.default_currency, balance.currency))
    return balances or [Balance(currency=user.default_currency)]


def list_entries(*, user: User, currency: str) -> QuerySet[LedgerEntry]:
    """Filtering by the wallet's id, not through a join, lets the sequence index give the order."""
    wallet_ids = list(user.wallets.filter(currency=currency).values_list("id", flat=True))
    entries = LedgerEntry.objects.filter(wallet_id__in=wallet_ids)
    return entries.select_related("transaction__label").order_by("-sequence")


def get_entry(*, user: User, entry_id: UUID) -> HistoryEntry:
    entries = LedgerEntry.objects.filter(wallet__user=user).select_related("transaction__label")
    [entry] = build_history([get_object_or_404(entries, id=entry_id)])
    return entry


def build_history(entries: Sequence[LedgerEntry]) -> list[HistoryEntry]:
    ref_ids = [entry.transaction.ref_id for entry in entries if entry.type not in EARNING_TYPES]
    withdrawals = Withdrawal.objects.select_related("payout_method").in_bulk(ref_ids)
    return [
        HistoryEntry(
            id=entry.id,
            transaction_id=entry.transaction_id,
            type=entry.type,
            amount=entry.amount,
            currency=entry.transaction.currency,
            balance_after=entry.balance_after,
            created_at=entry.created_at,
            available_at=entry.available_at,
            ref_id=entry.transaction.ref_id,
            contract_id=entry.transaction.contract_id,
            subject=getattr(entry.transaction, "label", None),
            withdrawal=withdrawals.get(entry.transaction.ref_id),
        )
        for entry in entries
    ]


def get_earning(entry: HistoryEntry) -> Earning | None:
    if entry.type not in EARNING_TYPES:
        return None
    release_entries = LedgerEntry.objects.filter(IS_EARNING, transaction_id=entry.transaction_id)
    amounts = list(release_entries.values_list("amount", flat=True))
    gross, net = max(amounts), sum(amounts, ZERO)
    return Earning(gross=gross, commission=gross - net, net=net)
