from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.jobs.models import BudgetType


class SavedIdsSerializer(serializers.Serializer):
    jobs = serializers.ListField(child=serializers.UUIDField())
    freelancers = serializers.ListField(child=serializers.UUIDField())


class SearchAlertsSerializer(serializers.Serializer):
    sends_alerts = serializers.BooleanField()


class SavedSearchSerializer(SearchAlertsSerializer):
    id = serializers.UUIDField()
    search = serializers.CharField()
    category_id = serializers.UUIDField(allow_null=True)
    employer_id = serializers.UUIDField(allow_null=True)
    budget_type = serializers.ChoiceField(BudgetType.choices, allow_null=True)
    currency = CurrencyField(allow_null=True)
    budget_min = AmountField(allow_null=True)
    budget_max = AmountField(allow_null=True)
    posted_within_days = serializers.IntegerField(allow_null=True)

    def to_representation(self, instance: object) -> dict[str, object]:
        values = super().to_representation(instance)
        return values | {name: values[name] or None for name in ("budget_type", "currency")}
