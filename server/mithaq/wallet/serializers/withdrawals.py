from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.wallet.models import (
    PayoutFailureReason,
    Withdrawal,
    WithdrawalBlocker,
    WithdrawalStatus,
)
from mithaq.wallet.serializers.payout_methods import (
    PayoutDestinationSerializer,
    PayoutMethodSerializer,
)


class NewWithdrawalSerializer(serializers.Serializer):
    payout_method_id = serializers.UUIDField()
    amount = AmountField()
    currency = CurrencyField()


class WithdrawalSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    amount = AmountField()
    currency = CurrencyField()
    status = serializers.ChoiceField(WithdrawalStatus.choices)
    payout_method = PayoutDestinationSerializer()
    failure_reason = serializers.SerializerMethodField()
    reference = serializers.CharField(allow_blank=True)
    created_at = serializers.DateTimeField()
    processing_at = serializers.DateTimeField(allow_null=True)
    settled_at = serializers.DateTimeField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(PayoutFailureReason.choices, allow_null=True))
    def get_failure_reason(self, withdrawal: Withdrawal) -> str | None:
        return withdrawal.failure_reason or None


class WithdrawalOptionsSerializer(serializers.Serializer):
    currency = CurrencyField()
    available_amount = AmountField()
    minimum_amount = AmountField()
    remaining_count = serializers.IntegerField(help_text="Withdrawals still allowed today.")
    payout_methods = PayoutMethodSerializer(many=True)
    blockers = serializers.ListField(child=serializers.ChoiceField(WithdrawalBlocker.choices))
