from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.wallet.history import build_history, get_entry, list_balances, list_entries
from mithaq.wallet.serializers.history import (
    CurrencyQuerySerializer,
    StatementQuerySerializer,
    WalletEntryDetailSerializer,
    WalletEntrySerializer,
    WalletSerializer,
)
from mithaq.wallet.statement import stream_statement


class WalletView(APIView):
    @extend_schema(responses=WalletSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(WalletSerializer, {"balances": list_balances(get_user(request))})
        )


class WalletEntryListView(GenericAPIView):
    @extend_schema(parameters=[CurrencyQuerySerializer], responses=WalletEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(CurrencyQuerySerializer, request.query_params)
        entries = self.paginate_queryset(list_entries(user=get_user(request), **query)) or []
        results = serialize_objects(WalletEntrySerializer, build_history(entries))
        return self.get_paginated_response(results)


class WalletEntryView(APIView):
    @extend_schema(responses=WalletEntryDetailSerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        entry = get_entry(user=get_user(request), entry_id=entry_id)
        return Response(serialize_object(WalletEntryDetailSerializer, entry))


class StatementView(APIView):
    @extend_schema(
        parameters=[StatementQuerySerializer], responses={(200, "text/csv"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        query = validate_input(StatementQuerySerializer, request.query_params)
        file_name = f"mithaq-statement-{query['currency']}.csv"
        return StreamingHttpResponse(
            stream_statement(user=get_user(request), **query),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, file_name)},
        )
