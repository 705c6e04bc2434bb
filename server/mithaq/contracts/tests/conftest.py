import pytest

from mithaq.contracts.tests.builders import create_funded_milestone


@pytest.fixture
def milestone(db):
    return create_funded_milestone()


@pytest.fixture
def contract(milestone):
    return milestone.contract


@pytest.fixture
def pending_milestone(contract):
    return contract.milestones.get(seq=2)


@pytest.fixture
def employer_client(contract, create_client):
    return create_client(contract.employer)


@pytest.fixture
def freelancer_client(contract, create_client):
    return create_client(contract.freelancer)
