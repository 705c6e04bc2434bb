from datetime import timedelta

import pytest
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.accounts.services.standing import suspend_user
from mithaq.accounts.tests.support import PASSWORD, REGISTRATION, create_token_client
from mithaq.core.tests.support import get_error


def register_user(client, **overrides):
    return client.post("/auth/register", {**REGISTRATION, **overrides})


def sign_in(client, email="salma@example.com", password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def test_registration_returns_a_working_session(guest_client):
    response = register_user(guest_client)

    session = response.json()
    assert response.status_code == 201
    assert create_token_client(session["access"]).get("/me").json() == session["user"]


def test_registration_records_the_accepted_terms_version(guest_client, settings):
    settings.TERMS_VERSION = "2031-05"

    register_user(guest_client)

    assert User.objects.get(terms_accepted_at__isnull=False).terms_version == "2031-05"


def test_registration_cannot_grant_agent_rights(guest_client):
    response = register_user(guest_client, is_agent=True)

    assert response.json()["user"]["is_agent"] is False


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "١٢٣", "invalid_name"),
        ("name", "س" * 81, "max_length"),
        ("email", "salma", "invalid_email"),
        ("country", "ZZ", "invalid_country"),
        ("accepts_terms", False, "terms_not_accepted"),
        ("password", "aB3$x", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "٨٣٧٤٦٥٠١٩٢", "password_entirely_numeric"),
        ("password", "x7" * 65, "max_length"),
    ],
)
def test_registration_names_the_invalid_field(guest_client, field, value, expected_code):
    error = get_error(register_user(guest_client, **{field: value}))

    assert (error["attr"], error["code"]) == (field, expected_code)


def test_email_in_another_letter_case_is_taken(guest_client, email_user):
    response = register_user(guest_client, email="SALMA@example.com")

    assert get_error(response)["code"] == "email_taken"


def test_registrations_are_limited_per_ip_address(guest_client, settings):
    settings.REGISTRATION_LIMITS_PER_IP = {timedelta(hours=1): 1}
    register_user(guest_client)

    assert register_user(guest_client, email="other@example.com").status_code == 429


def test_sign_in_accepts_email_as_typed(guest_client, email_user):
    response = sign_in(guest_client, email=" Salma@Example.com ")

    assert response.json()["user"]["id"] == str(email_user.id)


def test_sign_in_accepts_arabic_digits_in_the_password(guest_client, email_user):
    assert sign_in(guest_client, password="correct-horse-٧").status_code == 200


def test_sign_in_ignores_an_expired_token_in_the_header(email_user):
    assert sign_in(create_token_client("expired")).status_code == 200


def test_suspended_user_signs_in_and_sees_the_reason(guest_client, email_user):
    suspend_user(user=email_user, reason="طلب الدفع خارج المنصة")

    response = sign_in(guest_client)

    assert response.json()["user"]["suspension"]["reason"] == "طلب الدفع خارج المنصة"


def test_wrong_password_and_unknown_email_get_the_same_reply(guest_client, email_user):
    wrong_password_response = sign_in(guest_client, password="wrong")
    unknown_email_response = sign_in(guest_client, email="nobody@example.com")

    assert get_error(wrong_password_response)["code"] == "invalid_credentials"
    assert wrong_password_response.json() == unknown_email_response.json()


def test_ten_failures_block_even_the_correct_password(guest_client, email_user):
    for _ in range(10):
        sign_in(guest_client, password="wrong")

    assert get_error(sign_in(guest_client))["code"] == "throttled"


def test_sign_in_block_ends_after_fifteen_minutes(guest_client, email_user, time_machine):
    for _ in range(10):
        sign_in(guest_client, password="wrong")

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert sign_in(guest_client).status_code == 200


def test_successful_sign_ins_do_not_count_toward_the_block(guest_client, email_user):
    status_codes = {sign_in(guest_client).status_code for _ in range(11)}

    assert status_codes == {200}


def test_sign_ins_are_limited_per_ip_address(guest_client, email_user, settings):
    settings.SIGN_IN_LIMITS_PER_IP = {timedelta(minutes=15): 1}
    sign_in(guest_client, email="nobody@example.com")

    assert sign_in(guest_client).status_code == 429
