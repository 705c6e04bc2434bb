import pytest

from mithaq.accounts.tests.support import (
    REGISTRATION,
    create_session_client,
    create_token_client,
    find_code,
    get_other_code,
)
from mithaq.core.tests.support import get_error

pytestmark = pytest.mark.usefixtures("immediate_delivery")

EMAIL = REGISTRATION["email"]


@pytest.fixture
def client(guest_client, mailoutbox):
    return create_token_client(guest_client.post("/auth/register", REGISTRATION).json()["access"])


@pytest.fixture
def code(client, mailoutbox):
    return find_code(mailoutbox[0].body)


def request_verification(client):
    return client.post("/me/email-verification/request")


def verify_email(client, code):
    return client.post("/me/email-verification/verify", {"code": code})


def test_registered_email_is_unverified(client):
    assert client.get("/me").json()["has_unverified_email"] is True


def test_phone_only_account_has_no_unverified_email(phone_user):
    assert create_session_client(phone_user).get("/me").json()["has_unverified_email"] is False


def test_registration_sends_one_code_in_the_account_language(client, mailoutbox):
    assert [(message.to, message.subject) for message in mailoutbox] == [
        ([EMAIL], "رمز تأكيد بريدك في ميثاق")
    ]


def test_registration_code_verifies_the_email(client, code):
    verify_email(client, code)

    assert client.get("/me").json()["has_unverified_email"] is False


def test_requested_code_verifies_the_email(client, mailoutbox):
    request_verification(client)

    response = verify_email(client, find_code(mailoutbox[1].body))

    assert response.json()["has_unverified_email"] is False


def test_wrong_code_is_refused(client, code):
    assert get_error(verify_email(client, get_other_code(code)))["code"] == "wrong_code"


def test_code_does_not_verify_another_account(code, stranger):
    response = verify_email(create_session_client(stranger), code)

    assert get_error(response)["code"] == "code_expired"


def test_second_request_within_a_minute_is_throttled(client):
    request_verification(client)

    assert request_verification(client).status_code == 429


def test_verified_email_gets_no_code(client, code):
    verify_email(client, code)

    assert get_error(request_verification(client))["code"] == "no_unverified_email"


def test_phone_only_account_gets_no_code(phone_user):
    response = request_verification(create_session_client(phone_user))

    assert get_error(response)["code"] == "no_unverified_email"


def test_exhausted_code_limit_does_not_block_registration(guest_client):
    guest_client.post("/auth/password-reset/request", {"email": EMAIL})

    assert guest_client.post("/auth/register", REGISTRATION).status_code == 201


def test_registration_code_does_not_throttle_a_password_reset(client, guest_client):
    response = guest_client.post("/auth/password-reset/request", {"email": EMAIL})

    assert response.status_code == 200
