from uuid import UUID

from django.db.models import QuerySet
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.audit.models import Case
from mithaq.audit.permissions import IsAgent
from mithaq.audit.selectors import get_case, list_open_cases, summarize_queues
from mithaq.audit.serializers import (
    CaseDetailSerializer,
    CaseQuerySerializer,
    CaseSerializer,
    QueueSummarySerializer,
)
from mithaq.audit.services import claim_case, unclaim_case
from mithaq.core.serialization import serialize_objects
from mithaq.core.validation import validate_input


# Overrides the Cache-Control header of `create_download_response`.
@method_decorator(never_cache, name="dispatch")
class AgentView(APIView):
    permission_classes = [IsAgent]


def render_case(request: Request, case_id: UUID) -> Response:
    case = get_case(agent=get_user(request), case_id=case_id)
    return Response(CaseDetailSerializer(case, context={"request": request}).data)


class QueueListView(AgentView):
    @extend_schema(responses=QueueSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(
            serialize_objects(QueueSummarySerializer, summarize_queues(get_user(request)))
        )


@extend_schema(parameters=[CaseQuerySerializer])
class CaseListView(AgentView, ListAPIView):
    serializer_class = CaseSerializer

    def get_queryset(self) -> QuerySet[Case]:
        query = validate_input(CaseQuerySerializer, self.request.query_params)
        return list_open_cases(agent=get_user(self.request), **query)


class CaseView(AgentView):
    @extend_schema(responses=CaseDetailSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        return render_case(request, case_id)


class CaseClaimView(AgentView):
    @extend_schema(request=None, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        claim_case(agent=get_user(request), case_id=case_id)
        return render_case(request, case_id)


class CaseUnclaimView(AgentView):
    @extend_schema(request=None, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        unclaim_case(agent=get_user(request), case_id=case_id)
        return render_case(request, case_id)
