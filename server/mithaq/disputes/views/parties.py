from typing import Any
from uuid import UUID

from django.conf import settings
from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.contracts.models import Contract
from mithaq.contracts.rules import MilestoneAction, get_milestone_actions
from mithaq.contracts.selectors import get_party_milestone
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.disputes import selectors, services
from mithaq.disputes.rules import get_suggested_reasons
from mithaq.disputes.serializers.disputes import DisputeSerializer, DisputeTermsSerializer
from mithaq.disputes.serializers.inputs import DisputeStatementSerializer, OpenDisputeSerializer
from mithaq.files.attachments import create_download_response, document_download
from mithaq.timesheets.rules import WeekAction, get_week_actions
from mithaq.timesheets.selectors import get_party_week


def render_dispute(
    request: Request, dispute_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    context = {"request": request, "files_path": f"/disputes/{dispute_id}/files"}
    dispute = selectors.get_party_dispute_detail(user=get_user(request), dispute_id=dispute_id)
    return Response(DisputeSerializer(dispute, context=context).data, status_code)


def render_terms(request: Request, contract: Contract, **subject: Any) -> Response:
    terms = {
        "contract": contract,
        "reply_days": settings.DISPUTE_REPLY_PERIOD.days,
        "reasons": get_suggested_reasons(contract, get_user(request).id),
        **subject,
    }
    return Response(serialize_object(DisputeTermsSerializer, terms))


class MilestoneDisputeView(APIView):
    @extend_schema(responses=DisputeTermsSerializer)
    def get(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = get_party_milestone(user=user, milestone_id=milestone_id)
        return render_terms(
            request,
            milestone.contract,
            milestone_title=milestone.title,
            amount=milestone.amount,
            can_open=MilestoneAction.DISPUTE in get_milestone_actions(milestone, user.id),
        )

    @extend_schema(request=OpenDisputeSerializer, responses={201: DisputeSerializer})
    def post(self, request: Request, milestone_id: UUID) -> Response:
        user = get_user(request)
        milestone = get_party_milestone(user=user, milestone_id=milestone_id)
        data = validate_input(OpenDisputeSerializer, request.data)
        dispute = services.open_milestone_dispute(user=user, milestone_id=milestone.id, **data)
        return render_dispute(request, dispute.id, status.HTTP_201_CREATED)


class WeekDisputeView(APIView):
    @extend_schema(responses=DisputeTermsSerializer)
    def get(self, request: Request, week_id: UUID) -> Response:
        user = get_user(request)
        week = get_party_week(user=user, week_id=week_id)
        return render_terms(
            request,
            week.contract,
            week_start=week.start_date,
            amount=week.amount,
            can_open=WeekAction.DISPUTE in get_week_actions(week, user.id),
        )

    @extend_schema(request=OpenDisputeSerializer, responses={201: DisputeSerializer})
    def post(self, request: Request, week_id: UUID) -> Response:
        user = get_user(request)
        week = get_party_week(user=user, week_id=week_id)
        data = validate_input(OpenDisputeSerializer, request.data)
        dispute = services.open_week_dispute(user=user, week_id=week.id, **data)
        return render_dispute(request, dispute.id, status.HTTP_201_CREATED)


class DisputeView(APIView):
    @extend_schema(responses=DisputeSerializer)
    def get(self, request: Request, dispute_id: UUID) -> Response:
        return render_dispute(request, dispute_id)


class StatementView(APIView):
    @extend_schema(request=DisputeStatementSerializer, responses=DisputeSerializer)
    def post(self, request: Request, dispute_id: UUID) -> Response:
        user = get_user(request)
        dispute = selectors.get_party_dispute(user=user, dispute_id=dispute_id)
        data = validate_input(DisputeStatementSerializer, request.data)
        services.add_statement(user=user, dispute_id=dispute.id, **data)
        return render_dispute(request, dispute.id)


class EvidenceFileView(APIView):
    @document_download
    def get(self, request: Request, dispute_id: UUID, file_id: UUID) -> FileResponse:
        dispute = selectors.get_party_dispute(user=get_user(request), dispute_id=dispute_id)
        file = selectors.get_evidence_file(dispute=dispute, file_id=file_id)
        return create_download_response(request, file)
