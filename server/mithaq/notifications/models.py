from django.db import models
from django.db.models import Q

from mithaq.accounts.models import Session, User
from mithaq.core.models import BaseModel

MAX_PUSH_TOKEN_LENGTH = 1024


class DeliveryState(models.TextChoices):
    SKIPPED = "skipped"
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Notification(BaseModel):
    # The unique constraint's index starts with this column.
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    type = models.CharField(max_length=60)
    payload = models.JSONField(default=dict)
    # Null, not blank, so that the unique constraint ignores rows without a key.
    deduplication_key = models.CharField(max_length=120, null=True)  # noqa: DJ001
    read_at = models.DateTimeField(null=True)

    is_in_app = models.BooleanField(default=True)
    push_state = models.CharField(
        max_length=7, choices=DeliveryState, default=DeliveryState.SKIPPED
    )
    email_state = models.CharField(
        max_length=7, choices=DeliveryState, default=DeliveryState.SKIPPED
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Null once no channel is pending.
    next_attempt_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "type", "deduplication_key"], name="notification_sent_once"
            )
        ]
        indexes = [
            models.Index(
                fields=["user", "-created_at", "-id"],
                condition=Q(is_in_app=True),
                name="notification_list",
            ),
            models.Index(
                fields=["user"],
                condition=Q(is_in_app=True, read_at__isnull=True),
                name="notification_unread",
            ),
            models.Index(
                fields=["next_attempt_at"],
                condition=Q(next_attempt_at__isnull=False),
                name="notification_due",
            ),
        ]


class NotificationSettings(models.Model):
    """A user without a row has every channel on."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True, related_name="+")
    push = models.BooleanField(default=True)
    email = models.BooleanField(default=True)
    in_app = models.BooleanField(default=True)


class Device(BaseModel):
    """A phone's native push token: APNs on iOS, FCM on Android."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    # Every kind of sign-out deletes the session, and so stops this phone's pushes.
    session = models.ForeignKey(Session, null=True, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=7, choices=DevicePlatform)
    registered_at = models.DateTimeField()
