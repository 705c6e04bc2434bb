import pytest


class SmsSenderContract:
    """Subclass this to test an SmsSender, and supply four fixtures.

    `sender`; `valid_phone`; `unavailable_phone`, for which the service is down; and
    `list_delivered`, a function from a phone number to the texts that the service accepted for it.
    """

    @pytest.mark.parametrize(
        "text",
        [
            pytest.param("رمز الدخول إلى ميثاق: 012345\nلا تشاركه مع أحد.", id="Arabic"),
            pytest.param('a+b & c=d %20 "e" <f> {0}', id="reserved characters"),
            pytest.param("تغيّرت بيانات الدخول إلى حسابك." * 5, id="several segments"),
        ],
    )
    def test_text_arrives_unchanged(self, sender, valid_phone, list_delivered, text):
        sender.send_sms(phone=valid_phone, text=text)

        assert list_delivered(valid_phone) == [text]

    def test_repeated_text_is_sent_again(self, sender, valid_phone, list_delivered):
        sender.send_sms(phone=valid_phone, text="012345")
        sender.send_sms(phone=valid_phone, text="012345")

        assert list_delivered(valid_phone) == ["012345", "012345"]

    def test_outage_raises_os_error_without_the_text(self, sender, unavailable_phone):
        # The exception reaches the log, which must hold no code.
        with pytest.raises(OSError, check=lambda error: "012345" not in str(error)):
            sender.send_sms(phone=unavailable_phone, text="012345")
