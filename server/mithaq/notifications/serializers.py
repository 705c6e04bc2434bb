from typing import Any

from rest_framework import serializers

from mithaq.notifications.models import MAX_PUSH_TOKEN_LENGTH, DevicePlatform, Notification
from mithaq.notifications.registry import NOTIFICATION_TYPES
from mithaq.notifications.rendering import render_notification


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.CharField()
    title = serializers.CharField()
    body = serializers.CharField()
    link = serializers.CharField(help_text="A route of the app.")
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField()

    def to_representation(self, instance: Notification) -> dict[str, Any]:
        locale = self.context["request"].user.locale
        content = render_notification(NOTIFICATION_TYPES[instance.type], instance.payload, locale)
        return super().to_representation(
            {**vars(instance), **vars(content), "is_read": instance.read_at is not None}
        )


class UnreadNotificationCountSerializer(serializers.Serializer):
    count = serializers.IntegerField()


class NotificationSettingsSerializer(serializers.Serializer):
    push = serializers.BooleanField()
    email = serializers.BooleanField()
    in_app = serializers.BooleanField()


class DeviceTokenSerializer(serializers.Serializer):
    token = serializers.RegexField(r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)


class DeviceSerializer(DeviceTokenSerializer):
    platform = serializers.ChoiceField(DevicePlatform.choices)
