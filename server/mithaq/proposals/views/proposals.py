from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.proposals import selectors, serializers
from mithaq.proposals.earnings import compute_earnings
from mithaq.proposals.eligibility import get_eligibility
from mithaq.proposals.models import Proposal
from mithaq.proposals.serializers import ProposalSerializer, ProposalTermsSerializer
from mithaq.proposals.services import decisions, submission
from mithaq.proposals.terms import MilestoneTerms, ProposalTerms

document_action = extend_schema(request=None, responses=ProposalSerializer)


def get_visible_proposal(request: Request, proposal_id: UUID) -> Proposal:
    return selectors.get_party_proposal(user=get_user(request), proposal_id=proposal_id)


def create_proposal_response(
    request: Request, proposal_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    proposal = selectors.get_proposal_detail(user=get_user(request), proposal_id=proposal_id)
    return Response(serialize_object(ProposalSerializer, proposal), status_code)


def parse_terms(request: Request) -> ProposalTerms:
    data = validate_input(ProposalTermsSerializer, request.data)
    milestones = [MilestoneTerms(**milestone) for milestone in data.pop("milestones")]
    return ProposalTerms(milestones=milestones, **data)


@extend_schema_view(get=extend_schema(parameters=[serializers.JobProposalsQuerySerializer]))
class JobProposalListView(SharedSerializerListView):
    serializer_class = ProposalSerializer

    def get_queryset(self) -> QuerySet[Proposal]:
        job = get_object_or_404(get_user(self.request).jobs.all(), id=self.kwargs["job_id"])
        query = validate_input(serializers.JobProposalsQuerySerializer, self.request.query_params)
        return selectors.select_job_proposals(job=job, **query)

    @extend_schema(request=ProposalTermsSerializer, responses={201: ProposalSerializer})
    def post(self, request: Request, job_id: UUID) -> Response:
        job = get_object_or_404(selectors.select_published_jobs(get_user(request)), id=job_id)
        proposal = submission.submit_proposal(
            job_id=job.id, freelancer=get_user(request), terms=parse_terms(request)
        )
        return create_proposal_response(request, proposal.id, status.HTTP_201_CREATED)


class JobProposalsSummaryView(APIView):
    @extend_schema(responses=serializers.JobProposalsSummarySerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        job = get_object_or_404(
            selectors.select_job_summaries(get_user(request)),
            id=job_id,
            employer=get_user(request),
        )
        summary = selectors.summarize_job_proposals(job)
        return Response(serialize_object(serializers.JobProposalsSummarySerializer, summary))


class ProposalEligibilityView(APIView):
    @extend_schema(responses=serializers.ProposalEligibilitySerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        job = get_object_or_404(selectors.select_job_summaries(get_user(request)), id=job_id)
        eligibility = get_eligibility(job=job, freelancer=get_user(request))
        return Response(serialize_object(serializers.ProposalEligibilitySerializer, eligibility))


@extend_schema_view(get=extend_schema(parameters=[serializers.SentProposalsQuerySerializer]))
class SentProposalListView(SharedSerializerListView):
    serializer_class = ProposalSerializer

    def get_queryset(self) -> QuerySet[Proposal]:
        query = validate_input(serializers.SentProposalsQuerySerializer, self.request.query_params)
        return selectors.select_sent_proposals(
            freelancer=get_user(self.request), status=query.get("status")
        )


class EarningsPreviewView(APIView):
    @extend_schema(
        request=serializers.EarningsPreviewSerializer,
        responses=serializers.ProposalEarningsSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EarningsPreviewSerializer, request.data)
        commission_rate = settings.COMMISSION_RATE
        if proposal_id := data.pop("proposal_id"):
            commission_rate = get_visible_proposal(request, proposal_id).commission_rate
        earnings = compute_earnings(commission_rate=commission_rate, **data)
        return Response(serialize_object(serializers.ProposalEarningsSerializer, earnings))


class ProposalDetailView(APIView):
    @extend_schema(responses=ProposalSerializer)
    def get(self, request: Request, proposal_id: UUID) -> Response:
        return create_proposal_response(request, proposal_id)

    @extend_schema(request=ProposalTermsSerializer, responses=ProposalSerializer)
    def put(self, request: Request, proposal_id: UUID) -> Response:
        proposal = get_visible_proposal(request, proposal_id)
        submission.edit_proposal(
            proposal_id=proposal.id, user=get_user(request), terms=parse_terms(request)
        )
        return create_proposal_response(request, proposal.id)


class ProposalWithdrawView(APIView):
    @document_action
    def post(self, request: Request, proposal_id: UUID) -> Response:
        proposal = get_visible_proposal(request, proposal_id)
        submission.withdraw_proposal(proposal_id=proposal.id, user=get_user(request))
        return create_proposal_response(request, proposal.id)


class ProposalDeclineView(APIView):
    @document_action
    def post(self, request: Request, proposal_id: UUID) -> Response:
        proposal = get_visible_proposal(request, proposal_id)
        decisions.decline_proposal(proposal_id=proposal.id, user=get_user(request))
        return create_proposal_response(request, proposal.id)


class ProposalShortlistView(APIView):
    is_shortlisted = True

    @document_action
    def post(self, request: Request, proposal_id: UUID) -> Response:
        proposal = get_visible_proposal(request, proposal_id)
        decisions.set_proposal_shortlisted(
            proposal_id=proposal.id, user=get_user(request), is_shortlisted=self.is_shortlisted
        )
        return create_proposal_response(request, proposal.id)
