from rest_framework import serializers

from mithaq.core.fields import AmountField, BoundedListField, CurrencyField, LinkField
from mithaq.profiles import models
from mithaq.profiles.skills import remove_duplicate_skills


class ProfileInputSerializer(serializers.Serializer):
    headline = serializers.CharField(max_length=models.MAX_HEADLINE_LENGTH)
    bio = serializers.CharField(required=False, allow_blank=True, max_length=models.MAX_BIO_LENGTH)
    skills = BoundedListField(
        child=serializers.CharField(max_length=models.MAX_SKILL_LENGTH),
        max_length=models.MAX_SKILL_COUNT,
        required=False,
    )
    hourly_rate = AmountField(required=False, allow_null=True)
    currency = CurrencyField(required=False, help_text="By default, that of the user's country.")

    def validate_headline(self, headline: str) -> str:
        return " ".join(headline.split())

    def validate_skills(self, skills: list[str]) -> list[str]:
        return remove_duplicate_skills(skills)


class CatalogSkillSerializer(serializers.Serializer):
    category_slug = serializers.CharField()
    name_ar = serializers.CharField()
    name_en = serializers.CharField()


class AvatarInputSerializer(serializers.Serializer):
    file_id = serializers.UUIDField()


class PortfolioItemInputSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=models.MAX_PORTFOLIO_TITLE_LENGTH)
    description = serializers.CharField(
        required=False, allow_blank=True, max_length=models.MAX_PORTFOLIO_DESCRIPTION_LENGTH
    )
    link = LinkField(required=False, allow_blank=True, max_length=models.MAX_LINK_LENGTH)
    image_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_empty=False,
        max_length=models.MAX_PORTFOLIO_IMAGE_COUNT,
    )
