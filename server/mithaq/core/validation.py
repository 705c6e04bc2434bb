from typing import Any

from rest_framework.serializers import Serializer


def validate_input(serializer_class: type[Serializer], data: Any, **options: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
