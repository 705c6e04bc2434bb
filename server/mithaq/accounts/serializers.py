from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts import fields
from mithaq.accounts.errors import TermsNotAcceptedError
from mithaq.accounts.models import Locale, Role, User, VerifyStatus
from mithaq.accounts.parsing import parse_phone
from mithaq.core.fields import CurrencyField
from mithaq.core.serialization import serialize_object


class SuspensionSerializer(serializers.Serializer):
    reason = serializers.CharField(source="suspension_reason")
    suspended_at = serializers.DateTimeField()


class UserSerializer(serializers.Serializer):
    """What a user sees of their own account."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField(allow_null=True)
    has_unverified_email = serializers.BooleanField()
    phone = serializers.CharField(allow_null=True)
    country = serializers.CharField()
    locale = serializers.ChoiceField(Locale.choices)
    active_role = serializers.ChoiceField(Role.choices)
    is_agent = serializers.BooleanField()
    verify_status = serializers.ChoiceField(VerifyStatus.choices)
    avatar_url = serializers.CharField(allow_blank=True)
    default_currency = CurrencyField()
    has_password = serializers.BooleanField()
    terms_version = serializers.CharField(allow_blank=True)
    suspension = serializers.SerializerMethodField()
    deletion_requested_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()

    @extend_schema_field(SuspensionSerializer(allow_null=True))
    def get_suspension(self, user: User) -> dict[str, Any] | None:
        return serialize_object(SuspensionSerializer, user) if user.suspended_at else None


class UserUpdateSerializer(serializers.Serializer):
    name = fields.NameField(required=False)
    country = fields.CountryField(required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)
    active_role = serializers.ChoiceField(Role.choices, required=False)


class TokenPairSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class SessionSerializer(TokenPairSerializer):
    user = UserSerializer()


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField()


class SentCodeSerializer(serializers.Serializer):
    address = serializers.CharField(help_text="The normalized email address or phone number.")
    resend_after_seconds = serializers.IntegerField()


class EmailSerializer(serializers.Serializer):
    email = fields.EmailAddressField()


class PhoneSerializer(serializers.Serializer):
    """Validates to `phone` in E.164 format, without `country`."""

    phone = serializers.CharField(max_length=40)
    country = fields.CountryField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["phone"] = parse_phone(attrs["phone"], country=attrs.pop("country"))
        return attrs


class RegistrationSerializer(serializers.Serializer):
    """Validates without `accepts_terms`, which must be true."""

    name = fields.NameField()
    country = fields.CountryField()
    accepts_terms = serializers.BooleanField()
    locale = serializers.ChoiceField(Locale.choices, default=Locale.ARABIC.value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.pop("accepts_terms"):
            raise TermsNotAcceptedError
        return attrs


class EmailRegistrationSerializer(RegistrationSerializer, EmailSerializer):
    password = fields.NewPasswordField()


class PhoneRegistrationSerializer(RegistrationSerializer):
    registration_token = serializers.CharField()


class PendingRegistrationSerializer(serializers.Serializer):
    registration_token = serializers.CharField()


class EmailSignInSerializer(EmailSerializer):
    password = fields.PasswordField()


class SignInCodeSerializer(PhoneSerializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.ARABIC.value)


class CodeSerializer(serializers.Serializer):
    code = fields.CodeField()


class PhoneVerificationSerializer(PhoneSerializer, CodeSerializer):
    pass


class EmailVerificationSerializer(EmailSerializer, CodeSerializer):
    pass


class PasswordResetSerializer(EmailVerificationSerializer):
    new_password = fields.NewPasswordField()


class IdentityConfirmationSerializer(serializers.Serializer):
    """The arguments of `confirm_identity`, for other inputs to inherit."""

    password = fields.PasswordField(required=False)
    code = fields.CodeField(required=False)


class PasswordChangeSerializer(IdentityConfirmationSerializer):
    new_password = fields.NewPasswordField()


class EmailChangeSerializer(EmailSerializer, IdentityConfirmationSerializer):
    pass


class PhoneChangeSerializer(PhoneSerializer, IdentityConfirmationSerializer):
    pass
