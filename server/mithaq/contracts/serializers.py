"""Replies. Each contract comes from `select_summaries`, and so carries its viewer."""

from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.contracts import rules
from mithaq.contracts.models import Amendment, Contract, Milestone, Submission
from mithaq.contracts.next_step import NextStepKind, get_next_step
from mithaq.contracts.summaries import get_contract_totals, get_contract_viewer_id
from mithaq.core.fields import AmountField
from mithaq.core.money import split_commission
from mithaq.core.serialization import serialize_object
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments


def describe_actions(choices: list[tuple[str, Any]]) -> serializers.ListField:
    return serializers.ListField(child=serializers.ChoiceField(choices))


class SubmissionSerializer(serializers.ModelSerializer):
    files = serializers.SerializerMethodField()

    class Meta:
        model = Submission
        fields = [
            "id",
            "created_at",
            "note",
            "links",
            "files",
            "change_reason",
            "changes_requested_at",
        ]

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_files(self, submission: Submission) -> list[dict[str, Any]]:
        base_path = f"/submissions/{submission.id}/files"
        return serialize_attachments(submission.files.all(), base_path=base_path)


class MilestoneEarningsSerializer(serializers.Serializer):
    net = AmountField()
    commission = AmountField()


class MilestoneSerializer(serializers.ModelSerializer):
    earnings = serializers.SerializerMethodField(
        help_text="Of released_amount once settled, and of amount before."
    )
    auto_release_at = serializers.DateTimeField(allow_null=True)
    submissions = SubmissionSerializer(many=True)
    allowed_actions = serializers.SerializerMethodField()

    class Meta:
        model = Milestone
        fields = [
            "id",
            "seq",
            "title",
            "amount",
            "earnings",
            "due_date",
            "status",
            "is_overdue",
            "is_frozen",
            "funded_at",
            "submitted_at",
            "approved_at",
            "auto_release_at",
            "settled_at",
            "is_auto_released",
            "released_amount",
            "refunded_amount",
            "dispute_id",
            "split_percent_to_freelancer",
            "submissions",
            "allowed_actions",
        ]

    @extend_schema_field(MilestoneEarningsSerializer)
    def get_earnings(self, milestone: Milestone) -> dict[str, Any]:
        gross = milestone.released_amount if milestone.settled_at else milestone.amount
        split = split_commission(gross, milestone.contract.commission_rate)
        return serialize_object(MilestoneEarningsSerializer, split)

    @extend_schema_field(describe_actions(rules.MilestoneAction.choices))
    def get_allowed_actions(self, milestone: Milestone) -> list[rules.MilestoneAction]:
        return rules.get_milestone_actions(milestone, get_contract_viewer_id(milestone.contract))


class AmendmentSerializer(serializers.ModelSerializer):
    milestone_id = serializers.UUIDField(allow_null=True)
    allowed_actions = serializers.SerializerMethodField()

    class Meta:
        model = Amendment
        fields = [
            "id",
            "kind",
            "milestone_id",
            "title",
            "amount",
            "due_date",
            "reason",
            "created_at",
            "allowed_actions",
        ]

    @extend_schema_field(describe_actions(rules.AmendmentAction.choices))
    def get_allowed_actions(self, amendment: Amendment) -> list[rules.AmendmentAction]:
        return rules.get_amendment_actions(amendment, get_contract_viewer_id(amendment.contract))


class ContractTotalsSerializer(serializers.Serializer):
    paid = AmountField()
    in_escrow = AmountField()
    remaining = AmountField()
    refunded = AmountField()


class ContractNextStepSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(NextStepKind.choices)
    is_action_required = serializers.BooleanField()
    milestone_id = serializers.UUIDField(allow_null=True)
    milestone_title = serializers.CharField()


class ContractSummarySerializer(serializers.ModelSerializer):
    job_id = serializers.UUIDField()
    title = serializers.CharField(source="job.title")
    role = serializers.SerializerMethodField(help_text="The viewer's side of the contract.")
    employer = UserSummarySerializer()
    freelancer = UserSummarySerializer()
    totals = serializers.SerializerMethodField()
    next_step = serializers.SerializerMethodField()

    class Meta:
        model = Contract
        fields = [
            "id",
            "job_id",
            "title",
            "type",
            "status",
            "role",
            "employer",
            "freelancer",
            "currency",
            "hourly_rate",
            "weekly_limit_hours",
            "totals",
            "next_step",
            "started_at",
            "ended_at",
        ]

    @extend_schema_field(serializers.ChoiceField(Role.choices))
    def get_role(self, contract: Contract) -> Role:
        is_employer = contract.employer_id == get_contract_viewer_id(contract)
        return Role.EMPLOYER if is_employer else Role.FREELANCER

    @extend_schema_field(ContractTotalsSerializer)
    def get_totals(self, contract: Contract) -> dict[str, Any]:
        return serialize_object(ContractTotalsSerializer, get_contract_totals(contract))

    @extend_schema_field(ContractNextStepSerializer(allow_null=True))
    def get_next_step(self, contract: Contract) -> dict[str, Any] | None:
        next_step = get_next_step(contract, get_contract_viewer_id(contract))
        return serialize_object(ContractNextStepSerializer, next_step) if next_step else None


class ContractDetailSerializer(ContractSummarySerializer):
    proposal_id = serializers.UUIDField()
    milestones = MilestoneSerializer(many=True)
    amendments = AmendmentSerializer(many=True, help_text="The open ones.")
    auto_release_days = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()

    class Meta(ContractSummarySerializer.Meta):
        fields = [
            *ContractSummarySerializer.Meta.fields,
            "proposal_id",
            "commission_rate",
            "milestones",
            "amendments",
            "auto_release_days",
            "allowed_actions",
        ]

    def get_auto_release_days(self, contract: Contract) -> int:
        return settings.AUTO_RELEASE_PERIOD.days

    @extend_schema_field(describe_actions(rules.ContractAction.choices))
    def get_allowed_actions(self, contract: Contract) -> list[rules.ContractAction]:
        return rules.get_contract_actions(contract, get_contract_viewer_id(contract))
