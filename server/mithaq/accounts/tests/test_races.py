from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from mithaq.accounts.models import OneTimeCode
from mithaq.accounts.services.phone_sign_in import request_sign_in_code, sign_in_by_phone
from mithaq.accounts.services.sessions import refresh_session, start_session
from mithaq.accounts.services.users import register_user
from mithaq.accounts.tests.support import PHONE, get_other_code, get_sms_code
from mithaq.core.tests.support import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

request_code = partial(request_sign_in_code, phone=PHONE, locale="ar", client_ip="192.0.2.1")


def count_outcomes(*operations):
    return Counter(type(result).__name__ for result in run_concurrently(*operations))


def test_concurrent_requests_for_one_number_send_one_code():
    assert count_outcomes(*[request_code] * 6) == {"CodeRequest": 1, "Throttled": 5}


def test_concurrent_requests_from_one_ip_address_keep_its_limit(settings):
    settings.CODE_LIMITS_PER_IP = {timedelta(hours=1): 2}
    requests = [partial(request_code, phone=f"+96650123456{index}") for index in range(6)]

    assert count_outcomes(*requests) == {"CodeRequest": 2, "Throttled": 4}


def test_concurrent_guesses_get_five_attempts():
    request_code()
    guess_code = partial(sign_in_by_phone, phone=PHONE, code=get_other_code(get_sms_code()))

    outcomes = count_outcomes(*[guess_code] * 8)

    assert (outcomes["WrongCodeError"], OneTimeCode.objects.get().attempt_count) == (4, 5)


def test_concurrent_uses_of_one_code_start_one_session(phone_user):
    request_code()
    sign_in = partial(sign_in_by_phone, phone=PHONE, code=get_sms_code())

    assert count_outcomes(sign_in, sign_in) == {"SessionTokens": 1, "CodeExpiredError": 1}


def test_concurrent_registrations_create_one_account():
    register_account = partial(register_user, name="سلمى", country="SA", email="salma@example.com")

    assert count_outcomes(register_account, register_account) == {"User": 1, "EmailTakenError": 1}


def test_concurrent_refreshes_both_succeed(user):
    refresh_tokens = partial(refresh_session, refresh=start_session(user=user).refresh)

    assert count_outcomes(refresh_tokens, refresh_tokens) == {"SessionTokens": 2}
