import pytest

from dev.backends.push import FakePushSender
from dev.models import SentMessage
from mithaq.notifications.push import PushMessage
from mithaq.notifications.tests.push_sender_contract import PushSenderContract


def list_recorded_pushes(token):
    return [
        PushMessage(
            collapse_key=sent.data["collapse_key"],
            title=sent.subject,
            body=sent.body,
            data={key: sent.data[key] for key in sent.data.keys() - {"token", "collapse_key"}},
        )
        for sent in SentMessage.objects.filter(channel="push", data__token=token)
    ]


@pytest.mark.django_db
class TestFakePushSender(PushSenderContract):
    @pytest.fixture
    def sender(self):
        return FakePushSender()

    @pytest.fixture
    def valid_token(self):
        return "phone-1"

    @pytest.fixture
    def invalid_token(self):
        return "invalid-1"

    @pytest.fixture
    def unavailable_token(self):
        return "unavailable-1"

    @pytest.fixture
    def list_delivered(self):
        return list_recorded_pushes
