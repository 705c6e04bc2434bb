from django.core.cache import cache
from django.db import OperationalError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from drf_standardized_errors.types import ExceptionHandlerContext
from redis import RedisError
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, NotFound
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.core.error_format import ErrorFormatter


def render_error(error: APIException) -> JsonResponse:
    """Build the API's error reply outside a DRF view."""
    context: ExceptionHandlerContext = {
        "view": APIView(),
        "args": (),
        "kwargs": {},
        "request": None,
    }
    body = ErrorFormatter(error, context, error).run()
    return JsonResponse(body, status=error.status_code)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(NotFound())


class HealthSerializer(serializers.Serializer):
    is_healthy = serializers.BooleanField()


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
            cache.get("health")
        except (OperationalError, RedisError):
            return Response({"is_healthy": False}, status.HTTP_503_SERVICE_UNAVAILABLE)
        return Response({"is_healthy": True})
