from typing import Any

from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from mithaq.core.serialization import serialize_objects


# For a serializer that needs no context. A docstring would describe every subclass in openapi.yaml.
class SharedSerializerListView(ListAPIView):
    serializer_class: type[Serializer]

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        page = self.paginate_queryset(self.get_queryset()) or []
        return self.get_paginated_response(serialize_objects(self.serializer_class, page))
