from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest
import time_machine
from django.utils import timezone

from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.jobs.models import BudgetType, JobStatus
from mithaq.jobs.tests.factories import JobFactory
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.errors import DuplicateProposalError, ProposalLimitError
from mithaq.proposals.models import Proposal, ProposalStatus
from mithaq.proposals.services.submission import submit_proposal
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.proposals.tests.support import (
    build_fixed_body,
    build_hourly_body,
    build_milestone,
    build_terms,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def send_proposal(create_client, user):
    def post_proposal(job, body=None):
        return create_client(user).post(f"/jobs/{job.id}/proposals", body or build_fixed_body())

    return post_proposal


def test_fixed_proposal_totals_its_milestones(send_proposal):
    response = send_proposal(JobFactory())

    assert response.status_code == 201
    assert response.json()["amount"] == "600.00"
    assert response.json()["earnings"]["net"] == "540.00"


def test_hourly_proposal_reports_the_net_of_a_full_week(send_proposal):
    response = send_proposal(JobFactory(budget_type=BudgetType.HOURLY), build_hourly_body())

    assert response.json()["price"] == "100.00"
    assert response.json()["earnings"]["net"] == "900.00"


def test_arabic_digits_are_accepted(send_proposal):
    job = JobFactory(budget_type=BudgetType.HOURLY)

    proposal = send_proposal(job, build_hourly_body("١٢٫٥", "١٠")).json()

    assert (proposal["hourly_rate"], proposal["weekly_limit_hours"]) == ("12.50", 10)


def test_submission_increments_the_proposal_count(send_proposal):
    job = JobFactory()

    send_proposal(job)

    job.refresh_from_db()
    assert job.proposal_count == 1


def test_submission_notifies_the_employer(send_proposal):
    job = JobFactory()

    send_proposal(job)

    assert list_notification_types(job.employer) == ["proposal_received"]


@pytest.mark.parametrize(
    ("milestones", "expected_code"),
    [
        ([], "proposal_milestones_required"),
        ([("10", 1)] * 31, "proposal_too_many_milestones"),
        ([("300", -1)], "proposal_due_date_in_past"),
        ([("300", 5), ("300", 4)], "proposal_due_date_order"),
        ([("6000000", 5), ("6000000", 5)], "amount_too_large"),
        ([("0", 5)], "invalid_amount"),
        ([("1.500", 5)], "ambiguous_amount"),
    ],
)
def test_invalid_milestones_are_refused(send_proposal, milestones, expected_code):
    body = build_fixed_body()
    body["milestones"] = [build_milestone(amount, days=days) for amount, days in milestones]

    response = send_proposal(JobFactory(), body)

    assert (response.status_code, get_error(response)["code"]) == (400, expected_code)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (build_hourly_body(hourly_rate=None), "proposal_hourly_terms_required"),
        (build_hourly_body(weekly_limit_hours=61), "max_value"),
        (build_hourly_body(weekly_limit_hours=0), "min_value"),
        (build_hourly_body(hourly_rate="2000000"), "amount_too_large"),
    ],
)
def test_invalid_hourly_terms_are_refused(send_proposal, body, expected_code):
    response = send_proposal(JobFactory(budget_type=BudgetType.HOURLY), body)

    assert (response.status_code, get_error(response)["code"]) == (400, expected_code)


@pytest.mark.parametrize("status", ProposalStatus.values)
def test_second_proposal_is_refused_with_the_id_of_the_first(send_proposal, user, status):
    first = ProposalFactory(freelancer=user, status=status)

    error = get_error(send_proposal(first.job))

    assert error["code"] == "duplicate_proposal"
    assert error["params"] == {"proposal_id": str(first.id)}


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_create_one_proposal(user):
    submit = partial(submit_proposal, job_id=JobFactory().id, freelancer=user, terms=build_terms())

    results = run_concurrently(submit, submit)

    assert {type(result) for result in results} == {Proposal, DuplicateProposalError}


