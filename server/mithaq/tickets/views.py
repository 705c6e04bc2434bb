from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.audit.models import CaseQueue
from mithaq.audit.serializers import CaseDetailSerializer
from mithaq.audit.services import access_case
from mithaq.audit.views import AgentView, render_case
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, read_idempotency_key, run_once
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download
from mithaq.tickets import services
from mithaq.tickets.models import Ticket
from mithaq.tickets.selectors import (
    get_own_ticket,
    get_own_ticket_thread,
    get_ticket_file,
    list_tickets,
)
from mithaq.tickets.serializers import (
    TicketAnswerSerializer,
    TicketCaseSerializer,
    TicketInputSerializer,
    TicketReplySerializer,
    TicketSerializer,
    TicketSummarySerializer,
)


def render_ticket(
    request: Request, ticket_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    ticket = get_own_ticket_thread(user=get_user(request), ticket_id=ticket_id)
    context = {"files_path": f"/tickets/{ticket.id}/files"}
    return Response(TicketSerializer(ticket, context=context).data, status_code)


class TicketListView(ListAPIView):
    serializer_class = TicketSummarySerializer

    def get_queryset(self) -> QuerySet[Ticket]:
        return list_tickets(get_user(self.request))

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=TicketInputSerializer,
        responses={201: TicketSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(TicketInputSerializer, request.data)
        key = read_idempotency_key(request)
        ticket_id = run_once(key, lambda: services.open_ticket(user_id=key.user_id, **data).id)
        return render_ticket(request, ticket_id, status.HTTP_201_CREATED)


class TicketView(APIView):
    @extend_schema(responses=TicketSerializer)
    def get(self, request: Request, ticket_id: UUID) -> Response:
        return render_ticket(request, ticket_id)


class TicketReplyView(APIView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=TicketReplySerializer,
        responses=TicketSerializer,
    )
    def post(self, request: Request, ticket_id: UUID) -> Response:
        ticket = get_own_ticket(user=get_user(request), ticket_id=ticket_id)
        data = validate_input(TicketReplySerializer, request.data)
        key = read_idempotency_key(request)
        run_once(key, lambda: services.reply_to_ticket(ticket_id=ticket.id, **data).id)
        return render_ticket(request, ticket.id)


class TicketCloseView(APIView):
    @extend_schema(request=None, responses=TicketSerializer)
    def post(self, request: Request, ticket_id: UUID) -> Response:
        ticket = get_own_ticket(user=get_user(request), ticket_id=ticket_id)
        services.close_ticket(ticket_id=ticket.id)
        return render_ticket(request, ticket.id)


class TicketFileView(APIView):
    @document_download
    def get(self, request: Request, ticket_id: UUID, file_id: UUID) -> FileResponse:
        ticket = get_own_ticket(user=get_user(request), ticket_id=ticket_id)
        file = get_ticket_file(ticket_id=ticket.id, file_id=file_id)
        return create_download_response(request, file)


class TicketCaseView(AgentView):
    @extend_schema(responses=TicketCaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        ticket = services.access_ticket_thread(agent=get_user(request), case_id=case_id)
        context = {"files_path": f"/agent/cases/{case_id}/ticket/files"}
        return Response(TicketCaseSerializer(ticket, context=context).data)

    @extend_schema(request=TicketAnswerSerializer, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        answer = validate_input(TicketAnswerSerializer, request.data)
        services.answer_ticket(agent=get_user(request), case_id=case_id, **answer)
        return render_case(request, case_id)


class TicketCaseFileView(AgentView):
    @document_download
    def get(self, request: Request, case_id: UUID, file_id: UUID) -> FileResponse:
        case = access_case(agent=get_user(request), case_id=case_id, queue=CaseQueue.TICKET)
        file = get_ticket_file(ticket_id=case.subject_id, file_id=file_id)
        return create_download_response(request, file)
