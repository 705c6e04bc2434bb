"""Sends a notification's pending channels. Each channel succeeds or fails by itself."""

import logging
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.text import Truncator

from mithaq.notifications.devices import unregister_device
from mithaq.notifications.emails import send_notification_email
from mithaq.notifications.models import DeliveryState, Device, Notification
from mithaq.notifications.push import InvalidPushTokenError, PushMessage, get_push_sender
from mithaq.notifications.registry import NOTIFICATION_TYPES
from mithaq.notifications.rendering import RenderedNotification, render_notification

logger = logging.getLogger(__name__)

# The delay doubles after each attempt, so the last one comes 34 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12
# APNs and FCM refuse a payload over 4 KB.
MAX_PUSH_BODY_LENGTH = 300

HAS_PENDING_CHANNEL = Q(push_state=DeliveryState.PENDING) | Q(email_state=DeliveryState.PENDING)


def deliver_notification(notification_id: UUID) -> None:
    row = Notification.objects.filter(id=notification_id)
    for notification in claim_attempts([notification_id]):
        if notification.push_state == DeliveryState.PENDING:
            devices = Device.objects.filter(user_id=notification.user_id)
            row.update(push_state=attempt_channel(partial(send_pushes, devices), notification))
        if notification.email_state == DeliveryState.PENDING:
            row.update(email_state=attempt_channel(send_email, notification))
        row.exclude(HAS_PENDING_CHANNEL).update(next_attempt_at=None)


def deliver_push_batch(notification_ids: Sequence[UUID]) -> None:
    """For notifications without an email. The query count does not grow with the batch."""
    notifications = claim_attempts(notification_ids)
    devices_by_user_id = defaultdict(list)
    for device in Device.objects.filter(user_id__in=[row.user_id for row in notifications]):
        devices_by_user_id[device.user_id].append(device)
    ids_by_state = defaultdict(list)
    for notification in notifications:
        send = partial(send_pushes, devices_by_user_id[notification.user_id])
        ids_by_state[attempt_channel(send, notification)].append(notification.id)
    for state, ids in ids_by_state.items():
        if state != DeliveryState.PENDING:
            Notification.objects.filter(id__in=ids).update(push_state=state, next_attempt_at=None)


@transaction.atomic
def claim_attempts(notification_ids: Sequence[UUID]) -> list[Notification]:
    """Schedule the retry before sending: it excludes other workers and covers a crash."""
    now = timezone.now()
    notifications = list(
        Notification.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("user")
        .filter(id__in=notification_ids, next_attempt_at__isnull=False)
        # A first attempt is due even on a worker whose clock is behind.
        .filter(Q(attempt_count=0) | Q(next_attempt_at__lte=now))
    )
    ids_by_attempt_count = defaultdict(list)
    for notification in notifications:
        notification.attempt_count += 1
        ids_by_attempt_count[notification.attempt_count].append(notification.id)
    for attempt_count, ids in ids_by_attempt_count.items():
        retry_at = now + FIRST_RETRY_DELAY * 2 ** (attempt_count - 1)
        Notification.objects.filter(id__in=ids).update(
            attempt_count=attempt_count, next_attempt_at=retry_at
        )
    return notifications


def attempt_channel(
    send: Callable[[Notification, RenderedNotification], DeliveryState], notification: Notification
) -> DeliveryState:
    try:
        content = render_notification(
            NOTIFICATION_TYPES[notification.type], notification.payload, notification.user.locale
        )
        return send(notification, content)
    except Exception:
        logger.exception("Delivery failed for notification_id=%s", notification.id)
        has_retry = notification.attempt_count < MAX_ATTEMPT_COUNT
        return DeliveryState.PENDING if has_retry else DeliveryState.FAILED


def send_email(notification: Notification, content: RenderedNotification) -> DeliveryState:
    user = notification.user
    if not user.email:
        return DeliveryState.SKIPPED
    send_notification_email(address=user.email, locale=user.locale, content=content)
    return DeliveryState.SENT


def send_pushes(
    devices: Iterable[Device], notification: Notification, content: RenderedNotification
) -> DeliveryState:
    message = PushMessage(
        collapse_key=str(notification.id),
        title=content.title,
        body=Truncator(content.body).chars(MAX_PUSH_BODY_LENGTH, truncate="…"),
        data={
            "link": content.link,
            "notification_id": str(notification.id),
            "user_id": str(notification.user_id),
        },
    )
    sender = get_push_sender()
    state = DeliveryState.SKIPPED
    errors = []
    for device in devices:
        try:
            sender.send_push(token=device.token, platform=device.platform, message=message)
            state = DeliveryState.SENT
        except InvalidPushTokenError:
            unregister_device(token=device.token)
        except Exception as error:  # noqa: BLE001 - raised below, after the remaining devices.
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"{len(errors)} devices did not accept the push", errors)
    return state
