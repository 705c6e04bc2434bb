from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.backends.gateway import FakePaymentGateway
from dev.fake_gateway.cards import FakeCard
from dev.fake_gateway.models import FakeRefund
from mithaq.escrow.gateway import GatewayUnavailableError
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.services.refunds import request_refund, send_refund
from mithaq.escrow.tasks.payments import send_due_refunds
from mithaq.escrow.tests.builders import (
    create_funded_contract,
    create_funded_hourly_contract,
    fund_milestone,
    top_up_contract,
)
from mithaq.escrow.tests.payment_support import reload_row
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.ledger.tests.support import get_available_balance
from mithaq.notifications.tests.support import list_notification_types

pytestmark = pytest.mark.django_db


def refund_escrow(contract, amount, **options):
    return request_refund(
        contract=contract, amount=Decimal(amount), **{"ref_id": uuid4(), **options}
    )


def test_request_takes_amount_out_of_escrow_before_gateway_call():
    contract = create_funded_contract()

    (refund,) = refund_escrow(contract, "150")

    assert (refund.status, get_escrow_balance(contract.id)) == ("pending", Decimal("150.00"))
    assert not FakeRefund.objects.exists()


def test_full_refund_returns_amount_without_gateway_fee():
    contract = create_funded_contract()
    (refund,) = refund_escrow(contract, "300")

    send_due_refunds()

    assert (reload_row(refund).status, refund.payment.status) == ("sent_to_card", "refunded")
    assert FakeRefund.objects.get().amount == Decimal("300.00")


def test_card_refund_notifies_employer():
    contract = create_funded_contract()
    refund_escrow(contract, "300")

    send_due_refunds()

    assert "refund_sent_to_card" in list_notification_types(contract.employer)


def test_milestone_refund_goes_to_its_own_payment():
    contract = create_funded_contract()
    first_milestone, second_milestone = contract.milestones.all()
    fund_milestone(second_milestone)

    (refund,) = refund_escrow(contract, "300", milestone=first_milestone)

    assert refund.payment.milestone == first_milestone


def test_contract_refund_spans_payments_newest_first():
    contract = create_funded_hourly_contract()
    refund_escrow(contract, "600")
    top_up_contract(contract)

    refunds = refund_escrow(contract, "700")

    assert [(item.payment.purpose, item.amount) for item in refunds] == [
        ("top_up", 600),
        ("hire", 100),
    ]


def test_repeated_ref_id_refunds_once():
    contract, ref_id = create_funded_contract(), uuid4()
    refund_escrow(contract, "100", ref_id=ref_id)

    refund_escrow(contract, "100", ref_id=ref_id)

    assert get_escrow_balance(contract.id) == Decimal("200.00")


def test_zero_amount_creates_no_refund():
    assert refund_escrow(create_funded_contract(), "0") == []


@pytest.mark.parametrize("amount", ["300.01", "-1"])
def test_amount_outside_escrow_balance_raises(amount):
    with pytest.raises(ValueError, match="escrow_balance"):
        refund_escrow(create_funded_contract(), amount)


def test_refused_refund_is_available_in_wallet_at_once():
    contract = create_funded_contract(FakeCard.REFUND_REFUSED)
    (refund,) = refund_escrow(contract, "150")

    send_due_refunds()

    assert reload_row(refund).status == "sent_to_wallet"
    assert get_available_balance(contract.employer.wallets.get()) == Decimal("150.00")
    assert find_discrepancies() == []


def test_wallet_refund_notifies_employer():
    contract = create_funded_contract(FakeCard.REFUND_REFUSED)
    refund_escrow(contract, "150")

    send_due_refunds()

    assert "refund_sent_to_wallet" in list_notification_types(contract.employer)


def test_timed_out_refund_is_retried(time_machine):
    (refund,) = refund_escrow(create_funded_contract(), "150")
    with patch.object(FakePaymentGateway, "refund_payment", side_effect=GatewayUnavailableError):
        send_due_refunds()
    status_after_timeout = reload_row(refund).status

    time_machine.move_to(refund.created_at + timedelta(minutes=1))
    send_due_refunds()

    assert (status_after_timeout, reload_row(refund).status) == ("pending", "sent_to_card")


def test_refund_interrupted_after_gateway_call_is_paid_once():
    (refund,) = refund_escrow(create_funded_contract(), "150")
    exit_point = "mithaq.escrow.services.refunds.notify_refund"
    with patch(exit_point, side_effect=SystemExit), pytest.raises(SystemExit):
        send_refund(refund.id)

    send_due_refunds()

    assert (reload_row(refund).status, FakeRefund.objects.count()) == ("sent_to_card", 1)
