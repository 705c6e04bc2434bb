import re

import pytest
from django.core import mail
from django.test import Client

from dev.models import SentMessage
from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import PHONE, find_code, get_other_code
from mithaq.wallet.tests.factories import add_available_earning

PATH = "/delete-account?lang=en"
EMAIL = "salma@example.com"


@pytest.fixture
def user(db):
    return UserFactory(email=EMAIL, phone=PHONE)


@pytest.fixture
def submit_form(db, client, django_capture_on_commit_callbacks):
    def post_fields(**fields):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(PATH, fields)

    return post_fields


def list_sent_messages():
    return [*mail.outbox, *SentMessage.objects.filter(channel="sms")]


def get_sent_code():
    [message] = list_sent_messages()
    return find_code(message.body)


def get_comparable_reply(response, address):
    text = re.sub(r'name="csrfmiddlewaretoken" value="\w+"', "", response.text)
    return response.status_code, text.replace(address, "")


@pytest.mark.parametrize(
    ("query", "expected_root", "expected_text"),
    [
        ("", 'lang="ar" dir="rtl"', "لديك 7 أيام"),
        ("?lang=en", 'lang="en" dir="ltr"', "You have 7 days"),
    ],
)
def test_page_is_in_the_requested_language(client, query, expected_root, expected_text):
    text = client.get(f"/delete-account{query}").text

    assert expected_root in text
    assert expected_text in text


@pytest.mark.parametrize(
    ("typed_address", "address"),
    [(" Salma@Example.com ", EMAIL), ("٠٥٠ ١٢٣ ٤٥٦٧", PHONE), ("00966501234567", PHONE)],
)
def test_code_requests_the_deletion(user, submit_form, typed_address, address):
    submit_form(address=typed_address, country="SA")

    response = submit_form(address=address, code=get_sent_code())

    user.refresh_from_db()
    assert user.deletion_requested_at is not None
    assert "We will delete your account on" in response.text


def test_result_names_what_the_deletion_waits_for(user, submit_form):
    add_available_earning(user)
    submit_form(address=EMAIL)

    response = submit_form(address=EMAIL, code=get_sent_code())

    assert "A balance to withdraw" in response.text


def test_wrong_code_requests_nothing(user, submit_form):
    submit_form(address=EMAIL)

    response = submit_form(address=EMAIL, code=get_other_code(get_sent_code()))

    user.refresh_from_db()
    assert user.deletion_requested_at is None
    assert "The code is wrong." in response.text


def test_replies_do_not_reveal_whether_an_account_exists(user, submit_form):
    def list_replies(address):
        responses = [submit_form(address=address)]
        wrong_code = get_other_code(get_sent_code())
        responses += [submit_form(address=address, code=wrong_code) for _ in range(6)]
        responses += [submit_form(address=address)]
        return [get_comparable_reply(response, address) for response in responses]

    assert list_replies(EMAIL) == list_replies("nobody@mail.test")


def test_unknown_address_gets_no_message(submit_form):
    submit_form(address=EMAIL)

    assert list_sent_messages() == []


def test_page_shares_the_apps_limit_on_codes(user, guest_client, submit_form):
    guest_client.post("/auth/otp/request", {"phone": PHONE, "country": "SA"})

    assert submit_form(address=PHONE).status_code == 429


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"address": "salma@"},
        {"address": f"{'a' * 300}@example.com"},
        {"address": "0501234567", "country": "??"},
        {"address": EMAIL, "code": "12"},
    ],
)
def test_bad_input_is_explained(submit_form, fields):
    response = submit_form(**fields)

    assert response.status_code == 400
    assert '<span role="alert">' in response.text


def test_typed_markup_stays_text(submit_form):
    assert "<script>" not in submit_form(address='"><script>').text


def test_post_without_a_csrf_token_is_refused(user):
    response = Client(enforce_csrf_checks=True).post(PATH, {"address": EMAIL})

    assert response.status_code == 403
