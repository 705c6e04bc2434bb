from decimal import Decimal

import pytest

from mithaq.core.tests.support import count_queries
from mithaq.jobs.tests.factories import JobFactory
from mithaq.profiles.models import FreelancerProfile
from mithaq.proposals.models import ProposalStatus
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.proposals.tests.support import get_result_ids

pytestmark = pytest.mark.django_db


@pytest.fixture
def job(user):
    return JobFactory(employer=user)


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [
        ("newest", ["700.00", "500.00", "900.00"]),
        ("price", ["500.00", "700.00", "900.00"]),
        ("rating", ["900.00", "700.00", "500.00"]),
    ],
)
def test_sort_order_holds_across_pages(user_client, job, sort, expected_prices):
    for amount, rating in [(900, "4.9"), (500, None), (700, "4.2")]:
        proposal = ProposalFactory(job=job, amount=amount)
        if rating:
            FreelancerProfile.objects.create(user=proposal.freelancer, rating_avg=Decimal(rating))

    first_page = user_client.get(f"/jobs/{job.id}/proposals?sort={sort}&page_size=2").json()
    second_page = user_client.get(first_page["next"]).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["price"] for row in rows] == expected_prices


@pytest.mark.parametrize(
    ("group", "expected_names"),
    [
        ("active", ["shortlisted", "submitted"]),
        ("shortlisted", ["shortlisted"]),
        ("declined", ["declined"]),
    ],
)
def test_group_selects_its_proposals(user_client, job, group, expected_names):
    for status in ["submitted", "declined", "withdrawn"]:
        ProposalFactory(job=job, status=status, freelancer__name=status)
    ProposalFactory(job=job, is_shortlisted=True, freelancer__name="shortlisted")

    rows = user_client.get(f"/jobs/{job.id}/proposals?group={group}").json()["results"]

    assert [row["freelancer"]["name"] for row in rows] == expected_names


def test_summary_averages_the_active_proposals(user_client, job):
    ProposalFactory(job=job, amount=600)
    ProposalFactory(job=job, amount=701)
    ProposalFactory(job=job, amount=9000, status=ProposalStatus.DECLINED)

    summary = user_client.get(f"/jobs/{job.id}/proposals/summary").json()

    assert (summary["active_count"], summary["average_price"]) == (2, "650.50")


def test_summary_without_proposals_has_no_average(user_client, job):
    assert user_client.get(f"/jobs/{job.id}/proposals/summary").json()["average_price"] is None


def test_sent_proposals_are_filtered_by_author_and_status(user_client, user):
    ProposalFactory(freelancer=user)
    ProposalFactory(status=ProposalStatus.HIRED)
    hired = ProposalFactory(freelancer=user, status=ProposalStatus.HIRED)

    assert get_result_ids(user_client.get("/proposals?status=hired")) == [str(hired.id)]


@pytest.mark.parametrize(
    "path",
    [
        "/jobs/{job_id}/proposals?",
        "/proposals?",
        "/invitations?",
        "/invitations/jobs?freelancer_id={freelancer_id}&",
    ],
)
def test_query_count_is_independent_of_page_size(user_client, user, job, path):
    proposal, *_ = ProposalFactory.create_batch(3, job=job)
    ProposalFactory.create_batch(3, freelancer=user)
    InvitationFactory.create_batch(3, freelancer=user)
    JobFactory.create_batch(2, employer=user)
    url = path.format(job_id=job.id, freelancer_id=proposal.freelancer_id)

    small_page_count = count_queries(lambda: user_client.get(f"{url}page_size=1"))
    large_page_count = count_queries(lambda: user_client.get(f"{url}page_size=3"))

    assert small_page_count == large_page_count
