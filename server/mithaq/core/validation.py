from typing import Any

from rest_framework.serializers import Serializer

from mithaq.core.serialization import get_shared_serializer


def validate_input(
    serializer_class: type[Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    return dict(get_shared_serializer(serializer_class, partial=partial).run_validation(data))
