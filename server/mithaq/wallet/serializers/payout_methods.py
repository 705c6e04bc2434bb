from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.serializers import IdentityConfirmationSerializer
from mithaq.core.errors import DomainError
from mithaq.core.fields import CurrencyField
from mithaq.verification.selectors import get_verified_name
from mithaq.wallet.destinations import parse_ewallet_number, parse_iban
from mithaq.wallet.models import (
    EwalletProvider,
    PayoutMethod,
    PayoutMethodKind,
    PayoutMethodStatus,
)


class PayoutDestinationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PayoutMethodKind.choices)
    provider = serializers.SerializerMethodField()
    last_digits = serializers.CharField()

    @extend_schema_field(serializers.ChoiceField(EwalletProvider.choices, allow_null=True))
    def get_provider(self, method: PayoutMethod) -> str | None:
        return method.provider or None


class PayoutMethodSerializer(PayoutDestinationSerializer):
    holder_name = serializers.CharField()
    status = serializers.ChoiceField(PayoutMethodStatus.choices)
    rejection_reason = serializers.CharField(allow_blank=True)


class EwalletSerializer(serializers.Serializer):
    provider = serializers.ChoiceField(EwalletProvider.choices)
    currency = CurrencyField()


class PayoutMethodCaseSerializer(PayoutMethodSerializer):
    number = serializers.CharField()
    verified_name = serializers.SerializerMethodField()

    def get_verified_name(self, method: PayoutMethod) -> str | None:
        return get_verified_name(method.user_id)


class PayoutAccountSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(PayoutMethodKind.choices)
    provider = serializers.ChoiceField(EwalletProvider.choices, required=False)
    number = serializers.CharField(max_length=100, help_text="An IBAN or a mobile number.")
    holder_name = serializers.CharField(min_length=3, max_length=120)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_iban = attrs["kind"] == PayoutMethodKind.IBAN
        if not is_iban and "provider" not in attrs:
            raise serializers.ValidationError(
                {"provider": "Kind ewallet requires a provider."}, code="required"
            )
        try:
            if is_iban:
                return {**attrs, "provider": "", "number": parse_iban(attrs["number"])}
            number = parse_ewallet_number(attrs["number"], provider=attrs["provider"])
        except DomainError as error:
            raise serializers.ValidationError({"number": error.detail}) from error
        return {**attrs, "number": number}


class NewPayoutMethodSerializer(PayoutAccountSerializer, IdentityConfirmationSerializer):
    pass
