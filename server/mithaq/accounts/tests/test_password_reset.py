import pytest

from mithaq.accounts.tests.support import (
    NEW_PASSWORD,
    create_session_client,
    find_code,
    get_other_code,
)
from mithaq.core.tests.support import get_error

pytestmark = pytest.mark.usefixtures("immediate_delivery")

EMAIL = "salma@example.com"


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset/request", {"email": email})


def reset_password(client, code, email=EMAIL, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "new_password": new_password}
    return client.post("/auth/password-reset/verify", body)


@pytest.fixture
def code(guest_client, email_user, mailoutbox):
    request_reset(guest_client)
    return find_code(mailoutbox[0].body)


def test_reset_sets_the_new_password(guest_client, code):
    reset_password(guest_client, code)

    response = guest_client.post("/auth/login", {"email": EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_signs_out_every_other_device(guest_client, email_user, code):
    other_device = create_session_client(email_user)

    reset_password(guest_client, code)

    assert other_device.get("/me").status_code == 401


def test_weak_password_does_not_consume_the_code(guest_client, code):
    reset_password(guest_client, code, new_password="password123")

    assert reset_password(guest_client, code).status_code == 200


def test_unknown_email_gets_no_message(guest_client, mailoutbox):
    response = request_reset(guest_client, "nobody@example.com")

    assert (response.status_code, mailoutbox) == (200, [])


def test_wrong_code_does_not_reveal_the_account(guest_client, code):
    request_reset(guest_client, "nobody@example.com")

    known_response = reset_password(guest_client, get_other_code(code))
    unknown_response = reset_password(guest_client, code, email="nobody@example.com")

    assert get_error(known_response)["code"] == "wrong_code"
    assert known_response.json() == unknown_response.json()
