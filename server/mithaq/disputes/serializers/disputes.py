"""Replies. The context holds `request` and `files_path`, from which attachments download."""

from typing import Any

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.request_user import get_user
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.contracts.serializers import describe_actions
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.serialization import serialize_object
from mithaq.disputes.models import (
    Dispute,
    DisputeMessage,
    DisputeOutcome,
    DisputeReason,
    DisputeStatus,
)
from mithaq.disputes.rules import DisputeAction, get_dispute_actions
from mithaq.disputes.settlement import compute_settlement
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments


class DisputeRole(models.TextChoices):
    EMPLOYER = "employer"
    FREELANCER = "freelancer"
    AGENT = "agent"


class DisputeTermsSerializer(serializers.Serializer):
    """What opening a dispute would freeze."""

    job_title = serializers.CharField(source="contract.job.title")
    proposal_id = serializers.UUIDField(source="contract.proposal_id")
    currency = CurrencyField(source="contract.currency")
    milestone_title = serializers.CharField(allow_null=True)
    week_start = serializers.DateField(allow_null=True)
    amount = AmountField()
    reply_days = serializers.IntegerField()
    reasons = serializers.ListField(child=serializers.ChoiceField(DisputeReason.choices))
    can_open = serializers.BooleanField()


class DisputeSettlementSerializer(serializers.Serializer):
    outcome = serializers.ChoiceField(DisputeOutcome.choices)
    percent_to_freelancer = serializers.IntegerField()
    released_amount = AmountField(help_text="The freelancer's share before commission.")
    commission = AmountField()
    net_amount = AmountField()
    refunded_amount = AmountField()


class DisputeMessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    author_role = serializers.SerializerMethodField(help_text="An agent is never named.")
    text = serializers.CharField()
    files = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(serializers.ChoiceField(DisputeRole.choices))
    def get_author_role(self, message: DisputeMessage) -> DisputeRole:
        contract = message.dispute.contract
        party_roles = {
            contract.employer_id: DisputeRole.EMPLOYER,
            contract.freelancer_id: DisputeRole.FREELANCER,
        }
        return party_roles.get(message.author_id, DisputeRole.AGENT)

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_files(self, message: DisputeMessage) -> list[dict[str, Any]]:
        return serialize_attachments(message.files.all(), base_path=self.context["files_path"])


class DisputeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    contract_id = serializers.UUIDField()
    job_title = serializers.CharField(source="contract.job.title")
    employer = UserSummarySerializer(source="contract.employer")
    freelancer = UserSummarySerializer(source="contract.freelancer")
    respondent_id = serializers.UUIDField()
    milestone_id = serializers.UUIDField(allow_null=True)
    milestone_title = serializers.CharField(source="milestone.title", allow_null=True)
    week_start = serializers.DateField(source="week.start_date", allow_null=True)
    amount = AmountField()
    currency = CurrencyField(source="contract.currency")
    reason = serializers.ChoiceField(DisputeReason.choices)
    is_escalated = serializers.BooleanField()
    status = serializers.ChoiceField(DisputeStatus.choices)
    created_at = serializers.DateTimeField()
    reply_due_at = serializers.DateTimeField()
    replied_at = serializers.DateTimeField(allow_null=True)
    resolved_at = serializers.DateTimeField(allow_null=True)
    ruling = serializers.CharField(allow_blank=True)
    settlement = serializers.SerializerMethodField()
    messages = DisputeMessageSerializer(many=True)
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(DisputeSettlementSerializer(allow_null=True))
    def get_settlement(self, dispute: Dispute) -> dict[str, Any] | None:
        if dispute.percent_to_freelancer is None:
            return None
        settlement = compute_settlement(dispute, dispute.percent_to_freelancer)
        return serialize_object(DisputeSettlementSerializer, settlement)

    @extend_schema_field(describe_actions(DisputeAction.choices))
    def get_allowed_actions(self, dispute: Dispute) -> list[DisputeAction]:
        return get_dispute_actions(dispute, get_user(self.context["request"]).id)
