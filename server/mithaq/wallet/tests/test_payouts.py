from datetime import timedelta
from unittest.mock import call, patch

import pytest
from django.utils import timezone

from dev.backends.payout import FakePayoutProvider
from mithaq.core.tests.support import run_concurrently
from mithaq.notifications.models import Notification
from mithaq.wallet.history import list_balances
from mithaq.wallet.models import PayoutFailureReason
from mithaq.wallet.provider import PayoutFailed
from mithaq.wallet.services.payouts import settle_withdrawal
from mithaq.wallet.tasks import process_unsettled_withdrawals, send_withdrawal
from mithaq.wallet.tests.factories import PayoutMethodFactory, withdraw_amount


@pytest.fixture
def withdraw_an_hour_ago(user, method, time_machine):
    def withdraw_to_suffix(suffix):
        withdrawal = withdraw_amount(PayoutMethodFactory(user=user, number=f"SA03{suffix}"))
        time_machine.move_to(timezone.now() + timedelta(hours=1))
        return withdrawal

    return withdraw_to_suffix


def test_request_starts_processing_on_commit(user, method, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        withdraw_amount(method)

    assert user.withdrawals.get().status == "processing"


@pytest.mark.parametrize(
    ("suffix", "expected_status", "expected_available"),
    [("7519", "paid", 170), ("9999", "processing", 170), ("0000", "failed", 270)],
)
def test_outcome_sets_status_and_balance(
    user, withdraw_an_hour_ago, suffix, expected_status, expected_available
):
    withdraw_an_hour_ago(suffix)

    process_unsettled_withdrawals()

    assert user.withdrawals.get().status == expected_status
    assert list_balances(user)[0].available == expected_available


def test_provider_error_leaves_withdrawal_processing(user, withdraw_an_hour_ago):
    withdraw_an_hour_ago("7519")

    with patch.object(FakePayoutProvider, "send_payout", side_effect=TimeoutError):
        process_unsettled_withdrawals()

    assert user.withdrawals.get().status == "processing"


def test_each_unsettled_withdrawal_gets_a_task_that_expires_at_the_next_run(withdraw_an_hour_ago):
    withdrawals = [withdraw_an_hour_ago("7519"), withdraw_an_hour_ago("9999")]

    with patch.object(send_withdrawal, "apply_async") as apply_async:
        process_unsettled_withdrawals()

    assert apply_async.call_args_list == [call((item.id,), expires=60) for item in withdrawals]


def test_failure_is_excluded_from_withdrawn_total(user, withdraw_an_hour_ago):
    withdraw_an_hour_ago("0000")

    process_unsettled_withdrawals()

    assert list_balances(user)[0].withdrawn == 0


def test_late_failure_cannot_undo_payment(user, withdraw_an_hour_ago):
    withdrawal = withdraw_an_hour_ago("7519")
    process_unsettled_withdrawals()

    failure = PayoutFailed(PayoutFailureReason.TRANSFER_REFUSED)
    settle_withdrawal(withdrawal_id=withdrawal.id, outcome=failure)

    assert list_balances(user)[0].available == 170


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_reverse_failure_once(user, withdraw_an_hour_ago):
    withdraw_an_hour_ago("0000")

    run_concurrently(process_unsettled_withdrawals, process_unsettled_withdrawals)

    assert list_balances(user)[0].available == 270
    assert Notification.objects.filter(type="withdrawal_failed").count() == 1
