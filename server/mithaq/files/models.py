from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel


class StoredFile(BaseModel):
    """A private upload. The app that links to it authorizes its download."""

    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="files")
    name = models.CharField(max_length=255)
    content_type = models.CharField(max_length=100)
    size = models.PositiveIntegerField()
    content = models.FileField(upload_to="files/%Y/%m")

    # Images only.
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m", blank=True)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
