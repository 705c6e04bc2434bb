from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.privacy.blockers import DeletionBlockerKind


class DeletionBlockerSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(DeletionBlockerKind.choices)
    link = serializers.CharField(help_text="A route of the app.")
    currency = CurrencyField()
    amount = AmountField(allow_null=True)
    job_title = serializers.CharField(allow_blank=True)
    clears_at = serializers.DateTimeField(allow_null=True)


class DeletionStatusSerializer(serializers.Serializer):
    grace_period_days = serializers.IntegerField()
    due_at = serializers.DateTimeField(
        allow_null=True, help_text="The end of the grace period. Null without a request."
    )
    blockers = DeletionBlockerSerializer(many=True)
