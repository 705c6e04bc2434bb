from typing import Any
from uuid import UUID

from django.db import models
from rest_framework import serializers

from mithaq.core.fields import AmountField, BoundedListField, CurrencyField
from mithaq.core.validation import validate_input
from mithaq.jobs.filters import check_budget_order
from mithaq.jobs.models import (
    MAX_ATTACHMENT_COUNT,
    MAX_DESCRIPTION_LENGTH,
    MAX_SKILL_COUNT,
    MAX_SKILL_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_DESCRIPTION_LENGTH,
    MIN_TITLE_LENGTH,
    BudgetType,
    Category,
    JobStatus,
)
from mithaq.profiles.skills import remove_duplicate_skills


class JobInputStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"


class CategorySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    slug = serializers.CharField()
    name_ar = serializers.CharField()
    name_en = serializers.CharField()
    description_ar = serializers.CharField()
    description_en = serializers.CharField()
    parent_id = serializers.UUIDField(allow_null=True)


class JobInputSerializer(serializers.Serializer):
    """Status open also requires title, category_id, description, budget_min and budget_max."""

    title = serializers.CharField(required=False, allow_blank=True, max_length=MAX_TITLE_LENGTH)
    category_id = serializers.UUIDField(source="category", required=False, allow_null=True)
    skills = BoundedListField(
        child=serializers.CharField(max_length=MAX_SKILL_LENGTH),
        max_length=MAX_SKILL_COUNT,
        required=False,
    )
    description = serializers.CharField(
        required=False, allow_blank=True, max_length=MAX_DESCRIPTION_LENGTH
    )
    budget_type = serializers.ChoiceField(BudgetType.choices, required=False)
    budget_min = AmountField(required=False, allow_null=True)
    budget_max = AmountField(required=False, allow_null=True)
    currency = CurrencyField(required=False, help_text="By default, that of the user's country.")
    deadline = serializers.DateField(required=False, allow_null=True)
    attachment_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_ATTACHMENT_COUNT, required=False
    )
    status = serializers.ChoiceField(JobInputStatus.choices, default=JobInputStatus.OPEN)

    def validate_title(self, title: str) -> str:
        return " ".join(title.split())

    def validate_category_id(self, category_id: UUID | None) -> Category | None:
        category = Category.objects.filter(id=category_id).first() if category_id else None
        if category_id and category is None:
            raise serializers.ValidationError(
                f"No category has id {category_id}.", "invalid_choice"
            )
        return category

    def validate_skills(self, skills: list[str]) -> list[str]:
        return remove_duplicate_skills(skills)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["status"] == JobInputStatus.OPEN:
            validate_input(CompleteJobSerializer, {**attrs, "category_id": attrs.get("category")})
        check_budget_order(attrs)
        return attrs


class PresentField(serializers.Field):
    def to_internal_value(self, data: Any) -> Any:
        return data


class CompleteJobSerializer(serializers.Serializer):
    """What publishing requires beyond a draft. It reads values that are already parsed."""

    title = serializers.CharField(min_length=MIN_TITLE_LENGTH)
    category_id = PresentField()
    description = serializers.CharField(min_length=MIN_DESCRIPTION_LENGTH)
    budget_min = PresentField()
    budget_max = PresentField()


class OwnJobsQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(JobStatus.choices, default=JobStatus.OPEN)


class JobCountsSerializer(serializers.Serializer):
    draft = serializers.IntegerField()
    open = serializers.IntegerField()
    closed = serializers.IntegerField()
    filled = serializers.IntegerField()
