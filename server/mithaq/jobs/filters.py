"""The feed's filters. Saved searches store and apply the same ones."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from functools import cached_property
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Q
from django.utils import timezone
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.search import build_search_query
from mithaq.jobs.errors import BudgetCurrencyRequiredError, BudgetRangeReversedError
from mithaq.jobs.models import BudgetType

MAX_POSTED_WITHIN_DAYS = 365

# The lookup on Job for each attribute of JobFilters. Budget ranges match when they overlap.
JOB_LOOKUPS = {
    "search_query": "search_document__matches",
    "category_id": "category_id",
    "employer_id": "employer_id",
    "budget_type": "budget_type",
    "currency": "currency",
    "budget_min": "budget_max__gte",
    "budget_max": "budget_min__lte",
}


@dataclass(frozen=True, kw_only=True)
class JobFilters:
    search: str = ""
    category_id: UUID | None = None
    employer_id: UUID | None = None
    budget_type: str | None = None
    currency: str | None = None
    budget_min: Decimal | None = None
    budget_max: Decimal | None = None
    posted_within_days: int | None = None

    @cached_property
    def search_query(self) -> str:
        return build_search_query(self.search)

    @property
    def can_be_sparse(self) -> bool:
        """Whether a filter is set that no index serves in the feed's order."""
        return bool(self.search_query or self.currency or self.employer_id)


def check_budget_order(values: dict[str, Any]) -> None:
    budget_min, budget_max = values.get("budget_min"), values.get("budget_max")
    if budget_min and budget_max and budget_max < budget_min:
        raise BudgetRangeReversedError


class JobFiltersSerializer(serializers.Serializer):
    search = serializers.CharField(
        required=False, allow_blank=True, max_length=settings.MAX_SEARCH_LENGTH
    )
    category_id = serializers.UUIDField(required=False)
    employer_id = serializers.UUIDField(required=False)
    budget_type = serializers.ChoiceField(BudgetType.choices, required=False)
    currency = CurrencyField(required=False)
    budget_min = AmountField(required=False)
    budget_max = AmountField(required=False)
    posted_within_days = serializers.IntegerField(
        required=False, min_value=1, max_value=MAX_POSTED_WITHIN_DAYS
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("budget_min" in attrs or "budget_max" in attrs) and "currency" not in attrs:
            raise BudgetCurrencyRequiredError
        check_budget_order(attrs)
        return attrs


def get_job_lookups(filters: JobFilters) -> dict[str, Any]:
    values = {lookup: getattr(filters, name) for name, lookup in JOB_LOOKUPS.items()}
    if days := filters.posted_within_days:
        values["published_at__gte"] = timezone.now() - timedelta(days=days)
    return {lookup: value for lookup, value in values.items() if value}


def build_job_condition(filters: JobFilters) -> Q:
    return Q(**get_job_lookups(filters))