@pytest.mark.django_db(transaction=True)
def test_daily_limit_holds_across_concurrent_jobs(user, settings):
    settings.MAX_PROPOSALS_PER_DAY = 1
    submit = partial(submit_proposal, freelancer=user, terms=build_terms())

    results = run_concurrently(*(partial(submit, job_id=JobFactory().id) for _ in range(2)))

    assert {type(result) for result in results} == {Proposal, ProposalLimitError}


def test_proposal_for_own_job_is_refused(send_proposal, user):
    assert get_error(send_proposal(JobFactory(employer=user)))["code"] == "own_job_proposal"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (JobStatus.CLOSED, "job_not_accepting_proposals"),
        (JobStatus.FILLED, "job_not_accepting_proposals"),
        (JobStatus.DRAFT, "not_found"),
    ],
)
def test_only_an_open_job_accepts_proposals(send_proposal, status, expected_code):
    assert get_error(send_proposal(JobFactory(status=status)))["code"] == expected_code


def test_daily_limit_refuses_the_next_proposal(send_proposal, user, settings):
    settings.MAX_PROPOSALS_PER_DAY = 1
    ProposalFactory(freelancer=user)

    response = send_proposal(JobFactory())

    assert (response.status_code, get_error(response)["params"]) == (429, {"limit": 1})


def test_daily_limit_resets_on_the_next_day(send_proposal, user, settings):
    settings.MAX_PROPOSALS_PER_DAY = 1
    ProposalFactory(freelancer=user)

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        response = send_proposal(JobFactory())

    assert response.status_code == 201


def test_edit_replaces_the_terms_and_increments_the_version(create_client, user):
    proposal = ProposalFactory(freelancer=user)
    body = build_fixed_body(build_milestone("750"))

    edited = create_client(user).put(f"/proposals/{proposal.id}", body).json()

    assert (edited["amount"], len(edited["milestones"]), edited["version"]) == ("750.00", 1, 2)


def test_edit_keeps_the_stored_commission_rate(create_client, user, settings):
    proposal = ProposalFactory(freelancer=user)
    settings.COMMISSION_RATE = Decimal("0.12")

    edited = create_client(user).put(f"/proposals/{proposal.id}", build_fixed_body()).json()

    assert edited["earnings"]["net"] == "540.00"


def test_refused_edit_keeps_the_milestones(create_client, user):
    proposal = ProposalFactory(freelancer=user)
    body = build_fixed_body(build_milestone(days=-1))

    create_client(user).put(f"/proposals/{proposal.id}", body)

    assert proposal.milestones.count() == 2


def test_edits_on_one_day_notify_the_employer_once(create_client, user):
    proposal = ProposalFactory(freelancer=user)

    for _ in range(2):
        create_client(user).put(f"/proposals/{proposal.id}", build_fixed_body())

    assert list_notification_types(proposal.job.employer) == ["proposal_edited"]


def test_withdrawal_decrements_the_proposal_count(create_client, user):
    proposal = ProposalFactory(freelancer=user)

    response = create_client(user).post(f"/proposals/{proposal.id}/withdraw")

    proposal.job.refresh_from_db()
    assert (response.json()["status"], proposal.job.proposal_count) == ("withdrawn", 0)


def test_hired_proposal_cannot_be_withdrawn(create_client, user):
    proposal = ProposalFactory(freelancer=user, status=ProposalStatus.HIRED)

    response = create_client(user).post(f"/proposals/{proposal.id}/withdraw")

    assert get_error(response)["code"] == "action_not_allowed"


def test_eligibility_allows_a_first_proposal(create_client, user):
    response = create_client(user).get(f"/jobs/{JobFactory().id}/proposals/eligibility")

    assert response.json()["refusal_code"] is None


def test_eligibility_names_the_existing_proposal(create_client, user):
    proposal = ProposalFactory(freelancer=user)

    reply = create_client(user).get(f"/jobs/{proposal.job_id}/proposals/eligibility").json()

    assert (reply["refusal_code"], reply["proposal_id"]) == ("duplicate_proposal", str(proposal.id))
