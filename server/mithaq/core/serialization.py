from collections.abc import Iterable
from functools import cache
from typing import Any

from rest_framework.serializers import Serializer


@cache
def get_shared_serializer(
    serializer_class: type[Serializer], *, partial: bool = False
) -> Serializer:
    """DRF copies every field into each new serializer, which costs more than most queries.

    A serializer without a context keeps no state while it converts, so all requests can share it.
    """
    return serializer_class(partial=partial)


def serialize_object(serializer_class: type[Serializer], instance: Any) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).to_representation(instance)


def serialize_objects(
    serializer_class: type[Serializer], instances: Iterable[Any]
) -> list[dict[str, Any]]:
    return [serialize_object(serializer_class, instance) for instance in instances]
