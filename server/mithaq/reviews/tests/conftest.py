import pytest

from mithaq.reviews.tests.builders import create_completed_contract


@pytest.fixture
def contract(db):
    return create_completed_contract()


@pytest.fixture
def path(contract):
    return f"/contracts/{contract.id}/reviews"


@pytest.fixture
def employer_client(contract, create_client):
    return create_client(contract.employer)


@pytest.fixture
def freelancer_client(contract, create_client):
    return create_client(contract.freelancer)
