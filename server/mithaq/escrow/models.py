from datetime import datetime
from decimal import Decimal

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from mithaq.contracts.models import Contract, Milestone
from mithaq.core.encryption import EncryptedTextField
from mithaq.core.models import BaseModel
from mithaq.core.money import ZERO, Currency, create_amount_column
from mithaq.jobs.models import Job


class PaymentPurpose(models.TextChoices):
    HIRE = "hire"
    MILESTONE = "milestone"
    TOP_UP = "top_up"


class PaymentMethod(models.TextChoices):
    MADA = "mada"
    APPLE_PAY = "applepay"
    VISA = "visa"
    MASTERCARD = "mastercard"


class CheckoutMethod(models.TextChoices):
    """What the employer selects. The number of a CARD decides between Visa and Mastercard."""

    MADA = "mada"
    APPLE_PAY = "applepay"
    CARD = "card"


class PaymentStatus(models.TextChoices):
    INITIATED = "initiated"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class PaymentFailureReason(models.TextChoices):
    DECLINED = "declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    AUTHENTICATION_FAILED = "authentication_failed"
    GATEWAY_UNAVAILABLE = "gateway_unavailable"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    NO_LONGER_APPLICABLE = "no_longer_applicable"


class RefundStatus(models.TextChoices):
    PENDING = "pending"
    SENT_TO_CARD = "sent_to_card"
    SENT_TO_WALLET = "sent_to_wallet"


CHARGED_STATUSES = (PaymentStatus.SUCCEEDED, PaymentStatus.REFUNDED)


class Payment(BaseModel):
    job = models.ForeignKey(Job, on_delete=models.PROTECT, related_name="payments")
    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="payments", db_index=False
    )
    milestone = models.ForeignKey(
        Milestone, null=True, on_delete=models.PROTECT, related_name="payments"
    )
    purpose = models.CharField(max_length=10, choices=PaymentPurpose)
    currency = models.CharField(max_length=3, choices=Currency)
    amount = create_amount_column()
    gateway_fee = create_amount_column()
    refunded_amount = create_amount_column(default=ZERO)
    method = models.CharField(max_length=10, choices=PaymentMethod)
    card_last_four = models.CharField(max_length=4, blank=True)
    status = models.CharField(max_length=10, choices=PaymentStatus, default=PaymentStatus.INITIATED)
    failure_reason = models.CharField(max_length=30, choices=PaymentFailureReason, blank=True)
    gateway_ref = EncryptedTextField(blank=True)
    action_url = EncryptedTextField(blank=True)
    # Null once the gateway's outcome is final. An abandoned payment keeps it: it can still succeed.
    next_check_at = models.DateTimeField(null=True)
    settled_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["contract", "-created_at", "-id"], name="payment_history_index"),
            models.Index(
                fields=["next_check_at"],
                condition=Q(next_check_at__isnull=False),
                name="payment_due_check_index",
            ),
            models.Index(fields=["settled_at"], name="payment_settlement_index"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["job"],
                condition=Q(status=PaymentStatus.INITIATED),
                name="job_has_one_payment_in_flight",
            ),
            models.UniqueConstraint(
                fields=["milestone"],
                condition=Q(status__in=[PaymentStatus.INITIATED, PaymentStatus.SUCCEEDED]),
                name="milestone_has_one_live_payment",
            ),
            models.CheckConstraint(
                condition=Q(amount__gt=0, gateway_fee__gte=0), name="payment_amounts_valid"
            ),
            models.CheckConstraint(
                condition=Q(refunded_amount__gte=0, refunded_amount__lte=F("amount")),
                name="payment_refunds_within_amount",
            ),
        ]

    @property
    def total(self) -> Decimal:
        return Decimal(self.amount + self.gateway_fee)

    @property
    def milestone_title(self) -> str:
        return self.milestone.title if self.milestone else ""

    @property
    def expires_at(self) -> datetime:
        return self.created_at + settings.PAYMENT_EXPIRY


class Refund(BaseModel):
    payment = models.ForeignKey(
        Payment, on_delete=models.PROTECT, related_name="refunds", db_index=False
    )
    # The milestone, dispute, contract or payment that caused the refund.
    ref_id = models.UUIDField()
    amount = create_amount_column()
    gateway_fee = create_amount_column(default=ZERO)
    status = models.CharField(max_length=15, choices=RefundStatus, default=RefundStatus.PENDING)
    next_attempt_at = models.DateTimeField(null=True)
    settled_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(
                fields=["next_attempt_at"],
                condition=Q(next_attempt_at__isnull=False),
                name="refund_due_attempt_index",
            ),
            models.Index(fields=["settled_at"], name="refund_settlement_index"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["payment", "ref_id"], name="refund_unique_per_cause"),
            models.CheckConstraint(
                condition=Q(amount__gt=0, gateway_fee__gte=0), name="refund_amounts_valid"
            ),
        ]

    @property
    def total(self) -> Decimal:
        return Decimal(self.amount + self.gateway_fee)
