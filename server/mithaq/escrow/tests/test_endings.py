from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from mithaq.contracts.models import AmendmentStatus, ContractStatus, MilestoneStatus
from mithaq.contracts.notification_types import MILESTONE_DROPPED
from mithaq.contracts.services.amendments import request_cancellation
from mithaq.contracts.services.settlement import drop_milestone
from mithaq.contracts.tests.builders import (
    create_funded_milestone,
    create_submitted_milestone,
    dispute_milestone,
    get_notified_users,
)
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import create_idempotency_header
from mithaq.escrow.services.endings import refund_milestone, settle_frozen_milestone, split_escrow
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tests.builders import fund_milestone
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals

pytestmark = pytest.mark.django_db


def post_action(client, milestone, action):
    return client.post(f"/milestones/{milestone.id}/{action}", headers=create_idempotency_header())


def apply_ruling(milestone, percent):
    dispute_milestone(milestone)
    return settle_frozen_milestone(milestone_id=milestone.id, percent_to_freelancer=percent)


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_either_party_drops_unfunded_milestone(create_client, role):
    contract = create_funded_milestone().contract

    response = post_action(
        create_client(getattr(contract, role)), contract.milestones.get(seq=2), "drop"
    )

    assert response.json()["milestones"][1]["status"] == "dropped"
    assert response.json()["totals"]["remaining"] == "0.00"


def test_drop_notifies_other_party():
    contract = create_funded_milestone().contract

    drop_milestone(user=contract.employer, milestone_id=contract.milestones.get(seq=2).id)

    assert get_notified_users(MILESTONE_DROPPED) == [contract.freelancer]


@pytest.mark.parametrize("action", ["drop", "refund"])
def test_employer_cannot_drop_or_refund_funded_milestone(create_client, action):
    milestone = create_funded_milestone()

    response = post_action(create_client(milestone.contract.employer), milestone, action)

    assert response.status_code == 409


def test_freelancer_consent_refunds_amount_without_gateway_fee(create_client):
    milestone = create_funded_milestone()

    response = post_action(create_client(milestone.contract.freelancer), milestone, "refund")

    totals = get_account_totals("SAR")
    assert response.json()["milestones"][0]["status"] == "refunded"
    assert (totals[Account.ESCROW], totals[Account.CARD_REFUNDS]) == (0, 300)


def test_refund_accepts_open_cancellation_request():
    milestone = create_funded_milestone()
    contract = milestone.contract
    request = request_cancellation(user=contract.employer, milestone_id=milestone.id, reason="تأجل")

    refund_milestone(user=contract.freelancer, milestone_id=milestone.id)

    request.refresh_from_db()
    assert request.status == AmendmentStatus.ACCEPTED


def test_contract_with_money_in_escrow_cannot_be_ended(create_client):
    contract = create_funded_milestone().contract

    response = create_client(contract.employer).post(f"/contracts/{contract.id}/end")

    assert response.status_code == 409


def test_ending_after_a_release_completes_contract(create_client):
    milestone = create_submitted_milestone()
    contract = milestone.contract
    approve_milestone(user=contract.employer, milestone_id=milestone.id)

    response = create_client(contract.freelancer).post(f"/contracts/{contract.id}/end")

    assert response.json()["status"] == "completed"


def test_ending_with_nothing_released_cancels_contract(create_client):
    milestone = create_funded_milestone()
    contract = milestone.contract
    refund_milestone(user=contract.freelancer, milestone_id=milestone.id)

    response = create_client(contract.employer).post(f"/contracts/{contract.id}/end")

    assert response.json()["status"] == "cancelled"


def test_frozen_milestone_makes_contract_disputed():
    milestone = dispute_milestone(create_submitted_milestone())

    assert milestone.is_frozen
    assert milestone.contract.status == ContractStatus.DISPUTED


def test_milestone_has_one_open_dispute():
    milestone = dispute_milestone(create_submitted_milestone())

    with pytest.raises(ActionNotAllowedError):
        dispute_milestone(milestone)


def test_unfunded_milestone_cannot_be_disputed():
    pending_milestone = create_funded_milestone().contract.milestones.get(seq=2)

    with pytest.raises(ActionNotAllowedError):
        dispute_milestone(pending_milestone)


@pytest.mark.parametrize(
    ("percent", "expected_amounts", "expected_status"),
    [
        (50, (135, 15, 150), MilestoneStatus.RELEASED),
        (100, (270, 30, 0), MilestoneStatus.RELEASED),
        (0, (0, 0, 300), MilestoneStatus.REFUNDED),
    ],
)
def test_ruling_splits_gross_before_commission(percent, expected_amounts, expected_status):
    milestone = apply_ruling(create_submitted_milestone(), percent)

    totals = get_account_totals("SAR")
    accounts = (Account.WALLET, Account.COMMISSION, Account.CARD_REFUNDS)
    assert tuple(totals[account] for account in accounts) == expected_amounts
    assert milestone.status == expected_status


def test_ledger_balances_after_even_split():
    apply_ruling(create_submitted_milestone(), 50)

    assert get_account_totals("SAR") == {
        Account.CHARGES: Decimal("-307.50"),
        Account.GATEWAY_FEES: Decimal("7.50"),
        Account.ESCROW: 0,
        Account.WALLET: 135,
        Account.COMMISSION: 15,
        Account.CARD_REFUNDS: 150,
        Account.WITHDRAWALS: 0,
    }


def test_contract_detail_shows_the_split(create_client):
    contract = apply_ruling(create_submitted_milestone(), 50).contract

    detail = create_client(contract.employer).get(f"/contracts/{contract.id}").json()

    assert detail["milestones"][0]["earnings"] == {"net": "135.00", "commission": "15.00"}
    assert (detail["totals"]["paid"], detail["totals"]["refunded"]) == ("150.00", "150.00")


def test_ruling_reactivates_contract_with_remaining_milestones():
    assert apply_ruling(create_submitted_milestone(), 50).contract.status == ContractStatus.ACTIVE


def test_full_refund_by_ruling_completes_contract():
    milestone = apply_ruling(create_submitted_milestone(second_milestone=None), 0)

    assert milestone.contract.status == ContractStatus.COMPLETED


def test_contract_stays_disputed_while_another_milestone_is_frozen():
    first_milestone = create_submitted_milestone()
    second_milestone = first_milestone.contract.milestones.get(seq=2)
    fund_milestone(second_milestone)
    dispute_milestone(second_milestone)

    assert apply_ruling(first_milestone, 50).contract.status == ContractStatus.DISPUTED


def test_ruling_applies_once():
    milestone = apply_ruling(create_submitted_milestone(), 50)

    with pytest.raises(ActionNotAllowedError):
        settle_frozen_milestone(milestone_id=milestone.id, percent_to_freelancer=100)


@given(amount=st.decimals("0.01", "10000000.00", places=2), percent=st.integers(0, 100))
def test_split_shares_are_non_negative_and_sum_to_amount(amount, percent):
    split = split_escrow(amount=amount, percent_to_freelancer=percent)

    assert min(split.released_amount, split.refunded_amount) >= 0
    assert split.released_amount + split.refunded_amount == amount
