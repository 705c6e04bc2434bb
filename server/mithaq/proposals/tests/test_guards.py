import pytest
from django.utils import timezone

from mithaq.accounts.errors import DeletionRequestedError
from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import get_error
from mithaq.jobs.tests.factories import JobFactory
from mithaq.proposals.services.submission import submit_proposal
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.proposals.tests.support import build_fixed_body, build_terms, get_result_ids

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [("suspended_at", "account_suspended"), ("deletion_requested_at", "deletion_requested")],
)
def test_user_in_bad_standing_cannot_propose(create_client, field, expected_code):
    client = create_client(UserFactory(**{field: timezone.now()}))

    response = client.post(f"/jobs/{JobFactory().id}/proposals", build_fixed_body())

    assert get_error(response)["code"] == expected_code


def test_suspended_user_can_withdraw(create_client):
    proposal = ProposalFactory(freelancer__suspended_at=timezone.now())

    response = create_client(proposal.freelancer).post(f"/proposals/{proposal.id}/withdraw")

    assert response.json()["status"] == "withdrawn"


def test_blocked_user_cannot_propose(create_client, user):
    job = JobFactory()
    block_user(blocker=job.employer, blocked=user)

    response = create_client(user).post(f"/jobs/{job.id}/proposals", build_fixed_body())

    assert get_error(response)["code"] == "user_blocked"


def test_blocked_user_cannot_edit(create_client, user):
    proposal = ProposalFactory(freelancer=user)
    block_user(blocker=proposal.job.employer, blocked=user)

    response = create_client(user).put(f"/proposals/{proposal.id}", build_fixed_body())

    assert get_error(response)["code"] == "user_blocked"


def test_blocked_employer_cannot_invite(create_client, user):
    job = JobFactory()
    block_user(blocker=user, blocked=job.employer)
    body = {"job_id": job.id, "freelancer_id": user.id}

    response = create_client(job.employer).post("/invitations", body)

    assert get_error(response)["code"] == "user_blocked"


def test_suspended_freelancer_cannot_be_invited(create_client):
    job = JobFactory()
    body = {"job_id": job.id, "freelancer_id": UserFactory(suspended_at=timezone.now()).id}

    response = create_client(job.employer).post("/invitations", body)

    assert get_error(response)["code"] == "invitee_unavailable"


def test_job_of_a_suspended_employer_is_not_found(create_client, user):
    job = JobFactory(employer__suspended_at=timezone.now())

    response = create_client(user).post(f"/jobs/{job.id}/proposals", build_fixed_body())

    assert response.status_code == 404


def test_invitations_of_blocked_or_suspended_employers_are_hidden(create_client, user):
    InvitationFactory(freelancer=user, job__employer__suspended_at=timezone.now())
    block_user(blocker=user, blocked=InvitationFactory(freelancer=user).job.employer)

    assert get_result_ids(create_client(user).get("/invitations")) == []


def test_deletion_requested_after_authentication_refuses_the_proposal(user):
    User.objects.filter(id=user.id).update(deletion_requested_at=timezone.now())

    with pytest.raises(DeletionRequestedError):
        submit_proposal(job_id=JobFactory().id, freelancer=user, terms=build_terms())
