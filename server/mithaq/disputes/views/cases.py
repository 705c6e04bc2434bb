from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from mithaq.accounts.request_user import get_user
from mithaq.audit.serializers import CaseDetailSerializer
from mithaq.audit.views import AgentView, render_case
from mithaq.chat.models import Message
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, read_idempotency_key, run_once
from mithaq.core.validation import validate_input
from mithaq.disputes import selectors, services
from mithaq.disputes.serializers.cases import CaseChatMessageSerializer, CaseFileSerializer
from mithaq.disputes.serializers.inputs import (
    DisputeAgentMessageSerializer,
    DisputeDecisionSerializer,
)
from mithaq.files.attachments import create_download_response, document_download
from mithaq.timesheets.selectors import set_viewer


class DisputeCaseBaseView(AgentView):
    def get_serializer_context(self) -> dict[str, Any]:
        files_path = f"/agent/cases/{self.kwargs.get('case_id')}/dispute/files"
        return {"request": self.request, "files_path": files_path}


class DisputeCaseView(DisputeCaseBaseView):
    @extend_schema(responses=CaseFileSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        case_file = services.access_case_file(agent=get_user(request), case_id=case_id)
        if case_file.week:
            set_viewer([case_file.week], get_user(request))
        return Response(CaseFileSerializer(case_file, context=self.get_serializer_context()).data)

    @extend_schema(
        request=DisputeDecisionSerializer,
        parameters=[IDEMPOTENCY_KEY_HEADER],
        responses=CaseDetailSerializer,
    )
    def post(self, request: Request, case_id: UUID) -> Response:
        agent = get_user(request)
        decision = validate_input(DisputeDecisionSerializer, request.data)
        run_once(
            read_idempotency_key(request),
            lambda: services.resolve_dispute(agent=agent, case_id=case_id, **decision).id,
        )
        return render_case(request, case_id)


class CaseMessageView(AgentView):
    @extend_schema(request=DisputeAgentMessageSerializer, responses={204: None})
    def post(self, request: Request, case_id: UUID) -> Response:
        data = validate_input(DisputeAgentMessageSerializer, request.data)
        services.add_agent_message(agent=get_user(request), case_id=case_id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CaseChatView(DisputeCaseBaseView, ListAPIView):
    serializer_class = CaseChatMessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        agent = get_user(self.request)
        dispute = services.access_dispute(agent=agent, case_id=self.kwargs["case_id"])
        return selectors.list_contract_messages(dispute)


class CaseAttachmentView(AgentView):
    @document_download
    def get(self, request: Request, case_id: UUID, file_id: UUID) -> FileResponse:
        dispute = services.access_dispute(agent=get_user(request), case_id=case_id)
        file = selectors.get_case_attachment(dispute=dispute, file_id=file_id)
        return create_download_response(request, file)
