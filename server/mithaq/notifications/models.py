from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel


class Notification(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    type = models.CharField(max_length=60)
    payload = models.JSONField(default=dict)
    deduplication_key = models.CharField(max_length=120, null=True)  # noqa: DJ001
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "type", "deduplication_key"], name="notification_sent_once"
            )
        ]
