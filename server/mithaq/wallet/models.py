from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.encryption import EncryptedTextField
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_amount_column


class PayoutMethodKind(models.TextChoices):
    IBAN = "iban"
    EWALLET = "ewallet"


class EwalletProvider(models.TextChoices):
    STC_PAY = "stc_pay"
    URPAY = "urpay"
    VODAFONE_CASH = "vodafone_cash"
    ORANGE_CASH = "orange_cash"
    EAND_CASH = "eand_cash"
    EAND_MONEY = "eand_money"
    PAYIT = "payit"


class PayoutMethodStatus(models.TextChoices):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class WithdrawalStatus(models.TextChoices):
    REQUESTED = "requested"
    PROCESSING = "processing"
    PAID = "paid"
    FAILED = "failed"


UNSETTLED_STATUSES = (WithdrawalStatus.REQUESTED, WithdrawalStatus.PROCESSING)


class PayoutFailureReason(models.TextChoices):
    ACCOUNT_UNAVAILABLE = "account_unavailable"
    NAME_MISMATCH = "name_mismatch"
    LIMIT_EXCEEDED = "limit_exceeded"
    TRANSFER_REFUSED = "transfer_refused"


class WithdrawalBlocker(models.TextChoices):
    IDENTITY_UNVERIFIED = "identity_unverified"
    IDENTITY_UNDER_REVIEW = "identity_under_review"
    NO_PAYOUT_METHOD = "no_payout_method"
    PAYOUT_METHOD_UNDER_REVIEW = "payout_method_under_review"
    DAILY_LIMIT = "daily_limit"
    LOW_BALANCE = "low_balance"


class PayoutMethod(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="payout_methods")
    kind = models.CharField(max_length=10, choices=PayoutMethodKind)
    provider = models.CharField(max_length=20, choices=EwalletProvider, blank=True)
    # An IBAN or an E.164 mobile number. Removing the method erases it and holder_name.
    number = EncryptedTextField()
    holder_name = EncryptedTextField()
    last_digits = models.CharField(max_length=4)
    status = models.CharField(
        max_length=10, choices=PayoutMethodStatus, default=PayoutMethodStatus.PENDING
    )
    rejection_reason = models.TextField(blank=True)
    removed_at = models.DateTimeField(null=True)


class Withdrawal(BaseModel):
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="withdrawals", db_index=False
    )
    payout_method = models.ForeignKey(
        PayoutMethod, on_delete=models.PROTECT, related_name="withdrawals"
    )
    amount = create_amount_column()
    currency = models.CharField(max_length=3, choices=Currency)
    status = models.CharField(
        max_length=10, choices=WithdrawalStatus, default=WithdrawalStatus.REQUESTED
    )
    failure_reason = models.CharField(max_length=20, choices=PayoutFailureReason, blank=True)
    reference = EncryptedTextField(blank=True)
    processing_at = models.DateTimeField(null=True)
    settled_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at"], name="withdrawal_user_index"),
            models.Index(
                fields=["created_at"],
                condition=Q(status__in=UNSETTLED_STATUSES),
                name="withdrawal_unsettled_index",
            ),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount__gt=0), name="withdrawal_amount_positive"),
            models.CheckConstraint(
                condition=Q(status__in=UNSETTLED_STATUSES, settled_at=None)
                | (~Q(status__in=UNSETTLED_STATUSES) & Q(settled_at__isnull=False)),
                name="withdrawal_settled_at_matches_status",
            ),
        ]


class ManualTransfer(BaseModel):
    """A withdrawal that ManualPayoutProvider handed to staff. It is due until `recorded_by`."""

    withdrawal = models.OneToOneField(
        Withdrawal, on_delete=models.PROTECT, related_name="manual_transfer"
    )
    recorded_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
