import pytest

from dev.backends.sms import UNAVAILABLE_PHONE, FakeSmsSender
from dev.models import SentMessage
from mithaq.accounts.tests.sms_sender_contract import SmsSenderContract


def list_recorded_texts(phone):
    return [sent.body for sent in SentMessage.objects.filter(channel="sms", recipient=phone)]


@pytest.mark.django_db
class TestFakeSmsSender(SmsSenderContract):
    @pytest.fixture
    def sender(self):
        return FakeSmsSender()

    @pytest.fixture
    def valid_phone(self):
        return "+966501234567"

    @pytest.fixture
    def unavailable_phone(self):
        return UNAVAILABLE_PHONE

    @pytest.fixture
    def list_delivered(self):
        return list_recorded_texts
