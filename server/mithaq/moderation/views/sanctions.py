from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.audit.views import AgentView
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.moderation.models import Sanction
from mithaq.moderation.selectors import list_sanctions
from mithaq.moderation.serializers import ReversalInputSerializer, SanctionSerializer
from mithaq.moderation.services.sanctions import access_appealable_sanctions, reverse_sanction


class SanctionListView(ListAPIView):
    serializer_class = SanctionSerializer

    def get_queryset(self) -> QuerySet[Sanction]:
        return list_sanctions(user_id=get_user(self.request).id)


class SanctionView(APIView):
    @extend_schema(responses=SanctionSerializer)
    def get(self, request: Request, sanction_id: UUID) -> Response:
        sanction = get_object_or_404(list_sanctions(user_id=get_user(request).id), id=sanction_id)
        return Response(serialize_object(SanctionSerializer, sanction))


class CaseSanctionListView(AgentView):
    @extend_schema(responses=SanctionSerializer(many=True))
    def get(self, request: Request, case_id: UUID) -> Response:
        sanctions = access_appealable_sanctions(agent=get_user(request), case_id=case_id)
        return Response(serialize_objects(SanctionSerializer, sanctions))


class SanctionReversalView(AgentView):
    @extend_schema(request=ReversalInputSerializer, responses=SanctionSerializer)
    def post(self, request: Request, case_id: UUID, sanction_id: UUID) -> Response:
        reversal = validate_input(ReversalInputSerializer, request.data)
        sanction = reverse_sanction(
            agent=get_user(request), case_id=case_id, sanction_id=sanction_id, **reversal
        )
        return Response(serialize_object(SanctionSerializer, sanction))
