"""Writes one balanced transaction and updates the running totals that it touches."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import date, datetime
from decimal import Decimal
from itertools import groupby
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


@transaction.atomic(savepoint=False)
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
    nonzero_lines = [line for line in lines if line.amount != 0]
    entries = [
        _apply_account_line(ledger_transaction, line)
        for line in nonzero_lines
        if isinstance(line, AccountLine)
    ]
    wallet_lines = [line for line in nonzero_lines if isinstance(line, WalletLine)]
    for user_id, user_lines in groupby(wallet_lines, key=lambda line: line.user_id):
        wallet = lock_wallet(user_id=user_id, currency=currency)
        entries += [_apply_wallet_line(ledger_transaction, wallet, line) for line in user_lines]
        wallet.save(update_fields=["balance", "withdrawn_total", "entry_count"])
    LedgerEntry.objects.bulk_create(entries)
    if label is not None:
        TransactionLabel.objects.create(transaction=ledger_transaction, **asdict(label))


def _apply_account_line(ledger_transaction: LedgerTransaction, line: AccountLine) -> LedgerEntry:
    if line.account == Account.ESCROW:
        _add_to_escrow(ledger_transaction, line.amount)
    return LedgerEntry(transaction=ledger_transaction, account=line.account, amount=line.amount)


def _add_to_escrow(ledger_transaction: LedgerTransaction, amount: Decimal) -> None:
    contract_id, currency = ledger_transaction.contract_id, ledger_transaction.currency
    if contract_id is None:
        raise ValueError("An escrow line requires contract_id.")
    escrow = EscrowAccount.objects.filter(contract_id=contract_id, currency=currency)
    if not escrow.update(balance=F("balance") + amount):
        EscrowAccount.objects.create(contract_id=contract_id, currency=currency, balance=amount)


def _apply_wallet_line(
    ledger_transaction: LedgerTransaction, wallet: Wallet, line: WalletLine
) -> LedgerEntry:
    """Change the totals of the locked `wallet`, which the caller saves."""
    wallet.balance += line.amount
    wallet.entry_count += 1
    if line.type in (WalletEntryType.WITHDRAWAL, WalletEntryType.WITHDRAWAL_REVERSAL):
        wallet.withdrawn_total -= line.amount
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
