from abc import ABC, abstractmethod

from django.conf import settings
from django.utils.module_loading import import_string


class SmsSender(ABC):
    @abstractmethod
    def send_sms(self, *, phone: str, text: str) -> None:
        """Send `text` to `phone`, an E.164 number. Raise OSError to have the delivery retried."""


def get_sms_sender() -> SmsSender:
    sender_class: type[SmsSender] = import_string(settings.SMS_SENDER_BACKEND)
    return sender_class()
