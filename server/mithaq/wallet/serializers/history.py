from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.serialization import serialize_object
from mithaq.ledger.models import WalletEntryType
from mithaq.wallet.history import HistoryEntry, get_earning
from mithaq.wallet.serializers.withdrawals import WithdrawalSerializer


class CurrencyQuerySerializer(serializers.Serializer):
    currency = CurrencyField()


class StatementQuerySerializer(CurrencyQuerySerializer):
    start_date = serializers.DateField(default=None)


class WalletBalanceSerializer(serializers.Serializer):
    currency = CurrencyField()
    available = AmountField()
    pending = AmountField()
    withdrawn = AmountField()
    next_clearing_at = serializers.DateTimeField(allow_null=True)


class WalletSerializer(serializers.Serializer):
    balances = WalletBalanceSerializer(many=True)


class WalletEntryLabelSerializer(serializers.Serializer):
    job_title = serializers.CharField()
    milestone_title = serializers.CharField(allow_blank=True)
    week_start = serializers.DateField(allow_null=True)


class WalletEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(WalletEntryType.choices)
    amount = AmountField()
    currency = CurrencyField()
    balance_after = AmountField()
    created_at = serializers.DateTimeField()
    available_at = serializers.DateTimeField()
    is_pending = serializers.BooleanField(read_only=True)
    ref_id = serializers.UUIDField()
    contract_id = serializers.UUIDField(allow_null=True)
    subject = WalletEntryLabelSerializer(allow_null=True)
    withdrawal = WithdrawalSerializer(read_only=True, allow_null=True)


class WalletEarningSerializer(serializers.Serializer):
    gross = AmountField()
    commission = AmountField()
    net = AmountField()


class WalletEntryDetailSerializer(WalletEntrySerializer):
    earning = serializers.SerializerMethodField()

    @extend_schema_field(WalletEarningSerializer(allow_null=True))
    def get_earning(self, entry: HistoryEntry) -> Any:
        earning = get_earning(entry)
        return serialize_object(WalletEarningSerializer, earning) if earning else None
