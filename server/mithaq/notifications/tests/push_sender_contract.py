import pytest

from mithaq.notifications.push import InvalidPushTokenError, PushMessage

MESSAGE = PushMessage(
    collapse_key="0b0e5c1e-6a55-4c1b-9a53-0d3a3f6f1a11",
    title="مُوّلت المرحلة",
    body='تصميم "شعار" <b>&</b> {0} 🎉',
    data={"link": "/contracts/1", "notification_id": "2", "user_id": "3"},
)


@pytest.mark.parametrize("platform", ["ios", "android"])
class PushSenderContract:
    """Subclass this to test a PushSender, and supply five fixtures.

    `sender`; `valid_token`; `invalid_token`, which the service has retired; `unavailable_token`,
    for which the service is down; and `list_delivered`, a function from a token to the
    PushMessages that the service accepted for it.
    """

    def test_message_arrives_unchanged(self, sender, platform, valid_token, list_delivered):
        sender.send_push(token=valid_token, platform=platform, message=MESSAGE)

        assert list_delivered(valid_token) == [MESSAGE]

    def test_retired_token_is_reported(self, sender, platform, invalid_token):
        with pytest.raises(InvalidPushTokenError):
            sender.send_push(token=invalid_token, platform=platform, message=MESSAGE)

    def test_outage_is_not_reported_as_retired_token(self, sender, platform, unavailable_token):
        with pytest.raises(check=lambda error: not isinstance(error, InvalidPushTokenError)):
            sender.send_push(token=unavailable_token, platform=platform, message=MESSAGE)
