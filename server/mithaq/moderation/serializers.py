from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.audit.serializers import MAX_REASON_LENGTH
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments
from mithaq.moderation.models import (
    MAX_NOTE_LENGTH,
    Report,
    ReportedItem,
    ReportedKind,
    ReportOutcome,
    ReportReason,
    Sanction,
    SanctionReversal,
)
from mithaq.moderation.selectors import get_allowed_reversals, list_sanctions

MAX_LISTED_REPORTS = 50


class ReportInputSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(ReportedKind.choices)
    object_id = serializers.UUIDField(help_text="For a profile, the user's id.")
    reason = serializers.ChoiceField(ReportReason.choices)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class CaseReportSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    reporter = UserSummarySerializer()
    reason = serializers.ChoiceField(ReportReason.choices)
    note = serializers.CharField(allow_blank=True)
    title = serializers.CharField()
    text = serializers.CharField(allow_blank=True)
    attachments = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_attachments(self, report: Report) -> list[dict[str, Any]]:
        base_path = f"/agent/cases/{self.context['case_id']}/report/files"
        return serialize_attachments(report.files.all(), base_path=base_path)


class ReportCaseSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(ReportedKind.choices)
    report_count = serializers.IntegerField(source="reports.count")
    reports = serializers.SerializerMethodField()
    earlier_sanction_count = serializers.SerializerMethodField()

    @extend_schema_field(CaseReportSerializer(many=True))
    def get_reports(self, item: ReportedItem) -> Any:
        reports = item.reports.select_related("reporter").prefetch_related("files")
        listed_reports = reports[:MAX_LISTED_REPORTS]
        return CaseReportSerializer(listed_reports, many=True, context=self.context).data

    def get_earlier_sanction_count(self, item: ReportedItem) -> int:
        return list_sanctions(user_id=item.owner_id).filter(content_restored_at=None).count()


class ReportDecisionSerializer(serializers.Serializer):
    outcome = serializers.ChoiceField(ReportOutcome.choices)
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["outcome"] != ReportOutcome.DISMISSED and not attrs["reason"]:
            raise serializers.ValidationError(
                {"reason": f"Outcome {attrs['outcome']} requires a reason."}, code="required"
            )
        return attrs


class SanctionSerializer(serializers.Serializer):
    """The sanctioned user reads this, so it holds nothing about a reporter or an agent."""

    id = serializers.UUIDField()
    item_id = serializers.UUIDField()
    kind = serializers.ChoiceField(ReportedKind.choices, source="item.kind")
    title = serializers.CharField(source="first_report.title")
    text = serializers.CharField(source="first_report.text", allow_blank=True)
    reason = serializers.CharField()
    includes_suspension = serializers.BooleanField()
    content_restored_at = serializers.DateTimeField(allow_null=True)
    suspension_lifted_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    appeal_ticket_id = serializers.UUIDField(allow_null=True, help_text="The latest appeal.")
    reversals = serializers.SerializerMethodField(help_text="What an appeal can still reverse.")

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(SanctionReversal.choices))
    )
    def get_reversals(self, sanction: Sanction) -> list[SanctionReversal]:
        return get_allowed_reversals(sanction)


class ReversalInputSerializer(serializers.Serializer):
    action = serializers.ChoiceField(SanctionReversal.choices)


class BlockSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    user = UserSummarySerializer(source="blocked")
    created_at = serializers.DateTimeField()


class BlockStateSerializer(serializers.Serializer):
    is_blocked = serializers.BooleanField()
    has_running_contract = serializers.BooleanField()
