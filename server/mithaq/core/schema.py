"""Additions to the generated OpenAPI schema."""

from collections.abc import Iterator
from typing import Any

from django.db import models
from django.utils.module_loading import autodiscover_modules
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.settings import spectacular_settings
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers

from mithaq.core.errors import DomainError

# The codes of DRF's own exceptions and field validators.
FRAMEWORK_ERROR_CODES = (
    "authentication_failed",
    "blank",
    "empty",
    "error",
    "invalid",
    "invalid_choice",
    "max_length",
    "max_value",
    "min_length",
    "min_value",
    "not_authenticated",
    "not_found",
    "null",
    "permission_denied",
    "required",
    "throttled",
    "token_not_valid",
)


def walk_subclasses(base_class: type[object]) -> Iterator[Any]:
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from walk_subclasses(subclass)


def get_error_codes() -> list[str]:
    autodiscover_modules("errors")
    domain_codes = {error.code for error in walk_subclasses(DomainError) if hasattr(error, "code")}
    return sorted(domain_codes.union(FRAMEWORK_ERROR_CODES))


def name_enums(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Name each schema enum after its TextChoices class, so equal field names do not collide."""
    for choices in walk_subclasses(models.TextChoices):
        if choices.__module__.startswith("mithaq."):
            spectacular_settings.ENUM_NAME_OVERRIDES[choices.__name__] = choices
    return result


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Replies hold every declared field, so the generated types need no optional properties."""
    for name, component in result["components"]["schemas"].items():
        if not name.endswith("Request") and "properties" in component:
            component["required"] = sorted(component["properties"])
    return result


def list_error_codes(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    result["components"]["schemas"]["ErrorCode"] = {"type": "string", "enum": get_error_codes()}
    return result


class ErrorDetailSerializer(serializers.Serializer):
    code = serializers.CharField(help_text="One of ErrorCode.")
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)
    params = serializers.DictField()


ERROR_REPLY = inline_serializer(
    "ErrorReply", {"type": serializers.CharField(), "errors": ErrorDetailSerializer(many=True)}
)


class ErrorAwareSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ERROR_REPLY, "response")
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
