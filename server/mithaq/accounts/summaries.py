from rest_framework import serializers


class UserSummarySerializer(serializers.Serializer):
    """What anyone may see of a user."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    country = serializers.CharField()
    avatar_url = serializers.CharField(allow_blank=True)
    is_verified = serializers.BooleanField()


def get_user_summary_columns(relation: str) -> list[str]:
    """Return the arguments of `QuerySet.only` that load UserSummarySerializer's `relation`."""
    return [f"{relation}__{name}" for name in ("name", "country", "avatar_url", "verify_status")]
