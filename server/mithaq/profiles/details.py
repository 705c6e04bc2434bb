"""A freelancer's and an employer's profile as their screens show them."""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework import serializers

from mithaq.accounts.models import User
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.serialization import serialize_object
from mithaq.files.attachments import AttachmentSerializer
from mithaq.profiles import selectors
from mithaq.profiles.models import PortfolioItem, ProfileAction


class PortfolioItemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    description = serializers.CharField(allow_blank=True)
    link = serializers.CharField(allow_blank=True)
    images = AttachmentSerializer(many=True, source="serialize_images")


class RatedProfileSerializer(UserSummarySerializer):
    member_since = serializers.DateTimeField()
    rating_avg = serializers.FloatField()
    rating_count = serializers.IntegerField()
    rating_distribution = serializers.ListField(
        child=serializers.IntegerField(), help_text="The number of reviews with 1 to 5 stars."
    )


class FreelancerProfileSerializer(RatedProfileSerializer):
    headline = serializers.CharField(allow_blank=True)
    bio = serializers.CharField(allow_blank=True)
    skills = serializers.ListField(child=serializers.CharField())
    hourly_rate = AmountField(allow_null=True)
    currency = CurrencyField()
    portfolio = PortfolioItemSerializer(many=True)
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(ProfileAction.choices))


class EmployerProfileSerializer(RatedProfileSerializer):
    posted_job_count = serializers.IntegerField()
    filled_job_count = serializers.IntegerField()
    hire_rate_percent = serializers.IntegerField(allow_null=True)


def describe_user(user: User) -> dict[str, Any]:
    return {**serialize_object(UserSummarySerializer, user), "member_since": user.created_at}


def get_freelancer_detail(*, user_id: UUID, viewer: User | None) -> dict[str, Any]:
    users = selectors.get_visible_users(viewer).select_related("freelancer_profile")
    user = get_object_or_404(users, id=user_id)
    detail = {
        **vars(selectors.get_freelancer_profile(user)),
        **describe_user(user),
        "portfolio": PortfolioItem.objects.filter(user=user).prefetch_related("images"),
        "allowed_actions": selectors.get_allowed_actions(freelancer=user, viewer=viewer),
    }
    # The owner's reply prefills the edit form, which would save the takedown marker as a bio.
    if viewer == user and detail["bio"] == ERASED_TEXT:
        detail["bio"] = ""
    return serialize_object(FreelancerProfileSerializer, detail)


def get_employer_detail(*, user_id: UUID, viewer: User | None) -> dict[str, Any]:
    users = selectors.get_visible_users(viewer).select_related("employer_profile")
    user = get_object_or_404(users, id=user_id)
    profile = selectors.get_employer_profile(user)
    detail = {
        **vars(profile),
        **describe_user(user),
        "hire_rate_percent": profile.hire_rate_percent,
    }
    return serialize_object(EmployerProfileSerializer, detail)
