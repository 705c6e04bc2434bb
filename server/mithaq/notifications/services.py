from typing import Any
from uuid import UUID

from mithaq.notifications.models import Notification
from mithaq.notifications.registry import NotificationType


def notify_user(
    *,
    user_id: UUID,
    notification_type: NotificationType,
    payload: dict[str, Any],
    deduplication_key: str | None = None,
) -> None:
    """Record a notification in the caller's transaction, at most once per `deduplication_key`."""
    notification = Notification(
        user_id=user_id,
        type=notification_type.code,
        payload={name: str(value) for name, value in payload.items()},
        deduplication_key=deduplication_key,
    )
    Notification.objects.bulk_create([notification], ignore_conflicts=True)
