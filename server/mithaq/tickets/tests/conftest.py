import pytest

from mithaq.audit.tests.factories import claim_subject_case
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.tickets.services import open_ticket


@pytest.fixture
def ticket(user):
    file = StoredFileFactory(owner=user)
    return open_ticket(
        user_id=user.id, subject="لم يصل السحب", body="طلبته قبل يومين.", file_ids=[file.id]
    )


@pytest.fixture
def case(ticket, agent):
    return claim_subject_case(agent, ticket)
