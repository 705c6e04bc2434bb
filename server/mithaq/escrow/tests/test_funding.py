from decimal import Decimal
from uuid import uuid4

import pytest

from dev.backends.gateway import complete_action
from dev.fake_gateway.cards import FakeCard
from mithaq.core.tests.support import count_queries, get_error
from mithaq.escrow.services.refunds import request_refund
from mithaq.escrow.services.status_checks import check_payment_status
from mithaq.escrow.tests.builders import (
    create_funded_contract,
    create_funded_hourly_contract,
    fund_milestone,
    pay_hire,
    top_up_contract,
)
from mithaq.escrow.tests.payment_support import (
    post_funding,
    reload_row,
    update_row,
)
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.tests.factories import ProposalMilestoneFactory

pytestmark = pytest.mark.django_db


def test_funding_next_milestone_adds_it_to_escrow(create_client):
    contract = create_funded_contract()
    milestone = contract.milestones.last()

    post_funding(create_client(contract.employer), contract, milestone_id=milestone.id)

    assert reload_row(milestone).status == "funded"
    assert get_escrow_balance(contract.id) == Decimal("600.00")


def test_funding_notifies_freelancer(create_client):
    contract = create_funded_contract()
    milestone = contract.milestones.last()

    post_funding(create_client(contract.employer), contract, milestone_id=milestone.id)

    assert "milestone_funded" in list_notification_types(contract.freelancer)


@pytest.mark.parametrize("seq", [1, 3])
def test_only_next_pending_milestone_is_fundable(employer_client, proposal, seq):
    ProposalMilestoneFactory(proposal=proposal, seq=3)
    contract = pay_hire(proposal).contract

    response = post_funding(
        employer_client, contract, milestone_id=contract.milestones.get(seq=seq).id
    )

    assert get_error(response)["code"] == "nothing_to_fund"


def test_funding_cannot_start_unpaid_contract(employer_client, proposal):
    payment = pay_hire(proposal, FakeCard.MADA_DECLINED)

    response = post_funding(employer_client, payment.contract, milestone_id=payment.milestone_id)

    assert get_error(response)["code"] == "nothing_to_fund"


def test_milestone_of_other_contract_is_not_found(create_client):
    contract = create_funded_contract()
    foreign_milestone = create_funded_contract().milestones.last()

    response = post_funding(
        create_client(contract.employer), contract, milestone_id=foreign_milestone.id
    )

    assert response.status_code == 404


def test_success_for_dropped_milestone_is_refunded():
    contract = create_funded_contract()
    milestone = contract.milestones.last()
    payment = fund_milestone(milestone, FakeCard.REQUIRES_3D_SECURE)
    update_row(milestone, status="dropped")
    complete_action(payment.gateway_ref, is_approved=True)

    payment = check_payment_status(payment_id=payment.id)

    assert payment.status == "refunded"
    assert get_escrow_balance(contract.id) == Decimal("300.00")


def test_top_up_restores_weekly_amount():
    contract = create_funded_hourly_contract()
    request_refund(contract=contract, amount=Decimal("600.00"), ref_id=uuid4())

    payment = top_up_contract(contract)

    assert (payment.amount, payment.gateway_fee) == (Decimal("600.00"), Decimal("15.00"))
    assert get_escrow_balance(contract.id) == Decimal("1000.00")


@pytest.mark.parametrize("create_contract", [create_funded_hourly_contract, create_funded_contract])
def test_full_or_fixed_contract_takes_no_top_up(create_client, create_contract):
    contract = create_contract()

    response = create_client(contract.employer).get(f"/contracts/{contract.id}/checkout")

    assert get_error(response)["code"] == "nothing_to_fund"


def test_history_lists_newest_payment_first_with_refunds(employer_client, proposal):
    pay_hire(proposal, FakeCard.MADA_DECLINED)
    contract = pay_hire(proposal).contract
    request_refund(contract=contract, amount=Decimal("150.00"), ref_id=uuid4())

    payments = employer_client.get(f"/contracts/{contract.id}/payments").json()["results"]

    assert [payment["status"] for payment in payments] == ["succeeded", "failed"]
    assert [(item["total"], item["status"]) for item in payments[0]["refunds"]] == [
        ("150.00", "pending")
    ]


def test_history_query_count_is_independent_of_page_size(employer_client, proposal):
    payments = [pay_hire(proposal, FakeCard.MADA_DECLINED) for _ in range(4)]
    path = f"/contracts/{payments[0].contract_id}/payments"

    small_page_count = count_queries(lambda: employer_client.get(path, {"page_size": 1}))
    large_page_count = count_queries(lambda: employer_client.get(path, {"page_size": 4}))

    assert small_page_count == large_page_count


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/contracts/{payment.contract_id}/checkout"),
        ("get", "/contracts/{payment.contract_id}/payments"),
        ("post", "/contracts/{payment.contract_id}/payments"),
        ("post", "/payments/{payment.id}/check"),
        ("post", "/payments/{payment.id}/cancel"),
    ],
)
def test_only_employer_finds_payment_endpoints(create_client, proposal, stranger, method, path):
    url = path.format(payment=pay_hire(proposal))

    responses = [
        getattr(create_client(user), method)(url) for user in (stranger, proposal.freelancer)
    ]

    assert [response.status_code for response in responses] == [404, 404]
