from django.db import models

from mithaq.core.models import BaseModel


class SentMessage(BaseModel):
    """An email, SMS or push that a fake backend accepted."""

    channel = models.CharField(max_length=10)
    recipient = models.TextField()
    subject = models.TextField(blank=True)
    body = models.TextField()
    html = models.TextField(blank=True)
    data = models.JSONField(default=dict)
