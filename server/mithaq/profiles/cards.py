"""A freelancer as lists show it.

PostgreSQL builds each card, without model instances or serializer fields.
FreelancerCardSerializer declares the shape, and a test holds the two together.
"""

from typing import Any

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.profiles.models import FreelancerProfile
from mithaq.profiles.summaries import FreelancerSummarySerializer

# As a subquery it runs only for the rows of the page, after they are sorted.
CARD = RawSQL(
    """
    SELECT to_json(card) FROM (
        SELECT account.id, account.name, account.country, account.avatar_url,
            account.verify_status = 'verified' AS is_verified, headline, skills,
            hourly_rate::text, currency, rating_avg, rating_count, cover_urls
        FROM accounts_user AS account
        WHERE account.id = profiles_freelancerprofile.user_id
    ) AS card
    """,
    params=[],
)


class FreelancerCardSerializer(FreelancerSummarySerializer):
    skills = serializers.ListField(child=serializers.CharField())
    hourly_rate = AmountField(allow_null=True)
    currency = CurrencyField()
    cover_urls = serializers.ListField(
        child=serializers.CharField(), help_text="Thumbnails, relative to the API's address."
    )


def select_card_rows(profiles: QuerySet[FreelancerProfile]) -> QuerySet[FreelancerProfile, Any]:
    """Each row holds `card`, and the columns that `profiles` is ordered by, for the cursor."""
    ordering_columns = [str(term).removeprefix("-") for term in profiles.query.order_by]
    rows: QuerySet[FreelancerProfile, Any] = profiles.values(*ordering_columns, card=CARD)
    return rows
