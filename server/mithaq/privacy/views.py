from django.conf import settings
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.models import User
from mithaq.accounts.rate_limits import consume_rate_limit
from mithaq.accounts.request_user import get_user
from mithaq.accounts.serializers import IdentityConfirmationSerializer
from mithaq.accounts.services.identity import confirm_identity
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.privacy.export.document import stream_export
from mithaq.privacy.selectors import get_deletion_status
from mithaq.privacy.serializers import DeletionStatusSerializer
from mithaq.privacy.services import cancel_deletion, request_deletion


def create_status_response(user: User) -> Response:
    return Response(serialize_object(DeletionStatusSerializer, get_deletion_status(user)))


class DeletionView(APIView):
    @extend_schema(responses=DeletionStatusSerializer)
    def get(self, request: Request) -> Response:
        return create_status_response(get_user(request))

    @extend_schema(request=IdentityConfirmationSerializer, responses=DeletionStatusSerializer)
    def post(self, request: Request) -> Response:
        user = get_user(request)
        confirm_identity(user=user, **validate_input(IdentityConfirmationSerializer, request.data))
        return create_status_response(request_deletion(user_id=user.id))

    @extend_schema(responses={200: DeletionStatusSerializer})
    def delete(self, request: Request) -> Response:
        return create_status_response(cancel_deletion(user_id=get_user(request).id))


class ExportView(APIView):
    @extend_schema(responses={(200, "application/json"): OpenApiTypes.OBJECT})
    def get(self, request: Request) -> StreamingHttpResponse:
        user = get_user(request)
        consume_rate_limit(key=f"export:{user.id}", limits=settings.EXPORT_LIMITS_PER_USER)
        return StreamingHttpResponse(
            stream_export(user.id),
            content_type="application/json",
            headers={"Content-Disposition": content_disposition_header(True, "mithaq-data.json")},
        )
