from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from django.db import IntegrityError

from dev.backends.gateway import complete_action
from dev.fake_gateway.cards import FakeCard
from mithaq.contracts.models import Contract
from mithaq.core.errors import ConflictError
from mithaq.core.tests.support import create_idempotency_header, run_concurrently
from mithaq.escrow.models import Payment
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.services.refunds import request_refund, send_refund
from mithaq.escrow.services.status_checks import cancel_payment, check_payment_status
from mithaq.escrow.tests.builders import create_funded_contract, fund_milestone, pay_hire
from mithaq.escrow.tests.payment_support import (
    count_gateway_charges,
    post_hire,
)
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.tests.factories import ProposalFactory

pytestmark = pytest.mark.django_db(transaction=True)


def count_conflicts(results):
    return sum(isinstance(result, ConflictError) for result in results)


def test_two_hires_for_one_job_start_one_contract(proposal):
    other_proposal = ProposalFactory(job=proposal.job)

    results = run_concurrently(partial(pay_hire, proposal), partial(pay_hire, other_proposal))

    assert (count_conflicts(results), count_gateway_charges()) == (1, 1)
    assert Contract.objects.get().status == "active"


def test_concurrent_requests_with_same_key_charge_once(create_client, proposal):
    headers = create_idempotency_header()
    clients = [create_client(proposal.job.employer) for _ in range(2)]

    responses = run_concurrently(
        *(partial(post_hire, client, proposal, headers=headers) for client in clients)
    )

    assert {response.json()["id"] for response in responses} == {str(Payment.objects.get().id)}
    assert count_gateway_charges() == 1


def test_two_payments_for_one_milestone_fund_it_once():
    contract = create_funded_contract()

    results = run_concurrently(
        *(partial(fund_milestone, contract.milestones.last()) for _ in range(2))
    )

    assert count_conflicts(results) == 1
    assert get_escrow_balance(contract.id) == Decimal("600.00")


def test_concurrent_check_and_cancel_settle_success_once(proposal):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)
    complete_action(payment.gateway_ref, is_approved=True)

    results = run_concurrently(
        partial(check_payment_status, payment_id=payment.id),
        partial(cancel_payment, payment_id=payment.id),
    )

    assert [result.status for result in results] == ["succeeded", "succeeded"]
    assert list_notification_types(proposal.freelancer) == ["contract_started"]
    assert find_discrepancies() == []


def test_two_workers_credit_refused_refund_once():
    contract = create_funded_contract(FakeCard.REFUND_REFUSED)
    (refund,) = request_refund(contract=contract, amount=Decimal("150.00"), ref_id=uuid4())

    run_concurrently(partial(send_refund, refund.id), partial(send_refund, refund.id))

    assert contract.employer.wallets.get().balance == Decimal("150.00")
    assert list_notification_types(contract.employer).count("refund_sent_to_wallet") == 1


@pytest.mark.parametrize(
    ("card", "expected_constraint"),
    [
        (FakeCard.REQUIRES_3D_SECURE, "job_has_one_payment_in_flight"),
        (FakeCard.VISA_APPROVED, "milestone_has_one_live_payment"),
    ],
)
def test_database_refuses_second_payment(proposal, card, expected_constraint):
    duplicate = pay_hire(proposal, card)
    duplicate.id, duplicate.status = uuid4(), "initiated"

    with pytest.raises(IntegrityError, match=expected_constraint):
        Payment.objects.bulk_create([duplicate])
