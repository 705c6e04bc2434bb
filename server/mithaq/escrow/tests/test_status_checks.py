from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest
from django.utils import timezone

from dev.backends.gateway import FakePaymentGateway, complete_action
from dev.fake_gateway.cards import FakeCard
from mithaq.escrow.gateway import GatewayResult, GatewayStatus, GatewayUnavailableError
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.services.settlement import settle_payment
from mithaq.escrow.tasks.payments import send_due_refunds
from mithaq.escrow.tests.builders import pay_hire
from mithaq.escrow.tests.payment_support import (
    post_hire,
    reload_row,
    update_row,
)
from mithaq.ledger.selectors import get_account_totals, get_escrow_balance
from mithaq.notifications.tests.support import list_notification_types

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("card", "expected_status"),
    [(FakeCard.TIMEOUT_THEN_SUCCESS, "succeeded"), (FakeCard.TIMEOUT_THEN_FAILURE, "failed")],
)
def test_timeout_stays_initiated_until_status_check(proposal, run_checks, card, expected_status):
    payment = pay_hire(proposal, card)

    run_checks(timedelta(minutes=1))

    assert (payment.status, reload_row(payment).status) == ("initiated", expected_status)


def test_background_failure_notifies_employer_once(proposal, run_checks):
    pay_hire(proposal, FakeCard.TIMEOUT_THEN_FAILURE)

    run_checks(timedelta(minutes=1))
    run_checks(timedelta(minutes=1))

    assert list_notification_types(proposal.job.employer) == ["hire_payment_failed"]


def test_success_found_after_worker_downtime_starts_contract(proposal, run_checks):
    payment = pay_hire(proposal, FakeCard.TIMEOUT_THEN_SUCCESS)

    run_checks(timedelta(days=3))

    assert reload_row(payment.contract).status == "active"


def test_apple_pay_requires_action_without_card(employer_client, proposal):
    reply = post_hire(employer_client, proposal, method="applepay").json()

    assert (reply["status"], reply["card_last_four"]) == ("initiated", "")
    assert "/dev/gateway/" in reply["action_url"]


@pytest.mark.parametrize(
    ("is_approved", "expected_outcome"),
    [(True, ("succeeded", None)), (False, ("failed", "authentication_failed"))],
)
def test_check_settles_completed_action(employer_client, proposal, is_approved, expected_outcome):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)
    complete_action(payment.gateway_ref, is_approved=is_approved)

    reply = employer_client.post(f"/payments/{payment.id}/check").json()

    assert (reply["status"], reply["failure_reason"]) == expected_outcome


def test_cancel_frees_job_for_another_payment(employer_client, proposal):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)

    reply = employer_client.post(f"/payments/{payment.id}/cancel").json()

    assert reply["failure_reason"] == "cancelled"
    assert pay_hire(proposal).status == "succeeded"


def test_cancel_keeps_payment_that_already_succeeded(employer_client, proposal):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)
    complete_action(payment.gateway_ref, is_approved=True)

    reply = employer_client.post(f"/payments/{payment.id}/cancel").json()

    assert reply["status"] == "succeeded"


def test_late_failure_does_not_undo_success(proposal):
    payment = pay_hire(proposal)

    settle_payment(payment_id=payment.id, result=GatewayResult(GatewayStatus.FAILED))

    assert reload_row(payment).status == "succeeded"


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "initiated"), (30, "failed")])
def test_pending_payment_expires_after_30_minutes(proposal, run_checks, minutes, expected_status):
    payment = pay_hire(proposal, FakeCard.SUCCESS_AFTER_EXPIRY)

    run_checks(timedelta(minutes=minutes))

    assert reload_row(payment).status == expected_status


def test_payment_expires_while_gateway_is_unavailable(proposal, run_checks):
    payment = pay_hire(proposal, FakeCard.TIMEOUT_THEN_SUCCESS)

    with patch.object(
        FakePaymentGateway, "get_payment_status", side_effect=GatewayUnavailableError
    ):
        run_checks(timedelta(minutes=30))

    assert reload_row(payment).failure_reason == "expired"


def test_success_after_expiry_is_refunded_with_fee(proposal, run_checks):
    late_payment = pay_hire(proposal, FakeCard.SUCCESS_AFTER_EXPIRY)
    run_checks(timedelta(minutes=30))
    pay_hire(proposal)

    run_checks(timedelta(minutes=20))
    send_due_refunds()

    refund = late_payment.refunds.get()
    assert (refund.total, refund.status) == (Decimal("307.50"), "sent_to_card")
    assert get_escrow_balance(late_payment.contract_id) == Decimal("300.00")
    assert get_account_totals("SAR")["gateway_fees"] == Decimal("7.50")
    assert find_discrepancies() == []


@pytest.mark.parametrize(
    "change",
    [
        lambda item: update_row(item, status="withdrawn"),
        lambda item: update_row(item, version=2),
        lambda item: update_row(item.job, status="closed"),
        lambda item: update_row(item.freelancer, deletion_requested_at=timezone.now()),
    ],
    ids=["withdrawn", "edited", "job_closed", "deletion_requested"],
)
def test_success_for_hire_that_no_longer_applies_is_refunded(proposal, run_checks, change):
    payment = pay_hire(proposal, FakeCard.TIMEOUT_THEN_SUCCESS)
    change(proposal)

    run_checks(timedelta(minutes=1))

    assert payment.refunds.get().total == Decimal("307.50")
    assert reload_row(payment.contract).started_at is None
    assert "late_payment_refunded" in list_notification_types(proposal.job.employer)


def test_abandoned_payment_is_not_checked_after_30_days(proposal, run_checks):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)

    run_checks(timedelta(days=31))

    assert reload_row(payment).next_check_at is None
