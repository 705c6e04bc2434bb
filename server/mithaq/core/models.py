import uuid

import pgtrigger
from django.conf import settings
from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def get_column_names(model: type[models.Model]) -> list[str]:
    """For `QuerySet.only`, to load all of `model` and a part of its related rows."""
    return [field.name for field in model._meta.concrete_fields]


def create_append_only_trigger() -> pgtrigger.Protect:
    return pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)


class IdempotencyRecord(BaseModel):
    """The object that a user's Idempotency-Key produced."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    key = models.CharField(max_length=100)
    request_digest = models.CharField(max_length=64)
    result_id = models.UUIDField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "key"], name="idempotency_key_unique_per_user")
        ]
