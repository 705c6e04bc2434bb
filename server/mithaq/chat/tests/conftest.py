import pytest

from mithaq.chat.tests.factories import create_chat


@pytest.fixture
def chat(db):
    return create_chat()


@pytest.fixture
def employer(chat):
    return chat.proposal.job.employer


@pytest.fixture
def freelancer(chat):
    return chat.proposal.freelancer
