import re
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.backends.sms import FakeSmsSender
from mithaq.accounts.models import OneTimeCode, RateLimitHit
from mithaq.accounts.tasks import delete_expired_records, deliver_pending_codes
from mithaq.accounts.tests.support import PHONE, get_other_code, get_sms_code, list_messages
from mithaq.core.tests.support import get_error

pytestmark = pytest.mark.usefixtures("immediate_delivery")


def request_code(client, phone="0501234567", **fields):
    return client.post("/auth/otp/request", {"phone": phone, "country": "SA", **fields})


def verify_code(client, code):
    return client.post("/auth/otp/verify", {"phone": "٠٥٠١٢٣٤٥٦٧", "country": "SA", "code": code})


def get_registration_token(client):
    request_code(client)
    return verify_code(client, get_sms_code()).json()["registration_token"]


def register_user(client, token):
    body = {"registration_token": token, "name": "سلمى", "country": "SA", "accepts_terms": True}
    return client.post("/auth/otp/register", body)


def test_code_signs_in_the_account_of_the_number(guest_client, phone_user):
    request_code(guest_client)

    response = verify_code(guest_client, get_sms_code())

    assert response.json()["user"]["id"] == str(phone_user.id)


def test_new_number_registers_without_email_or_password(guest_client):
    token = get_registration_token(guest_client)

    user = register_user(guest_client, token).json()["user"]

    assert (user["phone"], user["email"], user["has_password"]) == (PHONE, None, False)


def test_registration_token_cannot_sign_in_again(guest_client):
    token = get_registration_token(guest_client)
    register_user(guest_client, token)

    assert get_error(register_user(guest_client, token))["code"] == "phone_taken"


def test_registration_token_expires(guest_client, time_machine):
    token = get_registration_token(guest_client)

    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert get_error(register_user(guest_client, token))["code"] == "registration_expired"


def test_request_reply_does_not_reveal_the_account(guest_client, phone_user):
    known_reply = request_code(guest_client).json()
    unknown_reply = request_code(guest_client, "0559876543").json()

    assert known_reply == {**unknown_reply, "address": PHONE}


def test_invalid_number_is_refused_by_field(guest_client):
    error = get_error(request_code(guest_client, "05012345"))

    assert (error["attr"], error["code"]) == ("phone", "invalid_phone")


@pytest.mark.parametrize(("locale", "expected"), [("ar", "رمز الدخول"), ("en", "sign-in code")])
def test_sms_is_in_the_requested_language(guest_client, locale, expected):
    request_code(guest_client, locale=locale)

    assert expected in list_messages("sms", PHONE).get().body


def test_code_is_stored_hashed(guest_client):
    request_code(guest_client)

    assert re.fullmatch("[0-9a-f]{64}", OneTimeCode.objects.get().digest)


def test_code_works_once(guest_client, phone_user):
    request_code(guest_client)
    verify_code(guest_client, get_sms_code())

    assert get_error(verify_code(guest_client, get_sms_code()))["code"] == "code_expired"


def test_code_expires_after_five_minutes(guest_client, time_machine):
    request_code(guest_client)

    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert get_error(verify_code(guest_client, get_sms_code()))["code"] == "code_expired"


def test_wrong_code_reports_the_remaining_attempts(guest_client):
    request_code(guest_client)

    error = get_error(verify_code(guest_client, get_other_code(get_sms_code())))

    assert (error["code"], error["params"]) == ("wrong_code", {"remaining_count": 4})


def test_five_wrong_attempts_disable_the_correct_code(guest_client):
    request_code(guest_client)
    for _ in range(5):
        verify_code(guest_client, get_other_code(get_sms_code()))

    response = verify_code(guest_client, get_sms_code())

    assert get_error(response)["code"] == "code_attempts_exceeded"


def test_second_request_within_a_minute_reports_the_wait(guest_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    request_code(guest_client)
    time_machine.shift(20)

    error = get_error(request_code(guest_client, "+966 50 123 4567"))

    assert (error["code"], error["params"]) == ("throttled", {"seconds": 40})


@pytest.mark.parametrize(
    ("interval", "expected_count"), [(timedelta(minutes=2), 5), (timedelta(hours=1), 10)]
)
def test_sends_per_number_are_limited(guest_client, time_machine, interval, expected_count):
    for _ in range(12):
        request_code(guest_client)
        time_machine.move_to(timezone.now() + interval)

    assert list_messages("sms", PHONE).count() == expected_count


def test_sends_are_limited_per_ip_address(guest_client, settings):
    settings.CODE_LIMITS_PER_IP = {timedelta(hours=1): 1}
    request_code(guest_client)

    assert request_code(guest_client, "0559876543").status_code == 429


def test_failed_delivery_is_retried_by_the_periodic_task(guest_client, phone_user, monkeypatch):
    def fail_sending(self, **message):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr("mithaq.accounts.services.codes.enqueue_on_commit", lambda *args: None)
        patch.setattr(FakeSmsSender, "send_sms", fail_sending)
        request_code(guest_client)
        deliver_pending_codes()

    deliver_pending_codes()

    assert verify_code(guest_client, get_sms_code()).status_code == 200


def test_delivered_code_is_not_sent_again(guest_client):
    request_code(guest_client)

    deliver_pending_codes()

    assert list_messages("sms", PHONE).count() == 1


def test_periodic_task_deletes_expired_records(guest_client, time_machine):
    request_code(guest_client)
    time_machine.move_to(timezone.now() + timedelta(days=2))

    delete_expired_records()

    assert (OneTimeCode.objects.count(), RateLimitHit.objects.count()) == (0, 0)
