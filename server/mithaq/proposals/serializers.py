from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.fields import AmountField, BoundedListField, CurrencyField, TypedIntegerField
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.jobs.models import BudgetType, JobStatus
from mithaq.profiles.summaries import EmployerSummarySerializer, FreelancerSummarySerializer
from mithaq.proposals.actions import ProposalAction, get_allowed_actions
from mithaq.proposals.details import get_milestone_terms, get_proposal_viewer_id
from mithaq.proposals.earnings import compute_proposal_earnings
from mithaq.proposals.models import (
    MAX_COVER_LETTER_LENGTH,
    MAX_INVITATION_MESSAGE_LENGTH,
    MAX_MILESTONE_TITLE_LENGTH,
    Proposal,
    ProposalDeclineReason,
    ProposalStatus,
)
from mithaq.proposals.selectors import ProposalGroup, ProposalSort
from mithaq.proposals.terms import check_milestone_count


class ProposalMilestoneSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=MAX_MILESTONE_TITLE_LENGTH)
    amount = AmountField()
    due_date = serializers.DateField()


class MilestoneListSerializer(serializers.ListSerializer):
    def to_internal_value(self, data: Any) -> Any:
        """Refuse too many milestones before any of them is validated."""
        if isinstance(data, list):
            check_milestone_count(len(data))
        return super().to_internal_value(data)


class HourlyTermsSerializer(serializers.Serializer):
    hourly_rate = AmountField(allow_null=True, default=None)
    weekly_limit_hours = TypedIntegerField(
        min_value=1, max_value=settings.MAX_WEEKLY_LIMIT_HOURS, allow_null=True, default=None
    )


class ProposalTermsSerializer(HourlyTermsSerializer):
    cover_letter = serializers.CharField(max_length=MAX_COVER_LETTER_LENGTH)
    milestones = MilestoneListSerializer(child=ProposalMilestoneSerializer(), default=list)


class EarningsPreviewSerializer(HourlyTermsSerializer):
    milestone_amounts = BoundedListField(
        child=AmountField(), max_length=settings.MAX_MILESTONES_PER_CONTRACT, default=list
    )
    proposal_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="The proposal being edited, whose rate applies."
    )


class SentProposalsQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(choices=ProposalStatus.choices, required=False)


class JobProposalsQuerySerializer(serializers.Serializer):
    sort = serializers.ChoiceField(choices=ProposalSort.choices, default=ProposalSort.NEWEST)
    group = serializers.ChoiceField(choices=ProposalGroup.choices, default=ProposalGroup.ACTIVE)


class ProposalEarningsSerializer(serializers.Serializer):
    """The whole of a fixed proposal, or one full week of an hourly one."""

    gross = AmountField()
    commission = AmountField()
    net = AmountField()
    commission_rate = serializers.DecimalField(max_digits=5, decimal_places=4)


class ProposalJobSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    status = serializers.ChoiceField(choices=JobStatus.choices)
    budget_type = serializers.ChoiceField(choices=BudgetType.choices)
    budget_min = AmountField()
    budget_max = AmountField()
    currency = CurrencyField()
    employer = EmployerSummarySerializer()


class ProposalSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job = ProposalJobSerializer()
    freelancer = FreelancerSummarySerializer()
    status = serializers.ChoiceField(choices=ProposalStatus.choices)
    decline_reason = serializers.SerializerMethodField()
    version = serializers.IntegerField()
    cover_letter = serializers.CharField()
    currency = CurrencyField(source="job.currency")
    price = AmountField(help_text="Equals amount or hourly_rate, whichever is set.")
    amount = AmountField(allow_null=True)
    hourly_rate = AmountField(allow_null=True)
    weekly_limit_hours = serializers.IntegerField(allow_null=True)
    milestones = serializers.SerializerMethodField()
    earnings = serializers.SerializerMethodField()
    is_shortlisted = serializers.BooleanField()
    is_invited = serializers.BooleanField()
    is_author = serializers.SerializerMethodField()
    contract_id = serializers.UUIDField(source="hired_contract_id", allow_null=True)
    allowed_actions = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(
        serializers.ChoiceField(choices=ProposalDeclineReason.choices, allow_null=True)
    )
    def get_decline_reason(self, proposal: Proposal) -> str | None:
        return proposal.decline_reason or None

    @extend_schema_field(ProposalMilestoneSerializer(many=True))
    def get_milestones(self, proposal: Proposal) -> list[dict[str, Any]]:
        return serialize_objects(ProposalMilestoneSerializer, get_milestone_terms(proposal))

    @extend_schema_field(ProposalEarningsSerializer)
    def get_earnings(self, proposal: Proposal) -> dict[str, Any]:
        return serialize_object(ProposalEarningsSerializer, compute_proposal_earnings(proposal))

    def get_is_author(self, proposal: Proposal) -> bool:
        return proposal.freelancer_id == get_proposal_viewer_id(proposal)

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(choices=ProposalAction.choices))
    )
    def get_allowed_actions(self, proposal: Proposal) -> list[ProposalAction]:
        return get_allowed_actions(proposal, get_proposal_viewer_id(proposal))


class JobProposalsSummarySerializer(serializers.Serializer):
    job = ProposalJobSerializer()
    active_count = serializers.IntegerField()
    shortlisted_count = serializers.IntegerField()
    declined_count = serializers.IntegerField()
    average_price = AmountField(allow_null=True, help_text="Over the active proposals.")


class ProposalEligibilitySerializer(serializers.Serializer):
    job = ProposalJobSerializer()
    refusal_code = serializers.CharField(
        allow_null=True, help_text="The ErrorCode that sending a proposal would get."
    )
    refusal_params = serializers.DictField()
    proposal_id = serializers.UUIDField(allow_null=True, help_text="The caller's own proposal.")


class InvitationInputSerializer(serializers.Serializer):
    job_id = serializers.UUIDField()
    freelancer_id = serializers.UUIDField()
    message = serializers.CharField(
        max_length=MAX_INVITATION_MESSAGE_LENGTH, allow_blank=True, default=""
    )


class InvitationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job = ProposalJobSerializer()
    message = serializers.CharField(allow_blank=True)
    created_at = serializers.DateTimeField()


class InvitableJobsQuerySerializer(serializers.Serializer):
    freelancer_id = serializers.UUIDField()


class InvitableJobSerializer(ProposalJobSerializer):
    is_invited = serializers.BooleanField()
    has_proposed = serializers.BooleanField()
