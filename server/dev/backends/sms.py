from dev.outbox import record_message
from mithaq.accounts.sms import SmsSender


class FakeSmsSender(SmsSender):
    def send_sms(self, *, phone: str, text: str) -> None:
        record_message(channel="sms", recipient=phone, body=text)
