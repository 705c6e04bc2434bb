"""A job as lists show it.

The feed is the busiest endpoint, so PostgreSQL builds each card, without model instances or
serializer fields. JobCardSerializer declares the shape, and a test holds the two together.
"""

from typing import Any

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.pagination import get_ordering
from mithaq.jobs.models import BudgetType, Job, JobStatus
from mithaq.profiles.models import calculate_hire_rate_percent
from mithaq.profiles.summaries import EmployerSummarySerializer

# As a subquery it runs only for the rows of the page, after they are sorted.
CARD = RawSQL(
    """
    SELECT to_json(card) FROM (
        SELECT jobs_job.id, title, left(description, 160) AS excerpt, category_id, skills,
            budget_type, budget_min::text, budget_max::text, currency, status, proposal_count,
            jobs_job.created_at, published_at, employer
        FROM (
            SELECT account.id, account.name, account.country, account.avatar_url,
                account.verify_status = 'verified' AS is_verified,
                coalesce(profile.rating_avg, 0) AS rating_avg,
                coalesce(profile.rating_count, 0) AS rating_count,
                coalesce(profile.posted_job_count, 0) AS posted_job_count,
                coalesce(profile.filled_job_count, 0) AS filled_job_count,
                coalesce(profile.closed_job_count, 0) AS closed_job_count
            FROM accounts_user AS account
            LEFT JOIN profiles_employerprofile AS profile ON profile.user_id = jobs_job.employer_id
            WHERE account.id = jobs_job.employer_id
        ) AS employer
    ) AS card
    """,
    params=[],
)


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
    """Each row also holds the columns that `jobs` is ordered by, for the page's cursor."""
    ordering_columns = [term.removeprefix("-") for term in get_ordering(jobs)]
    rows: QuerySet[Job, Any] = jobs.values(*ordering_columns, *extra_columns, card=CARD)
    return rows


def serialize_card(card: dict[str, Any]) -> dict[str, Any]:
    employer = card["employer"]
    employer["hire_rate_percent"] = calculate_hire_rate_percent(
        filled_job_count=employer["filled_job_count"],
        closed_job_count=employer.pop("closed_job_count"),
    )
    return card
