from dev.outbox import record_message
from mithaq.notifications.models import Device
from mithaq.notifications.push import InvalidPushTokenError, PushMessage, PushSender

INVALID_TOKEN_PREFIX = "invalid"
UNAVAILABLE_TOKEN_PREFIX = "unavailable"


class FakePushSender(PushSender):
    """Records each push under its user's email or phone. A token's prefix selects a failure."""

    def send_push(self, *, token: str, platform: str, message: PushMessage) -> None:
        if token.startswith(INVALID_TOKEN_PREFIX):
            raise InvalidPushTokenError
        if token.startswith(UNAVAILABLE_TOKEN_PREFIX):
            raise ConnectionError(f"The push service is unavailable for token={token}")
        device = Device.objects.select_related("user").filter(token=token).first()
        address = (device.user.email or device.user.phone) if device else None
        record_message(
            channel="push",
            recipient=address or token,
            subject=message.title,
            body=message.body,
            data={**message.data, "token": token, "collapse_key": message.collapse_key},
        )
