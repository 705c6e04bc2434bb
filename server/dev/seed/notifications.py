from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from mithaq.notifications.models import DeliveryState, Notification

UNREAD_PERIOD = timedelta(days=2)


def seed_notifications() -> None:
    """Turn what the other modules caused into history: old ones are read, and none is sent."""
    Notification.objects.update(
        push_state=DeliveryState.SKIPPED, email_state=DeliveryState.SKIPPED, next_attempt_at=None
    )
    old_notifications = Notification.objects.filter(created_at__lt=timezone.now() - UNREAD_PERIOD)
    old_notifications.update(read_at=F("created_at"))
