"""The counts include savepoints and exclude authentication."""

import pytest

from mithaq.core.tests.support import count_queries
from mithaq.jobs.tests.factories import JobFactory
from mithaq.profiles.models import EmployerProfile, FreelancerProfile
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.proposals.tests.support import build_fixed_body


@pytest.mark.parametrize("path", ["/proposals", "/proposals/{id}"])
def test_read_takes_one_query(create_client, user, path):
    proposal = ProposalFactory(freelancer=user)
    FreelancerProfile.objects.create(user=user)
    EmployerProfile.objects.get_or_create(user=proposal.job.employer)

    assert count_queries(lambda: create_client(user).get(path.format(id=proposal.id))) == 1


def test_submission_query_count(create_client, user):
    path = f"/jobs/{JobFactory().id}/proposals"

    assert count_queries(lambda: create_client(user).post(path, build_fixed_body())) == 15
