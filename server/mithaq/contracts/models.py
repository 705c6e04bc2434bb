from django.db import models
from django.db.models import F, Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_amount_column, create_rate_column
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
    ended_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(employer=F("freelancer")), name="contract_parties_differ"
            ),
            models.UniqueConstraint(
                fields=["job"], condition=Q(started_at__isnull=False), name="job_has_one_hire"
            ),
        ]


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

    class Meta:
        ordering = ["seq"]
        constraints = [
            models.UniqueConstraint(fields=["contract", "seq"], name="milestone_seq_unique"),
            models.CheckConstraint(condition=Q(amount__gt=0), name="milestone_amount_positive"),
        ]
