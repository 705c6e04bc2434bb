from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models

from mithaq.accounts.models import User
from mithaq.core.money import Currency, create_amount_column


def calculate_hire_rate_percent(posted_job_count: int, filled_job_count: int) -> int | None:
    return round(100 * filled_job_count / posted_job_count) if posted_job_count else None


class RatedProfile(models.Model):
    """Counts visible reviews only."""

    rating_avg = models.DecimalField(max_digits=2, decimal_places=1, default=Decimal("0.0"))
    rating_count = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True


class FreelancerProfile(RatedProfile):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="freelancer_profile"
    )
    headline = models.CharField(max_length=80, blank=True)
    bio = models.TextField(max_length=2000, blank=True)
    skills = ArrayField(models.CharField(max_length=40), size=15, default=list)
    hourly_rate = create_amount_column(null=True)
    currency = models.CharField(max_length=3, choices=Currency, default=Currency.SAR)


class EmployerProfile(RatedProfile):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="employer_profile"
    )
    posted_job_count = models.PositiveIntegerField(default=0)
    filled_job_count = models.PositiveIntegerField(default=0)

    @property
    def hire_rate_percent(self) -> int | None:
        return calculate_hire_rate_percent(self.posted_job_count, self.filled_job_count)
