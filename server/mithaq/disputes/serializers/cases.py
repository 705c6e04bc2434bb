"""The agent's case file. Every attachment downloads through the case, from `files_path`."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.chat.models import Message
from mithaq.chat.serializers import MessageSerializer
from mithaq.contracts.models import Contract, Milestone, Submission
from mithaq.contracts.rules import MilestoneAction
from mithaq.contracts.serializers import MilestoneSerializer, SubmissionSerializer, describe_actions
from mithaq.core.serialization import serialize_objects
from mithaq.disputes.models import Dispute
from mithaq.disputes.serializers.disputes import DisputeSerializer, DisputeSettlementSerializer
from mithaq.disputes.settlement import compute_settlement
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments
from mithaq.timesheets.serializers import WeekDetailSerializer


class CaseSubmissionSerializer(SubmissionSerializer):
    @extend_schema_field(AttachmentSerializer(many=True))
    def get_files(self, submission: Submission) -> list[dict[str, Any]]:
        return serialize_attachments(submission.files.all(), base_path=self.context["files_path"])


class CaseMilestoneSerializer(MilestoneSerializer):
    submissions = CaseSubmissionSerializer(many=True)

    @extend_schema_field(describe_actions(MilestoneAction.choices))
    def get_allowed_actions(self, milestone: Milestone) -> list[MilestoneAction]:
        # An agent never handles a case of their own contract.
        return []


class CaseContractSerializer(serializers.ModelSerializer):
    job_description = serializers.CharField(source="job.description")
    cover_letter = serializers.CharField(source="proposal.cover_letter", allow_blank=True)
    milestones = CaseMilestoneSerializer(many=True)

    class Meta:
        model = Contract
        fields = [
            "started_at",
            "commission_rate",
            "hourly_rate",
            "weekly_limit_hours",
            "job_description",
            "cover_letter",
            "milestones",
        ]


class CaseFileSerializer(DisputeSerializer):
    contract = CaseContractSerializer()
    week = WeekDetailSerializer(allow_null=True)
    previews = serializers.SerializerMethodField(
        help_text="The settlement of every possible ruling, indexed by percent_to_freelancer."
    )

    @extend_schema_field(DisputeSettlementSerializer(many=True))
    def get_previews(self, dispute: Dispute) -> list[dict[str, Any]]:
        settlements = [compute_settlement(dispute, percent) for percent in range(101)]
        return serialize_objects(DisputeSettlementSerializer, settlements)


class CaseChatMessageSerializer(MessageSerializer):
    @extend_schema_field(AttachmentSerializer(allow_null=True))
    def get_attachment(self, message: Message) -> dict[str, Any] | None:
        if message.file is None:
            return None
        return serialize_attachments([message.file], base_path=self.context["files_path"])[0]
