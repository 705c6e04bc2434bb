from datetime import timedelta

import pytest
from django.utils import timezone

from mithaq.accounts.tests.support import (
    NEW_PASSWORD,
    PASSWORD,
    PHONE,
    create_session_client,
    find_code,
    get_sms_code,
)
from mithaq.core.tests.support import get_error

pytestmark = pytest.mark.usefixtures("immediate_delivery")

NEW_EMAIL = "new@example.com"
TYPED_PHONE = {"phone": "050 123 4567", "country": "SA"}


@pytest.fixture
def client(email_user):
    return create_session_client(email_user)


def change_password(client, **proof):
    return client.post("/me/password", {"new_password": NEW_PASSWORD, **proof})


def change_email(client, mailoutbox, **proof):
    client.post("/me/email/request", {"email": NEW_EMAIL, **proof})
    code = find_code(mailoutbox[-1].body)
    return client.post("/me/email/verify", {"email": NEW_EMAIL, "code": code})


def add_phone(client):
    client.post("/me/phone/request", {**TYPED_PHONE, "password": PASSWORD})
    return client.post("/me/phone/verify", {**TYPED_PHONE, "code": get_sms_code()})


def test_current_password_confirms_a_password_change(client, email_user):
    change_password(client, password=PASSWORD)

    email_user.refresh_from_db()
    assert email_user.check_password(NEW_PASSWORD)


def test_emailed_code_confirms_a_password_change(client, mailoutbox):
    client.post("/me/confirmation-code")

    assert change_password(client, code=find_code(mailoutbox[0].body)).status_code == 200


def test_password_change_signs_out_other_devices_only(client, email_user):
    other_device = create_session_client(email_user)

    change_password(client, password=PASSWORD)

    assert (client.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


@pytest.mark.parametrize(
    ("proof", "expected_code"),
    [
        ({}, "confirmation_required"),
        ({"password": "wrong"}, "wrong_password"),
        ({"code": "123456"}, "code_expired"),
    ],
)
def test_change_without_valid_proof_is_refused(client, proof, expected_code):
    assert get_error(change_password(client, **proof))["code"] == expected_code


def test_password_guesses_are_throttled(client):
    for _ in range(10):
        change_password(client, password="wrong")

    assert change_password(client, password=PASSWORD).status_code == 429


def test_sign_in_code_does_not_confirm_identity(guest_client, phone_user):
    guest_client.post("/auth/otp/request", TYPED_PHONE)
    body = {"email": NEW_EMAIL, "code": get_sms_code()}

    response = create_session_client(phone_user).post("/me/email/request", body)

    assert get_error(response)["code"] == "code_expired"


def test_account_without_email_cannot_set_a_password(phone_user):
    response = change_password(create_session_client(phone_user), code="123456")

    assert get_error(response)["code"] == "email_required"


def test_phone_only_account_adds_an_email(phone_user, mailoutbox):
    client = create_session_client(phone_user)
    client.post("/me/confirmation-code")

    response = change_email(client, mailoutbox, code=get_sms_code())

    assert response.json()["email"] == NEW_EMAIL


def test_email_stays_until_its_code_is_entered(client, email_user):
    client.post("/me/email/request", {"email": NEW_EMAIL, "password": PASSWORD})

    assert client.get("/me").json()["email"] == email_user.email


def test_email_change_needs_confirmation(client):
    response = client.post("/me/email/request", {"email": NEW_EMAIL})

    assert get_error(response)["code"] == "confirmation_required"


def test_resend_needs_no_second_confirmation(client, time_machine):
    client.post("/me/email/request", {"email": NEW_EMAIL, "password": PASSWORD})
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert client.post("/me/email/request", {"email": NEW_EMAIL}).status_code == 200


def test_email_change_notifies_the_previous_address(client, email_user, mailoutbox):
    change_email(client, mailoutbox, password=PASSWORD)

    assert [message.to for message in mailoutbox] == [[NEW_EMAIL], [email_user.email]]


def test_code_works_only_for_the_account_that_requested_it(client, stranger, mailoutbox):
    client.post("/me/email/request", {"email": NEW_EMAIL, "password": PASSWORD})
    body = {"email": NEW_EMAIL, "code": find_code(mailoutbox[0].body)}

    response = create_session_client(stranger).post("/me/email/verify", body)

    assert get_error(response)["code"] == "code_expired"


def test_code_adds_a_phone_number(client):
    assert add_phone(client).json()["phone"] == PHONE


def test_number_of_another_account_is_refused_after_its_code(client, phone_user):
    assert get_error(add_phone(client))["code"] == "phone_taken"
