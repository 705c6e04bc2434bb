from base64 import b64encode

from rest_framework import serializers

from mithaq.accounts.models import VerifyStatus
from mithaq.core.encryption import decrypt_file
from mithaq.verification.models import DocumentSide, IdentityDocumentType, IdentityImage


class IdentityImageUploadSerializer(serializers.Serializer):
    side = serializers.ChoiceField(DocumentSide.choices)
    file = serializers.FileField()


class VerificationSubmissionSerializer(serializers.Serializer):
    document_type = serializers.ChoiceField(IdentityDocumentType.choices)
    legal_name = serializers.CharField(min_length=3, max_length=120)


class DocumentRequirementSerializer(serializers.Serializer):
    document_type = serializers.ChoiceField(IdentityDocumentType.choices)
    sides = serializers.ListField(child=serializers.ChoiceField(DocumentSide.choices))


class VerificationSerializer(VerificationSubmissionSerializer):
    rejection_reason = serializers.CharField(allow_blank=True)
    created_at = serializers.DateTimeField()


class VerificationStateSerializer(serializers.Serializer):
    status = serializers.ChoiceField(VerifyStatus.choices)
    latest = VerificationSerializer(allow_null=True)
    requirements = DocumentRequirementSerializer(many=True)


class IdentityImageSerializer(serializers.Serializer):
    """The image is inline, so no address exists that a cache or a log could keep."""

    side = serializers.ChoiceField(DocumentSide.choices)
    data_url = serializers.SerializerMethodField()

    def get_data_url(self, image: IdentityImage) -> str:
        return f"data:{image.content_type};base64,{b64encode(decrypt_file(image.content)).decode()}"


class VerificationCaseSerializer(VerificationSubmissionSerializer):
    images = IdentityImageSerializer(source="user.identity_images", many=True)
