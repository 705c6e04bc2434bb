import pytest

from mithaq.audit.tests.factories import claim_subject_case
from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.disputes.tests.builders import create_dispute


@pytest.fixture
def milestone(db):
    return create_submitted_milestone()


@pytest.fixture
def dispute(milestone):
    return create_dispute(milestone)


@pytest.fixture
def employer_client(milestone, create_client):
    return create_client(milestone.contract.employer)


@pytest.fixture
def freelancer_client(milestone, create_client):
    return create_client(milestone.contract.freelancer)


@pytest.fixture
def case(agent, dispute):
    return claim_subject_case(agent, dispute)


@pytest.fixture
def case_path(case):
    return f"/agent/cases/{case.id}/dispute"
