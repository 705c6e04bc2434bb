from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from mithaq.core.background import enqueue_on_commit
from mithaq.notifications.events import publish_change
from mithaq.notifications.models import DeliveryState, Device, Notification, NotificationSettings
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.rendering import render_notification
from mithaq.notifications.selectors import (
    get_notification_settings,
    list_notification_settings,
    list_unread_notifications,
)
from mithaq.notifications.tasks import (
    deliver_bulk_notifications,
    deliver_notifications,
    split_into_batches,
)

INSERT_BATCH_SIZE = 1000


def notify_user(
    *,
    user_id: UUID,
    notification_type: NotificationType,
    payload: dict[str, Any],
    deduplication_key: str | None = None,
) -> None:
    """Record a notification in the caller's transaction, at most once per `deduplication_key`."""
    notify_users(
        user_ids=[user_id],
        notification_type=notification_type,
        payload=payload,
        deduplication_key=deduplication_key,
    )


def notify_users(
    *,
    user_ids: Iterable[UUID],
    notification_type: NotificationType,
    payload: dict[str, Any],
    deduplication_key: str | None = None,
) -> None:
    """Do what `notify_user` does for each user, with one insert per INSERT_BATCH_SIZE rows."""
    notify_users_individually(
        payload_by_user_id=dict.fromkeys(user_ids, payload),
        notification_type=notification_type,
        deduplication_key=deduplication_key,
    )


def notify_users_individually(
    *,
    payload_by_user_id: dict[UUID, dict[str, Any]],
    notification_type: NotificationType,
    deduplication_key: str | None = None,
) -> None:
    """Do what `notify_users` does, with a different payload for each user."""
    if not payload_by_user_id:
        return
    if notification_type.is_security_alert:
        all_channels = [NotificationSettings(user_id=user_id) for user_id in payload_by_user_id]
    else:
        all_channels = list_notification_settings(user_ids=list(payload_by_user_id))
    if notification_type.is_bulk:
        for channels in all_channels:
            channels.email = False
    create_notifications(all_channels, notification_type, payload_by_user_id, deduplication_key)


def send_push_only(
    *, user_id: UUID, notification_type: NotificationType, payload: dict[str, Any]
) -> None:
    """Send a push, if the user accepts pushes, with no email and no entry in their list."""
    if get_notification_settings(user_id=user_id).push:
        channels = NotificationSettings(user_id=user_id, email=False, in_app=False)
        create_notifications(
            [channels], notification_type, {user_id: payload}, deduplication_key=None
        )


def serialize_payload(payload: dict[str, Any]) -> dict[str, str]:
    return {name: "" if value is None else str(value) for name, value in payload.items()}


def create_notifications(
    all_channels: list[NotificationSettings],
    notification_type: NotificationType,
    payload_by_user_id: dict[UUID, dict[str, Any]],
    deduplication_key: str | None,
) -> None:
    notifications = [
        Notification(
            user_id=channels.user_id,
            type=notification_type.code,
            payload=serialize_payload(payload_by_user_id[channels.user_id]),
            deduplication_key=deduplication_key,
            is_in_app=channels.in_app,
            push_state=DeliveryState.PENDING if channels.push else DeliveryState.SKIPPED,
            email_state=DeliveryState.PENDING if channels.email else DeliveryState.SKIPPED,
            next_attempt_at=timezone.now() if channels.push or channels.email else None,
        )
        for channels in all_channels
    ]
    # A payload that lacks a placeholder fails here, in its caller, not in the recipient's list.
    render_notification(notification_type, notifications[0].payload, settings.LANGUAGE_CODE)
    Notification.objects.bulk_create(notifications, INSERT_BATCH_SIZE, ignore_conflicts=True)

    pending_ids = [row.id for row in notifications if row.next_attempt_at]
    task = deliver_bulk_notifications if notification_type.is_bulk else deliver_notifications
    for batch_ids in split_into_batches(pending_ids):
        enqueue_on_commit(task, batch_ids)
    publish_list_change([row.user_id for row in notifications if row.is_in_app])


def mark_notification_read(*, user_id: UUID, notification_id: UUID) -> None:
    unread = list_unread_notifications(user_id=user_id)
    if unread.filter(id=notification_id).update(read_at=timezone.now()):
        publish_list_change([user_id])


def mark_all_notifications_read(*, user_id: UUID) -> None:
    if list_unread_notifications(user_id=user_id).update(read_at=timezone.now()):
        publish_list_change([user_id])


def update_notification_settings(
    *, user_id: UUID, changes: dict[str, bool]
) -> NotificationSettings:
    return NotificationSettings.objects.update_or_create(user_id=user_id, defaults=changes)[0]


def erase_notification_data(*, user_id: UUID) -> None:
    for model in (Notification, NotificationSettings, Device):
        model.objects.filter(user_id=user_id).delete()


def publish_list_change(user_ids: list[UUID]) -> None:
    if user_ids:
        publish_change(user_ids=user_ids, resources=["notifications"])
