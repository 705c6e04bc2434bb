"""Writes one balanced transaction and updates the running totals that it touches."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import F

from mithaq.ledger.models import (
    Account,
    EscrowAccount,
    LedgerEntry,
    LedgerTransaction,
    TransactionLabel,
    Wallet,
    WalletEntryType,
)


@dataclass(frozen=True)
class AccountLine:
    account: Account
    amount: Decimal


@dataclass(frozen=True)
class WalletLine:
    user_id: UUID
    type: WalletEntryType
    amount: Decimal
    available_at: datetime


@dataclass(frozen=True)
class Label:
    job_title: str
    milestone_title: str = ""
    week_start: date | None = None


def lock_wallet(*, user_id: UUID, currency: str) -> Wallet:
    """The wallet is last in the lock order: job, contract, wallet."""
    wallet, _ = Wallet.objects.select_for_update(no_key=True).get_or_create(
        user_id=user_id, currency=currency
    )
    return wallet


@transaction.atomic
def post_transaction(
    *,
    event: str,
    ref_id: UUID,
    currency: str,
    lines: Sequence[AccountLine | WalletLine],
    contract_id: UUID | None = None,
    label: Label | None = None,
) -> None:
    """Post `lines` once per `event` and `ref_id`; a repeated call changes nothing."""
    ledger_transaction, is_new = LedgerTransaction.objects.get_or_create(
        event_key=f"{event}:{ref_id}",
        defaults={"currency": currency, "ref_id": ref_id, "contract_id": contract_id},
    )
    if not is_new:
        return
    entries = [
        _apply_wallet_line(ledger_transaction, line)
        if isinstance(line, WalletLine)
        else _apply_account_line(ledger_transaction, line)
        for line in lines
        if line.amount != 0
    ]
    LedgerEntry.objects.bulk_create(entries)
    if label is not None:
        TransactionLabel.objects.create(transaction=ledger_transaction, **asdict(label))


def _apply_account_line(ledger_transaction: LedgerTransaction, line: AccountLine) -> LedgerEntry:
    if line.account == Account.ESCROW:
        if ledger_transaction.contract_id is None:
            raise ValueError("An escrow line requires contract_id.")
        escrow, _ = EscrowAccount.objects.get_or_create(
            contract_id=ledger_transaction.contract_id, currency=ledger_transaction.currency
        )
        EscrowAccount.objects.filter(pk=escrow.pk).update(balance=F("balance") + line.amount)
    return LedgerEntry(transaction=ledger_transaction, account=line.account, amount=line.amount)


def _apply_wallet_line(ledger_transaction: LedgerTransaction, line: WalletLine) -> LedgerEntry:
    wallet = lock_wallet(user_id=line.user_id, currency=ledger_transaction.currency)
    wallet.balance += line.amount
    wallet.entry_count += 1
    if line.type in (WalletEntryType.WITHDRAWAL, WalletEntryType.WITHDRAWAL_REVERSAL):
        wallet.withdrawn_total -= line.amount
    wallet.save(update_fields=["balance", "withdrawn_total", "entry_count"])
    return LedgerEntry(
        transaction=ledger_transaction,
        account=Account.WALLET,
        amount=line.amount,
        wallet=wallet,
        type=line.type,
        sequence=wallet.entry_count,
        balance_after=wallet.balance,
        available_at=line.available_at,
    )
