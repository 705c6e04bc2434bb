from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.dashboard.earnings import list_earnings
from mithaq.dashboard.overview import get_overview
from mithaq.dashboard.serializers import (
    DashboardQuerySerializer,
    DashboardSerializer,
    MonthlyEarningsSerializer,
)


class DashboardView(APIView):
    @extend_schema(parameters=[DashboardQuerySerializer], responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(DashboardQuerySerializer, request.query_params)
        overview = get_overview(user=get_user(request), role=query["role"])
        return Response(serialize_object(DashboardSerializer, overview))


class EarningsView(APIView):
    @extend_schema(responses=MonthlyEarningsSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(
            serialize_objects(MonthlyEarningsSerializer, list_earnings(get_user(request)))
        )
