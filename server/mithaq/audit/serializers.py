from datetime import datetime
from typing import Any

from django.db.models import F
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.request_user import get_user
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.audit.models import ApprovalOutcome, AuditAction, Case, CaseAction, CaseQueue
from mithaq.audit.selectors import (
    CaseWithActivity,
    get_allowed_actions,
    get_claim_expiry,
    get_pending_reply_deadline,
    list_subject_records,
)
from mithaq.core.serialization import serialize_objects

MAX_REASON_LENGTH = 500
MAX_HISTORY_LENGTH = 50


class QueueSummarySerializer(serializers.Serializer):
    queue = serializers.ChoiceField(CaseQueue.choices)
    open_count = serializers.IntegerField()
    claimed_count = serializers.IntegerField(help_text="The open cases that the caller holds.")


class CaseQuerySerializer(serializers.Serializer):
    queue = serializers.ChoiceField(CaseQueue.choices)


class CaseSerializer(serializers.Serializer):
    """What every agent may see of a case, before claiming it."""

    id = serializers.UUIDField()
    queue = serializers.ChoiceField(CaseQueue.choices)
    subject_id = serializers.UUIDField()
    requester = UserSummarySerializer()
    counterparty = UserSummarySerializer(allow_null=True)
    agent_name = serializers.CharField(source="agent.name", allow_null=True)
    created_at = serializers.DateTimeField()
    closed_at = serializers.DateTimeField(allow_null=True)
    outcome = serializers.CharField(allow_blank=True)
    reply_due_at = serializers.SerializerMethodField(
        help_text="Set only while the decision must wait for the counterparty's reply."
    )
    allowed_actions = serializers.SerializerMethodField()

    def get_reply_due_at(self, case: Case) -> datetime | None:
        return get_pending_reply_deadline(case)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(CaseAction.choices)))
    def get_allowed_actions(self, case: CaseWithActivity) -> list[CaseAction]:
        return get_allowed_actions(case=case, agent=get_user(self.context["request"]))


class AuditRecordSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(AuditAction.choices)
    actor_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class CaseDetailSerializer(CaseSerializer):
    claim_expires_at = serializers.SerializerMethodField(
        help_text="When another agent may take the case over, unless its holder acts first."
    )
    history = serializers.SerializerMethodField()

    def get_claim_expires_at(self, case: CaseWithActivity) -> datetime | None:
        return get_claim_expiry(case)

    @extend_schema_field(AuditRecordSerializer(many=True))
    def get_history(self, case: Case) -> list[dict[str, Any]]:
        records = list_subject_records(case).values(
            "id", "action", "created_at", actor_name=F("actor__name")
        )
        return serialize_objects(AuditRecordSerializer, records[:MAX_HISTORY_LENGTH])


class ApprovalDecisionSerializer(serializers.Serializer):
    outcome = serializers.ChoiceField(ApprovalOutcome.choices)
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["outcome"] == ApprovalOutcome.REJECTED and not attrs["reason"]:
            raise serializers.ValidationError(
                {"reason": "Outcome rejected requires a reason."}, code="required"
            )
        return attrs
