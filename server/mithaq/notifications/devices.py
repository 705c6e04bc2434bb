from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.notifications.models import Device

MAX_DEVICES_PER_USER = 10


@transaction.atomic
def register_device(*, user_id: UUID, session_id: UUID | None, token: str, platform: str) -> None:
    """Assign `token` to `user_id`, replacing its previous user."""
    Device.objects.update_or_create(
        token=token,
        defaults={
            "user_id": user_id,
            "session_id": session_id,
            "platform": platform,
            "registered_at": timezone.now(),
        },
    )
    devices = Device.objects.filter(user_id=user_id).order_by("-registered_at")
    Device.objects.filter(id__in=devices.values("id")[MAX_DEVICES_PER_USER:]).delete()


def unregister_device(*, token: str) -> None:
    Device.objects.filter(token=token).delete()
