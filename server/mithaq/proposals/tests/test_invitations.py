from functools import partial

import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.jobs.models import JobStatus
from mithaq.jobs.tests.factories import JobFactory
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.errors import InvitationLimitError
from mithaq.proposals.models import InvitationStatus
from mithaq.proposals.services.invitations import invite_freelancer
from mithaq.proposals.tasks import send_invitations_of_published_jobs
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.proposals.tests.support import build_fixed_body, get_result_ids

pytestmark = pytest.mark.django_db


@pytest.fixture
def job(user):
    return JobFactory(employer=user)


@pytest.fixture
def send_invitation(create_client, user):
    def post_invitation(job, freelancer):
        body = {"job_id": job.id, "freelancer_id": freelancer.id, "message": "أعجبتني أعمالك."}
        return create_client(user).post("/invitations", body)

    return post_invitation


def test_invitation_notifies_the_freelancer(send_invitation, job):
    freelancer = UserFactory()

    response = send_invitation(job, freelancer)

    assert response.status_code == 204
    assert list_notification_types(freelancer) == ["invitation_received"]


def test_invitation_to_a_draft_is_not_sent(send_invitation, user):
    freelancer = UserFactory()

    response = send_invitation(JobFactory(employer=user, status=JobStatus.DRAFT), freelancer)

    assert (response.status_code, list_notification_types(freelancer)) == (204, [])


def test_queued_invitation_is_sent_once_after_publication(job):
    invitation = InvitationFactory(job=job, status=InvitationStatus.QUEUED)

    send_invitations_of_published_jobs()
    send_invitations_of_published_jobs()

    assert list_notification_types(invitation.freelancer) == ["invitation_received"]


def test_second_invitation_is_refused(send_invitation, job):
    invitation = InvitationFactory(job=job, status=InvitationStatus.DECLINED)

    assert get_error(send_invitation(job, invitation.freelancer))["code"] == "duplicate_invitation"


def test_author_of_a_proposal_cannot_be_invited(send_invitation, job):
    freelancer = ProposalFactory(job=job).freelancer

    assert get_error(send_invitation(job, freelancer))["code"] == "invitee_already_proposed"


def test_self_invitation_is_refused(send_invitation, job, user):
    assert get_error(send_invitation(job, user))["code"] == "self_invitation"


def test_invitation_to_a_closed_job_is_refused(send_invitation, user):
    job = JobFactory(employer=user, status=JobStatus.CLOSED)

    assert get_error(send_invitation(job, UserFactory()))["code"] == "job_not_accepting_proposals"


def test_invitation_to_another_employers_job_is_not_found(send_invitation):
    assert send_invitation(JobFactory(), UserFactory()).status_code == 404


def test_daily_limit_refuses_the_next_invitation(send_invitation, job, settings):
    settings.MAX_INVITATIONS_PER_DAY = 1
    InvitationFactory(job=job)

    assert get_error(send_invitation(job, UserFactory()))["code"] == "invitation_limit_reached"


def test_list_holds_only_own_pending_invitations_to_open_jobs(create_client, user):
    pending = InvitationFactory(freelancer=user)
    InvitationFactory(freelancer=user, status=InvitationStatus.DECLINED)
    InvitationFactory(freelancer=user, job__status=JobStatus.FILLED)
    InvitationFactory()

    assert get_result_ids(create_client(user).get("/invitations")) == [str(pending.id)]


def test_proposal_accepts_the_invitation(create_client, user):
    invitation = InvitationFactory(freelancer=user)

    response = create_client(user).post(f"/jobs/{invitation.job_id}/proposals", build_fixed_body())

    invitation.refresh_from_db()
    assert (invitation.status, response.json()["is_invited"]) == ("accepted", True)


def test_declining_twice_notifies_the_employer_once(create_client, user):
    invitation = InvitationFactory(freelancer=user)

    for _ in range(2):
        create_client(user).post(f"/invitations/{invitation.id}/decline")

    assert list_notification_types(invitation.job.employer) == ["invitation_declined"]


def test_stranger_cannot_decline(create_client, stranger):
    response = create_client(stranger).post(f"/invitations/{InvitationFactory().id}/decline")

    assert response.status_code == 404


def test_invitable_jobs_mark_an_existing_invitation(create_client, user, job):
    freelancer = InvitationFactory(job=job).freelancer
    JobFactory(employer=user)
    JobFactory(employer=user, status=JobStatus.CLOSED)

    response = create_client(user).get(f"/invitations/jobs?freelancer_id={freelancer.id}")

    assert [row["is_invited"] for row in response.json()["results"]] == [False, True]


@pytest.mark.django_db(transaction=True)
def test_daily_limit_holds_across_concurrent_jobs(user, settings):
    settings.MAX_INVITATIONS_PER_DAY = 2
    first_job, *jobs = JobFactory.create_batch(3, employer=UserFactory())
    # The first one inserts the employer's profile, which alone would serialize the requests.
    invite_freelancer(job_id=first_job.id, freelancer=user)

    results = run_concurrently(
        *(partial(invite_freelancer, job_id=job.id, freelancer=user) for job in jobs)
    )

    assert sum(isinstance(result, InvitationLimitError) for result in results) == 1
