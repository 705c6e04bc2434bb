from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import create_amount_column, create_rate_column
from mithaq.jobs.models import Job


class ProposalStatus(models.TextChoices):
    SUBMITTED = "submitted"
    WITHDRAWN = "withdrawn"
    DECLINED = "declined"
    HIRED = "hired"


class Proposal(BaseModel):
    job = models.ForeignKey(Job, on_delete=models.PROTECT, related_name="proposals", db_index=False)
    freelancer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="proposals")
    amount = create_amount_column(null=True)
    hourly_rate = create_amount_column(null=True)
    weekly_limit_hours = models.PositiveSmallIntegerField(null=True)
    cover_letter = models.TextField(max_length=3000)
    commission_rate = create_rate_column()
    status = models.CharField(
        max_length=10, choices=ProposalStatus, default=ProposalStatus.SUBMITTED
    )
    is_shortlisted = models.BooleanField(default=False)
    # Each edit increments it, so that checkout can refuse terms that the employer has not seen.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["job", "freelancer"], name="proposal_unique_per_job")
        ]


class ProposalMilestone(BaseModel):
    proposal = models.ForeignKey(Proposal, on_delete=models.CASCADE, related_name="milestones")
    seq = models.PositiveSmallIntegerField()
    title = models.CharField(max_length=100)
    amount = create_amount_column()
    due_date = models.DateField()

    class Meta:
        ordering = ["seq"]
