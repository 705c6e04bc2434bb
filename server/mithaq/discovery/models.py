from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_optional_amount_column
from mithaq.jobs.models import BudgetType, Job
from mithaq.profiles.models import FreelancerProfile


class SavedJob(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="saves")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "job"], name="job_saved_once")]


class SavedFreelancer(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    freelancer = models.ForeignKey(
        FreelancerProfile, on_delete=models.CASCADE, related_name="saves"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "freelancer"], name="freelancer_saved_once")
        ]


class SavedSearch(BaseModel):
    """Each filter column holds the attribute of JobFilters that has its name."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    sends_alerts = models.BooleanField(default=True)

    search = models.TextField(blank=True)
    search_query = models.TextField(blank=True)
    category_id = models.UUIDField(null=True)
    employer_id = models.UUIDField(null=True)
    budget_type = models.CharField(max_length=6, choices=BudgetType, blank=True)
    currency = models.CharField(max_length=3, choices=Currency, blank=True)
    budget_min = create_optional_amount_column()
    budget_max = create_optional_amount_column()
    posted_within_days = models.PositiveSmallIntegerField(null=True)


class AlertedJob(models.Model):
    """A published job that has been matched against the saved searches."""

    job = models.OneToOneField(
        Job, on_delete=models.CASCADE, primary_key=True, related_name="alert"
    )
