from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract, Milestone
from mithaq.core.models import BaseModel
from mithaq.core.money import create_amount_column
from mithaq.files.models import StoredFile
from mithaq.timesheets.models import Week

MAX_MESSAGE_LENGTH = 3000
MAX_RULING_LENGTH = 2000


class DisputeReason(models.TextChoices):
    QUALITY = "quality"
    NON_DELIVERY = "non_delivery"
    NON_PAYMENT = "non_payment"
    OTHER = "other"


class DisputeStatus(models.TextChoices):
    OPEN = "open"
    IN_REVIEW = "in_review"
    RESOLVED = "resolved"


class DisputeOutcome(models.TextChoices):
    RELEASE = "release"
    REFUND = "refund"
    SPLIT = "split"


class Dispute(BaseModel):
    """The contract's lock guards this row."""

    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="disputes")
    milestone = models.OneToOneField(
        Milestone, null=True, on_delete=models.PROTECT, related_name="+"
    )
    week = models.OneToOneField(Week, null=True, on_delete=models.PROTECT, related_name="+")
    # Opened in the employer's name, because the week's query stayed unresolved.
    is_escalated = models.BooleanField(default=False)
    opened_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    respondent = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(max_length=20, choices=DisputeReason)
    amount = create_amount_column()

    reply_due_at = models.DateTimeField()
    replied_at = models.DateTimeField(null=True)
    is_reminded = models.BooleanField(default=False)

    resolved_at = models.DateTimeField(null=True)
    percent_to_freelancer = models.PositiveSmallIntegerField(null=True)
    ruling = models.TextField(max_length=MAX_RULING_LENGTH, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["reply_due_at"],
                condition=Q(replied_at=None, resolved_at=None),
                name="dispute_unanswered_index",
            )
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(milestone__isnull=False, week=None)
                | Q(milestone=None, week__isnull=False),
                name="dispute_has_one_subject",
            ),
            models.CheckConstraint(
                condition=~Q(opened_by=F("respondent")), name="dispute_parties_differ"
            ),
            models.CheckConstraint(
                condition=Q(resolved_at=None, percent_to_freelancer=None)
                | Q(
                    resolved_at__isnull=False,
                    percent_to_freelancer__isnull=False,
                    percent_to_freelancer__lte=100,
                ),
                name="dispute_resolved_with_percent",
            ),
        ]

    @property
    def status(self) -> DisputeStatus:
        """Derived, so that the reply deadline takes effect without a periodic task."""
        if self.resolved_at:
            return DisputeStatus.RESOLVED
        if self.replied_at or self.reply_due_at <= timezone.now():
            return DisputeStatus.IN_REVIEW
        return DisputeStatus.OPEN


class DisputeMessage(BaseModel):
    """A party's statement or an agent's message. The first one is the dispute's description."""

    dispute = models.ForeignKey(Dispute, on_delete=models.PROTECT, related_name="messages")
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    text = models.TextField(max_length=MAX_MESSAGE_LENGTH)
    files = models.ManyToManyField(StoredFile, related_name="dispute_messages")

    class Meta:
        ordering = ["created_at"]
