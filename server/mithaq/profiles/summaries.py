"""A user as one side of a job.

Select the user with `select_related("freelancer_profile")` or `("employer_profile")`.
"""

from rest_framework import serializers

from mithaq.accounts.models import User
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.profiles.selectors import get_employer_profile, get_freelancer_profile


class FreelancerSummarySerializer(UserSummarySerializer):
    headline = serializers.SerializerMethodField()
    rating_avg = serializers.SerializerMethodField()
    rating_count = serializers.SerializerMethodField()

    def get_headline(self, user: User) -> str:
        return get_freelancer_profile(user).headline

    def get_rating_avg(self, user: User) -> float:
        return float(get_freelancer_profile(user).rating_avg)

    def get_rating_count(self, user: User) -> int:
        return get_freelancer_profile(user).rating_count


class EmployerSummarySerializer(UserSummarySerializer):
    rating_avg = serializers.SerializerMethodField()
    rating_count = serializers.SerializerMethodField()

    def get_rating_avg(self, user: User) -> float:
        return float(get_employer_profile(user).rating_avg)

    def get_rating_count(self, user: User) -> int:
        return get_employer_profile(user).rating_count
