from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.notifications.delivery import deliver_notification
from mithaq.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=365)
MAX_DELIVERIES_PER_RUN = 1000


@shared_task
def deliver_notifications(notification_ids: list[UUID]) -> None:
    process_each(notification_ids, deliver_notification)


@schedule_task(interval=timedelta(minutes=1))
def deliver_due_notifications() -> None:
    """Find retries, and first attempts that the broker lost or never received."""
    due = Notification.objects.filter(next_attempt_at__lte=timezone.now())
    due_ids = due.order_by("next_attempt_at").values_list("id", flat=True)
    process_each(due_ids[:MAX_DELIVERIES_PER_RUN], deliver_notification)


@schedule_task(interval=timedelta(hours=6))
def delete_expired_notifications() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    # Such a row only carried a delivery, and can hold the text of a chat message.
    is_unused = Q(is_in_app=False, deduplication_key=None, next_attempt_at=None)
    Notification.objects.filter(is_expired | is_unused).delete()
