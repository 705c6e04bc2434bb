import pgtrigger
from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel, create_append_only_trigger
from mithaq.core.money import ZERO, Currency, create_amount_column


class Account(models.TextChoices):
    # The source of all money, so its balance is the negative of everything charged.
    CHARGES = "charges"
    GATEWAY_FEES = "gateway_fees"
    ESCROW = "escrow"
    WALLET = "wallet"
    COMMISSION = "commission"
    CARD_REFUNDS = "card_refunds"
    WITHDRAWALS = "withdrawals"


class WalletEntryType(models.TextChoices):
    ESCROW_RELEASE = "escrow_release"
    HOURLY_PAYOUT = "hourly_payout"
    COMMISSION = "commission"
    REFUND = "refund"
    WITHDRAWAL = "withdrawal"
    WITHDRAWAL_REVERSAL = "withdrawal_reversal"


# Their sum is a freelancer's net earnings.
EARNING_TYPES = (
    WalletEntryType.ESCROW_RELEASE,
    WalletEntryType.HOURLY_PAYOUT,
    WalletEntryType.COMMISSION,
)
IS_EARNING = Q(type__in=EARNING_TYPES)


class Wallet(BaseModel):
    """The running total of a user's entries in one currency, and the row that debits lock."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="wallets", db_index=False)
    currency = models.CharField(max_length=3, choices=Currency)
    balance = create_amount_column(default=ZERO)
    withdrawn_total = create_amount_column(default=ZERO)
    entry_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "currency"], name="wallet_unique_per_currency"),
            models.CheckConstraint(condition=Q(balance__gte=0), name="wallet_balance_not_negative"),
        ]


class EscrowAccount(models.Model):
    """The running total of one contract's escrow entries."""

    contract_id = models.UUIDField(primary_key=True)
    currency = models.CharField(max_length=3, choices=Currency)
    balance = create_amount_column(default=ZERO)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(balance__gte=0), name="escrow_balance_not_negative")
        ]


class LedgerTransaction(BaseModel):
    event_key = models.CharField(max_length=100, unique=True)
    currency = models.CharField(max_length=3, choices=Currency)
    # The payment, milestone, week, refund or withdrawal that caused the transaction.
    ref_id = models.UUIDField(db_index=True)
    contract_id = models.UUIDField(null=True, db_index=True)

    class Meta:
        triggers = [create_append_only_trigger()]


class TransactionLabel(models.Model):
    """The titles that a wallet shows for a transaction. Unlike the ledger, they can be erased."""

    transaction = models.OneToOneField(
        LedgerTransaction, primary_key=True, on_delete=models.PROTECT, related_name="label"
    )
    job_title = models.TextField()
    milestone_title = models.TextField(blank=True)
    week_start = models.DateField(null=True)


class LedgerEntry(BaseModel):
    transaction = models.ForeignKey(
        LedgerTransaction, on_delete=models.PROTECT, related_name="entries"
    )
    account = models.CharField(max_length=20, choices=Account)
    amount = create_amount_column()

    # Wallet entries only.
    wallet = models.ForeignKey(
        Wallet, null=True, on_delete=models.PROTECT, related_name="entries", db_index=False
    )
    type = models.CharField(max_length=20, choices=WalletEntryType, blank=True)
    sequence = models.PositiveIntegerField(null=True)
    balance_after = create_amount_column(null=True)
    available_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["wallet", "available_at"], name="entry_availability_index"),
            models.Index(
                fields=["wallet", "created_at"],
                include=["amount"],
                condition=IS_EARNING,
                name="entry_earning_index",
            ),
            models.Index(
                fields=["created_at"],
                condition=Q(type=WalletEntryType.COMMISSION),
                name="entry_commission_index",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["wallet", "sequence"], name="entry_sequence_unique"),
            models.CheckConstraint(
                condition=Q(account=Account.WALLET, wallet__isnull=False)
                | (~Q(account=Account.WALLET) & Q(wallet__isnull=True)),
                name="entry_wallet_matches_account",
            ),
        ]
        triggers = [
            create_append_only_trigger(),
            pgtrigger.Trigger(
                name="sums_to_zero",
                when=pgtrigger.After,
                operation=pgtrigger.Insert,
                timing=pgtrigger.Deferred,
                func="""
                    IF (SELECT SUM(amount) FROM ledger_ledgerentry
                        WHERE transaction_id = NEW.transaction_id) <> 0 THEN
                        RAISE EXCEPTION 'Ledger transaction % does not sum to zero',
                            NEW.transaction_id USING ERRCODE = 'check_violation';
                    END IF;
                    RETURN NULL;
                """,
            ),
        ]
