"""A process that exits at any step of a payment neither charges twice nor loses a charge."""

from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest

from dev.backends.gateway import FakePaymentGateway
from mithaq.core.tests.support import create_idempotency_key
from mithaq.escrow.gateway import GatewayUnavailableError
from mithaq.escrow.models import Payment
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.tests.builders import pay_hire
from mithaq.escrow.tests.payment_support import count_gateway_charges
from mithaq.ledger.selectors import get_escrow_balance

pytestmark = pytest.mark.django_db

BEFORE_CREATION = "dev.backends.gateway.FakePaymentGateway.create_payment"
BEFORE_CONFIRMATION = "dev.backends.gateway.FakePaymentGateway.confirm_payment"
BEFORE_SETTLEMENT = "mithaq.escrow.services.payments.settle_payment"
BEFORE_COMMIT = "mithaq.escrow.services.settlement.notify_funding"


def interrupt_hire(proposal, exit_point, key=None):
    with patch(exit_point, side_effect=SystemExit), pytest.raises(SystemExit):
        pay_hire(proposal, key=key)


@pytest.mark.parametrize(
    "exit_point", [BEFORE_CREATION, BEFORE_CONFIRMATION, BEFORE_SETTLEMENT, BEFORE_COMMIT]
)
def test_retry_with_same_key_completes_payment_once(proposal, exit_point):
    key = create_idempotency_key(proposal.job.employer)
    interrupt_hire(proposal, exit_point, key)

    payment = pay_hire(proposal, key=key)

    assert (payment.status, count_gateway_charges()) == ("succeeded", 1)
    assert get_escrow_balance(payment.contract_id) == Decimal("300.00")


@pytest.mark.parametrize(
    ("exit_point", "delay_minutes", "expected_status"),
    [
        (BEFORE_CREATION, 1, "failed"),
        (BEFORE_CONFIRMATION, 30, "failed"),
        (BEFORE_SETTLEMENT, 1, "succeeded"),
        (BEFORE_COMMIT, 1, "succeeded"),
    ],
)
def test_status_check_resolves_payment_without_retry(
    proposal, run_checks, exit_point, delay_minutes, expected_status
):
    interrupt_hire(proposal, exit_point)

    run_checks(timedelta(minutes=delay_minutes))

    assert Payment.objects.get().status == expected_status
    assert find_discrepancies() == []


def test_retry_of_abandoned_payment_does_not_charge(proposal, run_checks):
    key = create_idempotency_key(proposal.job.employer)
    interrupt_hire(proposal, BEFORE_CONFIRMATION, key)
    run_checks(timedelta(minutes=30))

    payment = pay_hire(proposal, key=key)

    assert (payment.status, count_gateway_charges()) == ("failed", 0)


def test_unavailable_gateway_fails_payment_before_any_charge(proposal):
    with patch.object(FakePaymentGateway, "create_payment", side_effect=GatewayUnavailableError):
        payment = pay_hire(proposal)

    assert (payment.status, payment.failure_reason) == ("failed", "gateway_unavailable")
