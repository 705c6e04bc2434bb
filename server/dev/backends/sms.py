from dev.outbox import record_message
from mithaq.accounts.sms import SmsSender

UNAVAILABLE_PHONE = "+966599999503"


class FakeSmsSender(SmsSender):
    def send_sms(self, *, phone: str, text: str) -> None:
        if phone == UNAVAILABLE_PHONE:
            raise ConnectionError("The SMS service is unavailable.")
        record_message(channel="sms", recipient=phone, body=text)
