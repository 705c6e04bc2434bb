from rest_framework import serializers


class UserSummarySerializer(serializers.Serializer):
    """What anyone may see of a user."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    country = serializers.CharField()
    avatar_url = serializers.CharField(allow_blank=True)
    is_verified = serializers.BooleanField()
