"""The counts include savepoints and the fake gateway's queries, and exclude authentication."""

import pytest

from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.core.tests.support import count_queries, create_idempotency_header
from mithaq.escrow.tests.payment_support import post_hire
from mithaq.proposals.tests.factories import ProposalFactory


def test_checkout_query_count(employer_client, proposal):
    path = f"/proposals/{proposal.id}/checkout?proposal_version=1"

    assert count_queries(lambda: employer_client.get(path)) == 4


@pytest.mark.parametrize("other_proposal_count", [1, 5])
def test_hire_query_count_is_independent_of_other_proposals(
    employer_client, proposal, other_proposal_count
):
    ProposalFactory.create_batch(other_proposal_count, job=proposal.job)

    assert count_queries(lambda: post_hire(employer_client, proposal)) == 83


def test_approval_query_count(create_client):
    milestone = create_submitted_milestone()
    client, path = create_client(milestone.contract.employer), f"/milestones/{milestone.id}/approve"

    assert count_queries(lambda: client.post(path, headers=create_idempotency_header())) == 39
