from typing import Any

from django.core import signing
from django.db.models import Q
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from mithaq.core.errors import InvalidCursorError
from mithaq.core.validation import validate_input

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)


def build_after_filter(ordering: list[str], position: list[Any]) -> Q:
    """Match the rows that sort after `position`, in a form that an index can seek to."""
    name = ordering[0].removeprefix("-")
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    strictly_after = Q(**{f"{name}__{lookup}": position[0]})
    if len(ordering) == 1:
        return strictly_after
    at_or_after = Q(**{f"{name}__{lookup}e": position[0]})
    return at_or_after & (strictly_after | build_after_filter(ordering[1:], position[1:]))


def get_ordering(queryset: Any) -> list[str]:
    return [str(term) for term in queryset.query.order_by]


def get_position(row: Any, ordering: list[str]) -> list[str]:
    values = row if isinstance(row, dict) else vars(row)
    return [str(values[term.removeprefix("-")]) for term in ordering]


class KeysetPagination(BasePagination):
    """Pages by the queryset's own `order_by`, so a deep page costs what the first one does.

    The ordering names non-null columns or annotations and ends with a unique one.
    DRF's CursorPagination seeks on one column only, and falls back to offsets on ties.
    """

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list:
        query = validate_input(PageQuerySerializer, request.query_params)
        page_size = query.get("page_size", DEFAULT_PAGE_SIZE)
        ordering = get_ordering(queryset)
        signer = signing.Signer(salt=f"cursor:{request.path}:{','.join(ordering)}")
        position = []
        if "cursor" in query:
            try:
                position = signer.unsign_object(query["cursor"])
            except signing.BadSignature as error:
                raise InvalidCursorError from error

        rows = self.fetch_page(queryset, position, page_size + 1)
        if len(rows) > page_size:
            cursor = signer.sign_object(get_position(rows[page_size - 1], ordering))
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", cursor)
        return rows[:page_size]

    def fetch_page(self, queryset: Any, position: list[str], row_count: int) -> list:
        """`position` is empty for the first page."""
        after_cursor = build_after_filter(get_ordering(queryset), position) if position else Q()
        return self.fetch_rows(queryset, after_cursor, row_count)

    def fetch_rows(self, queryset: Any, after_cursor: Q, row_count: int) -> list:
        rows = queryset.filter(after_cursor) if after_cursor else queryset
        return list(rows[:row_count])

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"next": self.next_url, "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"next": {"type": "string", "nullable": True}, "results": schema},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        page_size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "required": False, "schema": page_size_schema},
        ]
