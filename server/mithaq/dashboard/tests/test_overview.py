from datetime import timedelta

import pytest
from django.utils import timezone

from mithaq.contracts.next_step import WAITING_STEPS, NextStepKind
from mithaq.contracts.tests.builders import create_funded_milestone, create_submitted_milestone
from mithaq.core.tests.support import count_queries
from mithaq.dashboard.waiting_items import WaitingItemKind
from mithaq.disputes.tests.builders import create_dispute
from mithaq.escrow.services.release import approve_milestone
from mithaq.jobs.tests.factories import JobFactory
from mithaq.profiles.tests.factories import create_freelancer
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.reviews.tests.builders import create_completed_contract, rate_employer
from mithaq.wallet.tests.factories import PayoutMethodFactory


@pytest.fixture
def user(db):
    return create_freelancer()


@pytest.fixture
def get_dashboard(create_client):
    return lambda user, role: create_client(user).get("/dashboard", {"role": role}).json()


def list_kinds(dashboard):
    return [item["kind"] for item in dashboard["waiting_items"]]


def test_new_account_has_not_started(get_dashboard, user):
    assert get_dashboard(user, "employer")["has_started"] is False


@pytest.mark.parametrize(("status", "has_started"), [("draft", False), ("closed", True)])
def test_employer_starts_with_a_published_job(get_dashboard, user, status, has_started):
    JobFactory(employer=user, status=status)

    assert get_dashboard(user, "employer")["has_started"] is has_started


def test_only_open_jobs_are_counted(get_dashboard, user):
    for status in ["open", "open", "closed"]:
        JobFactory(employer=user, status=status)

    assert get_dashboard(user, "employer")["open_job_count"] == 2


def test_only_undecided_proposals_are_counted(get_dashboard, user):
    for status in ["submitted", "submitted", "declined"]:
        ProposalFactory(freelancer=user, status=status)

    assert get_dashboard(user, "freelancer")["sent_proposal_count"] == 2


def test_unanswered_dispute_waits_for_its_respondent(get_dashboard, user):
    create_dispute(create_funded_milestone(freelancer=user))

    assert list_kinds(get_dashboard(user, "freelancer")) == ["answer_dispute"]


@pytest.mark.parametrize(
    ("role", "other_role"), [("employer", "freelancer"), ("freelancer", "employer")]
)
def test_completed_contract_waits_for_a_rating(get_dashboard, db, role, other_role):
    contract = create_completed_contract()

    items = get_dashboard(getattr(contract, role), role)["waiting_items"]

    [item] = [item for item in items if item["kind"] == "rate_contract"]
    expected = (f"/contracts/{contract.id}/rate", getattr(contract, other_role).name)
    assert (item["link"], item["person_name"]) == expected


def test_rated_contract_does_not_wait(get_dashboard, user):
    rate_employer(create_completed_contract(proposal__freelancer=user))

    assert list_kinds(get_dashboard(user, "freelancer")) == []


def test_submitted_work_waits_for_the_employer_before_proposals(get_dashboard, user):
    ProposalFactory(job__employer=user)
    create_submitted_milestone(job__employer=user)

    assert list_kinds(get_dashboard(user, "employer")) == ["review_submission", "compare_proposals"]


def test_submitted_work_counts_as_a_pending_approval(get_dashboard, user):
    create_submitted_milestone(job__employer=user)

    assert get_dashboard(user, "employer")["pending_approval_count"] == 1


def test_submitted_work_does_not_wait_for_the_freelancer(get_dashboard, user):
    create_submitted_milestone(freelancer=user)

    assert list_kinds(get_dashboard(user, "freelancer")) == []


def test_invitation_waits_for_the_freelancer(get_dashboard, user):
    InvitationFactory(freelancer=user)

    assert list_kinds(get_dashboard(user, "freelancer")) == ["answer_invitation"]


def test_unverified_freelancer_with_earnings_is_asked_to_verify(get_dashboard, user):
    milestone = create_submitted_milestone(freelancer=user)
    approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)

    assert list_kinds(get_dashboard(user, "freelancer")) == ["verify_identity"]


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_rejected_payout_method_is_flagged(get_dashboard, user, role):
    PayoutMethodFactory(user=user, status="rejected")

    assert get_dashboard(user, role)["has_only_rejected_payout_methods"] is True


def test_rejected_payout_method_adds_no_waiting_item(get_dashboard, user):
    """Installed app versions cannot render a new waiting item kind."""
    PayoutMethodFactory(user=user, status="rejected")

    assert list_kinds(get_dashboard(user, "freelancer")) == []


@pytest.mark.parametrize("replacement_status", ["pending", "verified"])
def test_replaced_payout_method_is_not_flagged(get_dashboard, user, replacement_status):
    PayoutMethodFactory(user=user, status="rejected")
    PayoutMethodFactory(user=user, status=replacement_status)

    assert get_dashboard(user, "freelancer")["has_only_rejected_payout_methods"] is False


def test_removed_payout_method_is_not_flagged(get_dashboard, user):
    PayoutMethodFactory(user=user, status="rejected", removed_at=timezone.now())

    assert get_dashboard(user, "freelancer")["has_only_rejected_payout_methods"] is False


def test_freelancer_without_a_headline_is_asked_to_complete_the_profile(get_dashboard):
    freelancer = create_freelancer(headline="")

    assert list_kinds(get_dashboard(freelancer, "freelancer")) == ["complete_profile"]


@pytest.mark.parametrize(
    ("status", "age_days", "expected_kinds"),
    [
        ("answered", 6, ["read_ticket_answer"]),
        ("answered", 7, []),
        ("open", 0, []),
        ("closed", 0, []),
    ],
)
def test_only_a_recently_answered_ticket_waits(
    get_dashboard, user, status, age_days, expected_kinds
):
    updated_at = timezone.now() - timedelta(days=age_days)
    user.tickets.create(subject="Late withdrawal", status=status, updated_at=updated_at)

    assert list_kinds(get_dashboard(user, "employer")) == expected_kinds


def test_escrow_is_summed_per_currency(get_dashboard, user):
    for currency in ["SAR", "EGP", "SAR"]:
        create_funded_milestone(job__employer=user, job__currency=currency)

    totals = get_dashboard(user, "employer")["escrow_totals"]

    assert {total["currency"]: total["amount"] for total in totals} == {
        "SAR": "600.00",
        "EGP": "300.00",
    }


def test_contracts_of_the_other_role_are_left_out(get_dashboard, user):
    create_funded_milestone(job__employer=user)

    assert get_dashboard(user, "freelancer")["active_contract_count"] == 0


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_account_without_ongoing_work_takes_two_queries(get_dashboard, db, role):
    user = getattr(create_completed_contract(), role)

    assert count_queries(lambda: get_dashboard(user, role)) == 2


@pytest.mark.parametrize("role", ["employer", "freelancer"])
@pytest.mark.parametrize("contract_count", [1, 3])
def test_ongoing_contracts_add_one_query(get_dashboard, user, role, contract_count):
    party_field = "job__employer" if role == "employer" else "freelancer"
    for _ in range(contract_count):
        create_submitted_milestone(**{party_field: user})

    assert count_queries(lambda: get_dashboard(user, role)) == 3


def test_every_actionable_contract_step_has_a_waiting_kind():
    actionable_steps = set(NextStepKind.values) - set(WAITING_STEPS)

    assert actionable_steps <= set(WaitingItemKind.values)
