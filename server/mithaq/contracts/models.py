from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from mithaq.accounts.models import User
from mithaq.core.business_time import get_business_date
from mithaq.core.models import BaseModel
from mithaq.core.money import (
    ZERO,
    Currency,
    create_amount_column,
    create_rate_column,
)
from mithaq.files.models import StoredFile
from mithaq.jobs.models import BudgetType, Job
from mithaq.proposals.models import Proposal


class ContractStatus(models.TextChoices):
    AWAITING_PAYMENT = "awaiting_payment"
    ACTIVE = "active"
    PAUSED = "paused"
    DISPUTED = "disputed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class MilestoneStatus(models.TextChoices):
    PENDING = "pending"
    FUNDED = "funded"
    SUBMITTED = "submitted"
    CHANGES_REQUESTED = "changes_requested"
    APPROVED = "approved"
    RELEASED = "released"
    REFUNDED = "refunded"
    DROPPED = "dropped"


class AmendmentKind(models.TextChoices):
    ADD_MILESTONE = "add_milestone"
    MOVE_DUE_DATE = "move_due_date"
    CANCEL_MILESTONE = "cancel_milestone"


class AmendmentStatus(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    RETRACTED = "retracted"
    # Its milestone or contract was settled or frozen before the other party answered.
    OBSOLETE = "obsolete"


ONGOING_CONTRACT_STATUSES = (ContractStatus.ACTIVE, ContractStatus.PAUSED, ContractStatus.DISPUTED)
IN_ESCROW_STATUSES = (
    MilestoneStatus.FUNDED,
    MilestoneStatus.SUBMITTED,
    MilestoneStatus.CHANGES_REQUESTED,
    MilestoneStatus.APPROVED,
)
SETTLED_STATUSES = (MilestoneStatus.RELEASED, MilestoneStatus.REFUNDED)

MAX_LINK_LENGTH = 500


class Contract(BaseModel):
    job = models.ForeignKey(Job, on_delete=models.PROTECT, related_name="contracts")
    proposal = models.OneToOneField(Proposal, on_delete=models.PROTECT, related_name="contract")
    proposal_version = models.PositiveIntegerField()
    employer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="employer_contracts")
    freelancer = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="freelancer_contracts"
    )
    type = models.CharField(max_length=6, choices=BudgetType)
    currency = models.CharField(max_length=3, choices=Currency)
    commission_rate = create_rate_column()
    hourly_rate = create_amount_column(null=True)
    weekly_limit_hours = models.PositiveSmallIntegerField(null=True)
    status = models.CharField(
        max_length=20, choices=ContractStatus, default=ContractStatus.AWAITING_PAYMENT
    )
    started_at = models.DateTimeField(null=True)
    # An ended hourly contract keeps an ongoing status until its last week is settled.
    ended_at = models.DateTimeField(null=True)

    # Timesheets is a higher layer, so it records these facts here.
    paused_by = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    # The escrow that weeks before the current one still reserve.
    ended_weeks_amount = create_amount_column(default=ZERO)
    hourly_refunded_amount = create_amount_column(default=ZERO)
    has_week_to_review = models.BooleanField(default=False)
    has_queried_week = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["employer", "-started_at", "-id"], name="contract_employer_index"),
            models.Index(
                fields=["freelancer", "-started_at", "-id"], name="contract_freelancer_index"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=~Q(employer=F("freelancer")), name="contract_parties_differ"
            ),
            models.UniqueConstraint(
                fields=["job"], condition=Q(started_at__isnull=False), name="job_has_one_hire"
            ),
        ]

    @property
    def party_ids(self) -> list[UUID]:
        return [self.employer_id, self.freelancer_id]

    def get_other_party_id(self, user_id: UUID) -> UUID:
        return self.freelancer_id if user_id == self.employer_id else self.employer_id


