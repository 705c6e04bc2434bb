from uuid import UUID

from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.audit.serializers import CaseDetailSerializer
from mithaq.audit.views import AgentView, render_case
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download
from mithaq.moderation.selectors import get_reported_file
from mithaq.moderation.serializers import (
    ReportCaseSerializer,
    ReportDecisionSerializer,
    ReportInputSerializer,
)
from mithaq.moderation.services.reports import access_reported_item, decide_report, submit_report


class ReportView(APIView):
    @extend_schema(request=ReportInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        report = validate_input(ReportInputSerializer, request.data)
        submit_report(reporter=get_user(request), **report)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReportCaseView(AgentView):
    @extend_schema(responses=ReportCaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        item = access_reported_item(agent=get_user(request), case_id=case_id)
        return Response(ReportCaseSerializer(item, context={"case_id": case_id}).data)

    @extend_schema(request=ReportDecisionSerializer, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        decision = validate_input(ReportDecisionSerializer, request.data)
        decide_report(agent=get_user(request), case_id=case_id, **decision)
        return render_case(request, case_id)


class ReportedFileView(AgentView):
    @document_download
    def get(self, request: Request, case_id: UUID, file_id: UUID) -> FileResponse:
        item = access_reported_item(agent=get_user(request), case_id=case_id)
        file = get_reported_file(item=item, file_id=file_id)
        return create_download_response(request, file)
