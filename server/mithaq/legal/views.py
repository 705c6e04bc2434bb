from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.legal.acceptance import accept_terms
from mithaq.legal.pages import build_page, load_texts
from mithaq.legal.serializers import (
    LegalPageQuerySerializer,
    LegalPageSerializer,
    TermsAcceptanceSerializer,
    TermsStatusSerializer,
)


class LegalPageView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(parameters=[LegalPageQuerySerializer], responses=LegalPageSerializer)
    def get(self, request: Request, slug: str) -> Response:
        query = validate_input(LegalPageQuerySerializer, request.query_params)
        return Response(serialize_object(LegalPageSerializer, build_page(slug=slug, **query)))


class TermsAcceptanceView(APIView):
    @extend_schema(responses=TermsStatusSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_object(TermsStatusSerializer, get_user(request)))

    @extend_schema(request=TermsAcceptanceSerializer, responses=TermsStatusSerializer)
    def post(self, request: Request) -> Response:
        values = validate_input(TermsAcceptanceSerializer, request.data)
        return Response(
            serialize_object(TermsStatusSerializer, accept_terms(user=get_user(request), **values))
        )


@require_safe
def render_web_page(request: HttpRequest, locale: str, slug: str) -> HttpResponse:
    page = build_page(slug=slug, locale=locale)
    context = {"page": page, "slug": slug, "locale": locale, "texts": load_texts(locale)}
    return render(request, "legal/page.html", context)
