"""Serializer fields that the apps share."""

from collections.abc import Callable
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.errors import DomainError
from mithaq.core.money import Currency
from mithaq.core.parsing import normalize_typed_text, parse_amount, parse_link


@extend_schema_field(OpenApiTypes.STR)
class ParsedField(serializers.CharField):
    """Text that `parse` converts. Its DomainError becomes this field's validation error."""

    parse: Callable[[str], Any]

    def to_internal_value(self, data: Any) -> Any:
        try:
            return self.parse(super().to_internal_value(data))
        except DomainError as error:
            raise serializers.ValidationError(str(error.detail), code=error.code) from error


class AmountField(ParsedField):
    """Reads a positive amount as people type it; writes any amount with two decimal places."""

    parse = staticmethod(parse_amount)

    def to_representation(self, value: Any) -> str:
        return f"{value:.2f}"


class LinkField(ParsedField):
    parse = staticmethod(parse_link)


class TypedIntegerField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        return super().to_internal_value(normalize_typed_text(str(data)))


class BoundedListField(serializers.ListField):
    """ListField checks `max_length` only after it has validated, and reported, every item."""

    def run_child_validation(self, data: Any) -> Any:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().run_child_validation(data)


class CurrencyField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=Currency.choices, **kwargs)
