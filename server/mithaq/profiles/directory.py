"""The directory's filters and pagination."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.conf import settings
from django.db.models import F, Q
from rest_framework import serializers

from mithaq.accounts.fields import CountryField
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.search import build_search_query
from mithaq.core.sparse_pagination import SparsePagination
from mithaq.profiles.errors import RateCurrencyRequiredError, RateRangeReversedError
from mithaq.profiles.models import HAS_HEADLINE, MAX_SKILL_LENGTH, MAX_STARS, FreelancerProfile
from mithaq.profiles.skills import get_skill_key


@dataclass(frozen=True, kw_only=True)
class DirectoryFilters:
    search: str = ""
    skill: str = ""
    country: str | None = None
    currency: str | None = None
    rate_min: Decimal | None = None
    rate_max: Decimal | None = None
    rating_min: Decimal | None = None
    is_verified: bool = False


class DirectoryFiltersSerializer(serializers.Serializer):
    search = serializers.CharField(
        required=False, allow_blank=True, max_length=settings.MAX_SEARCH_LENGTH
    )
    skill = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SKILL_LENGTH)
    country = CountryField(required=False)
    currency = CurrencyField(required=False)
    rate_min = AmountField(required=False)
    rate_max = AmountField(required=False)
    rating_min = serializers.DecimalField(
        required=False, max_digits=2, decimal_places=1, min_value=1, max_value=MAX_STARS
    )
    is_verified = serializers.BooleanField(required=False, help_text="False does not filter.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        rate_min, rate_max = attrs.get("rate_min"), attrs.get("rate_max")
        if (rate_min or rate_max) and "currency" not in attrs:
            raise RateCurrencyRequiredError
        if rate_min and rate_max and rate_max < rate_min:
            raise RateRangeReversedError
        return attrs


def combine_lookups(**lookups: object) -> Q:
    return Q(**{lookup: value for lookup, value in lookups.items() if value})


def build_sparse_condition(filters: DirectoryFilters) -> Q:
    """The filters that have an index of their own, which is not in the directory's order."""
    skill_key = get_skill_key(filters.skill)
    return combine_lookups(
        search_document__matches=build_search_query(filters.search),
        skill_keys__contains=[skill_key] if skill_key else None,
        currency=filters.currency,
        hourly_rate__gte=filters.rate_min,
        hourly_rate__lte=filters.rate_max,
    )


def build_ordered_condition(filters: DirectoryFilters) -> Q:
    """The filters that are applied while reading an index in the directory's order."""
    return combine_lookups(
        country=filters.country,
        is_verified=filters.is_verified,
        rating_avg__gte=filters.rating_min,
    )


class SparseDirectoryPagination(SparsePagination):
    indexed_rows = FreelancerProfile.objects.filter(HAS_HEADLINE)
    unindexed_sort_key = F("rank") + 0
