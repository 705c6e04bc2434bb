from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.models import Locale, User
from mithaq.core.serialization import serialize_objects
from mithaq.legal.acceptance import has_accepted_current_terms, list_acceptances


class LegalPageQuerySerializer(serializers.Serializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.ARABIC)


class LegalSectionSerializer(serializers.Serializer):
    heading = serializers.CharField()
    paragraphs = serializers.ListField(child=serializers.CharField())


class LegalPageSerializer(serializers.Serializer):
    title = serializers.CharField()
    summary = serializers.CharField()
    version = serializers.CharField()
    sections = LegalSectionSerializer(many=True)


class TermsAcceptanceSerializer(serializers.Serializer):
    version = serializers.CharField(max_length=20)
    accepted_at = serializers.DateTimeField(read_only=True)


class TermsStatusSerializer(serializers.Serializer):
    current_version = serializers.SerializerMethodField()
    is_accepted = serializers.SerializerMethodField()
    acceptances = serializers.SerializerMethodField()

    def get_current_version(self, user: User) -> str:
        return settings.TERMS_VERSION

    def get_is_accepted(self, user: User) -> bool:
        return has_accepted_current_terms(user)

    @extend_schema_field(TermsAcceptanceSerializer(many=True))
    def get_acceptances(self, user: User) -> object:
        return serialize_objects(TermsAcceptanceSerializer, list_acceptances(user))
