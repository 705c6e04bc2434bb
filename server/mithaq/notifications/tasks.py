from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import Q, QuerySet
from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.notifications.delivery import deliver_notification, deliver_push_batch
from mithaq.notifications.models import Notification
from mithaq.notifications.registry import NOTIFICATION_TYPES

RETENTION_PERIOD = timedelta(days=365)
MAX_DELIVERIES_PER_RUN = 1000
DELIVERY_BATCH_SIZE = 100


def split_into_batches(notification_ids: list[UUID]) -> list[list[UUID]]:
    starts = range(0, len(notification_ids), DELIVERY_BATCH_SIZE)
    return [notification_ids[start : start + DELIVERY_BATCH_SIZE] for start in starts]


def select_due_ids(*, is_bulk: bool) -> QuerySet[Notification, UUID]:
    has_bulk_type = Q(type__in=[item.code for item in NOTIFICATION_TYPES.values() if item.is_bulk])
    due = Notification.objects.filter(
        has_bulk_type if is_bulk else ~has_bulk_type, next_attempt_at__lte=timezone.now()
    )
    return due.order_by("next_attempt_at").values_list("id", flat=True)


@shared_task
def deliver_notifications(notification_ids: list[UUID]) -> None:
    process_each(notification_ids, deliver_notification)


@schedule_task(interval=timedelta(minutes=1))
def deliver_due_notifications() -> None:
    """Find retries, and first attempts that the broker lost or never received."""
    process_each(select_due_ids(is_bulk=False)[:MAX_DELIVERIES_PER_RUN], deliver_notification)


@shared_task
def deliver_bulk_notifications(notification_ids: list[UUID]) -> None:
    deliver_push_batch(notification_ids)


@schedule_task(interval=timedelta(minutes=1))
def deliver_due_bulk_notifications() -> None:
    for notification_ids in split_into_batches(list(select_due_ids(is_bulk=True))):
        deliver_push_batch(notification_ids)


@schedule_task(interval=timedelta(hours=6))
def delete_expired_notifications() -> None:
    is_expired = Q(created_at__lt=timezone.now() - RETENTION_PERIOD)
    # Such a row only carried a delivery, and can hold the text of a chat message.
    is_unused = Q(is_in_app=False, deduplication_key=None, next_attempt_at=None)
    Notification.objects.filter(is_expired | is_unused).delete()
