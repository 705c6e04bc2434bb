from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.serialization import serialize_object
from mithaq.ledger.models import LedgerEntry, WalletEntryType
from mithaq.wallet.history import get_earning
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
    """The context holds `withdrawals`, from `get_entry_withdrawals`."""

    id = serializers.UUIDField()
    type = serializers.ChoiceField(WalletEntryType.choices)
    amount = AmountField()
    currency = CurrencyField(source="transaction.currency")
    balance_after = AmountField()
    created_at = serializers.DateTimeField()
    available_at = serializers.DateTimeField()
    is_pending = serializers.SerializerMethodField()
    ref_id = serializers.UUIDField(source="transaction.ref_id")
    contract_id = serializers.UUIDField(source="transaction.contract_id", allow_null=True)
    subject = WalletEntryLabelSerializer(source="transaction.label", allow_null=True)
    withdrawal = serializers.SerializerMethodField()

    def get_is_pending(self, entry: LedgerEntry) -> bool:
        return entry.available_at is not None and entry.available_at > timezone.now()

    @extend_schema_field(WithdrawalSerializer(allow_null=True))
    def get_withdrawal(self, entry: LedgerEntry) -> Any:
        withdrawal = self.context["withdrawals"].get(entry.transaction.ref_id)
        return serialize_object(WithdrawalSerializer, withdrawal) if withdrawal else None


class WalletEarningSerializer(serializers.Serializer):
    gross = AmountField()
    commission = AmountField()
    net = AmountField()


class WalletEntryDetailSerializer(WalletEntrySerializer):
    earning = serializers.SerializerMethodField()

    @extend_schema_field(WalletEarningSerializer(allow_null=True))
    def get_earning(self, entry: LedgerEntry) -> Any:
        earning = get_earning(entry)
        return serialize_object(WalletEarningSerializer, earning) if earning else None
