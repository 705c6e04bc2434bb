"""What an app needs to link uploads to its objects, list them and serve them."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from mithaq.files.errors import UnknownFileError
from mithaq.files.models import StoredFile

document_download = extend_schema(
    parameters=[OpenApiParameter("variant", str, enum=["thumbnail"])],
    responses={(200, "*/*"): OpenApiTypes.BINARY},
)


class AttachmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    content_type = serializers.CharField()
    size = serializers.IntegerField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    url = serializers.CharField(help_text="Relative to the API's address.")
    thumbnail_url = serializers.CharField(allow_null=True)


def serialize_attachments(files: Iterable[StoredFile], *, base_path: str) -> list[dict[str, Any]]:
    """Describe `files` as AttachmentSerializer does. Each downloads from `base_path`/<file id>."""
    return [
        {
            "id": str(file.id),
            "name": file.name,
            "content_type": file.content_type,
            "size": file.size,
            "width": file.width,
            "height": file.height,
            "url": f"{base_path}/{file.id}",
            "thumbnail_url": f"{base_path}/{file.id}?variant=thumbnail" if file.thumbnail else None,
        }
        for file in sorted(files, key=lambda file: file.created_at)
    ]


def get_owned_files(*, owner_id: UUID, file_ids: Sequence[UUID]) -> list[StoredFile]:
    files = list(StoredFile.objects.filter(owner_id=owner_id, id__in=file_ids))
    if len(files) != len(set(file_ids)):
        raise UnknownFileError
    return files


def create_download_response(request: Request, file: StoredFile) -> FileResponse:
    """Serve `file` as a download, so that a browser never renders HTML or SVG from this origin."""
    is_thumbnail = request.query_params.get("variant") == "thumbnail" and bool(file.thumbnail)
    content = file.thumbnail if is_thumbnail else file.content
    response = FileResponse(
        content.open("rb"),
        as_attachment=True,
        filename=file.name,
        content_type="image/webp" if is_thumbnail else file.content_type,
    )
    response["Cache-Control"] = "private, max-age=86400"
    # A phone's HTTP cache must not answer the next account's request.
    response["Vary"] = "Authorization"
    response["Content-Security-Policy"] = "sandbox; default-src 'none'"
    return response
