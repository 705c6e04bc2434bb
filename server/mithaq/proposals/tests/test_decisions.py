from functools import partial

import pytest
from django.db import transaction

from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import JobStatus
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.models import ProposalStatus
from mithaq.proposals.services.decisions import mark_proposal_hired
from mithaq.proposals.services.submission import withdraw_proposal
from mithaq.proposals.tasks import decline_proposals_of_closed_jobs
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.proposals.tests.support import build_fixed_body

pytestmark = pytest.mark.django_db


@pytest.fixture
def proposal():
    return ProposalFactory()


@pytest.fixture
def employer_client(create_client, proposal):
    return create_client(proposal.job.employer)


@transaction.atomic
def hire_proposal(proposal):
    lock_job(proposal.job_id)
    mark_proposal_hired(proposal=proposal)


def test_author_may_edit_or_withdraw(create_client, proposal):
    response = create_client(proposal.freelancer).get(f"/proposals/{proposal.id}")

    assert response.json()["allowed_actions"] == ["edit", "withdraw"]


def test_employer_may_hire_shortlist_or_decline(employer_client, proposal):
    response = employer_client.get(f"/proposals/{proposal.id}")

    assert response.json()["allowed_actions"] == ["hire", "shortlist", "decline"]


def test_closed_job_allows_no_action(create_client):
    proposal = ProposalFactory(job__status=JobStatus.CLOSED)

    response = create_client(proposal.job.employer).get(f"/proposals/{proposal.id}")

    assert response.json()["allowed_actions"] == []


@pytest.mark.parametrize("action", ["shortlist", "decline"])
def test_author_cannot_take_an_employer_action(create_client, proposal, action):
    response = create_client(proposal.freelancer).post(f"/proposals/{proposal.id}/{action}")

    assert get_error(response)["code"] == "action_not_allowed"


def test_employer_cannot_edit_the_terms(employer_client, proposal):
    response = employer_client.put(f"/proposals/{proposal.id}", build_fixed_body())

    assert get_error(response)["code"] == "action_not_allowed"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/proposals/{id}"),
        ("put", "/proposals/{id}"),
        ("post", "/proposals/{id}/withdraw"),
        ("post", "/proposals/{id}/decline"),
        ("post", "/proposals/{id}/shortlist"),
        ("post", "/proposals/{id}/unshortlist"),
        ("get", "/jobs/{job_id}/proposals"),
        ("get", "/jobs/{job_id}/proposals/summary"),
    ],
)
def test_stranger_gets_not_found(create_client, stranger, proposal, method, path):
    send_request = getattr(create_client(stranger), method)

    response = send_request(path.format(id=proposal.id, job_id=proposal.job_id))

    assert response.status_code == 404


def test_shortlisting_twice_notifies_the_author_once(employer_client, proposal):
    for action in ["shortlist", "unshortlist", "shortlist"]:
        employer_client.post(f"/proposals/{proposal.id}/{action}")

    assert list_notification_types(proposal.freelancer) == ["proposal_shortlisted"]


def test_decline_records_its_reason(employer_client, proposal):
    response = employer_client.post(f"/proposals/{proposal.id}/decline")

    assert response.json()["decline_reason"] == "employer_decision"


def test_decline_notifies_the_author(employer_client, proposal):
    employer_client.post(f"/proposals/{proposal.id}/decline")

    assert list_notification_types(proposal.freelancer) == ["proposal_declined"]


def test_hire_declines_the_other_proposals(proposal):
    other_proposal = ProposalFactory(job=proposal.job)

    hire_proposal(proposal)

    other_proposal.refresh_from_db()
    assert (proposal.status, other_proposal.status) == ("hired", "declined")


def test_hire_notifies_the_authors_of_the_other_proposals(proposal):
    other_proposal = ProposalFactory(job=proposal.job)

    hire_proposal(proposal)

    assert list_notification_types(other_proposal.freelancer) == ["proposal_job_filled"]


def test_hire_leaves_withdrawn_proposals_unchanged(proposal):
    withdrawn = ProposalFactory(job=proposal.job, status=ProposalStatus.WITHDRAWN)

    hire_proposal(proposal)

    withdrawn.refresh_from_db()
    assert withdrawn.status == "withdrawn"


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_hire_and_withdrawal_succeeds(proposal):
    results = run_concurrently(
        partial(hire_proposal, proposal),
        partial(withdraw_proposal, proposal_id=proposal.id, user=proposal.freelancer),
    )

    assert sum(isinstance(result, ActionNotAllowedError) for result in results) == 1


def test_closed_job_declines_its_proposals_once():
    proposal = ProposalFactory(job__status=JobStatus.CLOSED)

    decline_proposals_of_closed_jobs()
    decline_proposals_of_closed_jobs()

    proposal.refresh_from_db()
    assert (proposal.status, proposal.decline_reason) == ("declined", "job_closed")
    assert list_notification_types(proposal.freelancer) == ["proposal_job_closed"]


def test_open_job_keeps_its_proposals(proposal):
    decline_proposals_of_closed_jobs()

    proposal.refresh_from_db()
    assert proposal.status == "submitted"
