from copy import deepcopy
from typing import Any

from rest_framework.serializers import Serializer


def validate_input(serializer_class: type[Serializer], data: Any, **options: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class QuerySerializer(Serializer):
    """Optional query parameters. The view supplies the default of an absent one.

    DRF copies every declared field for each request, which costs a list more than its SQL does.
    This class copies only the fields that the request names.
    """

    def get_fields(self) -> dict[str, Any]:
        if not hasattr(self, "initial_data"):
            return super().get_fields()
        return {
            name: deepcopy(field)
            for name, field in self._declared_fields.items()
            if name in self.initial_data
        }
