"""Replies. Each week has been passed to `selectors.set_viewer`."""

from decimal import Decimal

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.contracts.serializers import describe_actions
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.money import split_commission
from mithaq.timesheets.models import TimeEntry, Timer, Week, WeekComment
from mithaq.timesheets.rules import TimesheetAction, WeekAction, get_week_actions


class WeekEntrySerializer(serializers.ModelSerializer):
    class Meta:
        model = TimeEntry
        fields = ["id", "start", "end", "minutes", "note", "is_manual"]


class WeekCommentSerializer(serializers.ModelSerializer):
    author = UserSummarySerializer()

    class Meta:
        model = WeekComment
        fields = ["id", "author", "text", "created_at"]


class WeekSummarySerializer(serializers.ModelSerializer):
    contract_id = serializers.UUIDField()
    role = serializers.SerializerMethodField(help_text="The viewer's side of the contract.")
    currency = CurrencyField(source="contract.currency")
    amount = AmountField(help_text="Gross.")
    net_amount = serializers.SerializerMethodField(
        help_text="Of released_amount once settled, and of amount before."
    )
    escalates_at = serializers.DateTimeField(allow_null=True)
    allowed_actions = serializers.SerializerMethodField()

    class Meta:
        model = Week
        fields = [
            "id",
            "contract_id",
            "role",
            "start_date",
            "end_date",
            "payout_date",
            "has_ended",
            "is_review_period_over",
            "status",
            "minutes",
            "currency",
            "amount",
            "net_amount",
            "refunded_amount",
            "escalates_at",
            "dispute_id",
            "settled_at",
            "allowed_actions",
        ]

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, week: Week) -> Role:
        is_employer = week.contract.employer_id == week.viewer_id
        return Role.EMPLOYER if is_employer else Role.FREELANCER

    def get_net_amount(self, week: Week) -> str:
        gross: Decimal = week.released_amount if week.settled_at else week.amount
        return f"{split_commission(gross, week.contract.commission_rate).net:.2f}"

    @extend_schema_field(describe_actions(WeekAction.choices))
    def get_allowed_actions(self, week: Week) -> list[WeekAction]:
        return get_week_actions(week, week.viewer_id)


class WeekDetailSerializer(WeekSummarySerializer):
    job_title = serializers.CharField(source="contract.job.title")
    hourly_rate = AmountField(source="contract.hourly_rate")
    entries = WeekEntrySerializer(many=True)
    comments = WeekCommentSerializer(many=True)

    class Meta(WeekSummarySerializer.Meta):
        fields = [
            *WeekSummarySerializer.Meta.fields,
            "job_title",
            "hourly_rate",
            "entries",
            "comments",
        ]


class RunningTimerSerializer(serializers.ModelSerializer):
    contract_id = serializers.UUIDField()
    job_title = serializers.CharField(source="contract.job.title")

    class Meta:
        model = Timer
        fields = ["contract_id", "job_title", "note", "started_at", "unlogged_since", "stops_at"]


class TimerStateSerializer(serializers.Serializer):
    timer = RunningTimerSerializer(allow_null=True)
    server_time = serializers.DateTimeField(help_text="Lets the app correct the device's clock.")


class TimesheetSerializer(TimerStateSerializer):
    current_week = WeekSummarySerializer(help_text="Its id is usable only once minutes > 0.")
    entries = WeekEntrySerializer(many=True, help_text="Of the current week.")
    unpaid_weeks = WeekSummarySerializer(many=True, help_text="Before the current week.")
    cap_minutes = serializers.IntegerField()
    remaining_minutes = serializers.IntegerField()
    reserved_amount = AmountField(help_text="The unpaid time, with the running timer.")
    unreserved_amount = AmountField(help_text="What ending the contract would refund.")
    top_up_amount = AmountField()
    last_payout_date = serializers.DateField(allow_null=True)
    earliest_entry_start = serializers.DateTimeField()
    allowed_actions = describe_actions(TimesheetAction.choices)
