import pytest
from django.utils import timezone

from mithaq.escrow.tasks.payments import check_due_payments
from mithaq.proposals.tests.factories import ProposalFactory


@pytest.fixture
def proposal(db):
    return ProposalFactory()


@pytest.fixture
def employer_client(proposal, create_client):
    return create_client(proposal.job.employer)


@pytest.fixture
def run_checks(time_machine):
    def run_checks_after(delay):
        time_machine.move_to(timezone.now() + delay)
        check_due_payments()

    return run_checks_after
