from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.validation import validate_input
from mithaq.files.attachments import (
    AttachmentSerializer,
    create_download_response,
    document_download,
    serialize_attachments,
)
from mithaq.files.models import StoredFile
from mithaq.files.serializers import UploadSerializer
from mithaq.files.services import store_file


class UploadThrottle(UserRateThrottle):
    scope = "upload"
    rate = "200/hour"


class UploadView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [UploadThrottle]

    @extend_schema(request=UploadSerializer, responses={201: AttachmentSerializer})
    def post(self, request: Request) -> Response:
        upload = validate_input(UploadSerializer, request.data)
        file = store_file(
            owner_id=get_user(request).id,
            name=upload.get("name", upload["file"].name),
            source=upload["file"],
        )
        [attachment] = serialize_attachments([file], base_path="/files")
        return Response(attachment, status.HTTP_201_CREATED)


class OwnFileView(APIView):
    @document_download
    def get(self, request: Request, file_id: UUID) -> FileResponse:
        file = get_object_or_404(StoredFile, id=file_id, owner=get_user(request))
        return create_download_response(request, file)
