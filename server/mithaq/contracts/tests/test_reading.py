import pytest

from mithaq.contracts.models import ContractStatus
from mithaq.contracts.services.activation import prepare_contract
from mithaq.contracts.services.delivery import request_changes
from mithaq.contracts.tests.builders import dispute_milestone, submit_milestone
from mithaq.contracts.tests.factories import ContractFactory, MilestoneFactory
from mithaq.core.tests.support import count_queries, create_idempotency_header
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tests.builders import (
    create_funded_contract,
    create_funded_hourly_contract,
    fund_milestone,
)
from mithaq.proposals.tests.factories import ProposalFactory


def get_detail(client, contract):
    return client.get(f"/contracts/{contract.id}").json()


def list_ids(client, **query):
    return [row["id"] for row in client.get("/contracts", query).json()["results"]]


def advance_milestone(state, milestone):
    employer = milestone.contract.employer
    if state != "funded":
        submit_milestone(milestone)
    if state == "changes_requested":
        request_changes(user=employer, milestone_id=milestone.id, reason="كبّر الخط.")
    if state == "frozen":
        dispute_milestone(milestone)
    if state == "released":
        approve_milestone(user=employer, milestone_id=milestone.id)


def test_list_filters_by_role(contract, employer_client):
    own_work = ContractFactory(proposal__freelancer=contract.employer)

    assert list_ids(employer_client, role="employer") == [str(contract.id)]
    assert list_ids(employer_client, role="freelancer") == [str(own_work.id)]


def test_list_filters_by_several_statuses(contract, employer_client):
    completed, cancelled = [
        ContractFactory(proposal__job__employer=contract.employer, status=status)
        for status in (ContractStatus.COMPLETED, ContractStatus.CANCELLED)
    ]

    ids = list_ids(employer_client, status=["completed", "cancelled"])

    assert ids == [str(cancelled.id), str(completed.id)]


def test_list_omits_unpaid_contracts(db, create_client):
    contract = prepare_contract(proposal=ProposalFactory())

    assert list_ids(create_client(contract.employer)) == []


def test_freelancer_cannot_read_unpaid_contract(db, create_client):
    contract = prepare_contract(proposal=ProposalFactory())

    assert create_client(contract.freelancer).get(f"/contracts/{contract.id}").status_code == 404


def test_unpaid_contract_has_no_actions(db, create_client):
    contract = prepare_contract(proposal=ProposalFactory())

    detail = get_detail(create_client(contract.employer), contract)

    assert detail["allowed_actions"] == detail["milestones"][0]["allowed_actions"] == []


def test_list_query_count_is_independent_of_page_size(contract, employer_client):
    for _ in range(3):
        create_funded_contract(job__employer=contract.employer)

    counts = {
        count_queries(lambda size=size: employer_client.get("/contracts", {"page_size": size}))
        for size in (1, 4)
    }

    assert counts == {1}


def test_detail_query_count_is_independent_of_milestone_count(milestone, employer_client):
    contract = submit_milestone(milestone).contract
    expected_count = count_queries(lambda: get_detail(employer_client, contract))
    MilestoneFactory.create_batch(5, contract=contract)

    assert count_queries(lambda: get_detail(employer_client, contract)) == expected_count


def test_totals_separate_paid_escrow_and_remaining(milestone, pending_milestone, employer_client):
    advance_milestone("released", milestone)
    fund_milestone(pending_milestone)
    MilestoneFactory(contract=milestone.contract, amount=150)

    totals = get_detail(employer_client, milestone.contract)["totals"]

    assert totals == {
        "paid": "300.00",
        "in_escrow": "300.00",
        "remaining": "150.00",
        "refunded": "0.00",
    }


def test_hourly_contract_lists_rate_limit_and_escrow(db, create_client):
    contract = create_funded_hourly_contract()

    [row] = create_client(contract.freelancer).get("/contracts").json()["results"]

    assert (row["hourly_rate"], row["weekly_limit_hours"]) == ("100.00", 10)
    assert row["totals"]["in_escrow"] == "1000.00"


@pytest.mark.parametrize(
    ("state", "role", "expected_actions"),
    [
        ("funded", "employer", ["move_due_date", "request_cancellation", "dispute"]),
        ("funded", "freelancer", ["submit", "move_due_date", "refund", "dispute"]),
        (
            "submitted",
            "employer",
            ["approve", "request_changes", "request_cancellation", "dispute"],
        ),
        ("submitted", "freelancer", ["refund", "dispute"]),
        ("changes_requested", "freelancer", ["submit", "move_due_date", "refund", "dispute"]),
        ("frozen", "employer", []),
        ("frozen", "freelancer", []),
        ("released", "employer", []),
    ],
)
def test_milestone_actions_follow_state_and_role(
    milestone, create_client, state, role, expected_actions
):
    advance_milestone(state, milestone)

    detail = get_detail(create_client(getattr(milestone.contract, role)), milestone.contract)

    assert detail["milestones"][0]["allowed_actions"] == expected_actions


@pytest.mark.parametrize(
    ("state", "role", "expected_kind"),
    [
        ("funded", "employer", "await_delivery"),
        ("funded", "freelancer", "submit_work"),
        ("submitted", "employer", "review_submission"),
        ("submitted", "freelancer", "await_review"),
        ("changes_requested", "freelancer", "revise_work"),
        ("frozen", "employer", "await_ruling"),
        ("released", "employer", "fund_milestone"),
        ("released", "freelancer", "await_funding"),
    ],
)
def test_next_step_follows_state_and_role(milestone, create_client, state, role, expected_kind):
    advance_milestone(state, milestone)

    detail = get_detail(create_client(getattr(milestone.contract, role)), milestone.contract)

    assert detail["next_step"]["kind"] == expected_kind


def test_stranger_cannot_read_contract(contract, stranger, create_client):
    assert create_client(stranger).get(f"/contracts/{contract.id}").status_code == 404


@pytest.mark.parametrize(
    "path_template",
    [
        "/contracts/{contract_id}/end",
        "/contracts/{contract_id}/propose-milestone",
        "/milestones/{milestone_id}/submit",
        "/milestones/{milestone_id}/request-changes",
        "/milestones/{milestone_id}/approve",
        "/milestones/{milestone_id}/propose-due-date",
        "/milestones/{milestone_id}/request-cancellation",
        "/milestones/{milestone_id}/refund",
        "/milestones/{milestone_id}/drop",
    ],
)
def test_stranger_cannot_act_on_contract(milestone, stranger, create_client, path_template):
    path = path_template.format(contract_id=milestone.contract_id, milestone_id=milestone.id)

    response = create_client(stranger).post(path, headers=create_idempotency_header())

    assert response.status_code == 404
