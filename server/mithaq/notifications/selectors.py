from collections.abc import Sequence
from uuid import UUID

from django.db.models import QuerySet

from mithaq.notifications.models import Notification, NotificationSettings
from mithaq.notifications.registry import NOTIFICATION_TYPES


def list_notifications(*, user_id: UUID) -> QuerySet[Notification]:
    """Rows of a type that no app registers any more are left out, since they cannot render."""
    return Notification.objects.filter(
        user_id=user_id, is_in_app=True, type__in=NOTIFICATION_TYPES
    ).order_by("-created_at", "-id")


def list_unread_notifications(*, user_id: UUID) -> QuerySet[Notification]:
    return list_notifications(user_id=user_id).filter(read_at=None)


def list_notification_settings(*, user_ids: Sequence[UUID]) -> list[NotificationSettings]:
    saved_settings = NotificationSettings.objects.in_bulk(user_ids)
    return [
        saved_settings.get(user_id) or NotificationSettings(user_id=user_id) for user_id in user_ids
    ]


def get_notification_settings(*, user_id: UUID) -> NotificationSettings:
    return list_notification_settings(user_ids=[user_id])[0]
