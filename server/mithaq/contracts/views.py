"""Every action replies with the whole contract, as the caller now sees it."""

from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.contracts import selectors
from mithaq.contracts.input_serializers import (
    ContractListQuerySerializer,
    MilestoneReasonSerializer,
    ProposeDueDateSerializer,
    ProposeMilestoneSerializer,
    SubmitWorkSerializer,
)
from mithaq.contracts.models import Contract
from mithaq.contracts.serializers import ContractDetailSerializer, ContractSummarySerializer
from mithaq.contracts.services import amendments, delivery, settlement
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download


def create_contract_response(request: Request, contract_id: UUID) -> Response:
    contract = selectors.get_contract_detail(user=get_user(request), contract_id=contract_id)
    return Response(serialize_object(ContractDetailSerializer, contract))


@extend_schema(parameters=[ContractListQuerySerializer])
class ContractListView(SharedSerializerListView):
    serializer_class = ContractSummarySerializer

    def get_queryset(self) -> QuerySet[Contract]:
        query = validate_input(ContractListQuerySerializer, self.request.query_params)
        return selectors.list_contracts(
            user=get_user(self.request), role=query.get("role"), statuses=query.get("status", [])
        )


class ContractDetailView(APIView):
    @extend_schema(responses=ContractDetailSerializer)
    def get(self, request: Request, contract_id: UUID) -> Response:
        return create_contract_response(request, contract_id)


class EndContractView(APIView):
    @extend_schema(request=None, responses=ContractDetailSerializer)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_party_contract(user=user, contract_id=contract_id)
        settlement.end_contract(user=user, contract_id=contract.id)
        return create_contract_response(request, contract.id)


class ProposeMilestoneView(APIView):
    @extend_schema(request=ProposeMilestoneSerializer, responses=ContractDetailSerializer)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_party_contract(user=user, contract_id=contract_id)
        data = validate_input(ProposeMilestoneSerializer, request.data)
        amendments.propose_milestone(user=user, contract_id=contract.id, **data)
        return create_contract_response(request, contract.id)


class SubmissionFileView(APIView):
    @document_download
    def get(self, request: Request, submission_id: UUID, file_id: UUID) -> FileResponse:
        file = selectors.get_submission_file(
            user=get_user(request), submission_id=submission_id, file_id=file_id
        )
        return create_download_response(request, file)


class SubmitWorkView(APIView):
    @extend_schema(request=SubmitWorkSerializer, responses=ContractDetailSerializer)
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = selectors.get_party_milestone(user=user, milestone_id=milestone_id)
        data = validate_input(SubmitWorkSerializer, request.data)
        delivery.submit_work(user=user, milestone_id=milestone.id, **data)
        return create_contract_response(request, milestone.contract_id)


class RequestChangesView(APIView):
    @extend_schema(request=MilestoneReasonSerializer, responses=ContractDetailSerializer)
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = selectors.get_party_milestone(user=user, milestone_id=milestone_id)
        data = validate_input(MilestoneReasonSerializer, request.data)
        delivery.request_changes(user=user, milestone_id=milestone.id, **data)
        return create_contract_response(request, milestone.contract_id)


class ProposeDueDateView(APIView):
    @extend_schema(request=ProposeDueDateSerializer, responses=ContractDetailSerializer)
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = selectors.get_party_milestone(user=user, milestone_id=milestone_id)
        data = validate_input(ProposeDueDateSerializer, request.data)
        amendments.propose_due_date(user=user, milestone_id=milestone.id, **data)
        return create_contract_response(request, milestone.contract_id)


class RequestCancellationView(APIView):
    @extend_schema(request=MilestoneReasonSerializer, responses=ContractDetailSerializer)
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = selectors.get_party_milestone(user=user, milestone_id=milestone_id)
        data = validate_input(MilestoneReasonSerializer, request.data)
        amendments.request_cancellation(user=user, milestone_id=milestone.id, **data)
        return create_contract_response(request, milestone.contract_id)


class DropMilestoneView(APIView):
    @extend_schema(request=None, responses=ContractDetailSerializer)
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = selectors.get_party_milestone(user=user, milestone_id=milestone_id)
        settlement.drop_milestone(user=user, milestone_id=milestone.id)
        return create_contract_response(request, milestone.contract_id)


class AcceptAmendmentView(APIView):
    @extend_schema(request=None, responses=ContractDetailSerializer)
    def post(self, request: Request, amendment_id: UUID) -> Response:
        user = get_user(request)
        amendment = selectors.get_party_amendment(user=user, amendment_id=amendment_id)
        amendments.accept_amendment(user=user, amendment_id=amendment.id)
        return create_contract_response(request, amendment.contract_id)


class DeclineAmendmentView(APIView):
    @extend_schema(request=None, responses=ContractDetailSerializer)
    def post(self, request: Request, amendment_id: UUID) -> Response:
        user = get_user(request)
        amendment = selectors.get_party_amendment(user=user, amendment_id=amendment_id)
        amendments.decline_amendment(user=user, amendment_id=amendment.id)
        return create_contract_response(request, amendment.contract_id)


class RetractAmendmentView(APIView):
    @extend_schema(request=None, responses=ContractDetailSerializer)
    def post(self, request: Request, amendment_id: UUID) -> Response:
        user = get_user(request)
        amendment = selectors.get_party_amendment(user=user, amendment_id=amendment_id)
        amendments.retract_amendment(user=user, amendment_id=amendment.id)
        return create_contract_response(request, amendment.contract_id)
