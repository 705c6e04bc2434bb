from decimal import Decimal

from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import (
    create_amount_column,
    create_optional_amount_column,
    create_rate_column,
)
from mithaq.jobs.models import Job

MAX_COVER_LETTER_LENGTH = 3000
MAX_MILESTONE_TITLE_LENGTH = 100
MAX_INVITATION_MESSAGE_LENGTH = 500


class ProposalStatus(models.TextChoices):
    SUBMITTED = "submitted"
    WITHDRAWN = "withdrawn"
    DECLINED = "declined"
    HIRED = "hired"


class ProposalDeclineReason(models.TextChoices):
    EMPLOYER_DECISION = "employer_decision"
    JOB_FILLED = "job_filled"
    JOB_CLOSED = "job_closed"


class InvitationStatus(models.TextChoices):
    # The job is still a draft; the freelancer is notified when it is published.
    QUEUED = "queued"
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Proposal(BaseModel):
    job = models.ForeignKey(Job, on_delete=models.PROTECT, related_name="proposals", db_index=False)
    freelancer = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="proposals", db_index=False
    )
    amount = create_optional_amount_column()
    hourly_rate = create_optional_amount_column()
    weekly_limit_hours = models.PositiveSmallIntegerField(null=True)
    cover_letter = models.TextField(max_length=MAX_COVER_LETTER_LENGTH)
    commission_rate = create_rate_column()
    status = models.CharField(
        max_length=10, choices=ProposalStatus, default=ProposalStatus.SUBMITTED
    )
    decline_reason = models.CharField(max_length=20, choices=ProposalDeclineReason, blank=True)
    is_shortlisted = models.BooleanField(default=False)
    # Each edit increments it, so that checkout can refuse terms that the employer has not seen.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["job", "freelancer"], name="proposal_unique_per_job"),
            models.UniqueConstraint(
                fields=["job"], condition=Q(status="hired"), name="proposal_one_hired_per_job"
            ),
            models.CheckConstraint(
                condition=Q(amount__isnull=False, hourly_rate=None, weekly_limit_hours=None)
                | Q(amount=None, hourly_rate__isnull=False, weekly_limit_hours__isnull=False),
                name="proposal_is_fixed_or_hourly",
            ),
        ]
        indexes = [
            models.Index(fields=["freelancer", "-created_at", "-id"], name="proposal_by_author"),
            models.Index(fields=["job", "-created_at", "-id"], name="proposal_by_job"),
            models.Index(
                fields=["job"], condition=Q(status="submitted"), name="proposal_undecided"
            ),
        ]

    @property
    def price(self) -> Decimal:
        """The total of a fixed proposal, or the rate of an hourly one."""
        return self.amount or self.hourly_rate or Decimal(0)


class ProposalMilestone(BaseModel):
    proposal = models.ForeignKey(Proposal, on_delete=models.CASCADE, related_name="milestones")
    seq = models.PositiveSmallIntegerField()
    title = models.CharField(max_length=MAX_MILESTONE_TITLE_LENGTH)
    amount = create_amount_column()
    due_date = models.DateField()

    class Meta:
        ordering = ["seq"]
        constraints = [
            models.CheckConstraint(
                condition=Q(amount__gt=0), name="proposal_milestone_amount_positive"
            )
        ]


class Invitation(BaseModel):
    """An employer's request for a proposal. It can be answered only while the job is open."""

    job = models.ForeignKey(
        Job, on_delete=models.CASCADE, related_name="invitations", db_index=False
    )
    freelancer = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="invitations", db_index=False
    )
    message = models.TextField(max_length=MAX_INVITATION_MESSAGE_LENGTH, blank=True)
    status = models.CharField(
        max_length=10, choices=InvitationStatus, default=InvitationStatus.PENDING
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["job", "freelancer"], name="invitation_unique_per_job")
        ]
        indexes = [
            models.Index(fields=["freelancer", "-created_at", "-id"], name="invitation_by_invitee"),
            models.Index(fields=["job"], condition=Q(status="queued"), name="invitation_queued"),
        ]
