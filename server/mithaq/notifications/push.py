"""The interface to a push service. PUSH_SENDER_BACKEND names its implementation."""

from abc import ABC, abstractmethod
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string


class InvalidPushTokenError(Exception):
    """The push service will never accept this token again."""


@dataclass(frozen=True)
class PushMessage:
    # Equal on every retry. As the APNs collapse id or FCM tag, it makes a repeat replace the first.
    collapse_key: str
    title: str
    body: str
    # Reaches the app unchanged: `link`, `notification_id` and `user_id`.
    data: dict[str, str]


class PushSender(ABC):
    @abstractmethod
    def send_push(self, *, token: str, platform: str, message: PushMessage) -> None:
        """Raise InvalidPushTokenError for an invalid token. Any other exception is retried."""


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER_BACKEND)
    return sender_class()
