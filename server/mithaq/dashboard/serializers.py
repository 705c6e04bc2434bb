from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.dashboard.waiting_items import WaitingItemKind


class DashboardQuerySerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.choices)


class WaitingItemSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(WaitingItemKind.choices)
    link = serializers.CharField(help_text="A route of the app.")
    subject = serializers.CharField(allow_blank=True)
    person_name = serializers.CharField(allow_blank=True)
    count = serializers.IntegerField()


class EscrowTotalSerializer(serializers.Serializer):
    currency = CurrencyField()
    amount = AmountField()


class DashboardSerializer(serializers.Serializer):
    has_started = serializers.BooleanField(help_text="False until a first job or proposal.")
    waiting_items = WaitingItemSerializer(many=True)
    active_contract_count = serializers.IntegerField()
    escrow_totals = EscrowTotalSerializer(many=True)
    pending_approval_count = serializers.IntegerField()
    open_job_count = serializers.IntegerField()
    sent_proposal_count = serializers.IntegerField(help_text="Those that await a decision.")
    has_only_rejected_payout_methods = serializers.BooleanField()


class MonthlyEarningSerializer(serializers.Serializer):
    month = serializers.DateField()
    amount = AmountField()


class MonthlyEarningsSerializer(serializers.Serializer):
    currency = CurrencyField()
    total = AmountField()
    months = MonthlyEarningSerializer(many=True)
