"""Anyone can register with any address, so a password reset must revoke that access."""

import pytest
from django.contrib.auth.hashers import make_password

from mithaq.accounts.errors import InvalidCredentialsError
from mithaq.accounts.models import User
from mithaq.accounts.services import credentials
from mithaq.accounts.services.sessions import start_session
from mithaq.accounts.tests.support import (
    NEW_PASSWORD,
    PASSWORD,
    PHONE,
    create_session_client,
    find_code,
    get_sms_code,
    list_messages,
)

pytestmark = pytest.mark.usefixtures("immediate_delivery")

PHONE_INPUT = {"phone": PHONE, "country": "SA"}


@pytest.fixture(autouse=True)
def relaxed_code_limits(settings):
    settings.CODE_LIMITS_PER_ADDRESS = dict.fromkeys(settings.CODE_LIMITS_PER_ADDRESS, 10)


@pytest.fixture
def reset_password(guest_client, mailoutbox):
    def reset_by_email(email):
        guest_client.post("/auth/password-reset/request", {"email": email})
        code = find_code(mailoutbox[-1].body)
        body = {"email": email, "code": code, "new_password": NEW_PASSWORD}
        return guest_client.post("/auth/password-reset/verify", body).json()["user"]

    return reset_by_email


def add_phone(user, password=PASSWORD):
    client = create_session_client(user)
    client.post("/me/phone/request", {**PHONE_INPUT, "password": password})
    client.post("/me/phone/verify", {**PHONE_INPUT, "code": get_sms_code()})


def test_registrant_phone_no_longer_signs_in_after_a_reset(
    guest_client, email_user, reset_password
):
    add_phone(email_user)
    reset_password(email_user.email)

    guest_client.post("/auth/otp/request", PHONE_INPUT)
    response = guest_client.post("/auth/otp/verify", {**PHONE_INPUT, "code": get_sms_code()})

    assert list(response.json()) == ["registration_token"]


def test_email_owner_is_notified_of_the_removal(email_user, reset_password, mailoutbox):
    add_phone(email_user)

    reset_password(email_user.email)

    assert mailoutbox[-1].subject == "تأكّد بريدك في ميثاق"


def test_removed_phone_is_notified_of_the_change(email_user, reset_password):
    add_phone(email_user)

    reset_password(email_user.email)

    assert "تغيّرت بيانات الدخول" in list_messages("sms", PHONE).last().body


def test_phone_added_after_a_reset_survives_the_next_reset(email_user, reset_password):
    reset_password(email_user.email)
    email_user.refresh_from_db()
    add_phone(email_user, NEW_PASSWORD)

    assert reset_password(email_user.email)["phone"] == PHONE


def test_reset_keeps_the_phone_added_before_the_email_was_verified(
    email_user, reset_password, mailoutbox
):
    add_phone(email_user)
    client = create_session_client(email_user)
    client.post("/me/email-verification/request")
    client.post("/me/email-verification/verify", {"code": find_code(mailoutbox[-1].body)})

    assert reset_password(email_user.email)["phone"] == PHONE


def test_reset_keeps_the_phone_when_the_email_was_added_by_code(
    phone_user, reset_password, mailoutbox
):
    email = "omar@example.com"
    client = create_session_client(phone_user)
    client.post("/me/confirmation-code")
    client.post("/me/email/request", {"email": email, "code": get_sms_code()})
    client.post("/me/email/verify", {"email": email, "code": find_code(mailoutbox[-1].body)})

    assert reset_password(email)["phone"] == PHONE


def test_sign_in_concurrent_with_a_reset_starts_no_session(email_user):
    User.objects.update(password=make_password(NEW_PASSWORD))

    with pytest.raises(InvalidCredentialsError):
        start_session(user=email_user)


def test_password_change_concurrent_with_a_reset_is_refused(email_user):
    User.objects.update(password=make_password(NEW_PASSWORD))

    with pytest.raises(InvalidCredentialsError):
        credentials.change_password(
            user=email_user, new_password=PASSWORD, current_session_id=None, password=PASSWORD
        )


def test_phone_change_concurrent_with_a_reset_is_refused(email_user):
    credentials.request_address_change(
        user=email_user, address=PHONE, client_ip="127.0.0.1", password=PASSWORD
    )
    User.objects.update(password=make_password(NEW_PASSWORD))

    with pytest.raises(InvalidCredentialsError):
        credentials.change_address(user=email_user, address=PHONE, code=get_sms_code())
