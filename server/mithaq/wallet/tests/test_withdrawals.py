from datetime import UTC, datetime
from functools import partial

import pytest
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.core.tests.support import (
    count_queries,
    create_idempotency_header,
    get_error,
    run_concurrently,
)
from mithaq.wallet.errors import InsufficientBalanceError, WithdrawalLimitError
from mithaq.wallet.history import list_balances
from mithaq.wallet.models import PayoutFailureReason, Withdrawal
from mithaq.wallet.provider import PayoutFailed
from mithaq.wallet.services.payouts import settle_withdrawal
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    add_pending_earning,
    withdraw_amount,
)


def post_withdrawal(client, method, amount="100", headers=None):
    body = {"payout_method_id": str(method.id), "amount": amount, "currency": "SAR"}
    return client.post("/withdrawals", body, headers=headers or create_idempotency_header())


def get_blockers(client):
    return client.get("/withdrawals/options?currency=SAR").json()["blockers"]


@pytest.mark.parametrize(("amount", "expected"), [("100", 170), ("٥٠", 220), ("270", 0)])
def test_request_debits_available_balance(client, user, method, amount, expected):
    post_withdrawal(client, method, amount)

    assert list_balances(user)[0].available == expected


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("300", "insufficient_balance"),
        ("270.01", "insufficient_balance"),
        ("49.99", "withdrawal_below_minimum"),
        ("-5", "invalid_amount"),
    ],
)
def test_refused_amount_names_its_cause(client, method, amount, expected_code):
    error = get_error(post_withdrawal(client, method, amount))

    assert (error["attr"], error["code"]) == ("amount", expected_code)


def test_pending_balance_cannot_be_withdrawn(client, user, method):
    add_pending_earning(user)

    assert get_error(post_withdrawal(client, method, "300"))["code"] == "insufficient_balance"


def test_requested_deletion_waives_minimum(client, method):
    User.objects.update(deletion_requested_at=timezone.now())

    assert post_withdrawal(client, method, "0.01").status_code == 201


def test_unverified_identity_is_refused(client, method):
    User.objects.update(verify_status="pending")

    assert get_error(post_withdrawal(client, method))["code"] == "identity_unverified"


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "pending"},
        {"status": "rejected"},
        {"removed_at": datetime(2027, 1, 1, tzinfo=UTC)},
        {"kind": "ewallet", "provider": "vodafone_cash"},
    ],
)
def test_unusable_method_is_refused(client, user, method, fields):
    response = post_withdrawal(client, PayoutMethodFactory(user=user, **fields))

    assert get_error(response)["code"] == "payout_method_unusable"


def test_method_of_another_user_is_refused(client, method):
    response = post_withdrawal(client, PayoutMethodFactory())

    assert get_error(response)["code"] == "payout_method_unusable"


def test_fourth_withdrawal_of_day_is_refused(client, method):
    for _ in range(3):
        withdraw_amount(method, 50)

    assert get_error(post_withdrawal(client, method))["code"] == "withdrawal_limit"


def test_failed_withdrawal_does_not_count_toward_limit(client, method):
    withdrawals = [withdraw_amount(method, 50) for _ in range(3)]

    failure = PayoutFailed(PayoutFailureReason.NAME_MISMATCH)
    settle_withdrawal(withdrawal_id=withdrawals[0].id, outcome=failure)

    assert post_withdrawal(client, method).status_code == 201


def test_limit_resets_at_midnight_in_riyadh(client, method, time_machine):
    time_machine.move_to(datetime(2099, 1, 1, 20, 59, tzinfo=UTC))
    for _ in range(3):
        withdraw_amount(method, 50)

    time_machine.move_to(datetime(2099, 1, 1, 21, 0, tzinfo=UTC))

    assert post_withdrawal(client, method).status_code == 201


def test_retry_with_same_key_withdraws_once(client, user, method):
    headers = create_idempotency_header()

    ids = {post_withdrawal(client, method, headers=headers).json()["id"] for _ in range(2)}

    assert (len(ids), list_balances(user)[0].available) == (1, 170)


def test_stranger_cannot_read_withdrawal(create_client, stranger, method):
    path = f"/withdrawals/{withdraw_amount(method).id}"

    assert create_client(stranger).get(path).status_code == 404


def test_options_list_what_new_user_lacks(create_client, stranger):
    expected = ["identity_unverified", "no_payout_method", "low_balance"]

    assert get_blockers(create_client(stranger)) == expected


def test_options_name_what_is_under_review(create_client, db):
    method = PayoutMethodFactory(status="pending", user__verify_status="pending")
    expected = ["identity_under_review", "payout_method_under_review", "low_balance"]

    assert get_blockers(create_client(method.user)) == expected


def test_options_have_no_blocker_when_ready(client, method):
    assert get_blockers(client) == []


def test_request_takes_its_query_count(client, method):
    """The count includes each SAVEPOINT and RELEASE."""
    assert count_queries(lambda: post_withdrawal(client, method)) == 24


def test_options_take_three_queries(client, method):
    assert count_queries(lambda: get_blockers(client)) == 3


@pytest.mark.parametrize(("password", "expected_status"), [("the-password", 204), ("other", 400)])
def test_confirmation_checks_password(client, user, password, expected_status):
    user.set_password("the-password")

    response = client.post("/withdrawals/confirmation", {"password": password})

    assert response.status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_requests_for_200_succeeds(method):
    withdraw = partial(withdraw_amount, method, 200)

    results = run_concurrently(withdraw, withdraw)

    assert {type(result) for result in results} == {Withdrawal, InsufficientBalanceError}


@pytest.mark.django_db(transaction=True)
def test_daily_limit_holds_across_concurrent_currencies(user, method):
    add_available_earning(user, currency="EGP")
    withdraw = partial(withdraw_amount, method, 50)
    withdraw()
    withdraw()

    results = run_concurrently(partial(withdraw, "SAR"), partial(withdraw, "EGP"))

    assert {type(result) for result in results} == {Withdrawal, WithdrawalLimitError}
