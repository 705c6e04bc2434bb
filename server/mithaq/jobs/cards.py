"""A job as lists show it.

The feed is the busiest endpoint, so cards go from `values()` rows straight to JSON, without model
instances or serializer fields. JobCardSerializer declares their shape for the schema.
"""

from typing import Any

from django.db.models import QuerySet
from django.db.models.functions import Left
from rest_framework import serializers

from mithaq.accounts.models import VerifyStatus
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.jobs.models import BudgetType, Job, JobStatus
from mithaq.profiles.models import calculate_hire_rate_percent
from mithaq.profiles.summaries import EmployerSummarySerializer

EXCERPT_LENGTH = 160


class JobEmployerSerializer(EmployerSummarySerializer):
    posted_job_count = serializers.IntegerField()
    filled_job_count = serializers.IntegerField()
    hire_rate_percent = serializers.IntegerField(allow_null=True)


class JobCardSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    excerpt = serializers.CharField()
    category_id = serializers.UUIDField(allow_null=True)
    skills = serializers.ListField(child=serializers.CharField())
    budget_type = serializers.ChoiceField(BudgetType.choices)
    budget_min = AmountField(allow_null=True)
    budget_max = AmountField(allow_null=True)
    currency = CurrencyField()
    status = serializers.ChoiceField(JobStatus.choices)
    proposal_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    published_at = serializers.DateTimeField(allow_null=True)
    employer = JobEmployerSerializer()


def select_card_rows(jobs: QuerySet[Job], *extra_columns: str) -> QuerySet[Job, Any]:
    return jobs.values(
        "id",
        "title",
        "category_id",
        "skills",
        "budget_type",
        "budget_min",
        "budget_max",
        "currency",
        "status",
        "proposal_count",
        "created_at",
        "published_at",
        "employer_id",
        "employer__name",
        "employer__country",
        "employer__avatar_url",
        "employer__verify_status",
        "employer__employer_profile__rating_avg",
        "employer__employer_profile__rating_count",
        "employer__employer_profile__posted_job_count",
        "employer__employer_profile__filled_job_count",
        *extra_columns,
        excerpt=Left("description", EXCERPT_LENGTH),
    )


def serialize_card(row: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": row["id"],
        "title": row["title"],
        "excerpt": " ".join(row["excerpt"].split()),
        "category_id": row["category_id"],
        "skills": row["skills"],
        "budget_type": row["budget_type"],
        "budget_min": row["budget_min"] and str(row["budget_min"]),
        "budget_max": row["budget_max"] and str(row["budget_max"]),
        "currency": row["currency"],
        "status": row["status"],
        "proposal_count": row["proposal_count"],
        "created_at": row["created_at"],
        "published_at": row["published_at"],
        "employer": serialize_employer(row),
    }


def serialize_employer(row: dict[str, Any]) -> dict[str, Any]:
    """The profile's columns are null until the employer has a profile row."""
    posted_job_count = row["employer__employer_profile__posted_job_count"] or 0
    filled_job_count = row["employer__employer_profile__filled_job_count"] or 0
    return {
        "id": row["employer_id"],
        "name": row["employer__name"],
        "country": row["employer__country"],
        "avatar_url": row["employer__avatar_url"],
        "is_verified": row["employer__verify_status"] == VerifyStatus.VERIFIED,
        "rating_avg": float(row["employer__employer_profile__rating_avg"] or 0),
        "rating_count": row["employer__employer_profile__rating_count"] or 0,
        "posted_job_count": posted_job_count,
        "filled_job_count": filled_job_count,
        "hire_rate_percent": calculate_hire_rate_percent(posted_job_count, filled_job_count),
    }
