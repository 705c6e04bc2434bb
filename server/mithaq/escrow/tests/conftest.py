import pytest

from mithaq.proposals.tests.factories import ProposalFactory


@pytest.fixture
def proposal(db):
    return ProposalFactory()


@pytest.fixture
def employer_client(proposal, create_client):
    return create_client(proposal.job.employer)
