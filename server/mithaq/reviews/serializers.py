from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.profiles.models import MAX_STARS
from mithaq.reviews.models import MAX_COMMENT_LENGTH, Review, ReviewAction


class ReviewInputSerializer(serializers.Serializer):
    stars = serializers.IntegerField(min_value=1, max_value=MAX_STARS)
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")


class ReviewListQuerySerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices, help_text="The role in which the user was rated.")


class ReviewSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    author = UserSummarySerializer()
    author_role = serializers.ChoiceField(Role.choices)
    is_author_deleted = serializers.SerializerMethodField()
    job_title = serializers.CharField(source="contract.job.title")
    stars = serializers.IntegerField()
    comment = serializers.CharField(allow_blank=True)
    created_at = serializers.DateTimeField()

    def get_is_author_deleted(self, review: Review) -> bool:
        return review.author.deleted_at is not None


class WrittenReviewSerializer(ReviewSerializer):
    is_hidden = serializers.BooleanField()
    is_removed = serializers.BooleanField()


class ContractReviewsSerializer(serializers.Serializer):
    job_title = serializers.CharField()
    target = UserSummarySerializer()
    target_role = serializers.ChoiceField(Role.choices)
    closes_at = serializers.DateTimeField(allow_null=True)
    written = WrittenReviewSerializer(allow_null=True)
    received = ReviewSerializer(allow_null=True)
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(ReviewAction.choices))
