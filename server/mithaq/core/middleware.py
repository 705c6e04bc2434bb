from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from mithaq.core.errors import BodyTooLargeError
from mithaq.core.views import render_error

Handler = Callable[[HttpRequest], HttpResponse]

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def limit_body_size(get_response: Handler) -> Handler:
    """Refuse an oversized body by its Content-Length, before any of it is read."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.content_type == "multipart/form-data":
            limit = settings.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
        else:
            limit = settings.MAX_JSON_BODY_BYTES
        if int(request.META.get("CONTENT_LENGTH") or 0) > limit:
            return render_error(BodyTooLargeError(limit_mb=limit // MEGABYTE))
        return get_response(request)

    return handle_request


def forbid_caching_by_default(get_response: Handler) -> Handler:
    """Without `no-store`, a phone's HTTP stack keeps a response on disk, even after sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if not response.has_header("Cache-Control"):
            response["Cache-Control"] = "no-store"
        return response

    return handle_request