class Milestone(BaseModel):
    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="milestones")
    seq = models.PositiveSmallIntegerField()
    title = models.CharField(max_length=100)
    amount = create_amount_column()
    due_date = models.DateField()
    status = models.CharField(
        max_length=20, choices=MilestoneStatus, default=MilestoneStatus.PENDING
    )
    funded_at = models.DateTimeField(null=True)
    submitted_at = models.DateTimeField(null=True)
    approved_at = models.DateTimeField(null=True)
    # How many of AUTO_RELEASE_REMINDER_DELAYS the latest submission has passed.
    reminder_count = models.PositiveSmallIntegerField(default=0)
    is_overdue_notified = models.BooleanField(default=False)

    # Not a foreign key, because disputes is a higher layer. It stays set after the ruling.
    dispute_id = models.UUIDField(null=True)
    split_percent_to_freelancer = models.PositiveSmallIntegerField(null=True)

    settled_at = models.DateTimeField(null=True)
    is_auto_released = models.BooleanField(default=False)
    released_amount = create_amount_column(default=ZERO)
    refunded_amount = create_amount_column(default=ZERO)

    class Meta:
        ordering = ["seq"]
        indexes = [
            models.Index(
                fields=["submitted_at"],
                condition=Q(status=MilestoneStatus.SUBMITTED),
                name="milestone_review_index",
            ),
            models.Index(
                fields=["due_date"],
                condition=Q(status=MilestoneStatus.FUNDED, is_overdue_notified=False),
                name="milestone_overdue_index",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["contract", "seq"], name="milestone_seq_unique"),
            models.CheckConstraint(condition=Q(amount__gt=0), name="milestone_amount_positive"),
            models.CheckConstraint(
                condition=Q(settled_at=None, released_amount=0, refunded_amount=0)
                | Q(
                    settled_at__isnull=False,
                    status__in=SETTLED_STATUSES,
                    amount=F("released_amount") + F("refunded_amount"),
                ),
                name="milestone_settled_in_full",
            ),
        ]

    @property
    def is_in_escrow(self) -> bool:
        return self.status in IN_ESCROW_STATUSES

    @property
    def is_frozen(self) -> bool:
        return self.dispute_id is not None and self.is_in_escrow

    @property
    def is_overdue(self) -> bool:
        is_undelivered = self.status == MilestoneStatus.FUNDED and not self.is_frozen
        return is_undelivered and self.due_date < get_business_date()

    @property
    def auto_release_at(self) -> datetime | None:
        """None unless the review period is running."""
        if self.status != MilestoneStatus.SUBMITTED or self.is_frozen or not self.submitted_at:
            return None
        return self.submitted_at + settings.AUTO_RELEASE_PERIOD


class Submission(BaseModel):
    milestone = models.ForeignKey(Milestone, on_delete=models.PROTECT, related_name="submissions")
    note = models.TextField(max_length=3000, blank=True)
    links = ArrayField(models.URLField(max_length=MAX_LINK_LENGTH), default=list)
    files = models.ManyToManyField(StoredFile, related_name="submissions")
    change_reason = models.TextField(max_length=2000, blank=True)
    changes_requested_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at"]


class Amendment(BaseModel):
    """A change of terms that one party proposes and the other answers."""

    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="amendments")
    proposer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=20, choices=AmendmentKind)
    status = models.CharField(max_length=10, choices=AmendmentStatus, default=AmendmentStatus.OPEN)
    # Null for add_milestone.
    milestone = models.ForeignKey(
        Milestone, null=True, on_delete=models.PROTECT, related_name="amendments"
    )
    # The milestone's terms with the amendment applied.
    title = models.CharField(max_length=100)
    amount = create_amount_column()
    due_date = models.DateField()
    reason = models.TextField(max_length=2000, blank=True)
    closed_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                fields=["milestone", "kind"],
                condition=Q(status=AmendmentStatus.OPEN),
                name="amendment_one_open_per_milestone",
            ),
            models.UniqueConstraint(
                fields=["contract"],
                condition=Q(status=AmendmentStatus.OPEN, kind=AmendmentKind.ADD_MILESTONE),
                name="amendment_one_open_addition",
            ),
        ]
