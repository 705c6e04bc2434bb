import factory
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.notifications.models import Device
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user

SAMPLE_TYPE = NotificationType(
    code="sample", title="{job_title}", body="Funded: {job_title}", link="/contracts/{contract_id}"
)
SAMPLE_PAYLOAD = {"job_title": "Logo", "contract_id": "1"}


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    token = factory.Sequence(lambda index: f"token-{index}")
    platform = "android"
    registered_at = factory.LazyFunction(timezone.now)


def send_sample(user, *, notification_type=SAMPLE_TYPE, deduplication_key=None, **payload):
    notify_user(
        user_id=user.id,
        notification_type=notification_type,
        payload=SAMPLE_PAYLOAD | payload,
        deduplication_key=deduplication_key,
    )
